import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createMemoryDisk, createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createIndexedTable } from './indexedTable';
import { createRecordStore } from './recordStore';

const TAGS = ['a1', 'a2', 'b1', 'b2', 'c1'];

const openStore = () =>
  createMemoryStorage(createMemoryDisk()).keyValueStorage.openStore('test', 'key');

function openTable(store) {
  const records = createRecordStore(store, () => {});
  return createIndexedTable(records, 'noteIndex', records.openTable('note'), {
    tag: { getValues: (note) => note.tags, prefixLength: 1 },
  });
}

function createSavedStore() {
  const store = openStore();
  const table = openTable(store);
  for (const tag of TAGS) table.putRecord(tag, { id: tag, tags: [tag] });
  table.saveIndexes();
  return store;
}

function assertIndexMatchesRecords(table) {
  const lowerIds = [];
  for (const tag of TAGS) {
    const expectedIds = table
      .getRecords()
      .flatMap(({ id, tags }) => (tags.includes(tag) ? id : []));
    expect(table.findIds('tag', tag).sort()).toEqual(expectedIds.sort());
    expect(table.findIdsBelow('tag', tag).sort()).toEqual(lowerIds.sort());
    expect(table.countIdsBelow('tag', tag)).toBe(lowerIds.length);
    lowerIds.push(...expectedIds);
  }
}

test('the index matches the records after any writes, failed writes and restarts', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('put', 'put', 'delete', 'save', 'restart'),
    id: fc.constantFrom('1', '2', '3'),
    tags: fc.subarray(TAGS),
    allowedWriteCount: fc.constantFrom(0, 1, 2, Infinity, Infinity, Infinity),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
      const store = openStore();
      const diskError = new Error('the disk is full');
      let remainingWriteCount = 0;
      const limitWrites =
        (write) =>
        (...args) => {
          if (remainingWriteCount-- <= 0) throw diskError;
          write(...args);
        };
      const faultyStore = {
        ...store,
        setString: limitWrites(store.setString),
        deleteKey: limitWrites(store.deleteKey),
      };
      let table = openTable(faultyStore);
      for (const { action, id, tags, allowedWriteCount } of steps) {
        remainingWriteCount = allowedWriteCount;
        try {
          if (action === 'put') table.putRecord(id, { id, tags });
          if (action === 'delete') table.deleteRecord(id);
          if (action === 'save') table.saveIndexes();
          if (action === 'restart') table = openTable(faultyStore);
        } catch (error) {
          if (error !== diskError) throw error;
        }
      }
      assertIndexMatchesRecords(table);
      assertIndexMatchesRecords(openTable(store));
    }),
  );
});

test('a count after a restart reads the sizes and one bucket, and no record', () => {
  const store = createSavedStore();
  const getString = vi.spyOn(store, 'getString');

  expect(openTable(store).countIdsBelow('tag', 'b2')).toBe(3);
  expect(getString.mock.calls.flat()).toEqual(['state/noteIndex', 'noteIndex/tag.b']);
});

test.each(['noteIndex/tag.a', 'state/noteIndex'])(
  'rebuilds the index when %s is damaged',
  (key) => {
    const store = createSavedStore();
    store.setString(key, '{');

    expect(openTable(store).findIdsBelow('tag', 'c1', 3)).toEqual(['a1', 'a2', 'b1']);
  },
);
