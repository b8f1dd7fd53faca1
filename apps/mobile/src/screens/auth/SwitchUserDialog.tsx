import { ConfirmDialog, UnsentWorkList } from '../../components';
import { useI18n, useSetup, useUnsentWork } from '../../hooks';

/** Lists the signed-in user's work that another user's sign-in would leave unsent. */
export function SwitchUserDialog(handlers: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useI18n();
  const userName = useSetup((state) => state.currentUser.name);
  const { entries } = useUnsentWork();
  return (
    <ConfirmDialog
      {...handlers}
      title={t('phone.unsentWork.switchUserTitle')}
      message={t('phone.unsentWork.switchUserMessage', { userName })}
      confirmLabel={t('phone.auth.signIn')}
    >
      <UnsentWorkList entries={entries} />
    </ConfirmDialog>
  );
}
