import findLast from 'lodash/findLast.js';
import { hasSite, isStaff, type UserAccess } from '../accounts';
import {
  filterScheduleSites,
  scheduleTermsSchema,
  type Schedule,
  type ScheduleTerms,
} from '../schedules';

/** To a client, a schedule is archived for as long as its template is internal. */
function hideInternalTerms(schedule: Schedule): Schedule {
  const sharedTerms = findLast([...schedule.pastTerms, schedule], (terms) => !terms.isInternal);
  const archivedTerms = { ...scheduleTermsSchema.parse(sharedTerms ?? schedule), archived: true };
  const hideTerms = <Terms extends ScheduleTerms>(terms: Terms): Terms =>
    terms.isInternal ? { ...terms, ...archivedTerms } : terms;
  return { ...hideTerms(schedule), pastTerms: schedule.pastTerms.map(hideTerms) };
}

/** A reader sees their own sites of a schedule. */
export function projectSchedule(reader: UserAccess, schedule: Schedule): Schedule {
  const ownPart = filterScheduleSites(schedule, (siteId) => hasSite(reader, siteId));
  return isStaff(reader.role) ? ownPart : { ...hideInternalTerms(ownPart), inspectorId: null };
}
