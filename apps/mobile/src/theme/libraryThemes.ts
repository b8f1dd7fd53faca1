import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as baseTheme, type MD3Theme } from 'react-native-paper';
import { FONT_FAMILIES } from './fonts';
import type { Theme } from './theme';

/** Paper's Babel plugin has no path for `MD3DarkTheme`, so importing it would bundle all of Paper. */
export function createPaperTheme({ isDark, colors }: Theme, isMotionReduced: boolean): MD3Theme {
  return {
    ...baseTheme,
    dark: isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.mutedText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      outline: colors.controlBorder,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level2: colors.dialog, level3: colors.dialog },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
