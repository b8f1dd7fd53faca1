import { getZonedRange, type DateRange } from '@tallywalk/core';
import { sql, type SQL } from 'drizzle-orm';
import { inspections } from '../../db/schema';

/**
 * `getEpochDay` in SQL, for an inspection within `range`. The session's zone is UTC, so PostgreSQL's
 * zone data is not used.
 */
export function selectEpochDay(range: DateRange, timeZone: string): SQL<number> {
  const { submittedAt } = inspections;
  const { transitionTimesMs, utcOffsetsMs } = getZonedRange(range, timeZone);
  const transitions = sql.param(transitionTimesMs.map((timeMs) => new Date(timeMs).toISOString()));
  const offsets = sql.param(utcOffsetsMs.map((offsetMs) => `${offsetMs} milliseconds`));
  const offset = sql`(${offsets}::interval[])[1 + width_bucket(${submittedAt}, ${transitions}::timestamptz[])]`;
  return sql`(${submittedAt} + ${offset})::date - date 'epoch'`;
}
