/** Synchronous string storage without transactions. Every method may throw. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  deleteKey(key: string): void;
  listKeys(): string[];
}

export interface KeyValueStorage {
  hasStore(storeId: string): boolean;
  /** Creates the store if it is absent. `encryptionKey` is 32 ASCII characters. */
  openStore(storeId: string, encryptionKey: string): KeyValueStore;
  deleteStore(storeId: string): void;
}

/**
 * The system keychain. Keys match `[A-Za-z0-9._-]+`, and a value holds about 2 KB.
 * `getSecret` resolves to `null` for an absent key and rejects when the keychain is unreadable.
 */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** Files under the documents directory, addressed by `/`-separated paths relative to it. */
export interface DocumentFiles {
  /** Moves a temporary file to `relativePath`, creating its parent directories. */
  importFile(temporaryUri: string, relativePath: string): Promise<void>;
  /** The URI is valid for this process only, because the documents directory can move. */
  getFileUri(relativePath: string): string;
  hasFile(relativePath: string): boolean;
  /** Returns 0 for an absent file. */
  getFileByteCount(relativePath: string): number;
  /** Resolves to the lower-case hexadecimal SHA-256 digest. */
  hashFile(relativePath: string): Promise<string>;
  /** Returns an empty array for an absent directory. */
  listFileNames(relativeDirectory: string): string[];
  /** Does nothing for an absent file. */
  deleteFile(relativePath: string): void;
  /** The free space on the volume that holds the files and the key-value stores. */
  getFreeByteCount(): number;
}
