import { type BootstrapReply, getAreaLabel, indexById, sortInWalkingOrder } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy.js';
import { createContext, use } from 'react';
import { useMatches, useSearchParams } from 'react-router';
import { createBootstrapQuery } from './bootstrap';

/** The pages below the route with this `id` wait for the areas, as does one with an area filter. */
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
  const [searchParams] = useSearchParams();
  const enabled =
    useMatches().some(({ id }) => id === AREAS_ROUTE_ID) || searchParams.has('areaId');
  return useQuery({ ...areasQuery, select: createAreaData, enabled });
}

/** For a control on a page that does not wait for the areas. It loads them once it has a `siteId`. */
export function useSiteAreas(siteId: string | undefined) {
  const { data, error, isLoading } = useQuery({
    ...areasQuery,
    select: createAreaData,
    enabled: Boolean(siteId),
  });
  return { areas: data?.areasBySiteId.get(siteId ?? ''), error: data ? null : error, isLoading };
}

export const AreaDataContext = createContext<AreaData | null>(null);

/** Returns the organisation's areas, archived ones included. */
export function useAreas(): AreaData {
  const areaData = use(AreaDataContext);
  if (!areaData) throw new Error(`useAreas must be called below the route "${AREAS_ROUTE_ID}"`);
  return areaData;
}
