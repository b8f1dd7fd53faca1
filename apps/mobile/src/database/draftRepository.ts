import { createEmptyResult, type ItemResult, type Template } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import type { RecordStore } from './recordStore';

interface DraftHeader {
  id: string;
  siteId: string;
  areaId: string;
  template: Template;
  startedAt: string;
}

/** A bare rating, `null` for nothing entered, or all of a result's fields. */
type StoredResult = number | null | Omit<ItemResult, 'itemId'>;

interface DraftEntries {
  updatedAt: string;
  /** In the order of the template's items. */
  results: StoredResult[];
  /** This field and the next are absent in a draft that version 1.0.0 stored. */
  bulkIndexes?: DraftRecord['bulkIndexes'];
  readingTextByItemId?: DraftRecord['readingTextByItemId'];
}

export interface DraftRecord extends DraftHeader {
  updatedAt: string;
  /** One for each template item, in their order. */
  results: readonly ItemResult[];
  /** The indexes of the results that a bulk action set and the user has not changed since. */
  bulkIndexes: readonly number[];
  /** Each number field's text as typed, which may not be a number yet. */
  readingTextByItemId: Readonly<Record<string, string>>;
}

function decodeResult(itemId: string, stored: StoredResult | undefined): ItemResult {
  const fields = typeof stored === 'number' ? { rating: stored, answered: true } : stored;
  return { ...createEmptyResult(itemId), ...fields };
}

/** A change replaces one result object, so a tap encodes only that one. */
const storedResults = new WeakMap<ItemResult, StoredResult>();

/** Names no field, and uses the short form only where it decodes to an equal result. */
function encodeResult(result: ItemResult): StoredResult {
  let stored = storedResults.get(result);
  if (stored === undefined) {
    const { itemId, ...fields } = result;
    stored = isEqual(decodeResult(itemId, result.rating), result) ? result.rating : fields;
    storedResults.set(result, stored);
  }
  return stored;
}

function decodeDraft(header: DraftHeader, stored?: DraftEntries): DraftRecord {
  const results = header.template.items.map((item, itemIndex) =>
    decodeResult(item.id, stored?.results[itemIndex]),
  );
  const defaults = { updatedAt: header.startedAt, bulkIndexes: [], readingTextByItemId: {} };
  return { ...header, ...defaults, ...stored, results };
}

/** The header holds the template and is written once, so a tap writes only the entries. */
export function createDraftRepository(records: RecordStore) {
  const headers = records.openTable<DraftHeader>('draft');
  const entries = records.openTable<DraftEntries>('draftEntries');

  function getDrafts(): DraftRecord[] {
    return headers.getRecords().map((header) => decodeDraft(header, entries.getRecord(header.id)));
  }

  function createDraft(header: DraftHeader): DraftRecord {
    headers.putRecord(header.id, header);
    return decodeDraft(header);
  }

  function saveResults(record: DraftRecord): void {
    const { id, updatedAt, bulkIndexes, readingTextByItemId } = record;
    const results = record.results.map(encodeResult);
    entries.putRecord(id, { updatedAt, results, bulkIndexes, readingTextByItemId });
  }

  function redateDrafts(correctTime: (timestamp: string) => string): void {
    for (const header of headers.getRecords()) {
      const { id, startedAt } = header;
      headers.putRecord(id, { ...header, startedAt: correctTime(startedAt) });
      const stored = entries.getRecord(id);
      if (stored) entries.putRecord(id, { ...stored, updatedAt: correctTime(stored.updatedAt) });
    }
  }

  /** A crash between the two writes leaves an empty draft, which start-up discards. */
  function deleteDraft(draftId: string): void {
    entries.deleteRecord(draftId);
    headers.deleteRecord(draftId);
  }

  return {
    getHeader: headers.getRecord,
    getDrafts,
    createDraft,
    saveResults,
    redateDrafts,
    deleteDraft,
  };
}
