import { LIMITS } from '@tallywalk/core';
import { and, desc, eq, gt } from 'drizzle-orm';
import partition from 'lodash/partition.js';
import type { Queryable } from '../../db/database';
import { changes, inspections, type ChangeEntity } from '../../db/schema';
import { listUsers } from '../accounts/userQueries';
import type { AuthenticatedUser } from '../auth/authenticator';
import { listInspectionDetails, listInspectionSummaries } from '../inspections/inspectionQueries';
import { listAreas, listEscalationRules, listSites, listTemplates } from '../setup/setupQueries';
import { loadWorkOrderChanges } from '../work-orders/workOrderFeed';
import { createFeedItem, type FeedEntry, type FeedItem } from './feedPage';

/** Records are loaded in batches this small because one of them can take megabytes. */
export const RECORD_BATCH_SIZE = 50;

const SETUP_SOURCES = {
  site: { field: 'sites', listRecords: listSites },
  area: { field: 'areas', listRecords: listAreas },
  template: { field: 'templates', listRecords: listTemplates },
  user: { field: 'users', listRecords: listUsers },
  escalation_rule: { field: 'escalationRules', listRecords: listEscalationRules },
} as const;

/** Loads item results for the user's own inspections and the organisation's newest ones. */
async function loadChangedInspections(db: Queryable, user: AuthenticatedUser, ids: string[]) {
  const newestRows = await db
    .select({ id: inspections.id })
    .from(inspections)
    .where(eq(inspections.orgId, user.orgId))
    .orderBy(desc(inspections.submittedAt), desc(inspections.id))
    .limit(LIMITS.cachedInspectionDetailCount);
  const newestIds = new Set(newestRows.map((row) => row.id));
  const [detailed, summaries] = partition(
    await listInspectionSummaries(db, user.orgId, ids),
    ({ id, inspectorId }) => inspectorId === user.id || newestIds.has(id),
  );
  const detailedIds = detailed.map((summary) => summary.id);
  return [...summaries, ...(await listInspectionDetails(db, user.orgId, detailedIds))];
}

async function loadItems(
  db: Queryable,
  user: AuthenticatedUser,
  entity: ChangeEntity,
  ids: string[],
): Promise<FeedItem[]> {
  if (entity === 'inspection') {
    const records = await loadChangedInspections(db, user, ids);
    return records.map((record) => createFeedItem('inspections', record));
  }
  if (entity === 'work_order') {
    const { workOrders, removedWorkOrderIds } = await loadWorkOrderChanges(db, user, ids);
    return [
      ...workOrders.map((record) => createFeedItem('workOrders', record)),
      ...removedWorkOrderIds.map((id): FeedItem => ({
        field: 'removedWorkOrderIds',
        id,
        value: id,
      })),
    ];
  }
  const { field, listRecords } = SETUP_SOURCES[entity];
  const records = await listRecords(db, user.orgId, ids);
  return records.map((record) => createFeedItem(field, record));
}

/** Yields the records that changed after `afterSequence`, in the order of their commits. */
export async function* readLiveChanges(
  db: Queryable,
  user: AuthenticatedUser,
  afterSequence: number,
): AsyncGenerator<FeedEntry> {
  for (let sequence = afterSequence; ;) {
    const batch = await db
      .select()
      .from(changes)
      .where(and(eq(changes.orgId, user.orgId), gt(changes.sequence, sequence)))
      .orderBy(changes.sequence)
      .limit(RECORD_BATCH_SIZE);

    const itemByKey = new Map<string, FeedItem>();
    for (const entity of new Set(batch.map((change) => change.entity))) {
      const ids = batch
        .filter((change) => change.entity === entity)
        .map((change) => change.entityId);
      for (const item of await loadItems(db, user, entity, ids))
        itemByKey.set(entity + item.id, item);
    }
    for (const change of batch) {
      sequence = change.sequence;
      yield { item: itemByKey.get(change.entity + change.entityId), position: { sequence } };
    }
    if (batch.length < RECORD_BATCH_SIZE) return;
  }
}
