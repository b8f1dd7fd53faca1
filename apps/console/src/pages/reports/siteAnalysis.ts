import {
  type Area,
  type AreaReport,
  getAreaLabel,
  labelAreaReports,
  type ReportReply,
} from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';

export type SiteMetrics = ReportReply['sites'][number];

export type AreaMetrics = Omit<AreaReport, 'lastInspectedAt'> & { lastInspectedAt?: string };

/** The smallest fall of a site's average, in points, that counts as a decline. */
const MIN_DECLINE_POINTS = 1;

/** Subtracts values of one decimal without a floating-point remainder. `null` if either is. */
export function calculateChange(value: number | null, previousValue: number | null): number | null {
  if (value === null || previousValue === null) return null;
  return Math.round((value - previousValue) * 10) / 10;
}

/** Returns the sites whose average fell by `MIN_DECLINE_POINTS` or more, largest fall first. */
export function findDecliningSites(sites: SiteMetrics[]): SiteMetrics[] {
  const getChange = (site: SiteMetrics) =>
    calculateChange(site.averageScore, site.previousAverageScore) ?? 0;
  return sortBy(
    sites.filter((site) => getChange(site) <= -MIN_DECLINE_POINTS),
    getChange,
  );
}

/** Returns a site's inspected areas, followed by its unarchived areas with no inspections. */
export function listSiteAreas(site: SiteMetrics, areas: Area[]): AreaMetrics[] {
  const inspectedAreaIds = new Set(site.areas.map((area) => area.areaId));
  const uninspectedAreas = areas
    .filter((area) => !area.archived && !inspectedAreaIds.has(area.id))
    .map((area) => ({
      areaId: area.id,
      name: getAreaLabel(area),
      inspectionCount: 0,
      averageScore: null,
      passRate: null,
    }));
  const areaById = new Map(areas.map((area) => [area.id, area]));
  return [...labelAreaReports(site.areas, areaById), ...uninspectedAreas];
}
