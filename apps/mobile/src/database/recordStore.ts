import once from 'lodash/once.js';
import { z } from 'zod';
import type { KeyValueStore } from '../platform/storage';
import { StorageError } from './storageError';

export class UnreadableRecordError extends StorageError {
  override readonly name = 'UnreadableRecordError';
  readonly key: string;

  constructor(key: string) {
    super('unreadable', `the record at key ${key} is missing or invalid`);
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

interface TableOptions {
  /** With `false`, a record is parsed on every read, and none is kept in memory. */
  isMemoised?: boolean;
  /** Gives a record that an earlier release wrote the defaults of the fields added since. */
  schema?: z.ZodType;
}

/** One JSON record at the key `state/<name>`. */
export interface StoredValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Groups by `<name>/`. Where one table has most keys, a key mostly costs one comparison. */
function groupKeysByPrefix(keys: readonly string[]): Map<string, string[]> {
  const keysByPrefix = new Map<string, string[]>();
  let prefix = '';
  let group: string[] = [];
  keys.forEach((key) => {
    if (prefix === '' || !key.startsWith(prefix)) {
      prefix = key.slice(0, key.indexOf('/') + 1);
      group = keysByPrefix.get(prefix) ?? [];
      if (group.length === 0) keysByPrefix.set(prefix, group);
    }
    group.push(key);
  });
  return keysByPrefix;
}

/**
 * `onUnreadable` either throws, or returns and so makes the record count as absent. `isOutdated`
 * returns whether another release may have written the records.
 */
export function createRecordStore(
  store: KeyValueStore,
  onUnreadable: (error: unknown) => void,
  isOutdated = () => true,
) {
  const getInitialKeys = once(() => groupKeysByPrefix(store.listKeys()));
  let isClosed = false;

  function readJson(key: string, schema?: z.ZodType): unknown {
    try {
      const text = isClosed ? undefined : store.getString(key);
      if (text === undefined) return undefined;
      const value: unknown = JSON.parse(text);
      return schema && isOutdated() ? schema.parse(value) : value;
    } catch (error) {
      const isInvalid = error instanceof SyntaxError || error instanceof z.ZodError;
      onUnreadable(isInvalid ? new UnreadableRecordError(key) : error);
      return undefined;
    }
  }

  function assertOpen(): void {
    if (isClosed) throw new Error('the record store is closed');
  }

  function openTable<Value>(
    name: string,
    { isMemoised = true, schema }: TableOptions = {},
  ): Table<Value> {
    const initialKeys = getInitialKeys().get(`${name}/`);
    const getIdSet = once(() => new Set(initialKeys?.map((key) => key.slice(name.length + 1))));
    const valueById = new Map<string, Value>();
    let revision = 0;

    function getRecord(id: string): Value | undefined {
      const value = valueById.get(id) ?? (readJson(`${name}/${id}`, schema) as Value | undefined);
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

  function openValue<Value>(
    name: string,
    defaultValue: Value,
    schema?: z.ZodType,
  ): StoredValue<Value> {
    const stateTable = openTable<Value>('state', { schema });
    return {
      getValue: () => stateTable.getRecord(name) ?? defaultValue,
      setValue: (value) => stateTable.putRecord(name, value),
    };
  }

  /** Makes writes throw and reads find nothing, so work still in flight cannot touch `store`. */
  function closeStore(): void {
    isClosed = true;
  }

  return { openTable, openValue, closeStore };
}
