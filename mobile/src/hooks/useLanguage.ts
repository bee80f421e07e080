import type { Language } from '@sivitas/contract';
import { getLocaleLanguage } from '@shared/i18n/i18n';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export function useLanguage(): Language {
  const preference = useAppSelector(state => state.preferences.language);
  const { deviceInfo } = useServices().device;
  return preference === 'system' ? getLocaleLanguage(deviceInfo.getLocale()) : preference;
}
