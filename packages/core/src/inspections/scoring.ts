import type { TemplateItem } from '../setup';
import type { ItemResult } from './inspectionSchemas';

/** The least common multiple of every `maxRating`, so each rating is a whole number of units. */
const UNITS_PER_ITEM = 60;
const WEIGHT_SCALE = 1000;
export const FULL_SCORE_TENTHS = 1000;

export type ItemRating = Pick<ItemResult, 'itemId' | 'rating'>;

export interface ScoringTemplate {
  items: readonly TemplateItem[];
  passThreshold: number;
}

export interface Score {
  scoreTenths: number;
  scorePercent: number;
  passed: boolean;
}

/** Divides non-negative integers and rounds half up. Exact while `2 * dividend + divisor` is a safe integer. */
function divideRoundingHalfUp(dividend: number, divisor: number): number {
  const shiftedDividend = 2 * dividend + divisor;
  return (shiftedDividend - (shiftedDividend % (2 * divisor))) / (2 * divisor);
}

/** Returns `null` when no item has a rating. */
export function calculateScore(
  template: ScoringTemplate,
  results: readonly ItemRating[],
): Score | null {
  const ratingByItemId = new Map(results.map((result) => [result.itemId, result.rating]));
  let earnedUnits = 0;
  let possibleUnits = 0;
  for (const item of template.items) {
    const rating = ratingByItemId.get(item.id) ?? null;
    if (rating === null) continue;
    const scaledWeight = Math.round(item.weight * WEIGHT_SCALE);
    earnedUnits += rating * (UNITS_PER_ITEM / item.maxRating) * scaledWeight;
    possibleUnits += UNITS_PER_ITEM * scaledWeight;
  }
  if (possibleUnits === 0) return null;

  const scoreTenths = divideRoundingHalfUp(earnedUnits * FULL_SCORE_TENTHS, possibleUnits);
  const scorePercent = scoreTenths / 10;
  return { scoreTenths, scorePercent, passed: scorePercent >= template.passThreshold };
}

/** Returns the mean of rounded scores as a percentage, or `null` when `inspectionCount` is 0. */
export function calculateAverageScore(
  scoreTenthsSum: number,
  inspectionCount: number,
): number | null {
  return inspectionCount === 0 ? null : divideRoundingHalfUp(scoreTenthsSum, inspectionCount) / 10;
}

export function isFailingRating(
  rating: number | null,
  maxRating: number,
  passThreshold: number,
): boolean {
  if (rating === null || rating >= maxRating) return false;
  return rating <= 1 || rating * 100 < passThreshold * maxRating;
}

export function formatScore(scorePercent: number): string {
  return scorePercent.toFixed(1);
}

export function formatBand(passed: boolean): string {
  return passed ? 'Pass' : 'Fail';
}
