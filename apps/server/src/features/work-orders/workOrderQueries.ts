import type { WorkOrder } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import { matchAnyId, matchRecords } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { emailDeliveries, workOrders } from '../../db/schema';

/** Literal SQL, so that the planner can match it with the partial index `work_orders_active`. */
export const ACTIVE_CONDITION = sql`${workOrders.status} in ('open', 'in_progress')`;

export function matchActiveAssignments(assignee: { orgId: string; id: string }) {
  const { orgId, assigneeId } = workOrders;
  return and(eq(orgId, assignee.orgId), eq(assigneeId, assignee.id), ACTIVE_CONDITION);
}

/**
 * Sets the status of each escalation recipient from the outbox. It is derived on reading, so that
 * the outbox worker never locks a work order.
 */
export async function addDeliveryStatuses(
  db: Queryable,
  orgId: string,
  orders: WorkOrder[],
): Promise<WorkOrder[]> {
  const escalatedOrders = orders.filter((order) => order.events.some((event) => event.escalation));
  if (escalatedOrders.length === 0) return orders;

  const { workOrderId, userId, escalation, status } = emailDeliveries;
  const escalatedIds = escalatedOrders.map((order) => order.id);
  const deliveries = await db
    .select({ userId, escalation, status })
    .from(emailDeliveries)
    .where(
      and(
        eq(emailDeliveries.orgId, orgId),
        eq(emailDeliveries.kind, 'escalation'),
        matchAnyId(workOrderId, escalatedIds),
      ),
    );
  const statusByKey = new Map(
    deliveries.map((row) => [`${row.escalation?.eventId}/${row.userId}`, row.status]),
  );
  for (const event of escalatedOrders.flatMap((order) => order.events)) {
    for (const recipient of event.escalation?.recipients ?? []) {
      // A delivery is deleted when its user is deactivated before it is sent.
      recipient.status = statusByKey.get(`${event.id}/${recipient.userId}`) ?? 'failed';
    }
  }
  return orders;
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
