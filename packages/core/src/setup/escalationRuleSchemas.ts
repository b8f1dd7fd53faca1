import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { createIssueText, idSchema, LIMITS, nameSchema } from '../common';
import { workingHoursBodySchema, workingHoursSchema } from './workingHours';

const MAX_MINUTE_COUNT = 365 * 24 * 60;
const MAX_LEVEL_USER_COUNT = 100;
const MINUTES_MESSAGE = createIssueText('common.validation.levelDelay');
const DUE_MINUTES_MESSAGE = createIssueText('common.serviceLevels.issues.dueMinutes');

export const DEFAULT_DUE_MINUTES_BY_PRIORITY = {
  urgent: 240,
  high: 1440,
  normal: 4320,
  low: 10_080,
};

function createDueMinutesSchema(minutesSchema: z.ZodNumber) {
  return z.object({
    urgent: minutesSchema,
    high: minutesSchema,
    normal: minutesSchema,
    low: minutesSchema,
  });
}

const escalationLevelBodySchema = z.object({
  afterMinutesOverdue: z
    .int(MINUTES_MESSAGE)
    .min(0, MINUTES_MESSAGE)
    .max(MAX_MINUTE_COUNT, MINUTES_MESSAGE),
  notifyUserIds: z
    .array(idSchema)
    .overwrite(uniq)
    .max(
      MAX_LEVEL_USER_COUNT,
      createIssueText('common.validation.tooManyLevelUsers', { maxCount: MAX_LEVEL_USER_COUNT }),
    ),
});

export const escalationRuleBodySchema = z.object({
  name: nameSchema,
  levels: z
    .array(escalationLevelBodySchema)
    .max(
      LIMITS.escalationLevelCount,
      createIssueText('common.validation.tooManyLevels', { maxCount: LIMITS.escalationLevelCount }),
    )
    .superRefine((levels, context) => {
      levels.forEach((level, levelIndex) => {
        const previousLevel = levels[levelIndex - 1];
        if (previousLevel && level.afterMinutesOverdue <= previousLevel.afterMinutesOverdue) {
          context.addIssue({
            code: 'custom',
            path: [levelIndex, 'afterMinutesOverdue'],
            message: createIssueText('common.validation.levelOrder', { level: levelIndex }),
          });
        }
      });
    }),
  // Left out, each of these keeps its stored value. `null` restores its default.
  dueMinutesByPriority: createDueMinutesSchema(
    z
      .int(DUE_MINUTES_MESSAGE)
      .min(1, DUE_MINUTES_MESSAGE)
      .max(MAX_MINUTE_COUNT, DUE_MINUTES_MESSAGE),
  ).nullish(),
  workingHours: workingHoursBodySchema.nullish(),
});
export type EscalationRuleBody = z.infer<typeof escalationRuleBodySchema>;

export const escalationRuleSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  levels: z.array(
    z.object({ afterMinutesOverdue: z.number(), notifyUserIds: z.array(z.string()) }),
  ),
  /** With `workingHours`, these and the levels' minutes are working time, except for urgent orders. */
  dueMinutesByPriority: createDueMinutesSchema(z.number()).default(DEFAULT_DUE_MINUTES_BY_PRIORITY),
  workingHours: workingHoursSchema.nullable().default(null),
});
export type EscalationRule = z.infer<typeof escalationRuleSchema>;
