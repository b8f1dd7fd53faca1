import type { KeyValueStorage, SecretStorage } from '@tallywalk/mobile/src/platform/storage';
import type { PersistentMap } from './persistentMap';

function getString(map: PersistentMap, key: string): string | undefined {
  const value = map.getValue(key);
  return typeof value === 'string' ? value : undefined;
}

/** Stands in for MMKV, without its encryption. */
export function createKeyValueStorage(map: PersistentMap): KeyValueStorage {
  const getMarkerKey = (storeId: string) => `stores/${storeId}`;
  const getPrefix = (storeId: string) => `values/${storeId}/`;
  return {
    hasStore: (storeId) => map.getValue(getMarkerKey(storeId)) !== undefined,
    openStore(storeId) {
      const prefix = getPrefix(storeId);
      void map.setValue(getMarkerKey(storeId), '');
      return {
        getString: (key) => getString(map, prefix + key),
        setString: (key, value) => void map.setValue(prefix + key, value),
        deleteKey: (key) => void map.setValue(prefix + key, undefined),
        listKeys: () => map.listKeys(prefix),
      };
    },
    deleteStore(storeId) {
      const prefix = getPrefix(storeId);
      for (const key of map.listKeys(prefix)) void map.setValue(prefix + key, undefined);
      void map.setValue(getMarkerKey(storeId), undefined);
    },
  };
}

export function createSecretStorage(map: PersistentMap): SecretStorage {
  return {
    getSecret: async (key) => getString(map, `secrets/${key}`) ?? null,
    setSecret: (key, value) => map.setValue(`secrets/${key}`, value),
    deleteSecret: (key) => map.setValue(`secrets/${key}`, undefined),
  };
}
