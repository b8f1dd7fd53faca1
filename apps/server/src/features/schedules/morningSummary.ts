import {
  calculateCoverageMetrics,
  tallySchedule,
  type CoverageMetrics,
  type DateRange,
  type Schedule,
  type SiteTally,
} from '@tallywalk/core';
import type { Queryable } from '../../db/database';
import type { ReportScope } from '../inspections/inspectionFilters';
import { loadInspectionDays, loadSchedulePeriods } from './coverageQueries';

/** One schedule at one site. */
export type MorningEntry = SiteTally & CoverageMetrics & { schedule: Schedule };

/**
 * Returns what is outstanding in the periods whose last day is in `range`, which ends today. It
 * leaves out the periods that ended before their schedule was made.
 */
export async function loadMorningEntries(
  db: Queryable,
  scope: ReportScope,
  range: DateRange,
): Promise<MorningEntry[]> {
  const today = range.to;
  const selection = (await loadSchedulePeriods(db, scope, range, today)).map(
    ({ schedule, periods }) => ({
      schedule,
      periods: periods.filter(({ to }) => schedule.createdOn <= to && to <= today),
    }),
  );
  const getDays = await loadInspectionDays(db, scope, selection);
  return selection
    .flatMap(({ schedule, periods }) =>
      tallySchedule(schedule, periods, today, getDays).map((site) => ({
        schedule,
        ...site,
        ...calculateCoverageMetrics(site.periods),
      })),
    )
    .filter(({ missedCount, dueCount }) => missedCount + dueCount > 0);
}
