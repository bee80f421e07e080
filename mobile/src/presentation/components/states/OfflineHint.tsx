import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@hooks/useAppStore';
import { Text } from '../display/Text';

/** Offline, says why the controls above it are disabled. */
export function OfflineHint({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Text variant="caption" align="center">
      {message ?? t('common.offline.needsConnection')}
    </Text>
  );
}
