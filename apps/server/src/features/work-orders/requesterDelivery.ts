import type { WorkOrder } from '@tallywalk/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Transaction } from '../../db/database';
import { emailDeliveries, REQUESTER_CONDITION } from '../../db/schema';
import { queueEmails } from '../email/outbox';

/** Queues the requester's one e-mail when a write completes `order`, whose row must be locked. */
export async function queueRequesterEmail(
  transaction: Transaction,
  clock: Clock,
  stored: WorkOrder | null,
  { orgId, id: workOrderId, requester, completedAt }: WorkOrder,
): Promise<void> {
  if (!requester?.email || completedAt === null || stored?.completedAt) return;
  const earlierCondition = and(
    eq(emailDeliveries.orgId, orgId),
    eq(emailDeliveries.workOrderId, workOrderId),
    REQUESTER_CONDITION,
    ne(emailDeliveries.status, 'skipped'),
  );
  if ((await transaction.$count(emailDeliveries, earlierCondition)) > 0) return;
  await queueEmails(transaction, clock, [
    { orgId, kind: 'request_fixed', workOrderId, recipientEmail: requester.email },
  ]);
}
