import { getWorkOrderLabel } from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';
import type { SyncItem } from '../database/syncItem';
import { getHeadItems, isFlagged } from '../services/sync/retryPolicy';
import { getConnection, getUnsentState } from './recordSyncState';
import { canOmitFailedPhotos, createRefusedItemActions } from './refusedItems';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';
import type { PendingRecord, SentRecord, SyncState } from './syncState';

const HISTORY_LENGTH = 50;

/** An order can get its number after its item was queued. */
function getRecordName({ cache }: StoreContext, { entity, entityId, name }: SyncItem): string {
  const order = entity === 'workOrder' ? cache.workOrders.getRecord(entityId) : undefined;
  return order ? getWorkOrderLabel({ number: order.number, title: name }) : name;
}

function getPendingRecords(context: StoreContext): PendingRecord[] {
  const { work, engine } = context;
  const pendingItems = work.queue.getPendingItems();
  const itemsByEntityId = groupBy(pendingItems, 'entityId');
  return getHeadItems(pendingItems).map((head) => {
    const items = itemsByEntityId[head.entityId] ?? [];
    const photoIds = items.flatMap((item) => item.photoIds);
    const backoffEndMs = engine.getBackoffEndMs(head.id);
    return {
      id: head.entityId,
      entity: head.entity,
      name: getRecordName(context, items[items.length - 1] ?? head),
      createdAt: head.createdAt,
      headItemId: head.id,
      state: getUnsentState(context, head),
      isFlagged: isFlagged(head),
      photoCount: photoIds.length,
      uploadedPhotoCount: photoIds.filter(work.photos.isUploaded).length,
      attempts: head.attempts,
      nextAttemptAt: backoffEndMs === null ? null : new Date(backoffEndMs).toISOString(),
      lastError: head.lastError,
      canOmitPhotos: canOmitFailedPhotos(work.queue, head),
    };
  });
}

function getHistory(context: StoreContext): SentRecord[] {
  const sentItems = context.work.queue.getAllItems().filter((item) => item.sentAt !== null);
  return orderBy(sentItems, ['sentAt', 'sequence'], ['desc', 'desc'])
    .slice(0, HISTORY_LENGTH)
    .flatMap((item) => {
      const { id, entityId, entity, sentAt } = item;
      const name = getRecordName(context, item);
      return sentAt === null ? [] : { key: id, id: entityId, entity, name, sentAt };
    });
}

export function createSyncStore(context: StoreContext) {
  const { work, cache, engine } = context;
  const { queue } = work;
  const actions = { ...createRefusedItemActions(context), syncNow: engine.syncNow };

  const getQueueState = memoiseByDependencies(
    () => [queue.getRevision('inspection'), queue.getRevision('workOrder')],
    () => {
      const headItems = getHeadItems(queue.getPendingItems());
      return {
        headByRecordId: new Map(headItems.map((head) => [head.entityId, head])),
        pendingCount: headItems.length,
        flaggedCount: headItems.filter(isFlagged).length,
        getHistory: once(() => getHistory(context)),
      };
    },
  );

  return createDerivedStore<SyncState>(context, () => {
    const { isSyncing, needsUpdate, lastError } = engine.getStatus();
    const { headByRecordId, ...queueState } = getQueueState();
    const lastSyncAt = cache.lastSyncAt.getValue();
    return {
      ...actions,
      ...queueState,
      isSyncing,
      connection: getConnection(context),
      needsUpdate,
      hasSkippedRecords: cache.hasSkippedRecords.getValue(),
      lastError,
      lastSyncAt,
      isDownloadComplete: lastSyncAt !== null,
      getRecordState: (recordId) => {
        const head = headByRecordId.get(recordId);
        return head ? getUnsentState(context, head) : 'sent';
      },
      getPendingRecords: once(() => getPendingRecords(context)),
    };
  });
}
