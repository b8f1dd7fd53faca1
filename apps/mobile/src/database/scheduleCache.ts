import {
  getAreaQuota,
  type InspectionSummary,
  isVoided,
  listRunningWork,
  type Period,
  type Schedule,
} from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import omit from 'lodash/omit.js';
import { mergeNewestFirst } from './inspectionCache';
import type { RecordStore, Table } from './recordStore';

export type CountedInspection = Pick<
  InspectionSummary,
  'id' | 'siteId' | 'areaId' | 'templateId' | 'submittedAt' | 'voidedAt'
>;
type Entry = Pick<CountedInspection, 'id' | 'areaId' | 'submittedAt'>;

/** What Home's Due list needs, so that start-up reads no area's inspections. */
interface CountIndex {
  calculatedOn: string;
  timeZone: string;
  /** `completedCount` by site and schedule. A site is deleted before its inspections change. */
  countsBySiteId: Record<string, Record<string, number>>;
}

const EMPTY_INDEX: CountIndex = { calculatedOn: '', timeZone: '', countsBySiteId: {} };

export const getSiteTemplateKey = (target: { siteId: string; templateId: string }) =>
  `${target.siteId}.${target.templateId}`;

/** Holds the fields that decide which inspections `GET /schedules/:id/progress` returns. */
function getProgressKey(schedule: Schedule): string {
  const { memberships, areaIds, excusals, pastTerms, name, inspectorId, ...fields } = schedule;
  return JSON.stringify(fields);
}

/**
 * Keeps each area's newest inspections with each template that is scheduled at its site, as many as
 * can count in one period. Unlike the history of summaries, it evicts none by age.
 */
