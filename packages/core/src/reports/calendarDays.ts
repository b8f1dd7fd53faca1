import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { DAY_MS, DAYS_PER_WEEK } from '../common';
import { getUtcOffsetMs, getZone, moment } from '../time-zones/moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The lengths of the ready-made report ranges. */
export const REPORT_DAY_COUNTS = [7, 30, 90] as const;

/** The ready-made report ranges that follow the calendar. */
export const CALENDAR_PERIODS = ['thisMonth', 'lastMonth', 'lastQuarter'] as const;
export type CalendarPeriod = (typeof CALENDAR_PERIODS)[number];

/** Calendar days as `YYYY-MM-DD`, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/**
 * A date range in a time zone as plain numbers. The phone's calculation and the server's SQL both
 * take their days from it, so neither depends on the time zone data of its host.
 */
export interface ZonedRange {
  /** Included. */
  startMs: number;
  /** Excluded. */
  endMs: number;
  /** The times of the clock changes within the range, ascending. */
  transitionTimesMs: number[];
  /** The offset from UTC before the first transition, then after each one. */
  utcOffsetsMs: number[];
}

/** Returns the calendar day of an ISO time or epoch milliseconds in `timeZone`. */
export function getCalendarDay(time: string | number, timeZone: string): string {
  return moment.tz(new Date(time), timeZone).format(DATE_FORMAT);
}

/** Returns 0 to 23. */
export function getHourOfDay(timeMs: number, timeZone: string): number {
  return moment.tz(timeMs, timeZone).hour();
}

/** Returns the first instant of `date` in `timeZone`, also when a clock change skips midnight. */
export function getDayStartMs(date: string, timeZone: string): number {
  return moment.tz(date, timeZone).valueOf();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns `date` minus `baseDate` in days. */
export function getDayDifference(date: string, baseDate: string): number {
  return (Date.parse(date) - Date.parse(baseDate)) / DAY_MS;
}

/** Returns today and the `dayCount - 1` days before it. */
export function getRecentDateRange(dayCount: number, nowMs: number, timeZone: string): DateRange {
  const to = getCalendarDay(nowMs, timeZone);
  return { from: addDays(to, 1 - dayCount), to };
}

/** `thisMonth` includes its days to come, so that it too is compared with a whole month. */
export function getCalendarDateRange(
  period: CalendarPeriod,
  nowMs: number,
  timeZone: string,
): DateRange {
  const unit = period === 'lastQuarter' ? 'quarter' : 'month';
  const day = moment
    .utc(getCalendarDay(nowMs, timeZone))
    .subtract(period === 'thisMonth' ? 0 : 1, unit);
  return { from: day.startOf(unit).format(DATE_FORMAT), to: day.endOf(unit).format(DATE_FORMAT) };
}

/** Returns the number of months in a range of whole calendar months, and 0 for any other range. */
export function countWholeMonths({ from, to }: DateRange): number {
  const [start, end] = [moment.utc(from), moment.utc(to).add(1, 'day')];
  return start.date() === 1 && end.date() === 1 ? end.diff(start, 'months') : 0;
}

/**
 * Returns as many whole calendar months as `range` is, or else as many days as it has. The result
 * ends the day before `range`, and starts in year 1 at the earliest.
 */
export function getPreviousDateRange(range: DateRange): DateRange {
  const { from, to } = range;
  const monthCount = countWholeMonths(range);
  const dayCount = monthCount
    ? moment.utc(from).diff(moment.utc(from).subtract(monthCount, 'months'), 'days')
    : getDayDifference(to, from) + 1;
  const availableDayCount = getDayDifference(from, '0001-01-02');
  return { from: addDays(from, -Math.min(dayCount, availableDayCount)), to: addDays(from, -1) };
}

export function getZonedRange({ from, to }: DateRange, timeZone: string): ZonedRange {
  const zone = getZone(timeZone);
  const startMs = getDayStartMs(from, timeZone);
  const endMs = getDayStartMs(addDays(to, 1), timeZone);
  const transitionTimesMs = zone.untils.filter((timeMs) => timeMs > startMs && timeMs < endMs);
  const utcOffsetsMs = [startMs, ...transitionTimesMs].map((timeMs) =>
    getUtcOffsetMs(zone, timeMs),
  );
  return { startMs, endMs, transitionTimesMs, utcOffsetsMs };
}

/** Shifts a time within `range` so that its UTC fields read as the local clock. */
export function getLocalTimeMs(timeMs: number, range: ZonedRange): number {
  return timeMs + (range.utcOffsetsMs[sortedLastIndex(range.transitionTimesMs, timeMs)] ?? 0);
}

/** Returns the calendar day of a time within `range`, as days since 1970-01-01. */
export function getEpochDay(timeMs: number, range: ZonedRange): number {
  return Math.floor(getLocalTimeMs(timeMs, range) / DAY_MS);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(epochDay: number): number {
  return new Date(epochDay * DAY_MS).getUTCDay() || DAYS_PER_WEEK;
}

export function parseEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}
