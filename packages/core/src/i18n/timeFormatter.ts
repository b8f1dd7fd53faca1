import lowerFirst from 'lodash/lowerFirst.js';
import { LOCALE_SETTINGS, MINUTE_MS, type Locale } from '../common';
import {
  countWholeMonths,
  getCalendarDay,
  getDayDifference,
  type DateRange,
} from '../reports/calendarDays';
import { moment } from '../time-zones/moment';
import { findCityName } from './cityNames';
import type { Translator } from './translator';

/** An ISO 8601 time or epoch milliseconds. */
type Time = string | number;

/** The organisation's settings that decide how a time reads. */
export interface RegionalSettings {
  locale: Locale;
  timeZone: string;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_COUNTED_AGE_DAYS = 30;
const DAY_NAME_BY_DIFFERENCE = new Map([
  [-1, 'yesterday' as const],
  [0, 'today' as const],
  [1, 'tomorrow' as const],
]);

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** The examples are for `en-GB`. A `date` is a calendar day as `YYYY-MM-DD`. */
export function createTimeFormatter(
  { t, language }: Translator,
  { locale, timeZone }: RegionalSettings,
) {
  const { dateOrder, hourCycle } = LOCALE_SETTINGS[locale];

  function getMonthName(date: string, width: 'short' | 'long'): string {
    return t(`common.time.months.${width}`).split(',')[Number(date.slice(5, 7)) - 1] ?? '';
  }

  function formatCalendarDay(date: string, width: 'short' | 'long', hasYear: boolean): string {
    const dayAndMonth = t(`common.time.${dateOrder}.${width}`, {
      day: Number(date.slice(8)),
      month: getMonthName(date, width),
    });
    return hasYear
      ? t(`common.time.${dateOrder}.${width}WithYear`, { dayAndMonth, year: date.slice(0, 4) })
      : dayAndMonth;
  }

  /** `7 January 2027` */
  function formatDate(date: string): string {
    return formatCalendarDay(date, 'long', true);
  }

  /** `7 Jan`. The year is added when it is not that of `referenceDate`. */
  function formatShortDate(date: string, referenceDate = date): string {
    return formatCalendarDay(date, 'short', !isSameYear(date, referenceDate));
  }

  /** `9 December 2026 to 7 January 2027`, `1 January to 7 January 2027`, or a single day. */
  function formatDateRange({ from, to }: DateRange): string {
    if (from === to) return formatDate(to);
    const start = formatCalendarDay(from, 'long', !isSameYear(from, to));
    return t('common.time.range', { start, end: formatDate(to) });
  }

  /** `December 2026` or `October to December 2026` for whole months, else like `formatDateRange`. */
  function formatPeriod(range: DateRange): string {
    const { from, to } = range;
    const monthCount = countWholeMonths(range);
    if (monthCount === 0) return formatDateRange(range);
    const formatMonth = (date: string) =>
      t('common.time.monthWithYear', { month: getMonthName(date, 'long'), year: date.slice(0, 4) });
    if (monthCount === 1) return formatMonth(to);
    const start = isSameYear(from, to) ? getMonthName(from, 'long') : formatMonth(from);
    return t('common.time.monthRange', { start, end: formatMonth(to) });
  }

  /** `Toronto time`. A zone that is not named after a city, such as `UTC`, keeps its name. */
  function formatTimeZone(): string {
    const cityName = findCityName(timeZone, language);
    return cityName ? t('common.time.cityTime', { cityName }) : timeZone;
  }

  /** `09:31` */
  function formatClockTime(time: Time): string {
    const localTime = moment.tz(new Date(time), timeZone);
    if (hourCycle === 24) return localTime.format('HH:mm');
    const dayPeriod = localTime.hour() < 12 ? 'am' : 'pm';
    return t(`common.time.${dayPeriod}`, { time: localTime.format('h:mm') });
  }

  function formatDayAndTime(time: Time, width: 'short' | 'long'): string {
    const date = getCalendarDay(time, timeZone);
    return `${formatCalendarDay(date, width, true)}, ${formatClockTime(time)}`;
  }

  /** `7 Jan 2027, 09:31`, for a page that names the zone elsewhere. */
  function formatDateTime(time: Time): string {
    return formatDayAndTime(time, 'short');
  }

  /** `7 January 2027, 09:31 (Toronto time)` */
  function formatFullTime(time: Time): string {
    return `${formatDayAndTime(time, 'long')} (${formatTimeZone()})`;
  }

  /** `Today`, `Yesterday`, `Tomorrow`, `4 Jan` or `28 Nov 2026`. `isInline` gives `today`. */
  function formatRelativeDay(time: Time, nowMs: number, isInline = false): string {
    const date = getCalendarDay(time, timeZone);
    const today = getCalendarDay(nowMs, timeZone);
    const dayName = DAY_NAME_BY_DIFFERENCE.get(getDayDifference(date, today));
    if (!dayName) return formatShortDate(date, today);
    const text = t(`common.time.${dayName}`);
    return isInline ? lowerFirst(text) : text;
  }

  /** `Today 09:31`, `Yesterday 15:20` or `4 Jan 09:31`. */
  function formatRelativeTime(time: Time, nowMs: number): string {
    return `${formatRelativeDay(time, nowMs)} ${formatClockTime(time)}`;
  }

  /** `today 09:31`, for the middle of a sentence. */
  function formatInlineRelativeTime(time: Time, nowMs: number): string {
    return `${formatRelativeDay(time, nowMs, true)} ${formatClockTime(time)}`;
  }

  /** `Today`, `Yesterday`, `3 days ago`, or the date after 30 calendar days. */
  function formatDaysAgo(time: Time, nowMs: number, isInline = false): string {
    const today = getCalendarDay(nowMs, timeZone);
    const ageDays = getDayDifference(today, getCalendarDay(time, timeZone));
    if (ageDays <= 1 || ageDays > MAX_COUNTED_AGE_DAYS) {
      return formatRelativeDay(time, nowMs, isInline);
    }
    const text = t('common.time.daysAgo', { count: ageDays });
    return isInline ? lowerFirst(text) : text;
  }

  /** `40 minutes`, `1 hour 30 minutes` or `3 days 2 hours`: the largest unit and the next, rounded down. */
  function formatDuration(durationMs: number): string {
    const minuteCount = Math.floor(durationMs / MINUTE_MS);
    if (minuteCount < 1) return t('common.time.lessThanMinute');
    const parts = [
      ['days', Math.floor(minuteCount / MINUTES_PER_DAY)],
      ['hours', Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR)],
      ['minutes', minuteCount < MINUTES_PER_DAY ? minuteCount % MINUTES_PER_HOUR : 0],
    ] as const;
    return parts
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => t(`common.time.${unit}`, { count }))
      .join(' ');
  }

  return {
    getMonthName,
    formatDate,
    formatShortDate,
    formatDateRange,
    formatPeriod,
    formatTimeZone,
    formatClockTime,
    formatDateTime,
    formatFullTime,
    formatRelativeDay,
    formatRelativeTime,
    formatInlineRelativeTime,
    formatDaysAgo,
    formatDuration,
  };
}

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;
