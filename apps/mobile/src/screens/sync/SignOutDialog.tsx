import { AppText, ConfirmDialog, ListRow, useSnackbar } from '../../components';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { useSession } from '../../hooks';
import type { PendingRecord } from '../../store/state';

const MAX_NAMED_RECORD_COUNT = 20;

interface SignOutDialogProps {
  pendingRecords: readonly PendingRecord[];
  onClose: () => void;
}

export function SignOutDialog({ pendingRecords, onClose }: SignOutDialogProps) {
  const showSnackbar = useSnackbar();
  const signOut = useSession((state) => state.signOut);
  const hasPendingRecords = pendingRecords.length > 0;
  const unnamedCount = pendingRecords.length - MAX_NAMED_RECORD_COUNT;

  async function confirmSignOut() {
    onClose();
    const result = await signOut();
    if (!result.ok) showSnackbar({ tone: 'error', message: SYNC_STRINGS.signOutFailed });
  }

  return (
    <ConfirmDialog
      title={
        hasPendingRecords
          ? SYNC_STRINGS.formatUnsyncedTitle(pendingRecords.length)
          : SYNC_STRINGS.signOutTitle
      }
      message={
        hasPendingRecords ? SYNC_STRINGS.signOutUnsyncedMessage : SYNC_STRINGS.signOutMessage
      }
      confirmLabel={SYNC_STRINGS.signOut}
      cancelLabel={SYNC_STRINGS.staySignedIn}
      isDestructive={hasPendingRecords}
      onConfirm={() => void confirmSignOut()}
      onCancel={onClose}
    >
      {pendingRecords.slice(0, MAX_NAMED_RECORD_COUNT).map((record) => (
        <ListRow
          key={record.id}
          title={record.name}
          subtitle={SYNC_STRINGS.entity[record.entity]}
        />
      ))}
      {unnamedCount > 0 && <AppText>{SYNC_STRINGS.formatMoreCount(unnamedCount)}</AppText>}
    </ConfirmDialog>
  );
}
