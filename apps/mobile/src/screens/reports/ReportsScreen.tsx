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
import { ReasonsCard } from './ReasonsCard';
import { ReportFilters, type ReportPeriod } from './ReportFilters';
import { useStyles } from './reportsStyles';
import { ReportTotals } from './ReportTotals';
import { SiteCard } from './SiteCard';

const DEFAULT_DAY_COUNT = 30;

type ReportRow = { key: string } & (
  | { type: 'heading' }
  | { type: 'reasons' }
  | { type: 'site'; site: SiteReport }
  | { type: 'inspection'; inspection: InspectionSummary }
);

function createRows(
  t: Translate<'phone'>,
  { report, reasons, inspections }: LocalReport,
): ReportRow[] {
  if (inspections.length === 0) return [];
  const reasonRows: ReportRow[] = [
    { type: 'heading', key: t('phone.reports.reasons') },
    { type: 'reasons', key: 'reasons' },
  ];
  return [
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
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [areaLimitByKey, setAreaLimitByKey] = useState<Record<string, number>>({});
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
    if (row.type === 'reasons') return <ReasonsCard {...localReport.reasons} />;
    return (
      <SiteCard
        site={row.site}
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
