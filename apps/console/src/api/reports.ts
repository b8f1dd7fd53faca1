import type {
  FailingItemsReply,
  InspectorsReply,
  LastInspectedQuery,
  LastInspectedReply,
  ReadingsQuery,
  ReadingsReply,
  ReportQuery,
  ReportReply,
} from '@tallywalk/core';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { requestJson } from './client';

export function createReportQuery(query: ReportQuery) {
  return queryOptions({
    queryKey: ['reports', 'metrics', query],
    // The data carries its query, because it stays on screen while the next filter's data loads.
    queryFn: async ({ signal }) => ({
      ...(await requestJson<ReportReply>('/reports', { query, signal })),
      query,
    }),
    placeholderData: keepPreviousData,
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
