import { useI18n, useSync } from '../../hooks';
import { EmptyState } from '../common/EmptyState';

/** The empty state for sites, areas or templates that an admin has yet to add. */
export function MissingSetupState({ message }: { message: string }) {
  const { t } = useI18n();
  const syncNow = useSync((state) => state.syncNow);
  const isSyncing = useSync((state) => state.isSyncing);
  return (
    <EmptyState
      illustration="building"
      message={message}
      action={{
        icon: 'sync',
        label: t('phone.sync.syncNow'),
        isLoading: isSyncing,
        onPress: () => void syncNow(),
      }}
    />
  );
}
