import type { Inspection, InspectionFilter, InspectionListReply } from '@tallywalk/core';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { requestJson, requestRecord } from './client';

const PENDING_EMAIL_REFETCH_INTERVAL_MS = 5000;

export function createInspectionListQuery(query: InspectionFilter & { cursor?: string }) {
  return queryOptions({
    queryKey: ['inspections', 'list', query],
    queryFn: ({ signal }) => requestJson<InspectionListReply>('/inspections', { query, signal }),
    placeholderData: keepPreviousData,
  });
}

export function createInspectionQuery(inspectionId: string) {
  return queryOptions({
    queryKey: ['inspections', 'detail', inspectionId],
    queryFn: ({ signal }) => requestRecord<Inspection>('/inspections', inspectionId, signal),
    refetchInterval: ({ state }) =>
      state.data?.emailStatus === 'pending' && !state.error && PENDING_EMAIL_REFETCH_INTERVAL_MS,
  });
}
