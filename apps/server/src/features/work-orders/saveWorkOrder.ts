import {
  getTimeliness,
  hasSite,
  isNewAssignment,
  mergeWorkOrder,
  type WorkOrder,
  type WorkOrderPutBody,
  type WorkOrderWrite,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import { createOrganisationScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { loadUploadScope } from '../../access/siteRevocations';
import type { Clock } from '../../clock';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { workOrders } from '../../db/schema';
import { acquireTransactionLock } from '../../db/transactionLock';
import type { AuthenticatedUser } from '../auth/authenticator';
import { attachPhotos } from '../photos/photoAccess';
import { resolveDueTime } from './defaultDueTime';
import { reportIfAssigneeInactive } from './inactiveAssigneeEmail';
import { getOrderChanges } from './itemOrders';
import { takeOrderNumber } from './orderNumbers';
import { queueNotifications } from './queueNotifications';
import { queueRequesterEmail } from './requesterDelivery';
import { assertOrderIsKnown, assertReferencesAreKnown } from './workOrderReferences';

type AuthenticatedWrite = WorkOrderWrite & { sender: AuthenticatedUser };

export async function lockStoredWorkOrder(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<WorkOrder | null> {
  const [stored] = await transaction
    .select()
    .from(workOrders)
    .where(matchRecords(workOrders, createOrganisationScope(orgId), [id]))
    .for('update');
  return stored ?? null;
}

/** Stores a new order under the organisation's next number, which it sets on `order`. */
async function insertWorkOrder(
  transaction: Transaction,
  order: WorkOrder,
  { body }: WorkOrderWrite,
) {
  const { isInspectionInternal } = body;
  order.number = await takeOrderNumber(transaction, order.orgId);
  await transaction
    .insert(workOrders)
    .values({ ...order, ...getTimeliness(order), number: order.number, isInspectionInternal });
}

async function updateWorkOrder(transaction: Transaction, stored: WorkOrder, merged: WorkOrder) {
  const { orgId, id, siteId } = stored;
  const formerSiteIds = sql`array_remove(${workOrders.formerSiteIds}, ${siteId}) || ${siteId}::uuid`;
  await transaction
    .update(workOrders)
    .set({
      ...omit(merged, 'number'),
      ...getTimeliness(merged),
      ...(merged.siteId !== siteId && { formerSiteIds }),
    })
    .where(matchRecords(workOrders, createOrganisationScope(orgId), [id]));
}

/**
 * Merges one write into `stored`, which must be locked, and queues its e-mails. Returns `stored`
 * itself for a repeated write. The caller records the change.
 */
export async function applyWorkOrderWrite(
  transaction: Transaction,
  clock: Clock,
  stored: WorkOrder | null,
  write: WorkOrderWrite,
): Promise<WorkOrder> {
  const { workOrderId, sender } = write;
  const result = mergeWorkOrder(stored, write, clock.getTimeMs());
  const { workOrder } = result;
  if (workOrder === stored) return stored;

  const record = { entity: 'work_order', entityId: workOrderId } as const;
  await assertReferencesAreKnown(transaction, clock, write, { ...result, stored });
  await attachPhotos(transaction, sender, record, result.addedPhotoIds);
  await (stored
    ? updateWorkOrder(transaction, stored, workOrder)
    : insertWorkOrder(transaction, workOrder, write));
  await queueNotifications(transaction, clock, stored, result, sender.id);
  await queueRequesterEmail(transaction, clock, stored, workOrder);
  if (isNewAssignment(stored, workOrder))
    await reportIfAssigneeInactive(transaction, clock, workOrder);
  return workOrder;
}

/**
 * Merges one write and queues its e-mails, in one transaction. Returns the stored order, which its
 * sender need not be able to read.
 */
export async function saveWorkOrder(
  { db, clock }: DatabaseContext,
  {
    workOrderId,
    sender: user,
    body: sentBody,
  }: Omit<AuthenticatedWrite, 'body'> & { body: WorkOrderPutBody },
): Promise<{ workOrder: WorkOrder; isNewAtRevokedSite: boolean }> {
  const { orgId } = user;
  return db.transaction(async (transaction) => {
    // A new order has no row to lock, so an advisory lock serialises concurrent creations.
    await acquireTransactionLock(transaction, orgId + workOrderId);
    const stored = await lockStoredWorkOrder(transaction, orgId, workOrderId);
    const body = await resolveDueTime(transaction, clock, { orgId, stored, body: sentBody });
    const staffUser = user.isFormerStaff ? { ...user, role: 'assignee' as const } : user;
    const siteIds = [body.siteId, (stored ?? body).siteId];
    const sender = await loadUploadScope(transaction, clock, staffUser, siteIds);
    const write = { workOrderId, sender, body };
    if (stored) await assertOrderIsKnown(transaction, clock, stored, write);

    const workOrder = await applyWorkOrderWrite(transaction, clock, stored, write);
    if (workOrder !== stored) {
      await recordChanges(transaction, orgId, getOrderChanges(workOrder));
    }
    const isRevokedSite = hasSite(sender, body.siteId) && !hasSite(user, body.siteId);
    return { workOrder, isNewAtRevokedSite: !stored && isRevokedSite };
  });
}
