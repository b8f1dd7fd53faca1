import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import type { DateRange } from '../reports';
import { isTemplateForArea, type Area, type Site, type Template } from '../setup';
import { findRunningPeriod, listEndedPeriods } from './periods';
import {
  scheduleTermsSchema,
  type Membership,
  type Schedule,
  type ScheduleBody,
} from './scheduleSchemas';

type ScheduleArea = Pick<Area, 'id' | 'siteId' | 'typeName' | 'archived'>;

/** The current set-up. It must hold the schedule's template, its sites and all of their areas. */
export interface ScheduleSetup {
  areas: readonly ScheduleArea[];
  sites: readonly Pick<Site, 'id' | 'archived'>[];
  templates: readonly Pick<Template, 'id' | 'areaTypes' | 'archived' | 'isInternal'>[];
}

/** Returns the areas that the schedule applies to now. An archived site or template leaves none. */
export function listScheduledAreas(
  schedule: Pick<Schedule, 'templateId' | 'siteIds' | 'areaIds'>,
  { areas, sites, templates }: ScheduleSetup,
): ScheduleArea[] {
  const template = templates.find(({ id }) => id === schedule.templateId);
  if (!template || template.archived) return [];
  const siteIds = new Set(schedule.siteIds);
  for (const site of sites) if (site.archived) siteIds.delete(site.id);
  const chosenIds = new Set(schedule.areaIds);
  return areas.filter(
    (area) =>
      !area.archived &&
      siteIds.has(area.siteId) &&
      (chosenIds.size > 0 ? chosenIds.has(area.id) : isTemplateForArea(template, area)),
  );
}

/** At most one of an area's memberships applies to a period. */
export function isMemberInPeriod(
  { addedOn, isDeferred, removedOn }: Membership,
  period: DateRange,
): boolean {
  if (removedOn !== null && removedOn <= period.to) return false;
  return addedOn === null || (isDeferred ? addedOn < period.from : addedOn <= period.to);
}

/** Returns the memberships that apply to an ended period whose last day is in `range`. */
export function listEndedMemberships(
  schedule: Schedule,
  today: string,
  range: DateRange,
): Membership[] {
  const periods = listEndedPeriods(schedule, today, range);
  return schedule.memberships.filter((membership) =>
    periods.some((period) => isMemberInPeriod(membership, period)),
  );
}

function createMemberships(
  areas: readonly ScheduleArea[],
  start: Pick<Membership, 'addedOn' | 'isDeferred'>,
): Membership[] {
  return Object.entries(groupBy(areas, 'siteId')).map(([siteId, siteAreas]) => ({
    siteId,
    areaIds: siteAreas.map(({ id }) => id),
    ...start,
    removedOn: null,
  }));
}

function updateMemberships(
  schedule: Schedule,
  setup: ScheduleSetup,
  today: string,
  isDeferred: (area: ScheduleArea) => boolean,
): Membership[] {
  const addedAreaById = new Map(listScheduledAreas(schedule, setup).map((area) => [area.id, area]));
  const existing = schedule.memberships.flatMap((membership) => {
    // This one applies to no period. Reusing its areas bounds what one day's edits can add.
    if (membership.addedOn === today && membership.removedOn === today) {
      const areaIds = membership.areaIds.filter((id) => !addedAreaById.has(id));
      return areaIds.length > 0 ? { ...membership, areaIds } : [];
    }
    if (membership.removedOn !== null) return membership;
    const [keptIds, removedIds] = partition(membership.areaIds, (id) => addedAreaById.delete(id));
    return [
      { ...membership, areaIds: keptIds },
      { ...membership, areaIds: removedIds, removedOn: today },
    ].filter(({ areaIds }) => areaIds.length > 0);
  });
  const [deferredAreas, immediateAreas] = partition([...addedAreaById.values()], isDeferred);
  return [
    ...existing,
    ...createMemberships(immediateAreas, { addedOn: today, isDeferred: false }),
    ...createMemberships(deferredAreas, { addedOn: today, isDeferred: true }),
  ];
}

function hasInternalTemplate({ templateId }: ScheduleBody, { templates }: ScheduleSetup): boolean {
  return templates.some(({ id, isInternal }) => id === templateId && isInternal);
}

