import {
  countEndedPeriods,
  describeExcusals,
  describeProgress,
  formatPercent,
  type Coverage,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import min from 'lodash/min.js';
import sumBy from 'lodash/sumBy.js';
import { StatusChip } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';
import { useToday } from '../../hooks/useToday';
import { ChangeChip } from '../reports/ChangeChip';
import { KeyMetric, KeyMetricGrid } from '../reports/KeyMetric';

/** Gives the first deadline, with a count if some inspections are due later. */
function DueChip({ coverage: { schedules, dueCount } }: { coverage: Coverage }) {
  const { t, formatShortDate } = useI18n();
  const today = useToday();
  const dueOn = min(compact(schedules.map((entry) => entry.dueOn)));
  if (!dueOn) return null;
  const count = sumBy(schedules, (entry) => (entry.dueOn === dueOn ? entry.dueCount : 0));
  const share = count === dueCount ? 'all' : 'some';
  return dueOn === today ? (
    <StatusChip tone="warning">
      {t(`console.coverage.metrics.dueToday.${share}`, { count })}
    </StatusChip>
  ) : (
    <StatusChip tone="info">
      {t(`console.coverage.metrics.dueBy.${share}`, { count, date: formatShortDate(dueOn, today) })}
    </StatusChip>
  );
}

interface CoverageKeyMetricsProps {
  coverage: Coverage;
  /** The coverage of the period before, once it has loaded. */
  previous: Coverage | undefined;
}

export function CoverageKeyMetrics({ coverage, previous }: CoverageKeyMetricsProps) {
  const { t, formatNumber } = useI18n();
  const { coveragePercent, missedCount, excusedCount } = coverage;
  const previousPercent = previous?.coveragePercent ?? null;
  const { scheduledCount } = countEndedPeriods(coverage);

  function describePrevious(): string {
    if (coveragePercent === null) {
      return describeExcusals(t, coverage) ?? t('console.coverage.metrics.noEndedPeriod');
    }
    if (!previous) return '';
    return previousPercent === null
      ? t('console.reports.metrics.noPrevious')
      : t('console.reports.metrics.previous', { value: formatPercent(previousPercent) });
  }

  return (
    <KeyMetricGrid>
      <KeyMetric
        label={t('console.navigation.coverage')}
        value={formatPercent(coveragePercent)}
        chip={<ChangeChip value={coveragePercent} previousValue={previousPercent} />}
        caption={describePrevious()}
      />
      <KeyMetric
        label={t('console.coverage.counts.missed')}
        value={formatNumber(missedCount)}
        chip={
          excusedCount > 0 && (
            <StatusChip>
              {t('common.coverage.outstanding.excused', { count: excusedCount })}
            </StatusChip>
          )
        }
        caption={t('console.coverage.metrics.required', { count: scheduledCount })}
      />
      <KeyMetric
        label={t('console.coverage.counts.due')}
        value={formatNumber(coverage.dueCount)}
        chip={<DueChip coverage={coverage} />}
        caption={describeProgress(t, coverage) ?? t('console.coverage.metrics.noRunningPeriod')}
      />
    </KeyMetricGrid>
  );
}
