import {
  type BootstrapReply,
  canReadWorkOrder,
  type ChangesReply,
  DAY_MS,
  FEED_KIND_NAMES,
  FEED_KINDS,
  type FeedRecord,
  getRemovedField,
  LIMITS,
  SETUP_KIND_NAMES,
  type UserAccess,
} from '@tallywalk/core';
import camelCase from 'lodash/camelCase.js';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import type { KeyValueStore } from '../platform/storage';
import { createDownloadIndex, getOrderPhotoIds } from './downloadIndex';
import { createInspectionCache } from './inspectionCache';
import { CACHE_MIGRATIONS, migrateStore } from './migrations';
import type { NotificationRecord, NotificationSettings } from './notificationRecord';
import { indexItemOrders, indexWorkOrders } from './orderIndexes';
import { createRecordStore, type RecordStore, type Table } from './recordStore';
import { createScheduleCache } from './scheduleCache';

const FINAL_ORDER_RETENTION_MS = LIMITS.cachedFinalWorkOrderDayCount * DAY_MS;

/** The kinds that are stored with one key for each record. */
const TABLE_KINDS = FEED_KIND_NAMES.filter((kind) => kind !== 'inspections');

type Tables = { [Kind in (typeof TABLE_KINDS)[number]]: Table<FeedRecord<Kind>> };
type Entry = { id: string };
type PullState = Pick<ChangesReply, 'cursor' | 'historyCompleteFrom'>;

export type CacheDatabase = ReturnType<typeof openCacheDatabase>;

function openTables(records: RecordStore, userId: string) {
  const entries = TABLE_KINDS.map((kind) => {
    const { entity, schema } = FEED_KINDS[kind];
    return [kind, records.openTable(camelCase(entity), { schema })];
  });
  const tables = Object.fromEntries(entries) as Tables;
  return {
    ...tables,
    workOrders: indexWorkOrders(records, tables.workOrders, userId),
    itemOrders: indexItemOrders(records, tables.itemOrders),
  };
}

function putRecords(table: Table<Entry>, values: Entry[]): void {
  for (const value of values) table.putRecord(value.id, value);
}

/** Writes before it deletes, so a crash never leaves the phone without its set-up data. */
function replaceRecords(table: Table<Entry>, values: Entry[]): void {
  putRecords(table, values);
  difference(table.getIds(), map(values, 'id')).forEach(table.deleteRecord);
}

