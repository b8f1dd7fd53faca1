import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import {
  BannerOverlay,
  EmptyState,
  joinDetails,
  RepeatedTapBlocker,
  Screen,
} from '../../components';
import {
  useDrafts,
  useI18n,
  useIsKeyboardVisible,
  useLocationNames,
  useRoundStep,
  useSetup,
  useUserStores,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { Draft } from '../../store/draftsState';
import { PinnedBarTheme } from '../../theme';
import { SignatureDialogHost } from './answers/SignatureDialog';
import { DraftHeaderAction } from './DraftHeaderAction';
import { ItemList } from './ItemList';
import { selectItems, type ItemFilter } from './itemSelection';
import { RunActions } from './RunActions';
import { ScorePanel } from './ScorePanel';
import { StaleDraftPrompt } from './StaleDraftPrompt';

export function InspectionRunScreen({ navigation, route }: ScreenProps<'InspectionRun'>) {
  const { t } = useI18n();
  const { draftId, itemIndex, isStale, blocksRepeatedTap } = route.params;
  const { drafts } = useUserStores();
  // Only the template is subscribed to, so an entry renders neither the screen nor the list.
  const templateId = useDrafts((state) => state.draftById.get(draftId)?.template.id);
  const draft = drafts.getState().draftById.get(draftId);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => drafts.getState().discardDraftIfEmpty(draftId)),
    [navigation, drafts, draftId],
  );

  if (draft)
    return (
      <SignatureDialogHost>
        <DraftEditor
          key={`${draftId}/${templateId}`}
          initialDraft={draft}
          initialItemIndex={itemIndex}
        />
        {isStale && <StaleDraftPrompt draft={draft} />}
        {blocksRepeatedTap && <RepeatedTapBlocker />}
      </SignatureDialogHost>
    );
  return (
    <Screen title={t('phone.inspectionRun.title')}>
      <EmptyState illustration="clipboard" message={t('phone.inspectionRun.draftGone')} />
    </Screen>
  );
}

interface DraftEditorProps {
  initialDraft: Draft;
  initialItemIndex: number | undefined;
}

function DraftEditor({ initialDraft, initialItemIndex }: DraftEditorProps) {
  const { t } = useI18n();
  const { id: draftId, siteId, areaId, template } = initialDraft;
  const target = { siteId, areaId, templateId: template.id };
  const roundStep = useRoundStep(target);
  const { drafts } = useUserStores();
  const { siteName, areaName } = useLocationNames(initialDraft);
  const groupName = useSetup((state) => state.areaById.get(areaId)?.groupName);
  const isKeyboardVisible = useIsKeyboardVisible();
  // A new `listKey` mounts the list again, at the selection's `initialIndex`.
  const [{ listKey, selection }, setListState] = useState(() => ({
    listKey: 0,
    selection: selectItems(initialDraft, 'all', initialItemIndex),
  }));
  const [showsMissing, setShowsMissing] = useState(false);

  function applyFilter(filter: ItemFilter, itemIndex?: number) {
    const draft = drafts.getState().draftById.get(draftId);
    if (!draft) return;
    setListState({ listKey: listKey + 1, selection: selectItems(draft, filter, itemIndex) });
  }

  function showItem(itemIndex: number) {
    setShowsMissing(true);
    applyFilter('all', itemIndex);
  }

  return (
    <Screen
      title={areaName}
      subtitle={
        roundStep
          ? joinDetails(
              t('phone.rounds.position', {
                areaNumber: roundStep.areaNumber,
                areaCount: roundStep.areaCount,
              }),
              groupName,
              template.name,
            )
          : joinDetails(template.name, siteName)
      }
      headerAction={<DraftHeaderAction draftId={draftId} target={target} roundStep={roundStep} />}
      actions={
        !isKeyboardVisible && (
          <RunActions draftId={draftId} roundStep={roundStep} onShowItem={showItem} />
        )
      }
      hasBanner={false}
      isScrollable={false}
    >
      <PinnedBarTheme>
        <ScorePanel draftId={draftId} filter={selection.filter} onFilterChange={applyFilter} />
      </PinnedBarTheme>
      <BannerOverlay>
        {(bottomInset) =>
          selection.rows.length > 0 ? (
            <ItemList
              key={listKey}
              draft={initialDraft}
              selection={selection}
              showsMissing={showsMissing}
              bottomInset={bottomInset}
            />
          ) : (
            <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
              <EmptyState
                illustration="clipboard"
                message={
                  selection.filter === 'failing'
                    ? t('phone.inspectionRun.noFailingItems')
                    : t('phone.inspectionRun.noUnratedItems')
                }
                action={{
                  label: t('phone.inspectionRun.showAll'),
                  onPress: () => applyFilter('all'),
                }}
              />
            </ScrollView>
          )
        }
      </BannerOverlay>
    </Screen>
  );
}
