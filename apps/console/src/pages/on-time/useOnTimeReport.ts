import type { OnTimeReport } from '@tallywalk/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { buildUrl, requestJson } from '../../api/client';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { resolveDateRange } from '../../filters/rangeFilter';
import { useNowMs } from '../../hooks/useNowMs';

// The template filter does not apply to work orders.

export function getOnTimeUrl({ templateId, ...filters }: ReportFilters): string {
  return buildUrl('/reports/on-time', filters);
}

export function useOnTimeReport(filters: ReportFilters) {
  const { days, templateId, ...recordFilters } = filters;
  const range = resolveDateRange(filters, useNowMs(), useSetupData().organisation.timeZone);
  const query = { ...recordFilters, ...range };
  const reportQuery = useQuery({
    queryKey: ['workOrders', 'onTime', query],
    queryFn: ({ signal }) => requestJson<OnTimeReport>('/reports/workorders', { query, signal }),
    placeholderData: keepPreviousData,
  });
  return { query, reportQuery };
}
