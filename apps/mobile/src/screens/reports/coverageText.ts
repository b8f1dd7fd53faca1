import {
  type CoverageMetrics,
  describeProgress,
  type Report,
  type Translate,
} from '@tallywalk/core';

export function describeInspectedAreas(
  t: Translate<'phone'>,
  { inspectedAreaCount, areaCount }: Pick<Report, 'inspectedAreaCount' | 'areaCount'>,
): string {
  return t('common.coverage.inspectedAreas', { inspectedAreaCount, count: areaCount });
}

/** `83.7% coverage`, or the progress while no period has ended. */
export function describeCoverage(t: Translate<'phone'>, metrics: CoverageMetrics): string | null {
  return metrics.coveragePercent === null
    ? describeProgress(t, metrics)
    : t('common.coverage.percent', { percent: `${metrics.coveragePercent}%` });
}
