import type { Translate } from '../i18n';
import { formatScore } from '../inspections';
import type { Report } from '../reports';
import type { Coverage, CoverageMetrics } from './coverageSchemas';

/** `8 of 84 areas inspected` */
export function describeInspectedAreas(
  t: Translate,
  { inspectedAreaCount, areaCount }: Pick<Report, 'inspectedAreaCount' | 'areaCount'>,
): string {
  return t('common.coverage.inspectedAreas', { inspectedAreaCount, count: areaCount });
}

/** `8 of 84 so far`, or `null` if no period is running. */
export function describeProgress(
  t: Translate,
  { runningCompletedCount: completedCount, dueCount }: CoverageMetrics,
): string | null {
  const requiredCount = completedCount + dueCount;
  return requiredCount > 0 ? t('common.coverage.soFar', { completedCount, requiredCount }) : null;
}

/** `83.7% coverage`, or the progress while no period has ended. */
export function describeCoverage(t: Translate, metrics: CoverageMetrics): string | null {
  return metrics.coveragePercent === null
    ? describeProgress(t, metrics)
    : t('common.coverage.percent', { percent: `${formatScore(metrics.coveragePercent)}%` });
}

/** `13 excused · Flood`, or `null` if nothing is excused. */
export function describeExcusals(
  t: Translate,
  { excusedCount, excusals }: Coverage,
): string | null {
  if (excusedCount === 0) return null;
  const reasons = new Set(excusals.map(({ reason }) => reason));
  return [t('common.coverage.outstanding.excused', { count: excusedCount }), ...reasons].join(
    ' · ',
  );
}
