import type { ItemScore, TemplateItem } from '../items';

export const DEFAULT_PASS_THRESHOLD = 80;

const FULL_SCORE_TENTHS = 1000;

export interface ScoringTemplate {
  items: readonly TemplateItem[];
  passThreshold: number;
}

export interface Score {
  scoreTenths: number;
  scorePercent: number;
  /** False after a critical failure, whatever the score. */
  passed: boolean;
}

/** Divides non-negative integers and rounds half up. Exact while `2 * dividend + divisor` is a safe integer. */
function divideRoundingHalfUp(dividend: number, divisor: number): number {
  const shiftedDividend = 2 * dividend + divisor;
  return (shiftedDividend - (shiftedDividend % (2 * divisor))) / (2 * divisor);
}

/** Returns `null` when no outcome has a scored answer. */
export function calculateScore(
  outcomes: readonly { score: ItemScore | null; isCriticalFailure: boolean }[],
  passThreshold: number,
): Score | null {
  let earnedPoints = 0;
  let possiblePoints = 0;
  for (const { score } of outcomes) {
    earnedPoints += score?.earnedPoints ?? 0;
    possiblePoints += score?.possiblePoints ?? 0;
  }
  if (possiblePoints === 0) return null;

  const scoreTenths = divideRoundingHalfUp(earnedPoints * FULL_SCORE_TENTHS, possiblePoints);
  const scorePercent = scoreTenths / 10;
  const hasCriticalFailure = outcomes.some((outcome) => outcome.isCriticalFailure);
  return {
    scoreTenths,
    scorePercent,
    passed: scorePercent >= passThreshold && !hasCriticalFailure,
  };
}

/** Returns the mean of rounded scores as a percentage, or `null` when `inspectionCount` is 0. */
export function calculateAverageScore(
  scoreTenthsSum: number,
  inspectionCount: number,
): number | null {
  return inspectionCount === 0 ? null : divideRoundingHalfUp(scoreTenthsSum, inspectionCount) / 10;
}

/** Rounds as a score does. Returns `null` when `totalCount` is 0. */
export function calculatePercent(count: number, totalCount: number): number | null {
  return calculateAverageScore(count * FULL_SCORE_TENTHS, totalCount);
}
