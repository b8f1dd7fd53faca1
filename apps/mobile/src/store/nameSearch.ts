import { normaliseSearchText, sortByName } from '@tallywalk/core';
import once from 'lodash/once.js';

interface SearchableRecord {
  name: string;
  code?: string | null;
  archived: boolean;
}

/**
 * Returns a search for unarchived records that contain every word of the query. Sorting and case
 * folding happen once, on first use, so a keystroke costs one scan.
 */
export function createNameSearch<Entry extends SearchableRecord>(getRecords: () => Entry[]) {
  const getIndex = once(() => {
    const records = sortByName(getRecords().filter((record) => !record.archived));
    const texts = records.map(({ name, code }) => normaliseSearchText(`${name} ${code ?? ''}`));
    return { records, texts };
  });

  return (query: string): readonly Entry[] => {
    const { records, texts } = getIndex();
    const words = normaliseSearchText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return records;
    return records.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
