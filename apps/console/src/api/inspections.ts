import type { Inspection, InspectionFilter, InspectionListReply } from '@tallywalk/core';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { requestJson, requestRecord } from './client';

const PENDING_EMAIL_REFETCH_INTERVAL_MS = 5000;

type InspectionListQuery = InspectionFilter & { cursor?: string; limit?: number };

export function fetchInspections(query: InspectionListQuery, signal?: AbortSignal) {
  return requestJson<InspectionListReply>('/inspections', { query, signal });
}

export function createInspectionListQuery(query: InspectionListQuery) {
  return queryOptions({
    queryKey: ['inspections', 'list', query],
    queryFn: ({ signal }) => fetchInspections(query, signal),
    placeholderData: keepPreviousData,
  });
}

export function createInspectionQuery(inspectionId: string) {
  return queryOptions({
    queryKey: ['inspections', 'detail', inspectionId],
    queryFn: ({ signal }) => requestRecord<Inspection>('/inspections', inspectionId, signal),
    refetchInterval: ({ state }) =>
      state.data?.emailStatus === 'pending' &&
      !state.data.isScoreWithheld &&
      !state.error &&
      PENDING_EMAIL_REFETCH_INTERVAL_MS,
  });
}
