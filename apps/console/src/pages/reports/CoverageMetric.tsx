import { describeProgress } from '@tallywalk/core';
import { getCoverageUrl } from '../../filters/coverageFilters';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import { KeyMetric } from './KeyMetric';
import { formatPassRate } from './metricFormatting';
import { useReportCoverage } from './useReportCoverage';

export function CoverageMetric({ filters }: { filters: ReportFilters }) {
  const { t } = useI18n();
  const { data: coverage, isEnabled, isError } = useReportCoverage(filters);
  if (!isEnabled) return null;

  function describeMisses(): string {
    if (!coverage) return isError ? t('console.content.loadFailed') : t('console.content.loading');
    if (coverage.schedules.length === 0) return t('console.coverage.noMatches.title');
    return coverage.coveragePercent === null
      ? t('console.coverage.metrics.noEndedPeriod')
      : t('common.coverage.outstanding.missed', { count: coverage.missedCount });
  }

  return (
    <KeyMetric
      label={t('console.navigation.coverage')}
      value={formatPassRate(coverage?.coveragePercent ?? null)}
      caption={describeMisses()}
      note={coverage && describeProgress(t, coverage)}
      to={getCoverageUrl(filters)}
    />
  );
}
