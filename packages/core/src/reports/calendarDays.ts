import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Calendar days as `YYYY-MM-DD`, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the calendar day of an ISO time or epoch milliseconds in `timeZone`. */
export function getCalendarDay(time: string | number, timeZone: string): string {
  return moment.tz(new Date(time), timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns today and the `dayCount - 1` days before it. */
export function getRecentDateRange(dayCount: number, nowMs: number, timeZone: string): DateRange {
  const to = getCalendarDay(nowMs, timeZone);
  return { from: addDays(to, 1 - dayCount), to };
}
