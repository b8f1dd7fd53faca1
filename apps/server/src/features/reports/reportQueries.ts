import {
  addDays,
  assembleReport,
  calculateFigures,
  getPreviousDateRange,
  getZonedRange,
  sumTotals,
  type ReportQuery,
  type ReportReply,
} from '@tallywalk/core';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/database';
import { areas, inspections, sites } from '../../db/schema';
import { matchInspections, type ReportScope } from './inspectionFilters';

const totalsColumns = {
  inspectionCount: count(),
  scoreTenthsSum: sql`sum(${inspections.scoreTenths})`.mapWith(Number),
  passedCount: sql`count(*) filter (where ${inspections.passed})`.mapWith(Number),
};

function loadAreaTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const areaName = db
    .select({ name: areas.name })
    .from(areas)
    .where(and(eq(areas.orgId, scope.orgId), eq(areas.id, inspections.areaId)));
  return db
    .select({
      siteId: inspections.siteId,
      areaId: inspections.areaId,
      name: sql<string>`${areaName}`,
      lastInspectedAt: sql`max(${inspections.submittedAt})`.mapWith(inspections.submittedAt),
      ...totalsColumns,
    })
    .from(inspections)
    .where(matchInspections(scope, query))
    .groupBy(inspections.siteId, inspections.areaId);
}

function loadDayTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const { transitionTimesMs, utcOffsetsMs } = getZonedRange(query, scope.timeZone);
  const transitions = sql.param(transitionTimesMs.map((timeMs) => new Date(timeMs).toISOString()));
  const offsets = sql.param(utcOffsetsMs.map((offsetMs) => `${offsetMs} milliseconds`));
  // The SQL form of getEpochDay. The session's zone is UTC, so PostgreSQL's zone data is not used.
  const offsetIndex = sql`width_bucket(${inspections.submittedAt}, ${transitions}::timestamptz[])`;
  const localTime = sql`${inspections.submittedAt} + (${offsets}::interval[])[1 + ${offsetIndex}]`;
  return db
    .select({
      epochDay: sql<number>`(${localTime})::date - date 'epoch'`.as('day'),
      ...totalsColumns,
    })
    .from(inspections)
    .where(matchInspections(scope, query))
    .groupBy(({ epochDay }) => epochDay);
}

function loadSiteTotals(db: Queryable, scope: ReportScope, query: ReportQuery) {
  return db
    .select({ siteId: inspections.siteId, ...totalsColumns })
    .from(inspections)
    .where(matchInspections(scope, query))
    .groupBy(inspections.siteId);
}

function loadReportSites(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const earlierFilter = { templateId: query.templateId, to: addDays(query.from, -1) };
  const latestTime = db
    .select({ submittedAt: inspections.submittedAt })
    .from(inspections)
    .where(and(matchInspections(scope, earlierFilter), eq(inspections.siteId, sites.id)))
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
    .where(
      and(eq(sites.orgId, scope.orgId), query.siteId ? eq(sites.id, query.siteId) : undefined),
    );
}

export async function loadReport(
  db: Database,
  scope: ReportScope,
  query: ReportQuery,
): Promise<ReportReply> {
  const previousRange = getPreviousDateRange(query);
  const [report, previousTotals] = await Promise.all([
    // One snapshot, so that sites and days add up to the same totals while uploads arrive.
    db.transaction(
      async (transaction) =>
        assembleReport(
          await loadReportSites(transaction, scope, query),
          await loadAreaTotals(transaction, scope, query),
          await loadDayTotals(transaction, scope, query),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    ),
    loadSiteTotals(db, scope, { ...query, ...previousRange }),
  ]);
  const previousScoreBySiteId = new Map(
    previousTotals.map((totals) => [totals.siteId, calculateFigures(totals).averageScore]),
  );
  return {
    ...report,
    sites: report.sites.map((site) => ({
      ...site,
      previousAverageScore: previousScoreBySiteId.get(site.siteId) ?? null,
    })),
    previous: { ...previousRange, ...calculateFigures(sumTotals(previousTotals)) },
  };
}
