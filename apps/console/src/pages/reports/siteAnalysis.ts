import {
  type Area,
  type AreaReport,
  calculateChange,
  getAreaLabel,
  groupAreas,
  labelAreaReports,
  type ReportMetrics,
  type ReportReply,
} from '@tallywalk/core';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

export type SiteMetrics = ReportReply['sites'][number];

export type AreaMetrics = Omit<AreaReport, 'lastInspectedAt'> & { lastInspectedAt?: string };

/** The smallest fall of a site's average, in points, that counts as a decline. */
const MIN_DECLINE_POINTS = 1;

const NO_METRICS: ReportMetrics = { inspectionCount: 0, averageScore: null, passRate: null };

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
      ...NO_METRICS,
    }));
  const areaById = new Map(areas.map((area) => [area.id, area]));
  return [...labelAreaReports(site.areas, areaById), ...uninspectedAreas];
}

export interface GroupMetrics extends ReportMetrics {
  groupName: string | null;
  areas: AreaMetrics[];
}

/** Returns the rows of `listSiteAreas` by group, in walking order, or none where no area has a group. */
export function listSiteGroups(site: SiteMetrics, areas: Area[]): GroupMetrics[] {
  const metricsByAreaId = keyBy(listSiteAreas(site, areas), 'areaId');
  const listedAreas = areas.filter(({ id }) => id in metricsByAreaId);
  if (!listedAreas.some(({ groupName }) => groupName)) return [];
  // The report has a subtotal for the groups that were inspected only.
  const subtotalByFirstAreaId = new Map(site.groups.map((group) => [group.areaIds[0], group]));
  return groupAreas(listedAreas).map((group) => ({
    ...(group.areas.map(({ id }) => subtotalByFirstAreaId.get(id)).find(Boolean) ?? NO_METRICS),
    groupName: group.groupName,
    areas: group.areas.flatMap(({ id }) => metricsByAreaId[id] ?? []),
  }));
}
