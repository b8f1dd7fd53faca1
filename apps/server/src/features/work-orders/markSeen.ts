import { getAssignedAt } from '@tallywalk/core';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { workOrders } from '../../db/schema';
import { lockStoredWorkOrder } from './saveWorkOrder';

/** Records the first opening by the assignee. It is no write, so `updatedAt` stays. */
export function markWorkOrderSeen(
  { db, clock }: DatabaseContext,
  reader: AccessScope,
  id: string,
  openedAt: string | undefined,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const order = await lockStoredWorkOrder(transaction, reader.orgId, id);
    if (order?.assigneeId !== reader.id) return;
    const seenAt = max([min([openedAt, getTimestamp(clock)]), getAssignedAt(order)]);
    if (!seenAt || (order.seenAt !== null && order.seenAt <= seenAt)) return;
    await transaction
      .update(workOrders)
      .set({ seenAt })
      .where(matchRecords(workOrders, reader, [id]));
    await recordChanges(transaction, reader.orgId, [{ entity: 'work_order', entityId: id }]);
  });
}
