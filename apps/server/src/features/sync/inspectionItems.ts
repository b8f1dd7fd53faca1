import { hasSite, isStaff, LIMITS, type InspectionSummary } from '@tallywalk/core';
import { desc } from 'drizzle-orm';
import once from 'lodash/once.js';
import { LRUCache } from 'lru-cache';
import type { AccessScope } from '../../access/accessScope';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import { hashToken } from '../auth/tokens';
import { createInspectionSerialiser } from '../inspections/inspectionJson';
import { listInspectionDetails, listInspectionSummaries } from '../inspections/inspectionQueries';
import { matchNewestInspections } from '../inspections/newestInspections';
import { createFeedItem, type FeedItem } from './feedPage';

const MAX_CACHE_BYTE_COUNT = 8 * 1024 * 1024;
// A sequence can be used again after a restore without `reset-sync-epoch`.
const CACHE_TTL_MS = 90_000;

type InspectionItem = FeedItem & Pick<InspectionSummary, 'siteId' | 'inspectorId' | 'submittedAt'>;
export type InspectionCaches = ReturnType<typeof createInspectionCaches>;

export interface RecordChange {
  entityId: string;
  sequence: number;
}

/**
 * Each change of a record has a new sequence, so an item with the requested one is current. The role
 * decides an item's fields, so readers of one role share it if they have its site.
 */
function createItemCache<Entry extends InspectionSummary>(
  listRecords: (db: Queryable, scope: AccessScope, ids: string[]) => Promise<Entry[]>,
  createItem: (record: Entry) => FeedItem,
) {
  const cache = new LRUCache<string, InspectionItem & { sequence?: number }>({
    maxSize: MAX_CACHE_BYTE_COUNT,
    sizeCalculation: (item) => item.byteCount,
    ttl: CACHE_TTL_MS,
  });

  return async (db: Queryable, user: AccessScope, epoch: string, changes: RecordChange[]) => {
    // A client's `inspectorName` depends on their language.
    const languageKey = isStaff(user.role) ? '' : JSON.stringify(user.languagePreferences);
    const keyPrefix = user.orgId + epoch + user.role + (languageKey && hashToken(languageKey));
    const getKey = (id: string) => keyPrefix + id;
    const itemById = new Map<string, InspectionItem>();
    const missingSequenceById = new Map<string, number>();
    for (const { entityId, sequence } of changes) {
      const item = cache.get(getKey(entityId));
      if (item?.sequence !== sequence) missingSequenceById.set(entityId, sequence);
      else if (hasSite(user, item.siteId)) itemById.set(entityId, item);
    }
    for (const record of await listRecords(db, user, [...missingSequenceById.keys()])) {
      const { id, siteId, inspectorId, submittedAt } = record;
      const sequence = missingSequenceById.get(id);
      const item = {
        ...createItem(record),
        siteId,
        inspectorId,
        submittedAt,
        sequence,
      };
      itemById.set(id, item);
      cache.set(getKey(id), item);
    }
    return itemById;
  };
}

/** Every phone of a site pulls each new inspection, which these load and serialise once. */
export function createInspectionCaches() {
  const serialiseInspection = createInspectionSerialiser();
  return {
    loadSummaries: createItemCache(listInspectionSummaries, (summary) =>
      createFeedItem('inspections', summary),
    ),
    loadDetails: createItemCache(listInspectionDetails, (inspection) => {
      const bytes = serialiseInspection(inspection);
      return {
        field: 'inspections',
        id: inspection.id,
        json: bytes.toString(),
        byteCount: bytes.length,
      };
    }),
  };
}

/** Returns a predicate for the inspections whose item results the user's phone holds. */
async function loadNewestPredicate(db: Queryable, user: AccessScope) {
  const [oldest] = await db
    .select({ id: inspections.id, submittedAt: inspections.submittedAt })
    .from(inspections)
    .where(matchNewestInspections(user, LIMITS.cachedInspectionDetailCount))
    .orderBy(desc(inspections.submittedAt), desc(inspections.id))
    .offset(LIMITS.cachedInspectionDetailCount - 1)
    .limit(1);
  return ({ id, submittedAt }: InspectionItem) =>
    !oldest ||
    (submittedAt === oldest.submittedAt ? id >= oldest.id : submittedAt > oldest.submittedAt);
}

/**
 * Returns a function that loads changed inspections from `snapshot`, with item results for the
 * user's own and the newest at their sites.
 */
export function createInspectionLoader(
  { loadSummaries, loadDetails }: InspectionCaches,
  snapshot: Queryable,
  user: AccessScope,
  epoch: string,
) {
  const getNewestPredicate = once(() => loadNewestPredicate(snapshot, user));

  return async (changes: RecordChange[]): Promise<FeedItem[]> => {
    const isNewest = await getNewestPredicate();
    const summaries = await loadSummaries(snapshot, user, epoch, changes);
    const detailedChanges = changes.filter(({ entityId }) => {
      const summary = summaries.get(entityId);
      return summary && (summary.inspectorId === user.id || isNewest(summary));
    });
    const details = await loadDetails(snapshot, user, epoch, detailedChanges);
    return Array.from(summaries, ([id, summary]) => details.get(id) ?? summary);
  };
}
