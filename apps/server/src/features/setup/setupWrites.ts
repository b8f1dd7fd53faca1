import {
  ApiError,
  type Area,
  type AreaBody,
  createSpellingResolver,
  DEFAULT_DUE_MINUTES_BY_PRIORITY,
  DEFAULT_LOCALE,
  type EscalationRule,
  type EscalationRuleBody,
  type Organisation,
  type OrganisationBody,
  type Site,
  type SiteBody,
} from '@tallywalk/core';
import { and, eq, ne } from 'drizzle-orm';
import { createOrganisationScope, createStaffScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Database, Transaction } from '../../db/database';
import { areas, escalationRules, organisations, sites, users } from '../../db/schema';
import { createUnknownReferenceError } from '../../fieldIssues';
import { applyRecipientChange } from '../email/scoreDeliveries';
import { assertNoLostUpdate, type Precondition } from './preconditions';
import { resolveRecipientSettings } from './recipientChoices';
import { resolveRequestSettings } from './requestSettings';
import { updateScheduledAreas } from './scheduleRecords';
import {
  getOrganisation,
  listAreas,
  listEscalationRules,
  listSites,
  runSetupTransaction,
} from './setupQueries';

/** `ids` must be distinct. `path` is the field of the body that holds them. A client is unknown. */
export async function assertReferencesExist(
  transaction: Transaction,
  table: typeof areas | typeof escalationRules | typeof sites | typeof users,
  { orgId, ids, path }: { orgId: string; ids: string[]; path: string },
): Promise<void> {
  const condition = matchRecords(table, createStaffScope(orgId), ids);
  if ((await transaction.$count(table, condition)) === ids.length) return;
  throw createUnknownReferenceError(path, 'records of the organisation', ids);
}

export function saveOrganisation(
  db: Database,
  { expected, ...input }: OrganisationBody & { id: string } & Precondition,
): Promise<Organisation> {
  const { id } = input;
  return runSetupTransaction(db, id, async (transaction) => {
    const stored = await getOrganisation(transaction, id);
    const { locale = stored.locale, defaultEscalationRuleId = stored.defaultEscalationRuleId } =
      input;
    const organisation = { ...input, locale: locale ?? DEFAULT_LOCALE, defaultEscalationRuleId };
    assertNoLostUpdate(stored, organisation, expected);
    await transaction.update(organisations).set(organisation).where(eq(organisations.id, id));
    if (defaultEscalationRuleId && defaultEscalationRuleId !== stored.defaultEscalationRuleId) {
      const reference = {
        orgId: id,
        ids: [defaultEscalationRuleId],
        path: 'defaultEscalationRuleId',
      };
      await assertReferencesExist(transaction, escalationRules, reference);
      // Users with only some of the sites may not have had the rule.
      await recordChanges(transaction, id, [
        { entity: 'escalation_rule', entityId: defaultEscalationRuleId },
      ]);
    }
    return organisation;
  });
}

/** Another spelling of a known client's name would split its sites into two groups. */
async function resolveClientName(
  transaction: Transaction,
  { orgId, id, clientName }: Pick<Site, 'orgId' | 'id'> & Pick<SiteBody, 'clientName'>,
  stored: Site | undefined,
): Promise<string | null> {
  if (clientName === undefined) return stored?.clientName ?? null;
  if (clientName === null) return null;
  const otherSites = await transaction
    .selectDistinct({ clientName: sites.clientName })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), ne(sites.id, id)));
  return createSpellingResolver(otherSites.map((site) => site.clientName))(clientName);
}

export function saveSite(
  { db, clock }: DatabaseContext,
  { expected, ...input }: SiteBody & Pick<Site, 'orgId' | 'id'> & Precondition,
): Promise<Site> {
  const { orgId, id, escalationRuleId } = input;
  return runSetupTransaction(db, orgId, async (transaction) => {
    const [stored] = await listSites(transaction, createOrganisationScope(orgId), [id]);
    const clientName = await resolveClientName(transaction, input, stored);
    const requestSettings = await resolveRequestSettings(transaction, input, stored);
    const recipientSettings = await resolveRecipientSettings(
      transaction,
      input,
      stored?.recipientSettings,
    );
    const site = { ...input, ...requestSettings, clientName, recipientSettings };
    assertNoLostUpdate(stored, site, expected);
    if (escalationRuleId !== null) {
      const reference = { orgId, ids: [escalationRuleId], path: 'escalationRuleId' };
      await assertReferencesExist(transaction, escalationRules, reference);
    }
    await transaction
      .insert(sites)
      .values(site)
      .onConflictDoUpdate({ target: [sites.orgId, sites.id], set: site });
    const emailChanges = await applyRecipientChange(transaction, clock, site, stored);
    const scheduleChanges = await updateScheduledAreas(transaction, clock, orgId, {
      siteIds: [id],
    });
    await recordChanges(transaction, orgId, [
      { entity: 'site', entityId: id },
      ...emailChanges,
      ...scheduleChanges,
    ]);
    return site;
  });
}

export function saveArea(
  { db, clock }: DatabaseContext,
  { expected, ...input }: AreaBody & Precondition & { orgId: string; id: string },
): Promise<Area> {
  const { orgId, id, siteId } = input;
  return runSetupTransaction(db, orgId, async (transaction) => {
    const [stored] = await listAreas(transaction, createOrganisationScope(orgId), [id]);
    const area = { groupName: null, typeName: null, ...stored, ...input };
    assertNoLostUpdate(stored, area, expected);
    await assertReferencesExist(transaction, sites, { orgId, ids: [siteId], path: 'siteId' });
    const [saved] = await transaction
      .insert(areas)
      .values(area)
      .onConflictDoUpdate({
        target: [areas.orgId, areas.id],
        set: area,
        // Work queued on phones names both the site and the area, and a move would invalidate it.
        setWhere: eq(areas.siteId, siteId),
      })
      .returning({ labelToken: areas.labelToken });
    if (!saved) {
      throw new ApiError('conflict', `siteId of area ${id} cannot change; create another area`);
    }
    const scheduleChanges = await updateScheduledAreas(transaction, clock, orgId, {
      siteIds: [siteId],
    });
    await recordChanges(transaction, orgId, [{ entity: 'area', entityId: id }, ...scheduleChanges]);
    return { ...area, ...saved };
  });
}

export function saveEscalationRule(
  db: Database,
  { expected, ...input }: EscalationRuleBody & Pick<EscalationRule, 'orgId' | 'id'> & Precondition,
): Promise<EscalationRule> {
  const { orgId, id } = input;
  return runSetupTransaction(db, orgId, async (transaction) => {
    const [stored] = await listEscalationRules(transaction, createOrganisationScope(orgId), [id]);
    const {
      dueMinutesByPriority = stored?.dueMinutesByPriority,
      workingHours = stored?.workingHours ?? null,
    } = input;
    const rule = {
      ...input,
      dueMinutesByPriority: dueMinutesByPriority ?? DEFAULT_DUE_MINUTES_BY_PRIORITY,
      workingHours,
    };
    assertNoLostUpdate(stored, rule, expected);
    for (const [levelIndex, { notifyUserIds }] of rule.levels.entries()) {
      const path = `levels.${levelIndex}.notifyUserIds`;
      await assertReferencesExist(transaction, users, { orgId, ids: notifyUserIds, path });
    }
    await transaction
      .insert(escalationRules)
      .values(rule)
      .onConflictDoUpdate({ target: [escalationRules.orgId, escalationRules.id], set: rule });
    await recordChanges(transaction, orgId, [{ entity: 'escalation_rule', entityId: id }]);
    return rule;
  });
}
