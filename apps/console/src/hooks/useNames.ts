import { useSetupData } from '../api/bootstrap';

/** Looks up names by id. The fallbacks show while `useReferencedRecords` loads a new record. */
export function useNames() {
  const { siteById, areaById, templateById, userById } = useSetupData();
  const getSiteName = (siteId: string) => siteById.get(siteId)?.name ?? 'New site';
  const getAreaName = (areaId: string) => areaById.get(areaId)?.label ?? 'New area';
  return {
    getSiteName,
    getAreaName,
    getTemplateName: (templateId: string) => templateById.get(templateId)?.name ?? 'New template',
    getUserName: (userId: string) => userById.get(userId)?.label ?? 'New user',
    getLocationName: ({ siteId, areaId }: { siteId: string; areaId: string | null }) =>
      areaId ? `${getSiteName(siteId)} · ${getAreaName(areaId)}` : getSiteName(siteId),
  };
}
