import {
  calculateMetrics,
  formatEpochDay,
  getCalendarDateRange,
  getCalendarDay,
  getDayStartMs,
  getPreviousDateRange,
  indexById,
  listEndedMemberships,
  sumTotals,
  type DateRange,
} from '@tallywalk/core';
import { and, not } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import { matchRecords, NOT_VOIDED_CONDITION } from '../../access/scopeConditions';
import type { DatabaseContext } from '../../context';
import type { Queryable } from '../../db/database';
import { inspections, templateVersions } from '../../db/schema';
import { matchFilter, matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { TEMPLATE_VERSION_JOIN } from '../inspections/inspectionQueries';
import { loadFailingItems } from '../reports/failingItemQueries';
import { loadDayTotals, loadReport } from '../reports/reportQueries';
import { loadCoverage } from '../schedules/coverageQueries';
import { listSchedules } from '../setup/scheduleRecords';
import { getOrganisation, listAreas, listSites } from '../setup/setupQueries';
import { loadOnTimeReport } from '../work-orders/onTimeReport';
import { loadFaults } from './faultQueries';

const TREND_MONTH_COUNT = 6;
const FAILING_ITEM_COUNT = 5;

/** Returns each month's average up to `lastDay`, and the pass mark if all inspections share one. */
async function loadTrend(db: Queryable, scope: ReportScope, lastDay: string) {
  const { timeZone } = scope;
  let month = getCalendarDateRange('thisMonth', getDayStartMs(lastDay, timeZone), timeZone);
  const monthStarts = [month.from];
  while (monthStarts.length < TREND_MONTH_COUNT) {
    month = getPreviousDateRange(month);
    monthStarts.unshift(month.from);
  }
  const range = { from: month.from, to: lastDay };
  const totalsByMonthStart = groupBy(await loadDayTotals(db, scope, range), ({ epochDay }) =>
    formatEpochDay(epochDay).replace(/\d+$/, '01'),
  );
  const [version, otherVersion] = await db
    .selectDistinct({ passThreshold: templateVersions.passThreshold })
    .from(inspections)
    .innerJoin(templateVersions, TEMPLATE_VERSION_JOIN)
    .where(matchInspections(scope, range));
  return {
    months: monthStarts.map((date) => ({
      date,
      ...calculateMetrics(sumTotals(totalsByMonthStart[date] ?? [])),
    })),
    passThreshold: version && !otherVersion ? version.passThreshold : null,
  };
}

async function loadScheduledAreaIds(
  db: Queryable,
  scope: ReportScope,
  range: DateRange,
  today: string,
) {
  const memberships = (await listSchedules(db, scope)).flatMap((schedule) =>
    listEndedMemberships(schedule, today, range),
  );
  return new Set(memberships.flatMap(({ areaIds }) => areaIds));
}

/** Runs the console's own queries, one at a time, so that a review leaves the pool to uploads. */
export async function loadReviewData(
  context: DatabaseContext,
  scope: ReportScope,
  range: DateRange,
) {
  const { db, clock } = context;
  const nowMs = clock.getTimeMs();
  const today = getCalendarDay(nowMs, scope.timeZone);
  const voidedCondition = and(
    matchRecords(inspections, scope),
    matchFilter(range, scope.timeZone),
    not(NOT_VOIDED_CONDITION),
  );
  return {
    range,
    nowMs,
    today,
    organisation: await getOrganisation(db, scope.orgId),
    report: await loadReport(db, scope, range),
    trend: await loadTrend(db, scope, range.to < today ? range.to : today),
    failingItems: await loadFailingItems(db, scope, range, FAILING_ITEM_COUNT),
    coverage: await loadCoverage(context, scope, range),
    scheduledAreaIds: await loadScheduledAreaIds(db, scope, range, today),
    onTime: await loadOnTimeReport(context, scope, range),
    faults: await loadFaults(db, scope, range),
    voidedCount: await db.$count(inspections, voidedCondition),
    // Last, so that they hold every record that the figures name.
    siteById: indexById(await listSites(db, scope)),
    areaById: indexById(await listAreas(db, scope)),
  };
}

export type ReviewData = Awaited<ReturnType<typeof loadReviewData>>;
