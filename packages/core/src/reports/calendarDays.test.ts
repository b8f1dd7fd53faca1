import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common';
import {
  addDays,
  formatEpochDay,
  getCalendarDay,
  getEpochDay,
  getPreviousDateRange,
  getRecentDateRange,
  getZonedRange,
} from './calendarDays';

describe('date ranges', () => {
  it('makes the last 30 days today in the time zone and the 29 days before', () => {
    const nowMs = Date.parse('2027-01-08T03:00:00Z');
    expect(getRecentDateRange(30, nowMs, 'America/Toronto')).toEqual({
      from: '2026-12-09',
      to: '2027-01-07',
    });
    expect(getRecentDateRange(1, nowMs, 'Asia/Tokyo')).toEqual({
      from: '2027-01-08',
      to: '2027-01-08',
    });
  });

  it('makes the previous range as long as the range, ending the day before it', () => {
    expect(getPreviousDateRange({ from: '2024-03-01', to: '2024-03-07' })).toEqual({
      from: '2024-02-23',
      to: '2024-02-29',
    });
  });
});

describe('getZonedRange', () => {
  it.each([
    ['America/Toronto', '2026-03-08', '2026-03-08T05:00:00Z', 23],
    ['America/Toronto', '2026-11-01', '2026-11-01T04:00:00Z', 25],
    ['Australia/Lord_Howe', '2025-10-05', '2025-10-04T13:30:00Z', 23.5],
    ['America/Havana', '2025-03-09', '2025-03-09T05:00:00Z', 23],
    ['America/Havana', '2025-11-02', '2025-11-02T04:00:00Z', 25],
    ['Pacific/Apia', '2011-12-30', '2011-12-30T10:00:00Z', 0],
  ])(
    'in %s, starts %s at %s and gives it %d hours',
    (timeZone, date, expectedStart, expectedHours) => {
      const { startMs, endMs } = getZonedRange({ from: date, to: date }, timeZone);
      expect(startMs).toBe(Date.parse(expectedStart));
      expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
    },
  );

  it('puts any time in the same day as getCalendarDay', () => {
    const timeArbitrary = fc.integer({ min: Date.UTC(2012, 0), max: Date.UTC(2040, 0) });
    fc.assert(
      fc.property(fc.constantFrom(...moment.tz.names()), timeArbitrary, (timeZone, timeMs) => {
        const date = getCalendarDay(timeMs, timeZone);
        const day = getZonedRange({ from: date, to: date }, timeZone);
        const year = getZonedRange({ from: addDays(date, -364), to: date }, timeZone);
        expect(timeMs).toBeGreaterThanOrEqual(day.startMs);
        expect(timeMs).toBeLessThan(day.endMs);
        expect(formatEpochDay(getEpochDay(timeMs, year))).toBe(date);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
