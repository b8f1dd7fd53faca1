import {
  type AreaAverage,
  type DateRange,
  getCalendarDateRange,
  getRecentDateRange,
  type InspectionSummary,
  listLowestAreas,
  type SiteReport,
  type Translate,
} from '@tallywalk/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CardList, EmptyState, InspectionRow, Screen, SectionHeading } from '../../components';
import { useCurrentTime, useHasAnySite, useI18n, useReports } from '../../hooks';
import type { LocalReport } from '../../store/reportsState';
import { AreaRankingCard, type RankingKind } from './AreaRankingCard';
import { ReasonsCard } from './ReasonsCard';
import { ReportFilters, type ReportPeriod } from './ReportFilters';
import { useStyles } from './reportsStyles';
import { ReportTotals } from './ReportTotals';
import { SiteCard } from './SiteCard';

const DEFAULT_DAY_COUNT = 30;

type ReportRow = { key: string } & (
  | { type: 'heading' }
  | { type: 'empty' }
  | { type: 'reasons' }
  | { type: RankingKind; areas: readonly AreaAverage[] }
  | { type: 'site'; site: SiteReport }
  | { type: 'inspection'; inspection: InspectionSummary }
);

function getPeriodRange(period: ReportPeriod, nowMs: number, timeZone: string): DateRange {
  if (typeof period === 'number') return getRecentDateRange(period, nowMs, timeZone);
  return typeof period === 'string' ? getCalendarDateRange(period, nowMs, timeZone) : period;
}

function createRows(
  t: Translate<'phone'>,
  { report, reasons, inspections, skippedAreas }: LocalReport,
): ReportRow[] {
  const createRankingRows = (type: RankingKind, areas: readonly AreaAverage[]): ReportRow[] =>
    areas.length > 0
      ? [
          { type: 'heading', key: t(`common.areaRankings.${type}.title`) },
          { type, key: type, areas },
        ]
      : [];
  const skippedRows = createRankingRows('skipped', skippedAreas);
  if (inspections.length === 0) return [{ type: 'empty', key: 'empty' }, ...skippedRows];
  // The card of a single site without groups already ranks its areas.
  const needsRanking = report.sites.some(
    (site, index) => site.groups.length > 1 || (index > 0 && site.inspectionCount > 0),
  );
  const reasonRows: ReportRow[] = [
    { type: 'heading', key: t('phone.reports.reasons') },
    { type: 'reasons', key: 'reasons' },
  ];
  return [
    ...skippedRows,
    ...createRankingRows('lowest', needsRanking ? listLowestAreas(report) : []),
    { type: 'heading', key: t('phone.reports.bySite') },
    ...report.sites.map((site): ReportRow => ({ type: 'site', key: site.siteId, site })),
    ...(reasons.counts.length > 0 ? reasonRows : []),
    { type: 'heading', key: t('phone.reports.inspections') },
    ...inspections.map((inspection): ReportRow => ({
      type: 'inspection',
      key: inspection.id,
      inspection,
    })),
  ];
}

export function ReportsScreen() {
  const { t } = useI18n();
  const styles = useStyles();
  const { nowMs, timeZone } = useCurrentTime();
  const hasAnySite = useHasAnySite();
  const getReport = useReports((state) => state.getReport);
  const [period, setPeriod] = useState<ReportPeriod>(DEFAULT_DAY_COUNT);
  const [siteId, setSiteId] = useState<string | null>(null);
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [areaLimitByKey, setAreaLimitByKey] = useState<Record<string, number>>({});
  const { from, to } = getPeriodRange(period, nowMs, timeZone);
  const localReport = useMemo(
    () => getReport({ from, to, siteId, templateId }),
    [getReport, from, to, siteId, templateId],
  );
  const rows = useMemo(() => createRows(t, localReport), [t, localReport]);
  const isComplete = localReport.coverage.type === 'complete';

  function renderRow({ item: row }: { item: ReportRow }) {
    if (row.type === 'heading') return <SectionHeading title={row.key} />;
    if (row.type === 'inspection') return <InspectionRow inspection={row.inspection} />;
    if (row.type === 'reasons') return <ReasonsCard {...localReport.reasons} />;
    if (row.type === 'empty') {
      const message = isComplete ? t('phone.reports.empty') : t('phone.reports.emptyOnPhone');
      return <EmptyState illustration="chart" message={message} />;
    }
    if (row.type !== 'site') return <AreaRankingCard kind={row.type} areas={row.areas} />;
    return (
      <SiteCard
        site={row.site}
        coverage={localReport.scheduleCoverage?.sites.find((site) => site.siteId === row.key)}
        isComplete={isComplete}
        isInitiallyExpanded={row.site === localReport.report.sites[0]}
        areaLimitByKey={areaLimitByKey}
        onAreaLimitChange={(key, areaLimit) =>
          setAreaLimitByKey({ ...areaLimitByKey, [key]: areaLimit })
        }
      />
    );
  }

  if (!hasAnySite) {
    return (
      <Screen title={t('phone.reports.title')}>
        <EmptyState illustration="chart" message={t('phone.access.noSitesToReport')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('phone.reports.title')} isScrollable={false}>
      <CardList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReportFilters
              period={period}
              filter={{ from, to, siteId, templateId }}
              onPeriodChange={setPeriod}
              onSiteChange={setSiteId}
              onTemplateChange={setTemplateId}
            />
            <ReportTotals {...localReport} />
          </View>
        }
      />
    </Screen>
  );
}
