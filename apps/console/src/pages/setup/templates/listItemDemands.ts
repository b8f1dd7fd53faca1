import { formatLimits, type RequirementMark, type TemplateItem } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { ConsoleTranslate } from '../../../hooks/useI18n';

/** Returns the parts of the caption under an item's label. A limit that cannot be read gives none. */
export function listItemDemands(
  t: ConsoleTranslate,
  item: TemplateItem,
  requirement: RequirementMark,
): string[] {
  return compact([
    item.type === 'number' &&
      ![item.minValue, item.maxValue].includes(NaN) &&
      formatLimits({ t }, item),
    item.type === 'choice' && item.allowsMultiple && t('console.itemEditor.preview.chooseAny'),
    requirement && t(`console.itemEditor.requirements.${requirement}`),
    item.photoRequirement !== 'none' &&
      t(`console.itemEditor.photoRequirements.${item.photoRequirement}`),
  ]);
}
