import { LIMITS, normaliseSearchText } from '@tallywalk/core';

/** A spreadsheet's error values, in English and Spanish. */
export const FORMULA_ERROR =
  /^#[¡¿]?(?:N\/[AD]|(?:NAME|NOMBRE)\?|(?:REF|VALUE|VALOR|DIV\/0|NUM|NULL|NULO|SPILL|ERROR)!)$/;

/** Returns the words of `cell` in lower case and without accents, up to the length of a name. */
export function normaliseWords(cell: string): string {
  return normaliseSearchText(cell.slice(0, LIMITS.nameLength))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
