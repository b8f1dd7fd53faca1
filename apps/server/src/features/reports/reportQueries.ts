import {
  addDays,
  assembleReport,
  calculateMetrics,
  createReportOverview,
  getPreviousDateRange,
  listActiveAreas,
  listSkippedAreas,
  sumTotals,
  type Area,
  type AreaAverage,
  type AreaTotals,
  type DayTotals,
  type InspectionTotals,
  type LastInspectedQuery,
  type LastInspectedReply,
  type ReportOverview,
  type ReportOverviewQuery,
  type ReportQuery,
  type ReportReply,
} from '@tallywalk/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import { matchSiteFilter } from '../../access/siteFilter';
import { matchAnyId } from '../../db/conditions';
import type { Database, Queryable } from '../../db/database';
import { areas, inspections, sites } from '../../db/schema';
import { selectEpochDay } from '../inspections/epochDay';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { listTemplates, matchOwnSites } from '../setup/setupQueries';

export const TOTALS = sql`
  count(*)::int as "inspectionCount",
  sum(score_tenths)::float8 as "scoreTenthsSum",
  (count(*) filter (where passed))::int as "passedCount"`;
export const LAST_INSPECTED_AT = sql`
  to_char(max(submitted_at), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "lastInspectedAt"`;

/** The totals are 0, and `lastInspectedAt` is empty, for an area with no matching inspection. */
type AreaRow = AreaTotals & Pick<Area, 'typeName' | 'archived'>;

const toArea = ({ areaId, siteId, name, code, groupName, typeName, archived }: AreaRow) => ({
  id: areaId,
  siteId,
  name,
  code,
  groupName,
  typeName,
  archived,
});

async function loadAreaRows(db: Queryable, scope: ReportScope, query: ReportQuery) {
  // Plain SQL, because the query builder takes longer to map 10,000 rows than this query takes to run.
  // Every total has its area. The join is full, so that stale statistics cannot make it a nested loop.
  const { rows } = await db.execute<AreaRow>(sql`
    select id as "areaId", site_id as "siteId", name, code, group_name as "groupName",
      type_name as "typeName", archived, coalesce("inspectionCount", 0) as "inspectionCount",
      coalesce("scoreTenthsSum", 0) as "scoreTenthsSum", coalesce("passedCount", 0) as "passedCount",
      coalesce("lastInspectedAt", '') as "lastInspectedAt"
    from (select * from areas where ${matchSiteFilter(areas, scope, query)}) as selected
    full join (
      select area_id, ${TOTALS}, ${LAST_INSPECTED_AT}
      from inspections where ${matchInspections(scope, query)} group by 1
    ) as totals on area_id = id`);
  return rows;
}

export async function loadDayTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const { rows } = await db.execute<DayTotals>(sql`
    select ${selectEpochDay(query, scope.timeZone)} as "epochDay", ${TOTALS}
    from inspections where ${matchInspections(scope, query)} group by 1`);
  return rows;
}

/**
 * Runs both queries in parallel, which is faster than one statement but takes two snapshots.
 * If an upload or a void between them changes the totals, both run again in one snapshot.
 */
