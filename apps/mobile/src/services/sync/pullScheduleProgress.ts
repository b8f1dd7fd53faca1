import { getCalendarDay } from '@tallywalk/core';
import { getFailure } from '../api/syncError';
import type { SyncContext } from './syncContext';

/** Bounds how long an upload waits for the pull. */
const MAX_REQUEST_COUNT = 10;

/**
 * Fetches the inspections that count for new and changed schedules, which can be older than the
 * phone's history. Resolves to whether no schedule is left.
 */
export async function pullScheduleProgress(
  { adapters, api, cache }: Pick<SyncContext, 'adapters' | 'api' | 'cache'>,
  timeZone: string,
): Promise<boolean> {
  const { scheduleProgress } = cache;
  const schedules = scheduleProgress.listUnloadedSchedules();
  for (const schedule of schedules.slice(0, MAX_REQUEST_COUNT)) {
    const reply = await api.getScheduleProgress(schedule.id).catch((error: unknown) => {
      // The next page removes a schedule that the server no longer shows to the user.
      if (getFailure(error).code === 'not_found') return { inspections: [] };
      throw error;
    });
    scheduleProgress.putProgress(schedule, reply.inspections);
  }
  if (schedules.length > MAX_REQUEST_COUNT) return false;
  scheduleProgress.updateCounts(getCalendarDay(adapters.clock.getTimeMs(), timeZone), timeZone);
  return true;
}
