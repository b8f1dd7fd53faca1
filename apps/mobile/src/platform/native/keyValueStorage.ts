import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../storage';

const ENCRYPTION_TYPE = 'AES-256';

export function createKeyValueStorage(): KeyValueStorage {
  const openStores = new Map<string, MMKV>();
  const clearedStoreIds = new Set<string>();

  return {
    hasStore: (storeId) => !clearedStoreIds.has(storeId) && existsMMKV(storeId),

    openStore(storeId, encryptionKey) {
      const store =
        openStores.get(storeId) ??
        createMMKV({
          id: storeId,
          encryptionKey,
          encryptionType: ENCRYPTION_TYPE,
          // By default MMKV discards the whole file after a checksum error.
          recoveryStrategy: 'recover-on-error',
        });
      openStores.set(storeId, store);
      if (clearedStoreIds.has(storeId)) store.encrypt(encryptionKey, ENCRYPTION_TYPE);
      clearedStoreIds.delete(storeId);
      return {
        getString: (key) => store.getString(key),
        setString: (key, value) => store.set(key, value),
        deleteKey(key) {
          // A deletion appends to the file, so it can fail on a full disk. `remove` does not throw.
          if (!store.remove(key) && store.contains(key))
            throw new Error(`failed to delete key ${key}`);
        },
        listKeys: () => store.getAllKeys(),
      };
    },

    deleteStore(storeId) {
      const store = openStores.get(storeId);
      if (!store) return void deleteMMKV(storeId);
      // deleteMMKV frees the native instance, which the library's AppState listeners go on calling.
      store.clearAll();
      clearedStoreIds.add(storeId);
    },
  };
}
