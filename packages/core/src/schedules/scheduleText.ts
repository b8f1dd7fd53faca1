import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import type { I18n } from '../i18n';
import { ALL_WEEKDAYS, type Schedule } from './scheduleSchemas';
import { getRequiredCount } from './tallies';

const MEAN_MONTH_DAY_COUNT = 365.25 / 12;
const DAY_COUNT_BY_UNIT = { day: 1, week: 7, month: MEAN_MONTH_DAY_COUNT };

/** Returns the inspections that a mean month requires, unrounded and without pauses. */
export function estimateMonthlyCount(schedule: Schedule): number {
  const { periodUnit, periodLength, weekdays } = schedule;
  const memberships = schedule.memberships.filter(({ removedOn }) => removedOn === null);
  const requiredCount = sumBy(Object.values(groupBy(memberships, 'siteId')), (siteMemberships) =>
    getRequiredCount(schedule, sumBy(siteMemberships, 'areaIds.length')),
  );
  const weekLength = ALL_WEEKDAYS.length;
  const requiredStartWeekdays = ALL_WEEKDAYS.filter(
    (start) =>
      periodUnit !== 'day' ||
      weekdays.some((weekday) => (weekday - start + weekLength) % weekLength < periodLength),
  );
  const periodCount = MEAN_MONTH_DAY_COUNT / (DAY_COUNT_BY_UNIT[periodUnit] * periodLength);
  return (requiredCount * periodCount * requiredStartWeekdays.length) / weekLength;
}

export function getWeekdayName({ t }: I18n, weekday: number, width: 'short' | 'long'): string {
  return t(`common.schedules.weekdays.${width}`).split(',')[weekday - 1] ?? '';
}

/** `Every area once a week, from 4 January 2027.` */
export function describeSchedule(i18n: I18n, schedule: Schedule): string {
  const { t, formatDate, formatList } = i18n;
  const { periodUnit, periodLength, weekdays, endDate, sampleSize, areaIds } = schedule;
  const params = {
    count: sampleSize ?? schedule.inspectionsPerArea,
    interval: t(`common.schedules.intervals.${periodUnit}`, { count: periodLength }),
    date: formatDate(schedule.startDate),
  };
  const selection = areaIds.length > 0 ? 'chosen' : 'all';
  const sentences = [
    sampleSize === null
      ? t(`common.schedules.everyArea.${selection}`, params)
      : t(`common.schedules.sample.${selection}`, params),
  ];
  if (periodUnit === 'day' && weekdays.length < ALL_WEEKDAYS.length) {
    const dayNames = formatList(weekdays.map((weekday) => getWeekdayName(i18n, weekday, 'long')));
    sentences.push(t('common.schedules.onWeekdays', { dayNames }));
  }
  if (endDate) sentences.push(t('common.schedules.lastDay', { date: formatDate(endDate) }));
  return sentences.join(' ');
}