async function loadRangeTotals(db: Database, scope: ReportScope, query: ReportQuery) {
  const [areaRows, dayTotals] = await Promise.all([
    loadAreaRows(db, scope, query),
    loadDayTotals(db, scope, query),
  ]);
  if (isEqual(sumTotals(areaRows), sumTotals(dayTotals))) {
    return { areaRows, dayTotals };
  }
  return db.transaction(
    async (transaction) => ({
      areaRows: await loadAreaRows(transaction, scope, query),
      dayTotals: await loadDayTotals(transaction, scope, query),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function loadSiteTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const { rows } = await db.execute<InspectionTotals & { siteId: string }>(sql`
    select site_id as "siteId", ${TOTALS}
    from inspections where ${matchInspections(scope, query)} group by 1`);
  return rows;
}

async function loadAreaAverages(
  db: Queryable,
  scope: ReportScope,
  query: ReportQuery,
  areaIds: string[],
): Promise<AreaAverage[]> {
  if (areaIds.length === 0) return [];
  const { rows } = await db.execute<InspectionTotals & { siteId: string; areaId: string }>(sql`
    select site_id as "siteId", area_id as "areaId", ${TOTALS} from inspections
    where ${matchInspections(scope, query)} and ${matchAnyId(inspections.areaId, areaIds)}
    group by 1, 2`);
  return rows.map((row) => ({ siteId: row.siteId, areaId: row.areaId, ...calculateMetrics(row) }));
}

function loadReportSites(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const earlierFilter = { templateId: query.templateId, to: addDays(query.from, -1) };
  // The outer query selects the sites. Their list here would keep the index from giving the order.
  const earlierCondition = matchInspections({ ...scope, hasAllSites: true }, earlierFilter);
  const latestTime = db
    .select({ submittedAt: inspections.submittedAt })
    .from(inspections)
    .where(and(earlierCondition, eq(inspections.siteId, sites.id)))
    .orderBy(desc(inspections.submittedAt))
    .limit(1)
    .as('latest');
  return db
    .select({
      id: sites.id,
      name: sites.name,
      archived: sites.archived,
      previouslyInspectedAt: latestTime.submittedAt,
    })
    .from(sites)
    .leftJoinLateral(latestTime, sql`true`)
    .where(matchOwnSites(scope, query));
}

async function loadReportWithAreas(db: Database, scope: ReportScope, query: ReportQuery) {
  const previousRange = getPreviousDateRange(query);
  const previousQuery = { ...query, ...previousRange };
  const [{ areaRows, dayTotals }, previousTotals, reportSites, [template]] = await Promise.all([
    loadRangeTotals(db, scope, query),
    loadSiteTotals(db, scope, previousQuery),
    loadReportSites(db, scope, query),
    query.templateId ? listTemplates(db, scope, [query.templateId]) : [],
  ]);
  const [inspectedRows, otherRows] = partition(areaRows, (row) => row.inspectionCount > 0);
  const uninspectedAreas = listActiveAreas(otherRows.map(toArea), reportSites, template);
  const uninspectedIds = uninspectedAreas.map(({ id }) => id);
  const previousAreas = await loadAreaAverages(db, scope, previousQuery, uninspectedIds);
  const rangeReport = assembleReport(reportSites, inspectedRows, dayTotals, uninspectedAreas);
  const previousTotalsBySiteId = groupBy(previousTotals, 'siteId');
  const report: ReportReply = {
    ...rangeReport,
    sites: rangeReport.sites.map((site) => ({
      ...site,
      previousAverageScore: calculateMetrics(sumTotals(previousTotalsBySiteId[site.siteId] ?? []))
        .averageScore,
    })),
    previous: { ...previousRange, ...calculateMetrics(sumTotals(previousTotals)) },
    skippedAreas: listSkippedAreas(rangeReport, previousAreas, uninspectedAreas),
  };
  return { report, areaRows };
}

export async function loadReport(
  db: Database,
  scope: ReportScope,
  query: ReportQuery,
): Promise<ReportReply> {
  return (await loadReportWithAreas(db, scope, query)).report;
}

export async function loadReportOverview(
  db: Database,
  scope: ReportScope,
  { maxAreaCount, ...query }: ReportOverviewQuery,
): Promise<ReportOverview> {
  const { report, areaRows } = await loadReportWithAreas(db, scope, query);
  return createReportOverview(report, areaRows.map(toArea), maxAreaCount);
}

/** Separate from the report, because it scans the site's whole history. */
export async function loadLastInspectedTimes(
  db: Queryable,
  scope: ReportScope,
  query: LastInspectedQuery,
): Promise<LastInspectedReply> {
  const { rows } = await db.execute<LastInspectedReply['areas'][number]>(sql`
    select area_id as "areaId", ${LAST_INSPECTED_AT}
    from inspections where ${matchInspections(scope, query)} group by 1`);
  return { areas: rows };
}
