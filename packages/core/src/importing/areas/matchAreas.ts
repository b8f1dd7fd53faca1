import sortBy from 'lodash/sortBy.js';
import { createMessage, type Message } from '../../common';
import { getAreaMatchKey, getMatchKey, type Area } from '../../setup';
import { appendToGroup, groupEntries } from '../plans';
import type { SourceRecord } from '../sheets/records';

export type StoredArea = Pick<
  Area,
  'id' | 'siteId' | 'name' | 'code' | 'groupName' | 'typeName' | 'archived'
>;

export interface AreaMatch extends Pick<Area, 'name' | 'code' | 'groupName'> {
  record: SourceRecord;
  stored?: StoredArea;
  /** Other stored areas fit the row as well as `stored` does. */
  isAmbiguous?: boolean;
  /** The earlier row that names the same area. */
  original?: AreaMatch;
  problem?: Message;
}

const isSameText = (first: string | null, second: string | null) =>
  first === second || getMatchKey(first ?? '') === getMatchKey(second ?? '');

/** Matches by code, or where neither has one by group and name. */
function matchByKey(matches: AreaMatch[], areas: StoredArea[]): void {
  const areasByKey = groupEntries(areas, getAreaMatchKey);
  const firstMatchByKey = new Map<string, AreaMatch>();
  for (const match of matches) {
    const key = getAreaMatchKey(match);
    const code = match.code ?? '';
    const first = firstMatchByKey.get(key);
    if (!first) {
      firstMatchByKey.set(key, match);
      match.stored = areasByKey.get(key)?.[0];
      if (!match.stored || isSameText(match.stored.name, match.name)) continue;
      const names = { storedName: match.stored.name, name: match.name };
      match.problem = createMessage('common.importing.differentName', { code, ...names });
    } else if (
      isSameText(first.name, match.name) &&
      isSameText(first.groupName ?? match.groupName, match.groupName ?? first.groupName)
    ) {
      match.original = first;
    } else {
      const params = { code, name: first.name, row: first.record.row };
      match.problem = createMessage('common.importing.repeatedCode', params);
    }
  }
}

/** Matches the other rows by name, where the row or the area lacks the code or the group. */
function matchByName(matches: AreaMatch[], areas: StoredArea[]): void {
  const claimedAreas = new Set(matches.map(({ stored }) => stored));
  const ANY = '*';
  const getGroupKey = (groupName: string | null) => `=${getMatchKey(groupName ?? '')}`;
  const getBucketKey = (name: string, groupKey: string, needsNoCode: boolean) =>
    `${needsNoCode}\n${groupKey}\n${getMatchKey(name)}`;
  const buckets = new Map<string, StoredArea[]>();
  for (const area of areas.filter((candidate) => !claimedAreas.has(candidate)).reverse()) {
    for (const groupKey of [getGroupKey(area.groupName), ANY]) {
      appendToGroup(buckets, getBucketKey(area.name, groupKey, false), area);
      if (area.code === null) appendToGroup(buckets, getBucketKey(area.name, groupKey, true), area);
    }
  }
  if (buckets.size === 0) return;
  const ambiguousBuckets = new Set(
    [...buckets.values()].filter((bucket) => bucket.filter(({ archived }) => !archived).length > 1),
  );

  // Rows in the same group choose first, so that a row without a group cannot take their area.
  for (const isSameGroup of [true, false]) {
    for (const match of matches) {
      if (match.stored || match.original || match.problem) continue;
      const otherGroupKey = match.groupName === null ? ANY : getGroupKey(null);
      const groupKey = isSameGroup ? getGroupKey(match.groupName) : otherGroupKey;
      const bucket = buckets.get(getBucketKey(match.name, groupKey, match.code !== null)) ?? [];
      do match.stored = bucket.pop();
      while (match.stored && claimedAreas.has(match.stored));
      claimedAreas.add(match.stored);
      match.isAmbiguous = ambiguousBuckets.has(bucket);
    }
  }
}

/** In a renumbered list, the area whose code went to another row must not be created again. */
function rejectRenumberedRows(matches: AreaMatch[]): void {
  const displacedAreas = groupEntries(
    matches.flatMap(({ stored, problem }) => (stored && problem ? [stored] : [])),
    ({ name }) => getMatchKey(name),
  );
  if (displacedAreas.size === 0) return;
  for (const match of matches) {
    const [area] = displacedAreas.get(getMatchKey(match.name)) ?? [];
    if (!area || match.stored || match.original) continue;
    match.problem ??= createMessage('common.importing.differentCode', {
      name: area.name,
      code: area.code ?? '',
    });
  }
}

/** Matches the records of one site to its stored `areas`. */
export function matchAreas(records: SourceRecord[], areas: StoredArea[]): AreaMatch[] {
  const matches = records.map((record): AreaMatch => {
    const { area = '', code = null, group = null } = record.values;
    return { record, name: area, code, groupName: group };
  });
  const activeAreasFirst = sortBy(areas, 'archived');
  matchByKey(matches, activeAreasFirst);
  matchByName(matches, activeAreasFirst);
  rejectRenumberedRows(matches);
  return matches;
}
