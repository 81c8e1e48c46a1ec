import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';

import { type Theme, themes } from './theme';

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once per theme, and returns the hook that picks the current set. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: buildStyles(themes.light),
    dark: buildStyles(themes.dark),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
