import {
  getRecentDateRange,
  type InspectionSummary,
  type SiteReport,
  type Translate,
} from '@tallywalk/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CardList, EmptyState, InspectionRow, Screen, SectionHeading } from '../../components';
import { useCurrentTime, useHasAnySite, useI18n, useReports } from '../../hooks';
import type { LocalReport } from '../../store/reportsState';
import { ReportFilters, type ReportPeriod } from './ReportFilters';
import { useStyles } from './reportsStyles';
import { ReportTotals } from './ReportTotals';
import { INITIAL_AREA_COUNT, SiteCard } from './SiteCard';

const DEFAULT_DAY_COUNT = 30;

type ReportRow = { key: string } & (
  | { type: 'heading' }
  | { type: 'site'; site: SiteReport }
  | { type: 'inspection'; inspection: InspectionSummary }
);

function createRows(t: Translate<'phone'>, { report, inspections }: LocalReport): ReportRow[] {
  if (inspections.length === 0) return [];
  return [
    { type: 'heading', key: t('phone.reports.bySite') },
    ...report.sites.map((site): ReportRow => ({ type: 'site', key: site.siteId, site })),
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
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [areaLimitBySiteId, setAreaLimitBySiteId] = useState<Record<string, number>>({});
  const { from, to } =
    typeof period === 'number' ? getRecentDateRange(period, nowMs, timeZone) : period;
  const localReport = useMemo(
    () => getReport({ from, to, templateId }),
    [getReport, from, to, templateId],
  );
  const rows = useMemo(() => createRows(t, localReport), [t, localReport]);
  const isComplete = localReport.coverage.type === 'complete';

  function renderRow({ item: row }: { item: ReportRow }) {
    if (row.type === 'heading') return <SectionHeading title={row.key} />;
    if (row.type === 'inspection') return <InspectionRow inspection={row.inspection} />;
    const isWorstSite = row.site === localReport.report.sites[0];
    return (
      <SiteCard
        site={row.site}
        isComplete={isComplete}
        areaLimit={areaLimitBySiteId[row.key] ?? (isWorstSite ? INITIAL_AREA_COUNT : 0)}
        onAreaLimitChange={(areaLimit) =>
          setAreaLimitBySiteId({ ...areaLimitBySiteId, [row.key]: areaLimit })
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
              filter={{ from, to, templateId }}
              onPeriodChange={setPeriod}
              onTemplateChange={setTemplateId}
            />
            <ReportTotals {...localReport} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="chart"
            message={isComplete ? t('phone.reports.empty') : t('phone.reports.emptyOnPhone')}
          />
        }
      />
    </Screen>
  );
}
