import {
  compareNewestFirst,
  type Inspection,
  inspectionSchema,
  type InspectionSummary,
  inspectionSummarySchema,
  isVoided,
  LIMITS,
} from '@tallywalk/core';
import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import reject from 'lodash/reject.js';
import sum from 'lodash/sum.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import type { RecordStore } from './recordStore';

export const RECENT_INSPECTION_COUNT = 20;
const RECENT_TARGET_COUNT = 50;
const DAY_LENGTH = 'YYYY-MM-DD'.length;

const LATEST_INSPECTION_FIELDS = [
  'id',
  'templateId',
  'submittedAt',
  'scorePercent',
  'passed',
  'failedCriticalItemIds',
  'isPartial',
] as const;

export type LatestInspection = Pick<InspectionSummary, (typeof LATEST_INSPECTION_FIELDS)[number]>;

/** What Home needs, so that start-up parses no day of summaries. */
interface InspectionIndex {
  countByDay: Record<string, number>;
  /** The last UTC day that was deleted to stay within the limit. */
  lastEvictedDay: string | null;
  newest: InspectionSummary[];
  /** The user's newest inspection of each area and template. */
  ownNewestByTarget: InspectionSummary[];
}

const EMPTY_INDEX: InspectionIndex = {
  countByDay: {},
  lastEvictedDay: null,
  newest: [],
  ownNewestByTarget: [],
};

const summariesSchema = z.array(inspectionSummarySchema);
const indexSchema = z.looseObject({ newest: summariesSchema, ownNewestByTarget: summariesSchema });

const getUtcDay = (time: string) => time.slice(0, DAY_LENGTH);
export const getTargetKey = (summary: InspectionSummary) => summary.areaId + summary.templateId;

/** Returns the union by id, newest first. An entry of `changed` replaces that of `stored`. */
export function mergeNewestFirst<Entry extends { id: string; submittedAt: string }>(
  changed: readonly Entry[],
  stored: readonly Entry[] = [],
): Entry[] {
  return uniqBy([...changed, ...stored], (entry) => entry.id).sort(compareNewestFirst);
}

function toSummary(inspection: Inspection | InspectionSummary): InspectionSummary {
  if (!('results' in inspection)) return inspection;
  const { results, items, passThreshold, recipients, ...summary } = inspection;
  return summary;
}

function toLatestInspection(summary: InspectionSummary): LatestInspection {
  return pick(summary, LATEST_INSPECTION_FIELDS);
}

