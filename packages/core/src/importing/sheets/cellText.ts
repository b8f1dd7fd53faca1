import { LIMITS } from '../../common/limits';
import { cleanText, normaliseSearchText, truncateText } from '../../common/text';

const MAX_WORD_KEY_LENGTH = 120;
const INVISIBLE_CHARACTERS = /[\u200B\u2060\u00AD\uFEFF]/g;
/** How a CSV file tells a spreadsheet to keep `007` as text. */
const TEXT_FORMULA = /^="(.*)"$/;

/** A spreadsheet's error values, in English and Spanish. */
export const FORMULA_ERROR =
  /^#[¡¿]?(?:N\/[AD]|(?:NAME|NOMBRE)\?|(?:REF|VALUE|VALOR|DIV\/0|NUM|NULL|NULO|SPILL|ERROR)!)$/;

export const MEASUREMENT = /^[\d., ]+(?:m[2²]|sq\.? ?(?:m|ft)|ft[2²])?$/i;

export const REPLACEMENT_CHARACTER = '\uFFFD';

export function cleanCell(cell: string): string {
  return cleanText(cell)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .normalize();
}

/** Returns the parameters of a message that quotes `cell`. */
export function quoteCell(cell = '') {
  return { value: truncateText(cell.trim(), LIMITS.nameLength) };
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the first words of `cell`, in lower case and without accents or punctuation. */
export function normaliseWords(cell: string): string {
  return normaliseSearchText(cell.slice(0, MAX_WORD_KEY_LENGTH))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Tells a name from a code, a number or a tick mark. */
export function hasWord(cell: string): boolean {
  return /\p{L}{3}|\p{Lo}/u.test(cell);
}

/** Returns a parser for the values of `wordsByValue`, each with its comma-separated spellings. */
export function createWordParser<Value extends string>(wordsByValue: Record<Value, string>) {
  const valueByWord = new Map(
    Object.entries<string>(wordsByValue).flatMap(([value, words]) =>
      words.split(',').map((word) => [normaliseWords(word) || word.trim(), value as Value]),
    ),
  );
  return (cell: string): Value | undefined => valueByWord.get(normaliseWords(cell) || cell);
}

/** Whether more than half of `entries` match `predicate`. */
export function isMajority<Entry>(entries: readonly Entry[], predicate: (entry: Entry) => boolean) {
  return entries.filter(predicate).length * 2 > entries.length;
}
