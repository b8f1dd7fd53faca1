import { createSearch, sortByName } from '@tallywalk/core';
import once from 'lodash/once.js';

interface SearchableRecord {
  name: string;
  code?: string | null;
  archived: boolean;
}

/** Returns a search of the unarchived records by name and code. It sorts them on first use. */
export function createNameSearch<Entry extends SearchableRecord>(
  getRecords: () => Entry[],
  sortRecords: (records: Entry[]) => Entry[] = sortByName,
) {
  const getSearch = once(() =>
    createSearch(
      sortRecords(getRecords().filter((record) => !record.archived)),
      ({ name, code }) => `${name} ${code ?? ''}`,
    ),
  );
  return (query: string) => getSearch()(query);
}
