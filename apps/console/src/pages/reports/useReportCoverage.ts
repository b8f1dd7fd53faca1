import { useQuery } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { createCoverageQuery } from '../../api/coverage';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { resolveDateRange } from '../../filters/rangeFilter';
import { useNowMs } from '../../hooks/useNowMs';

/** The query is disabled while none of the reader's sites has a schedule. */
export function useReportCoverage(filters: ReportFilters) {
  const { organisation, schedules } = useSetupData();
  const { days, ...recordFilters } = filters;
  const range = resolveDateRange(filters, useNowMs(), organisation.timeZone);
  return useQuery({
    ...createCoverageQuery({ ...recordFilters, ...range }),
    enabled: schedules.length > 0,
  });
}
