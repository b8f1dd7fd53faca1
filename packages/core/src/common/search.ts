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

function createWordMatcher(word: string, wordIndex: number): (indexText: string) => boolean {
  // Punctuation in a query can also stand for a space: `staff-room` finds `Staff room`.
  const joined = foldSeparators(markDigitSeparators(word));
  const spaced = foldSeparators(word, ' ');
  const containsWord = (text: string) => text.includes(joined) || text.includes(spaced);
  if (wordIndex === 0 || !/^\d+$/.test(word)) return containsWord;
  // A number after another word matches the start of a number: `room 2` does not find `Room 12`.
  const numberStart = new RegExp(`(?:^|\\D)0*${word}`);
  return (text) => containsWord(text) && numberStart.test(text);
}

/**
 * Returns a search for the entries whose text contains every word of the query. It ignores letter
 * case, accents, punctuation and a space before a number, so `wd2` finds `WD-2` and `WD 2`. The
 * texts are folded once, at the first non-empty query, so a keystroke costs one scan.
 * `textCache` shares the folded texts between searches that have entries in common.
 */
export function createSearch<Entry>(
  entries: readonly Entry[],
  getText: (entry: Entry) => string,
  textCache?: { get(entry: Entry): string | undefined; set(entry: Entry, text: string): unknown },
) {
  function getIndexText(entry: Entry): string {
    const text = textCache?.get(entry) ?? createIndexText(getText(entry));
    textCache?.set(entry, text);
    return text;
  }
  const getTexts = once(() => entries.map(getIndexText));

  return (query: string): readonly Entry[] => {
    const words = normaliseSearchText(query).match(/\S+/g);
    if (!words) return entries;
    const matchers = words.map(createWordMatcher);
    const texts = getTexts();
    return entries.filter((_, index) => matchers.every((isMatch) => isMatch(texts[index] ?? '')));
  };
}
