import { ConfirmDialog, UnsentWorkList, useSnackbar } from '../../components';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { UNSENT_WORK_STRINGS } from '../../constants/strings/unsentWork';
import { useSession, useUnsentWork } from '../../hooks';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const showSnackbar = useSnackbar();
  const signOut = useSession((state) => state.signOut);
  const unsentWork = useUnsentWork();
  const hasUnsentWork = unsentWork.entries.length > 0;

  async function confirmSignOut() {
    onClose();
    const result = await signOut();
    if (!result.ok) showSnackbar({ tone: 'error', message: SYNC_STRINGS.signOutFailed });
  }

  return (
    <ConfirmDialog
      title={
        hasUnsentWork
          ? UNSENT_WORK_STRINGS.formatSignOutTitle(unsentWork)
          : SYNC_STRINGS.signOutTitle
      }
      message={hasUnsentWork ? UNSENT_WORK_STRINGS.signOutMessage : SYNC_STRINGS.signOutMessage}
      confirmLabel={SYNC_STRINGS.signOut}
      cancelLabel={SYNC_STRINGS.staySignedIn}
      isDestructive={hasUnsentWork}
      onConfirm={() => void confirmSignOut()}
      onCancel={onClose}
    >
      <UnsentWorkList entries={unsentWork.entries} />
    </ConfirmDialog>
  );
}
