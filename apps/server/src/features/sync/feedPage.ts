import type { ChangesReply } from '@tallywalk/core';
import type { Cursor } from './cursor';

export const MAX_PAGE_ROW_COUNT = 2000;
export const MAX_PAGE_BYTE_COUNT = 1024 * 1024;

export type FeedRecords = Omit<
  ChangesReply,
  'organisation' | 'epoch' | 'cursor' | 'historyCompleteFrom' | 'hasMore'
>;
type FeedValues = { [Field in keyof FeedRecords]: FeedRecords[Field][number] };
type FeedArrays = { [Field in keyof FeedValues]: FeedValues[Field][] };

/** One element for one of the reply's arrays. */
export interface FeedItem<Field extends keyof FeedValues = keyof FeedValues> {
  field: Field;
  id: string;
  value: FeedValues[Field];
}

/** One step of the feed. It has no item where the user may not read the record. */
export interface FeedEntry {
  item?: FeedItem;
  /** The fields of the cursor that change once this step is delivered. */
  position: Partial<Cursor>;
}

export function createFeedItem<Field extends Exclude<keyof FeedValues, 'removedWorkOrderIds'>>(
  field: Field,
  record: FeedValues[Field],
): FeedItem {
  return { field, id: record.id, value: record };
}

function appendItem<Field extends keyof FeedValues>(records: FeedArrays, item: FeedItem<Field>) {
  records[item.field].push(item.value);
}

/** Takes entries until the page is full. A record above the byte limit gets a page to itself. */
export async function fillPage(
  startCursor: Cursor,
  entries: AsyncIterable<FeedEntry> | FeedEntry[],
): Promise<{ records: FeedRecords; cursor: Cursor; hasMore: boolean }> {
  const records: FeedArrays = {
    sites: [],
    areas: [],
    templates: [],
    users: [],
    escalationRules: [],
    inspections: [],
    workOrders: [],
    removedWorkOrderIds: [],
  };
  const cursor = { ...startCursor };
  const itemKeys = new Set<string>();
  let rowCount = 0;
  let byteCount = 0;

  for await (const { item, position } of entries) {
    // A record that changed since bootstrap occurs both as a change and in the backfill.
    const newItem = item && !itemKeys.has(item.field + item.id) ? item : undefined;
    rowCount++;
    byteCount += newItem ? Buffer.byteLength(JSON.stringify(newItem.value)) : 0;
    if (rowCount > MAX_PAGE_ROW_COUNT || (byteCount > MAX_PAGE_BYTE_COUNT && itemKeys.size > 0)) {
      return { records, cursor, hasMore: true };
    }
    if (newItem) {
      itemKeys.add(newItem.field + newItem.id);
      appendItem(records, newItem);
    }
    Object.assign(cursor, position);
  }
  return { records, cursor, hasMore: false };
}
