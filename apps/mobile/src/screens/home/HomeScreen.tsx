import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  HeroScreen,
  InspectionRow,
  MissingSetupState,
} from '../../components';
import {
  useCanStartInspection,
  useHasAnySite,
  useI18n,
  useInspections,
  usePermission,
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
import { NotificationPrompt } from './NotificationPrompt';
import { OverdueSection } from './OverdueSection';
import { WriteConflictNotices } from './WriteConflictNotices';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useI18n();
  const canStartInspection = useCanStartInspection();
  const isInspector = usePermission('runInspections');
  const hasSites = useSetup((state) => state.searchSites('').length > 0);
  const hasReports = useHasAnySite();
  // Someone who only receives work orders needs no site.
  const needsSites = !hasSites && (hasReports || canStartInspection);
  const openWorkOrders = useWorkOrders((state) => state.myOpenWorkOrders);
  const ordersToClose = useWorkOrders((state) => state.ordersToClose);
  const recentInspections = useInspections((state) => state.recentInspections);
  const isDownloadComplete = useSync((state) => state.isDownloadComplete);
  const getEmptyText = (text: string) =>
    isDownloadComplete ? text : t('phone.status.notDownloaded');

  return (
    <HeroScreen
      hero={<HomeHero />}
      actions={
        canStartInspection && (
          <Button
            icon="plus"
            label={t('phone.home.newInspection')}
            onPress={() => navigation.navigate('NewInspection')}
          />
        )
      }
    >
      <ClockNotice />
      <ButtonRow>
        {hasReports && (
          <Button
            variant="tonal"
            icon="chart-bar"
            label={t('phone.home.reports')}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        <Button
          variant="tonal"
          icon="wrench-outline"
          label={t('phone.home.workOrders')}
          onPress={() => navigation.navigate('WorkOrders')}
        />
      </ButtonRow>
      <OverdueSection />
      <FormDraftSection />
      {isInspector && <InspectionShortcuts />}
      <WriteConflictNotices />
      <NotificationPrompt />
      <HomeSection
        title={t('phone.home.openWorkOrders')}
        entries={openWorkOrders}
        initialRowCount={canStartInspection ? 3 : 10}
        renderRow={(workOrder) => <WorkOrderRow key={workOrder.id} workOrder={workOrder} />}
        emptyState={
          !needsSites && (
            <AppText color="mutedText">{getEmptyText(t('phone.home.noOpenWorkOrders'))}</AppText>
          )
        }
      />
      <HomeSection
        title={t('phone.workOrders.waitingToClose', { orderCount: ordersToClose.length })}
        entries={ordersToClose}
        renderRow={(workOrder) => <WorkOrderRow key={workOrder.id} workOrder={workOrder} />}
      />
      <HomeSection
        title={t('phone.home.recentInspections')}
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
                canStartInspection
                  ? t('phone.home.noInspections')
                  : t('phone.home.noInspectionsToRead'),
              )}
            />
          )
        }
      />
      {needsSites && <MissingSetupState message={t('phone.inspections.noSites')} />}
    </HeroScreen>
  );
}
