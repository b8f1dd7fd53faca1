import type { WorkOrder } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import { matchRecords } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';
import { addDeliveryStatuses } from './deliveryStatuses';

/** Literal SQL, so that the planner can match it with the partial index `work_orders_active`. */
export const ACTIVE_CONDITION = sql`${workOrders.status} in ('open', 'in_progress')`;

export function matchActiveAssignments(assignee: { orgId: string; id: string }) {
  const { orgId, assigneeId } = workOrders;
  return and(eq(orgId, assignee.orgId), eq(assigneeId, assignee.id), ACTIVE_CONDITION);
}

export async function loadWorkOrders(
  db: Queryable,
  orgId: string,
  ids: readonly string[],
): Promise<WorkOrder[]> {
  if (ids.length === 0) return [];
  const orders = await db
    .select()
    .from(workOrders)
    .where(matchRecords(workOrders, orgId, ids));
  return addDeliveryStatuses(db, orgId, orders);
}
