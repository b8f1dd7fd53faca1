import type { ErrorCode } from '@tallywalk/core';
import type { SyncQueue } from '../../database/syncQueue';

/** The refusals of an upload that precedes a creation, transition, reassignment or right that it needs. */
const DEPENDENCY_ERROR_CODES: ErrorCode[] = [
  'invalid_transition',
  'forbidden',
  'unknown_reference',
];

/**
 * Requeues the refused items that another user's write can have made valid, as when phones sync in
 * another order after a restore. Without `changedOrderIds`, that is every order's and inspection's.
 * Returns whether there was one.
 */
export function requeueDependentWrites(queue: SyncQueue, changedOrderIds?: string[]): boolean {
  const items = queue
    .getPendingItems()
    .filter(
      ({ entityId, lastError }) =>
        DEPENDENCY_ERROR_CODES.some((code) => code === lastError?.code) &&
        (changedOrderIds?.includes(entityId) ?? true),
    );
  for (const item of items) queue.requeueItem(item.id);
  return items.length > 0;
}
