import type { PlatformAdapters } from '../platform/adapters';
import type { DocumentFiles, KeyValueStore } from '../platform/storage';
import { type CacheDatabase, openCacheDatabase } from './cacheDatabase';
import { UnreadableRecordError } from './recordStore';
import { openWorkDatabase, type WorkDatabase } from './workDatabase';

const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const KEY_LENGTH = 32;
const PROBE_KEY = 'probe';

type StorageAdapters = Pick<
  PlatformAdapters,
  'keyValueStorage' | 'secretStorage' | 'documentFiles' | 'getRandomBytes'
>;

/** Identifies one user's data on the phone. */
export interface PartitionKey {
  serverUrl: string;
  orgId: string;
  userId: string;
}

export interface Partition {
  work: WorkDatabase;
  cache: CacheDatabase;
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
    cacheStoreId: `cache.${partitionId}`,
    photoDirectory: `users/${partitionId}/photos`,
    downloadDirectory: `users/${partitionId}/downloads`,
  };
}

function deleteFiles(files: DocumentFiles, directory: string): void {
  for (const name of files.listFileNames(directory)) files.deleteFile(`${directory}/${name}`);
}

export function hasPartition(adapters: StorageAdapters, key: PartitionKey): boolean {
  return adapters.keyValueStorage.hasStore(getLocations(key).workStoreId);
}

/** Creates a key only for a new partition: another key would make the stored work unreadable. */
async function loadEncryptionKey(adapters: StorageAdapters, key: PartitionKey): Promise<string> {
  const { secretKey } = getLocations(key);
  const storedKey = await adapters.secretStorage.getSecret(secretKey);
  if (storedKey !== null) return storedKey;
  if (hasPartition(adapters, key))
    throw new Error('the encryption key of the partition is missing');
  const newKey = Array.from(adapters.getRandomBytes(KEY_LENGTH), (byte) =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join('');
  await adapters.secretStorage.setSecret(secretKey, newKey);
  return newKey;
}

/** Rejects when the user's own work is unreadable. An unreadable cache is replaced. */
export async function openPartition(
  adapters: StorageAdapters,
  key: PartitionKey,
): Promise<Partition> {
  const { keyValueStorage, documentFiles } = adapters;
  const { workStoreId, cacheStoreId, photoDirectory, downloadDirectory } = getLocations(key);
  const encryptionKey = await loadEncryptionKey(adapters, key);
  const workStore = keyValueStorage.openStore(workStoreId, encryptionKey);
  const work = openWorkDatabase(workStore, documentFiles, photoDirectory);
  const openCache = () =>
    openCacheDatabase(keyValueStorage.openStore(cacheStoreId, encryptionKey), key.userId);
  try {
    return { work, cache: openCache(), downloadDirectory };
  } catch {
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

/** Deletes the damaged records alone where the rest can be read, and else the whole partition. */
export async function resetPartition(adapters: StorageAdapters, key: PartitionKey): Promise<void> {
  const { keyValueStorage, documentFiles, secretStorage } = adapters;
  const { secretKey, workStoreId, photoDirectory } = getLocations(key);
  // Rejects while the whole secure store fails, which does not show that the key is lost.
  await secretStorage.setSecret(PROBE_KEY, PROBE_KEY);
  await secretStorage.deleteSecret(PROBE_KEY);
  let encryptionKey: string | undefined;
  try {
    encryptionKey = await loadEncryptionKey(adapters, key);
    const workStore = keyValueStorage.openStore(workStoreId, encryptionKey);
    deleteDamagedRecords(workStore, documentFiles, photoDirectory);
  } catch {
    deleteCache(adapters, key);
    keyValueStorage.deleteStore(workStoreId);
    deleteFiles(documentFiles, photoDirectory);
    // A readable key stays: MMKV keeps the emptied file of an open store, which needs it.
    if (encryptionKey === undefined) await secretStorage.deleteSecret(secretKey);
  }
}