/** Returns `stored` with the terms of `body`. The former ones go on governing the ended periods. */
function replaceTerms(
  stored: Schedule,
  body: ScheduleBody,
  setup: ScheduleSetup,
  today: string,
): Schedule {
  const schedule = { ...stored, ...body, isInternal: hasInternalTemplate(body, setup) };
  const storedTerms = scheduleTermsSchema.parse(stored);
  // Terms that became current today govern no ended period.
  const keepsStoredTerms =
    (stored.pastTerms.at(-1)?.replacedOn ?? '') < today &&
    !isEqual(storedTerms, scheduleTermsSchema.parse(schedule));
  const pastTerms = keepsStoredTerms
    ? [...stored.pastTerms, { ...storedTerms, replacedOn: today }]
    : stored.pastTerms;
  return { ...schedule, pastTerms };
}

/**
 * Returns the schedule after a change to areas, sites or templates. An area that enters counts from
 * the next period, unless it left the running one, so that undoing a mistake restores what was due.
 */
export function applySetupChange(
  schedule: Schedule,
  setup: ScheduleSetup,
  today: string,
): Schedule {
  const period = findRunningPeriod(schedule, today);
  const hasLeftPeriod = (membership: Membership) =>
    period !== undefined &&
    membership.removedOn !== null &&
    membership.removedOn >= period.from &&
    isMemberInPeriod({ ...membership, removedOn: null }, period);
  const formerIds = new Set(
    schedule.memberships.filter(hasLeftPeriod).flatMap(({ areaIds }) => areaIds),
  );
  const memberships = updateMemberships(schedule, setup, today, ({ id }) => !formerIds.has(id));
  return { ...replaceTerms(schedule, schedule, setup, today), memberships };
}

/**
 * Returns the schedule after a write. A new one counts from `startDate`, even a past one. An edit
 * applies to the running period and the later ones.
 */
export function applyScheduleWrite(
  stored: Schedule | undefined,
  body: ScheduleBody & Pick<Schedule, 'id' | 'orgId'>,
  setup: ScheduleSetup,
  today: string,
): Schedule {
  if (!stored) {
    const areas = listScheduledAreas(body, setup);
    const memberships = createMemberships(areas, { addedOn: null, isDeferred: false });
    const isInternal = hasInternalTemplate(body, setup);
    return { ...body, isInternal, createdOn: today, pastTerms: [], memberships, excusals: [] };
  }
  const schedule = replaceTerms(stored, body, setup, today);
  const removedSiteIds = new Set(difference(stored.siteIds, body.siteIds));
  const memberships = updateMemberships(schedule, setup, today, () => false).map((membership) =>
    removedSiteIds.has(membership.siteId) ? { ...membership, formerName: stored.name } : membership,
  );
  return { ...schedule, memberships };
}

/** Returns the schedule's sites, and the former ones that still have ended periods to report. */
export function listReportedSiteIds(schedule: Schedule, today: string): string[] {
  const siteIds = new Set(schedule.siteIds);
  const formerMemberships = schedule.memberships.filter(({ siteId }) => !siteIds.has(siteId));
  const periods = formerMemberships.length > 0 ? listEndedPeriods(schedule, today) : [];
  for (const membership of formerMemberships) {
    if (periods.some((period) => isMemberInPeriod(membership, period))) {
      siteIds.add(membership.siteId);
    }
  }
  return [...siteIds];
}

/** Returns the part of a schedule that concerns the sites that `isIncluded` accepts. */
export function filterScheduleSites(
  schedule: Schedule,
  isIncluded: (siteId: string) => boolean,
): Schedule {
  const siteIds = schedule.siteIds.filter(isIncluded);
  const memberships = schedule.memberships.filter(({ siteId }) => isIncluded(siteId));
  const excusals = schedule.excusals.filter(({ siteId }) => !siteId || isIncluded(siteId));
  let { areaIds } = schedule;
  if (areaIds.length > 0 && siteIds.length < schedule.siteIds.length) {
    const memberIds = new Set(memberships.flatMap((membership) => membership.areaIds));
    areaIds = areaIds.filter((areaId) => memberIds.has(areaId));
  }
  return { ...schedule, siteIds, areaIds, memberships, excusals };
}
