import {
  projectRequester,
  type WorkOrderCountsQuery,
  type WorkOrderCountsReply,
  type WorkOrderFilter,
  type WorkOrderListQuery,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { and, arrayContains, asc, count, desc, eq, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import sumBy from 'lodash/sumBy.js';
import type { AccessScope } from '../../access/accessScope';
import { matchClient } from '../../access/siteFilter';
import { matchRecords, matchSites } from '../../access/scopeConditions';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { matchDays } from '../../db/conditions';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { workOrders } from '../../db/schema';
import { INACTIVE_STAFF_CONDITION } from '../users/userQueries';
import { loadReportScope, type ReportScope } from '../inspections/inspectionFilters';
import { matchLateOrders } from './onTimeReport';
import { matchSearch } from './orderSearch';
import { summaryColumns } from './summaryColumns';
import { ACTIVE_CONDITION } from './workOrderQueries';

const EQUALITY_FILTERS = ['siteId', 'areaId', 'itemId', 'assigneeId', 'priority'] as const;

const INACTIVE_ASSIGNEE_CONDITION = sql`exists (
  select from users
  where (users.org_id, users.id) = (work_orders.org_id, work_orders.assignee_id)
    and ${INACTIVE_STAFF_CONDITION})`;

function matchInspection(id: string): SQL | undefined {
  return or(eq(workOrders.inspectionId, id), arrayContains(workOrders.linkedInspectionIds, [id]));
}

function matchFilter({ status, ...filter }: WorkOrderFilter, now: string): SQL | undefined {
  return and(
    ...EQUALITY_FILTERS.map((name) =>
      filter[name] ? eq(workOrders[name], filter[name]) : undefined,
    ),
    filter.inspectionId ? matchInspection(filter.inspectionId) : undefined,
    matchClient(workOrders, filter.clientName),
    filter.search ? matchSearch(filter.search) : undefined,
    status && status !== 'active' ? eq(workOrders.status, status) : undefined,
    status === 'active' || filter.overdue || filter.escalated ? ACTIVE_CONDITION : undefined,
    filter.late ? matchLateOrders(now) : undefined,
    filter.overdue ? lt(workOrders.dueAt, now) : undefined,
    filter.escalated ? gt(workOrders.escalationLevel, 0) : undefined,
    filter.inactiveAssignee ? and(ACTIVE_CONDITION, INACTIVE_ASSIGNEE_CONDITION) : undefined,
  );
}

function matchListedOrders(scope: ReportScope, filter: WorkOrderFilter, now: string) {
  return and(
    matchRecords(workOrders, scope),
    matchFilter(filter, now),
    // Like the report, this leaves out the reader's own orders at other sites.
    filter.late || filter.clientName ? matchSites(scope, workOrders.siteId) : undefined,
    matchDays(filter.late ? workOrders.countedDueAt : workOrders.createdAt, filter, scope.timeZone),
  );
}

export function countListedWorkOrders(
  { db, clock }: AppContext,
  scope: ReportScope,
  filter: WorkOrderFilter,
): Promise<number> {
  return db.$count(workOrders, matchListedOrders(scope, filter, getTimestamp(clock)));
}

export async function listWorkOrders(
  { db, clock }: AppContext,
  scope: AccessScope,
  { cursor, limit, ...filter }: WorkOrderListQuery,
): Promise<{ workOrders: WorkOrderSummary[]; nextCursor: string | null }> {
  const reportScope = await loadReportScope(db, scope);
  const isAscending = filter.sort === 'due';
  const sortField = isAscending ? 'dueAt' : 'createdAt';
  const rows = await db
    .select(summaryColumns)
    .from(workOrders)
    .where(
      and(
        matchListedOrders(reportScope, filter, getTimestamp(clock)),
        matchAfterCursor(workOrders[sortField], workOrders.id, cursor, { isAscending }),
      ),
    )
    .orderBy(...[workOrders[sortField], workOrders.id].map(isAscending ? asc : desc))
    .limit(limit + 1);
  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row[sortField]);
  const orders = pageRows.map((row) => ({ ...row, requester: projectRequester(scope, row) }));
  return { workOrders: orders, nextCursor };
}

export async function countWorkOrders(
  { db, clock }: AppContext,
  scope: AccessScope,
  filter: WorkOrderCountsQuery,
): Promise<WorkOrderCountsReply> {
  const now = getTimestamp(clock);
  const countMatches = (countFilter: WorkOrderFilter) =>
    sql`count(*) filter (where ${matchFilter(countFilter, now)})`.mapWith(Number);
  const sites = await db
    .select({
      siteId: workOrders.siteId,
      activeCount: count(),
      overdueCount: countMatches({ overdue: true }),
      escalatedCount: countMatches({ escalated: true }),
      inactiveAssigneeCount: countMatches({ inactiveAssignee: true }),
    })
    .from(workOrders)
    .where(
      and(
        matchRecords(workOrders, scope),
        matchFilter({ ...filter, status: 'active' }, now),
        filter.clientName ? matchSites(scope, workOrders.siteId) : undefined,
      ),
    )
    .groupBy(workOrders.siteId)
    .orderBy(workOrders.siteId);
  return {
    activeCount: sumBy(sites, 'activeCount'),
    overdueCount: sumBy(sites, 'overdueCount'),
    escalatedCount: sumBy(sites, 'escalatedCount'),
    inactiveAssigneeCount: sumBy(sites, 'inactiveAssigneeCount'),
    sites,
  };
}
