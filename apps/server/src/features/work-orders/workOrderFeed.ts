import {
  DAY_MS,
  hasPermission,
  LIMITS,
  type WorkOrder,
  type WorkOrderWrite,
} from '@tallywalk/core';
import { and, eq, gt, notInArray, or, sql } from 'drizzle-orm';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import { getTimestamp, type Clock } from '../../clock';
import { matchRecords } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';
import { loadWorkOrders } from './workOrderQueries';

type FeedUser = WorkOrderWrite['sender'];

/** PostgreSQL knows these sizes without reading the history. */
export const WORK_ORDER_STORED_BYTE_COUNT = sql<number>`pg_column_size(${workOrders.events}) + pg_column_size(${workOrders.writes})`;

/** `canReadWorkOrder` in SQL, so that no history is loaded for a user who may not read it. */
function matchReadableOrders(user: FeedUser) {
  return hasPermission(user.role, 'manageAllWorkOrders')
    ? sql<boolean>`true`
    : sql<boolean>`(${workOrders.assigneeId} = ${user.id} or ${workOrders.createdById} = ${user.id})`;
}

/** Splits changed orders into those that `user` may read, and those that they no longer may. */
export async function loadWorkOrderChanges(
  db: Queryable,
  user: FeedUser,
  changedIds: readonly string[],
): Promise<{ orders: WorkOrder[]; removedIds: string[] }> {
  const isReadable = matchReadableOrders(user);
  const wasAssigned = sql`${workOrders.writes} @> ${JSON.stringify([{ assigneeId: user.id }])}::jsonb`;
  const rows = await db
    .select({ id: workOrders.id, isReadable })
    .from(workOrders)
    .where(and(matchRecords(workOrders, user.orgId, changedIds), or(isReadable, wasAssigned)));
  const [readableRows, removedRows] = partition(rows, 'isReadable');
  return {
    orders: await loadWorkOrders(db, user.orgId, map(readableRows, 'id')),
    removedIds: map(removedRows, 'id'),
  };
}

/** Returns one page, in id order, of the existing orders that the phone of `user` holds. */
export function listWorkOrderBackfill(
  db: Queryable,
  clock: Clock,
  user: FeedUser,
  { afterId, limit }: { afterId: string | null; limit: number },
): Promise<{ id: string; storedByteCount: number }[]> {
  const retentionStart = getTimestamp(clock, -LIMITS.cachedFinalWorkOrderDayCount * DAY_MS);
  return db
    .select({ id: workOrders.id, storedByteCount: WORK_ORDER_STORED_BYTE_COUNT })
    .from(workOrders)
    .where(
      and(
        eq(workOrders.orgId, user.orgId),
        afterId === null ? undefined : gt(workOrders.id, afterId),
        matchReadableOrders(user),
        or(
          notInArray(workOrders.status, ['closed', 'cancelled']),
          gt(workOrders.updatedAt, retentionStart),
        ),
      ),
    )
    .orderBy(workOrders.id)
    .limit(limit);
}
