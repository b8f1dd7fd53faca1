import { getAreaLabel } from '@tallywalk/core';
import { INSPECTION_STRINGS } from '../constants/strings/inspections';
import { useSetup } from './userStores';

/** `areaName` includes the area's code, because the areas of a site can share a name. */
export function useLocationNames({ siteId, areaId }: { siteId: string; areaId: string }) {
  const siteName = useSetup((state) => state.siteById.get(siteId)?.name);
  const area = useSetup((state) => state.areaById.get(areaId));
  return {
    siteName: siteName ?? INSPECTION_STRINGS.unknownSite,
    areaName: area ? getAreaLabel(area) : INSPECTION_STRINGS.unknownArea,
  };
}
