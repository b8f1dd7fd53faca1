import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create as createFont } from 'fontkit';
import compact from 'lodash/compact.js';
import sumBy from 'lodash/sumBy.js';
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

/** pdfmake's layout cache has no eviction, and takes about 450 bytes for each character. */
const MAX_CACHED_CHARACTER_COUNT = 100_000;

const WORD_OR_CHARACTER = /[\p{L}\p{M}]+|./gsu;
const LONG_WORD_SEGMENT = /(\S{32}\p{M}*)/u;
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
 * pdfmake measures the whole remainder of a word for each line that it fills, which takes quadratic
 * time. It measures runs separately, and prints adjacent ones without a gap.
 */
function splitLongWords({ text, font }: TextRun): TextRun[] {
  return compact(text.split(LONG_WORD_SEGMENT)).map((segment) => ({ text: segment, font }));
}

/**
 * Gives each word the first font that has all of it, since pdfmake has no font fallback.
 * `isComplete` is false when a character was replaced by `PLACEHOLDER`.
 */
function splitTextRuns(text: string, fonts: PdfFonts): { runs: TextRun[]; isComplete: boolean } {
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

/** Turns the texts of one document into runs, and records what they need of the document. */
export function createTextShaper(fonts: PdfFonts) {
  const incompleteTexts = new Set<string>();
  const distinctWords = new Set<string>();

  const shapeText = (text: string): TextRun[] => {
    const { runs, isComplete } = splitTextRuns(text, fonts);
    if (!isComplete) incompleteTexts.add(text);
    const shortRuns = runs.flatMap(splitLongWords);
    for (const word of shortRuns.flatMap((run) => run.text.split(/\s/))) distinctWords.add(word);
    return shortRuns;
  };

  return {
    shapeText,
    /** The texts so far in which `PLACEHOLDER` replaced a character. */
    incompleteTexts,
    fitsLayoutCache: () => sumBy([...distinctWords], 'length') <= MAX_CACHED_CHARACTER_COUNT,
  };
}
