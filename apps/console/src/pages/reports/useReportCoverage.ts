import { useQuery } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { createCoverageQuery } from '../../api/coverage';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useRangeQuery } from '../../filters/useReportFilters';

/** The query is disabled while none of the reader's sites has a schedule. */
export function useReportCoverage(filters: ReportFilters) {
  const { schedules } = useSetupData();
  const query = useRangeQuery(filters);
  return useQuery({ ...createCoverageQuery(query), enabled: schedules.length > 0 });
}
