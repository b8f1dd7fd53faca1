import type { CoverageMetrics } from '@tallywalk/core';
import type { ConsoleTranslate } from '../../hooks/useI18n';
import { formatPassRate } from '../reports/metricFormatting';

/** `8 of 84 so far`, or `null` if no period is running. */
export function describeProgress(
  t: ConsoleTranslate,
  { runningCompletedCount: completedCount, dueCount }: CoverageMetrics,
): string | null {
  const requiredCount = completedCount + dueCount;
  return requiredCount > 0 ? t('console.coverage.soFar', { completedCount, requiredCount }) : null;
}

/** `83.7% coverage`, or the progress while no period has ended. */
export function describeCoverage(t: ConsoleTranslate, metrics: CoverageMetrics): string | null {
  return metrics.coveragePercent === null
    ? describeProgress(t, metrics)
    : t('console.coverage.percent', { percent: formatPassRate(metrics.coveragePercent) });
}
