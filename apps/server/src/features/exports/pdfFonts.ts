import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create as createFont } from 'fontkit';
import type { TFontDictionary } from 'pdfmake/interfaces';

export const MAIN_FONT = 'Montserrat';
/** Stands for a character that cannot be drawn. */
export const PLACEHOLDER = '□';

/** In order of preference. */
const FONT_FILES = {
  [MAIN_FONT]: {
    normal: '@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf',
    bold: '@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf',
  },
  DejaVuSans: {
    normal: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  },
  NotoEmoji: {
    normal: '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
    bold: '@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf',
  },
};

const WORD_OR_CHARACTER = /[\p{L}\p{M}]+|./gsu;
const NON_PRINTING = /[\n\p{Default_Ignorable_Code_Point}]/u;
// pdfmake has no bidirectional layout, and would print these scripts' words in reverse order.
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

export interface PdfFonts {
  files: TFontDictionary;
  /** The code points that each family has in both weights. */
  families: { name: string; codePoints: Set<number> }[];
}

export interface TextRun {
  text: string;
  font: string;
}

async function readCodePoints(path: string): Promise<Set<number>> {
  const font = createFont(await readFile(path));
  if (!('characterSet' in font)) throw new Error(`${path} must hold one font, not a collection`);
  return new Set(font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)));
}

export async function loadPdfFonts(): Promise<PdfFonts> {
  const { resolve } = createRequire(import.meta.url);
  const fonts: PdfFonts = { files: {}, families: [] };
  for (const [name, files] of Object.entries(FONT_FILES)) {
    const paths = { normal: resolve(files.normal), bold: resolve(files.bold) };
    const boldCodePoints = await readCodePoints(paths.bold);
    const codePoints = [...(await readCodePoints(paths.normal))].filter((codePoint) =>
      boldCodePoints.has(codePoint),
    );
    fonts.files[name] = paths;
    fonts.families.push({ name, codePoints: new Set(codePoints) });
  }
  return fonts;
}

function findFont(text: string, { families }: PdfFonts): string | undefined {
  if (RIGHT_TO_LEFT.test(text)) return undefined;
  const characters = [...text];
  return families.find(({ codePoints }) =>
    characters.every(
      (character) => codePoints.has(character.codePointAt(0) ?? 0) || NON_PRINTING.test(character),
    ),
  )?.name;
}

/**
 * Gives each word the first font that has all of it, since pdfmake has no font fallback.
 * `isComplete` is false when a character was replaced by `PLACEHOLDER`.
 */
export function splitTextRuns(
  text: string,
  fonts: PdfFonts,
): { runs: TextRun[]; isComplete: boolean } {
  const printableText = text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)[\p{Cc}\u3000]/gu, ' ');
  if (findFont(printableText, fonts) === MAIN_FONT) {
    return { runs: [{ text: printableText, font: MAIN_FONT }], isComplete: true };
  }

  const runs: TextRun[] = [];
  let isComplete = true;
  const appendToken = (token: string): void => {
    const lastRun = runs.at(-1);
    // A joiner or variation selector stays in the font of the emoji that it follows.
    const font =
      lastRun && token.length === 1 && NON_PRINTING.test(token)
        ? lastRun.font
        : findFont(token, fonts);
    if (font === undefined) {
      const characters = [...token];
      if (characters.length === 1) isComplete = false;
      (characters.length === 1 ? [PLACEHOLDER] : characters).forEach(appendToken);
    } else if (lastRun?.font === font) {
      lastRun.text += token;
    } else {
      runs.push({ text: token, font });
    }
  };
  printableText.match(WORD_OR_CHARACTER)?.forEach(appendToken);
  return { runs, isComplete };
}
