import { PALETTE } from '@tallywalk/core';

const { primaryDark, ...SHARED_COLORS } = PALETTE;

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  hero: PALETTE.primary,
  heroCurve: primaryDark,
  heroControl: '#2569AA',
  onHero: '#FFFFFF',
  onHeroMuted: '#E3EEF9',
  dialog: PALETTE.surface,
  backdrop: 'rgba(10, 18, 28, 0.6)',
  viewer: '#000000',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#8CC0F5',
  primaryTint: '#17324D',
  onPrimary: '#06233F',
  hero: '#0F3F70',
  heroCurve: '#0B3159',
  heroControl: '#23507E',
  surface: '#10171F',
  card: '#18222D',
  dialog: '#1E2A37',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  border: '#2C3A49',
  controlBorder: '#7F8FA0',
  text: '#E8EEF4',
  mutedText: '#A7B4C2',
  success: '#8FD694',
  successTint: '#17331A',
  warning: '#F5C277',
  warningTint: '#3A2A10',
  error: '#FFA3A3',
  errorTint: '#421B1B',
};

/** Each foreground passes WCAG AA on its background in both colour schemes. */
export const TONE_COLORS = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'mutedText', background: 'border' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
