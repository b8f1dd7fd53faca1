import type { WorkOrder } from '@tallywalk/core';
import { and, desc, eq } from 'drizzle-orm';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { ASSIGNMENT_CONDITION, emailDeliveries } from '../../db/schema';

const { workOrderId, userId, status, errorCode, escalation, createdAt } = emailDeliveries;

function matchOrders(orgId: string, orders: WorkOrder[]) {
  const orderIds = orders.map((order) => order.id);
  return and(eq(emailDeliveries.orgId, orgId), matchAnyId(workOrderId, orderIds));
}

async function addEscalationStatuses(db: Queryable, orgId: string, orders: WorkOrder[]) {
  const escalatedOrders = orders.filter((order) => order.events.some((event) => event.escalation));
  if (escalatedOrders.length === 0) return;
  const rows = await db
    .select({ userId, escalation, status, errorCode })
    .from(emailDeliveries)
    .where(and(matchOrders(orgId, escalatedOrders), eq(emailDeliveries.kind, 'escalation')));
  const rowByKey = new Map(rows.map((row) => [`${row.escalation?.eventId}/${row.userId}`, row]));
  for (const event of escalatedOrders.flatMap((order) => order.events)) {
    for (const recipient of event.escalation?.recipients ?? []) {
      const row = rowByKey.get(`${event.id}/${recipient.userId}`);
      // A delivery to a deactivated user is skipped. Release 1.0 deleted its row.
      recipient.status = !row || row.status === 'skipped' ? 'failed' : row.status;
      if (row?.status === 'pending' && row.errorCode) recipient.willRetry = true;
    }
  }
}

async function addAssignmentFailures(db: Queryable, orgId: string, orders: WorkOrder[]) {
  if (orders.length === 0) return;
  const rows = await db
    .selectDistinctOn([workOrderId, userId], { workOrderId, userId, status, errorCode })
    .from(emailDeliveries)
    .where(and(matchOrders(orgId, orders), ASSIGNMENT_CONDITION))
    .orderBy(workOrderId, userId, desc(createdAt));
  const rowByKey = new Map(rows.map((row) => [`${row.workOrderId}/${row.userId}`, row]));
  for (const order of orders) {
    const row = rowByKey.get(`${order.id}/${order.assigneeId}`);
    if (!row?.errorCode || row.status === 'skipped') continue;
    order.failedAssignmentEmail = { userId: order.assigneeId, willRetry: row.status === 'pending' };
  }
}

/**
 * Sets the e-mail statuses of `orders` from the outbox. They are derived on reading, so that the
 * outbox worker never locks a work order.
 */
export async function addDeliveryStatuses(
  db: Queryable,
  orgId: string,
  orders: WorkOrder[],
): Promise<WorkOrder[]> {
  await addEscalationStatuses(db, orgId, orders);
  await addAssignmentFailures(db, orgId, orders);
  return orders;
}
