import {
  type Area,
  type BootstrapReply,
  type ChangesReply,
  DAY_MS,
  type EscalationRule,
  isFinalStatus,
  LIMITS,
  type Site,
  type Template,
  type User,
  type WorkOrder,
} from '@tallywalk/core';
import type { KeyValueStore } from '../platform/storage';
import { createInspectionCache } from './inspectionCache';
import { CACHE_MIGRATIONS, migrateStore } from './migrations';
import { createRecordStore, type Table } from './recordStore';

const FINAL_ORDER_RETENTION_MS = LIMITS.cachedFinalWorkOrderDayCount * DAY_MS;

type PullState = Pick<ChangesReply, 'cursor' | 'historyCompleteFrom'>;

export type CacheDatabase = ReturnType<typeof openCacheDatabase>;

function putRecords<Value extends { id: string }>(table: Table<Value>, values: Value[]): void {
  for (const value of values) table.putRecord(value.id, value);
}

/** Writes before it deletes, so a crash never leaves the phone without its set-up data. */
function replaceRecords<Value extends { id: string }>(table: Table<Value>, values: Value[]): void {
  putRecords(table, values);
  const retainedIds = new Set(values.map((value) => value.id));
  for (const id of table.getIds()) if (!retainedIds.has(id)) table.deleteRecord(id);
}

/** The replaceable copy of the server's data. */
export function openCacheDatabase(store: KeyValueStore, userId: string) {
  migrateStore(store, CACHE_MIGRATIONS);
  let isDamaged = false;
  const records = createRecordStore(store, () => {
    isDamaged = true;
  });
  const sites = records.openTable<Site>('site');
  const areas = records.openTable<Area>('area');
  const templates = records.openTable<Template>('template');
  const users = records.openTable<User>('user');
  const escalationRules = records.openTable<EscalationRule>('escalationRule');
  const workOrders = records.openTable<WorkOrder>('workOrder');
  const inspections = createInspectionCache(records, userId);
  const pullState = records.openValue<PullState | null>('pull', null);
  const lastSyncAt = records.openValue<string | null>('lastSyncAt', null);
  const downloadFileNames = records.openValue<string[]>('downloadFileNames', []);

  function writeSetup(reply: BootstrapReply, writeRecords: typeof putRecords): void {
    writeRecords(sites, reply.sites);
    writeRecords(areas, reply.areas);
    writeRecords(templates, reply.templates);
    writeRecords(users, reply.users);
    writeRecords(escalationRules, reply.escalationRules);
  }

  return {
    sites,
    areas,
    templates,
    users,
    escalationRules,
    workOrders,
    inspections,
    lastSyncAt,
    /** Newest first. */
    downloadFileNames,
    closeStore: records.closeStore,
    /** Returns `null` when the cache must be rebuilt. */
    getPullState: () => (isDamaged ? null : pullState.getValue()),
    invalidateCursor: () => pullState.setValue(null),

    rebuildCache(reply: BootstrapReply, historyCompleteFrom: string): void {
      pullState.setValue(null);
      writeSetup(reply, replaceRecords);
      replaceRecords(workOrders, []);
      inspections.clearInspections();
      lastSyncAt.setValue(null);
      downloadFileNames.setValue([]);
      pullState.setValue({ cursor: reply.cursor, historyCompleteFrom });
      isDamaged = false;
    },

    /** Stores the cursor last, so a page that a crash interrupted is pulled again. */
    applyChanges(page: ChangesReply): void {
      writeSetup(page, putRecords);
      putRecords(workOrders, page.workOrders);
      page.removedWorkOrderIds.forEach(workOrders.deleteRecord);
      inspections.putInspections(page.inspections);
      pullState.setValue({ cursor: page.cursor, historyCompleteFrom: page.historyCompleteFrom });
    },

    /** Returns a time that the server's clock has reached, or 0 when the cache shows none. */
    getLatestServerTimeMs(): number {
      const changedRecords = [...inspections.getIndex().newest, ...workOrders.getRecords()];
      return changedRecords.reduce(
        (latestMs, record) => Math.max(latestMs, Date.parse(record.updatedAt)),
        0,
      );
    },

    deleteExpiredWorkOrders(nowMs: number): void {
      for (const { id, status, updatedAt } of workOrders.getRecords()) {
        const ageMs = isFinalStatus(status) ? nowMs - Date.parse(updatedAt) : 0;
        if (ageMs > FINAL_ORDER_RETENTION_MS) workOrders.deleteRecord(id);
      }
    },
  };
}
