import { type BulkAction, getBulkAnswer, toAnswerFields, UNANSWERED } from '@tallywalk/core';
import type { DraftRecord } from '../database/draftRepository';

/** Returns `null` where `action` must leave the item alone, as it does a half-typed reading. */
function findBulkAnswer(record: DraftRecord, action: BulkAction, itemIndex: number) {
  const item = record.template.items[itemIndex];
  const result = record.results[itemIndex];
  if (!item || !result || item.id in record.readingTextByItemId) return null;
  return getBulkAnswer(action, item, result);
}

/** Returns the `itemIndexes` that `action` would answer. */
export function listApplicableIndexes(
  record: DraftRecord,
  action: BulkAction,
  itemIndexes: readonly number[],
): number[] {
  return itemIndexes.filter((itemIndex) => findBulkAnswer(record, action, itemIndex));
}

/** Returns the `bulkIndexes` whose answer came from `action`. */
export function listUndoableIndexes(
  { results }: DraftRecord,
  action: BulkAction,
  bulkIndexes: readonly number[],
): number[] {
  return bulkIndexes.filter(
    (itemIndex) => (results[itemIndex]?.rating === null) === (action === 'not_applicable'),
  );
}

/** Adds to `bulkIndexes`, so undo also clears the answers of an earlier call. */
export function applyBulkAction(
  record: DraftRecord,
  action: BulkAction,
  itemIndexes: readonly number[],
): DraftRecord {
  const changedIndexes = new Set(listApplicableIndexes(record, action, itemIndexes));
  const results = record.results.map((result, itemIndex) => {
    const answer = changedIndexes.has(itemIndex) && findBulkAnswer(record, action, itemIndex);
    return answer ? { ...result, ...toAnswerFields(answer) } : result;
  });
  return { ...record, results, bulkIndexes: [...record.bulkIndexes, ...changedIndexes] };
}

export function undoBulkAction(
  record: DraftRecord,
  action: BulkAction,
  itemIndexes: readonly number[],
): DraftRecord {
  const undoableIndexes = new Set(listUndoableIndexes(record, action, record.bulkIndexes));
  const changedIndexes = new Set(itemIndexes.filter((itemIndex) => undoableIndexes.has(itemIndex)));
  const results = record.results.map((result, itemIndex) =>
    changedIndexes.has(itemIndex) ? { ...result, ...toAnswerFields(UNANSWERED) } : result,
  );
  const bulkIndexes = record.bulkIndexes.filter((itemIndex) => !changedIndexes.has(itemIndex));
  return { ...record, results, bulkIndexes };
}
