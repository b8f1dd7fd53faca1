import { getMatchKey, getNaturalSortKey } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

/** Returns the names in natural order. Of those that differ in letter case only, the first stays. */
export function listDistinctNames(names: readonly (string | null)[]): string[] {
  return sortBy(uniqBy(compact([...new Set(names)]), getMatchKey), getNaturalSortKey);
}
