import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

const themes = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
} as const;

export function useTheme() {
  return themes[use(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet of the current colour scheme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(buildStyles: (colors: Colors) => T) {
  const styleSheets: Partial<Record<ColorScheme, T>> = {};
  const getStyleSheet = (scheme: ColorScheme) =>
    (styleSheets[scheme] ??= StyleSheet.create(buildStyles(themes[scheme].colors)));
  return function useStyles(): T {
    return getStyleSheet(use(ColorSchemeContext));
  };
}
