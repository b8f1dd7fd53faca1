import {
  ApiError,
  type Area,
  type EscalationRule,
  type Organisation,
  type Site,
  type Template,
} from '@tallywalk/core';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { matchRecords } from '../../db/conditions';
import type { Database, Queryable, Transaction } from '../../db/database';
import {
  areas,
  escalationRules,
  organisations,
  sites,
  templates,
  templateVersions,
} from '../../db/schema';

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

export function listSites(db: Queryable, orgId: string, ids?: string[]): Promise<Site[]> {
  return db
    .select()
    .from(sites)
    .where(matchRecords(sites, orgId, ids));
}

export function listAreas(db: Queryable, orgId: string, ids?: string[]): Promise<Area[]> {
  const { id, siteId, name, code, archived } = areas;
  return db
    .select({ id, siteId, name, code, archived })
    .from(areas)
    .where(matchRecords(areas, orgId, ids));
}

/** Returns each template at its latest version. */
export function listTemplates(db: Queryable, orgId: string, ids?: string[]): Promise<Template[]> {
  const { passThreshold, items } = templateVersions;
  return db
    .select({ ...getTableColumns(templates), passThreshold, items })
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.orgId, templates.orgId),
        eq(templateVersions.templateId, templates.id),
        eq(templateVersions.version, templates.version),
      ),
    )
    .where(matchRecords(templates, orgId, ids));
}

export function listEscalationRules(
  db: Queryable,
  orgId: string,
  ids?: string[],
): Promise<EscalationRule[]> {
  return db
    .select()
    .from(escalationRules)
    .where(matchRecords(escalationRules, orgId, ids));
}
