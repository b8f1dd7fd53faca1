import { useSetupData } from '../api/bootstrap';
import { useI18n } from './useI18n';

/** Looks up names by id. The fallbacks show while `useReferencedRecords` loads a new record. */
export function useNames() {
  const { t } = useI18n();
  const { siteById, templateById, userById } = useSetupData();
  const getSiteName = (siteId: string) =>
    siteById.get(siteId)?.name ?? t('console.content.newSite');
  return {
    getSiteName,
    getTemplateName: (templateId: string) =>
      templateById.get(templateId)?.name ?? t('console.content.newTemplate'),
    getUserName: (userId: string) => userById.get(userId)?.label ?? t('console.content.newUser'),
    getLocationName: (siteId: string, areaLabel: string | null) =>
      areaLabel ? `${getSiteName(siteId)} · ${areaLabel}` : getSiteName(siteId),
  };
}
