import { useState } from 'react';
import { useI18n, useUserStores } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { createResetAction, listRunRoutes } from '../../navigation/stackActions';
import type { Draft, DraftsState, StartDraftResult } from '../../store/draftsState';
import { useSnackbar } from '../common/SnackbarProvider';
import { StaleDraftDialog } from './StaleDraftDialog';

/** Opens the draft that a store action yields. The caller renders `staleDraftDialog`. */
export function useDraftLauncher(roundTemplateId?: string) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { drafts } = useUserStores();
  const showSnackbar = useSnackbar();
  const [staleDraft, setStaleDraft] = useState<Draft>();

  const findRunRoute = () => listRunRoutes(navigation.getState())[0];

  /** Drops the pickers from the stack, so that Back leads from the run to Home. */
  function showDraft(draftId: string) {
    setStaleDraft(undefined);
    navigation.dispatch(
      createResetAction(navigation.getState(), {
        key: findRunRoute()?.key,
        name: 'InspectionRun',
        params: { draftId, roundTemplateId },
      }),
    );
  }

  function launchDraft(startDraft: (state: DraftsState) => StartDraftResult) {
    // The second tap of a double tap arrives after the first has navigated.
    if (!navigation.isFocused()) return;
    setStaleDraft(undefined);
    const result = startDraft(drafts.getState());
    if (!result.ok) {
      showSnackbar({
        tone: 'error',
        message: t(`phone.inspections.startErrors.${result.errorCode}`),
      });
    } else if (result.isStale) {
      setStaleDraft(drafts.getState().draftById.get(result.draftId));
    } else {
      showDraft(result.draftId);
    }
  }

  const staleDraftDialog = staleDraft && (
    <StaleDraftDialog
      draft={staleDraft}
      onContinue={() => showDraft(staleDraft.id)}
      onRestart={() => launchDraft((state) => state.restartDraft(staleDraft.id))}
      // After a change of template, the run below has no draft left to return to.
      onDismiss={() => (findRunRoute() ? showDraft(staleDraft.id) : setStaleDraft(undefined))}
    />
  );
  return { launchDraft, staleDraftDialog };
}
