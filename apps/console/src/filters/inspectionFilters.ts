import { idSchema } from '@tallywalk/core';
import { z } from 'zod';
import type { AreaData } from '../api/areas';
import type { SetupData } from '../api/bootstrap';
import { buildUrl } from '../api/client';
import { createKnownClientSchema, createKnownIdSchema, createLenientSchema } from './filterSchemas';
import { parseRangeFilter } from './rangeFilter';

export function parseReportFilters(parameters: Record<string, string>, setupData: SetupData) {
  const schema = z.object({
    clientName: createKnownClientSchema(setupData.sites),
    siteId: createKnownIdSchema(setupData.siteById),
    templateId: createKnownIdSchema(setupData.templateById),
  });
  return { ...parseRangeFilter(parameters), ...schema.parse(parameters) };
}
export type ReportFilters = ReturnType<typeof parseReportFilters>;

export function parseInspectionFilters(
  parameters: Record<string, string>,
  setupData: SetupData,
  areaData: AreaData | null,
) {
  const areaById = areaData?.areaById ?? new Map<string, never>();
  const schema = z.object({
    areaId: createKnownIdSchema(areaById),
    inspectorId: createKnownIdSchema(setupData.userById),
    band: createLenientSchema(z.enum(['pass', 'fail'])),
    failingItemId: createLenientSchema(idSchema),
  });
  const filters = { ...parseReportFilters(parameters, setupData), ...schema.parse(parameters) };
  // The area's control needs a site, and the item's a template. No filter applies without a control.
  if (filters.areaId) filters.siteId = areaById.get(filters.areaId)?.siteId;
  if (!filters.templateId) filters.failingItemId = undefined;
  return filters;
}
export type InspectionFilters = ReturnType<typeof parseInspectionFilters>;

export function getInspectionsUrl(filters: InspectionFilters): string {
  return buildUrl('/inspections', filters);
}
