import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { darkColors, darkHues, lightColors, lightHues } from './palettes';

export const lightTheme = { isDark: false, colors: lightColors, hues: lightHues };
export type Theme = typeof lightTheme;
export const darkTheme: Theme = { isDark: true, colors: darkColors, hues: darkHues };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the styles once for each theme, and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
