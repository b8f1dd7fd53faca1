import { getAreaLabel } from '@tallywalk/core';
import { useI18n } from './i18n';
import { useSetup } from './userStores';

/** `areaName` includes the area's code, because the areas of a site can share a name. */
export function useLocationNames({ siteId, areaId }: { siteId: string; areaId: string }) {
  const { t } = useI18n();
  const siteName = useSetup((state) => state.siteById.get(siteId)?.name);
  const area = useSetup((state) => state.areaById.get(areaId));
  return {
    siteName: siteName ?? t('phone.inspections.unknownSite'),
    areaName: area ? getAreaLabel(area) : t('phone.inspections.unknownArea'),
  };
}
