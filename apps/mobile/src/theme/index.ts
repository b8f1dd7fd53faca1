export { TONE_COLORS, type ColorName, type Tone } from './colors';
export * from './metrics';
export { createThemedStyles, useTheme } from './theme';
export { PinnedBarTheme, ThemeProvider } from './ThemeProvider';
export type { TextVariant } from './typography';
