import { getDistinctLabels, type InspectionSummary } from '@tallywalk/core';
import type { Queryable } from '../../db/database';
import { createTemplateVersionCache } from './templateVersionCache';

export type VersionReference = Pick<InspectionSummary, 'templateId' | 'templateVersion'>;

/** Returns a getter of the distinct labels of `itemIds`, in their template version's order. */
export function createItemLabelLoader(db: Queryable, orgId: string) {
  const getVersion = createTemplateVersionCache(db);
  return async ({ templateId, templateVersion }: VersionReference, itemIds: string[]) => {
    const { items } = await getVersion({ orgId, templateId, version: templateVersion });
    const labels = getDistinctLabels(items);
    return items.flatMap(({ id }, index) => (itemIds.includes(id) && labels[index]) || []);
  };
}
