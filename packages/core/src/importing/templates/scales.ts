import sortBy from 'lodash/sortBy.js';
import { LIMITS, splitLines } from '../../common';
import type { ItemWrite } from '../../items';
import { createWordParser, normaliseWords } from '../sheets/cellText';

type Scale = Pick<
  ItemWrite,
  'type' | 'allowsMultiple' | 'maxRating' | 'ratingLabels' | 'minPassingRating'
>;

/** `5`, `0 to 5`, `out of 5` or `1, 2, 3, 4, 5`. */
const RATING_RANGE =
  /^(?:[01] ?(?:to|a|\.\.|(?:[-–—,/] ?\d ?)*[-–—,/](?! ?0)) ?|out of |\/ ?)?(\d+)(?:[.,]0+)?$/i;
const NOT_APPLICABLE = /\b(?:n[/.]?a\b\.?|not? (?:applicable|aplica(?:ble)?)\b)/i;
const LABEL_SEPARATOR = /[/,;|]| (?:or?|-) /g;
const NEGATION = /^(?:not |non ?|no |un|in)/;

const parseAnswerType = createWordParser({
  number: 'number, numeric, reading, temperature, número, lectura, temperatura',
  choice: 'choice, one choice, single choice, opción, una opción',
  multipleChoice: 'several choices, multiple choice, varias opciones, opción múltiple',
  text: 'text, free text, texto',
  signature: 'signature, firma',
});

/** A label above this rank passes. An unknown label has this rank. */
const NEUTRAL_RANK = 2;
const parseRank = createWordParser<string>({
  0: 'very poor, very bad, muy malo, muy mal',
  1: 'no, n, fail, failed, poor, bad, dirty, mal, malo, deficiente, falla, sucio',
  2: 'fair, average, partly, partial, partially, needs improvement, regular, parcial',
  3: 'ok, acceptable, adequate, satisfactory, aceptable, satisfactorio',
  4: `yes, y, pass, passed, good, clean, cleaned, compliant, done, complete, completed, met, safe,
    working, sí, s, cumple, bien, bueno, aprobado, aprobada, limpio, conforme, hecho, realizado`,
  5: 'very good, great, muy bien, muy bueno',
  6: 'excellent, excelente',
});

/** Ranks a known word, and the negation of a passing one, such as `Not cleaned`. */
function findRank(label: string): number | undefined {
  const rank = parseRank(label);
  if (rank !== undefined) return Number(rank);
  const oppositeRank = Number(parseRank(normaliseWords(label).replace(NEGATION, '')));
  return oppositeRank > NEUTRAL_RANK ? NEUTRAL_RANK - 1 : undefined;
}

const getRank = (label = '') => findRank(label) ?? NEUTRAL_RANK;

/** Orders the labels from worst to best. Returns `undefined` where the best cannot be told. */
function parseLabelScale(text: string): Scale | undefined {
  // Every rating item offers N/A by itself.
  const labels = splitLines(text.replace(NOT_APPLICABLE, '').replace(LABEL_SEPARATOR, '\n'));
  if (getRank(labels[0]) > getRank(labels.at(-1))) labels.reverse();
  const areAllKnown = labels.every((label) => findRank(label) !== undefined);
  const ratingLabels = areAllKnown ? sortBy(labels, getRank) : labels;
  const [worstRank, bestRank] = [getRank(ratingLabels[0]), getRank(ratingLabels.at(-1))];
  if (bestRank <= Math.max(worstRank, NEUTRAL_RANK)) return undefined;
  return {
    type: 'rating',
    maxRating: labels.length - 1,
    ratingLabels,
    minPassingRating: ratingLabels.findIndex(
      (label, rating) => rating > 0 && getRank(label) > NEUTRAL_RANK,
    ),
  };
}

/** Reads `0 to 5`, `Pass / Fail` or a type of answer. */
export function parseScale(text: string): Scale | undefined {
  if (text.length > LIMITS.itemLabelLength) return undefined;
  const answerType = parseAnswerType(text);
  if (answerType === 'multipleChoice') return { type: 'choice', allowsMultiple: true };
  if (answerType) return { type: answerType, allowsMultiple: false };
  const rangeEnd = RATING_RANGE.exec(text)?.[1];
  return rangeEnd ? { type: 'rating', maxRating: Number(rangeEnd) } : parseLabelScale(text);
}
