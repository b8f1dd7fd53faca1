import times from 'lodash/times.js';
import { groupEntries } from '../plans';
import { AMBIGUOUS_NUMBERING } from './labelText';

/** The part of a prefix that counts: the `2` of `1.2`, or the `b` of `b.`. */
const COUNTER = /\d+(?=\D*$)|^[a-z]+(?=\. )/i;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_NUMERALS = times(4).flatMap((tens) =>
  ROMAN_UNITS.map((units) => 'x'.repeat(tens) + units),
);
/** A step above 1 is the gap that deleted rows leave. */
const MAX_ORDINAL_STEP = 3;

interface Prefix {
  labelIndex: number;
  /** Equal for the prefixes of one level of a list, such as `1.1` and `2.3`. */
  format: string;
  ordinal: number;
  /** The text after it starts in lower case, as in `2 exits` or `E. coli`. */
  startsPhrase: boolean;
  /** It is digits only, as a quantity is. */
  isInteger: boolean;
  /** The next label is its first sublevel, as `1.1` is of `1`. */
  hasChild: boolean;
}

/** Returns each reading of a label's prefix. `i.` has two: a letter and a Roman numeral. */
function parsePrefixes(label: string, labelIndex: number, labels: string[]): Prefix[] {
  const text = AMBIGUOUS_NUMBERING.exec(label)?.[0] ?? '';
  const counter = COUNTER.exec(text)?.[0];
  if (!counter) return [];
  const prefix = {
    labelIndex,
    startsPhrase: /^\p{Ll}/u.test(label.slice(text.length)),
    isInteger: /^\d+ $/.test(text),
    hasChild: labels[labelIndex + 1]?.startsWith(`${text.trim()}.1`) === true,
  };
  if (/\d/.test(counter)) {
    const format = text.replace(/\d+/g, '0').replaceAll(' ', '').replace(/[–—]/, '-');
    return [{ ...prefix, format, ordinal: Number(counter) }];
  }
  const key = counter.toLowerCase();
  const letterCase = key === counter ? 'lower' : 'upper';
  return [
    { ...prefix, format: `${letterCase}-alpha`, ordinal: LETTERS.indexOf(key) + 1 },
    { ...prefix, format: `${letterCase}-roman`, ordinal: ROMAN_NUMERALS.indexOf(key) },
  ].filter(({ ordinal }) => ordinal > 0);
}

function isSuccessor(previous: Prefix | undefined, next: Prefix | undefined): boolean {
  if (!previous || !next) return false;
  const step = next.ordinal - previous.ordinal;
  return step >= 1 && step <= (next.startsPhrase ? 1 : MAX_ORDINAL_STEP);
}

function isSequenceStart(prefix: Prefix, next: Prefix | undefined): boolean {
  const { ordinal, startsPhrase, isInteger, hasChild } = prefix;
  if (hasChild) return true;
  // An excerpt of a list can start at any ordinal.
  if (ordinal > 1) return !startsPhrase && next?.ordinal === ordinal + 1;
  return isSuccessor(prefix, next) || (!startsPhrase && !isInteger);
}

/** Returns the indexes of the labels whose prefix starts or continues a sequence of its format. */
export function findSequenceIndexes(labels: string[]): Set<number> {
  const labelIndexes = new Set<number>();
  const prefixesByFormat = groupEntries(labels.flatMap(parsePrefixes), ({ format }) => format);
  for (const prefixes of prefixesByFormat.values()) {
    let previous: Prefix | undefined;
    for (const [index, prefix] of prefixes.entries()) {
      const isRestart = previous !== undefined && prefix.ordinal === 1 && !prefix.isInteger;
      if (
        isRestart ||
        isSuccessor(previous, prefix) ||
        isSequenceStart(prefix, prefixes[index + 1])
      ) {
        labelIndexes.add(prefix.labelIndex);
        previous = prefix;
      }
    }
  }
  return labelIndexes;
}
