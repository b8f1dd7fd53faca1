import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { getNaturalSortKey } from '../common';
import type { Area } from './locationSchemas';

type OrderedArea = Pick<Area, 'groupName' | 'code' | 'name'>;

export interface AreaGroup<Entry> {
  /** `null` for the areas with no group. */
  groupName: string | null;
  areas: Entry[];
}

/** Sorts a missing value after every text. The prefix also keeps object keys in insertion order. */
const getSortKey = (text: string | null) => (text ? `a${getNaturalSortKey(text)}` : 'b');

/** Orders by group, then code, then name. `Floor 2` is before `floor 10`, and no group is last. */
export function sortInWalkingOrder<Entry extends OrderedArea>(areas: readonly Entry[]): Entry[] {
  return sortBy(areas, ({ groupName, code, name }) =>
    [groupName, code, name].map(getSortKey).join('\0'),
  );
}

/** Returns groups and their areas in walking order. Letter case and accents do not split a group. */
export function groupAreas<Entry extends OrderedArea>(areas: readonly Entry[]): AreaGroup<Entry>[] {
  const groups = groupBy(sortInWalkingOrder(areas), ({ groupName }) => getSortKey(groupName));
  return Object.values(groups).map((group) => ({
    groupName: group[0]?.groupName ?? null,
    areas: group,
  }));
}
