import { expect, it } from 'vitest';
import { formatDateTimeInput, parseDateTimeInput } from './dateTimeInput';

it('converts a date and time input in the zone, and refuses an invalid one', () => {
  const timeZone = 'America/Toronto';
  expect(formatDateTimeInput('2027-01-08T04:30:00Z', timeZone)).toBe('2027-01-07T23:30');
  expect(parseDateTimeInput('2027-01-07T23:30', timeZone)).toBe('2027-01-08T04:30:00.000Z');
  expect(parseDateTimeInput('2027-02-30T10:00', timeZone)).toBeNull();
  expect(parseDateTimeInput('', timeZone)).toBeNull();
});
