import { calculateChange, type SiteOverview } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';

/** The smallest fall of a site's average, in points, that counts as a decline. */
const MIN_DECLINE_POINTS = 1;

/** Returns the sites whose average fell by `MIN_DECLINE_POINTS` or more, largest fall first. */
export function findDecliningSites(sites: SiteOverview[]): SiteOverview[] {
  const getChange = (site: SiteOverview) =>
    calculateChange(site.averageScore, site.previousAverageScore) ?? 0;
  return sortBy(
    sites.filter((site) => getChange(site) <= -MIN_DECLINE_POINTS),
    getChange,
  );
}
