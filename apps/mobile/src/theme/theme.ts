import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { createTypography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  typography: ReturnType<typeof createTypography>;
  systemFontScale: number;
  /** The scale at which body text is drawn: `systemFontScale`, up to the theme's limit. */
  fontScale: number;
  /** Side-by-side content stacks when this is set. */
  isLargeText: boolean;
}

const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.25;

export function createTheme(
  isDark: boolean,
  systemFontScale: number,
  fontScaleLimit = MAX_FONT_SCALE,
): Theme {
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    typography: createTypography(systemFontScale, fontScaleLimit),
    systemFontScale,
    fontScale: Math.min(systemFontScale, fontScaleLimit),
    isLargeText: systemFontScale >= LARGE_FONT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
