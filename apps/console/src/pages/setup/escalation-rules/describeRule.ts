import { type EscalationRule, formatCount } from '@tallywalk/core';
import type { SetupData } from '../../../api/bootstrap';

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
): string {
  if (levels.length === 0) return 'Overdue work orders aren’t escalated.';
  const clauses = levels.map(({ afterMinutesOverdue, notifyUserIds }, levelIndex) => {
    const { count, unit } = splitDelay(afterMinutesOverdue);
    const delay = count > 0 ? `${formatCount(count, unit)} overdue` : 'overdue';
    const names = notifyUserIds.flatMap((userId) => {
      const user = userById.get(userId);
      return user?.active ? [user.label] : [];
    });
    const recipients = new Intl.ListFormat('en-GB').format(names) || 'the admins';
    return `${levelIndex === 0 ? 'When a work order is' : 'at'} ${delay}, e-mail ${recipients}`;
  });
  return `${clauses.join('; ')}.`;
}
