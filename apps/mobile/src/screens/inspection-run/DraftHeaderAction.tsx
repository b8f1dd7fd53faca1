import { useState } from 'react';
import { ConfirmDialog, IconButton, useSnackbar } from '../../components';
import { SAVE_ERROR_STRINGS } from '../../constants/strings/common';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { useDrafts } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

/** "Change template" until something is entered, and "Delete draft" from then on. */
export function DraftHeaderAction({ draftId, areaId }: { draftId: string; areaId: string }) {
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const hasEntries = useDrafts((state) => state.draftById.get(draftId)?.progress.hasEntries);
  const deleteDraft = useDrafts((state) => state.deleteDraft);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    const result = deleteDraft(draftId);
    if (result.ok) navigation.popTo('Home');
    else showSnackbar({ tone: 'error', message: SAVE_ERROR_STRINGS[result.errorCode] });
  }

  if (!hasEntries) {
    return (
      <IconButton
        icon="swap-horizontal"
        label={RUN_STRINGS.changeTemplate}
        onPress={() => navigation.navigate('ChangeTemplate', { draftId, areaId })}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={RUN_STRINGS.deleteDraft}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={RUN_STRINGS.deleteTitle}
          message={RUN_STRINGS.deleteMessage}
          confirmLabel={RUN_STRINGS.confirmDelete}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