/** The replaceable copy of the server's data. */
export function openCacheDatabase(store: KeyValueStore, userId: string, appVersion: string) {
  migrateStore(store, CACHE_MIGRATIONS);
  let isDamaged = false;
  const isOutdated = (): boolean => builderVersion.getValue() !== appVersion;
  const records = createRecordStore(store, () => void (isDamaged = true), isOutdated);
  const typedTables = openTables(records, userId);
  const tables = typedTables as unknown as Record<keyof Tables, Table<Entry>>;
  const { workOrders, itemOrders } = typedTables;
  const inspections = createInspectionCache(records, userId);
  const scheduleProgress = createScheduleCache(records, typedTables);
  const downloads = createDownloadIndex(records);
  const builderVersion = records.openValue<string | null>('appVersion', null);
  const pullState = records.openValue<PullState | null>('pull', null);
  const lastSyncAt = records.openValue<string | null>('lastSyncAt', null);
  const hasSkippedRecords = records.openValue('hasSkippedRecords', false);
  /** The orders that a rebuild kept, and that the feed has not delivered since. */
  const unconfirmedOrderIds = records.openValue<string[]>('unconfirmedOrderIds', []);
  const latestOrderTimeMs = records.openValue('latestOrderTimeMs', 0);

  /** An index that was built without an unreadable record must not outlast this process. */
  function saveOrderIndexes(): void {
    for (const table of [workOrders, itemOrders]) if (!isDamaged) table.saveIndexes();
  }

  function advanceLatestOrderTime(page: ChangesReply): void {
    const timeMs = max(page.workOrders.map((order) => Date.parse(order.updatedAt))) ?? 0;
    if (timeMs > latestOrderTimeMs.getValue()) latestOrderTimeMs.setValue(timeMs);
  }

  function deleteWorkOrders(ids: readonly string[]): void {
    const orders = ids.flatMap((id) => workOrders.getRecord(id) ?? []);
    const photoIds = new Set(orders.flatMap(getOrderPhotoIds));
    if (photoIds.size > 0) downloads.retainPhotos((photoId) => !photoIds.has(photoId));
    ids.forEach(workOrders.deleteRecord);
  }

  function confirmWorkOrders(page: ChangesReply): void {
    const previousIds = unconfirmedOrderIds.getValue();
    if (previousIds.length === 0) return;
    const remainingIds = difference(previousIds, map(page.workOrders, 'id'));
    if (!page.hasMore) deleteWorkOrders(remainingIds);
    unconfirmedOrderIds.setValue(page.hasMore ? remainingIds : []);
  }

  return {
    ...typedTables,
    inspections,
    scheduleProgress,
    downloads,
    lastSyncAt,
    notifications: records.openTable<NotificationRecord>('notification'),
    notificationSettings: records.openValue<NotificationSettings | null>('notifications', null),
    /** Whether a pull since the last rebuild had a record that this release cannot parse. */
    hasSkippedRecords,
    closeStore: records.closeStore,
    /** Returns `undefined` when the cache must be rebuilt. */
    getCursor: () => (isOutdated() || isDamaged ? undefined : pullState.getValue()?.cursor),
    getHistoryCompleteFrom: () => pullState.getValue()?.historyCompleteFrom ?? null,
    invalidateCursor: () => pullState.setValue(null),

    /** Keeps the orders that `user` may still read, so that a lost signal leaves them their jobs. */
    rebuildCache(reply: BootstrapReply, user: UserAccess, historyCompleteFrom: string): void {
      pullState.setValue(null);
      scheduleProgress.clearProgress();
      for (const kind of SETUP_KIND_NAMES) replaceRecords(tables[kind], reply[kind]);
      const orders = workOrders.getRecords().filter((order) => canReadWorkOrder(user, order));
      const photoIds = new Set(orders.flatMap(getOrderPhotoIds));
      replaceRecords(tables.workOrders, orders);
      replaceRecords(tables.itemOrders, []);
      workOrders.rebuildIndexes();
      itemOrders.rebuildIndexes();
      latestOrderTimeMs.setValue(0);
      unconfirmedOrderIds.setValue(map(orders, 'id'));
      downloads.retainPhotos((photoId) => photoIds.has(photoId));
      inspections.clearInspections();
      lastSyncAt.setValue(null);
      builderVersion.setValue(appVersion);
      pullState.setValue({ cursor: reply.cursor, historyCompleteFrom });
      isDamaged = false;
    },

    /** Stores the cursor last, so a page that a crash interrupted is pulled again. */
    applyChanges(page: ChangesReply): void {
      scheduleProgress.invalidateSchedules(page.schedules, page.removedScheduleIds);
      for (const kind of TABLE_KINDS) {
        putRecords(tables[kind], page[kind]);
        const removedField = getRemovedField(kind);
        const removedIds = removedField ? page[removedField] : [];
        if (kind === 'workOrders') deleteWorkOrders(removedIds);
        else removedIds.forEach(tables[kind].deleteRecord);
      }
      confirmWorkOrders(page);
      advanceLatestOrderTime(page);
      // Each page touches most buckets, so saving them with each would take quadratic time.
      if (!page.hasMore) saveOrderIndexes();
      inspections.putInspections(page.inspections);
      scheduleProgress.putInspections(page.inspections);
      pullState.setValue({ cursor: page.cursor, historyCompleteFrom: page.historyCompleteFrom });
    },

    /** Returns a time that the server's clock has reached, or 0 when the cache shows none. */
    getLatestServerTimeMs(): number {
      return inspections
        .getIndex()
        .newest.reduce(
          (latestMs, record) => Math.max(latestMs, Date.parse(record.updatedAt)),
          latestOrderTimeMs.getValue(),
        );
    },

    deleteExpiredWorkOrders(nowMs: number): void {
      const limit = new Date(nowMs - FINAL_ORDER_RETENTION_MS).toISOString();
      deleteWorkOrders(workOrders.findIdsBelow('finalisedAt', limit));
      itemOrders.findIdsBelow('finalisedAt', limit).forEach(itemOrders.deleteRecord);
      saveOrderIndexes();
    },
  };
}
