import type { InspectionFilter } from '@tallywalk/core';
import { and, arrayContains, eq, type SQL } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchClient } from '../../access/siteFilter';
import { matchRecords, NOT_VOIDED_CONDITION } from '../../access/scopeConditions';
import { matchDays } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import { getOrganisation } from '../setup/setupQueries';

/** A query's reader, and the zone of its calendar days. */
export interface ReportScope extends AccessScope {
  timeZone: string;
}

const ID_FILTER_NAMES = ['siteId', 'areaId', 'templateId', 'inspectorId'] as const;

export async function loadReportScope(db: Queryable, scope: AccessScope): Promise<ReportScope> {
  return { ...scope, timeZone: (await getOrganisation(db, scope.orgId)).timeZone };
}

export function matchFilter(filter: InspectionFilter, timeZone: string): SQL | undefined {
  const { band, failingItemId } = filter;
  return and(
    matchDays(inspections.submittedAt, filter, timeZone),
    ...ID_FILTER_NAMES.map((name) =>
      filter[name] ? eq(inspections[name], filter[name]) : undefined,
    ),
    matchClient(inspections, filter.clientName),
    // A voided inspection neither passes nor fails.
    band || failingItemId ? NOT_VOIDED_CONDITION : undefined,
    band ? eq(inspections.passed, band === 'pass') : undefined,
    failingItemId ? arrayContains(inspections.failingItemIds, [failingItemId]) : undefined,
  );
}

/** Every metric and export selects its inspections with this condition. */
export function matchInspections(scope: ReportScope, filter: InspectionFilter): SQL | undefined {
  return and(
    matchRecords(inspections, scope),
    NOT_VOIDED_CONDITION,
    matchFilter(filter, scope.timeZone),
  );
}
