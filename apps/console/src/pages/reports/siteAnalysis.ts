import type { Area, AreaReport, ReportReply } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';

export type SiteFigures = ReportReply['sites'][number];

export type AreaFigures = Omit<AreaReport, 'lastInspectedAt'> & { lastInspectedAt?: string };

/** The smallest fall of a site's average, in points, that counts as slipping. */
const MIN_SLIP_POINTS = 1;

/** Subtracts values of one decimal without a floating-point remainder. `null` if either is. */
export function calculateChange(value: number | null, previousValue: number | null): number | null {
  if (value === null || previousValue === null) return null;
  return Math.round((value - previousValue) * 10) / 10;
}

/** Returns the sites whose average fell by `MIN_SLIP_POINTS` or more, largest fall first. */
export function findSlippingSites(sites: SiteFigures[]): SiteFigures[] {
  const getChange = (site: SiteFigures) =>
    calculateChange(site.averageScore, site.previousAverageScore) ?? 0;
  return sortBy(
    sites.filter((site) => getChange(site) <= -MIN_SLIP_POINTS),
    getChange,
  );
}

/** Returns a site's inspected areas, followed by its unarchived areas with no inspections. */
export function listSiteAreas(site: SiteFigures, areas: Area[]): AreaFigures[] {
  const inspectedAreaIds = new Set(site.areas.map((area) => area.areaId));
  const uninspectedAreas = areas
    .filter((area) => !area.archived && !inspectedAreaIds.has(area.id))
    .map(({ id, name }) => ({
      areaId: id,
      name,
      inspectionCount: 0,
      averageScore: null,
      passRate: null,
    }));
  return [...site.areas, ...uninspectedAreas];
}
