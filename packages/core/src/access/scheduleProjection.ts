import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';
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

/** A schedule that has left all of a reader's sites may since name another client. */
function hideLaterText(ownPart: Schedule): Schedule {
  if (ownPart.siteIds.length > 0) return ownPart;
  const { formerName = '', removedOn } = maxBy(ownPart.memberships, 'removedOn') ?? {};
  const excusals = ownPart.excusals.filter(({ from }) => from < (removedOn ?? ''));
  return { ...ownPart, name: formerName, excusals };
}

/** A reader sees their own sites of a schedule. */
export function projectSchedule(reader: UserAccess, schedule: Schedule): Schedule {
  const ownPart = hideLaterText(filterScheduleSites(schedule, (siteId) => hasSite(reader, siteId)));
  return isStaff(reader.role) ? ownPart : { ...hideInternalTerms(ownPart), inspectorId: null };
}
