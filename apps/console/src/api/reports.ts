import type {
  FailingItemsReply,
  InspectorsReply,
  LastInspectedQuery,
  LastInspectedReply,
  ReadingsQuery,
  ReadingsReply,
  ReportOverview,
  ReportQuery,
} from '@tallywalk/core';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { requestJson } from './client';

/** A report carries its query, because it stays on screen while the next filter's data loads. */
export type LoadedReport = ReportOverview & { query: ReportQuery };

/** With `maxAreaCount`, a report of more areas is abridged. */
export function createReportQuery(query: ReportQuery, maxAreaCount?: number) {
  return queryOptions({
    queryKey: ['reports', 'metrics', query, maxAreaCount],
    queryFn: async ({ signal }): Promise<LoadedReport> => ({
      ...(await requestJson<ReportOverview>('/reports/overview', {
        query: { ...query, maxAreaCount },
        signal,
      })),
      query,
    }),
  });
}

export function createFailingItemsQuery(query: ReportQuery) {
  return queryOptions({
    queryKey: ['reports', 'failingItems', query],
    queryFn: ({ signal }) =>
      requestJson<FailingItemsReply>('/reports/failing-items', { query, signal }),
    placeholderData: keepPreviousData,
  });
}

export function createInspectorsQuery(query: ReportQuery) {
  return queryOptions({
    queryKey: ['reports', 'inspectors', query],
    queryFn: ({ signal }) => requestJson<InspectorsReply>('/reports/inspectors', { query, signal }),
    placeholderData: keepPreviousData,
  });
}

export function createLastInspectedQuery(query: LastInspectedQuery) {
  return queryOptions({
    queryKey: ['reports', 'lastInspected', query],
    queryFn: ({ signal }) =>
      requestJson<LastInspectedReply>('/reports/last-inspected', { query, signal }),
  });
}

export function createReadingsQuery(query: ReadingsQuery) {
  return queryOptions({
    queryKey: ['reports', 'readings', query],
    queryFn: ({ signal }) => requestJson<ReadingsReply>('/reports/readings', { query, signal }),
    placeholderData: keepPreviousData,
  });
}
