import { addDays } from '@tallywalk/core';
import { expect, test, vi } from 'vitest';
import { createMemoryDisk, createMemoryStorage } from '../../../../test/support/memoryStorage';
import { openCacheDatabase } from './cacheDatabase';

const openStore = () =>
  createMemoryStorage(createMemoryDisk()).keyValueStorage.openStore('test', 'key');
function openCache(store = openStore()) {
  store.setString('state/appVersion', '"2.0.0"');
  return openCacheDatabase(store, 'user', '2.0.0').inspections;
}

function createSummaries(dayIndex, count, fields = {}) {
  const submittedAt = `${addDays('2026-01-01', dayIndex)}T12:00:00.000Z`;
  const target = { areaId: 'area', templateId: 'template' };
  return Array.from({ length: count }, (_, index) => ({
    id: `${dayIndex}-${index}`,
    submittedAt,
    ...target,
    ...fields,
  }));
}

test('keeps the newest 50,000 summaries in whole days', () => {
  const cache = openCache();
  for (const dayIndex of [0, 1, 2, 3]) cache.putInspections(createSummaries(dayIndex, 20_000));
  expect(cache.getIndex().lastEvictedDay).toBe('2026-01-01');
  expect(cache.readSummaries('2026-01-01', '2026-01-02')).toHaveLength(20_000);
});

test('keeps the item results of the newest 500, and of one that was just opened', () => {
  const store = openStore();
  const cache = openCache(store);
  cache.putInspections(createSummaries(1, 300, { results: [] }));
  cache.putInspections(createSummaries(2, 300, { results: [] }));
  cache.putOpenedDetail(createSummaries(0, 1, { results: [] })[0]);
  cache.putInspections(createSummaries(3, 10, { results: [] }));
  expect(store.listKeys().filter((key) => key.startsWith('detail/'))).toHaveLength(500);
  expect(['0-0', '1-299', '2-299', '3-9'].filter(cache.getDetail)).toEqual(['0-0', '2-299', '3-9']);
});

test('counts a page once when it is applied twice', () => {
  const cache = openCache();
  cache.putInspections(createSummaries(0, 3));
  cache.putInspections(createSummaries(0, 3));
  expect(cache.getIndex().countByDay).toEqual({ '2026-01-01': 3 });
  expect(cache.getIndex().newest).toHaveLength(3);
});

test("reads no day of summaries for the newest inspections or an area's last one", () => {
  const store = openStore();
  openCache(store).putInspections([...createSummaries(0, 30), ...createSummaries(1, 1)]);
  const getString = vi.spyOn(store, 'getString');
  const cache = openCache(store);
  expect([cache.getIndex().newest[0].id, cache.getLatestInspections('area')[0].id]).toEqual([
    '1-0',
    '1-0',
  ]);
  expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^day/));
});
