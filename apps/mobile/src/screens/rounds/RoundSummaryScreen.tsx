import {
  calculateMetrics,
  calculateTotals,
  formatScore,
  getAreaLabel,
  isVoided,
} from '@tallywalk/core';
import intersection from 'lodash/intersection.js';
import sortBy from 'lodash/sortBy.js';
import {
  AppText,
  Button,
  InspectionRow,
  joinDetails,
  ListRow,
  MetricTiles,
  Notice,
  RepeatedTapBlocker,
  Screen,
  SectionHeading,
} from '../../components';
import { useDue, useHasSite, useI18n, useInspections, useSetup, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { HomeSection } from '../home/HomeSection';
import { DueRow } from './DueRow';
import { useRoundNavigation } from './useRoundNavigation';

export function RoundSummaryScreen({ navigation, route }: ScreenProps<'RoundSummary'>) {
  const { t, formatNumber } = useI18n();
  const { scheduleId, siteId, inspectionIds, skippedAreaIds } = route.params;
  const runRoundAction = useRoundNavigation();
  const { siteById, scheduleById, areaById } = useSetup((state) => state);
  const hasSite = useHasSite(siteId);
  const getSummary = useInspections((state) => state.getSummary);
  const getSiteWork = useDue((state) => state.getSiteWork);
  const work = getSiteWork(siteId, useToday()).find(({ schedule }) => schedule.id === scheduleId);
  const inspections = inspectionIds
    .flatMap((id) => getSummary(id) ?? [])
    .filter((entry) => !isVoided(entry));
  const totals = calculateTotals(inspections);
  const { averageScore } = calculateMetrics(totals);

  return (
    <>
      <Screen
        title={t('phone.rounds.summary.title')}
        subtitle={joinDetails(siteById.get(siteId)?.name, scheduleById.get(scheduleId)?.name)}
        actions={
          <Button
            label={t('phone.inspectionDetail.home')}
            onPress={() => navigation.popTo('Home')}
          />
        }
      >
        {work?.dueCount === 0 && (
          <Notice
            tone="success"
            icon="check-circle-outline"
            title={t('phone.rounds.summary.complete')}
          />
        )}
        {!hasSite && <Notice tone="warning" message={t('phone.access.formerSiteRound')} />}
        {inspectionIds.length === 0 && (
          <AppText color="mutedText">{t('phone.rounds.summary.empty')}</AppText>
        )}
        {averageScore !== null && (
          <MetricTiles
            tiles={[
              { label: t('phone.reports.inspections'), metric: formatNumber(inspections.length) },
              { label: t('phone.reports.averageScore'), metric: formatScore(averageScore) },
              {
                label: t('phone.rounds.summary.failed'),
                metric: formatNumber(inspections.length - totals.passedCount),
              },
            ]}
          />
        )}
        {work && work.dueCount > 0 && (
          <>
            <SectionHeading title={t('phone.rounds.summary.stillDue')} />
            <DueRow work={work} />
            <HomeSection
              title={t('phone.rounds.sections.skipped')}
              entries={intersection(skippedAreaIds, work.getDueAreaIds()).flatMap(
                (id) => areaById.get(id) ?? [],
              )}
              renderRow={(area) => (
                <ListRow
                  key={area.id}
                  icon="debug-step-over"
                  title={getAreaLabel(area)}
                  subtitle={area.groupName ?? undefined}
                  onPress={() => runRoundAction((state) => state.startRound(work, area.id))}
                />
              )}
            />
          </>
        )}
        <HomeSection
          title={t('phone.rounds.summary.inspected')}
          entries={sortBy(inspections, 'passed')}
          initialRowCount={20}
          renderRow={(inspection) => (
            <InspectionRow
              key={inspection.id}
              inspection={inspection}
              showsSyncedStatus
              hidesSite
            />
          )}
        />
      </Screen>
      <RepeatedTapBlocker />
    </>
  );
}
