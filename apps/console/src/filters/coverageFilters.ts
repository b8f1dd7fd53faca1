import type { SetupData } from '../api/bootstrap';
import { buildUrl } from '../api/client';
import { createKnownIdSchema } from './filterSchemas';
import { parseReportFilters, type ReportFilters } from './inspectionFilters';

export type CoverageFilters = ReportFilters & { scheduleId?: string };

export function parseCoverageFilters(
  parameters: Record<string, string>,
  setupData: SetupData,
): CoverageFilters {
  const scheduleId = createKnownIdSchema(setupData.scheduleById).parse(parameters.scheduleId);
  return { ...parseReportFilters(parameters, setupData), scheduleId };
}

export function getCoverageUrl(filters: CoverageFilters): string {
  return buildUrl('/coverage', filters);
}
