import { DAY_MS, hasPermission, LIMITS, type WorkOrder } from '@tallywalk/core';
import { and, gt, notInArray, or, sql } from 'drizzle-orm';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import { createOrganisationScope, type AccessScope } from '../../access/accessScope';
import { matchEverAssigned, matchRecords } from '../../access/scopeConditions';
import { getTimestamp, type Clock } from '../../clock';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';
import { loadWorkOrders } from './workOrderQueries';

/** PostgreSQL knows these sizes without reading the history. */
export const WORK_ORDER_STORED_BYTE_COUNT = sql<number>`pg_column_size(${workOrders.events}) + pg_column_size(${workOrders.writes})`;

/** Matches the orders that a reassignment or a move may have taken from `user`. */
function matchFormerlyReadable(user: AccessScope) {
  const wasAtOwnSite = sql`${workOrders.formerSiteIds} && ${sql.param(user.siteIds)}::uuid[]`;
  return or(
    matchEverAssigned(user.id),
    hasPermission(user.role, 'manageAllWorkOrders') ? wasAtOwnSite : undefined,
  );
}

/** Splits changed orders into those that `user` may read, and those that they no longer may. */
export async function loadWorkOrderChanges(
  db: Queryable,
  user: AccessScope,
  changedIds: readonly string[],
): Promise<{ orders: WorkOrder[]; removedIds: string[] }> {
  const isReadable = matchRecords(workOrders, user);
  const changedCondition = matchRecords(
    workOrders,
    createOrganisationScope(user.orgId),
    changedIds,
  );
  const rows = await db
    .select({ id: workOrders.id, isReadable })
    .from(workOrders)
    .where(and(changedCondition, or(isReadable, matchFormerlyReadable(user))));
  const [readableRows, removedRows] = partition(rows, 'isReadable');
  return {
    orders: await loadWorkOrders(db, user, map(readableRows, 'id')),
    removedIds: map(removedRows, 'id'),
  };
}

/** Returns one page, in id order, of the existing orders that the phone of `user` holds. */
export function listWorkOrderBackfill(
  db: Queryable,
  clock: Clock,
  user: AccessScope,
  { afterId, limit }: { afterId: string | null; limit: number },
): Promise<{ id: string; storedByteCount: number }[]> {
  const retentionStart = getTimestamp(clock, -LIMITS.cachedFinalWorkOrderDayCount * DAY_MS);
  return db
    .select({ id: workOrders.id, storedByteCount: WORK_ORDER_STORED_BYTE_COUNT })
    .from(workOrders)
    .where(
      and(
        matchRecords(workOrders, user),
        afterId === null ? undefined : gt(workOrders.id, afterId),
        or(
          notInArray(workOrders.status, ['closed', 'cancelled']),
          gt(workOrders.updatedAt, retentionStart),
        ),
      ),
    )
    .orderBy(workOrders.id)
    .limit(limit);
}
