import once from 'lodash/once.js';
import { normaliseSearchText } from './text';

// ASCII punctuation, then the typographic forms of apostrophes, quotes, dashes and dots.
const PUNCTUATION = /[!-/:-@[-`{-~¡«´·»¿\u02BC\u2010-\u2027\u2032\u2212]/g;
const DIGIT_SEPARATOR = new RegExp(`(\\d)${PUNCTUATION.source}(?=\\d)`, 'g');
const SPACE_BEFORE_NUMBER = /([^\d ]) (?=\d)/g;

function foldSeparators(text: string, punctuationReplacement = ''): string {
  return text
    .replace(PUNCTUATION, punctuationReplacement)
    .replace(/\s+/g, ' ')
    .replace(SPACE_BEFORE_NUMBER, '$1')
    .trim();
}

/** Replaces punctuation between two digits with NUL, which `foldSeparators` keeps. */
function markDigitSeparators(text: string): string {
  return text.replace(DIGIT_SEPARATOR, '$1\0');
}

/** Holds both forms of a number, so `110` finds `1.10`, but `1.10` finds neither `110` nor `11.0`. */
function createIndexText(text: string): string {
  const foldedText = foldSeparators(markDigitSeparators(normaliseSearchText(text)));
  return foldedText.includes('\0')
    ? `${foldedText}\n${foldedText.replaceAll('\0', '')}`
    : foldedText;
}

/**
 * Returns a search for the entries whose text contains every word of the query. It ignores letter
 * case, accents, punctuation and a space before a number, so `wd2` finds `WD-2` and `WD 2`. The
 * texts are folded once, at the first non-empty query, so a keystroke costs one scan.
 */
export function createSearch<Entry>(entries: readonly Entry[], getText: (entry: Entry) => string) {
  const getTexts = once(() => entries.map((entry) => createIndexText(getText(entry))));

  return (query: string): readonly Entry[] => {
    // Punctuation in a query can also stand for a space: `staff-room` finds `Staff room`.
    const words = normaliseSearchText(query)
      .split(/\s+/)
      .map((word) => ({
        joined: foldSeparators(markDigitSeparators(word)),
        spaced: foldSeparators(word, ' '),
      }))
      .filter(({ joined }) => joined);
    if (words.length === 0) return entries;
    const texts = getTexts();
    return entries.filter((_, index) => {
      const text = texts[index] ?? '';
      return words.every(({ joined, spaced }) => text.includes(joined) || text.includes(spaced));
    });
  };
}
