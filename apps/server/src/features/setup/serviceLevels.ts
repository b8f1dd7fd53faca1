import { ApiError, createServiceLevel, type ServiceLevel } from '@tallywalk/core';
import { eq, sql } from 'drizzle-orm';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { escalationRules, organisations, sites } from '../../db/schema';

/** `findSiteRule` in SQL, for a query that has `sites` and `organisations`. */
export const SITE_RULE_ID = sql`coalesce(${sites.escalationRuleId}, ${organisations.defaultEscalationRuleId})`;

export const SITE_RULE_JOIN = matchKey(escalationRules, organisations.id, SITE_RULE_ID);

/** An unknown `siteId` gets the organisation's default. */
export async function loadServiceLevel(
  db: Queryable,
  orgId: string,
  siteId: string,
): Promise<ServiceLevel> {
  const [row] = await db
    .select({ rule: escalationRules, timeZone: organisations.timeZone })
    .from(organisations)
    .leftJoin(sites, matchKey(sites, orgId, siteId))
    .leftJoin(escalationRules, SITE_RULE_JOIN)
    .where(eq(organisations.id, orgId));
  if (!row) throw new ApiError('not_found', `No organisation has the id ${orgId}`);
  return createServiceLevel(row.rule, row.timeZone);
}
