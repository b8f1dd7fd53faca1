import { hasPermission, isStaff } from '@tallywalk/core';
import { eq, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { matchAnyId } from '../db/conditions';
import {
  areas,
  type emailDeliveries,
  escalationRules,
  inspections,
  organisations,
  schedules,
  sites,
  templates,
  users,
  workOrders,
} from '../db/schema';
import type { AccessScope } from './accessScope';

export type ScopedTable =
  | typeof areas
  | typeof emailDeliveries
  | typeof escalationRules
  | typeof inspections
  | typeof schedules
  | typeof sites
  | typeof templates
  | typeof users
  | typeof workOrders;

const ALL_ROWS = sql`true`;
const NO_ROWS = sql`false`;

/** The inspections that may reach a client or a recipient. Its columns are in the report indexes. */
export const RELEASED_CONDITION = sql<boolean>`not (${inspections.isScoreWithheld} or ${inspections.isInternal})`;

/** The inspections that count in figures and schedules. Its column is in the report indexes. */
export const NOT_VOIDED_CONDITION = sql<boolean>`${inspections.voidedAt} is null`;

/** The orders that may reach a client or a recipient, or the figures that they see. */
export const RELEASED_ORDER_CONDITION = sql<boolean>`coalesce(
  (select ${RELEASED_CONDITION} from ${inspections}
    where (inspections.org_id, inspections.id) = (work_orders.org_id, work_orders.inspection_id)),
  not ${workOrders.isInspectionInternal})`;

/** The schedules whose template is not internal, or was not in some of their periods. */
const RELEASED_SCHEDULE_CONDITION = sql`(not ${schedules.isInternal} or ${schedules.pastTerms} @> '[{"isInternal": false}]')`;

/** `hasSite` in SQL. */
export function matchSites(scope: AccessScope, siteIdColumn: SQLWrapper): SQL {
  if (scope.hasAllSites) return ALL_ROWS;
  return scope.siteIds.length > 0 ? matchAnyId(siteIdColumn, scope.siteIds) : NO_ROWS;
}

/** Matches the rows whose array of site ids holds one of the user's sites. */
export function matchAnySite(scope: AccessScope, siteIdsColumn: SQLWrapper): SQL {
  return scope.hasAllSites
    ? ALL_ROWS
    : sql`${siteIdsColumn} && ${sql.param(scope.siteIds)}::uuid[]`;
}

/** Matches the orders that the user created, is assigned, or was sent by an escalation level. */
export function matchOwnWorkOrders({ id, role }: AccessScope): SQL {
  if (!isStaff(role)) return NO_ROWS;
  const { assigneeId, createdById, escalatedToIds } = workOrders;
  return sql`(${assigneeId} = ${id} or ${createdById} = ${id} or ${escalatedToIds} @> array[${id}::uuid])`;
}

/** Matches the orders that are or were assigned to `userId`. */
export function matchEverAssigned(userId: string | null): SQL<boolean> {
  return sql`${workOrders.writes} @> ${JSON.stringify([{ assigneeId: userId }])}::jsonb`;
}

/** Matches the rows at the user's sites, and those that `orderColumn` of an own order names. */
function matchLocations(
  scope: AccessScope,
  { id, siteId }: { id: SQLWrapper; siteId: SQLWrapper },
  orderColumn: SQLWrapper,
): SQL {
  if (scope.hasAllSites) return ALL_ROWS;
  return sql`${matchSites(scope, siteId)} or ${id} in (
    select ${orderColumn} from ${workOrders}
    where ${workOrders.orgId} = ${scope.orgId} and ${matchOwnWorkOrders(scope)})`;
}

const CONDITION_BUILDERS: Record<ScopedTable['_']['name'], (scope: AccessScope) => SQL> = {
  sites: (scope) => matchLocations(scope, { id: sites.id, siteId: sites.id }, workOrders.siteId),

  areas: (scope) => matchLocations(scope, areas, workOrders.areaId),

  inspections(scope) {
    const audienceCondition = isStaff(scope.role) ? ALL_ROWS : RELEASED_CONDITION;
    return sql`${matchSites(scope, inspections.siteId)} and ${audienceCondition}`;
  },

  // `canReadWorkOrder` in SQL.
  work_orders: (scope) =>
    hasPermission(scope.role, 'manageAllWorkOrders')
      ? sql`${matchSites(scope, workOrders.siteId)} or ${matchOwnWorkOrders(scope)}`
      : matchOwnWorkOrders(scope),

  // A template's name and items can identify the client that it was written for.
  templates(scope) {
    if (!isStaff(scope.role)) {
      return sql`${templates.id} in (
        select ${inspections.templateId} from ${inspections}
        where ${matchRecords(inspections, scope)})`;
    }
    const hasAnySite = scope.hasAllSites || scope.siteIds.length > 0;
    return hasAnySite || hasPermission(scope.role, 'runInspections') ? ALL_ROWS : NO_ROWS;
  },

  escalation_rules(scope) {
    if (!isStaff(scope.role)) return NO_ROWS;
    if (scope.hasAllSites) return ALL_ROWS;
    return sql`${escalationRules.id} in (
      select ${sites.escalationRuleId} from ${sites} where ${matchRecords(sites, scope)}
      union all
      select ${organisations.defaultEscalationRuleId} from ${organisations}
      where ${organisations.id} = ${scope.orgId})`;
  },

  schedules: (scope) =>
    sql`not ${schedules.isDeleted} and ${matchAnySite(scope, schedules.reportedSiteIds)}
      and ${isStaff(scope.role) ? ALL_ROWS : RELEASED_SCHEDULE_CONDITION}`,

  email_deliveries: ({ role }) => (hasPermission(role, 'manageSetup') ? ALL_ROWS : NO_ROWS),

  // A client who once was staff stays listed, because past records refer to them.
  users({ id, role }) {
    if (!isStaff(role)) return eq(users.id, id);
    if (hasPermission(role, 'manageSetup')) return ALL_ROWS;
    return sql`${users.role} <> 'client' or ${users.staffRoleEndedAt} is not null`;
  },
};

/** Matches the rows that `scope` may read: those in `ids`, or all where it is omitted. */
export function matchRecords(table: ScopedTable, scope: AccessScope, ids?: readonly string[]): SQL {
  const scopeCondition = CONDITION_BUILDERS[getTableName(table)](scope);
  const idCondition = ids ? matchAnyId(table.id, ids) : ALL_ROWS;
  return sql`(${table.orgId} = ${scope.orgId} and ${idCondition} and (${scopeCondition}))`;
}
