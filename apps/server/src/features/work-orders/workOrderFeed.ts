import {
  canReadWorkOrder,
  DAY_MS,
  getFormerAssigneeIds,
  hasPermission,
  LIMITS,
  type WorkOrder,
  type WorkOrderWrite,
} from '@tallywalk/core';
import { and, eq, gt, notInArray, or } from 'drizzle-orm';
import partition from 'lodash/partition.js';
import { getTimestamp, type Clock } from '../../clock';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';
import { addDeliveryStatuses } from './deliveryStatuses';
import { loadWorkOrders } from './workOrderQueries';

type FeedUser = WorkOrderWrite['sender'];

/** Splits changed orders into those that `user` may read, and those that they no longer may. */
export async function loadWorkOrderChanges(
  db: Queryable,
  user: FeedUser,
  changedIds: readonly string[],
): Promise<{ workOrders: WorkOrder[]; removedWorkOrderIds: string[] }> {
  const [readableOrders, otherOrders] = partition(
    await loadWorkOrders(db, user.orgId, changedIds),
    (order) => canReadWorkOrder(user, order),
  );
  return {
    workOrders: readableOrders,
    removedWorkOrderIds: otherOrders
      .filter((order) => getFormerAssigneeIds(order).includes(user.id))
      .map((order) => order.id),
  };
}

/** Returns one page, in id order, of the existing orders that the phone of `user` holds. */
export async function loadWorkOrderBackfill(
  db: Queryable,
  clock: Clock,
  user: FeedUser,
  { afterId, limit }: { afterId: string | null; limit: number },
): Promise<WorkOrder[]> {
  const retentionStart = getTimestamp(clock, -LIMITS.cachedFinalWorkOrderDayCount * DAY_MS);
  const orders = await db
    .select()
    .from(workOrders)
    .where(
      and(
        eq(workOrders.orgId, user.orgId),
        afterId === null ? undefined : gt(workOrders.id, afterId),
        hasPermission(user.role, 'manageAllWorkOrders')
          ? undefined
          : or(eq(workOrders.assigneeId, user.id), eq(workOrders.createdById, user.id)),
        or(
          notInArray(workOrders.status, ['closed', 'cancelled']),
          gt(workOrders.updatedAt, retentionStart),
        ),
      ),
    )
    .orderBy(workOrders.id)
    .limit(limit);
  return addDeliveryStatuses(db, user.orgId, orders);
}
