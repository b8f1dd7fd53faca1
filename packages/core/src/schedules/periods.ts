import { DAYS_PER_WEEK } from '../common';
import { formatEpochDay, getWeekday, parseEpochDay, type DateRange } from '../reports';
import { moment } from '../time-zones/moment';
import { SCHEDULE_LIMITS, type Schedule, type ScheduleTerms } from './scheduleSchemas';

export interface Period extends DateRange {
  /** Those that were current on its last day, or are now if it has not ended. */
  terms: ScheduleTerms;
}

type Cadence = Pick<ScheduleTerms, 'startDate' | 'periodUnit' | 'periodLength'>;
type VersionedTerms = ScheduleTerms & Pick<Schedule, 'pastTerms'>;

function getFixedDayCount({ periodUnit, periodLength }: Cadence): number {
  return periodLength * (periodUnit === 'week' ? DAYS_PER_WEEK : 1);
}

/** Adds to `startDate`, not to the previous period, so that a short month shifts no later start. */
function getPeriodStartDay(cadence: Cadence, index: number): number {
  const { startDate, periodUnit, periodLength } = cadence;
  if (periodUnit !== 'month') return parseEpochDay(startDate) + index * getFixedDayCount(cadence);
  const start = moment.utc(Date.parse(startDate)).add(index * periodLength, 'months');
  return parseEpochDay(start.toISOString());
}

/** Returns the index of the period that contains `date`, or 0 before `startDate`. */
function getPeriodIndex(cadence: Cadence, date: string): number {
  const { startDate, periodUnit, periodLength } = cadence;
  if (date <= startDate) return 0;
  const day = parseEpochDay(date);
  if (periodUnit !== 'month') {
    return Math.floor((day - parseEpochDay(startDate)) / getFixedDayCount(cadence));
  }
  const getMonthNumber = (text: string) => Number(text.slice(0, 4)) * 12 + Number(text.slice(5, 7));
  const index = Math.floor((getMonthNumber(date) - getMonthNumber(startDate)) / periodLength);
  return getPeriodStartDay(cadence, index) > day ? index - 1 : index;
}

/** Returns the periods that overlap `range`, oldest first, whether or not they require anything. */
export function listCalendarPeriods(cadence: Cadence, range: DateRange): DateRange[] {
  if (range.from > range.to) return [];
  const periods: DateRange[] = [];
  const lastDay = parseEpochDay(range.to);
  let index = getPeriodIndex(cadence, range.from);
  for (let startDay = getPeriodStartDay(cadence, index); startDay <= lastDay;) {
    const nextStartDay = getPeriodStartDay(cadence, ++index);
    periods.push({ from: formatEpochDay(startDay), to: formatEpochDay(nextStartDay - 1) });
    startDay = nextStartDay;
  }
  return periods;
}

/** Whether every day of `period` is in a pause or, for the unit `day`, outside `weekdays`. */
export function isPeriodPaused(
  { periodUnit, weekdays, pauses }: Pick<ScheduleTerms, 'periodUnit' | 'weekdays' | 'pauses'>,
  period: DateRange,
): boolean {
  const lastDay = parseEpochDay(period.to);
  for (let day = parseEpochDay(period.from); day <= lastDay; day++) {
    if (periodUnit === 'day' && !weekdays.includes(getWeekday(day))) continue;
    const date = formatEpochDay(day);
    if (!pauses.some(({ from, to }) => from <= date && date <= to)) return false;
  }
  return true;
}

/** Returns the periods that overlap `range` and require inspections, ordered by their last day. */
function listRequiredPeriods(schedule: VersionedTerms, range: DateRange): Period[] {
  const { pastTerms } = schedule;
  return [...pastTerms, schedule].flatMap((terms, index) => {
    if (terms.archived) return [];
    const currentFrom = pastTerms[index - 1]?.replacedOn ?? range.from;
    const replacedOn = pastTerms[index]?.replacedOn;
    const from = currentFrom > range.from ? currentFrom : range.from;
    const to = replacedOn && replacedOn < range.to ? replacedOn : range.to;
    return listCalendarPeriods(terms, { from, to })
      .filter((period) => !replacedOn || period.to < replacedOn)
      .filter((period) => !terms.endDate || period.to <= terms.endDate)
      .filter((period) => !isPeriodPaused(terms, period))
      .map((period) => ({ ...period, terms }));
  });
}

/** Returns the period that contains `today`, unless it requires nothing. */
export function findRunningPeriod(schedule: VersionedTerms, today: string): Period | undefined {
  return listRequiredPeriods(schedule, { from: today, to: today })[0];
}

/** Returns the periods that ended before `today`: those whose last day is in `range`, or all. */
export function listEndedPeriods(
  schedule: VersionedTerms,
  today: string,
  range: DateRange = { from: SCHEDULE_LIMITS.minStartDate, to: today },
): Period[] {
  const to = range.to < today ? range.to : formatEpochDay(parseEpochDay(today) - 1);
  return listRequiredPeriods(schedule, { from: range.from, to }).filter(
    (period) => period.to <= to,
  );
}

/** Returns the periods that a report of `range` counts. One that has not started is never counted. */
export function listReportPeriods(
  schedule: VersionedTerms,
  today: string,
  range: DateRange,
): Period[] {
  const periods = listEndedPeriods(schedule, today, range);
  const running = findRunningPeriod(schedule, today);
  const isInRange = (date: string) => range.from <= date && date <= range.to;
  return running && (isInRange(today) || isInRange(running.to)) ? [...periods, running] : periods;
}
