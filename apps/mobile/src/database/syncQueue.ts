import { type RecordStore, UnreadableRecordError } from './recordStore';
import { getPayloadPhotoIds, type SyncItem, type SyncPayload } from './syncItem';

type NewSyncItem = Pick<SyncItem, 'id' | 'entityId' | 'name' | 'createdAt' | 'inspection'>;
type SyncItemChanges = Partial<Omit<SyncItem, 'id' | 'sequence' | 'entity' | 'entityId'>>;

export type SyncQueue = ReturnType<typeof createSyncQueue>;

const QUEUED_STATE = { attempts: 0, lastError: null, sentAt: null };

/**
 * Holds unsent items and recently sent ones. Writing the item is the commit point of every change,
 * so a crash can leave only a payload without an item.
 */
export function createSyncQueue(records: RecordStore) {
  const items = records.openTable<SyncItem>('item');
  const payloads = records.openTable<SyncPayload>('payload');
  const revisionByEntity = { inspection: 0, workOrder: 0 };
  const pendingItemById = new Map<string, SyncItem>();
  let lastSequence = 0;

  function indexItem(item: SyncItem): void {
    lastSequence = Math.max(lastSequence, item.sequence);
    revisionByEntity[item.entity]++;
    if (item.sentAt === null) pendingItemById.set(item.id, item);
    else pendingItemById.delete(item.id);
  }

  function putItem(item: SyncItem): void {
    items.putRecord(item.id, item);
    indexItem(item);
  }

  function updateItem(itemId: string, changes: SyncItemChanges): void {
    const item = items.getRecord(itemId);
    if (item) putItem({ ...item, ...changes });
  }

  function requeueItem(itemId: string, changes?: SyncItemChanges): void {
    const header = items.getRecord(itemId)?.inspection;
    const inspection = header ? { ...header, status: 'submitted' as const } : null;
    updateItem(itemId, { ...QUEUED_STATE, inspection, ...changes });
  }

  function getPayload(itemId: string): SyncPayload {
    const payload = payloads.getRecord(itemId);
    if (!payload) throw new UnreadableRecordError(`item/${itemId}`);
    return payload;
  }

  items.getRecords().forEach(indexItem);
  // Reading each unsent payload now reports a damaged one before any screen relies on it.
  for (const itemId of pendingItemById.keys()) getPayload(itemId);

  return {
    getItem: items.getRecord,
    getAllItems: items.getRecords,
    getPayload,
    putPayload: payloads.putRecord,
    updateItem,
    requeueItem,
    /** Oldest first. */
    getPendingItems: () =>
      [...pendingItemById.values()].sort((left, right) => left.sequence - right.sequence),
    getRevision: (entity: SyncItem['entity']) => revisionByEntity[entity],

    enqueueItem(item: NewSyncItem, payload: SyncPayload): void {
      payloads.putRecord(item.id, payload);
      const photoIds = getPayloadPhotoIds(payload);
      const sequence = lastSequence + 1;
      putItem({
        ...item,
        ...QUEUED_STATE,
        entity: payload.entity,
        sequence,
        photoIds,
        isTimeUnchecked: true,
      });
    },

    replacePayload(itemId: string, payload: SyncPayload): void {
      payloads.putRecord(itemId, payload);
      requeueItem(itemId, { photoIds: getPayloadPhotoIds(payload) });
    },

    deleteItem(item: SyncItem): void {
      items.deleteRecord(item.id);
      pendingItemById.delete(item.id);
      revisionByEntity[item.entity]++;
      payloads.deleteRecord(item.id);
    },

    deleteOrphanPayloads(): void {
      for (const itemId of payloads.getIds()) {
        if (!items.getRecord(itemId)) payloads.deleteRecord(itemId);
      }
    },
  };
}
