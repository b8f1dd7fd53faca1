import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createTheme, ThemeContext, useTheme } from './theme';

const PINNED_BAR_MAX_FONT_SCALE = 1.25;

/** Follows the system's colour scheme and font scale. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Limits the font scale in headers and bars, so that large text leaves room for content. */
export function PinnedBarTheme({ children }: PropsWithChildren) {
  const theme = useTheme();
  const barTheme = useMemo(
    () =>
      theme.fontScale > PINNED_BAR_MAX_FONT_SCALE
        ? createTheme(theme.isDark, theme.systemFontScale, PINNED_BAR_MAX_FONT_SCALE)
        : theme,
    [theme],
  );
  return <ThemeContext value={barTheme}>{children}</ThemeContext>;
}
