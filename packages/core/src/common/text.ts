import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';

// With the `u` flag, the surrogate range matches lone surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const COMBINING_MARKS = /[\u0300-\u036F]/g;
const SORT_KEY_DIGIT_COUNT = 12;

/** Removes NUL characters and lone surrogates, which PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Truncates to `maxLength` code points without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

/** Returns the trimmed lines of `text` that are not blank. */
export function splitLines(text: string): string[] {
  return text.split('\n').flatMap((line) => line.trim() || []);
}

/** Folds letter case and accents, so that `Café` matches `cafe`. */
export function normaliseSearchText(text: string): string {
  return deburr(text.normalize('NFD').replace(COMBINING_MARKS, '')).toLowerCase();
}

/** Compares by code unit, so the order does not depend on the host's locale data. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns the earlier of two times in the form of `Date.toISOString`, which sorts as text. */
export function clampTimestamp(timestamp: string, maxTimestamp: string): string {
  return timestamp < maxTimestamp ? timestamp : maxTimestamp;
}

/** Returns a key whose code unit order is the natural order: `Room 2` before `room 10`. */
export function getNaturalSortKey(text: string): string {
  return normaliseSearchText(text).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/** Areas of one name are ordered by `code`. */
export function sortByName<Entry extends { name: string; code?: string | null }>(
  entries: readonly Entry[],
): Entry[] {
  return sortBy(entries, ({ name, code }) => getNaturalSortKey(code ? `${name}\0${code}` : name));
}
