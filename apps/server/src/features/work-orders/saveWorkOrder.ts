import {
  ApiError,
  getNotificationReasons,
  mergeWorkOrder,
  type WorkOrder,
  type WorkOrderMergeResult,
  type WorkOrderWrite,
} from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { matchRecords } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { areas, sites, users, workOrders } from '../../db/schema';
import { listUsers } from '../accounts/userQueries';
import type { AuthenticatedUser } from '../auth/authenticator';
import { queueEmails, type QueuedEmail } from '../email/outbox';
import { attachPhotos } from '../photos/photoAccess';

async function lockWorkOrder(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<WorkOrder | null> {
  // A new order has no row to lock, so an advisory lock serialises concurrent creations.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${orgId + id}, 0))`);
  const [stored] = await transaction
    .select()
    .from(workOrders)
    .where(matchRecords(workOrders, orgId, [id]))
    .for('update');
  return stored ?? null;
}

/** Archived records and inactive users are valid: the write may have been queued before. */
async function assertReferencesExist(
  transaction: Transaction,
  { sender: { orgId }, body: { siteId, areaId, assigneeId } }: WorkOrderWrite,
): Promise<void> {
  const [found] = await transaction
    .select({ areaId: areas.id, assigneeId: users.id })
    .from(sites)
    .leftJoin(
      areas,
      and(eq(areas.orgId, orgId), eq(areas.siteId, siteId), sql`${areas.id} = ${areaId}`),
    )
    .leftJoin(users, and(eq(users.orgId, orgId), eq(users.id, assigneeId)))
    .where(and(eq(sites.orgId, orgId), eq(sites.id, siteId)));
  if (!found) throw new ApiError('unknown_reference', `siteId ${siteId} names no site`);
  if (found.areaId !== areaId) {
    throw new ApiError('unknown_reference', `areaId ${areaId} names no area of site ${siteId}`);
  }
  if (!found.assigneeId) {
    throw new ApiError('unknown_reference', `assigneeId ${assigneeId} names no user`);
  }
}

async function buildNotificationEmails(
  transaction: Transaction,
  stored: WorkOrder | null,
  { workOrder, addedEvents }: WorkOrderMergeResult,
  authorId: string,
): Promise<QueuedEmail[]> {
  const reasonsByUserId = getNotificationReasons(stored, workOrder, addedEvents, authorId);
  if (reasonsByUserId.size === 0) return [];
  const eventIds = addedEvents.map((event) => event.id);
  const recipients = await listUsers(transaction, workOrder.orgId, [...reasonsByUserId.keys()]);
  return recipients
    .filter((user) => user.active)
    .map((user) => ({
      orgId: workOrder.orgId,
      kind: 'work_order',
      recipientEmail: user.email,
      userId: user.id,
      workOrderId: workOrder.id,
      notification: { authorId, reasons: reasonsByUserId.get(user.id) ?? [], eventIds },
    }));
}

/** Merges one write and queues its e-mails, in one transaction. Returns the stored order. */
export async function saveWorkOrder(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  write: WorkOrderWrite & { sender: AuthenticatedUser },
): Promise<WorkOrder> {
  const { workOrderId, sender } = write;
  return db.transaction(async (transaction) => {
    const stored = await lockWorkOrder(transaction, sender.orgId, workOrderId);
    const result = mergeWorkOrder(stored, write, clock.getTimeMs());
    const { workOrder } = result;
    if (workOrder === stored) return stored;

    const change = { entity: 'work_order', entityId: workOrderId } as const;
    await assertReferencesExist(transaction, write);
    await attachPhotos(transaction, sender, change, result.addedPhotoIds);
    await (stored
      ? transaction
          .update(workOrders)
          .set(workOrder)
          .where(matchRecords(workOrders, sender.orgId, [workOrderId]))
      : transaction.insert(workOrders).values(workOrder));
    const queuedEmails = await buildNotificationEmails(transaction, stored, result, sender.id);
    await queueEmails(transaction, clock, queuedEmails);
    await recordChanges(transaction, sender.orgId, [change]);
    return workOrder;
  });
}
