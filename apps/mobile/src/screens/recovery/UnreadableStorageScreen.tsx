import { useState } from 'react';
import { Button, ConfirmDialog, useSnackbar } from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { RECOVERY_STRINGS } from '../../constants/strings/recovery';
import { useAppDependencies } from '../../hooks';
import { RecoveryLayout } from './RecoveryLayout';

export function UnreadableStorageScreen() {
  const { sessionStore } = useAppDependencies();
  const showSnackbar = useSnackbar();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function retryStorage() {
    await sessionStore.getState().retryStorage();
    if (sessionStore.getState().phase === 'storage_unreadable') {
      showSnackbar({ tone: 'error', message: RECOVERY_STRINGS.retryFailed });
    }
  }

  async function resetStorage() {
    setIsConfirmingReset(false);
    const result = await sessionStore.getState().resetStorage();
    if (!result.ok) showSnackbar({ tone: 'error', message: RECOVERY_STRINGS.resetFailed });
  }

  return (
    <RecoveryLayout
      title={RECOVERY_STRINGS.unreadableTitle}
      message={RECOVERY_STRINGS.unreadableMessage}
    >
      <Button label={COMMON_STRINGS.tryAgain} onPress={() => void retryStorage()} />
      <Button
        variant="text"
        tone="error"
        label={RECOVERY_STRINGS.reset}
        onPress={() => setIsConfirmingReset(true)}
      />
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
