import { useSnackbar } from '../../components';
import { useI18n, useUserStores } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { createResetAction, listRunRoutes } from '../../navigation/stackActions';
import type { RoundResult, RoundsState } from '../../store/roundsState';

/** Returns a function that runs a round's action and shows what follows. It returns whether it did. */
export function useRoundNavigation() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { rounds } = useUserStores();
  const showSnackbar = useSnackbar();

  return function runRoundAction(runAction: (state: RoundsState) => RoundResult): boolean {
    // The second tap of a double tap arrives after the first has navigated.
    if (!navigation.isFocused()) return false;
    const result = runAction(rounds.getState());
    const state = navigation.getState();
    if (!result.ok) {
      const message = t(`phone.inspections.startErrors.${result.errorCode}`);
      showSnackbar({ tone: 'error', message });
    } else if ('draftId' in result) {
      const { draftId, isStale } = result;
      const runRoutes = listRunRoutes(state);
      // Removing a draft's screen would discard the draft while it is empty.
      const key = runRoutes.find((route) => route.draftId === draftId)?.key;
      const params = { draftId, isStale, blocksRepeatedTap: runRoutes.length > 0 };
      navigation.dispatch(createResetAction(state, { key, name: 'InspectionRun', params }));
    } else if (result.outcome.inspectionIds.length + result.outcome.skippedAreaIds.length > 0) {
      navigation.dispatch(
        createResetAction(state, { name: 'RoundSummary', params: result.outcome }),
      );
    } else {
      navigation.popTo('Home');
    }
    return result.ok;
  };
}
