import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { compareText } from '../common';
import { calculatePercent, isVoided, type InspectionSummary } from '../inspections';
import { getEpochDay, getZonedRange, type DateRange } from '../reports';
import type { Coverage, CoverageMetrics, CoverageQuery } from './coverageSchemas';
import { listReportPeriods, type Period } from './periods';
import { filterScheduleSites } from './scheduleHistory';
import type { Schedule } from './scheduleSchemas';
import { tallySchedule, type GetInspectionDays, type PeriodTally } from './tallies';

const MOST_MISSED_AREA_COUNT = 20;

/** A schedule, narrowed to a report's sites, with the periods that the report counts. */
export interface SchedulePeriods {
  schedule: Schedule;
  periods: Period[];
}

/** Omits a schedule that has no period in the range, unless it is still in use. */
export function selectSchedulePeriods(
  schedules: readonly Schedule[],
  query: CoverageQuery,
  today: string,
): SchedulePeriods[] {
  const { scheduleId, siteId, templateId } = query;
  const hasTemplate = (terms: Period['terms']) => !templateId || terms.templateId === templateId;
  return schedules
    .filter(({ id }) => !scheduleId || id === scheduleId)
    .map((schedule) => (siteId ? filterScheduleSites(schedule, (id) => id === siteId) : schedule))
    .filter(({ siteIds, memberships }) => siteIds.length + memberships.length > 0)
    .map((schedule) => ({
      schedule,
      periods: listReportPeriods(schedule, today, query).filter(({ terms }) => hasTemplate(terms)),
    }))
    .filter(
      ({ schedule, periods }) =>
        periods.length > 0 || (!schedule.archived && hasTemplate(schedule)),
    );
}

/** Returns the smallest range that holds all of `ranges`, or `null` for none. */
export function getEnclosingRange(ranges: readonly DateRange[]): DateRange | null {
  const from = min(ranges.map((range) => range.from));
  const to = max(ranges.map((range) => range.to));
  return from && to ? { from, to } : null;
}

export function calculateCoverageMetrics(tallies: readonly PeriodTally[]): CoverageMetrics {
  const outstandingCounts = { due: 0, missed: 0, excused: 0 };
  let completedCount = 0;
  let runningCompletedCount = 0;
  for (const tally of tallies) {
    outstandingCounts[tally.outstandingState] += tally.requiredCount - tally.completedCount;
    completedCount += tally.completedCount;
    if (tally.outstandingState === 'due') runningCompletedCount += tally.completedCount;
  }
  const counts = {
    completedCount,
    missedCount: outstandingCounts.missed,
    excusedCount: outstandingCounts.excused,
    dueCount: outstandingCounts.due,
    runningCompletedCount,
  };
  const { madeCount, scheduledCount } = countEndedPeriods(counts);
  return { ...counts, coveragePercent: calculatePercent(madeCount, scheduledCount) };
}

/** The two counts behind `coveragePercent`, which leaves out running periods. */
export function countEndedPeriods(counts: Omit<CoverageMetrics, 'coveragePercent'>) {
  const madeCount = counts.completedCount - counts.runningCompletedCount;
  return { madeCount, scheduledCount: madeCount + counts.missedCount };
}

function listAppliedExcusals(schedule: Schedule, tallies: readonly PeriodTally[]) {
  const talliesById = groupBy(
    tallies.filter(({ excusal }) => excusal),
    'excusal.id',
  );
  return schedule.excusals
    .map((excusal) => ({
      ...excusal,
      ...getEnclosingRange(talliesById[excusal.id]?.map(({ period }) => period) ?? []),
      scheduleId: schedule.id,
      scheduleName: schedule.name,
      excusedCount: calculateCoverageMetrics(talliesById[excusal.id] ?? []).excusedCount,
    }))
    .filter(({ excusedCount }) => excusedCount > 0);
}

const getCoverageRank = ({ coveragePercent }: CoverageMetrics) => coveragePercent ?? Infinity;

