import attempt from 'lodash/attempt.js';
import type { SyncItem } from '../../database/syncItem';
import type { SyncQueue } from '../../database/syncQueue';

/**
 * Whether `item` is a status change on an order that had been reassigned from its sender. A supervisor
 * who has lost the order's site cannot read it either, but their change takes effect.
 */
export function isLostAssignment(queue: SyncQueue, item: SyncItem, userId: string): boolean {
  if (item.conflict !== 'unreadable') return false;
  const body = attempt(() => queue.getPayload(item.id).body);
  return 'assigneeId' in body && body.assigneeId === userId;
}
