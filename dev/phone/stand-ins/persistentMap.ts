import { openDB } from 'idb';
import { DEVICE_DATABASE } from '../contract';

type StoredValue = string | Blob;

/** Synchronous access to IndexedDB, whose quota is far above that of localStorage. */
export interface PersistentMap {
  getValue(key: string): StoredValue | undefined;
  /** `undefined` deletes the key. Reads see the change at once; resolves when it is stored. */
  setValue(key: string, value: StoredValue | undefined): Promise<void>;
  /** Returns the keys that start with `prefix`, without it. */
  listKeys(prefix: string): string[];
}

export async function openPersistentMap(): Promise<PersistentMap> {
  const { name, storeName } = DEVICE_DATABASE;
  const database = await openDB(name, 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore(storeName, { keyPath: 'key' }),
  });
  const rows = (await database.getAll(storeName)) as { key: string; value: StoredValue }[];
  const values = new Map(rows.map(({ key, value }) => [key, value]));
  const dirtyKeys = new Set<string>();
  let pendingFlush: Promise<void> | null = null;

  async function flushDirtyKeys(): Promise<void> {
    const transaction = database.transaction(storeName, 'readwrite');
    const requests = [...dirtyKeys].map((key) =>
      values.has(key)
        ? transaction.store.put({ key, value: values.get(key) })
        : transaction.store.delete(key),
    );
    transaction.commit();
    dirtyKeys.clear();
    pendingFlush = null;
    await Promise.all([...requests, transaction.done]);
  }

  return {
    getValue: (key) => values.get(key),
    setValue(key, value) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);
      dirtyKeys.add(key);
      return (pendingFlush ??= Promise.resolve().then(flushDirtyKeys));
    },
    listKeys: (prefix) =>
      [...values.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
