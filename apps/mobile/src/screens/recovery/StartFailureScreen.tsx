import { useState } from 'react';
import { Button, ConfirmDialog, useSnackbar } from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { RECOVERY_STRINGS, START_ERROR_STRINGS } from '../../constants/strings/recovery';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { useAppDependencies } from '../../hooks';
import type { StartErrorCode } from '../../store/sessionState';
import { RecoveryLayout } from './RecoveryLayout';

/** Offers a reset only for unreadable storage. After any other failure the work is intact. */
export function StartFailureScreen({ errorCode }: { errorCode: StartErrorCode }) {
  const { sessionStore } = useAppDependencies();
  const showSnackbar = useSnackbar();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function retryStorage() {
    await sessionStore.getState().retryStorage();
    if (sessionStore.getState().phase === 'start_failed') {
      showSnackbar({ tone: 'error', message: RECOVERY_STRINGS.retryFailed });
    }
  }

  async function resetStorage() {
    setIsConfirmingReset(false);
    const result = await sessionStore.getState().resetStorage();
    if (!result.ok) showSnackbar({ tone: 'error', message: RECOVERY_STRINGS.resetFailed });
  }

  async function signOut() {
    const result = await sessionStore.getState().signOut();
    if (!result.ok) showSnackbar({ tone: 'error', message: SYNC_STRINGS.signOutFailed });
  }

  return (
    <RecoveryLayout {...START_ERROR_STRINGS[errorCode]}>
      <Button label={COMMON_STRINGS.tryAgain} onPress={() => void retryStorage()} />
      {errorCode === 'unreadable' ? (
        <Button
          variant="text"
          tone="error"
          label={RECOVERY_STRINGS.reset}
          onPress={() => setIsConfirmingReset(true)}
        />
      ) : (
        <Button variant="text" label={SYNC_STRINGS.signOut} onPress={() => void signOut()} />
      )}
      {isConfirmingReset && (
        <ConfirmDialog
          isDestructive
          title={RECOVERY_STRINGS.resetTitle}
          message={RECOVERY_STRINGS.resetMessage}
          confirmLabel={RECOVERY_STRINGS.confirmReset}
          onConfirm={() => void resetStorage()}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </RecoveryLayout>
  );
}
