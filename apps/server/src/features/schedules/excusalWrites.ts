import { randomUUID } from 'node:crypto';
import {
  ApiError,
  createIssueText,
  listEndedPeriods,
  listReportedSiteIds,
  SCHEDULE_LIMITS,
  type Excusal,
  type ExcusalBody,
  type Schedule,
} from '@tallywalk/core';
import some from 'lodash/some.js';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { schedules } from '../../db/schema';
import { createValidationError } from '../../http/errorHandler';
import { loadToday } from '../setup/scheduleRecords';
import { runSetupTransaction } from '../setup/setupQueries';
import { getSchedule } from './scheduleQueries';

/** `admin` has all sites, so the schedule that it reads has every excusal. */
function updateExcusals(
  { db, clock }: DatabaseContext,
  admin: AccessScope,
  scheduleId: string,
  getExcusals: (schedule: Schedule, today: string) => Excusal[],
): Promise<Schedule> {
  const { orgId } = admin;
  return runSetupTransaction(db, orgId, async (transaction) => {
    const schedule = await getSchedule(transaction, admin, scheduleId);
    const excusals = getExcusals(schedule, await loadToday(transaction, clock, orgId));
    await transaction
      .update(schedules)
      .set({ excusals })
      .where(matchRecords(schedules, admin, [scheduleId]));
    await recordChanges(transaction, orgId, [{ entity: 'schedule', entityId: scheduleId }]);
    return { ...schedule, excusals };
  });
}

function findExcusalIssue(schedule: Schedule, body: ExcusalBody, today: string): string | null {
  if (body.to >= today) return createIssueText('common.schedules.issues.notEnded');
  if (listEndedPeriods(schedule, today, body).length === 0) {
    return createIssueText('common.schedules.issues.noEndedPeriod');
  }
  const max = SCHEDULE_LIMITS.excusalCount;
  return schedule.excusals.length < max
    ? null
    : createIssueText('common.items.issues.tooManyEntries', { max });
}

/** A repeated call adds nothing. */
export function addExcusal(
  context: DatabaseContext,
  admin: AccessScope,
  scheduleId: string,
  body: ExcusalBody,
): Promise<Schedule> {
  return updateExcusals(context, admin, scheduleId, (schedule, today) => {
    if (some(schedule.excusals, body)) return schedule.excusals;
    if (body.siteId && !listReportedSiteIds(schedule, today).includes(body.siteId)) {
      const message = `siteId must be a site of the schedule, got ${body.siteId}`;
      throw new ApiError('unknown_reference', message);
    }
    const message = findExcusalIssue(schedule, body, today);
    if (message) throw createValidationError([{ path: 'to', message }]);
    return [...schedule.excusals, { id: randomUUID(), ...body }];
  });
}

export function removeExcusal(
  context: DatabaseContext,
  admin: AccessScope,
  scheduleId: string,
  excusalId: string,
): Promise<Schedule> {
  return updateExcusals(context, admin, scheduleId, ({ excusals }) =>
    excusals.filter(({ id }) => id !== excusalId),
  );
}
