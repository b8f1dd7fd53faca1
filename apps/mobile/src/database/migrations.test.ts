import { expect, test } from 'vitest';
import { createMemoryDisk, createMemoryStorage } from '../../../../test/support/memoryStorage';
import { migrateStore } from './migrations';

const openStore = () =>
  createMemoryStorage(createMemoryDisk()).keyValueStorage.openStore('test', 'key');
const createMigration = (name) => (store) =>
  store.setString('log', (store.getString('log') ?? '') + name);

test('runs no migration on a new store', () => {
  const store = openStore();
  migrateStore(store, [createMigration('a')]);
  migrateStore(store, [createMigration('a')]);
  expect(store.getString('log')).toBeUndefined();
});

test('runs each missing migration once and in order, also after a crash', () => {
  const store = openStore();
  migrateStore(store, []);
  const crashMigration = () => {
    throw new Error('crash');
  };
  expect(() => migrateStore(store, [createMigration('a'), crashMigration])).toThrow(
    expect.objectContaining({ code: 'migration_failed', cause: new Error('crash') }),
  );
  migrateStore(store, ['a', 'b', 'c'].map(createMigration));
  migrateStore(store, ['a', 'b', 'c'].map(createMigration));
  expect(store.getString('log')).toBe('abc');
});

test('refuses a store from a later release, and keeps its version', () => {
  const store = openStore();
  migrateStore(store, [createMigration('a')]);
  expect(() => migrateStore(store, [])).toThrow('schemaVersion must be from 1 to 1, got 2');
  expect(store.getString('state/schemaVersion')).toBe('2');
});
