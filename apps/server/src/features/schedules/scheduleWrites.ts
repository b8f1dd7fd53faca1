import {
  ApiError,
  applyScheduleWrite,
  assembleCoverage,
  hasSite,
  listEndedPeriods,
  listReportedSiteIds,
  projectStaffSchedule,
  scheduleBodySchema,
  type CoverageMetrics,
  type Schedule,
  type ScheduleBody,
  type ScheduleSetup,
  type ScheduleWrite,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { createOrganisationScope, type AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { schedules, users } from '../../db/schema';
import { createUnknownReferenceError } from '../../fieldIssues';
import { parseInput } from '../../http/errorHandler';
import type { ReportScope } from '../inspections/inspectionFilters';
import { assertNoLostUpdate, type Precondition } from '../setup/preconditions';
import { listSchedules, loadScheduleSetup, loadToday } from '../setup/scheduleRecords';
import { runSetupTransaction } from '../setup/setupQueries';
import { assertReferencesExist } from '../setup/setupWrites';
import { loadInspectionDays } from './coverageQueries';
import { assertScheduleCanBeAdded, createPeriodLimiter } from './scheduleLimits';
import { getSchedule } from './scheduleQueries';

function resolveScheduleWrite(
  stored: Schedule | undefined,
  write: ScheduleWrite,
  setup: ScheduleSetup,
): ScheduleBody {
  // A site that is taken off takes its chosen areas along. An empty list would mean every area.
  const siteAreaIds = new Set(setup.areas.map(({ id }) => id));
  const keptAreaIds = stored?.areaIds.filter((id) => siteAreaIds.has(id));
  const areaIds = keptAreaIds?.length ? keptAreaIds : stored?.areaIds;
  return parseInput(scheduleBodySchema, { ...stored, areaIds, ...write });
}

function assertSetupReferences(scope: AccessScope, body: ScheduleBody, setup: ScheduleSetup): void {
  const references = [
    ['templateId', [body.templateId], setup.templates, 'a template of the organisation'],
    [
      'siteIds',
      body.siteIds,
      setup.sites.filter(({ id }) => hasSite(scope, id)),
      "the caller's sites",
    ],
    ['areaIds', body.areaIds, setup.areas, 'areas of the sites in siteIds'],
  ] as const;
  for (const [path, ids, records, description] of references) {
    const knownIds = new Set(records.map(({ id }) => id));
    const unknownId = ids.find((id) => !knownIds.has(id));
    if (unknownId) throw createUnknownReferenceError(path, description, [unknownId]);
  }
}

export function saveSchedule(
  { db, clock }: DatabaseContext,
  scope: AccessScope,
  { expected, id, ...write }: ScheduleWrite & Pick<Schedule, 'id'> & Precondition,
): Promise<Schedule> {
  const { orgId } = scope;
  return runSetupTransaction(db, orgId, async (transaction) => {
    const [stored] = await listSchedules(transaction, createOrganisationScope(orgId), [id]);
    if (stored?.siteIds.some((siteId) => !hasSite(scope, siteId))) {
      // This gives 404 to a caller who has none of its sites.
      await getSchedule(transaction, scope, id);
      throw new ApiError('forbidden', `Editing schedule ${id} requires all of its sites`);
    }
    const setup = await loadScheduleSetup(transaction, orgId, write.siteIds);
    const body = resolveScheduleWrite(stored, write, setup);
    assertNoLostUpdate(stored && projectStaffSchedule(scope, stored), body, expected);
    assertSetupReferences(scope, body, setup);
    if (!stored) await assertScheduleCanBeAdded(transaction, orgId);
    if (body.inspectorId && body.inspectorId !== stored?.inspectorId) {
      const reference = { orgId, ids: [body.inspectorId], path: 'inspectorId' };
      await assertReferencesExist(transaction, users, reference);
    }

    const today = await loadToday(transaction, clock, orgId);
    const schedule = applyScheduleWrite(stored, { ...body, id, orgId }, setup, today);
    const row = { ...schedule, reportedSiteIds: listReportedSiteIds(schedule, today) };
    const feedSiteIds = sql`array(select distinct unnest(${schedules.feedSiteIds} || excluded.site_ids))`;
    await transaction
      .insert(schedules)
      .values({ ...row, feedSiteIds: schedule.siteIds })
      .onConflictDoUpdate({
        target: [schedules.orgId, schedules.id],
        set: { ...row, feedSiteIds, isDeleted: false },
      });
    await recordChanges(transaction, orgId, [{ entity: 'schedule', entityId: id }]);
    return projectStaffSchedule(scope, schedule);
  });
}

/** Counts the ended periods that a new schedule would start with, and stores nothing. */
export async function previewSchedule(
  { db, clock }: DatabaseContext,
  scope: ReportScope,
  write: ScheduleWrite,
): Promise<CoverageMetrics> {
  const { orgId } = scope;
  const setup = await loadScheduleSetup(db, orgId, write.siteIds);
  const body = resolveScheduleWrite(undefined, write, setup);
  assertSetupReferences(scope, body, setup);
  const today = await loadToday(db, clock, orgId);
  const schedule = applyScheduleWrite(undefined, { ...body, id: '', orgId }, setup, today);
  const admitPeriods = createPeriodLimiter('startDate');
  const selection = [admitPeriods({ schedule, periods: listEndedPeriods(schedule, today) })];
  return assembleCoverage(selection, today, await loadInspectionDays(db, scope, selection));
}

/** Removes the schedule from every report, past ones too. Its inspections stay. */
export function deleteSchedule(db: Database, scope: AccessScope, id: string): Promise<void> {
  return runSetupTransaction(db, scope.orgId, async (transaction) => {
    await getSchedule(transaction, scope, id);
    await transaction
      .update(schedules)
      .set({ isDeleted: true })
      .where(matchRecords(schedules, scope, [id]));
    await recordChanges(transaction, scope.orgId, [{ entity: 'schedule', entityId: id }]);
  });
}
