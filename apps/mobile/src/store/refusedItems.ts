import { EDITABLE_WORK_ORDER_FIELDS, type WorkOrderBody } from '@tallywalk/core';
import { omitPayloadPhotos, type SyncItem } from '../database/syncItem';
import type { SyncQueue } from '../database/syncQueue';
import { isRefused } from '../services/sync/retryPolicy';
import { runWrite, type StoreContext } from './storeContext';
import type { PendingChange, SyncState } from './syncState';

type RefusedItemActions = Pick<
  SyncState,
  'getPendingChanges' | 'retryRecord' | 'discardRecord' | 'sendWithoutFailedPhotos'
>;

const NOT_ALLOWED = { ok: false, errorCode: 'not_allowed' } as const;

function summariseWrite(body: WorkOrderBody): Omit<PendingChange, 'itemId'> {
  const { events, changedFields, photoIds } = body;
  return {
    isCreation: events.some((event) => event.type === 'created'),
    toStatus: events.find((event) => event.type === 'status')?.toStatus ?? null,
    editedFields: EDITABLE_WORK_ORDER_FIELDS.filter((field) => changedFields?.includes(field)),
    note: events.find((event) => event.text)?.text ?? '',
    photoCount: photoIds.length,
  };
}

/** `false` for a work order write that consists of the failed photos alone. */
export function canOmitFailedPhotos(queue: SyncQueue, item: SyncItem): boolean {
  const photoIds = item.lastError?.photoIds;
  if (!photoIds || !isRefused(item)) return false;
  const payload = omitPayloadPhotos(queue.getPayload(item.id), photoIds);
  if (payload.entity === 'inspection') return true;
  const { isCreation, toStatus, editedFields, note, photoCount } = summariseWrite(payload.body);
  return (
    isCreation || toStatus !== null || editedFields.length > 0 || note !== '' || photoCount > 0
  );
}

/** The user's ways to resolve a flagged record. */
export function createRefusedItemActions(context: StoreContext): RefusedItemActions {
  const { work, engine } = context;
  const { queue } = work;
  const getRecordItems = (recordId: string) =>
    queue.getPendingItems().filter((item) => item.entityId === recordId);

  const changeQueue = (applyChange: () => void) =>
    runWrite(context, () => {
      applyChange();
      void engine.requestRun();
      return { ok: true } as const;
    });

  return {
    getPendingChanges: (recordId) =>
      getRecordItems(recordId).flatMap(({ id }) => {
        const payload = queue.getPayload(id);
        return payload.entity === 'workOrder'
          ? { itemId: id, ...summariseWrite(payload.body) }
          : [];
      }),

    retryRecord: (recordId) => {
      changeQueue(() => {
        for (const item of getRecordItems(recordId)) {
          engine.cancelBackoff(item.id);
          if (isRefused(item)) queue.requeueItem(item.id);
        }
      });
      return engine.requestRun();
    },

    discardRecord: (recordId) => {
      const items = getRecordItems(recordId);
      const [head] = items;
      if (!head || !isRefused(head)) return NOT_ALLOWED;
      return changeQueue(() => {
        const payload = queue.getPayload(head.id);
        const isCreation =
          payload.entity === 'workOrder' && summariseWrite(payload.body).isCreation;
        // The creation is deleted last, so that a crash cannot unblock the later writes.
        const discardedItems = isCreation ? items.reverse() : [head];
        for (const item of discardedItems) queue.deleteItem(item);
        work.releasePhotos(discardedItems.flatMap((item) => item.photoIds));
      });
    },

    sendWithoutFailedPhotos: (recordId) => {
      const [head] = getRecordItems(recordId);
      if (!head || !canOmitFailedPhotos(queue, head)) return NOT_ALLOWED;
      return changeQueue(() => {
        const photoIds = head.lastError?.photoIds ?? [];
        queue.replacePayload(head.id, omitPayloadPhotos(queue.getPayload(head.id), photoIds));
        work.releasePhotos(photoIds);
      });
    },
  };
}
