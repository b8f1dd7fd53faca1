import { isAnswerRequired } from './itemRules';
import type { TemplateItem } from './itemSchemas';

type MarkedItem = Pick<TemplateItem, 'isRequired' | 'isCritical'>;

export type RequirementMark = 'required' | 'optional' | null;

/** Returns a function that marks an item only where it differs from most of `items`. */
export function createRequirementMarker(items: readonly MarkedItem[]) {
  const isMostlyRequired = items.filter(isAnswerRequired).length > items.length / 2;
  return ({ isRequired, isCritical }: MarkedItem): RequirementMark => {
    if (isCritical || isRequired === isMostlyRequired) return null;
    return isRequired ? 'required' : 'optional';
  };
}
