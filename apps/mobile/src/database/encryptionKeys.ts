import type { PlatformAdapters } from '../platform/adapters';
import { StorageError } from './storageError';

const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const KEY_LENGTH = 32;

export type KeyAdapters = Pick<
  PlatformAdapters,
  'keyValueStorage' | 'secretStorage' | 'getRandomBytes'
>;

/** Creates a key only if `storeId` is absent: another key would make that store unreadable. */
export async function loadEncryptionKey(
  adapters: KeyAdapters,
  secretKey: string,
  storeId: string,
): Promise<string> {
  const storedKey = await adapters.secretStorage.getSecret(secretKey).catch((cause: unknown) => {
    throw new StorageError('unreadable', 'the encryption key cannot be read', { cause });
  });
  if (storedKey !== null) return storedKey;
  if (adapters.keyValueStorage.hasStore(storeId)) {
    throw new StorageError('unreadable', 'the encryption key is missing');
  }
  const newKey = Array.from(adapters.getRandomBytes(KEY_LENGTH), (byte) =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join('');
  await adapters.secretStorage.setSecret(secretKey, newKey);
  return newKey;
}
