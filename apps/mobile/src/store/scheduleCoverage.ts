import {
  calculateLocalCoverage,
  type DateRange,
  getCalendarDay,
  getEnclosingRange,
  type ReportQuery,
  selectSchedulePeriods,
} from '@tallywalk/core';
import uniqBy from 'lodash/uniqBy.js';
import type { CountedInspection } from '../database/scheduleCache';
import type { HistoryCoverage, ScheduleCoverage } from './reportsState';
import type { StoreContext } from './storeContext';

interface CoverageCalculation {
  /** The days whose inspections `calculateCoverage` needs. */
  range: DateRange | null;
  calculateCoverage: (inspections: readonly CountedInspection[]) => ScheduleCoverage;
}

/** Returns `null` where the phone has no coverage to show for `query`. */
export function prepareCoverage(
  { adapters, cache, getAccount }: StoreContext,
  query: ReportQuery,
  history: HistoryCoverage,
): CoverageCalculation | null {
  const { timeZone } = getAccount().organisation;
  const today = getCalendarDay(adapters.clock.getTimeMs(), timeZone);
  const schedules = cache.schedules.getRecords();
  const periods = selectSchedulePeriods(schedules, query, today).flatMap((entry) => entry.periods);
  if (periods.length === 0 || history.type === 'downloading') return null;

  const earlierPeriods = periods.filter(
    ({ from }) => history.type === 'truncated' && from < history.completeFrom,
  );
  // Beyond the history, what was done would read as missed. The schedule cache has running periods.
  const omitsEndedPeriods = earlierPeriods.some(({ to }) => to < today);
  const hasRunningPeriod = periods.some(({ to }) => to >= today);
  return {
    range: getEnclosingRange(periods),
    calculateCoverage(inspections) {
      const readInspections = () =>
        earlierPeriods.length > 0
          ? uniqBy([...inspections, ...cache.scheduleProgress.readInspections()], 'id')
          : inspections;
      const source = { schedules, readInspections, timeZone, today };
      const coverage = omitsEndedPeriods
        ? calculateLocalCoverage(
            { ...source, schedules: hasRunningPeriod ? schedules : [] },
            { ...query, from: today, to: today },
          )
        : calculateLocalCoverage(source, query);
      return { ...coverage, omitsEndedPeriods };
    },
  };
}
