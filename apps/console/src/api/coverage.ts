import type {
  Coverage,
  CoverageGrid,
  CoverageGridQuery,
  CoverageMetrics,
  CoverageQuery,
  ScheduleBody,
} from '@tallywalk/core';
import { keepPreviousData, queryOptions, skipToken } from '@tanstack/react-query';
import { requestJson } from './client';

export const COVERAGE_QUERY_KEY = ['reports', 'coverage'];

export function createCoverageQuery(query: CoverageQuery) {
  return queryOptions({
    queryKey: [...COVERAGE_QUERY_KEY, 'metrics', query],
    // The data carries its query, because it stays on screen while the next filter's data loads.
    queryFn: async ({ signal }) => ({
      ...(await requestJson<Coverage>('/reports/coverage', { query, signal })),
      query,
    }),
    placeholderData: keepPreviousData,
  });
}

export function createCoverageGridQuery(query: CoverageGridQuery) {
  return queryOptions({
    queryKey: [...COVERAGE_QUERY_KEY, 'grid', query],
    queryFn: ({ signal }) => requestJson<CoverageGrid>('/reports/coverage/grid', { query, signal }),
    placeholderData: keepPreviousData,
  });
}

/** Counts what a new schedule would have missed already. `null` disables the query. */
export function createSchedulePreviewQuery(body: ScheduleBody | null) {
  return queryOptions({
    queryKey: [...COVERAGE_QUERY_KEY, 'preview', body],
    queryFn: body
      ? ({ signal }) =>
          requestJson<CoverageMetrics>('/schedules/preview', { method: 'POST', body, signal })
      : skipToken,
  });
}
