import type { RecordSyncState, UnsentWork } from '../store/syncState';
import { getUnsentWork } from '../store/unsentWork';
import { useDrafts, useFormDrafts, useSync, useUserStores } from './userStores';

export function useRecordSyncState(recordId: string): RecordSyncState {
  return useSync((state) => state.getRecordState(recordId));
}

export function useUnsentWork(): UnsentWork {
  // Subscribes to the stores that `getUnsentWork` reads.
  useSync((state) => state.getPendingRecords);
  useDrafts((state) => state.resumableDraftIds);
  useFormDrafts((state) => state.formDraftById);
  return getUnsentWork(useUserStores());
}
