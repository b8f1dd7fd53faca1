import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  HeroScreen,
  InspectionRow,
  MissingSetupState,
} from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { HOME_STRINGS } from '../../constants/strings/home';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import {
  useCanStartInspection,
  useInspections,
  useSetup,
  useSync,
  useWorkOrders,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { WorkOrderRow } from '../work-orders/WorkOrderRow';
import { ClockNotice } from './ClockNotice';
import { FormDraftSection } from './FormDraftSection';
import { HomeHero } from './HomeHero';
import { HomeSection } from './HomeSection';
import { InspectionShortcuts } from './InspectionShortcuts';
import { WriteConflictNotices } from './WriteConflictNotices';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const canStartInspection = useCanStartInspection();
  const hasSites = useSetup((state) => state.searchSites('').length > 0);
  const openWorkOrders = useWorkOrders((state) => state.myOpenWorkOrders);
  const recentInspections = useInspections((state) => state.recentInspections);
  const isDownloadComplete = useSync((state) => state.isDownloadComplete);
  const getEmptyText = (text: string) => (isDownloadComplete ? text : COMMON_STRINGS.notDownloaded);

  return (
    <HeroScreen
      hero={<HomeHero />}
      actions={
        canStartInspection && (
          <Button
            icon="plus"
            label={HOME_STRINGS.newInspection}
            onPress={() => navigation.navigate('NewInspection')}
          />
        )
      }
    >
      <ClockNotice />
      <ButtonRow>
        <Button
          variant="tonal"
          icon="chart-bar"
          label={HOME_STRINGS.reports}
          onPress={() => navigation.navigate('Reports')}
        />
        <Button
          variant="tonal"
          icon="wrench-outline"
          label={HOME_STRINGS.workOrders}
          onPress={() => navigation.navigate('WorkOrders')}
        />
      </ButtonRow>
      <FormDraftSection />
      {canStartInspection && <InspectionShortcuts />}
      <WriteConflictNotices />
      <HomeSection
        title={HOME_STRINGS.openWorkOrders}
        entries={openWorkOrders}
        initialRowCount={canStartInspection ? 3 : 10}
        renderRow={(workOrder) => <WorkOrderRow key={workOrder.id} workOrder={workOrder} />}
        emptyState={
          hasSites && (
            <AppText color="mutedText">{getEmptyText(HOME_STRINGS.noOpenWorkOrders)}</AppText>
          )
        }
      />
      <HomeSection
        title={HOME_STRINGS.recentInspections}
        entries={recentInspections}
        initialRowCount={5}
        renderRow={(inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} showsSyncedStatus />
        )}
        emptyState={
          hasSites && (
            <EmptyState
              illustration="clipboard"
              message={getEmptyText(
                canStartInspection ? HOME_STRINGS.noInspections : HOME_STRINGS.noInspectionsToRead,
              )}
            />
          )
        }
      />
      {!hasSites && <MissingSetupState message={INSPECTION_STRINGS.noSites} />}
    </HeroScreen>
  );
}
