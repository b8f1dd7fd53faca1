import {
  ApiError,
  findRunningPeriod,
  getAreaQuota,
  getCalendarDay,
  type Schedule,
  type ScheduleProgressReply,
} from '@tallywalk/core';
import { and, lte, sql } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import type { DatabaseContext } from '../../context';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { listSchedules } from '../setup/scheduleRecords';

export async function getSchedule(
  db: Queryable,
  scope: AccessScope,
  id: string,
): Promise<Schedule> {
  const [schedule] = await listSchedules(db, scope, [id]);
  if (!schedule) throw new ApiError('not_found', `No schedule has the id ${id}`);
  return schedule;
}

export async function loadScheduleProgress(
  { db, clock }: DatabaseContext,
  scope: ReportScope,
  scheduleId: string,
): Promise<ScheduleProgressReply> {
  const schedule = await getSchedule(db, scope, scheduleId);
  const period = findRunningPeriod(schedule, getCalendarDay(clock.getTimeMs(), scope.timeZone));
  const isSample = schedule.sampleSize !== null;
  if (!period && !isSample) return { inspections: [] };

  const { id, areaId, templateId, submittedAt, scoreTenths, passed } = inspections;
  const filter = { templateId: schedule.templateId, from: isSample ? undefined : period?.from };
  const position = sql`row_number() over (partition by ${areaId} order by ${submittedAt} desc, ${id} desc)`;
  const ranked = db
    .select({
      id,
      areaId,
      templateId,
      submittedAt,
      scoreTenths,
      passed,
      position: position.as('position'),
    })
    .from(inspections)
    .where(and(matchInspections(scope, filter), matchAnyId(inspections.siteId, schedule.siteIds)))
    .as('ranked');
  const rows = await db
    .select()
    .from(ranked)
    .where(lte(ranked.position, getAreaQuota(schedule)));
  return { inspections: rows.map((row) => ({ ...row, scorePercent: row.scoreTenths / 10 })) };
}
