import type { ItemTypeRules } from './itemTypeRules';

export const TEXT_RULES: ItemTypeRules<'text'> = {
  readAnswer: (_item, { value }) => (typeof value === 'string' ? { type: 'text', value } : null),
  describeExpectedValue: () => 'a string',
  formatAnswer: (_item, { value }) => value,
};
