import { z } from 'zod';
import { createIssueText, idSchema, LIMITS, nameSchema } from '../common';

const MAX_MINUTES_OVERDUE = 365 * 24 * 60;
const MAX_LEVEL_USER_COUNT = 100;
const MINUTES_MESSAGE = createIssueText('common.validation.levelDelay');

const escalationLevelBodySchema = z.object({
  afterMinutesOverdue: z
    .int(MINUTES_MESSAGE)
    .min(0, MINUTES_MESSAGE)
    .max(MAX_MINUTES_OVERDUE, MINUTES_MESSAGE),
  notifyUserIds: z
    .array(idSchema)
    .overwrite((userIds) => [...new Set(userIds)])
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
});

export const escalationRuleSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  levels: z.array(
    z.object({ afterMinutesOverdue: z.number(), notifyUserIds: z.array(z.string()) }),
  ),
});
export type EscalationRule = z.infer<typeof escalationRuleSchema>;
