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
  type AreaTotals,
  type DayTotals,
  type InspectionTotals,
  type LastInspectedQuery,
  type LastInspectedReply,
  type ReportedArea,
  type ReportOverview,
  type ReportOverviewQuery,
  type ReportQuery,
  type ReportReply,
} from '@tallywalk/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import { matchSiteFilter } from '../../access/siteFilter';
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

async function loadAreaTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  // Plain SQL, because the query builder takes longer to map 10,000 rows than this query takes to run.
  const { rows } = await db.execute<AreaTotals>(sql`
    select totals.*, areas.site_id as "siteId", areas.name, areas.code, areas.group_name as "groupName"
    from (
      select area_id as "areaId", ${TOTALS}, ${LAST_INSPECTED_AT}
      from inspections where ${matchInspections(scope, query)} group by 1
    ) as totals
    join areas on areas.org_id = ${scope.orgId} and areas.id = "areaId"`);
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
  const [areaTotals, dayTotals] = await Promise.all([
    loadAreaTotals(db, scope, query),
    loadDayTotals(db, scope, query),
  ]);
  if (isEqual(sumTotals(areaTotals), sumTotals(dayTotals))) {
    return { areaTotals, dayTotals };
  }
  return db.transaction(
    async (transaction) => ({
      areaTotals: await loadAreaTotals(transaction, scope, query),
      dayTotals: await loadDayTotals(transaction, scope, query),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function loadPreviousTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const { rows } = await db.execute<InspectionTotals & { siteId: string; areaId: string }>(sql`
    select site_id as "siteId", area_id as "areaId", ${TOTALS}
    from inspections where ${matchInspections(scope, query)} group by 1, 2`);
  return rows;
}

async function loadReportAreas(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const condition = matchSiteFilter(areas, scope, query);
  const { rows } = await db.execute<Pick<Area, 'id' | 'siteId' | 'typeName' | 'archived'>>(sql`
    select id, site_id as "siteId", type_name as "typeName", archived from areas where ${condition}`);
  return rows;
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

export async function loadReport(
  db: Database,
  scope: ReportScope,
  query: ReportQuery,
): Promise<ReportReply> {
  const previousRange = getPreviousDateRange(query);
  const [{ areaTotals, dayTotals }, previousTotals, reportSites, reportAreas, [template]] =
    await Promise.all([
      loadRangeTotals(db, scope, query),
      loadPreviousTotals(db, scope, { ...query, ...previousRange }),
      loadReportSites(db, scope, query),
      loadReportAreas(db, scope, query),
      query.templateId ? listTemplates(db, scope, [query.templateId]) : [],
    ]);
  const activeAreas = listActiveAreas(reportAreas, reportSites, template);
  const report = assembleReport(reportSites, areaTotals, dayTotals, activeAreas);
  const previousTotalsBySiteId = groupBy(previousTotals, 'siteId');
  const previousAreas = previousTotals.map((totals) => ({
    siteId: totals.siteId,
    areaId: totals.areaId,
    ...calculateMetrics(totals),
  }));
  return {
    ...report,
    sites: report.sites.map((site) => ({
      ...site,
      previousAverageScore: calculateMetrics(sumTotals(previousTotalsBySiteId[site.siteId] ?? []))
        .averageScore,
    })),
    previous: { ...previousRange, ...calculateMetrics(sumTotals(previousTotals)) },
    skippedAreas: listSkippedAreas(report, previousAreas, activeAreas),
  };
}

export async function loadReportOverview(
  db: Database,
  scope: ReportScope,
  { maxAreaCount, ...query }: ReportOverviewQuery,
): Promise<ReportOverview> {
  const report = await loadReport(db, scope, query);
  // Read after the report, so that it has every area that the report refers to.
  const { rows } = await db.execute<ReportedArea>(sql`
    select id, site_id as "siteId", name, code, group_name as "groupName", archived
    from areas where ${matchSiteFilter(areas, scope, query)}`);
  return createReportOverview(report, rows, maxAreaCount);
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
