import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';
import { hasPermission, hasSite, isStaff, type UserAccess } from '../accounts';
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

/** The name of a schedule that has, or had, a site of another client may name that client. */
function hideSharedName(client: UserAccess, schedule: Schedule, allSiteIds: string[]): Schedule {
  if (allSiteIds.every((siteId) => hasSite(client, siteId))) return schedule;
  const memberships = schedule.memberships.map(({ formerName, ...membership }) => membership);
  return { ...schedule, name: '', memberships };
}

function projectOwnSites(reader: UserAccess, schedule: Schedule): Schedule {
  return hideLaterText(filterScheduleSites(schedule, (siteId) => hasSite(reader, siteId)));
}

export function projectStaffSchedule(reader: UserAccess, schedule: Schedule): Schedule {
  const ownPart = projectOwnSites(reader, schedule);
  const isReadOnly =
    hasPermission(reader.role, 'manageSchedules') &&
    ownPart.siteIds.length < schedule.siteIds.length;
  return isReadOnly ? { ...ownPart, isReadOnly } : ownPart;
}

/**
 * A reader sees their own sites of a schedule. A `name` that they may not see is empty. `allSiteIds`
 * has every site that it has had: `memberships` lacks those that had no scheduled area.
 */
export function projectSchedule(
  reader: UserAccess,
  schedule: Schedule,
  allSiteIds: string[],
): Schedule {
  if (isStaff(reader.role)) return projectStaffSchedule(reader, schedule);
  const ownPart = projectOwnSites(reader, hideSharedName(reader, schedule, allSiteIds));
  return { ...hideInternalTerms(ownPart), inspectorId: null };
}