export function createScheduleCache(
  records: RecordStore,
  tables: { schedules: Table<Schedule>; areas: Pick<Table<{ siteId: string }>, 'getRecord'> },
) {
  const { schedules, areas } = tables;
  const entries = records.openTable<Entry[]>('counted');
  const loadedKeys = records.openTable<string>('progressKey');
  const index = records.openValue('dueCounts', EMPTY_INDEX);

  const listSchedules = ({ siteId, templateId }: CountedInspection) =>
    schedules
      .getRecords()
      .filter((entry) => entry.templateId === templateId && entry.siteIds.includes(siteId));

  /** Idempotent, so a page that a crash interrupted can be applied again. */
  function putInspections(inspections: readonly CountedInspection[]): void {
    const changes = Object.entries(groupBy(inspections, getSiteTemplateKey)).flatMap(
      ([key, group]) => {
        const [first] = group as [CountedInspection];
        const siteSchedules = listSchedules(first);
        const quota = Math.max(0, ...siteSchedules.map(getAreaQuota));
        const stored = entries.getRecord(key) ?? [];
        if (quota + stored.length === 0) return [];
        const voidedIds = new Set(group.filter(isVoided).map(({ id }) => id));
        // Only the server may hold the inspection that counts instead of a voided one.
        if (stored.some(({ id }) => voidedIds.has(id))) {
          for (const { id } of siteSchedules) loadedKeys.deleteRecord(id);
        }
        const added = group.map(({ id, areaId, submittedAt }) => ({ id, areaId, submittedAt }));
        const valid = mergeNewestFirst(added, stored).filter(({ id }) => !voidedIds.has(id));
        const merged = Object.values(groupBy(valid, 'areaId')).flatMap((areaEntries) =>
          areaEntries.slice(0, quota),
        );
        return isEqual(merged, stored) ? [] : { key, siteId: first.siteId, merged };
      },
    );
    const stored = index.getValue();
    const siteIds = changes.map(({ siteId }) => siteId).filter((id) => id in stored.countsBySiteId);
    if (siteIds.length > 0) {
      index.setValue({ ...stored, countsBySiteId: omit(stored.countsBySiteId, siteIds) });
    }
    for (const { key, merged } of changes) entries.putRecord(key, merged);
  }

  /** Returns core's `GetInspectionTimes` for the current data, with `ownInspections` added. */
  function createTimeReader(ownInspections: readonly CountedInspection[] = []) {
    const ownByKey = groupBy(ownInspections, getSiteTemplateKey);
    const getEntriesByAreaId = memoize((key: string) =>
      groupBy(mergeNewestFirst<Entry>(ownByKey[key] ?? [], entries.getRecord(key)), 'areaId'),
    );
    return (areaId: string, templateId: string): string[] => {
      const key = getSiteTemplateKey({ siteId: areas.getRecord(areaId)?.siteId ?? '', templateId });
      return getEntriesByAreaId(key)[areaId]?.map(({ submittedAt }) => submittedAt) ?? [];
    };
  }

  function updateCounts(today: string, timeZone: string): void {
    const stored = index.getValue();
    const isCurrent = stored.calculatedOn === today && stored.timeZone === timeZone;
    const countsBySiteId = isCurrent ? { ...stored.countsBySiteId } : {};
    const uncountedWork = listRunningWork(
      {
        schedules: schedules.getRecords(),
        getInspectionTimes: createTimeReader(),
        timeZone,
        today,
      },
      (_schedule, siteId) => !(siteId in countsBySiteId),
    );
    for (const { siteId, schedule, completedCount } of uncountedWork) {
      (countsBySiteId[siteId] ??= {})[schedule.id] = completedCount;
    }
    if (uncountedWork.length > 0) index.setValue({ calculatedOn: today, timeZone, countsBySiteId });
  }

  function getStoredCount({ id }: Schedule, siteId: string, period: Period, timeZone: string) {
    const { calculatedOn, countsBySiteId, timeZone: storedTimeZone } = index.getValue();
    const counts = countsBySiteId[siteId];
    if (!counts || storedTimeZone !== timeZone || period.to < calculatedOn) return undefined;
    // No inspection of the site has arrived since `calculatedOn`, so a later period has none.
    return period.from > calculatedOn ? 0 : counts[id];
  }

  function clearCounts(): void {
    if (index.getValue() !== EMPTY_INDEX) index.setValue(EMPTY_INDEX);
  }

  return {
    putInspections,
    createTimeReader,
    updateCounts,
    getStoredCount,
    getRevision: entries.getRevision,

    readInspections: (): CountedInspection[] =>
      entries.getIds().flatMap((key) => {
        const [siteId = '', templateId = ''] = key.split('.');
        return entries.getRecord(key)?.map((entry) => ({ ...entry, siteId, templateId })) ?? [];
      }),

    /** Returns the schedules whose earlier inspections must be fetched. */
    listUnloadedSchedules: () =>
      schedules
        .getRecords()
        .filter((entry) => !entry.archived && loadedKeys.getRecord(entry.id) === undefined),

    putProgress(schedule: Schedule, inspections: readonly Omit<CountedInspection, 'siteId'>[]) {
      putInspections(
        inspections.flatMap((inspection) => {
          const area = areas.getRecord(inspection.areaId);
          return area ? { ...inspection, siteId: area.siteId } : [];
        }),
      );
      loadedKeys.putRecord(schedule.id, getProgressKey(schedule));
    },

    /** Call it before the changes are stored. */
    invalidateSchedules(
      changedSchedules: readonly Schedule[],
      removedIds: readonly string[],
    ): void {
      if (changedSchedules.length > 0) clearCounts();
      const outdatedIds = changedSchedules
        .filter((schedule) => loadedKeys.getRecord(schedule.id) !== getProgressKey(schedule))
        .map(({ id }) => id);
      [...outdatedIds, ...removedIds].forEach(loadedKeys.deleteRecord);
    },

    clearProgress(): void {
      clearCounts();
      for (const table of [loadedKeys, entries]) table.getIds().forEach(table.deleteRecord);
    },
  };
}
