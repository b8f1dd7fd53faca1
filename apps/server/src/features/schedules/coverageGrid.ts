import {
  calculateCoverageMetrics,
  createAreaCell,
  createSearch,
  createSiteCell,
  getCalendarDay,
  getEnclosingRange,
  isMemberInPeriod,
  MAX_GRID_PERIOD_COUNT,
  parseEpochDay,
  sortByName,
  sortInWalkingOrder,
  tallySchedule,
  type Area,
  type AreaCell,
  type CoverageGrid,
  type CoverageGridQuery,
  type Membership,
  type Period,
  type SchedulePeriods,
  type SiteTally,
} from '@tallywalk/core';
import { and } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortedIndex from 'lodash/sortedIndex.js';
import uniq from 'lodash/uniq.js';
import type { DatabaseContext } from '../../context';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import { selectEpochDay } from '../inspections/epochDay';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { listAreas, listSites } from '../setup/setupQueries';
import { loadInspectionDays, loadSchedulePeriods } from './coverageQueries';

export interface GridRow {
  site: SiteTally & { name: string };
  area: Area;
  memberships: Membership[];
}

/** Returns the areas that are scheduled in any of `periods`: by site name, then in walking order. */
export async function loadGridRows(
  db: Queryable,
  scope: ReportScope,
  { schedule, periods }: SchedulePeriods,
  today: string,
): Promise<GridRow[]> {
  const membershipsByAreaId: Record<string, Membership[]> = {};
  for (const membership of schedule.memberships) {
    if (!periods.some((period) => isMemberInPeriod(membership, period))) continue;
    for (const areaId of membership.areaIds) (membershipsByAreaId[areaId] ??= []).push(membership);
  }
  const getDays = await loadInspectionDays(db, scope, [{ schedule, periods }]);
  const tallyBySiteId = keyBy(tallySchedule(schedule, periods, today, getDays), 'siteId');
  const sites = await listSites(db, scope, Object.keys(tallyBySiteId));
  const areasBySiteId = groupBy(
    await listAreas(db, scope, Object.keys(membershipsByAreaId)),
    'siteId',
  );
  return sortByName(sites).flatMap(({ id, name }) => {
    const tally = tallyBySiteId[id];
    if (!tally) return [];
    const site = { ...tally, name };
    return sortInWalkingOrder(areasBySiteId[id] ?? []).map((area) => ({
      site,
      area,
      memberships: membershipsByAreaId[area.id] ?? [],
    }));
  });
}

async function loadRowInspections(
  db: Queryable,
  scope: ReportScope,
  periods: readonly Period[],
  rows: readonly GridRow[],
) {
  const range = getEnclosingRange(periods);
  if (!range) return [];
  const { id, areaId, templateId, submittedAt, scoreTenths, passed } = inspections;
  const records = await db
    .select({
      id,
      areaId,
      templateId,
      scoreTenths,
      passed,
      failedCriticalItemIds: inspections.failedCriticalItemIds,
      isPartial: inspections.isPartial,
      day: selectEpochDay(range, scope.timeZone),
    })
    .from(inspections)
    .where(
      and(
        matchInspections(scope, range),
        matchAnyId(
          areaId,
          rows.map(({ area }) => area.id),
        ),
        matchAnyId(templateId, uniq(periods.map(({ terms }) => terms.templateId))),
      ),
    )
    .orderBy(submittedAt, id);
  return records.map((record) => ({ ...record, scorePercent: record.scoreTenths / 10 }));
}

/** Adds to each row its cell for each period. */
export async function loadGridCells(
  db: Queryable,
  scope: ReportScope,
  periods: readonly Period[],
  rows: readonly GridRow[],
): Promise<(GridRow & { cells: (AreaCell | null)[] })[]> {
  const inspectionsByAreaId = groupBy(await loadRowInspections(db, scope, periods, rows), 'areaId');
  return rows.map((row) => {
    const areaInspections = inspectionsByAreaId[row.area.id] ?? [];
    const days = areaInspections.map(({ day }) => day);
    const cells = row.site.periods.map((tally) => {
      const { period } = tally;
      if (!row.memberships.some((membership) => isMemberInPeriod(membership, period))) return null;
      const startIndex = sortedIndex(days, parseEpochDay(period.from));
      const endIndex = sortedIndex(days, parseEpochDay(period.to) + 1);
      const periodInspections = areaInspections
        .slice(startIndex, endIndex)
        .filter(({ templateId }) => templateId === period.terms.templateId);
      return createAreaCell(tally, periodInspections);
    });
    return { ...row, cells };
  });
}

function hasMiss({ site, area }: GridRow): boolean {
  return (
    site.missedCountByAreaId.has(area.id) ||
    site.periods.some(
      (tally) =>
        tally.period.terms.sampleSize !== null && createSiteCell(tally)?.state === 'missed',
    )
  );
}

const getSearchText = ({ site, area }: GridRow) =>
  [site.name, area.groupName, area.name, area.code].join('\n');

export async function loadCoverageGrid(
  { db, clock }: DatabaseContext,
  scope: ReportScope,
  { search = '', missedOnly, offset = 0, limit, ...query }: CoverageGridQuery,
): Promise<CoverageGrid> {
  const today = getCalendarDay(clock.getTimeMs(), scope.timeZone);
  const [selected] = await loadSchedulePeriods(db, scope, query, today);
  if (!selected) return { periods: [], isTruncated: false, areaCount: 0, sites: [] };

  const periods = selected.periods.slice(-MAX_GRID_PERIOD_COUNT);
  const allRows = await loadGridRows(db, scope, { ...selected, periods }, today);
  const rows = createSearch(missedOnly ? allRows.filter(hasMiss) : allRows, getSearchText)(search);
  const pageRows = await loadGridCells(db, scope, periods, rows.slice(offset, offset + limit));
  const allSites = uniq(allRows.map(({ site }) => site));
  return {
    periods: periods.map(({ from, to, terms }, index) => ({
      from,
      to,
      templateId: terms.templateId,
      isRunning: to >= today,
      isSample: terms.sampleSize !== null,
      missedCount: calculateCoverageMetrics(allSites.flatMap((site) => site.periods[index] ?? []))
        .missedCount,
    })),
    isTruncated: periods.length < selected.periods.length,
    areaCount: rows.length,
    sites: uniq(pageRows.map(({ site }) => site)).map((site) => ({
      siteId: site.siteId,
      cells: site.periods.map(createSiteCell),
      areas: pageRows
        .filter((row) => row.site === site)
        .map(({ area, cells }) => ({ areaId: area.id, cells })),
    })),
  };
}
