import { createRequire } from 'node:module';

const NOTO_SCRIPTS = [
  ...['Arabic', 'Hebrew', 'Thai', 'Khmer', 'Myanmar', 'Ethiopic', 'Devanagari', 'Bengali'],
  ...['Gurmukhi', 'Gujarati', 'Oriya', 'Tamil', 'Telugu', 'Kannada', 'Malayalam', 'Sinhala'],
];

function describeGoogleFont(family: string) {
  const directory = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const files = ['400Regular', '600SemiBold'].map(
    (weight) => `${directory}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`,
  );
  return { family, files };
}

/** Typst draws each character with the first family that has it. */
const FONTS = [
  describeGoogleFont('Montserrat'),
  ...NOTO_SCRIPTS.map((script) => describeGoogleFont(`Noto Sans ${script}`)),
  {
    family: 'DejaVu Sans',
    files: ['dejavu-fonts-ttf/ttf/DejaVuSans.ttf', 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'],
  },
  ...['Noto Sans SC', 'Noto Sans KR', 'Noto Emoji'].map(describeGoogleFont),
];

export const FONT_FAMILIES = FONTS.map(({ family }) => family);

export function resolveFontPaths(): string[] {
  const { resolve } = createRequire(import.meta.url);
  return FONTS.flatMap(({ files }) => files.map((file) => resolve(file)));
}
