import { createIssueText, SCHEDULE_LIMITS, type SchedulePeriods } from '@tallywalk/core';
import { createOrganisationScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import { schedules } from '../../db/schema';
import { createValidationError } from '../../http/errorHandler';

export async function assertScheduleCanBeAdded(db: Queryable, orgId: string): Promise<void> {
  const max = SCHEDULE_LIMITS.scheduleCount;
  const condition = matchRecords(schedules, createOrganisationScope(orgId));
  if ((await db.$count(schedules, condition)) < max) return;
  const message = createIssueText('common.schedules.issues.tooManySchedules', { max });
  throw createValidationError([{ path: 'name', message }]);
}

/**
 * Returns a function that adds up the tallies that one request would hold in memory, and refuses
 * the field at `path` once they exceed the limit.
 */
export function createPeriodLimiter(path: string) {
  let sitePeriodCount = 0;
  return function admitPeriods(entry: SchedulePeriods): SchedulePeriods {
    const siteIds = new Set(entry.schedule.memberships.map(({ siteId }) => siteId));
    sitePeriodCount += entry.periods.length * Math.max(siteIds.size, 1);
    if (sitePeriodCount <= SCHEDULE_LIMITS.sitePeriodCount) return entry;
    const message = createIssueText('common.schedules.issues.tooManyPeriods');
    throw createValidationError([{ path, message }]);
  };
}
