import { type CoverageMetrics, describeProgress } from '@tallywalk/core';
import type { ConsoleTranslate } from '../../hooks/useI18n';
import { formatPassRate } from '../reports/metricFormatting';

/** `83.7% coverage`, or the progress while no period has ended. */
export function describeCoverage(t: ConsoleTranslate, metrics: CoverageMetrics): string | null {
  return metrics.coveragePercent === null
    ? describeProgress(t, metrics)
    : t('common.coverage.percent', { percent: formatPassRate(metrics.coveragePercent) });
}
