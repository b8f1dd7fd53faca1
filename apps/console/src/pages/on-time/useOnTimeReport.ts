import type { OnTimeReport } from '@tallywalk/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { buildUrl, requestJson } from '../../api/client';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useRangeQuery } from '../../filters/useReportFilters';

// The template filter does not apply to work orders.

export function getOnTimeUrl({ templateId, ...filters }: ReportFilters): string {
  return buildUrl('/reports/on-time', filters);
}

export function useOnTimeReport({ templateId, ...filters }: ReportFilters) {
  const query = useRangeQuery(filters);
  const reportQuery = useQuery({
    queryKey: ['workOrders', 'onTime', query],
    queryFn: ({ signal }) => requestJson<OnTimeReport>('/reports/workorders', { query, signal }),
    placeholderData: keepPreviousData,
  });
  return { query, reportQuery };
}
