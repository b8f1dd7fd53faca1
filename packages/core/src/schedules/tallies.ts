import groupBy from 'lodash/groupBy.js';
import sortedIndex from 'lodash/sortedIndex.js';
import { parseEpochDay } from '../reports';
import type { Period } from './periods';
import { isMemberInPeriod } from './scheduleHistory';
import type { Excusal, Schedule, ScheduleTerms } from './scheduleSchemas';

/** Returns the epoch day of each of an area's inspections with a template, in any order. */
export type GetInspectionDays = (areaId: string, templateId: string) => readonly number[];

/** One period at one site. */
export interface PeriodTally {
  period: Period;
  requiredCount: number;
  /** At most `requiredCount`. */
  completedCount: number;
  /** What the rest of `requiredCount` is. */
  outstandingState: 'due' | 'missed' | 'excused';
  excusal: Excusal | undefined;
}

export interface SiteTally {
  siteId: string;
  periods: PeriodTally[];
  /** Omits areas that missed nothing. What a sample misses belongs to no area. */
  missedCountByAreaId: Map<string, number>;
}

/** Returns the most inspections of one area that count in a period. */
export function getAreaQuota({ sampleSize, inspectionsPerArea }: ScheduleTerms): number {
  return sampleSize === null ? inspectionsPerArea : 1;
}

/** Returns the inspections that one period requires of a site with `areaCount` scheduled areas. */
export function getRequiredCount(terms: ScheduleTerms, areaCount: number): number {
  return Math.min(areaCount * getAreaQuota(terms), terms.sampleSize ?? Infinity);
}

/** Returns a function that counts an area's inspections by period. It omits the periods with none. */
function createInspectionCounter(periods: readonly Period[], getDays: GetInspectionDays) {
  // Periods can overlap only where their terms differ.
  const sequences = [...new Set(periods.map(({ terms }) => terms))].map((terms) => {
    const termPeriods = periods.filter((period) => period.terms === terms);
    return {
      templateId: terms.templateId,
      termPeriods,
      firstDays: termPeriods.map(({ from }) => parseEpochDay(from)),
      lastDays: termPeriods.map(({ to }) => parseEpochDay(to)),
    };
  });
  return (areaId: string): Map<Period, number> => {
    const countByPeriod = new Map<Period, number>();
    for (const { templateId, termPeriods, firstDays, lastDays } of sequences) {
      for (const day of getDays(areaId, templateId)) {
        const index = sortedIndex(lastDays, day);
        const period = termPeriods[index];
        if (period && day >= (firstDays[index] ?? Infinity)) {
          countByPeriod.set(period, (countByPeriod.get(period) ?? 0) + 1);
        }
      }
    }
    return countByPeriod;
  };
}

function createEmptyTally(
  { excusals }: Schedule,
  siteId: string,
  period: Period,
  today: string,
): PeriodTally {
  const excusal = excusals.find(
    (entry) =>
      (entry.siteId ?? siteId) === siteId && entry.from <= period.to && period.to <= entry.to,
  );
  const endedState = excusal ? 'excused' : 'missed';
  const outstandingState = period.to < today ? endedState : 'due';
  return { period, requiredCount: 0, completedCount: 0, outstandingState, excusal };
}

const isMissedByArea = ({ period, outstandingState }: PeriodTally) =>
  outstandingState === 'missed' && period.terms.sampleSize === null;

/** Counts `periods` at each site. Time is linear in inspections and areas, not areas times periods. */
export function tallySchedule(
  schedule: Schedule,
  periods: readonly Period[],
  today: string,
  getDays: GetInspectionDays,
): SiteTally[] {
  if (periods.length === 0) return [];
  const countInspections = createInspectionCounter(periods, getDays);

  return Object.entries(groupBy(schedule.memberships, 'siteId')).map(([siteId, memberships]) => {
    const tallies = periods.map((period) => createEmptyTally(schedule, siteId, period, today));
    const areaCountByPeriod = new Map<Period, number>();
    const missedCountByAreaId = new Map<string, number>();

    for (const membership of memberships) {
      const tallyByPeriod = new Map<Period, PeriodTally>();
      let maxMissedCount = 0;
      for (const tally of tallies) {
        const { period } = tally;
        if (!isMemberInPeriod(membership, period)) continue;
        tallyByPeriod.set(period, tally);
        areaCountByPeriod.set(
          period,
          (areaCountByPeriod.get(period) ?? 0) + membership.areaIds.length,
        );
        if (isMissedByArea(tally)) maxMissedCount += getAreaQuota(period.terms);
      }
      for (const areaId of membership.areaIds) {
        let missedCount = maxMissedCount + (missedCountByAreaId.get(areaId) ?? 0);
        for (const [period, inspectionCount] of countInspections(areaId)) {
          const tally = tallyByPeriod.get(period);
          if (!tally) continue;
          const completedCount = Math.min(inspectionCount, getAreaQuota(period.terms));
          tally.completedCount += completedCount;
          if (isMissedByArea(tally)) missedCount -= completedCount;
        }
        if (missedCount > 0) missedCountByAreaId.set(areaId, missedCount);
      }
    }

    for (const tally of tallies) {
      const { period } = tally;
      tally.requiredCount = getRequiredCount(period.terms, areaCountByPeriod.get(period) ?? 0);
      tally.completedCount = Math.min(tally.completedCount, tally.requiredCount);
    }
    return { siteId, periods: tallies, missedCountByAreaId };
  });
}
