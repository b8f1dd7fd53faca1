import {
  createEmptyResult,
  getDistinctLabels,
  isAnswerRequired,
  readAnswer,
  scoreAnswer,
  type Answer,
  type ItemResult,
  type ItemScore,
  type TemplateItem,
} from '../items';
import type { ScoringTemplate } from './scoring';

/** A template item joined with its result, as every view of an inspection shows it. */
export interface ItemOutcome extends Pick<
  ItemResult,
  'itemId' | 'note' | 'staffNote' | 'photoIds'
> {
  item: TemplateItem;
  label: string;
  /** See `getDistinctLabels`. */
  distinctLabel: string;
  answer: Answer;
  /** `null` for N/A, for no answer, and for an item that is not scored. */
  score: ItemScore | null;
  isFailing: boolean;
  /** A critical item that is failing or unanswered. */
  isCriticalFailure: boolean;
  /** In the template's order. Empty unless the answer is failing. */
  reasons: string[];
  /** What the template demands of this item and the result lacks. */
  missing: 'answer' | 'photo' | null;
}

function findMissingPart(
  item: TemplateItem,
  answer: Answer,
  isFailing: boolean,
  photoCount: number,
): ItemOutcome['missing'] {
  if (answer.type === 'unanswered') return isAnswerRequired(item) ? 'answer' : null;
  if (answer.type === 'not_applicable' || photoCount > 0) return null;
  const { photoRequirement } = item;
  return photoRequirement === 'always' || (photoRequirement === 'on_failure' && isFailing)
    ? 'photo'
    : null;
}

export function getItemOutcome(
  item: TemplateItem,
  result: ItemResult,
  passThreshold: number,
  distinctLabel = item.label,
): ItemOutcome {
  const answer = readAnswer(item, result);
  const score = scoreAnswer(item, answer, passThreshold);
  const isFailing = score?.isFailing ?? false;
  return {
    itemId: item.id,
    item,
    label: item.label,
    distinctLabel,
    answer,
    score,
    isFailing,
    isCriticalFailure: item.isCritical && (isFailing || answer.type === 'unanswered'),
    reasons: isFailing
      ? item.failureReasons.filter((reason) => result.reasons.includes(reason))
      : [],
    missing: findMissingPart(item, answer, isFailing, result.photoIds.length),
    note: result.note,
    staffNote: result.staffNote,
    photoIds: result.photoIds,
  };
}

/** Returns each item's result at the item's index, where a phone has already put it. */
function alignResults(items: ScoringTemplate['items'], results: readonly ItemResult[]) {
  if (results.every(({ itemId }, index) => itemId === items[index]?.id)) return results;
  const resultByItemId = new Map(results.map((result) => [result.itemId, result]));
  return items.map(({ id }) => resultByItemId.get(id));
}

/** Returns one outcome for each template item, in template order. */
export function getItemOutcomes(
  { items, passThreshold }: ScoringTemplate,
  results: readonly ItemResult[],
): ItemOutcome[] {
  const alignedResults = alignResults(items, results);
  const distinctLabels = getDistinctLabels(items);
  return items.map((item, index) => {
    const result = alignedResults[index] ?? createEmptyResult(item.id);
    return getItemOutcome(item, result, passThreshold, distinctLabels[index]);
  });
}

export function needsAttention({ isFailing, isCriticalFailure }: ItemOutcome): boolean {
  return isFailing || isCriticalFailure;
}
