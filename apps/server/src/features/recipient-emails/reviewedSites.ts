import { addDays, listEndedMemberships, type DateRange } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import { createRecipientScope } from '../../access/accessScope';
import type { Queryable } from '../../db/database';
import { inspections, sites } from '../../db/schema';
import { loadReportScope, matchInspections } from '../inspections/inspectionFilters';
import { listSchedules } from '../setup/scheduleRecords';

/** Returns those of `siteIds` that had an inspection, made or scheduled, that a client may see. */
async function listSiteIdsWithActivity(
  db: Queryable,
  orgId: string,
  siteIds: string[],
  range: DateRange,
): Promise<string[]> {
  if (siteIds.length === 0) return [];
  const accessScope = { ...createRecipientScope(orgId), hasAllSites: false, siteIds };
  const scope = await loadReportScope(db, accessScope);
  const inspectedSites = await db
    .selectDistinct({ siteId: inspections.siteId })
    .from(inspections)
    .where(matchInspections(scope, range));
  const memberships = (await listSchedules(db, scope)).flatMap((schedule) =>
    listEndedMemberships(schedule, addDays(range.to, 1), range),
  );
  return [...inspectedSites, ...memberships].map(({ siteId }) => siteId);
}

/**
 * Returns the sites whose review is on for `email`, or for anyone where that is omitted. A review
 * covers all of them, archived or not, as a download does. It is sent only if one has `isReviewDue`:
 * an active site, or an archived one with activity in `range`, which must have ended.
 */
export async function listReviewedSites(
  db: Queryable,
  orgId: string,
  range: DateRange,
  email?: string,
) {
  const { id, archived, recipientSettings } = sites;
  const entries = JSON.stringify([{ email, receivesMonthlyReport: true }]);
  const rows = await db
    .select({ id, archived, recipientSettings })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), sql`${recipientSettings} @> ${entries}::jsonb`));
  const archivedIds = rows.filter((site) => site.archived).map((site) => site.id);
  const idsWithActivity = new Set(await listSiteIdsWithActivity(db, orgId, archivedIds, range));
  return rows.map((site) => ({
    ...site,
    isReviewDue: !site.archived || idsWithActivity.has(site.id),
  }));
}