/** Turns inspection days, from the phone's store or from SQL, into the reply of `GET /reports/coverage`. */
export function assembleCoverage(
  selection: readonly SchedulePeriods[],
  today: string,
  getDays: GetInspectionDays,
): Coverage {
  const talliesBySiteId = new Map<string, PeriodTally[]>();
  const addSiteTallies = (siteId: string, tallies: PeriodTally[]) =>
    talliesBySiteId.set(siteId, (talliesBySiteId.get(siteId) ?? []).concat(tallies));
  const missedCountByAreaId = new Map<string, number>();
  const schedules: Coverage['schedules'] = [];
  const excusals: Coverage['excusals'] = [];

  for (const { schedule, periods } of selection) {
    const siteTallies = tallySchedule(schedule, periods, today, getDays).filter((site) =>
      site.periods.some(({ requiredCount }) => requiredCount > 0),
    );
    if (siteTallies.length + schedule.siteIds.length === 0) continue;
    for (const siteId of schedule.siteIds) addSiteTallies(siteId, []);
    for (const site of siteTallies) {
      addSiteTallies(site.siteId, site.periods);
      for (const [areaId, missedCount] of site.missedCountByAreaId) {
        missedCountByAreaId.set(areaId, (missedCountByAreaId.get(areaId) ?? 0) + missedCount);
      }
    }
    const tallies = siteTallies.flatMap((site) => site.periods);
    const metrics = calculateCoverageMetrics(tallies);
    const dueOn = metrics.dueCount > 0 ? (periods.at(-1)?.to ?? null) : null;
    schedules.push({ scheduleId: schedule.id, name: schedule.name, dueOn, ...metrics });
    excusals.push(...listAppliedExcusals(schedule, tallies));
  }

  const sites = Array.from(talliesBySiteId, ([siteId, tallies]) => ({
    siteId,
    ...calculateCoverageMetrics(tallies),
  }));
  const missedAreas = Array.from(missedCountByAreaId, ([areaId, missedCount]) => ({
    areaId,
    missedCount,
  })).sort(
    (left, right) => right.missedCount - left.missedCount || compareText(left.areaId, right.areaId),
  );
  return {
    ...calculateCoverageMetrics([...talliesBySiteId.values()].flat()),
    sites: sortBy(sites, getCoverageRank, 'siteId'),
    schedules: sortBy(schedules, getCoverageRank, 'name', 'scheduleId'),
    missedAreaCount: missedAreas.length,
    mostMissedAreas: missedAreas.slice(0, MOST_MISSED_AREA_COUNT),
    excusals: sortBy(excusals, 'from', 'id'),
  };
}

type CountedInspection = Pick<
  InspectionSummary,
  'areaId' | 'templateId' | 'submittedAt' | 'voidedAt'
>;

interface LocalCoverageSource {
  schedules: readonly Schedule[];
  /**
   * Returns at least the counted inspections of `range`, sent or not, each once. A period can start
   * before the report does, so the result is right only if the history reaches `range.from`.
   */
  readInspections: (range: DateRange) => readonly CountedInspection[];
  timeZone: string;
  today: string;
}

/** Calculates on the device the same reply as `GET /reports/coverage`. */
export function calculateLocalCoverage(
  source: LocalCoverageSource,
  query: CoverageQuery,
): Coverage {
  const { schedules, readInspections, timeZone, today } = source;
  const selection = selectSchedulePeriods(schedules, query, today);
  const range = getEnclosingRange(selection.flatMap(({ periods }) => periods));
  if (!range) return assembleCoverage(selection, today, () => []);
  const zonedRange = getZonedRange(range, timeZone);
  const inspectionsByAreaId = groupBy(readInspections(range), 'areaId');
  return assembleCoverage(selection, today, (areaId, templateId) =>
    (inspectionsByAreaId[areaId] ?? [])
      .filter((inspection) => inspection.templateId === templateId && !isVoided(inspection))
      .map(({ submittedAt }) => Date.parse(submittedAt))
      .filter((timeMs) => zonedRange.startMs <= timeMs && timeMs < zonedRange.endMs)
      .map((timeMs) => getEpochDay(timeMs, zonedRange)),
  );
}
