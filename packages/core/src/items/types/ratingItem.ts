import type { RatingItem } from '../itemSchemas';
import { UNITS_PER_ITEM, type ItemTypeRules } from './itemTypeRules';

/**
 * Returns the lowest rating that does not fail. Unless the item sets it, ratings 0 and 1 fail, and
 * so does one whose share of `maxRating` is below `passThreshold`. `maxRating` never fails.
 */
export function getMinPassingRating(
  { maxRating, minPassingRating }: Pick<RatingItem, 'maxRating' | 'minPassingRating'>,
  passThreshold: number,
): number {
  if (minPassingRating !== null) return minPassingRating;
  let rating = Math.min(2, maxRating);
  while (rating < maxRating && rating * 100 < passThreshold * maxRating) rating++;
  return rating;
}

/** `Good`, or `4 / 5`. A label stands alone, because a scale such as APPA's has numbers of its own. */
function formatRating(
  { maxRating, ratingLabels }: Pick<RatingItem, 'maxRating' | 'ratingLabels'>,
  rating: number,
): string {
  return ratingLabels?.[rating] ?? `${rating} / ${maxRating}`;
}

export const RATING_RULES: ItemTypeRules<'rating'> = {
  readAnswer: ({ maxRating }, { rating }) =>
    rating !== null && Number.isInteger(rating) && rating >= 0 && rating <= maxRating
      ? { type: 'rating', rating }
      : null,
  describeExpectedValue: () => 'null',
  formatAnswer: (item, { rating }) => formatRating(item, rating),
  scoring: {
    getWeight: ({ weight }) => weight,
    evaluateAnswer: (item, { rating }, passThreshold) => ({
      earnedUnits: rating * (UNITS_PER_ITEM / item.maxRating),
      isFailing: rating < getMinPassingRating(item, passThreshold),
    }),
  },
};
