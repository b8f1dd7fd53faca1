import { createHash } from 'node:crypto';
import type {
  DocumentFiles,
  KeyValueStorage,
  SecretStorage,
} from '../../apps/mobile/src/platform/storage';

const UNDO_LOG_LENGTH = 200;

export interface MemoryStore {
  encryptionKey: string;
  values: Map<string, string>;
  /** The key and the previous value of each recent write, oldest first. */
  undoLog?: [string, string | undefined][];
}

function recordUndo(store: MemoryStore, key: string) {
  store.undoLog ??= [];
  if (store.undoLog.push([key, store.values.get(key)]) > UNDO_LOG_LENGTH) store.undoLog.shift();
}

/** What a phone keeps when its process dies. */
export function createMemoryDisk() {
  return {
    stores: new Map<string, MemoryStore>(),
    secrets: new Map<string, string>(),
    /** By path relative to the documents directory. */
    files: new Map<string, Uint8Array>(),
    temporaryFiles: new Map<string, Uint8Array>(),
    temporaryFileCount: 0,
    documentsUri: 'file:///documents/',
    isFull: false,
    isKeychainLocked: false,
  };
}

export type MemoryDisk = ReturnType<typeof createMemoryDisk>;

export const hashBytes = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export function writeTemporaryFile(disk: MemoryDisk, bytes: Uint8Array) {
  const uri = `file:///cache/${++disk.temporaryFileCount}`;
  disk.temporaryFiles.set(uri, bytes);
  return uri;
}

export function readDocument(disk: MemoryDisk, uri: string) {
  const { documentsUri, files } = disk;
  const bytes = uri.startsWith(documentsUri) && files.get(uri.slice(documentsUri.length));
  if (!bytes) throw new Error(`no file at uri ${uri}`);
  return bytes;
}

/** `onWrite` is called with the key or path before each write, and may throw to prevent it. */
export function createMemoryStorage(
  disk: MemoryDisk,
  onWrite: (key: string, store?: MemoryStore) => void = () => {},
) {
  function allocateSpace(key: string, store?: MemoryStore) {
    onWrite(key, store);
    if (disk.isFull) throw new Error('ENOSPC: no space left on device');
  }

  function getSecrets() {
    if (disk.isKeychainLocked) throw new Error('the keychain is locked');
    return disk.secrets;
  }

  const keyValueStorage: KeyValueStorage = {
    hasStore: (storeId) => disk.stores.has(storeId),
    deleteStore(storeId) {
      onWrite(storeId);
      disk.stores.delete(storeId);
    },
    openStore(storeId, encryptionKey) {
      if (!disk.stores.has(storeId)) {
        allocateSpace(storeId);
        disk.stores.set(storeId, { encryptionKey, values: new Map() });
      }
      const store = disk.stores.get(storeId);
      const { values, encryptionKey: expectedKey } = store;
      if (encryptionKey !== expectedKey) throw new Error(`wrong encryptionKey for ${storeId}`);
      return {
        getString: (key) => values.get(key),
        listKeys: () => [...values.keys()],
        setString(key, value) {
          allocateSpace(key, store);
          recordUndo(store, key);
          values.set(key, value);
        },
        deleteKey(key) {
          onWrite(key, store);
          recordUndo(store, key);
          values.delete(key);
        },
      };
    },
  };

  const secretStorage: SecretStorage = {
    getSecret: async (key) => getSecrets().get(key) ?? null,
    async setSecret(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key ${key} has an invalid character`);
      onWrite(key);
      getSecrets().set(key, value);
    },
    async deleteSecret(key) {
      onWrite(key);
      getSecrets().delete(key);
    },
  };

  const documentFiles: DocumentFiles = {
    getFileUri: (relativePath) => disk.documentsUri + relativePath,
    getFreeByteCount: () => (disk.isFull ? 0 : Infinity),
    hasFile: (relativePath) => disk.files.has(relativePath),
    getFileByteCount: (relativePath) => disk.files.get(relativePath)?.length ?? 0,
    hashFile: async (relativePath) => hashBytes(disk.files.get(relativePath)),
    listFileNames: (directory) =>
      [...disk.files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    async importFile(temporaryUri, relativePath) {
      allocateSpace(relativePath);
      disk.files.set(relativePath, disk.temporaryFiles.get(temporaryUri));
      disk.temporaryFiles.delete(temporaryUri);
    },
    deleteFile(relativePath) {
      onWrite(relativePath);
      disk.files.delete(relativePath);
    },
  };

  return { keyValueStorage, secretStorage, documentFiles };
}

/** Returns every stored key and value, and every file's path. */
export function readDiskText({ stores, files }: MemoryDisk) {
  const entries = [...stores.values()].flatMap(({ values }) => [...values]);
  return [...entries.flat(), ...files.keys()].join('\n');
}
