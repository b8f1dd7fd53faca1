import { expect, test } from 'vitest';
import { getCalendarDateRange, getPreviousDateRange } from './calendarDays';

const NEW_YEAR_MS = Date.parse('2027-01-01T02:00:00Z');

test.each([
  ['thisMonth', 'Europe/London', '2027-01-01', '2027-01-31'],
  ['lastMonth', 'Europe/London', '2026-12-01', '2026-12-31'],
  ['lastQuarter', 'Europe/London', '2026-10-01', '2026-12-31'],
  ['thisMonth', 'America/Toronto', '2026-12-01', '2026-12-31'],
  ['lastMonth', 'America/Toronto', '2026-11-01', '2026-11-30'],
  ['lastQuarter', 'America/Toronto', '2026-07-01', '2026-09-30'],
] as const)('takes %s from the calendar of %s', (period, timeZone, from, to) => {
  expect(getCalendarDateRange(period, NEW_YEAR_MS, timeZone)).toEqual({ from, to });
});

test.each([
  ['2024-03-01', '2024-03-31', '2024-02-01', '2024-02-29'],
  ['2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['2027-03-01', '2027-03-30', '2027-01-30', '2027-02-28'],
  ['2027-02-02', '2027-03-01', '2027-01-05', '2027-02-01'],
])('compares %s to %s with %s to %s', (from, to, expectedFrom, expectedTo) => {
  expect(getPreviousDateRange({ from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});
