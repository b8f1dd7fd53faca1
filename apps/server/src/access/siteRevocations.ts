import { DAY_MS, hasSite, type SiteAccess } from '@tallywalk/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../clock';
import type { Queryable, Transaction } from '../db/database';
import { siteRevocations, sites } from '../db/schema';
import type { AccessScope } from './accessScope';
import { matchSites } from './scopeConditions';

/** How long a phone can still upload its queue after its user loses a site, a role or the account. */
const UPLOAD_GRACE_PERIOD_MS = 30 * DAY_MS;

/** A right that ended after the returned time still admits uploads. */
export function getGraceCutoff(clock: Clock): string {
  return getTimestamp(clock, -UPLOAD_GRACE_PERIOD_MS);
}

/** Records the existing sites that `previous` has and `current` lacks. */
export async function recordSiteRevocations(
  transaction: Transaction,
  clock: Clock,
  previous: AccessScope,
  current: SiteAccess,
): Promise<void> {
  if (current.hasAllSites) return;
  await transaction.execute(sql`
    insert into ${siteRevocations} (org_id, user_id, site_id, revoked_at)
    select org_id, ${previous.id}, id, ${getTimestamp(clock)} from ${sites}
    where org_id = ${previous.orgId}
      and ${matchSites(previous, sites.id)}
      and not ${matchSites({ ...previous, ...current }, sites.id)}
    on conflict (org_id, user_id, site_id) do update set revoked_at = excluded.revoked_at`);
}

/**
 * Returns the scope for an upload that names `siteIds`: with the sites revoked within the grace
 * period. It runs no query if `scope` has them all. Never build a reply from it.
 */
export async function loadUploadScope<Scope extends AccessScope>(
  db: Queryable,
  clock: Clock,
  scope: Scope,
  siteIds: readonly string[],
): Promise<Scope & { revokedSiteIds?: string[] }> {
  if (siteIds.every((siteId) => hasSite(scope, siteId))) return scope;
  const { orgId, userId, siteId, revokedAt } = siteRevocations;
  const rows = await db
    .select({ siteId })
    .from(siteRevocations)
    .where(and(eq(orgId, scope.orgId), eq(userId, scope.id), gt(revokedAt, getGraceCutoff(clock))));
  const revokedSiteIds = rows.map((row) => row.siteId).filter((id) => !hasSite(scope, id));
  return { ...scope, siteIds: [...scope.siteIds, ...revokedSiteIds], revokedSiteIds };
}
