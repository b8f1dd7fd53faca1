import {
  ApiError,
  isNewAssignment,
  mergeWorkOrder,
  type WorkOrder,
  type WorkOrderWrite,
} from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import intersection from 'lodash/intersection.js';
import type { Clock } from '../../clock';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { matchRecords } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { areas, sites, users, workOrders } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';
import { attachPhotos } from '../photos/photoAccess';
import { reportIfAssigneeInactive } from './inactiveAssigneeEmail';
import { queueNotifications } from './queueNotifications';

type AuthenticatedWrite = WorkOrderWrite & { sender: AuthenticatedUser };

const REFERENCE_FIELDS = ['siteId', 'areaId', 'assigneeId'] as const;

export async function lockStoredWorkOrder(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<WorkOrder | null> {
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

/**
 * Merges one write into `stored`, which must be locked, and queues its e-mails. Returns `stored`
 * itself for a repeated write. The caller records the change.
 */
export async function applyWorkOrderWrite(
  transaction: Transaction,
  clock: Clock,
  stored: WorkOrder | null,
  write: AuthenticatedWrite,
): Promise<WorkOrder> {
  const { workOrderId, sender } = write;
  const result = mergeWorkOrder(stored, write, clock.getTimeMs());
  const { workOrder } = result;
  if (workOrder === stored) return stored;

  const record = { entity: 'work_order', entityId: workOrderId } as const;
  if (!stored || intersection(result.writtenFields, REFERENCE_FIELDS).length > 0) {
    await assertReferencesExist(transaction, write);
  }
  await attachPhotos(transaction, sender, record, result.addedPhotoIds);
  await (stored
    ? transaction
        .update(workOrders)
        .set(workOrder)
        .where(matchRecords(workOrders, sender.orgId, [workOrderId]))
    : transaction.insert(workOrders).values(workOrder));
  await queueNotifications(transaction, clock, stored, result, sender.id);
  if (isNewAssignment(stored, workOrder))
    await reportIfAssigneeInactive(transaction, clock, workOrder);
  return workOrder;
}

/** Merges one write and queues its e-mails, in one transaction. Returns the stored order. */
export async function saveWorkOrder(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  write: AuthenticatedWrite,
): Promise<WorkOrder> {
  const {
    workOrderId,
    sender: { orgId },
  } = write;
  return db.transaction(async (transaction) => {
    // A new order has no row to lock, so an advisory lock serialises concurrent creations.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${orgId + workOrderId}, 0))`,
    );
    const stored = await lockStoredWorkOrder(transaction, orgId, workOrderId);
    const workOrder = await applyWorkOrderWrite(transaction, clock, stored, write);
    if (workOrder !== stored) {
      await recordChanges(transaction, orgId, [{ entity: 'work_order', entityId: workOrderId }]);
    }
    return workOrder;
  });
}
