import type { PlatformAdapters } from '../platform/adapters';
import type { DocumentFiles, KeyValueStore } from '../platform/storage';
import { type CacheDatabase, openCacheDatabase } from './cacheDatabase';
import { loadEncryptionKey } from './encryptionKeys';
import { openMirroredStore } from './mirroredStore';
import { UnreadableRecordError } from './recordStore';
import { StorageError } from './storageError';
import { openWorkDatabase, type WorkDatabase } from './workDatabase';

const PROBE_KEY = 'probe';

type StorageAdapters = Pick<
  PlatformAdapters,
  | 'keyValueStorage'
  | 'secretStorage'
  | 'documentFiles'
  | 'getRandomBytes'
  | 'errorLog'
  | 'appVersion'
>;

/** Identifies one user's data on the phone. */
export interface PartitionKey {
  serverUrl: string;
  orgId: string;
  userId: string;
}

export interface Databases {
  work: WorkDatabase;
  cache: CacheDatabase;
}

export interface Partition extends Databases {
  downloadDirectory: string;
}

/** The result is valid as a file name and as a secure store key. */
export function getPartitionId({ serverUrl, orgId, userId }: PartitionKey): string {
  return `${serverUrl} ${orgId} ${userId}`.replace(
    /[^a-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}`,
  );
}

function getLocations(key: PartitionKey) {
  const partitionId = getPartitionId(key);
  return {
    secretKey: `key.${partitionId}`,
    workStoreId: `work.${partitionId}`,
    mirrorStoreId: `mirror.${partitionId}`,
    cacheStoreId: `cache.${partitionId}`,
    photoDirectory: `users/${partitionId}/photos`,
    downloadDirectory: `users/${partitionId}/downloads`,
  };
}

function deleteFiles(files: DocumentFiles, directory: string): void {
  for (const name of files.listFileNames(directory)) files.deleteFile(`${directory}/${name}`);
}

export function hasPartition(adapters: StorageAdapters, key: PartitionKey): boolean {
  const { workStoreId, mirrorStoreId } = getLocations(key);
  return [workStoreId, mirrorStoreId].some((id) => adapters.keyValueStorage.hasStore(id));
}

function openWorkStore(adapters: StorageAdapters, key: PartitionKey, encryptionKey: string) {
  const { workStoreId, mirrorStoreId } = getLocations(key);
  const openReplica = (id: string) => adapters.keyValueStorage.openStore(id, encryptionKey);
  return openMirroredStore(openReplica(workStoreId), openReplica(mirrorStoreId), adapters.errorLog);
}

/** Rejects when the user's own work is unreadable. An unreadable cache is replaced. */
export async function openPartition(
  adapters: StorageAdapters,
  key: PartitionKey,
): Promise<Partition> {
  const { keyValueStorage, documentFiles } = adapters;
  const { secretKey, workStoreId, cacheStoreId, photoDirectory, downloadDirectory } =
    getLocations(key);
  const encryptionKey = await loadEncryptionKey(adapters, secretKey, workStoreId);
  const workStore = openWorkStore(adapters, key, encryptionKey);
  const work = openWorkDatabase(workStore, documentFiles, photoDirectory);
  const openCache = () =>
    openCacheDatabase(
      keyValueStorage.openStore(cacheStoreId, encryptionKey),
      key.userId,
      adapters.appVersion,
    );
  try {
    return { work, cache: openCache(), downloadDirectory };
  } catch (error) {
    adapters.errorLog.logError('cache_replaced', error);
    keyValueStorage.deleteStore(cacheStoreId);
    return { work, cache: openCache(), downloadDirectory };
  }
}

export function deleteCache(adapters: StorageAdapters, key: PartitionKey): void {
  const { cacheStoreId, downloadDirectory } = getLocations(key);
  adapters.keyValueStorage.deleteStore(cacheStoreId);
  deleteFiles(adapters.documentFiles, downloadDirectory);
}

/** Throws when `store` is unreadable as a whole. */
function deleteDamagedRecords(store: KeyValueStore, files: DocumentFiles, directory: string): void {
  try {
    openWorkDatabase(store, files, directory);
  } catch (error) {
    if (!(error instanceof UnreadableRecordError)) throw error;
    store.deleteKey(error.key);
    deleteDamagedRecords(store, files, directory);
  }
}

/**
 * Deletes the damaged records alone where the rest can be read, and else the whole partition.
 * Resolves to whether it deleted the whole. Rejects, and keeps the partition, on any error that does
 * not show it to be unreadable.
 */
export async function resetPartition(
  adapters: StorageAdapters,
  key: PartitionKey,
): Promise<boolean> {
  const { keyValueStorage, documentFiles, secretStorage } = adapters;
  const { secretKey, workStoreId, mirrorStoreId, photoDirectory } = getLocations(key);
  // Rejects while the whole secure store fails, which does not show that the key is lost.
  await secretStorage.setSecret(PROBE_KEY, PROBE_KEY);
  await secretStorage.deleteSecret(PROBE_KEY);
  let encryptionKey: string | undefined;
  try {
    encryptionKey = await loadEncryptionKey(adapters, secretKey, workStoreId);
    const workStore = openWorkStore(adapters, key, encryptionKey);
    deleteDamagedRecords(workStore, documentFiles, photoDirectory);
    return false;
  } catch (error) {
    if (!(error instanceof StorageError && error.code === 'unreadable')) throw error;
    deleteCache(adapters, key);
    keyValueStorage.deleteStore(mirrorStoreId);
    keyValueStorage.deleteStore(workStoreId);
    deleteFiles(documentFiles, photoDirectory);
    // A readable key stays: MMKV keeps the emptied file of an open store, which needs it.
    if (encryptionKey === undefined) await secretStorage.deleteSecret(secretKey);
    return true;
  }
}
