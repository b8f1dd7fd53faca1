import type { PlatformAdapters } from '../platform/adapters';
import { createOperationQueue } from '../platform/operationQueue';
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
  /** The counts are unknown, because the session has not ended with its partition open. */
  isUncounted?: true;
}

export const UNCOUNTED_WORK = { draftCount: 0, pendingCount: 0, isUncounted: true } as const;

/**
 * The one store that all users of a phone share. It holds names and counts, and no record's text.
 * Its methods run in order and never reject: it only informs, so it must not block a sign-in or sign-out.
 */
export function createRetainedWorkIndex(
  adapters: KeyAdapters & Pick<PlatformAdapters, 'errorLog'>,
) {
  const { keyValueStorage, secretStorage } = adapters;
  const runInSequence = createOperationQueue();

  async function openTable() {
    // The entries are derived data, so a store whose key is lost is replaced.
    if ((await secretStorage.getSecret(SECRET_KEY)) === null) keyValueStorage.deleteStore(STORE_ID);
    const encryptionKey = await loadEncryptionKey(adapters, SECRET_KEY, STORE_ID);
    const store = keyValueStorage.openStore(STORE_ID, encryptionKey);
    return createRecordStore(store, () => undefined).openTable<RetainedWork>('retainedWork');
  }

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    return runInSequence(operation).catch((error: unknown) => {
      adapters.errorLog.logError('retained_work_index_failed', error);
      return null;
    });
  }

  return {
    async loadEntries(): Promise<RetainedWork[]> {
      const entries = await runOperation(async () =>
        keyValueStorage.hasStore(STORE_ID) ? (await openTable()).getRecords() : [],
      );
      return entries ?? [];
    },

    /** An entry with no work deletes the stored one. */
    saveEntry: (entry: RetainedWork) =>
      runOperation(async () => {
        const table = await openTable();
        const hasWork = entry.isUncounted ?? entry.draftCount + entry.pendingCount > 0;
        if (hasWork) table.putRecord(entry.partitionId, entry);
        else table.deleteRecord(entry.partitionId);
      }),

    /** For a session of release 1.0, which saved no entry when it began. Its user's name is unknown. */
    ensureEntry: (partitionId: string) =>
      runOperation(async () => {
        const table = await openTable();
        if (table.getRecord(partitionId)) return;
        table.putRecord(partitionId, { partitionId, userName: '', ...UNCOUNTED_WORK });
      }),

    /** For after a reset, which deleted some of the partition's records or, with `isEmpty`, all. */
    discardCounts: (partitionId: string, isEmpty: boolean) =>
      runOperation(async () => {
        const table = await openTable();
        const entry = table.getRecord(partitionId);
        if (isEmpty) table.deleteRecord(partitionId);
        else if (entry) table.putRecord(partitionId, { ...entry, ...UNCOUNTED_WORK });
      }),
  };
}
