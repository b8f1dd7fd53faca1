import omit from 'lodash/omit.js';
import { getFailure } from '../api/syncError';
import type { SyncContext } from './syncContext';

/**
 * Tells the server which orders the user has opened. These are not queue items: they are nobody's
 * work, so they never count as pending, and one that is refused is dropped.
 */
export async function pushSeenTimes({ api, work, cache }: SyncContext): Promise<void> {
  const { pendingSeenTimes } = work;
  for (const [id, seenAt] of Object.entries(pendingSeenTimes.getValue())) {
    try {
      const order = await api.markWorkOrderSeen(id, seenAt);
      cache.workOrders.putRecord(order.id, order);
    } catch (error) {
      if (getFailure(error).kind !== 'refused') throw error;
    }
    pendingSeenTimes.setValue(omit(pendingSeenTimes.getValue(), id));
  }
}
