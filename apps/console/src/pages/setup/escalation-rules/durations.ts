import {
  getWorkingDayMs,
  MINUTE_MS,
  parseDecimal,
  type Translate,
  type WorkingHours,
} from '@tallywalk/core';
import round from 'lodash/round.js';

export const DURATION_UNITS = ['minute', 'hour', 'day'] as const;
type DurationUnit = (typeof DURATION_UNITS)[number];
export type DurationValues = { amount: string; unit: DurationUnit };

// With `workingHours`, a day is one shift.

function getUnitMinutes(unit: DurationUnit, workingHours: WorkingHours | null): number {
  // The length is NaN while the form has an incomplete time.
  const shiftMinutes = workingHours && getWorkingDayMs(workingHours) / MINUTE_MS;
  return { minute: 1, hour: 60, day: shiftMinutes || 24 * 60 }[unit];
}

/** Expresses `minuteCount` in the largest unit that divides it. */
export function splitDuration(
  minuteCount: number,
  workingHours: WorkingHours | null,
): DurationValues {
  const unit =
    DURATION_UNITS.findLast(
      (name) => minuteCount > 0 && minuteCount % getUnitMinutes(name, workingHours) === 0,
    ) ?? 'minute';
  return { amount: String(minuteCount / getUnitMinutes(unit, workingHours)), unit };
}

export function parseMinutes(
  { amount, unit }: DurationValues,
  workingHours: WorkingHours | null,
): number {
  const minuteCount = parseDecimal(amount) * getUnitMinutes(unit, workingHours);
  // Half a working day need not be whole minutes. Otherwise only the floating-point error is removed.
  return round(minuteCount, workingHours && unit === 'day' ? 0 : 6);
}

/** `3 days`, or `3 working days`. */
export function formatMinutes(
  t: Translate,
  minuteCount: number,
  workingHours: WorkingHours | null,
): string {
  const { amount, unit } = splitDuration(minuteCount, workingHours);
  const count = Number(amount);
  return workingHours
    ? t(`common.serviceLevels.workingTime.${unit}`, { count })
    : t(`common.time.${unit}s`, { count });
}
