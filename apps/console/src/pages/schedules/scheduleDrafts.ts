import {
  dateRangeSchema,
  getDayDifference,
  type Schedule,
  type ScheduleBody,
  scheduleBodySchema,
} from '@tallywalk/core';
import { z } from 'zod';
import { buildScheduleBody, type ScheduleValues } from './scheduleValues';

// These read a form that is still being filled in, for the text that describes it.

/** A longer pause is a mistyped year, and listing its periods would stall the typing. */
const MAX_DESCRIBED_PAUSE_DAY_COUNT = 3660;

const { periodUnit, periodLength, weekdays, startDate, endDate } = scheduleBodySchema.shape;
const calendarSchema = z.object({ periodUnit, periodLength, weekdays, startDate, endDate });

function listValidPauses({ pauses }: ScheduleValues) {
  return pauses.filter((pause) => dateRangeSchema.safeParse(pause).success);
}

/** Returns the fields that decide the periods, or `undefined` while one of them is invalid. */
export function parseCalendarFields(values: ScheduleValues) {
  const { data } = calendarSchema.safeParse(buildScheduleBody(values, undefined));
  const pauses = listValidPauses(values).filter(
    ({ from, to }) => getDayDifference(to, from) <= MAX_DESCRIBED_PAUSE_DAY_COUNT,
  );
  return data && { ...data, pauses };
}

/** Returns `null` while a field that affects the counts is invalid. The name affects none. */
export function parseDraftBody(
  values: ScheduleValues,
  stored: Schedule | undefined,
): ScheduleBody | null {
  if (values.hasChosenAreas && values.areaIds.length === 0) return null;
  const draft = { ...values, name: 'draft', inspectorId: null, pauses: listValidPauses(values) };
  return scheduleBodySchema.safeParse(buildScheduleBody(draft, stored)).data ?? null;
}
