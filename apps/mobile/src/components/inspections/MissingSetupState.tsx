import { SYNC_STRINGS } from '../../constants/strings/sync';
import { useSync } from '../../hooks';
import { EmptyState } from '../common/EmptyState';

/** The empty state for sites, areas or templates that an admin has yet to add. */
export function MissingSetupState({ message }: { message: string }) {
  const syncNow = useSync((state) => state.syncNow);
  const isSyncing = useSync((state) => state.isSyncing);
  return (
    <EmptyState
      illustration="building"
      message={message}
      action={{
        icon: 'sync',
        label: SYNC_STRINGS.syncNow,
        isLoading: isSyncing,
        onPress: () => void syncNow(),
      }}
    />
  );
}
