import sortBy from 'lodash/sortBy.js';
import { isTemplateForArea, type Area, type Site, type Template } from '../setup';
import type { AreaAverage, Report } from './reportSchemas';

export type ActiveArea = Pick<Area, 'id' | 'siteId'>;

/** Returns the areas that can be inspected now: with `template` if it is given, else with any. */
export function listActiveAreas(
  areas: readonly Pick<Area, 'id' | 'siteId' | 'typeName' | 'archived'>[],
  sites: readonly Pick<Site, 'id' | 'archived'>[],
  template?: Pick<Template, 'areaTypes'>,
): ActiveArea[] {
  const siteIds = new Set(sites.filter(({ archived }) => !archived).map(({ id }) => id));
  return areas.filter(
    (area) =>
      !area.archived &&
      siteIds.has(area.siteId) &&
      (!template || isTemplateForArea(template, area)),
  );
}

function sortLowestFirst(areas: readonly AreaAverage[]): AreaAverage[] {
  return sortBy(areas, 'averageScore', ({ inspectionCount }) => -inspectionCount, 'areaId');
}

/** Ranks the inspected areas of all sites. Among equal averages, the most inspected is first. */
export function listLowestAreas({ sites }: Pick<Report, 'sites'>): AreaAverage[] {
  return sortLowestFirst(
    sites.flatMap(({ siteId, areas }) =>
      areas.map(({ areaId, averageScore, inspectionCount }) => ({
        siteId,
        areaId,
        averageScore,
        inspectionCount,
      })),
    ),
  );
}

/** Returns the active areas that the period before inspected and `report` did not, lowest first. */
export function listSkippedAreas(
  { sites }: Pick<Report, 'sites'>,
  previousAreas: readonly AreaAverage[],
  activeAreas: readonly ActiveArea[],
): AreaAverage[] {
  const uninspectedIds = new Set(activeAreas.map(({ id }) => id));
  for (const site of sites) for (const { areaId } of site.areas) uninspectedIds.delete(areaId);
  return sortLowestFirst(previousAreas.filter(({ areaId }) => uninspectedIds.has(areaId)));
}
