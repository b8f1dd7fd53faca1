import { and, sql, type SQL } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { inspections } from '../../db/schema';

const MAX_MERGED_ROW_COUNT = 10_000;

/**
 * The condition of a query for the newest `limit` readable inspections that match `condition`.
 * For a user with few sites it merges each site's newest. The planner would instead filter the
 * organisation's index, and read all of it where those sites have fewer than `limit`.
 */
export function matchNewestInspections(
  scope: AccessScope,
  limit: number,
  condition?: SQL,
): SQL | undefined {
  if (scope.hasAllSites || scope.siteIds.length * limit > MAX_MERGED_ROW_COUNT) {
    return and(matchRecords(inspections, scope), condition);
  }
  const anySiteCondition = and(
    matchRecords(inspections, { ...scope, hasAllSites: true }),
    condition,
  );
  return sql`${inspections.orgId} = ${scope.orgId} and ${inspections.id} = any(array(
    select id from unnest(${sql.param(scope.siteIds)}::uuid[]) as own_site_id, lateral (
      select id, submitted_at from inspections
      where site_id = own_site_id and ${anySiteCondition}
      order by submitted_at desc, id desc limit ${limit}
    ) as newest
    order by submitted_at desc, id desc limit ${limit}))`;
}
