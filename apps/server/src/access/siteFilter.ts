import type { SiteFilter } from '@tallywalk/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AccessScope } from './accessScope';
import { matchSites } from './scopeConditions';

type SiteColumns = { orgId: SQLWrapper; siteId: SQLWrapper };

/** Folds letter case, white space and apostrophes, as `getMatchKey` does when a site is saved. */
function selectMatchKey(text: SQL): SQL {
  return sql`lower(translate(regexp_replace(${text}, '[[:space:]]+', ' ', 'g'), '‘’', ''''''))`;
}

/** Matches the rows at the sites of the client `clientName`. Without a name there is no condition. */
export function matchClient(
  { orgId, siteId }: SiteColumns,
  clientName: string | null | undefined,
): SQL | undefined {
  if (!clientName) return undefined;
  return sql`(${orgId}, ${siteId}) in (
    select org_id, id from sites
    where ${selectMatchKey(sql`client_name`)} = ${selectMatchKey(sql`${clientName}::text`)})`;
}

/** Matches the rows at the sites of `scope`, narrowed by `filter`. */
export function matchSiteFilter(
  columns: SiteColumns,
  scope: AccessScope,
  filter: SiteFilter,
): SQL | undefined {
  return and(
    eq(columns.orgId, scope.orgId),
    matchSites(scope, columns.siteId),
    filter.siteId ? eq(columns.siteId, filter.siteId) : undefined,
    matchClient(columns, filter.clientName),
  );
}
