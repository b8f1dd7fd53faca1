import { LIMITS } from '@tallywalk/core';

export const FORMULA_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!)$/;

/** Returns the words of `cell` in lower case, reading no further than the length of a name. */
export function normaliseWords(cell: string): string {
  return cell
    .slice(0, LIMITS.nameLength)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
