import { formatPercent, NO_VALUE, type OnTimeMetrics } from '@tallywalk/core';
import { StatusChip } from '../../components/StatusChip';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import { KeyMetric } from '../reports/KeyMetric';
import { getOnTimeUrl, useOnTimeReport } from './useOnTimeReport';

export function OnTimeMetric({ metrics, to }: { metrics: OnTimeMetrics; to?: string }) {
  const { t } = useI18n();
  const { onTimePercent, onTimeCount, lateCount } = metrics;
  return (
    <KeyMetric
      label={t('console.onTime.onTime')}
      value={formatPercent(onTimePercent)}
      chip={
        lateCount > 0 && (
          <StatusChip tone="warning">
            {t('console.onTime.lateCount', { count: lateCount })}
          </StatusChip>
        )
      }
      caption={t('console.onTime.ratio', { onTimeCount, count: onTimeCount + lateCount })}
      to={to}
    />
  );
}

/** The tile on Reports, which shows only where a work order counts. */
export function OnTimeReportLink({ filters }: { filters: ReportFilters }) {
  const { t } = useI18n();
  const { data: report, isError } = useOnTimeReport(filters).reportQuery;
  const to = getOnTimeUrl(filters);
  if (report) return report.onTimePercent !== null && <OnTimeMetric metrics={report} to={to} />;
  return (
    isError && (
      <KeyMetric
        label={t('console.onTime.onTime')}
        value={NO_VALUE}
        caption={t('console.content.loadFailed')}
        to={to}
      />
    )
  );
}
