import {
  calculatePercent,
  isStaff,
  PRIORITIES,
  type OnTimeMetrics,
  type OnTimeQuery,
  type OnTimeReport,
} from '@tallywalk/core';
import { and, sql, type SQL } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import { matchSiteFilter } from '../../access/siteFilter';
import { RELEASED_ORDER_CONDITION } from '../../access/scopeConditions';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { matchDays } from '../../db/conditions';
import { workOrders } from '../../db/schema';
import type { ReportScope } from '../inspections/inspectionFilters';

const { countedDueAt, countedAssigneeId, countedPriority, completedAt, createdAt } = workOrders;

const ON_TIME_CONDITION = sql`${completedAt} <= ${countedDueAt}`;

/** Matches the orders that were completed after their due time, or not by `now`. */
export function matchLateOrders(now: string): SQL {
  return sql`${countedDueAt} < coalesce(${completedAt}, ${now})`;
}

/** Returns a row for each site, priority and assignee, with the other two keys `null`, and the total. */
function loadTotals({ db, clock }: DatabaseContext, scope: ReportScope, query: OnTimeQuery) {
  const lateCondition = matchLateOrders(getTimestamp(clock));
  const countMatches = (condition: SQL) =>
    sql`count(*) filter (where ${condition})`.mapWith(Number);
  // A phone with a slow clock can date a completion before the creation.
  const minutesToComplete = sql`date_part('epoch', ${completedAt} - least(${createdAt}, ${completedAt})) / 60`;
  return db
    .select({
      siteId: sql<string | null>`${workOrders.siteId}`,
      priority: sql<string | null>`${countedPriority}`,
      assigneeId: sql<string | null>`${countedAssigneeId}`,
      onTimeCount: countMatches(ON_TIME_CONDITION),
      lateCount: countMatches(lateCondition),
      reopenedCount: countMatches(sql`${workOrders.wasReopened}`),
      medianMinutesToComplete: sql<number | null>`
        round((percentile_cont(0.5) within group (order by ${minutesToComplete}))::numeric, 1)::float8`,
    })
    .from(workOrders)
    .where(
      and(
        matchSiteFilter(workOrders, scope, query),
        isStaff(scope.role) ? undefined : RELEASED_ORDER_CONDITION,
        matchDays(countedDueAt, query, scope.timeZone),
        sql`(${ON_TIME_CONDITION} or ${lateCondition} or ${workOrders.wasReopened})`,
      ),
    )
    .groupBy(
      sql`grouping sets (${workOrders.siteId}, ${countedPriority}, ${countedAssigneeId}, ())`,
    );
}

function calculateOnTimeMetrics({
  onTimeCount = 0,
  lateCount = 0,
  reopenedCount = 0,
  medianMinutesToComplete = null,
}: Partial<OnTimeMetrics> = {}): OnTimeMetrics {
  const onTimePercent = calculatePercent(onTimeCount, onTimeCount + lateCount);
  return { onTimeCount, lateCount, onTimePercent, medianMinutesToComplete, reopenedCount };
}

export async function loadOnTimeReport(
  context: DatabaseContext,
  scope: ReportScope,
  query: OnTimeQuery,
): Promise<OnTimeReport> {
  const rows = await loadTotals(context, scope, query);
  const groups = sortBy(
    rows.map((row) => ({ ...row, metrics: calculateOnTimeMetrics(row) })),
    [({ metrics }) => metrics.onTimePercent, ({ lateCount }) => -lateCount, 'siteId', 'assigneeId'],
  );
  return {
    ...calculateOnTimeMetrics(rows.find((row) => !row.siteId && !row.priority && !row.assigneeId)),
    sites: groups.flatMap(({ siteId, metrics }) => (siteId ? { siteId, ...metrics } : [])),
    priorities: PRIORITIES.toReversed().flatMap((priority) => {
      const group = groups.find((candidate) => candidate.priority === priority);
      return group ? { priority, ...group.metrics } : [];
    }),
    assignees: groups.flatMap(({ assigneeId, metrics }) =>
      assigneeId && isStaff(scope.role) ? { assigneeId, ...metrics } : [],
    ),
  };
}
