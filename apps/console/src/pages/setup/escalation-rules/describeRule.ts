import { type EscalationRule, isStaff } from '@tallywalk/core';
import type { SetupData } from '../../../api/bootstrap';
import type { ConsoleI18n } from '../../../hooks/useI18n';

export const MINUTES_BY_UNIT = { minute: 1, hour: 60, day: 24 * 60 };
export type DelayUnit = keyof typeof MINUTES_BY_UNIT;
export const DELAY_UNITS: DelayUnit[] = ['minute', 'hour', 'day'];

/** Expresses `minuteCount` in the largest unit that divides it. */
export function splitDelay(minuteCount: number): { count: number; unit: DelayUnit } {
  const unit =
    DELAY_UNITS.findLast((name) => minuteCount > 0 && minuteCount % MINUTES_BY_UNIT[name] === 0) ??
    'minute';
  return { count: minuteCount / MINUTES_BY_UNIT[unit], unit };
}

/** Reads `levels` back as one sentence, naming only the users who would get the e-mail now. */
export function describeRule(
  levels: EscalationRule['levels'],
  userById: SetupData['userById'],
  { t, formatList }: ConsoleI18n,
): string {
  if (levels.length === 0) return t('console.escalationRules.summary.noLevels');
  const clauses = levels.map(({ afterMinutesOverdue, notifyUserIds }, levelIndex) => {
    const { count, unit } = splitDelay(afterMinutesOverdue);
    const userLabels = notifyUserIds.flatMap((userId) => {
      const user = userById.get(userId);
      return user?.active && user.hasEmail && isStaff(user.role) ? [user.label] : [];
    });
    const names = formatList(userLabels) || t('console.escalationRules.summary.admins');
    if (count === 0) return t('console.escalationRules.summary.immediateLevel', { names });
    const delay = t(`common.time.${unit}s`, { count });
    return levelIndex === 0
      ? t('console.escalationRules.summary.firstLevel', { delay, names })
      : t('console.escalationRules.summary.laterLevel', { delay, names });
  });
  return `${clauses.join('; ')}.`;
}
