import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Button, useSnackbar } from '../../components';
import { useAdapters, useDrafts, useI18n, useUserStores } from '../../hooks';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { Draft, SubmitErrorCode } from '../../store/draftsState';
import type { RoundStep } from '../../store/roundsState';
import { useRoundNavigation } from '../rounds/useRoundNavigation';
import { FullMarksButton } from './FullMarksButton';
import { useStyles } from './inspectionRunStyles';
import { SubmitDialog } from './SubmitDialog';

interface RunActionsProps {
  draftId: string;
  roundStep: RoundStep | null;
  onShowItem: (itemIndex: number) => void;
}

export function RunActions({ draftId, roundStep, onShowItem }: RunActionsProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { roundTemplateId } = useRoute<ScreenProps<'InspectionRun'>['route']>().params;
  const showSnackbar = useSnackbar();
  const { haptics } = useAdapters();
  const { drafts, rounds } = useUserStores();
  const runRoundAction = useRoundNavigation();
  const hasFullMarksButton = useDrafts((state) => {
    const sections = state.draftById.get(draftId)?.progress.sections ?? [];
    return sections
      .map(({ bulkCounts }) => bulkCounts.full_marks)
      .some(({ applicableCount, undoableCount }) => applicableCount + undoableCount > 0);
  });
  const [draftToConfirm, setDraftToConfirm] = useState<Draft>();
  const hideErrorRef = useRef<() => void>(null);

  // The next entry makes a submit error obsolete.
  useEffect(
    () =>
      drafts.subscribe(() => {
        hideErrorRef.current?.();
        hideErrorRef.current = null;
      }),
    [drafts],
  );

  function showSubmitError(errorCode: SubmitErrorCode, itemIndex = 0) {
    hideErrorRef.current = showSnackbar({
      tone: 'error',
      message: t(`phone.inspectionRun.submitErrors.${errorCode}`, { itemNumber: itemIndex + 1 }),
    });
  }

  function requestConfirmation() {
    const { draftById, findSubmitProblem } = drafts.getState();
    const problem = findSubmitProblem(draftId);
    hideErrorRef.current?.();
    if (!problem) return setDraftToConfirm(draftById.get(draftId));
    showSubmitError(problem.errorCode, problem.itemIndex);
    if (problem.itemIndex !== undefined) onShowItem(problem.itemIndex);
  }

  function submitDraft(continuesRound: boolean) {
    setDraftToConfirm(undefined);
    if (!navigation.isFocused()) return;
    const result = (roundStep ? rounds : drafts).getState().submitDraft(draftId);
    if (!result.ok) return showSubmitError(result.errorCode);
    haptics.playSuccess();
    if (continuesRound && runRoundAction((state) => state.openNextArea())) return;
    navigation.replace('InspectionDetail', { inspectionId: draftId, roundTemplateId });
  }

  return (
    <>
      {hasFullMarksButton && <FullMarksButton draftId={draftId} />}
      <Button
        label={t('phone.inspectionRun.submit')}
        onPress={requestConfirmation}
        style={hasFullMarksButton && styles.submitButton}
      />
      {draftToConfirm?.progress.score && (
        <SubmitDialog
          draft={draftToConfirm}
          score={draftToConfirm.progress.score}
          roundStep={roundStep}
          onConfirm={submitDraft}
          onCancel={() => setDraftToConfirm(undefined)}
          onShowUnrated={() => {
            setDraftToConfirm(undefined);
            onShowItem(draftToConfirm.progress.firstUnratedIndex);
          }}
        />
      )}
    </>
  );
}
