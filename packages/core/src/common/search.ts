import once from 'lodash/once.js';
import { normaliseSearchText } from './text';

// ASCII punctuation, then the typographic forms of apostrophes, quotes, dashes and dots.
const PUNCTUATION = /[!-/:-@[-`{-~¡«´·»¿\u02BC\u2010-\u2027\u2032\u2212]/g;
const SPACE_BEFORE_NUMBER = /([^\d ]) (?=\d)/g;

function foldSeparators(text: string, punctuationReplacement: string): string {
  return text
    .replace(PUNCTUATION, punctuationReplacement)
    .replace(/\s+/g, ' ')
    .replace(SPACE_BEFORE_NUMBER, '$1')
    .trim();
}

/**
 * Returns a search for the entries whose text contains every word of the query. It ignores letter
 * case, accents, punctuation and a space before a number, so `wd2` finds `WD-2` and `WD 2`. The
 * texts are folded once, at the first non-empty query, so a keystroke costs one scan.
 */
export function createSearch<Entry>(entries: readonly Entry[], getText: (entry: Entry) => string) {
  const getTexts = once(() =>
    entries.map((entry) => foldSeparators(normaliseSearchText(getText(entry)), '')),
  );

  return (query: string): readonly Entry[] => {
    // Punctuation in a query can also stand for a space: `staff-room` finds `Staff room`.
    const words = normaliseSearchText(query)
      .split(/\s+/)
      .map((word) => ({ joined: foldSeparators(word, ''), spaced: foldSeparators(word, ' ') }))
      .filter(({ joined }) => joined);
    if (words.length === 0) return entries;
    const texts = getTexts();
    return entries.filter((_, index) => {
      const text = texts[index] ?? '';
      return words.every(({ joined, spaced }) => text.includes(joined) || text.includes(spaced));
    });
  };
}
