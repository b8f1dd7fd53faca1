import { INSPECTION_STRINGS } from '../constants/strings/inspections';
import { useSetup } from './userStores';

export function useLocationNames({ siteId, areaId }: { siteId: string; areaId: string }) {
  const siteName = useSetup((state) => state.siteById.get(siteId)?.name);
  const areaName = useSetup((state) => state.areaById.get(areaId)?.name);
  return {
    siteName: siteName ?? INSPECTION_STRINGS.unknownSite,
    areaName: areaName ?? INSPECTION_STRINGS.unknownArea,
  };
}
