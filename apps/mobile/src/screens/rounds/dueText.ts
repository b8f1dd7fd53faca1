import {
  DAYS_PER_WEEK,
  getDayDifference,
  getWeekday,
  getWeekdayName,
  parseEpochDay,
  type DueWork,
} from '@tallywalk/core';
import type { PhoneI18n } from '../../hooks';

/** `Today`, `By Friday` or `By 31 Jan`. */
export function describeDeadline(i18n: PhoneI18n, lastDay: string, today: string): string {
  if (lastDay === today) return i18n.t('common.time.today');
  const day =
    getDayDifference(lastDay, today) < DAYS_PER_WEEK
      ? getWeekdayName(i18n, getWeekday(parseEpochDay(lastDay)), 'long')
      : i18n.formatShortDate(lastDay, today);
  return i18n.t('phone.due.deadline', { day });
}

export function describeDueCount({ t }: PhoneI18n, work: DueWork): string {
  const { sampleSize, inspectionsPerArea } = work.period.terms;
  const count = work.dueCount;
  if (sampleSize !== null) {
    return work.completedCount > 0
      ? t('phone.due.sampleLeft', { count })
      : t('phone.due.sample', { count });
  }
  return inspectionsPerArea > 1
    ? t('phone.due.inspectionsLeft', { count })
    : t('phone.due.areasLeft', { count });
}
