import { ApiError } from '../common';
import type { EmailStatus, InspectionBody } from './inspectionSchemas';
import {
  calculateScore,
  isFailingRating,
  type ItemRating,
  type Score,
  type ScoringTemplate,
} from './scoring';

export interface SubmissionEvaluation extends Score {
  failingItemIds: string[];
}

/** Checks `results` against their template version and scores them. Throws a 422 `ApiError`. */
export function evaluateSubmission(
  template: ScoringTemplate,
  results: readonly ItemRating[],
): SubmissionEvaluation {
  const maxRatingByItemId = new Map(template.items.map((item) => [item.id, item.maxRating]));
  const failingItemIds: string[] = [];
  for (const { itemId, rating } of results) {
    const maxRating = maxRatingByItemId.get(itemId);
    if (maxRating === undefined) {
      throw new ApiError('unknown_reference', `itemId ${itemId} is not in this template version`);
    }
    if (rating !== null && !(Number.isInteger(rating) && rating >= 0 && rating <= maxRating)) {
      throw new ApiError(
        'invalid_rating',
        `rating must be an integer from 0 to maxRating (${maxRating}), got ${rating}`,
        { itemId },
      );
    }
    if (isFailingRating(rating, maxRating, template.passThreshold)) failingItemIds.push(itemId);
  }

  const score = calculateScore(template, results);
  if (!score) throw new ApiError('no_rated_items', 'results must contain at least one rating');
  return { ...score, failingItemIds };
}

/**
 * Serialises what makes two submissions the same inspection. Times, the order of `results` and
 * results with nothing entered do not affect it.
 */
export function serialiseSubmissionContent(
  body: Omit<InspectionBody, 'startedAt' | 'submittedAt'>,
): string {
  const serialisedResults = body.results
    .filter((result) => result.answered || result.note !== '' || result.photoIds.length > 0)
    .map(({ itemId, rating, answered, note, photoIds }) =>
      JSON.stringify([itemId, rating, answered, note, photoIds]),
    )
    .sort();
  return [
    body.siteId,
    body.areaId,
    body.templateId,
    body.templateVersion,
    ...serialisedResults,
  ].join();
}

/** Combines the delivery statuses of one inspection. No delivery gives `sent`. */
export function combineEmailStatuses(statuses: readonly EmailStatus[]): EmailStatus {
  if (statuses.includes('pending')) return 'pending';
  return statuses.includes('failed') ? 'failed' : 'sent';
}
