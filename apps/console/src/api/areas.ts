import { type BootstrapReply, getAreaLabel, indexById, sortInWalkingOrder } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy.js';
import { createContext, use } from 'react';
import { useMatches } from 'react-router';
import { createBootstrapQuery } from './bootstrap';

/** Only the pages below the route with this `id` load the areas. */
export const AREAS_ROUTE_ID = 'areas';

/** Sorts and indexes the areas, and gives each a `label`. */
function createAreaData(reply: BootstrapReply) {
  const areas = sortInWalkingOrder(reply.areas).map((area) => ({
    ...area,
    label: getAreaLabel(area),
  }));
  return {
    areas,
    areaById: indexById(areas),
    areasBySiteId: new Map(Object.entries(groupBy(areas, (area) => area.siteId))),
  };
}

export type AreaData = ReturnType<typeof createAreaData>;

export const areasQuery = createBootstrapQuery(['areas']);

export function useAreaDataQuery() {
  const enabled = useMatches().some(({ id }) => id === AREAS_ROUTE_ID);
  return useQuery({ ...areasQuery, select: createAreaData, enabled });
}

export const AreaDataContext = createContext<AreaData | null>(null);

/** Returns the organisation's areas, archived ones included. */
export function useAreas(): AreaData {
  const areaData = use(AreaDataContext);
  if (!areaData) throw new Error(`useAreas must be called below the route "${AREAS_ROUTE_ID}"`);
  return areaData;
}
