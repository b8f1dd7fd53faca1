import lowerFirst from 'lodash/lowerFirst.js';
import moment from 'moment-timezone';
import { formatCount, MINUTE_MS } from '../common';
import { getCalendarDay, getDayDifference, type DateRange } from './calendarDays';

/** An ISO 8601 time or epoch milliseconds. */
type Time = string | number;

const DATE_TIME_INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_COUNTED_AGE_DAYS = 30;
const DAY_NAME_BY_DIFFERENCE = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function formatInZone(time: Time, timeZone: string, format: string): string {
  return moment.tz(new Date(time), timeZone).format(format);
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** `Toronto time`. A zone that is not named after a city, such as `UTC`, keeps its name. */
export function formatTimeZone(timeZone: string): string {
  const cityName = /^(?!Etc\/).+\/(.+)$/.exec(timeZone)?.[1];
  return cityName ? `${cityName.replaceAll('_', ' ')} time` : timeZone;
}

/** `09:31` */
export function formatClockTime(time: Time, timeZone: string): string {
  return formatInZone(time, timeZone, 'HH:mm');
}

/** `7 Jan 2027, 09:31`, for a page that names the zone elsewhere. */
export function formatDateTime(time: Time, timeZone: string): string {
  return formatInZone(time, timeZone, 'D MMM YYYY, HH:mm');
}

/** `7 January 2027, 09:31 (Toronto time)` */
export function formatFullTime(time: Time, timeZone: string): string {
  return `${formatInZone(time, timeZone, 'D MMMM YYYY, HH:mm')} (${formatTimeZone(timeZone)})`;
}

/** `7 January 2027`, from `YYYY-MM-DD`. */
export function formatDate(date: string): string {
  return moment.utc(date).format('D MMMM YYYY');
}

/** `7 Jan`, from `YYYY-MM-DD`. The year is added when it is not that of `referenceDate`. */
export function formatShortDate(date: string, referenceDate = date): string {
  return moment.utc(date).format(isSameYear(date, referenceDate) ? 'D MMM' : 'D MMM YYYY');
}

/** `9 December 2026 to 7 January 2027`, `1 January to 7 January 2027`, or a single day. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  const start = isSameYear(from, to) ? moment.utc(from).format('D MMMM') : formatDate(from);
  return `${start} to ${formatDate(to)}`;
}

/** `Today`, `Yesterday`, `Tomorrow`, `4 Jan` or `28 Nov 2026`. */
export function formatRelativeDay(time: Time, nowMs: number, timeZone: string): string {
  const date = getCalendarDay(time, timeZone);
  const today = getCalendarDay(nowMs, timeZone);
  return DAY_NAME_BY_DIFFERENCE.get(getDayDifference(date, today)) ?? formatShortDate(date, today);
}

/** `Today 09:31`, `Yesterday 15:20` or `4 Jan 09:31`. */
export function formatRelativeTime(time: Time, nowMs: number, timeZone: string): string {
  return `${formatRelativeDay(time, nowMs, timeZone)} ${formatClockTime(time, timeZone)}`;
}

/** `today 09:31`, for the middle of a sentence. */
export function formatInlineRelativeTime(time: Time, nowMs: number, timeZone: string): string {
  return lowerFirst(formatRelativeTime(time, nowMs, timeZone));
}

/** `Today`, `Yesterday`, `3 days ago`, or the date after 30 calendar days. */
export function formatDaysAgo(time: Time, nowMs: number, timeZone: string): string {
  const ageDays = getDayDifference(getCalendarDay(nowMs, timeZone), getCalendarDay(time, timeZone));
  return ageDays > 1 && ageDays <= MAX_COUNTED_AGE_DAYS
    ? `${ageDays} days ago`
    : formatRelativeDay(time, nowMs, timeZone);
}

/** `40 minutes`, `1 hour 30 minutes` or `3 days 2 hours`: the largest unit and the next, rounded down. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / MINUTE_MS);
  if (minuteCount < 1) return 'less than a minute';
  const parts = [
    { unit: 'day', count: Math.floor(minuteCount / MINUTES_PER_DAY) },
    { unit: 'hour', count: Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR) },
    { unit: 'minute', count: minuteCount < MINUTES_PER_DAY ? minuteCount % MINUTES_PER_HOUR : 0 },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => formatCount(count, unit))
    .join(' ');
}

/** `2027-01-07T09:31`, the value of a date and time input. */
export function formatDateTimeInput(time: Time, timeZone: string): string {
  return formatInZone(time, timeZone, DATE_TIME_INPUT_FORMAT);
}

/** The inverse of `formatDateTimeInput`. Returns an ISO time, or `null` for invalid `text`. */
export function parseDateTimeInput(text: string, timeZone: string): string | null {
  const time = moment.tz(text, DATE_TIME_INPUT_FORMAT, true, timeZone);
  return time.isValid() ? time.toISOString() : null;
}
