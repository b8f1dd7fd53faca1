import type { ErrorCode } from '@tallywalk/core';
import type { SyncQueue } from '../../database/syncQueue';

/** The refusals of a write that arrives before a creation, transition or reassignment that it needs. */
const DEPENDENCY_ERROR_CODES: ErrorCode[] = [
  'invalid_transition',
  'forbidden',
  'unknown_reference',
];

/**
 * Requeues the refused writes that another user's write can have made valid, as when phones sync in
 * another order after a restore. `changedOrderIds` defaults to all. Returns whether there was one.
 */
export function requeueDependentWrites(queue: SyncQueue, changedOrderIds?: string[]): boolean {
  const items = queue
    .getPendingItems()
    .filter(
      ({ entity, entityId, lastError }) =>
        entity === 'workOrder' &&
        DEPENDENCY_ERROR_CODES.some((code) => code === lastError?.code) &&
        (changedOrderIds?.includes(entityId) ?? true),
    );
  for (const item of items) queue.requeueItem(item.id);
  return items.length > 0;
}
