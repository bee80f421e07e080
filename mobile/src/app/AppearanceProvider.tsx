import type { Language } from '@sivitas/contract';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from '@presentation/theme';
import { createI18n } from '@shared/i18n/i18n';
import type { PreferencesState } from '@store/preferencesSlice';

interface AppearanceProviderProps {
  language: Language;
  themePreference: PreferencesState['theme'];
  children: ReactNode;
}

export function AppearanceProvider({
  language,
  themePreference,
  children,
}: AppearanceProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </I18nextProvider>
  );
}
