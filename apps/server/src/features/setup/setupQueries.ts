import {
  ApiError,
  projectArea,
  isStaff,
  projectSite,
  type Area,
  type EscalationRule,
  type Organisation,
  type Site,
  type SiteFilter,
  type Template,
} from '@tallywalk/core';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchSiteFilter } from '../../access/siteFilter';
import { matchRecords, matchSites } from '../../access/scopeConditions';
import type { Database, Queryable, Transaction } from '../../db/database';
import {
  areas,
  escalationRules,
  organisations,
  sites,
  templates,
  templateVersions,
} from '../../db/schema';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import { SITE_RULE_ID } from './serviceLevels';

/**
 * Serialises an organisation's set-up writes, so that what one reads still holds at its commit.
 * The lock mode does not block foreign key checks, and so never delays an upload.
 */
export function runSetupTransaction<Result>(
  db: Database,
  orgId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction
      .select({ id: organisations.id })
      .from(organisations)
      .where(eq(organisations.id, orgId))
      .for('no key update');
    return operation(transaction);
  });
}

export async function getOrganisation(db: Queryable, orgId: string): Promise<Organisation> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.id, orgId));
  if (!organisation) throw new ApiError('not_found', `No organisation has the id ${orgId}`);
  return organisation;
}

export async function loadReaderI18n(
  db: Queryable,
  { orgId, languagePreferences = {} }: AccessScope,
): Promise<ServerI18n> {
  return createReaderI18n(await getOrganisation(db, orgId), languagePreferences);
}

export async function listSites(
  db: Queryable,
  scope: AccessScope,
  ids?: string[],
): Promise<Site[]> {
  const rows = await db
    .select()
    .from(sites)
    .where(matchRecords(sites, scope, ids));
  return rows.map((site) => projectSite(scope, site));
}

/** Matches the sites whose reports `scope` may read, narrowed by `filter`. */
export function matchOwnSites(scope: AccessScope, filter: SiteFilter) {
  return matchSiteFilter({ orgId: sites.orgId, siteId: sites.id }, scope, filter);
}

export async function listOwnSiteIds(
  db: Queryable,
  scope: AccessScope,
  filter: SiteFilter,
): Promise<string[]> {
  const rows = await db.select({ id: sites.id }).from(sites).where(matchOwnSites(scope, filter));
  return rows.map(({ id }) => id);
}

export async function listAreas(
  db: Queryable,
  scope: AccessScope,
  ids?: string[],
): Promise<Area[]> {
  const { orgId, ...columns } = getTableColumns(areas);
  const rows = await db
    .select(columns)
    .from(areas)
    .where(matchRecords(areas, scope, ids));
  return rows.map((area) => projectArea(scope, area));
}

const LATEST_RELEASED_VERSION = sql`(
  select max(version) from template_versions released
  where (released.org_id, released.template_id) = (templates.org_id, templates.id)
    and not released.is_internal)`;

/** Returns each template at its latest version. For a client, that is the latest not internal. */
export function listTemplates(
  db: Queryable,
  scope: AccessScope,
  ids?: string[],
): Promise<Template[]> {
  const { version, passThreshold, items, isInternal } = templateVersions;
  return db
    .select({ ...getTableColumns(templates), version, passThreshold, items, isInternal })
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.orgId, templates.orgId),
        eq(templateVersions.templateId, templates.id),
        eq(version, isStaff(scope.role) ? templates.version : LATEST_RELEASED_VERSION),
      ),
    )
    .where(matchRecords(templates, scope, ids));
}

/** A rule that none of the reader's own sites follows has an empty `name`. */
export function listEscalationRules(
  db: Queryable,
  scope: AccessScope,
  ids?: string[],
): Promise<EscalationRule[]> {
  const ownSiteRuleIds = db
    .select({ id: SITE_RULE_ID })
    .from(sites)
    .innerJoin(organisations, eq(organisations.id, sites.orgId))
    .where(and(eq(sites.orgId, scope.orgId), matchSites(scope, sites.id)));
  const name = scope.hasAllSites
    ? escalationRules.name
    : sql<string>`case when ${inArray(escalationRules.id, ownSiteRuleIds)} then ${escalationRules.name} else '' end`;
  return db
    .select({ ...getTableColumns(escalationRules), name })
    .from(escalationRules)
    .where(matchRecords(escalationRules, scope, ids));
}
