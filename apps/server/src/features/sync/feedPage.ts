import { Readable } from 'node:stream';
import { changesReplySchema, type ChangesReply } from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import type { Cursor } from './cursor';

export const MAX_PAGE_ROW_COUNT = 1000;
export const MAX_PAGE_BYTE_COUNT = 1024 * 1024;
const CHUNK_LENGTH = 48 * 1024;

const HEADER_FIELDS = {
  organisation: true,
  epoch: true,
  cursor: true,
  historyCompleteFrom: true,
  hasMore: true,
} as const;
const headerSchema = changesReplySchema.pick(HEADER_FIELDS);
const itemSchemaGetters = mapValues(changesReplySchema.omit(HEADER_FIELDS).shape, ({ element }) =>
  once(() => z.compile<z.ZodType>(element)),
);

type PageHeader = z.input<typeof headerSchema>;
type FeedField = keyof typeof itemSchemaGetters;
type SerialisedItems = Record<FeedField, string[]>;

/** One element for one of the reply's arrays. It is serialised, so that many pages can reuse it. */
export interface FeedItem {
  field: FeedField;
  id: string;
  json: string;
  byteCount: number;
}

/** One step of the feed. It has no items where the user may not read the record. */
export interface FeedEntry {
  /** They go on one page. */
  items?: FeedItem[];
  /** The fields of the cursor that change once this step is delivered. */
  position: Partial<Cursor>;
}

/** Validates `value`, and drops the properties that the reply's schema does not name. */
export function createFeedItem<Field extends FeedField>(
  field: Field,
  value: ChangesReply[Field][number],
): FeedItem {
  const id = typeof value === 'string' ? value : value.id;
  const json = JSON.stringify(itemSchemaGetters[field]().parse(value));
  return { field, id, json, byteCount: Buffer.byteLength(json) };
}

/** Takes entries until the page is full. A record above the byte limit gets a page to itself. */
export async function fillPage(
  startCursor: Cursor,
  entries: AsyncIterable<FeedEntry> | FeedEntry[],
): Promise<{ items: SerialisedItems; cursor: Cursor; hasMore: boolean }> {
  const items = mapValues(itemSchemaGetters, (): string[] => []);
  const cursor = { ...startCursor };
  const itemKeys = new Set<string>();
  let rowCount = 0;
  let byteCount = 0;

  for await (const { items: entryItems = [], position } of entries) {
    // A record can occur as a change, as a reference of other records, and in the backfill.
    const newItems = entryItems.filter((item) => !itemKeys.has(item.field + item.id));
    rowCount += Math.max(newItems.length, 1);
    byteCount += sumBy(newItems, 'byteCount');
    if (rowCount > MAX_PAGE_ROW_COUNT || (byteCount > MAX_PAGE_BYTE_COUNT && itemKeys.size > 0)) {
      return { items, cursor, hasMore: true };
    }
    for (const { field, id, json } of newItems) {
      itemKeys.add(field + id);
      items[field].push(json);
    }
    Object.assign(cursor, position);
  }
  return { items, cursor, hasMore: false };
}

function* generateChunks(header: PageHeader, items: SerialisedItems): Generator<string> {
  let text = '{';
  for (const [field, elements] of Object.entries(items)) {
    text += `"${field}":[`;
    for (const [index, json] of elements.entries()) {
      text += index === 0 ? json : `,${json}`;
      if (text.length < CHUNK_LENGTH) continue;
      yield text;
      text = '';
    }
    text += '],';
  }
  yield text + JSON.stringify(headerSchema.parse(header)).slice(1);
}

/**
 * Returns the JSON of a `ChangesReply`. Records are streamed, because a page-sized string stays in
 * the heap until the next full garbage collection.
 */
export function serialisePage(header: PageHeader, items: SerialisedItems): string | Readable {
  const chunks = generateChunks(header, items);
  const isEmpty = Object.values(items).every((elements) => elements.length === 0);
  return isEmpty ? [...chunks].join('') : Readable.from(chunks, { objectMode: false });
}
