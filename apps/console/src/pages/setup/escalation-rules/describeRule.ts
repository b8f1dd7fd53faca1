import {
  getPriorityHours,
  getWeekdayName,
  isActiveStaff,
  parseDateTimeInput,
  PRIORITIES,
  type RuleTerms,
  type WorkingHours,
} from '@tallywalk/core';
import type { SetupData } from '../../../api/bootstrap';
import type { ConsoleI18n } from '../../../hooks/useI18n';
import { formatMinutes } from './durations';

/** No time zone changed its clocks on this day. */
const REFERENCE_DATE = '2025-01-01';

/** Reads the levels back as one sentence, naming only the users who would get the e-mail now. */
export function describeRule(
  rule: RuleTerms | undefined,
  userById: SetupData['userById'],
  { t, formatList }: ConsoleI18n,
): string {
  if (!rule?.levels.length) return t('console.escalationRules.summary.noLevels');
  const clauses = rule.levels.map(({ afterMinutesOverdue, notifyUserIds }, levelIndex) => {
    const userLabels = notifyUserIds.flatMap((userId) => {
      const user = userById.get(userId);
      return user?.hasEmail && isActiveStaff(user) ? [user.label] : [];
    });
    const names = formatList(userLabels) || t('console.escalationRules.summary.admins');
    if (afterMinutesOverdue === 0)
      return t('console.escalationRules.summary.immediateLevel', { names });
    const delay = formatMinutes(t, afterMinutesOverdue, rule.workingHours);
    return levelIndex === 0
      ? t('console.escalationRules.summary.firstLevel', { delay, names })
      : t('console.escalationRules.summary.laterLevel', { delay, names });
  });
  return `${clauses.join('; ')}.`;
}

/** `Urgent: 4 hours · High: 1 working day`, and so on. */
export function describeDueTimes(
  { dueMinutesByPriority, workingHours }: RuleTerms,
  { t }: ConsoleI18n,
): string {
  return PRIORITIES.toReversed()
    .map((priority) => {
      const duration = formatMinutes(
        t,
        dueMinutesByPriority[priority],
        getPriorityHours(priority, workingHours),
      );
      return `${t(`common.workOrders.priorities.${priority}`)}: ${duration}`;
    })
    .join(' · ');
}

export function describeWorkingHours(
  workingHours: WorkingHours,
  today: string,
  i18n: ConsoleI18n,
): string {
  const { t, formatList, formatClockTime, formatDate, timeZone } = i18n;
  const formatTime = (clockTime: string) =>
    formatClockTime(parseDateTimeInput(`${REFERENCE_DATE}T${clockTime}`, timeZone) ?? 0);
  const shiftText = t('console.serviceLevels.hours.summary', {
    dayNames: formatList(
      workingHours.weekdays.map((weekday) => getWeekdayName(i18n, weekday, 'short')),
    ),
    startTime: formatTime(workingHours.startTime),
    endTime: formatTime(workingHours.endTime),
  });
  const nextHoliday = workingHours.holidays.find((date) => date >= today);
  const holidayText = nextHoliday
    ? t('console.serviceLevels.holidays.next', { date: formatDate(nextHoliday) })
    : t('console.serviceLevels.holidays.none');
  return `${shiftText} · ${holidayText}`;
}
