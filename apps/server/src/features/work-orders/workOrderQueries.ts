import { ApiError, projectRequester, type WorkOrder } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords, matchSites } from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';
import { addDeliveryStatuses } from './deliveryStatuses';
import { addSourceItems } from './sourceItems';

/** Literal SQL, so that the planner can match it with the partial index `work_orders_active`. */
export const ACTIVE_CONDITION = sql`${workOrders.status} in ('open', 'in_progress')`;

export function matchActiveAssignments(assignee: { orgId: string; id: string }) {
  const { orgId, assigneeId } = workOrders;
  return and(eq(orgId, assignee.orgId), eq(assigneeId, assignee.id), ACTIVE_CONDITION);
}

/** Sets the fields of `orders` that are not stored with them, or that depend on the reader. */
export async function addDerivedFields(
  db: Queryable,
  scope: AccessScope,
  orders: WorkOrder[],
): Promise<void> {
  for (const order of orders) order.requester = projectRequester(scope, order);
  await addDeliveryStatuses(db, scope.orgId, orders);
  await addSourceItems(db, scope, orders);
}

export async function loadWorkOrders(
  db: Queryable,
  scope: AccessScope,
  ids: readonly string[],
): Promise<WorkOrder[]> {
  if (ids.length === 0) return [];
  const orders = await db
    .select()
    .from(workOrders)
    .where(matchRecords(workOrders, scope, ids));
  await addDerivedFields(db, scope, orders);
  return orders;
}

export async function getWorkOrder(
  db: Queryable,
  scope: AccessScope,
  id: string,
): Promise<WorkOrder> {
  const [order] = await loadWorkOrders(db, scope, [id]);
  if (order) return order;
  const ownSiteCondition = and(
    eq(workOrders.orgId, scope.orgId),
    eq(workOrders.id, id),
    matchSites(scope, workOrders.siteId),
  );
  throw (await db.$count(workOrders, ownSiteCondition)) > 0
    ? new ApiError('forbidden', `User ${scope.id} is neither the creator nor the assignee`)
    : new ApiError('not_found', `No work order has the id ${id}`);
}
