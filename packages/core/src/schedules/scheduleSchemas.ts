import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import {
  createIssueText,
  createLineSchema,
  createOptionalSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from '../common';
import { dateRangeSchema } from '../reports';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** ISO 8601 numbers: Monday is 1. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const SCHEDULE_LIMITS = {
  /** Bounds the number of ended periods. */
  minStartDate: '2000-01-01',
  periodLength: 366,
  inspectionsPerArea: 100,
  sampleSize: 100_000,
  pauseCount: 200,
  excusalCount: 1000,
  reasonLength: 300,
  scheduleCount: 10_000,
  /** Periods times sites, in one report or preview. */
  sitePeriodCount: 1_000_000,
} as const;

function createCountSchema(max: number) {
  const issueText = createIssueText('common.schedules.issues.count', { max });
  return z.int(issueText).min(1, issueText).max(max, issueText);
}

const idSetSchema = z.array(idSchema).overwrite(uniq);

/** The body of a `PUT`. An omitted field keeps its stored value, and `null` restores its default. */
export const scheduleWriteSchema = z.object({
  name: nameSchema,
  templateId: z.string(createIssueText('common.schedules.issues.noTemplate')).pipe(idSchema),
  siteIds: idSetSchema.min(1, createIssueText('common.schedules.issues.noSites')),
  periodUnit: z.enum(PERIOD_UNITS),
  startDate: dateSchema.refine(
    (date) => date >= SCHEDULE_LIMITS.minStartDate,
    createIssueText('common.schedules.issues.earlyStart'),
  ),
  periodLength: createCountSchema(SCHEDULE_LIMITS.periodLength).nullish(),
  weekdays: z
    .array(createCountSchema(ALL_WEEKDAYS.length))
    .overwrite((weekdays) => [...new Set(weekdays)].sort())
    .min(1, createIssueText('common.schedules.issues.noWeekdays'))
    .nullish(),
  endDate: dateSchema.nullish(),
  areaIds: idSetSchema.nullish(),
  inspectionsPerArea: createCountSchema(SCHEDULE_LIMITS.inspectionsPerArea).nullish(),
  sampleSize: createCountSchema(SCHEDULE_LIMITS.sampleSize).nullish(),
  inspectorId: idSchema.nullish(),
  pauses: z
    .array(dateRangeSchema)
    .max(
      SCHEDULE_LIMITS.pauseCount,
      createIssueText('common.items.issues.tooManyEntries', { max: SCHEDULE_LIMITS.pauseCount }),
    )
    .nullish(),
  archived: z.boolean().nullish(),
});
export type ScheduleWrite = z.infer<typeof scheduleWriteSchema>;

const writeShape = scheduleWriteSchema.shape;

/** Checks a whole schedule, as the form holds it and as the server stores it. */
export const scheduleBodySchema = scheduleWriteSchema
  .extend({
    periodLength: createOptionalSchema(writeShape.periodLength, 1),
    weekdays: createOptionalSchema(writeShape.weekdays, ALL_WEEKDAYS),
    endDate: createOptionalSchema(writeShape.endDate, null),
    areaIds: writeShape.areaIds.transform((areaIds) => areaIds ?? []),
    inspectionsPerArea: createOptionalSchema(writeShape.inspectionsPerArea, 1),
    sampleSize: createOptionalSchema(writeShape.sampleSize, null),
    inspectorId: createOptionalSchema(writeShape.inspectorId, null),
    pauses: writeShape.pauses.transform((pauses) => pauses ?? []),
    archived: createOptionalSchema(writeShape.archived, false),
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ['endDate'],
    error: createIssueText('common.validation.rangeOrder'),
  });
export type ScheduleBody = z.infer<typeof scheduleBodySchema>;

export const storedRangeSchema = z.object({ from: z.string(), to: z.string() });

/** The fields that decide the periods, and what each one requires of an area or a site. */
export const scheduleTermsSchema = z.object({
  templateId: z.string(),
  periodUnit: z.enum(PERIOD_UNITS),
  periodLength: z.number(),
  /** Applies when `periodUnit` is `day`. */
  weekdays: z.array(z.number()),
  startDate: z.string(),
  endDate: z.string().nullable(),
  inspectionsPerArea: z.number(),
  sampleSize: z.number().nullable(),
  pauses: z.array(storedRangeSchema),
  archived: z.boolean(),
  /** Its template's, which the server copies. */
  isInternal: z.boolean().optional(),
});
export type ScheduleTerms = z.infer<typeof scheduleTermsSchema>;

/** Areas of one site that entered and left a schedule together. `isMemberInPeriod` reads it. */
const membershipSchema = z.object({
  siteId: z.string(),
  areaIds: z.array(z.string()),
  /** `null` for the areas that the schedule was created with. */
  addedOn: z.string().nullable(),
  /** Whether the period that was running on `addedOn` leaves them out. */
  isDeferred: z.boolean(),
  removedOn: z.string().nullable(),
  /** The schedule's name when the site was last taken off it. */
  formerName: z.string().optional(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const excusalBodySchema = dateRangeSchema.safeExtend({
  siteId: createOptionalSchema(idSchema, null),
  reason: createLineSchema(
    SCHEDULE_LIMITS.reasonLength,
    createIssueText('common.schedules.issues.noReason'),
  ),
});
export type ExcusalBody = z.infer<typeof excusalBodySchema>;

/** Excuses what was missed in the periods whose last day is in its range. */
export const excusalSchema = storedRangeSchema.extend({
  id: z.string(),
  /** `null` for every site of the schedule. */
  siteId: z.string().nullable(),
  reason: z.string(),
});
export type Excusal = z.infer<typeof excusalSchema>;

export const scheduleSchema = scheduleTermsSchema.extend({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  siteIds: z.array(z.string()),
  /** Empty means every area that the template applies to. */
  areaIds: z.array(z.string()),
  inspectorId: z.string().nullable(),
  // The server derives the fields below.
  createdOn: z.string(),
  /** Oldest first. Each governs the periods that ended while it was current. */
  pastTerms: z.array(scheduleTermsSchema.extend({ replacedOn: z.string() })),
  memberships: z.array(membershipSchema),
  excusals: z.array(excusalSchema),
  /** `true` for a supervisor who lacks some of its sites. It is not stored. */
  isReadOnly: z.boolean().optional(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/**
 * What the Due list needs from beyond a phone's history: each area's newest `inspectionsPerArea`
 * inspections of the running period or, for a sample, its newest one of any date.
 */
export const scheduleProgressReplySchema = z.object({
  inspections: z.array(
    z.object({
      id: z.string(),
      areaId: z.string(),
      templateId: z.string(),
      submittedAt: z.string(),
      scorePercent: z.number(),
      passed: z.boolean(),
    }),
  ),
});
export type ScheduleProgressReply = z.infer<typeof scheduleProgressReplySchema>;
