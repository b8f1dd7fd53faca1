import {
  ApiError,
  applyRecipientOperation,
  createIssueText,
  createSpellingResolver,
  getAreaMatchKey,
  getMatchKey,
  indexById,
  LIMITS,
  type Area,
  type AreaChange,
  type LocationBatch,
  type SiteChange,
} from '@tallywalk/core';
import { and } from 'drizzle-orm';
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { createOrganisationScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { matchAnyId } from '../../db/conditions';
import { areas, escalationRules, sites } from '../../db/schema';
import { createValidationError } from '../../http/errorHandler';
import { collectAreaChanges, writeLocations } from './locationWrites';
import { listAreas, listSites, runSetupTransaction } from './setupQueries';
import { assertReferencesExist } from './setupWrites';

/** A batch is planned from a copy of the set-up, so another admin may have added the same record. */
function assertNoDuplicates<Entry extends { id: string }>(
  stored: Entry[],
  written: Entry[],
  getKey: (entry: Entry) => string,
): void {
  const storedIds = new Set(stored.map(({ id }) => id));
  const keys = new Set(stored.map(getKey));
  const writtenIds = new Set<string>();
  for (const entry of written) {
    if (writtenIds.has(entry.id) || (!storedIds.has(entry.id) && keys.has(getKey(entry)))) {
      throw new ApiError('conflict', `Record ${entry.id} repeats the id, name or code of another`);
    }
    writtenIds.add(entry.id);
    keys.add(getKey(entry));
  }
}

function assertSameSites(storedAreas: Area[], writtenAreas: LocationBatch['areas']): void {
  const areaById = indexById(storedAreas);
  const movedArea = writtenAreas.find(
    ({ id, siteId }) => (areaById.get(id)?.siteId ?? siteId) !== siteId,
  );
  if (movedArea) throw new ApiError('conflict', `siteId of area ${movedArea.id} cannot change`);
}

/** Stores all of `batch` or none of it. Sending it again changes nothing. */
export function saveLocationBatch(
  { db, clock }: DatabaseContext,
  orgId: string,
  batch: LocationBatch,
): Promise<void> {
  const scope = createOrganisationScope(orgId);
  return runSetupTransaction(db, orgId, async (transaction) => {
    const siteIds = uniq(batch.areas.map(({ siteId }) => siteId));
    const ids = difference(
      siteIds,
      batch.sites.map(({ id }) => id),
    );
    await assertReferencesExist(transaction, sites, { orgId, ids, path: 'areas' });
    const storedSites = await listSites(transaction, scope);
    const siteAreas = await transaction
      .select()
      .from(areas)
      .where(and(matchRecords(areas, scope), matchAnyId(areas.siteId, siteIds)));
    assertSameSites(
      await listAreas(
        transaction,
        scope,
        batch.areas.map(({ id }) => id),
      ),
      batch.areas,
    );
    assertNoDuplicates(storedSites, batch.sites, ({ name }) => getMatchKey(name));
    assertNoDuplicates(
      siteAreas,
      batch.areas,
      ({ siteId, groupName = null, ...area }) => siteId + getAreaMatchKey({ ...area, groupName }),
    );

    const resolveClient = createSpellingResolver(storedSites.map(({ clientName }) => clientName));
    const writtenSites = batch.sites.map((site) => ({
      ...site,
      clientName: site.clientName && resolveClient(site.clientName),
    }));
    await writeLocations(
      transaction,
      clock,
      { orgId, storedSites },
      { ...batch, sites: writtenSites },
    );
  });
}

export function changeSites(
  { db, clock }: DatabaseContext,
  orgId: string,
  { ids, clientName, escalationRuleId, recipients }: SiteChange,
): Promise<void> {
  return runSetupTransaction(db, orgId, async (transaction) => {
    await assertReferencesExist(transaction, sites, { orgId, ids, path: 'ids' });
    if (escalationRuleId) {
      await assertReferencesExist(transaction, escalationRules, {
        orgId,
        ids: [escalationRuleId],
        path: 'escalationRuleId',
      });
    }
    const chosenIds = new Set(ids);
    const storedSites = await listSites(transaction, createOrganisationScope(orgId));
    const [chosenSites, otherSites] = partition(storedSites, ({ id }) => chosenIds.has(id));
    const resolveClient = createSpellingResolver(otherSites.map((site) => site.clientName));
    const writtenSites = chosenSites.map(({ id, name, recipientEmails }) => ({
      id,
      name,
      clientName: clientName && resolveClient(clientName),
      escalationRuleId,
      recipientEmails: applyRecipientOperation(recipientEmails, recipients),
    }));
    const maxCount = LIMITS.siteRecipientCount;
    if (writtenSites.some(({ recipientEmails }) => recipientEmails.length > maxCount)) {
      const message = createIssueText('common.validation.tooManyRecipients', { maxCount });
      throw createValidationError([{ path: 'recipients.emails', message }]);
    }
    await writeLocations(
      transaction,
      clock,
      { orgId, storedSites },
      { sites: writtenSites, areas: [] },
    );
  });
}

export function changeAreas(
  { db, clock }: DatabaseContext,
  orgId: string,
  { ids, ...fields }: AreaChange,
): Promise<void> {
  return runSetupTransaction(db, orgId, async (transaction) => {
    await assertReferencesExist(transaction, areas, { orgId, ids, path: 'ids' });
    if (fields.groupName === undefined && fields.typeName === undefined) return;
    const changedAreas = await transaction
      .update(areas)
      .set(fields)
      .where(matchRecords(areas, createOrganisationScope(orgId), ids))
      .returning({ id: areas.id, siteId: areas.siteId });
    await recordChanges(
      transaction,
      orgId,
      await collectAreaChanges(transaction, clock, orgId, changedAreas),
    );
  });
}
