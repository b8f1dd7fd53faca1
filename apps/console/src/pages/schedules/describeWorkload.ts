import { estimateMonthlyCount, type Schedule } from '@tallywalk/core';
import type { ConsoleTranslate } from '../../hooks/useI18n';

const MONTHS_PER_YEAR = 12;

/** `About 30 inspections a month`. Fewer than two a month are given for a year. */
export function describeWorkload(t: ConsoleTranslate, schedule: Schedule): string {
  const monthlyCount = estimateMonthlyCount(schedule);
  if (monthlyCount === 0) return t('console.schedules.workload.none');
  return monthlyCount < 2
    ? t('console.schedules.workload.year', {
        count: Math.round(monthlyCount * MONTHS_PER_YEAR) || 1,
      })
    : t('console.schedules.workload.month', { count: Math.round(monthlyCount) });
}
