import {
  assembleCoverage,
  filterScheduleSites,
  getCalendarDay,
  getEnclosingRange,
  selectSchedulePeriods,
  type Coverage,
  type CoverageQuery,
  type GetInspectionDays,
  type Schedule,
  type SchedulePeriods,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import uniq from 'lodash/uniq.js';
import type { DatabaseContext } from '../../context';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import { selectEpochDay } from '../inspections/epochDay';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { listSchedules } from '../setup/scheduleRecords';
import { listOwnSiteIds } from '../setup/setupQueries';
import { createPeriodLimiter } from './scheduleLimits';

async function loadDaysByAreaId(
  db: Queryable,
  scope: ReportScope,
  selection: readonly SchedulePeriods[],
  templateId: string,
): Promise<Map<string, number[]>> {
  const listPeriods = ({ periods }: SchedulePeriods) =>
    periods.filter(({ terms }) => terms.templateId === templateId);
  const range = getEnclosingRange(selection.flatMap(listPeriods));
  if (!range) return new Map();
  const siteIds = selection
    .filter((entry) => listPeriods(entry).length > 0)
    .flatMap(({ schedule }) => schedule.memberships.map(({ siteId }) => siteId));
  // The driver parses JSON faster than it parses an array.
  const { rows } = await db.execute<{ areaId: string; days: number[] }>(sql`
    select area_id as "areaId", to_json(array_agg(${selectEpochDay(range, scope.timeZone)})) as days
    from inspections
    where ${matchInspections(scope, { ...range, templateId })}
      and ${matchAnyId(inspections.siteId, uniq(siteIds))}
    group by 1`);
  return new Map(rows.map(({ areaId, days }) => [areaId, days]));
}

/** Reads each template's inspections once, however many schedules use it. */
export async function loadInspectionDays(
  db: Queryable,
  scope: ReportScope,
  selection: readonly SchedulePeriods[],
): Promise<GetInspectionDays> {
  const templateIds = selection.flatMap(({ periods }) =>
    periods.map(({ terms }) => terms.templateId),
  );
  const daysByTemplateId = new Map<string, Map<string, number[]>>();
  for (const templateId of new Set(templateIds)) {
    daysByTemplateId.set(templateId, await loadDaysByAreaId(db, scope, selection, templateId));
  }
  return (areaId, templateId) => daysByTemplateId.get(templateId)?.get(areaId) ?? [];
}

export async function loadSchedulePeriods(
  db: Queryable,
  scope: ReportScope,
  query: CoverageQuery,
  today: string,
): Promise<SchedulePeriods[]> {
  const schedules = await listSchedules(
    db,
    scope,
    query.scheduleId ? [query.scheduleId] : undefined,
  );
  const admitPeriods = createPeriodLimiter('from');
  const selectPeriods = (schedule: Schedule) =>
    selectSchedulePeriods([schedule], query, today).map(admitPeriods);
  if (!query.clientName) return schedules.flatMap(selectPeriods);
  const siteIds = new Set(await listOwnSiteIds(db, scope, query));
  const clientSchedules = schedules.map((schedule) =>
    filterScheduleSites(schedule, (siteId) => siteIds.has(siteId)),
  );
  return clientSchedules.flatMap(selectPeriods);
}

export async function loadCoverage(
  { db, clock }: DatabaseContext,
  scope: ReportScope,
  query: CoverageQuery,
): Promise<Coverage> {
  const today = getCalendarDay(clock.getTimeMs(), scope.timeZone);
  const selection = await loadSchedulePeriods(db, scope, query, today);
  return assembleCoverage(selection, today, await loadInspectionDays(db, scope, selection));
}
