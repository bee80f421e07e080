import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@hooks/useAppStore';
import { Card, Field, SegmentedControl } from '@presentation/components';
import { setLanguage, setTheme } from '@store/preferencesSlice';

const LANGUAGES = ['system', 'id', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language, theme } = useAppSelector(state => state.preferences);
  return (
    <Card gap="lg">
      <Field label={t('profile.language')}>
        <SegmentedControl
          label={t('profile.language')}
          choices={LANGUAGES.map(value => ({ value, label: t(`profile.languages.${value}`) }))}
          value={language}
          onChange={value => dispatch(setLanguage(value))}
        />
      </Field>
      <Field label={t('profile.theme')}>
        <SegmentedControl
          label={t('profile.theme')}
          choices={THEMES.map(value => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={value => dispatch(setTheme(value))}
        />
      </Field>
    </Card>
  );
}
