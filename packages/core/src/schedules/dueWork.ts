import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { hasPermission, hasSite, type User, type UserAccess } from '../accounts';
import { compareText, getNaturalSortKey } from '../common';
import { addDays, getDayStartMs } from '../reports';
import { sortInWalkingOrder, type Area, type Site } from '../setup';
import { findRunningPeriod, type Period } from './periods';
import { isMemberInPeriod } from './scheduleHistory';
import type { Schedule } from './scheduleSchemas';
import { getAreaQuota, getRequiredCount } from './tallies';

/**
 * Returns the `submittedAt` of an area's inspections with a template, sent or not, each once and in
 * the form of `Date.toISOString`. The newest `inspectionsPerArea` are enough.
 */
export type GetInspectionTimes = (areaId: string, templateId: string) => readonly string[];

export interface DueWorkSource {
  schedules: readonly Schedule[];
  getInspectionTimes: GetInspectionTimes;
  /** Returns a stored `completedCount` that still holds, so that the site's areas are not read. */
  getKnownCount?: (schedule: Schedule, siteId: string, period: Period) => number | undefined;
  timeZone: string;
  today: string;
}

/** The running period of one schedule at one site. */
export interface DueWork {
  schedule: Schedule;
  siteId: string;
  period: Period;
  requiredCount: number;
  completedCount: number;
  dueCount: number;
  /** The areas in which one more inspection would count, in no order. */
  getDueAreaIds: () => string[];
}

/** Returns the schedule's inspector, if they are active and can inspect at the site. */
export function findResponsibleInspector<Entry extends UserAccess & Pick<User, 'active'>>(
  { inspectorId }: Pick<Schedule, 'inspectorId'>,
  siteId: string,
  userById: ReadonlyMap<string, Entry>,
): Entry | undefined {
  const user = userById.get(inspectorId ?? '');
  const canInspect = user?.active && hasPermission(user.role, 'runInspections');
  return canInspect && hasSite(user, siteId) ? user : undefined;
}

function createPeriodFilter({ from, to }: Period, timeZone: string) {
  const startAt = new Date(getDayStartMs(from, timeZone)).toISOString();
  const endAt = new Date(getDayStartMs(addDays(to, 1), timeZone)).toISOString();
  return (time: string) => startAt <= time && time < endAt;
}

/** Returns the running periods, finished ones too, of the pairs that `isIncluded` accepts. */
export function listRunningWork(
  { schedules, getInspectionTimes, getKnownCount, timeZone, today }: DueWorkSource,
  isIncluded: (schedule: Schedule, siteId: string) => boolean,
): DueWork[] {
  return schedules.flatMap((schedule) => {
    const period = findRunningPeriod(schedule, today);
    if (!period) return [];
    const { terms } = period;
    const quota = getAreaQuota(terms);
    const getPeriodFilter = once(() => createPeriodFilter(period, timeZone));
    const countInspections = (areaId: string) =>
      Math.min(
        getInspectionTimes(areaId, terms.templateId).filter(getPeriodFilter()).length,
        quota,
      );
    const memberships = schedule.memberships.filter(
      (entry) => isMemberInPeriod(entry, period) && isIncluded(schedule, entry.siteId),
    );

    return Object.entries(groupBy(memberships, 'siteId')).map(([siteId, siteMemberships]) => {
      const getAreaIds = () => siteMemberships.flatMap(({ areaIds }) => areaIds);
      const areaCount = sumBy(siteMemberships, ({ areaIds }) => areaIds.length);
      const requiredCount = getRequiredCount(terms, areaCount);
      const completedCount =
        getKnownCount?.(schedule, siteId, period) ??
        Math.min(sumBy(getAreaIds(), countInspections), requiredCount);
      const dueCount = requiredCount - completedCount;
      const getDueAreaIds = () =>
        dueCount > 0 ? getAreaIds().filter((areaId) => countInspections(areaId) < quota) : [];
      return { schedule, siteId, period, requiredCount, completedCount, dueCount, getDueAreaIds };
    });
  });
}

/**
 * Returns the user's own outstanding work, and that with no responsible inspector. The period that
 * ends first is first, then the user's own, then the one with most left, then by the site's name.
 */
export function listDueWork(
  source: DueWorkSource,
  user: UserAccess,
  userById: ReadonlyMap<string, UserAccess & Pick<User, 'active'>>,
  siteById?: ReadonlyMap<string, Pick<Site, 'name'>>,
): DueWork[] {
  if (!hasPermission(user.role, 'runInspections')) return [];
  const entries = listRunningWork(
    source,
    (schedule, siteId) =>
      hasSite(user, siteId) &&
      (findResponsibleInspector(schedule, siteId, userById) ?? user).id === user.id,
  );
  const getSortKey = memoize(
    ({ siteId, schedule }: DueWork) =>
      getNaturalSortKey(`${siteById?.get(siteId)?.name ?? ''} ${schedule.name}`) +
      schedule.id +
      siteId,
  );
  const isOwn = ({ schedule }: DueWork) => schedule.inspectorId === user.id;
  return entries
    .filter(({ dueCount }) => dueCount > 0)
    .sort(
      (left, right) =>
        compareText(left.period.to, right.period.to) ||
        Number(isOwn(right)) - Number(isOwn(left)) ||
        right.dueCount - left.dueCount ||
        compareText(getSortKey(left), getSortKey(right)),
    );
}

/**
 * Splits the due areas into those to visit and a sample's alternatives, both in walking order. A
 * sample proposes the areas inspected longest ago, starting with those never inspected.
 */
export function proposeAreas<Entry extends Area>(
  { getDueAreaIds, dueCount, period: { terms } }: DueWork,
  areaById: ReadonlyMap<string, Entry>,
  getInspectionTimes: GetInspectionTimes,
): { proposedAreas: Entry[]; otherAreas: Entry[] } {
  const areas = sortInWalkingOrder(getDueAreaIds().flatMap((areaId) => areaById.get(areaId) ?? []));
  if (terms.sampleSize === null) return { proposedAreas: areas, otherAreas: [] };
  const oldestFirst = sortBy(
    areas,
    ({ id }) => max(getInspectionTimes(id, terms.templateId)) ?? '',
  );
  const sample = new Set(oldestFirst.slice(0, dueCount));
  const [proposedAreas, otherAreas] = partition(areas, (area) => sample.has(area));
  return { proposedAreas, otherAreas };
}
