import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { getNaturalSortKey, normaliseSearchText } from '../common';
import type { Area } from './locationSchemas';

type OrderedArea = Pick<Area, 'groupName' | 'code' | 'name'>;

export interface AreaGroup<Entry> {
  /** `null` for the areas with no group. */
  groupName: string | null;
  areas: Entry[];
}

/** Sorts a missing value after every text. The prefix also keeps object keys in insertion order. */
const getSortKey = (text: string | null) => (text ? `a${getNaturalSortKey(text)}` : 'b');

/** From the lowest up, in English and Spanish. Each is below every numbered floor. */
const UNNUMBERED_FLOOR_PATTERNS = [
  /^(basement|sotano)\b/,
  /^(lower ground|semisotano)\b/,
  /^(ground|planta baja)\b/,
];

/** The pattern at index `n` matches the word for floor `n + 1`. */
const ORDINAL_PATTERNS = [
  'first|primer',
  'second|segund',
  'third|tercer',
  'fourth|cuart',
  'fifth|quint',
  'sixth|sext',
  'seventh|septim',
  'eighth|octav',
  'ninth|noven',
  'tenth|decim',
].map((stems) => new RegExp(`\\b(${stems})[ao]?(?=$| (floor|level|piso|planta)\\b)`));

function getGroupSortKey(groupName: string | null): string {
  const text = normaliseSearchText(groupName ?? '');
  const floorIndex = UNNUMBERED_FLOOR_PATTERNS.findIndex((pattern) => pattern.test(text));
  const numberedText = ORDINAL_PATTERNS.reduce(
    (result, pattern, index) => result.replace(pattern, String(index + 1)),
    text,
  );
  return `${floorIndex < 0 ? getSortKey(numberedText) : floorIndex}\0${getSortKey(text)}`;
}

/**
 * Orders by group, then code, then name. Floors go upwards: `Ground`, `Floor 2`, `floor 10`.
 * Areas with no group are last.
 */
export function sortInWalkingOrder<Entry extends OrderedArea>(areas: readonly Entry[]): Entry[] {
  const getGroupKey = memoize(getGroupSortKey);
  return sortBy(areas, ({ groupName, code, name }) =>
    [getGroupKey(groupName), getSortKey(code), getSortKey(name)].join('\0'),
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
