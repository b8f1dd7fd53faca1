import { createEmptyResult, type ItemResult, type Template } from '@tallywalk/core';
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
}

export interface DraftRecord extends DraftHeader {
  updatedAt: string;
  /** One for each template item, in their order. */
  results: readonly ItemResult[];
}

export function isEmptyResult(result: ItemResult): boolean {
  return !result.answered && result.note.trim() === '' && result.photoIds.length === 0;
}

function encodeResult({ rating, answered, note, photoIds }: ItemResult): StoredResult {
  const isNotApplicable = answered && rating === null;
  const isCompact = !isNotApplicable && note === '' && photoIds.length === 0;
  return isCompact ? rating : { rating, answered, note, photoIds };
}

function decodeResult(itemId: string, stored: StoredResult | undefined): ItemResult {
  const fields = typeof stored === 'number' ? { rating: stored, answered: true } : stored;
  return { ...createEmptyResult(itemId), ...fields };
}

/** The header holds the template and is written once, so a tap writes only the entries. */
export function createDraftRepository(records: RecordStore) {
  const headers = records.openTable<DraftHeader>('draft');
  const entries = records.openTable<DraftEntries>('draftEntries');

  function getDrafts(): DraftRecord[] {
    return headers.getRecords().map((header) => {
      const stored = entries.getRecord(header.id);
      const results = header.template.items.map((item, itemIndex) =>
        decodeResult(item.id, stored?.results[itemIndex]),
      );
      return { ...header, updatedAt: stored?.updatedAt ?? header.startedAt, results };
    });
  }

  function createDraft(header: DraftHeader): DraftRecord {
    headers.putRecord(header.id, header);
    const results = header.template.items.map((item) => createEmptyResult(item.id));
    return { ...header, updatedAt: header.startedAt, results };
  }

  function saveResults({ id, updatedAt, results }: DraftRecord): void {
    entries.putRecord(id, { updatedAt, results: results.map(encodeResult) });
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

  return { getDrafts, createDraft, saveResults, redateDrafts, deleteDraft };
}
