import { type KeyAdapters, loadEncryptionKey } from './encryptionKeys';
import { createRecordStore } from './recordStore';

const STORE_ID = 'device';
const SECRET_KEY = 'key.device';

/** How much unsent work a user had on this phone when their session ended. */
export interface RetainedWork {
  partitionId: string;
  userName: string;
  draftCount: number;
  pendingCount: number;
}

/** The one store that all users of a phone share. It holds names and counts, and no record's text. */
export function createRetainedWorkIndex(adapters: KeyAdapters) {
  const { keyValueStorage, secretStorage } = adapters;

  async function openTable() {
    // The entries are derived data, so a store whose key is lost is replaced.
    if ((await secretStorage.getSecret(SECRET_KEY)) === null) keyValueStorage.deleteStore(STORE_ID);
    const encryptionKey = await loadEncryptionKey(adapters, SECRET_KEY, STORE_ID);
    const store = keyValueStorage.openStore(STORE_ID, encryptionKey);
    return createRecordStore(store, () => undefined).openTable<RetainedWork>('retainedWork');
  }

  return {
    async loadEntries(): Promise<RetainedWork[]> {
      return keyValueStorage.hasStore(STORE_ID) ? (await openTable()).getRecords() : [];
    },

    /** An entry with no work deletes the stored one. */
    async saveEntry(entry: RetainedWork): Promise<void> {
      if (entry.draftCount + entry.pendingCount > 0) {
        (await openTable()).putRecord(entry.partitionId, entry);
      } else if (keyValueStorage.hasStore(STORE_ID)) {
        (await openTable()).deleteRecord(entry.partitionId);
      }
    },
  };
}
