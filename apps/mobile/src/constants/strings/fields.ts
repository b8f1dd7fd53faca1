import { countExcessCharacters, formatCount } from '@tallywalk/core';

export const FIELD_STRINGS = {
  choose: 'Choose',
  done: 'Done',
  search: 'Search',
  noMatches: 'Nothing matches',
};

/** Returns the error of a field whose `text` exceeds `maxLength`. No field cuts its text. */
export function describeExcessText(text: string, maxLength: number): string | undefined {
  const excessCount = countExcessCharacters(text, maxLength);
  if (excessCount === 0) return undefined;
  return `${formatCount(excessCount, 'character')} too long. The limit is ${maxLength}.`;
}
