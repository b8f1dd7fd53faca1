import sortBy from 'lodash/sortBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { createIssueText, dateSchema, DAY_MS } from '../common';
import { formatEpochDay, getWeekday } from '../reports/calendarDays';
import { getUtcOffsetMs, getZone } from '../time-zones/moment';

const MAX_HOLIDAY_COUNT = 500;
/** Bounds the search where a long duration meets a few working minutes a week. */
const MAX_SEARCH_MS = 3650 * DAY_MS;
const WEEKDAYS_MESSAGE = createIssueText('common.serviceLevels.issues.weekdays');

const clockTimeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: createIssueText('common.serviceLevels.issues.clockTime'),
});

/** A shift belongs to the day on which it starts. Equal times make a shift of 24 hours. */
export const workingHoursBodySchema = z.object({
  /** 1 is Monday, and 7 is Sunday. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .overwrite((weekdays) => sortBy(uniq(weekdays)))
    .min(1, WEEKDAYS_MESSAGE),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  holidays: z
    .array(dateSchema)
    .overwrite((dates) => sortBy(uniq(dates)))
    .max(
      MAX_HOLIDAY_COUNT,
      createIssueText('common.serviceLevels.issues.tooManyHolidays', {
        maxCount: MAX_HOLIDAY_COUNT,
      }),
    )
    .nullish()
    .transform((dates) => dates ?? []),
});

export const workingHoursSchema = z.object({
  weekdays: z.array(z.number()),
  startTime: z.string(),
  endTime: z.string(),
  holidays: z.array(z.string()),
});
export type WorkingHours = z.infer<typeof workingHoursSchema>;

/** With `workingHours` of `null`, all time is working time. */
export interface WorkingCalendar {
  workingHours: WorkingHours | null;
  timeZone: string;
}

/** Returns the milliseconds from midnight to `clockTime`, which is `HH:mm`. */
function parseClockTimeMs(clockTime: string): number {
  return Date.parse(`1970-01-01T${clockTime}:00Z`);
}

/** Returns the length of a shift that has no clock change. */
export function getWorkingDayMs({
  startTime,
  endTime,
}: Pick<WorkingHours, 'startTime' | 'endTime'>): number {
  const differenceMs = parseClockTimeMs(endTime) - parseClockTimeMs(startTime);
  return differenceMs > 0 ? differenceMs : differenceMs + DAY_MS;
}

function isWorkingDay({ weekdays, holidays }: WorkingHours, epochDay: number): boolean {
  return weekdays.includes(getWeekday(epochDay)) && !holidays.includes(formatEpochDay(epochDay));
}

/** Splits the time from `fromMs` to `toMs` at each clock change. */
function* iterateOffsetIntervals(fromMs: number, toMs: number, timeZone: string) {
  const zone = getZone(timeZone);
  for (let startMs = fromMs; startMs < toMs;) {
    const endMs = Math.min(zone.untils[sortedLastIndex(zone.untils, startMs)] ?? toMs, toMs);
    yield { startMs, endMs, utcOffsetMs: getUtcOffsetMs(zone, startMs) };
    startMs = endMs;
  }
}

/** Yields, in order, the intervals from `fromMs` to `toMs` in which the local clock is in a shift. */
function* iterateWorkingIntervals(
  fromMs: number,
  toMs: number,
  { workingHours, timeZone }: WorkingCalendar,
) {
  if (!workingHours) {
    if (fromMs < toMs) yield { startMs: fromMs, endMs: toMs };
    return;
  }
  const workingDayMs = getWorkingDayMs(workingHours);
  for (const interval of iterateOffsetIntervals(fromMs, toMs, timeZone)) {
    const shiftOffsetMs = parseClockTimeMs(workingHours.startTime) - interval.utcOffsetMs;
    const getShiftDay = (timeMs: number) => Math.floor((timeMs - shiftOffsetMs) / DAY_MS);
    const lastDay = getShiftDay(interval.endMs);
    for (let epochDay = getShiftDay(interval.startMs); epochDay <= lastDay; epochDay++) {
      const shiftStartMs = epochDay * DAY_MS + shiftOffsetMs;
      const startMs = Math.max(shiftStartMs, interval.startMs);
      const endMs = Math.min(shiftStartMs + workingDayMs, interval.endMs);
      if (startMs < endMs && isWorkingDay(workingHours, epochDay)) yield { startMs, endMs };
    }
  }
}

export function countWorkingMs(fromMs: number, toMs: number, calendar: WorkingCalendar): number {
  let totalMs = 0;
  for (const { startMs, endMs } of iterateWorkingIntervals(fromMs, toMs, calendar)) {
    totalMs += endMs - startMs;
  }
  return totalMs;
}

/** Returns the earliest time that is `durationMs` of working time after `fromMs`. */
export function addWorkingMs(
  fromMs: number,
  durationMs: number,
  calendar: WorkingCalendar,
): number {
  const latestMs = fromMs + MAX_SEARCH_MS;
  let remainingMs = durationMs;
  for (const { startMs, endMs } of iterateWorkingIntervals(fromMs, latestMs, calendar)) {
    if (remainingMs <= endMs - startMs) return startMs + remainingMs;
    remainingMs -= endMs - startMs;
  }
  return latestMs;
}
