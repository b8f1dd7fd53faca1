import { and, eq, gt } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import type { Queryable } from '../../db/database';
import { changes, type ChangeEntity } from '../../db/schema';
import { listUsers } from '../accounts/userQueries';
import type { AuthenticatedUser } from '../auth/authenticator';
import { listAreas, listEscalationRules, listSites, listTemplates } from '../setup/setupQueries';
import { loadWorkOrderChanges } from '../work-orders/workOrderFeed';
import type { Cursor } from './cursor';
import { createFeedItem, MAX_PAGE_ROW_COUNT, type FeedEntry, type FeedItem } from './feedPage';
import {
  createInspectionLoader,
  type InspectionCaches,
  type RecordChange,
} from './inspectionItems';

/** Records are loaded in batches this small because one of them can take megabytes. */
export const RECORD_BATCH_SIZE = 50;

const SETUP_SOURCES = {
  site: { field: 'sites', listRecords: listSites },
  area: { field: 'areas', listRecords: listAreas },
  template: { field: 'templates', listRecords: listTemplates },
  user: { field: 'users', listRecords: listUsers },
  escalation_rule: { field: 'escalationRules', listRecords: listEscalationRules },
} as const;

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
      const { workOrders, removedWorkOrderIds } = await loadWorkOrderChanges(db, user, ids);
      return [
        ...workOrders.map((record) => createFeedItem('workOrders', record)),
        ...removedWorkOrderIds.map((id) => createFeedItem('removedWorkOrderIds', id)),
      ];
    }
    const { field, listRecords } = SETUP_SOURCES[entity];
    const records = await listRecords(db, user.orgId, ids);
    return records.map((record) => createFeedItem(field, record));
  }

  const pageChanges = await db
    .select({ entity: changes.entity, entityId: changes.entityId, sequence: changes.sequence })
    .from(changes)
    .where(and(eq(changes.orgId, user.orgId), gt(changes.sequence, since.sequence)))
    .orderBy(changes.sequence)
    .limit(MAX_PAGE_ROW_COUNT + 1);

  for (const batch of chunk(pageChanges, RECORD_BATCH_SIZE)) {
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
