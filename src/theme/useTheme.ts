import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { DEFAULT_TEAM_COLOUR } from './teamColours';
import { createTheme, type Theme } from './theme';

/** The default serves the screens that show before preferences are loaded. */
export const ThemeContext = createContext<Theme>(createTheme('dark', DEFAULT_TEAM_COLOUR));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme. The sheet is built once per theme, not per component. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
