import { ConfirmDialog, formatUnsentCounts, UnsentWorkList, useSnackbar } from '../../components';
import { useI18n, useSession, useUnsentWork } from '../../hooks';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const showSnackbar = useSnackbar();
  const signOut = useSession((state) => state.signOut);
  const unsentWork = useUnsentWork();
  const hasUnsentWork = unsentWork.entries.length > 0;

  async function confirmSignOut() {
    onClose();
    const result = await signOut();
    if (!result.ok) showSnackbar({ tone: 'error', message: t('phone.sync.signOutFailed') });
  }

  return (
    <ConfirmDialog
      title={
        hasUnsentWork
          ? t('phone.unsentWork.signOutTitle', { counts: formatUnsentCounts(i18n, unsentWork) })
          : t('phone.sync.signOutTitle')
      }
      message={
        hasUnsentWork ? t('phone.unsentWork.signOutMessage') : t('phone.sync.signOutMessage')
      }
      confirmLabel={t('phone.sync.signOut')}
      cancelLabel={t('phone.sync.staySignedIn')}
      isDestructive={hasUnsentWork}
      onConfirm={() => void confirmSignOut()}
      onCancel={onClose}
    >
      <UnsentWorkList entries={unsentWork.entries} />
    </ConfirmDialog>
  );
}
