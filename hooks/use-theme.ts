import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, type ThemeName, themes } from '@/constants/theme';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useTheme(): Theme {
  return themes[useContext(ThemeNameContext)];
}

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
