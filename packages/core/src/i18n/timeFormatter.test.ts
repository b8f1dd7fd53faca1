import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../common';
import { SERVER_CATALOGUES } from '../messages/server';
import { createI18n } from './i18n';

const createFormatter = (timeZone) =>
  createI18n(SERVER_CATALOGUES.en, { locale: 'en-GB', timeZone });
const {
  formatDateRange,
  formatDateTime,
  formatDaysAgo,
  formatDuration,
  formatInlineRelativeTime,
  formatRelativeTime,
} = createFormatter('America/Toronto');
const nowMs = Date.parse('2027-01-07T23:30:00-05:00');

describe('time formatting', () => {
  it.each([
    ['America/Toronto', '7 January 2027, 09:31 (Toronto time)'],
    ['America/Argentina/Buenos_Aires', '7 January 2027, 11:31 (Buenos Aires time)'],
    ['UTC', '7 January 2027, 14:31 (UTC)'],
    ['Etc/GMT-10', '8 January 2027, 00:31 (Etc/GMT-10)'],
  ])('names the zone %s in a full time', (zoneName, expected) => {
    expect(createFormatter(zoneName).formatFullTime('2027-01-07T14:31:00Z')).toBe(expected);
  });

  it.each([
    ['Europe/London', 'hora de Londres'],
    ['America/Mexico_City', 'hora de Ciudad de México'],
    ['America/New_York', 'hora de Nueva York'],
    ['Asia/Kolkata', 'hora de Calcuta'],
    ['America/Argentina/Buenos_Aires', 'hora de Buenos Aires'],
    ['UTC', 'UTC'],
  ])('names the zone %s in Spanish, in an English-speaking region too', (timeZone, expected) => {
    const { formatTimeZone } = createI18n(SERVER_CATALOGUES.es, { locale: 'en-GB', timeZone });
    expect(formatTimeZone()).toBe(expected);
  });

  it.each([
    ['2027-01-07T00:00', 'Today 00:00', 'today 00:00', 'Today'],
    ['2027-01-06T23:59', 'Yesterday 23:59', 'yesterday 23:59', 'Yesterday'],
    ['2027-01-08T00:10', 'Tomorrow 00:10', 'tomorrow 00:10', 'Tomorrow'],
    ['2027-01-04T15:20', '4 Jan 15:20', '4 Jan 15:20', '3 days ago'],
    ['2026-11-28T09:05', '28 Nov 2026 09:05', '28 Nov 2026 09:05', '28 Nov 2026'],
  ])('relates local time %s to today in the zone', (localTime, ...expected) => {
    const formatters = [formatRelativeTime, formatInlineRelativeTime, formatDaysAgo];
    expect(formatters.map((format) => format(`${localTime}:00-05:00`, nowMs))).toEqual(expected);
  });

  it.each([
    ['2026-12-09', '9 December 2026 to 7 January 2027'],
    ['2027-01-01', '1 January to 7 January 2027'],
    ['2027-01-07', '7 January 2027'],
  ])('formats the range from %s', (from, expected) => {
    expect(formatDateRange({ from, to: '2027-01-07' })).toBe(expected);
  });

  it.each([
    [0.9, 'less than a minute'],
    [1, '1 minute'],
    [40.9, '40 minutes'],
    [90, '1 hour 30 minutes'],
    [240, '4 hours'],
    [1445, '1 day'],
    [4450, '3 days 2 hours'],
  ])('formats a duration of %d minutes', (minuteCount, expected) => {
    expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
  });

  it('formats a date and time in the zone', () => {
    expect(formatDateTime(nowMs)).toBe('7 Jan 2027, 23:30');
  });
});
