import groupBy from 'lodash/groupBy.js';
import { type Area, getAreaLabel, groupAreas, sortInWalkingOrder } from '../setup';
import { listLowestAreas } from './areaRankings';
import { labelAreaReports } from './reportAssembly';
import type {
  AreaAverage,
  AreaOverview,
  GroupReport,
  ReportMetrics,
  ReportOverview,
  ReportReply,
  SiteReport,
} from './reportSchemas';

export type ReportedArea = Pick<Area, 'id' | 'siteId' | 'name' | 'code' | 'groupName' | 'archived'>;

const RANKED_AREA_COUNT = 20;

const NO_METRICS: ReportMetrics = { inspectionCount: 0, averageScore: null, passRate: null };

/** Returns the groups of `areas` in walking order, or none where no area has a group. */
function listSiteGroups(site: SiteReport, areas: ReportedArea[]): GroupReport[] {
  if (!areas.some(({ groupName }) => groupName)) return [];
  // The report has a subtotal for the groups that were inspected only.
  const subtotalByFirstAreaId = new Map(site.groups.map((group) => [group.areaIds[0], group]));
  return groupAreas(areas).map((group) => {
    const areaIds = group.areas.map(({ id }) => id);
    const subtotal = areaIds.map((id) => subtotalByFirstAreaId.get(id)).find(Boolean);
    return { ...(subtotal ?? NO_METRICS), groupName: group.groupName, areaIds };
  });
}

/** Adds the unarchived `siteAreas` with no inspections to the `areas` and `groups` of `site`. */
export function addUninspectedAreas(site: SiteReport, siteAreas: ReportedArea[]) {
  const inspectedAreaIds = new Set(site.areas.map(({ areaId }) => areaId));
  const listedAreas = siteAreas.filter(({ id, archived }) => !archived || inspectedAreaIds.has(id));
  const uninspectedAreas = sortInWalkingOrder(
    listedAreas.filter(({ id }) => !inspectedAreaIds.has(id)),
  ).map((area): AreaOverview => ({ areaId: area.id, name: getAreaLabel(area), ...NO_METRICS }));
  return { areas: [...site.areas, ...uninspectedAreas], groups: listSiteGroups(site, listedAreas) };
}

export function createReportOverview(
  report: ReportReply,
  areas: readonly ReportedArea[],
  maxAreaCount = Infinity,
): ReportOverview {
  const isAbridged = areas.length > maxAreaCount;
  const areaById = new Map(areas.map((area) => [area.id, area]));
  const areasBySiteId = groupBy(areas, 'siteId');

  function labelAverages(averages: AreaAverage[]) {
    return averages.flatMap((average) => {
      const area = areaById.get(average.areaId);
      return area ? { ...average, name: getAreaLabel(area) } : [];
    });
  }

  return {
    ...report,
    isAbridged,
    hasGroups: report.sites.some(({ groups }) => groups.length > 0),
    sites: report.sites.map((siteReport) => {
      const site = { ...siteReport, areas: labelAreaReports(siteReport.areas, areaById) };
      const rows = isAbridged
        ? { areas: [], groups: [] }
        : addUninspectedAreas(site, areasBySiteId[site.siteId] ?? []);
      return { ...site, ...rows, lowestArea: site.areas[0] ?? null };
    }),
    lowestAreas: labelAverages(listLowestAreas(report).slice(0, RANKED_AREA_COUNT)),
    skippedAreas: labelAverages(
      report.skippedAreas.slice(0, isAbridged ? RANKED_AREA_COUNT : undefined),
    ),
    skippedAreaCount: report.skippedAreas.length,
  };
}
