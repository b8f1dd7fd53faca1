import difference from 'lodash/difference.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import sumBy from 'lodash/sumBy.js';
import type { RecordStore, Table } from './recordStore';

export interface IndexDefinition<Value> {
  /** Returns the distinct values under which `record` is found. */
  getValues: (record: Value) => string[];
  /** Values that share this many leading characters are stored in one bucket. Defaults to all. */
  prefixLength?: number;
}

export interface IndexedTable<Value, IndexName> extends Table<Value> {
  findIds: (indexName: IndexName, value: string) => string[];
  /** Returns the first `maxCount` ids whose value is below `limit`, lowest value first. */
  findIdsBelow: (indexName: IndexName, limit: string, maxCount?: number) => string[];
  countIdsBelow: (indexName: IndexName, limit: string) => number;
  /** In ascending order. */
  listPrefixes: (indexName: IndexName) => string[];
  /** Reads every record, and writes nothing. */
  rebuildIndexes: () => void;
  /** Without this call after a write, the next start rebuilds the indexes. */
  saveIndexes: () => void;
}

type Entry = [value: string, id: string];

const getEntryValue = (entry: Entry) => entry[0];
const getEntryId = (entry: Entry) => entry[1];
const getLowerBound = (bucket: Entry[], value: string) =>
  sortedIndexBy<Entry>(bucket, [value, ''], getEntryValue);
const getUpperBound = (bucket: Entry[], value: string) =>
  sortedLastIndexBy<Entry>(bucket, [value, ''], getEntryValue);

/**
 * Adds secondary indexes to `table`, so that a query parses only the records that it returns. The
 * sorted buckets are at `<storageName>/<indexName>.<prefix>`, and their sizes at
 * `state/<storageName>`. The sizes are `null` from before a write until its buckets are stored.
 */
export function createIndexedTable<Value extends { id: string }, IndexName extends string>(
  records: RecordStore,
  storageName: string,
  table: Table<Value>,
  definitions: Record<IndexName, IndexDefinition<Value>>,
): IndexedTable<Value, IndexName> {
  const indexNames = Object.keys(definitions) as IndexName[];
  const storedBuckets = records.openTable<Entry[]>(storageName, { isMemoised: false });
  const storedSizes = records.openValue<[string, number][] | null>(storageName, null);
  const bucketByKey = new Map<string, Entry[]>();
  const unsavedKeys = new Set<string>();
  let sizeByKey: Map<string, number> | undefined;

  const getBucketKey = (indexName: IndexName, value: string) =>
    `${indexName}.${value.slice(0, definitions[indexName].prefixLength)}`;

  function getSizes(): Map<string, number> {
    if (sizeByKey) return sizeByKey;
    const sizes = storedSizes.getValue();
    if (sizes) sizeByKey = new Map(sizes);
    else rebuildIndexes();
    return getSizes();
  }

  function getBucket(key: string): Entry[] {
    const size = getSizes().get(key) ?? 0;
    const bucket = bucketByKey.get(key) ?? (size > 0 ? storedBuckets.getRecord(key) : []);
    if (bucket?.length !== size) {
      rebuildIndexes();
      return getBucket(key);
    }
    bucketByKey.set(key, bucket);
    return bucket;
  }

  /** Returns the index values that `record` has and `otherRecord` lacks. */
  function subtractValues(record: Value | undefined, otherRecord?: Value) {
    if (!record) return [];
    return indexNames.flatMap((indexName) => {
      const { getValues } = definitions[indexName];
      const values = getValues(record);
      const ownValues = otherRecord ? difference(values, getValues(otherRecord)) : values;
      return ownValues.map((value) => ({ key: getBucketKey(indexName, value), value }));
    });
  }

  function setBucket(key: string, bucket: Entry[]): void {
    bucketByKey.set(key, bucket);
    if (bucket.length > 0) getSizes().set(key, bucket.length);
    else getSizes().delete(key);
    unsavedKeys.add(key);
  }

  function addEntry(key: string, value: string, id: string): void {
    const bucket = getBucket(key);
    bucket.splice(getUpperBound(bucket, value), 0, [value, id]);
    setBucket(key, bucket);
  }

  function removeEntry(key: string, value: string, id: string): void {
    const isRetained = (entry: Entry) => getEntryId(entry) !== id || getEntryValue(entry) !== value;
    setBucket(key, getBucket(key).filter(isRetained));
  }

  function rebuildIndexes(): void {
    sizeByKey = new Map();
    bucketByKey.clear();
    for (const key of storedBuckets.getIds()) unsavedKeys.add(key);
    for (const record of table.getRecords()) {
      for (const { key, value } of subtractValues(record)) addEntry(key, value, record.id);
    }
  }

  function invalidateStoredIndexes(): void {
    if (storedSizes.getValue()) storedSizes.setValue(null);
  }

  /** Deletes the record when `record` is `undefined`. */
  function writeRecord(id: string, record: Value | undefined): void {
    const previous = table.getRecord(id);
    const removedValues = subtractValues(previous, record);
    const addedValues = subtractValues(record, previous);
    // Loading a bucket can rebuild the indexes, which must not see the new record yet.
    for (const { key } of [...removedValues, ...addedValues]) getBucket(key);
    invalidateStoredIndexes();
    if (record) table.putRecord(id, record);
    else table.deleteRecord(id);
    for (const { key, value } of removedValues) removeEntry(key, value, id);
    for (const { key, value } of addedValues) addEntry(key, value, id);
  }

  function listPrefixes(indexName: IndexName): string[] {
    const keyStart = getBucketKey(indexName, '');
    const keys = [...getSizes().keys()].filter((key) => key.startsWith(keyStart));
    return keys.map((key) => key.slice(keyStart.length)).sort();
  }

  function listKeysUpTo(indexName: IndexName, limit: string): string[] {
    const prefixes = listPrefixes(indexName).filter((prefix) => prefix <= limit);
    return prefixes.map((prefix) => getBucketKey(indexName, prefix));
  }

  return {
    ...table,
    putRecord: writeRecord,
    deleteRecord: (id) => writeRecord(id, undefined),
    listPrefixes,
    rebuildIndexes,

    findIds(indexName, value) {
      const bucket = getBucket(getBucketKey(indexName, value));
      return bucket
        .slice(getLowerBound(bucket, value), getUpperBound(bucket, value))
        .map(getEntryId);
    },

    findIdsBelow(indexName, limit, maxCount = Infinity) {
      const ids: string[] = [];
      for (const key of listKeysUpTo(indexName, limit)) {
        for (const [value, id] of getBucket(key)) {
          if (value >= limit || ids.length >= maxCount) return ids;
          ids.push(id);
        }
      }
      return ids;
    },

    countIdsBelow(indexName, limit) {
      const lastKey = getBucketKey(indexName, limit);
      return sumBy(listKeysUpTo(indexName, limit), (key) =>
        key === lastKey ? getLowerBound(getBucket(key), limit) : (getSizes().get(key) ?? 0),
      );
    },

    saveIndexes() {
      const sizes = getSizes();
      if (unsavedKeys.size === 0 && storedSizes.getValue()) return;
      invalidateStoredIndexes();
      for (const key of unsavedKeys) {
        if (sizes.has(key)) storedBuckets.putRecord(key, getBucket(key));
        else storedBuckets.deleteRecord(key);
        unsavedKeys.delete(key);
      }
      storedSizes.setValue([...sizes]);
    },
  };
}
