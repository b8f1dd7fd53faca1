import { ConfirmDialog, UnsentWorkList } from '../../components';
import { AUTH_STRINGS } from '../../constants/strings/auth';
import { UNSENT_WORK_STRINGS } from '../../constants/strings/unsentWork';
import { useSetup, useUnsentWork } from '../../hooks';

/** Lists the signed-in user's work that another user's sign-in would leave unsent. */
export function SwitchUserDialog(handlers: { onConfirm: () => void; onCancel: () => void }) {
  const userName = useSetup((state) => state.currentUser.name);
  const { entries } = useUnsentWork();
  return (
    <ConfirmDialog
      {...handlers}
      title={UNSENT_WORK_STRINGS.switchUserTitle}
      message={UNSENT_WORK_STRINGS.formatSwitchUserMessage(userName)}
      confirmLabel={AUTH_STRINGS.signIn}
    >
      <UnsentWorkList entries={entries} />
    </ConfirmDialog>
  );
}
