import { randomUUID } from 'node:crypto';
import {
  buildCreateWrite,
  getDefaultDueAt,
  getRequestTitle,
  REQUEST_AUTHOR_ID,
  type WorkOrder,
} from '@tallywalk/core';
import { createOrganisationScope } from '../../access/accessScope';
import { getTimestamp, type Clock } from '../../clock';
import { recordChanges } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { photos, requests } from '../../db/schema';
import { loadServiceLevel } from '../setup/serviceLevels';
import { applyWorkOrderWrite } from '../work-orders/saveWorkOrder';

export type NewRequest = Omit<typeof requests.$inferInsert, 'workOrderId'> &
  Pick<WorkOrder, 'assigneeId' | 'requester'>;

/** Stores a request, its photo and its work order. */
export async function insertRequest(
  transaction: Transaction,
  clock: Clock,
  { assigneeId, requester, ...request }: NewRequest,
  photo: { sha256: string; image: Buffer } | null,
): Promise<void> {
  const { orgId, siteId, areaId = null, description } = request;
  const [workOrderId, photoId] = [randomUUID(), randomUUID()];
  const sender = { ...createOrganisationScope(orgId), id: REQUEST_AUTHOR_ID, active: true };
  if (photo) {
    await transaction.insert(photos).values({
      ...photo,
      orgId,
      id: photoId,
      uploaderId: sender.id,
      takenAt: getTimestamp(clock),
    });
  }
  await transaction.insert(requests).values({ ...request, workOrderId });

  const nowMs = clock.getTimeMs();
  const title = getRequestTitle(description);
  const body = buildCreateWrite(
    {
      title,
      description: description === title ? '' : description,
      siteId,
      areaId,
      assigneeId,
      requester,
      priority: 'normal',
      dueAt: getDefaultDueAt('normal', nowMs, await loadServiceLevel(transaction, orgId, siteId)),
      photoIds: photo ? [photoId] : [],
    },
    { nowMs, createId: randomUUID },
  );
  await applyWorkOrderWrite(transaction, clock, null, { workOrderId, sender, body });
  await recordChanges(transaction, orgId, [{ entity: 'work_order', entityId: workOrderId }]);
}
