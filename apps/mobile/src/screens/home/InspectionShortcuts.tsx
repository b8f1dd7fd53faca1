import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { joinDetails, ListRow, useDraftLauncher } from '../../components';
import {
  useCanStartInspection,
  useDue,
  useI18n,
  useInspections,
  useLocationNames,
  useSetup,
  useToday,
  useUserStores,
} from '../../hooks';
import type { Draft, InspectionTarget } from '../../store/draftsState';
import { DraftRow } from './DraftRow';
import { DueSection } from './DueSection';
import { HomeSection } from './HomeSection';

/** Subscribes only while Home is focused, so a rating on the run screen renders nothing here. */
function useResumableDrafts(): Draft[] {
  const { drafts } = useUserStores();
  const [{ resumableDraftIds, draftById }, setDraftsState] = useState(() => drafts.getState());
  useFocusEffect(
    useCallback(() => {
      setDraftsState(drafts.getState());
      return drafts.subscribe((state) => setDraftsState(state));
    }, [drafts]),
  );
  return resumableDraftIds.flatMap((draftId) => draftById.get(draftId) ?? []);
}

/**
 * The rows that open the run screen in one tap: "Continue", then Due or, with nothing due,
 * "Inspect again". A deactivated user can still submit a draft, so they get "Continue" only.
 */
export function InspectionShortcuts() {
  const { t } = useI18n();
  const canStartInspection = useCanStartInspection();
  const { launchDraft, staleDraftDialog } = useDraftLauncher();
  const resumableDrafts = useResumableDrafts();
  const getDueWork = useDue((state) => state.getDueWork);
  const dueWork = getDueWork(useToday());
  const targets = useInspections((state) => state.recentTargets).filter(
    ({ areaId, templateId }) =>
      !resumableDrafts.some((draft) => draft.areaId === areaId && draft.template.id === templateId),
  );

  const openTarget = (target: InspectionTarget) => launchDraft((state) => state.startDraft(target));

  return (
    <>
      <HomeSection
        title={t('phone.home.drafts')}
        entries={resumableDrafts}
        renderRow={(draft) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            onPress={() => openTarget({ ...draft, templateId: draft.template.id })}
          />
        )}
      />
      {canStartInspection && <DueSection dueWork={dueWork} />}
      <HomeSection
        title={t('phone.home.inspectAgain')}
        entries={canStartInspection && dueWork.length === 0 ? targets : []}
        renderRow={(target) => (
          <TargetRow
            key={`${target.areaId}/${target.templateId}`}
            target={target}
            onPress={() => openTarget(target)}
          />
        )}
      />
      {staleDraftDialog}
    </>
  );
}

function TargetRow({ target, onPress }: { target: InspectionTarget; onPress: () => void }) {
  const { t } = useI18n();
  const { siteName, areaName } = useLocationNames(target);
  const templateName = useSetup((state) => state.templateById.get(target.templateId)?.name);
  const subtitle = joinDetails(siteName, templateName);
  return (
    <ListRow
      icon="replay"
      title={areaName}
      subtitle={subtitle}
      accessibilityLabel={`${t('phone.home.inspectAgain')}: ${areaName}, ${subtitle}`}
      onPress={onPress}
    />
  );
}
