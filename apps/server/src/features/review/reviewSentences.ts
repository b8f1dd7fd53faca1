import { calculateChange, countEndedPeriods, formatAverage, formatScore } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { ServerI18n } from '../../i18n';
import type { ReviewData } from './reviewData';
import { formatLocation } from './reviewText';

function describeScore({ t }: ServerI18n, { report }: ReviewData): string {
  const { averageScore, inspectionCount: count, previous } = report;
  if (averageScore === null) return t('server.review.summary.noInspections');
  const score = formatScore(averageScore);
  const change = calculateChange(averageScore, previous.averageScore);
  if (change === null) return t('server.review.summary.score', { score, count });
  if (change === 0) return t('server.review.summary.unchanged', { score, count });
  const direction = change > 0 ? 'increase' : 'decrease';
  return t(`server.review.summary.${direction}`, {
    score,
    count,
    points: formatScore(Math.abs(change)),
  });
}

function describeCoverage(
  { t, formatNumber }: ServerI18n,
  { coverage }: ReviewData,
): string | null {
  if (coverage.coveragePercent === null) return null;
  if (coverage.missedCount === 0) return t('server.review.summary.noneMissed');
  const total = formatNumber(countEndedPeriods(coverage).scheduledCount);
  return t('server.review.summary.missed', { count: coverage.missedCount, total });
}

function describeCriticalFaults(
  { t, formatNumber }: ServerI18n,
  { faults, report }: ReviewData,
): string | null {
  const { criticalCount: count, fixedCriticalCount } = faults;
  if (report.inspectionCount === 0) return null;
  if (count === 0) return t('server.review.summary.noCritical');
  if (fixedCriticalCount === 0) return t('server.review.summary.critical', { count });
  if (fixedCriticalCount === count) return t('server.review.summary.criticalFixed', { count });
  return t('server.review.summary.criticalPartlyFixed', {
    count: fixedCriticalCount,
    total: formatNumber(count),
  });
}

export function describePeriod(i18n: ServerI18n, data: ReviewData): string {
  const describers = [describeScore, describeCoverage, describeCriticalFaults];
  return compact(describers.map((describe) => describe(i18n, data))).join(' ');
}

/** Counts the areas that a schedule had in the range, and that `report.areaCount` omits. */
function countArchivedAreas({ report, scheduledAreaIds, areaById, siteById }: ReviewData): number {
  const inspectedIds = new Set(
    report.sites.flatMap(({ areas }) => areas.map(({ areaId }) => areaId)),
  );
  return [...areaById.values()].filter(
    ({ id, siteId, archived }) =>
      (archived || siteById.get(siteId)?.archived) &&
      scheduledAreaIds.has(id) &&
      !inspectedIds.has(id),
  ).length;
}

/** Says what the figures leave out. */
export function describeOmissions(i18n: ServerI18n, data: ReviewData): string {
  const { t } = i18n;
  const { report, coverage, faults, voidedCount } = data;
  const [skippedArea] = report.skippedAreas;
  const uninspectedCount = report.areaCount - report.inspectedAreaCount;
  const hasEnded = data.range.to < data.today;
  const describeCount = (
    name: 'areas' | 'archivedAreas' | 'voided' | 'excused' | 'due' | 'withoutOrder',
    count: number,
  ) => count > 0 && t(`server.review.omissions.${name}`, { count });
  return compact([
    !hasEnded && t('server.review.omissions.running'),
    describeCount('areas', uninspectedCount),
    skippedArea &&
      t('server.review.omissions.skippedArea', {
        count: Math.max(uninspectedCount, 1),
        location: formatLocation(data, skippedArea.areaId),
        score: formatAverage(skippedArea.averageScore),
      }),
    // An area has no creation time, so one that was added later can't be told from a neglected one.
    hasEnded && uninspectedCount > 0 && t('server.review.omissions.laterAreas'),
    describeCount('archivedAreas', countArchivedAreas(data)),
    describeCount('voided', voidedCount) || t('server.review.omissions.noneVoided'),
    describeCount('excused', coverage.excusedCount),
    describeCount('due', coverage.dueCount),
    describeCount('withoutOrder', faults.withoutOrderCount),
    t('server.review.omissions.later', { time: i18n.formatDateTime(data.nowMs) }),
  ]).join(' ');
}
