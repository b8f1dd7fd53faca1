import {
  applySetupChange,
  getCalendarDay,
  indexById,
  projectSchedule,
  type Schedule,
  type ScheduleSetup,
} from '@tallywalk/core';
import { and, arrayOverlaps, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import uniq from 'lodash/uniq.js';
import { createOrganisationScope, type AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Clock } from '../../clock';
import type { Change } from '../../db/changeLog';
import { matchAnyId } from '../../db/conditions';
import type { Queryable, Transaction } from '../../db/database';
import { areas, schedules, sites, templates } from '../../db/schema';
import { getOrganisation, listTemplates, loadReaderI18n } from './setupQueries';

function selectSchedules(db: Queryable, condition: SQL | undefined) {
  const { reportedSiteIds, isDeleted, ...columns } = getTableColumns(schedules);
  return db.select(columns).from(schedules).where(condition).orderBy(schedules.name, schedules.id);
}

/** Replaces each hidden name with the template's, or a generic one if `scope` cannot read that. */
async function replaceHiddenNames(db: Queryable, scope: AccessScope, projected: Schedule[]) {
  const templateIds = projected.filter(({ name }) => !name).map(({ templateId }) => templateId);
  if (templateIds.length === 0) return projected;
  const templateById = indexById(await listTemplates(db, scope, uniq(templateIds)));
  const genericName = (await loadReaderI18n(db, scope)).t('common.schedules.genericName');
  return projected.map((schedule) => ({
    ...schedule,
    name: schedule.name || (templateById.get(schedule.templateId)?.name ?? genericName),
  }));
}

export async function listSchedules(
  db: Queryable,
  scope: AccessScope,
  ids?: string[],
): Promise<Schedule[]> {
  const rows = await selectSchedules(db, matchRecords(schedules, scope, ids));
  const projected = rows.map(({ feedSiteIds, ...schedule }) =>
    projectSchedule(scope, schedule, feedSiteIds),
  );
  return replaceHiddenNames(db, scope, projected);
}

export async function loadToday(db: Queryable, clock: Clock, orgId: string): Promise<string> {
  return getCalendarDay(clock.getTimeMs(), (await getOrganisation(db, orgId)).timeZone);
}

const IS_TEMPLATE_INTERNAL = sql<boolean>`(
  select is_internal from template_versions
  where (org_id, template_id, version) = (templates.org_id, templates.id, templates.version))`;

export async function loadScheduleSetup(
  db: Queryable,
  orgId: string,
  siteIds: string[],
): Promise<ScheduleSetup> {
  const scope = createOrganisationScope(orgId);
  const { id, siteId, typeName, archived } = areas;
  return {
    areas: await db
      .select({ id, siteId, typeName, archived })
      .from(areas)
      .where(and(matchRecords(areas, scope), matchAnyId(siteId, siteIds))),
    sites: await db
      .select({ id: sites.id, archived: sites.archived })
      .from(sites)
      .where(matchRecords(sites, scope, siteIds)),
    templates: await db
      .select({ ...getTableColumns(templates), isInternal: IS_TEMPLATE_INTERNAL })
      .from(templates)
      .where(matchRecords(templates, scope)),
  };
}

/**
 * Records the areas that a write to sites, their areas or a template has moved into or out of
 * schedules. Call it after that write, within `runSetupTransaction`, and record its changes.
 */
export async function updateScheduledAreas(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  changed: { siteIds: string[] } | { templateId: string },
): Promise<Change[]> {
  if ('siteIds' in changed && changed.siteIds.length === 0) return [];
  const scope = createOrganisationScope(orgId);
  const isAffected =
    'siteIds' in changed
      ? arrayOverlaps(schedules.siteIds, changed.siteIds)
      : eq(schedules.templateId, changed.templateId);
  const affected = await selectSchedules(
    transaction,
    and(matchRecords(schedules, scope), isAffected),
  );
  if (affected.length === 0) return [];

  const siteIds = uniq(affected.flatMap((schedule) => schedule.siteIds));
  const setup = await loadScheduleSetup(transaction, orgId, siteIds);
  const today = await loadToday(transaction, clock, orgId);
  const changes: Change[] = [];
  for (const { feedSiteIds, ...schedule } of affected) {
    const updated = applySetupChange(schedule, setup, today);
    if (isEqual(updated, schedule)) continue;
    const { memberships, pastTerms, isInternal } = updated;
    await transaction
      .update(schedules)
      .set({ memberships, pastTerms, isInternal })
      .where(matchRecords(schedules, scope, [schedule.id]));
    changes.push({ entity: 'schedule', entityId: schedule.id });
  }
  return changes;
}
