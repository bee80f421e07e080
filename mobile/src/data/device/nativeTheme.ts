import { Appearance } from 'react-native';

export function setNativeTheme(theme: 'light' | 'dark' | 'system'): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
