import { useState } from 'react';
import { ConfirmDialog, IconButton, useSnackbar } from '../../components';
import { useDrafts, useI18n } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { InspectionTarget } from '../../store/draftsState';
import type { RoundStep } from '../../store/roundsState';
import { RoundMenu } from '../rounds/RoundMenu';

interface DraftHeaderActionProps {
  draftId: string;
  target: InspectionTarget;
  roundStep: RoundStep | null;
}

/** A round's menu. Otherwise "Change template" until something is entered, and "Delete draft" from then on. */
export function DraftHeaderAction({ draftId, target, roundStep }: DraftHeaderActionProps) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const hasEntries = useDrafts((state) => state.draftById.get(draftId)?.progress.hasEntries);
  const deleteDraft = useDrafts((state) => state.deleteDraft);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    const result = deleteDraft(draftId);
    if (result.ok) navigation.popTo('Home');
    else showSnackbar({ tone: 'error', message: t(`phone.saveErrors.${result.errorCode}`) });
  }

  if (!hasEntries && !roundStep) {
    return (
      <IconButton
        icon="swap-horizontal"
        label={t('phone.inspectionRun.changeTemplate')}
        onPress={() => navigation.navigate('ChangeTemplate', { draftId, areaId: target.areaId })}
      />
    );
  }
  return (
    <>
      {roundStep ? (
        <RoundMenu
          target={target}
          step={roundStep}
          onDeleteDraft={hasEntries ? () => setIsConfirming(true) : undefined}
        />
      ) : (
        <IconButton
          icon="trash-can-outline"
          label={t('phone.inspectionRun.deleteDraft')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('phone.inspectionRun.deleteTitle')}
          message={t('phone.inspectionRun.deleteMessage')}
          confirmLabel={t('phone.inspectionRun.confirmDelete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
