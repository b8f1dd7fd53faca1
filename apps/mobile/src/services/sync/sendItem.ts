import {
  getWriteOutcome,
  TEMPLATE_VERSION_MISSING,
  type WorkOrder,
  type WorkOrderAcknowledgement,
  type WorkOrderBody,
} from '@tallywalk/core';
import max from 'lodash/max.js';
import type { InspectionPayload, SyncItem } from '../../database/syncItem';
import { getFailure, SyncError } from '../api/syncError';
import { getTimestamp } from '../timestamps';
import type { SyncContext } from './syncContext';

function assertFilesExist({ work }: SyncContext, photoIds: readonly string[]): void {
  const missingIds = photoIds.filter((photoId) => !work.photos.hasFile(photoId));
  if (missingIds.length === 0) return;
  const detail = `no file exists for photoIds ${missingIds.join(', ')}`;
  throw new SyncError('photo_file_missing', detail, { photoIds: missingIds });
}

async function uploadPhoto({ api, work, adapters }: SyncContext, id: string, takenAt: string) {
  const filePath = work.photos.getFilePath(id);
  const sha256 = await adapters.documentFiles.hashFile(filePath);
  const fileUri = adapters.documentFiles.getFileUri(filePath);
  try {
    await api.uploadPhoto({ id, fileUri, takenAt, sha256 });
  } catch (error) {
    const { kind, detail, code } = getFailure(error);
    throw new SyncError(kind, detail, { code, photoIds: [id] });
  }
  work.photos.setUploaded(id, true);
}

async function uploadPhotos(context: SyncContext, item: SyncItem): Promise<void> {
  const { photos, queue } = context.work;
  const unsentIds = item.photoIds.filter((photoId) => !photos.isUploaded(photoId));
  assertFilesExist(context, unsentIds);
  for (const photoId of unsentIds) {
    await uploadPhoto(context, photoId, photos.getPhoto(photoId)?.takenAt ?? item.createdAt);
    // Progress restarts the backoff, so a weak link does not flag a record with many photos.
    if (queue.getItem(item.id)?.lastError) queue.requeueItem(item.id);
    context.reportProgress();
  }
}

function getConflict(
  body: WorkOrderBody,
  reply: WorkOrder | WorkOrderAcknowledgement,
): SyncItem['conflict'] {
  const outcome = 'events' in reply ? getWriteOutcome(reply, body) : reply;
  if (outcome.hasUnlinkedFinding) return 'unlinked';
  if (!outcome.hasIgnoredTransition) return undefined;
  return 'events' in reply ? 'ignored' : 'unreadable';
}

/** Only the latest status change of an order is reported, as for an order that can be read. */
function clearUnreadableConflicts({ queue }: SyncContext['work'], workOrderId: string): void {
  for (const { id, entityId, conflict } of queue.getAllItems()) {
    if (entityId === workOrderId && conflict === 'unreadable')
      queue.updateItem(id, { conflict: undefined });
  }
}

/** Adds the template version's content only if the server lacks it, as after a restore. */
function uploadInspection(api: SyncContext['api'], item: SyncItem, payload: InspectionPayload) {
  const { body, items, passThreshold } = payload;
  return api.putInspection(item.entityId, body).catch((error: unknown) => {
    if (getFailure(error).reason !== TEMPLATE_VERSION_MISSING) throw error;
    const templateContent = { items, passThreshold, isInternal: !!item.inspection?.isInternal };
    return api.putInspection(item.entityId, { ...body, templateContent });
  });
}

/** Marks the item as sent only after the acknowledgement. */
async function uploadRecord({ api, work, cache, adapters }: SyncContext, item: SyncItem) {
  const payload = work.queue.getPayload(item.id);
  let { inspection } = item;
  let conflict: SyncItem['conflict'];
  if (payload.entity === 'inspection') {
    const reply = await uploadInspection(api, item, payload);
    if ('recipients' in reply) inspection = reply;
    else inspection &&= { ...inspection, status: 'synced' };
  } else {
    const reply = await api.putWorkOrder(item.entityId, payload.body);
    if ('events' in reply) cache.workOrders.putRecord(reply.id, reply);
    else if (payload.body.events.some((event) => event.type === 'status')) {
      clearUnreadableConflicts(work, reply.id);
    }
    conflict = getConflict(payload.body, reply);
  }
  // Retention counts from sentAt, so a clock that is behind must not date it before a server time.
  const [newestSummary] = cache.inspections.getIndex().newest;
  const sentAt = max([
    getTimestamp(adapters.clock),
    inspection?.updatedAt,
    newestSummary?.updatedAt,
  ]);
  work.queue.updateItem(item.id, {
    sentAt,
    inspection,
    conflict,
    attempts: 0,
    lastError: null,
    isTimeUnchecked: undefined,
  });
}

/** Checks the item's times, then sends its unconfirmed photos, then its record. */
export async function sendItem(context: SyncContext, queuedItem: SyncItem): Promise<void> {
  await context.serverClock.ensureChecked(queuedItem);
  const item = context.work.queue.getItem(queuedItem.id) ?? queuedItem;
  await uploadPhotos(context, item);
  try {
    await uploadRecord(context, item);
  } catch (error) {
    const { code, photoIds } = getFailure(error);
    if (code !== 'photo_missing' || !photoIds) throw error;
    assertFilesExist(context, photoIds);
    for (const photoId of photoIds) context.work.photos.setUploaded(photoId, false);
    await uploadPhotos(context, item);
    await uploadRecord(context, item);
  }
}