/** Summaries are stored by UTC day, so a change of the organisation's time zone moves none. */
export function createInspectionCache(records: RecordStore, userId: string) {
  const days = records.openTable<InspectionSummary[]>('day', {
    isMemoised: false,
    schema: summariesSchema,
  });
  const latestByArea = records.openTable<LatestInspection[]>('visits');
  const details = records.openTable<Inspection>('detail', { schema: inspectionSchema });
  const index = records.openValue('inspectionIndex', EMPTY_INDEX, indexSchema);
  const detailRanks = records.openValue<{ id: string; submittedAt: string }[]>('detailRanks', []);
  let lastReadSummaries: InspectionSummary[] = [];

  /** Keeps the newest details. `rankAt` ranks them by that time instead of `submittedAt`. */
  function putDetails(inspections: readonly Inspection[], rankAt?: string): void {
    if (inspections.length === 0) return;
    const addedRanks = inspections.map(({ id, submittedAt }) => ({
      id,
      submittedAt: rankAt ?? submittedAt,
    }));
    const ranks = mergeNewestFirst(addedRanks, detailRanks.getValue());
    ranks.splice(LIMITS.cachedInspectionDetailCount);
    const retainedIds = new Set(ranks.map((rank) => rank.id));
    detailRanks.setValue(ranks);
    for (const id of details.getIds()) if (!retainedIds.has(id)) details.deleteRecord(id);
    for (const inspection of inspections) {
      if (retainedIds.has(inspection.id)) details.putRecord(inspection.id, inspection);
    }
  }

  /** Reads the stored days, newest first, until it finds one. */
  function findLatestCounted(targetKey: string): InspectionSummary | undefined {
    for (const day of [...days.getIds()].sort().reverse()) {
      const match = days
        .getRecord(day)
        ?.find((summary) => getTargetKey(summary) === targetKey && !isVoided(summary));
      if (match) return match;
    }
    return undefined;
  }

  /** Call it after `putDays`, from which a voided inspection's predecessor is read. */
  function putLatestInspections(summaries: readonly InspectionSummary[]): void {
    for (const [areaId, group] of Object.entries(groupBy(summaries, 'areaId'))) {
      const stored = latestByArea.getRecord(areaId);
      const voided = intersectionBy(group.filter(isVoided), stored ?? [], 'id');
      const predecessors = voided.flatMap(
        (summary) => findLatestCounted(getTargetKey(summary)) ?? [],
      );
      const added = [...reject(group, isVoided), ...predecessors].map(toLatestInspection);
      const merged = uniqBy(
        mergeNewestFirst(added, differenceBy(stored, voided, 'id')),
        'templateId',
      );
      if (!isEqual(merged, stored)) latestByArea.putRecord(areaId, merged);
    }
  }

  function putDays(summaries: readonly InspectionSummary[]) {
    const countByDay = { ...index.getValue().countByDay };
    const groupByDay = groupBy(summaries, (summary) => getUtcDay(summary.submittedAt));
    for (const [day, group] of Object.entries(groupByDay)) {
      const merged = mergeNewestFirst(group, days.getRecord(day));
      days.putRecord(day, merged);
      countByDay[day] = merged.length;
    }

    const dayCounts = new Map(Object.entries(countByDay).sort());
    let { lastEvictedDay } = index.getValue();
    let excessCount = sum([...dayCounts.values()]) - LIMITS.cachedInspectionSummaryCount;
    for (const [day, count] of dayCounts) {
      if (count > excessCount) break;
      days.deleteRecord(day);
      dayCounts.delete(day);
      excessCount -= count;
      if (day > (lastEvictedDay ?? '')) lastEvictedDay = day;
    }
    return { countByDay: Object.fromEntries(dayCounts), lastEvictedDay };
  }

  /** Idempotent, so a page that a crash interrupted can be applied again. */
  function putInspections(inspections: readonly (Inspection | InspectionSummary)[]): void {
    if (inspections.length === 0) return;
    const summaries = inspections.map(toSummary);
    // A summary alone may outdate the recipients of a stored detail, which is then fetched again.
    for (const entry of inspections) if (!('results' in entry)) details.deleteRecord(entry.id);
    putDetails(inspections.filter((inspection) => 'results' in inspection));
    const dayIndex = putDays(summaries);
    putLatestInspections(summaries);
    const { newest, ownNewestByTarget } = index.getValue();
    const ownSummaries = summaries.filter((summary) => summary.inspectorId === userId);
    const ownNewest = uniqBy(mergeNewestFirst(ownSummaries, ownNewestByTarget), getTargetKey);
    index.setValue({
      ...dayIndex,
      newest: mergeNewestFirst(summaries, newest).slice(0, RECENT_INSPECTION_COUNT),
      ownNewestByTarget: ownNewest.slice(0, RECENT_TARGET_COUNT),
    });
  }

  return {
    putInspections,
    getIndex: index.getValue,
    getDetail: details.getRecord,
    getDetailIds: details.getIds,
    getDetailRevision: details.getRevision,
    /** The area's newest inspection for each template, newest first. */
    getLatestInspections: (areaId: string): readonly LatestInspection[] =>
      latestByArea.getRecord(areaId) ?? [],

    /** Ranks a detail that the user has opened as the newest, so it is not the next one evicted. */
    putOpenedDetail(inspection: Inspection): void {
      putDetails([inspection], detailRanks.getValue()[0]?.submittedAt);
    },

    /** Reads the UTC days from `firstDay` to `lastDay`, both included. */
    readSummaries(firstDay: string, lastDay: string): readonly InspectionSummary[] {
      const dayIds = days.getIds().filter((day) => day >= firstDay && day <= lastDay);
      dayIds.sort().reverse();
      lastReadSummaries = dayIds.flatMap((day) => days.getRecord(day) ?? []);
      return lastReadSummaries;
    },

    /** Searches the newest summaries and those last returned by `readSummaries`. */
    findSummary(inspectionId: string): InspectionSummary | undefined {
      const hasId = (summary: InspectionSummary) => summary.id === inspectionId;
      return index.getValue().newest.find(hasId) ?? lastReadSummaries.find(hasId);
    },

    clearInspections(): void {
      index.setValue(EMPTY_INDEX);
      detailRanks.setValue([]);
      lastReadSummaries = [];
      for (const table of [days, latestByArea, details]) table.getIds().forEach(table.deleteRecord);
    },
  };
}
