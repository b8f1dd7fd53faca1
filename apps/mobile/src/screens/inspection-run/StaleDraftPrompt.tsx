import { StaleDraftDialog, useDraftLauncher } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import type { Draft } from '../../store/draftsState';

/** For an old draft that a round or a door label has opened. */
export function StaleDraftPrompt({ draft }: { draft: Draft }) {
  const navigation = useAppNavigation();
  const { launchDraft } = useDraftLauncher();
  const keepDraft = () => navigation.setParams({ isStale: false });
  return (
    <StaleDraftDialog
      draft={draft}
      onContinue={keepDraft}
      onDismiss={keepDraft}
      onRestart={() => launchDraft((state) => state.restartDraft(draft.id))}
    />
  );
}
