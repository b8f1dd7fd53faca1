import { useSetupData } from '../api/bootstrap';
import { useI18n } from '../hooks/useI18n';
import { useNowMs } from '../hooks/useNowMs';
import type { ReportFilters } from './inspectionFilters';
import { addDefaultRange, type RangeFilter, resolveDateRange } from './rangeFilter';
import { type FilterParser, useUrlFilters } from './useUrlFilters';

/** Returns `filters` as a request's query, which has `from` and `to` in place of `days`. */
export function useRangeQuery<Filters extends RangeFilter>(filters: Filters) {
  const { days, from, to, ...recordFilters } = filters;
  const range = resolveDateRange(filters, useNowMs(), useSetupData().organisation.timeZone);
  return { ...range, ...recordFilters };
}

/** `useUrlFilters` for a page that always shows a range. `urlFilters` lacks the default one. */
export function useReportFilters<Filters extends ReportFilters>(
  parseFilters: FilterParser<Filters>,
) {
  const { formatDateRange, formatTimeZone } = useI18n();
  const { filters: urlFilters, hasFilters, updateFilters } = useUrlFilters(parseFilters);
  const filters = addDefaultRange(urlFilters);
  const query = useRangeQuery(filters);
  const range = { from: query.from, to: query.to };
  return {
    filters,
    urlFilters,
    query,
    rangeText: `${formatDateRange(range)} · ${formatTimeZone()}`,
    filterBarProps: { filters, hasFilters, updateFilters, range },
  };
}
