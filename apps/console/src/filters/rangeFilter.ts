import {
  type DateRange,
  dateRangeSchema,
  getRecentDateRange,
  REPORT_DAY_COUNTS,
} from '@tallywalk/core';

/** A custom range, a number of recent days, or neither. */
export type RangeFilter = { days?: number; from?: string; to?: string };

const DEFAULT_DAY_COUNT = 30;

export function parseRangeFilter({ days, from, to }: Record<string, string>): RangeFilter {
  const customRange = dateRangeSchema.safeParse({ from, to });
  return customRange.data ?? { days: REPORT_DAY_COUNTS.find((count) => String(count) === days) };
}

/** For a page that always shows a range. */
export function addDefaultRange<Filters extends RangeFilter>(filters: Filters): Filters {
  return filters.from ? filters : { ...filters, days: filters.days ?? DEFAULT_DAY_COUNT };
}

export function resolveDateRange(
  { days = DEFAULT_DAY_COUNT, from, to }: RangeFilter,
  nowMs: number,
  timeZone: string,
): DateRange {
  return from && to ? { from, to } : getRecentDateRange(days, nowMs, timeZone);
}
