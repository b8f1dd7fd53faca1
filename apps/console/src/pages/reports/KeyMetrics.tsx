import {
  formatAverage,
  formatPercent,
  NO_VALUE,
  type ReportOverview,
  type WorkOrderCountsReply,
} from '@tallywalk/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { StatusChip } from '../../components/StatusChip';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { getWorkOrdersUrl } from '../../filters/workOrderFilters';
import { useI18n } from '../../hooks/useI18n';
import { useToday } from '../../hooks/useToday';
import { OnTimeReportLink } from '../on-time/OnTimeMetric';
import { ChangeChip } from './ChangeChip';
import { CoverageMetric } from './CoverageMetric';
import { KeyMetric, KeyMetricGrid } from './KeyMetric';

interface KeyMetricsProps {
  report: ReportOverview;
  filters: ReportFilters;
  countsQuery: UseQueryResult<WorkOrderCountsReply>;
}

export function KeyMetrics({ report, filters, countsQuery }: KeyMetricsProps) {
  const { t, formatNumber } = useI18n();
  const { previous, areaCount, inspectedAreaCount } = report;
  const counts = countsQuery.data;
  // The count of an unfinished period would always seem to have fallen.
  const hasFutureDays = (filters.to ?? '') > useToday();

  function describePrevious(valueText: string): string {
    return previous.inspectionCount > 0
      ? t('console.reports.metrics.previous', { value: valueText })
      : t('console.reports.metrics.noPrevious');
  }

  function describeCounts(): string {
    if (!counts)
      return countsQuery.isError ? t('console.content.loadFailed') : t('console.content.loading');
    const count = counts.activeCount;
    return filters.templateId
      ? t('console.reports.metrics.activeInAnyTemplate', { count })
      : t('console.reports.metrics.active', { count });
  }

  return (
    <KeyMetricGrid>
      <KeyMetric
        label={t('console.reports.metrics.averageScore')}
        value={formatAverage(report.averageScore)}
        chip={<ChangeChip value={report.averageScore} previousValue={previous.averageScore} />}
        caption={describePrevious(formatAverage(previous.averageScore))}
        note={t('common.coverage.inspectedAreas', { inspectedAreaCount, count: areaCount })}
        to={getInspectionsUrl(filters)}
      />
      <CoverageMetric filters={filters} />
      <KeyMetric
        label={t('console.reports.passRate')}
        value={formatPercent(report.passRate)}
        chip={<ChangeChip value={report.passRate} previousValue={previous.passRate} />}
        caption={describePrevious(formatPercent(previous.passRate))}
        to={getInspectionsUrl({ ...filters, band: report.passRate === 100 ? undefined : 'fail' })}
      />
      <KeyMetric
        label={t('console.navigation.inspections')}
        value={formatNumber(report.inspectionCount)}
        chip={
          <ChangeChip
            value={report.inspectionCount}
            previousValue={hasFutureDays ? null : previous.inspectionCount || null}
            unit="count"
          />
        }
        caption={describePrevious(formatNumber(previous.inspectionCount))}
        to={getInspectionsUrl(filters)}
      />
      {countsQuery.isEnabled && (
        <KeyMetric
          label={t('console.reports.metrics.overdue')}
          value={counts ? formatNumber(counts.overdueCount) : NO_VALUE}
          chip={
            counts &&
            counts.escalatedCount > 0 && (
              <StatusChip tone="warning">
                {t('console.reports.workOrders.escalated', { count: counts.escalatedCount })}
              </StatusChip>
            )
          }
          caption={describeCounts()}
          to={getWorkOrdersUrl({
            overdue: true,
            clientName: filters.clientName,
            siteId: filters.siteId,
          })}
        />
      )}
      <OnTimeReportLink filters={filters} />
    </KeyMetricGrid>
  );
}
