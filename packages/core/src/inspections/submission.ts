import { ApiError } from '../common';
import { applyResultDefaults, assertResultFits, isEmptyResult, type ItemResult } from '../items';
import { evaluateInspection, type InspectionEvaluation } from './evaluation';
import type { EmailStatus, InspectionBody } from './inspectionSchemas';
import type { Score, ScoringTemplate } from './scoring';

export type SubmissionEvaluation = InspectionEvaluation & Score;

/**
 * Checks `results` against their template version and evaluates them. Throws a 422 `ApiError`, but
 * never for a required answer or photo, since a refusal would strand the work on the phone.
 */
export function evaluateSubmission(
  template: ScoringTemplate,
  results: readonly ItemResult[],
): SubmissionEvaluation {
  const itemById = new Map(template.items.map((item) => [item.id, item]));
  for (const result of results) {
    const item = itemById.get(result.itemId);
    if (!item) {
      throw new ApiError(
        'unknown_reference',
        `itemId ${result.itemId} is not in this template version`,
      );
    }
    assertResultFits(item, result);
  }

  const evaluation = evaluateInspection(template, results);
  if (!evaluation.score) {
    throw new ApiError(
      'no_rated_items',
      'results must contain at least one rating or scored number',
    );
  }
  return Object.assign(evaluation, evaluation.score);
}

/**
 * Serialises what makes two submissions the same inspection. Times, the order of `results` and
 * results with nothing entered do not affect it.
 */
export function serialiseSubmissionContent(
  body: Omit<InspectionBody, 'startedAt' | 'submittedAt'>,
): string {
  const serialisedResults = body.results
    .map(applyResultDefaults)
    .filter((result) => !isEmptyResult(result))
    .map((result) => JSON.stringify(result))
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
