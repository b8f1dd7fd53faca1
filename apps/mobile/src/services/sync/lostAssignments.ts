import attempt from 'lodash/attempt.js';
import type { SyncItem } from '../../database/syncItem';
import type { SyncQueue } from '../../database/syncQueue';

/** Whether `item` is an ignored status change on an order that was reassigned from its sender. */
export function isLostAssignment(queue: SyncQueue, item: SyncItem, userId: string): boolean {
  if (item.conflict !== 'unreadable') return false;
  const body = attempt(() => queue.getPayload(item.id).body);
  return 'assigneeId' in body && body.assigneeId === userId;
}
