import { describeExcusals, describeProgress, formatPercent } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';
import { getCoverageUrl } from '../../filters/coverageFilters';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import { KeyMetric } from './KeyMetric';
import { useReportCoverage } from './useReportCoverage';

/** The Coverage page has every reason in full. */
const MAX_CAPTION_LENGTH = 90;

export function CoverageMetric({ filters }: { filters: ReportFilters }) {
  const { t } = useI18n();
  const { data: coverage, isEnabled, isError } = useReportCoverage(filters);
  if (!isEnabled) return null;

  function describeMisses(): string {
    if (!coverage) return isError ? t('console.content.loadFailed') : t('console.content.loading');
    if (coverage.schedules.length === 0) return t('console.coverage.noMatches.title');
    const excusalText = describeExcusals(t, coverage);
    if (coverage.coveragePercent === null) {
      return excusalText ?? t('console.coverage.metrics.noEndedPeriod');
    }
    const missedText = t('common.coverage.outstanding.missed', { count: coverage.missedCount });
    return compact([missedText, excusalText]).join(' · ');
  }

  const progress = coverage && describeProgress(t, coverage);
  return (
    <KeyMetric
      label={t('console.navigation.coverage')}
      value={formatPercent(coverage?.coveragePercent ?? null)}
      caption={truncate(describeMisses(), { length: MAX_CAPTION_LENGTH, omission: '…' })}
      note={progress && t('console.coverage.metrics.running', { progress })}
      to={getCoverageUrl(filters)}
    />
  );
}
