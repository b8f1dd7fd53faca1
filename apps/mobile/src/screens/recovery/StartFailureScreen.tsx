import { useState } from 'react';
import { Button, ConfirmDialog, useDiagnosticsSharing, useSnackbar } from '../../components';
import { useAppDependencies, useI18n } from '../../hooks';
import type { StartErrorCode } from '../../store/sessionState';
import { RecoveryLayout } from './RecoveryLayout';

/** Offers a reset only for unreadable storage. After any other failure the work is intact. */
export function StartFailureScreen({ errorCode }: { errorCode: StartErrorCode }) {
  const { t } = useI18n();
  const { sessionStore } = useAppDependencies();
  const shareDiagnostics = useDiagnosticsSharing();
  const showSnackbar = useSnackbar();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  async function retryStorage() {
    await sessionStore.getState().retryStorage();
    if (sessionStore.getState().phase === 'start_failed') {
      showSnackbar({ tone: 'error', message: t('phone.recovery.retryFailed') });
    }
  }

  async function resetStorage() {
    setIsConfirmingReset(false);
    const result = await sessionStore.getState().resetStorage();
    if (!result.ok) showSnackbar({ tone: 'error', message: t('phone.recovery.resetFailed') });
  }

  async function signOut() {
    setIsConfirmingSignOut(false);
    const result = await sessionStore.getState().signOut();
    if (!result.ok) showSnackbar({ tone: 'error', message: t('phone.sync.signOutFailed') });
  }

  return (
    <RecoveryLayout
      title={t(`phone.recovery.startErrors.${errorCode}.title`)}
      message={t(`phone.recovery.startErrors.${errorCode}.message`)}
    >
      <Button label={t('phone.actions.tryAgain')} onPress={() => void retryStorage()} />
      {errorCode === 'unreadable' ? (
        <Button
          variant="text"
          tone="error"
          label={t('phone.recovery.reset')}
          onPress={() => setIsConfirmingReset(true)}
        />
      ) : (
        <Button
          variant="text"
          label={t('phone.sync.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      )}
      <Button variant="text" label={t('phone.diagnostics.share')} onPress={shareDiagnostics} />
      {isConfirmingReset && (
        <ConfirmDialog
          isDestructive
          title={t('phone.recovery.resetTitle')}
          message={t('phone.recovery.resetMessage')}
          confirmLabel={t('phone.recovery.confirmReset')}
          onConfirm={() => void resetStorage()}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
      {isConfirmingSignOut && (
        <ConfirmDialog
          isDestructive
          title={t('phone.sync.signOutTitle')}
          message={t('phone.recovery.signOutMessage')}
          confirmLabel={t('phone.sync.signOut')}
          cancelLabel={t('phone.sync.staySignedIn')}
          onConfirm={() => void signOut()}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </RecoveryLayout>
  );
}
