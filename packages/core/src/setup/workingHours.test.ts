import fc from 'fast-check';
import memoize from 'lodash/memoize.js';
import times from 'lodash/times.js';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';
import { getDefaultDueAt, getNextEscalation } from '../work-orders';
import { addWorkingMs, countWorkingMs, workingHoursBodySchema } from './workingHours';

const MINUTES_PER_DAY = 1440;
const WINDOW_DAY_COUNT = 10;
const WINDOW_MINUTE_COUNT = WINDOW_DAY_COUNT * MINUTES_PER_DAY;

/** Each window has a weekend. All but the last have a clock change on their fourth or fifth day. */
const WINDOWS = [
  ['Europe/London', '2027-03-25'],
  ['Europe/London', '2027-10-28'],
  ['America/Toronto', '2027-03-11'],
  ['America/Toronto', '2027-11-04'],
  // The clock changes at midnight.
  ['America/Santiago', '2024-04-04'],
  ['America/Santiago', '2024-09-05'],
  // The clock changes by half an hour.
  ['Australia/Lord_Howe', '2027-03-31'],
  // A whole day is skipped.
  ['Pacific/Apia', '2011-12-27'],
  ['Asia/Kathmandu', '2027-12-23'],
].map(([timeZone, date]) => ({ timeZone, startMs: Date.parse(date) }));

const formatDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);

/** Reads the local clock at each minute from `Intl`, which shares nothing with the code under test. */
const readLocalClocks = memoize(({ timeZone, startMs }) => {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const describeDay = (dayMs) => ({
    date: formatDate(dayMs),
    weekday: new Date(dayMs).getUTCDay() || 7,
  });
  return times(WINDOW_MINUTE_COUNT, (minuteIndex) => {
    const [date, time] = format.format(startMs + minuteIndex * MINUTE_MS).split(' ');
    return {
      time,
      today: describeDay(Date.parse(date)),
      yesterday: describeDay(Date.parse(date) - DAY_MS),
    };
  });
});

function isWorkingMinute({ time, today, yesterday }, { weekdays, startTime, endTime, holidays }) {
  const hasShift = ({ date, weekday }) => weekdays.includes(weekday) && !holidays.includes(date);
  if (startTime < endTime) return time >= startTime && time < endTime && hasShift(today);
  return (time >= startTime && hasShift(today)) || (time < endTime && hasShift(yesterday));
}

/** Half of the times are in the hours in which clocks change. */
const clockTimeArbitrary = fc
  .oneof(
    fc.nat(MINUTES_PER_DAY - 1),
    fc.integer({ min: -4, max: 12 }).map((index) => index * 15),
  )
  .map((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16));

const scenarioArbitrary = fc.record({
  window: fc.constantFrom(...WINDOWS),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  startTime: clockTimeArbitrary,
  endTime: clockTimeArbitrary,
  holidayIndexes: fc.uniqueArray(fc.nat(WINDOW_DAY_COUNT), { maxLength: 3 }),
  fromIndex: fc.nat(5 * MINUTES_PER_DAY),
});

/** `workingMinutesMs` has the start of each working minute from `fromMs` to the end of the window. */
function expandScenario({ window, holidayIndexes, fromIndex, ...hours }) {
  const { timeZone, startMs } = window;
  const holidays = holidayIndexes.map((dayIndex) => formatDate(startMs + dayIndex * DAY_MS));
  const workingHours = { ...hours, holidays };
  return {
    calendar: { workingHours, timeZone },
    fromMs: startMs + fromIndex * MINUTE_MS,
    workingMinutesMs: readLocalClocks(window).flatMap((clock, index) =>
      index >= fromIndex && isWorkingMinute(clock, workingHours) ? startMs + index * MINUTE_MS : [],
    ),
  };
}

it('counts the working time that a minute-by-minute count gives', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.nat(5 * MINUTES_PER_DAY), (scenario, minuteCount) => {
      const { calendar, fromMs, workingMinutesMs } = expandScenario(scenario);
      const toMs = fromMs + minuteCount * MINUTE_MS;
      const expectedCount = workingMinutesMs.filter((timeMs) => timeMs < toMs).length;
      expect(countWorkingMs(fromMs, toMs, calendar)).toBe(expectedCount * MINUTE_MS);
    }),
    { numRuns: 200 },
  );
});

it('gives the due and escalation times that a minute-by-minute count gives', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.nat(), (scenario, seed) => {
      const { calendar, fromMs, workingMinutesMs } = expandScenario(scenario);
      fc.pre(workingMinutesMs.length > 1);
      const shiftEndCounts = workingMinutesMs.flatMap((timeMs, index) =>
        timeMs - workingMinutesMs[index - 1] > MINUTE_MS ? index : [],
      );
      const order = {
        status: 'open',
        priority: 'low',
        escalationLevel: 0,
        dueAt: new Date(fromMs).toISOString(),
      };
      for (const minuteCount of [1 + (seed % (workingMinutesMs.length - 1)), ...shiftEndCounts]) {
        const serviceLevel = {
          ...calendar,
          dueMinutesByPriority: { low: minuteCount },
          levels: [{ afterMinutesOverdue: minuteCount }],
        };
        expect(Date.parse(getDefaultDueAt('low', fromMs, serviceLevel))).toBe(
          workingMinutesMs[minuteCount - 1] + MINUTE_MS,
        );
        expect(getNextEscalation(order, serviceLevel).thresholdMs).toBe(
          workingMinutesMs[minuteCount],
        );
      }
    }),
    { numRuns: 200 },
  );
});

it.each([
  ['2027-03-27', 7],
  ['2027-06-05', 8],
  ['2027-10-30', 9],
])('gives the night shift of Saturday %s in London %i hours', (date, hourCount) => {
  const workingHours = { weekdays: [6], startTime: '22:00', endTime: '06:00', holidays: [] };
  const fromMs = Date.parse(date);
  expect(
    countWorkingMs(fromMs, fromMs + 2 * DAY_MS, { workingHours, timeZone: 'Europe/London' }),
  ).toBe(hourCount * HOUR_MS);
});

it('stops after ten years where the hours are too few for the duration', () => {
  const workingHours = { weekdays: [1], startTime: '09:00', endTime: '09:01', holidays: [] };
  expect(addWorkingMs(0, 365 * DAY_MS, { workingHours, timeZone: 'UTC' })).toBe(3650 * DAY_MS);
});

it('sorts weekdays and holidays, and drops their repeats', () => {
  const clockTimes = { startTime: '08:30', endTime: '17:00' };
  const holidays = ['2027-12-25', '2027-01-01', '2027-12-25'];
  expect(workingHoursBodySchema.parse({ ...clockTimes, weekdays: [5, 1, 5], holidays })).toEqual({
    ...clockTimes,
    weekdays: [1, 5],
    holidays: ['2027-01-01', '2027-12-25'],
  });
});
