import { hasSite, isStaff, type UserAccess } from '../accounts';
import { filterScheduleSites, type Schedule } from '../schedules';

/** A reader sees their own sites of a schedule. */
export function projectSchedule(reader: UserAccess, schedule: Schedule): Schedule {
  return {
    ...filterScheduleSites(schedule, (siteId) => hasSite(reader, siteId)),
    inspectorId: isStaff(reader.role) ? schedule.inspectorId : null,
  };
}
