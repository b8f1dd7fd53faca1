import maxBy from 'lodash/maxBy.js';
import { getMatchKey, type Site } from '../../setup';
import { appendToGroup } from '../plans';

/** A name such as Lobby can be in every site, and comparing them all would be quadratic. */
const MAX_CANDIDATES_PER_NAME = 20;

interface SiteAreas extends Pick<Site, 'name'> {
  areaNames: string[];
}

export interface SimilarSite {
  /** The name in the list, which no stored site has. */
  name: string;
  storedName: string;
}

/** Finds the new sites that share most of their areas with a stored site that the list omits. */
export function findSimilarSites(newSites: SiteAreas[], unlistedSites: SiteAreas[]): SimilarSite[] {
  if (newSites.length === 0 || unlistedSites.length === 0) return [];
  const candidatesByKey = new Map<string, { name: string; keyCount: number }[]>();
  for (const { name, areaNames } of unlistedSites) {
    const keys = new Set(areaNames.map(getMatchKey));
    const candidate = { name, keyCount: keys.size };
    for (const key of keys) appendToGroup(candidatesByKey, key, candidate);
  }

  return newSites.flatMap(({ name, areaNames }) => {
    const keys = new Set(areaNames.map(getMatchKey));
    const overlapByName = new Map<string, { sharedCount: number; ratio: number }>();
    for (const key of keys) {
      for (const candidate of candidatesByKey.get(key)?.slice(0, MAX_CANDIDATES_PER_NAME) ?? []) {
        const sharedCount = (overlapByName.get(candidate.name)?.sharedCount ?? 0) + 1;
        const ratio = sharedCount / Math.max(keys.size, candidate.keyCount);
        overlapByName.set(candidate.name, { sharedCount, ratio });
      }
    }
    const best = maxBy([...overlapByName], ([, { ratio }]) => ratio);
    return best && best[1].ratio > 0.5 ? [{ name, storedName: best[0] }] : [];
  });
}
