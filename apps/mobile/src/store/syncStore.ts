import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';
import { omitPayloadPhotos, type SyncItem } from '../database/syncItem';
import { getHeadItems, isFlagged, isRefused } from '../services/sync/retryPolicy';
import type { ActionResult, PendingRecord, SentRecord, SyncState } from './state';
import {
  createDerivedStore,
  memoiseByDependencies,
  runWrite,
  type StoreContext,
} from './storeContext';

const HISTORY_LENGTH = 50;

function getRecordStatus({ engine }: StoreContext, head: SyncItem): PendingRecord['status'] {
  const { isReachable, sendingItemId } = engine.getStatus();
  if (isReachable && head.id === sendingItemId) return 'sending';
  if (isFlagged(head)) return 'flagged';
  return engine.getWaitEndMs(head.id) === null ? 'queued' : 'waiting';
}

function getPendingRecords(context: StoreContext): PendingRecord[] {
  const { work, engine } = context;
  const pendingItems = work.queue.getPendingItems();
  const itemsByEntityId = groupBy(pendingItems, 'entityId');
  return getHeadItems(pendingItems).map((head) => {
    const items = itemsByEntityId[head.entityId] ?? [];
    const photoIds = items.flatMap((item) => item.photoIds);
    const waitEndMs = engine.getWaitEndMs(head.id);
    return {
      id: head.entityId,
      entity: head.entity,
      name: (items[items.length - 1] ?? head).name,
      createdAt: head.createdAt,
      status: getRecordStatus(context, head),
      photoCount: photoIds.length,
      uploadedPhotoCount: photoIds.filter(work.photos.isUploaded).length,
      attempts: head.attempts,
      nextAttemptAt: waitEndMs === null ? null : new Date(waitEndMs).toISOString(),
      lastError: head.lastError,
      canDiscard: isRefused(head),
      canOmitPhotos: isRefused(head) && head.lastError?.photoIds !== undefined,
    };
  });
}

function getHistory({ work }: StoreContext): SentRecord[] {
  const sentItems = work.queue.getAllItems().filter((item) => item.sentAt !== null);
  return orderBy(sentItems, ['sentAt', 'sequence'], ['desc', 'desc'])
    .slice(0, HISTORY_LENGTH)
    .flatMap(({ id, entityId, entity, name, sentAt }) =>
      sentAt === null ? [] : { key: id, id: entityId, entity, name, sentAt },
    );
}

export function createSyncStore(context: StoreContext) {
  const { work, cache, engine } = context;
  const { queue } = work;
  const getRecordItems = (recordId: string) =>
    queue.getPendingItems().filter((item) => item.entityId === recordId);

  function resolveRefusal(
    recordId: string,
    applyResolution: (head: SyncItem, items: SyncItem[]) => void,
  ): ActionResult<'not_allowed' | 'storage_failed'> {
    const items = getRecordItems(recordId);
    const [head] = items;
    if (!head || !isRefused(head)) return { ok: false, errorCode: 'not_allowed' };
    return runWrite(context, () => {
      applyResolution(head, items);
      void engine.requestRun();
      return { ok: true };
    });
  }

  const actions = {
    syncNow: engine.syncNow,

    retryRecord: (recordId) => {
      runWrite(context, () => {
        for (const item of getRecordItems(recordId)) {
          engine.cancelWait(item.id);
          if (isRefused(item)) queue.requeueItem(item.id);
        }
        return { ok: true };
      });
      return engine.requestRun();
    },

    discardRecord: (recordId) =>
      resolveRefusal(recordId, (head, items) => {
        const { body } = queue.getPayload(head.id);
        const isCreation = 'events' in body && body.events.some(({ type }) => type === 'created');
        // A creation takes the order's later writes with it. It goes last, so that a crash cannot
        // unblock them.
        const discardedItems = isCreation ? items.reverse() : [head];
        for (const item of discardedItems) queue.deleteItem(item);
        work.releasePhotos(discardedItems.flatMap((item) => item.photoIds));
      }),

    sendWithoutFailedPhotos: (recordId) =>
      resolveRefusal(recordId, ({ id, lastError }) => {
        const photoIds = lastError?.photoIds ?? [];
        queue.replacePayload(id, omitPayloadPhotos(queue.getPayload(id), photoIds));
        work.releasePhotos(photoIds);
      }),
  } satisfies Partial<SyncState>;

  const getQueueState = memoiseByDependencies(
    () => [queue.getRevision('inspection'), queue.getRevision('workOrder')],
    () => {
      const headItems = getHeadItems(queue.getPendingItems());
      return {
        pendingCount: headItems.length,
        flaggedCount: headItems.filter(isFlagged).length,
        getHistory: once(() => getHistory(context)),
      };
    },
  );

  return createDerivedStore<SyncState>(context, () => {
    const { isSyncing, isReachable, lastError } = engine.getStatus();
    return {
      ...actions,
      ...getQueueState(),
      isSyncing,
      isOffline: !isReachable,
      lastError,
      lastSyncAt: cache.lastSyncAt.getValue(),
      getPendingRecords: once(() => getPendingRecords(context)),
    };
  });
}
