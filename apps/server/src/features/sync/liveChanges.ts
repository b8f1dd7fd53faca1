import {
  FEED_KIND_NAMES,
  FEED_KINDS,
  getRemovedField,
  SETUP_KIND_NAMES,
  type FeedKind,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { AccessScope } from '../../access/accessScope';
import type { Queryable } from '../../db/database';
import { listChanges } from './changeQueries';
import type { Cursor } from './cursor';
import { createFeedItem, MAX_PAGE_ROW_COUNT, type FeedEntry, type FeedItem } from './feedPage';
import { getFeedSource } from './feedSources';
import {
  createInspectionLoader,
  type InspectionCaches,
  type RecordChange,
} from './inspectionItems';
import { splitIntoBatches } from './recordBatches';

type ItemsById = Map<string, FeedItem[]>;

/** Returns the item of each readable record, followed by the items of its references. */
async function loadItems(
  db: Queryable,
  scope: AccessScope,
  kind: FeedKind,
  ids: string[],
): Promise<ItemsById> {
  if (ids.length === 0) return new Map();
  const source = getFeedSource(kind);
  const entries = (await source.listRecords(db, scope, ids)).map((record) => ({
    id: record.id,
    items: [createFeedItem(kind, record)],
    references: scope.hasAllSites ? undefined : source.getReferences?.(record, scope),
  }));
  for (const referenceKind of SETUP_KIND_NAMES) {
    const referenceIds = compact(entries.map(({ references }) => references?.[referenceKind]));
    const referenceItemsById = await loadItems(db, scope, referenceKind, referenceIds);
    for (const { items, references } of entries) {
      items.push(...(referenceItemsById.get(references?.[referenceKind] ?? '') ?? []));
    }
  }
  return new Map(entries.map(({ id, items }) => [id, items]));
}

/**
 * Yields the records that changed after `since`, in commit order, to one more than a page takes.
 * `latestSequence` is the counter's value in the snapshot `db`.
 */
export async function* readLiveChanges(
  db: Queryable,
  inspectionCaches: InspectionCaches,
  scope: AccessScope,
  { since, latestSequence }: { since: Cursor; latestSequence: number },
): AsyncGenerator<FeedEntry> {
  const loadInspections = createInspectionLoader(inspectionCaches, db, scope, since.epoch);

  async function loadChangedItems(kind: FeedKind, changes: RecordChange[]): Promise<ItemsById> {
    if (kind === 'inspections') {
      return new Map((await loadInspections(changes)).map((item) => [item.id, [item]]));
    }
    const ids = changes.map((change) => change.entityId);
    const itemsById = await loadItems(db, scope, kind, ids);
    const removedField = getRemovedField(kind);
    for (const id of ids) {
      if (removedField && !itemsById.has(id)) itemsById.set(id, [createFeedItem(removedField, id)]);
    }
    return itemsById;
  }

  const limit = MAX_PAGE_ROW_COUNT + 1;
  const pageChanges = await listChanges(db, scope, { afterSequence: since.sequence, limit });
  for (const batch of splitIntoBatches(pageChanges)) {
    const itemsByEntity = new Map<string, ItemsById>();
    for (const kind of FEED_KIND_NAMES) {
      const { entity } = FEED_KINDS[kind];
      const changes = batch.filter((change) => change.entity === entity);
      if (changes.length > 0) itemsByEntity.set(entity, await loadChangedItems(kind, changes));
    }
    for (const { entity, entityId, sequence } of batch) {
      yield { items: itemsByEntity.get(entity)?.get(entityId), position: { sequence } };
    }
  }
  // Passes the changes outside the scope, so that the next pull does not read them again.
  if (pageChanges.length < limit) yield { position: { sequence: latestSequence } };
}
