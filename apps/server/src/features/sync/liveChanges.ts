import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { changes, inspections, workOrders, type ChangeEntity } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';
import { loadWorkOrderChanges, WORK_ORDER_STORED_BYTE_COUNT } from '../work-orders/workOrderFeed';
import type { Cursor } from './cursor';
import { createFeedItem, MAX_PAGE_ROW_COUNT, type FeedEntry, type FeedItem } from './feedPage';
import {
  createInspectionLoader,
  INSPECTION_STORED_BYTE_COUNT,
  type InspectionCaches,
  type RecordChange,
} from './inspectionItems';
import { MAX_BATCH_STORED_BYTE_COUNT, splitIntoBatches } from './recordBatches';
import { SETUP_SOURCES } from './setupSources';

function selectFromChangedRecord(table: typeof inspections | typeof workOrders, value: SQL) {
  return sql`(select ${value} from ${table} where ${table.orgId} = ${changes.orgId} and ${table.id} = ${changes.entityId})`;
}

const CHANGE_STORED_BYTE_COUNT = sql<number>`coalesce(case ${changes.entity}
  when 'inspection' then ${selectFromChangedRecord(inspections, INSPECTION_STORED_BYTE_COUNT)}
  when 'work_order' then ${selectFromChangedRecord(workOrders, WORK_ORDER_STORED_BYTE_COUNT)}
  when 'template' then ${MAX_BATCH_STORED_BYTE_COUNT / SETUP_SOURCES.template.batchSize}
end, 0)`;

/** Yields the records that changed after `since`, in commit order, to one more than a page takes. */
export async function* readLiveChanges(
  db: Queryable,
  inspectionCaches: InspectionCaches,
  user: AuthenticatedUser,
  since: Cursor,
): AsyncGenerator<FeedEntry> {
  const loadInspections = createInspectionLoader(inspectionCaches, db, user, since.epoch);

  async function loadItems(entity: ChangeEntity, batch: RecordChange[]): Promise<FeedItem[]> {
    if (entity === 'inspection') return loadInspections(batch);
    const ids = batch.map((change) => change.entityId);
    if (entity === 'work_order') {
      const { orders, removedIds } = await loadWorkOrderChanges(db, user, ids);
      return [
        ...orders.map((record) => createFeedItem('workOrders', record)),
        ...removedIds.map((id) => createFeedItem('removedWorkOrderIds', id)),
      ];
    }
    const { field, listRecords } = SETUP_SOURCES[entity];
    const records = await listRecords(db, user, ids);
    return records.map((record) => createFeedItem(field, record));
  }

  const pageChanges = await db
    .select({
      entity: changes.entity,
      entityId: changes.entityId,
      sequence: changes.sequence,
      storedByteCount: CHANGE_STORED_BYTE_COUNT,
    })
    .from(changes)
    .where(and(eq(changes.orgId, user.orgId), gt(changes.sequence, since.sequence)))
    .orderBy(changes.sequence)
    .limit(MAX_PAGE_ROW_COUNT + 1);

  for (const batch of splitIntoBatches(pageChanges)) {
    const itemByKey = new Map<string, FeedItem>();
    for (const entity of new Set(batch.map((change) => change.entity))) {
      const entityChanges = batch.filter((change) => change.entity === entity);
      for (const item of await loadItems(entity, entityChanges))
        itemByKey.set(entity + item.id, item);
    }
    for (const { entity, entityId, sequence } of batch) {
      yield { item: itemByKey.get(entity + entityId), position: { sequence } };
    }
  }
}
