import once from 'lodash/once.js';
import type { KeyValueStore } from '../platform/storage';
import { StorageError } from './storageError';

export class UnreadableRecordError extends StorageError {
  override readonly name = 'UnreadableRecordError';
  readonly key: string;

  constructor(key: string) {
    super('unreadable', `the record at key ${key} is missing or is not valid JSON`);
    this.key = key;
  }
}

/** JSON records at the keys `<name>/<id>`. */
export interface Table<Value> {
  getRecord: (id: string) => Value | undefined;
  putRecord: (id: string, value: Value) => void;
  deleteRecord: (id: string) => void;
  getIds: () => string[];
  getRecords: () => Value[];
  /** Changes with every write. */
  getRevision: () => number;
}

/** One JSON record at the key `state/<name>`. */
export interface StoredValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

function groupIdsByTable(keys: readonly string[]): Map<string, string[]> {
  const idsByTable = new Map<string, string[]>();
  for (const key of keys) {
    const separatorIndex = key.indexOf('/');
    const tableName = key.slice(0, separatorIndex);
    const ids = idsByTable.get(tableName) ?? [];
    if (ids.length === 0) idsByTable.set(tableName, ids);
    ids.push(key.slice(separatorIndex + 1));
  }
  return idsByTable;
}

/** `onUnreadable` either throws, or returns and so makes the record count as absent. */
export function createRecordStore(store: KeyValueStore, onUnreadable: (error: unknown) => void) {
  const getInitialIds = once(() => groupIdsByTable(store.listKeys()));
  let isClosed = false;

  function readJson(key: string): unknown {
    try {
      const text = isClosed ? undefined : store.getString(key);
      return text === undefined ? undefined : JSON.parse(text);
    } catch (error) {
      onUnreadable(error instanceof SyntaxError ? new UnreadableRecordError(key) : error);
      return undefined;
    }
  }

  function assertOpen(): void {
    if (isClosed) throw new Error('the record store is closed');
  }

  /** A table with `isMemoised` false parses a record on every read and keeps none in memory. */
  function openTable<Value>(name: string, { isMemoised = true } = {}): Table<Value> {
    const initialIds = getInitialIds().get(name);
    const getIdSet = once(() => new Set(initialIds));
    const valueById = new Map<string, Value>();
    let revision = 0;

    function getRecord(id: string): Value | undefined {
      const value = valueById.get(id) ?? (readJson(`${name}/${id}`) as Value | undefined);
      if (isMemoised && value !== undefined) valueById.set(id, value);
      return value;
    }

    return {
      getRecord,
      putRecord(id, value) {
        assertOpen();
        store.setString(`${name}/${id}`, JSON.stringify(value));
        getIdSet().add(id);
        if (isMemoised) valueById.set(id, value);
        revision++;
      },
      deleteRecord(id) {
        assertOpen();
        if (!getIdSet().has(id)) return;
        store.deleteKey(`${name}/${id}`);
        getIdSet().delete(id);
        valueById.delete(id);
        revision++;
      },
      getIds: () => [...getIdSet()],
      getRecords: () => [...getIdSet()].map(getRecord).filter((value) => value !== undefined),
      getRevision: () => revision,
    };
  }

  const stateTable = openTable<unknown>('state');

  function openValue<Value>(name: string, defaultValue: Value): StoredValue<Value> {
    return {
      getValue: () => (stateTable.getRecord(name) as Value | undefined) ?? defaultValue,
      setValue: (value) => stateTable.putRecord(name, value),
    };
  }

  /** Makes writes throw and reads find nothing, so work still in flight cannot touch `store`. */
  function closeStore(): void {
    isClosed = true;
  }

  return { openTable, openValue, closeStore };
}
