/** Shared by the phone, the console, e-mails and PDFs. Each text colour passes WCAG AA on its tint. */
export const PALETTE = {
  primary: '#115BA1',
  primaryDark: '#0C4B87',
  primaryTint: '#E3EEF9',
  onPrimary: '#FFFFFF',
  surface: '#FFFFFF',
  card: '#F7FBFF',
  border: '#DCE5EE',
  controlBorder: '#7C8A99',
  text: '#1B2733',
  mutedText: '#5A6673',
  success: '#256B29',
  successTint: '#E4F3E5',
  warning: '#8A4B00',
  warningTint: '#FFF1DB',
  error: '#B81818',
  errorTint: '#FDE8E8',
} as const;

export const RADII = { control: 12, chip: 8 } as const;

/** SVG geometry of the logo: four tally strokes crossed by a check mark, with round caps. */
export const LOGO = {
  viewBox: '0 0 64 64',
  tallyPath: 'M17 11V53M28 11V53M39 11V53M50 11V53',
  tallyStrokeWidth: 4.5,
  tallyOpacity: 0.55,
  checkPath: 'M7 33L22 47L58 18',
  checkStrokeWidth: 7,
} as const;
