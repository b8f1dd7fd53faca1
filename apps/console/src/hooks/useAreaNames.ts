import { useAreas } from '../api/areas';
import { useI18n } from './useI18n';

/** Like `useNames`, for a page that loads the areas. */
export function useAreaNames() {
  const { t } = useI18n();
  const { areaById } = useAreas();
  return {
    getAreaName: (areaId: string) => areaById.get(areaId)?.label ?? t('console.content.newArea'),
  };
}
