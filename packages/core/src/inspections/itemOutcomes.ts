import type { TemplateItem } from '../setup';
import type { ItemResult } from './inspectionSchemas';
import { isFailingRating, type ScoringTemplate } from './scoring';

/** A template item joined with its result, as every view of an inspection shows it. */
export interface ItemOutcome
  extends ItemResult, Pick<TemplateItem, 'label' | 'maxRating' | 'weight'> {
  isFailing: boolean;
}

export function createEmptyResult(itemId: string): ItemResult {
  return { itemId, rating: null, answered: false, note: '', photoIds: [] };
}

/** Returns one outcome for each template item, in template order. */
export function getItemOutcomes(
  template: ScoringTemplate,
  results: readonly ItemResult[],
): ItemOutcome[] {
  const resultByItemId = new Map(results.map((result) => [result.itemId, result]));
  return template.items.map(({ id, label, maxRating, weight }) => {
    const { rating, answered, note, photoIds } = resultByItemId.get(id) ?? createEmptyResult(id);
    const isFailing = isFailingRating(rating, maxRating, template.passThreshold);
    return { itemId: id, rating, answered, note, photoIds, label, maxRating, weight, isFailing };
  });
}

/** Counts the items that have a rating or N/A. */
export function countAnsweredItems(results: readonly Pick<ItemResult, 'answered'>[]): number {
  return results.reduce((count, result) => count + Number(result.answered), 0);
}

/** N/A is an answer but not a rating, so the count is not called "rated". */
export function formatProgress(answeredCount: number, itemCount: number): string {
  return `${answeredCount} of ${itemCount} answered`;
}

export function formatRating({
  rating,
  answered,
  maxRating,
}: Pick<ItemOutcome, 'rating' | 'answered' | 'maxRating'>): string {
  if (rating !== null) return `${rating} / ${maxRating}`;
  return answered ? 'N/A' : 'Not rated';
}
