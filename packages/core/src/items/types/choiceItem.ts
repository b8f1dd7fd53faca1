import type { ItemTypeRules } from './itemTypeRules';

export const CHOICE_RULES: ItemTypeRules<'choice'> = {
  /** Lists the chosen options in the template's order. */
  readAnswer({ options, allowsMultiple }, { value }) {
    if (!Array.isArray(value) || value.length === 0) return null;
    const chosenOptions = options.filter((option) => value.includes(option));
    const isValid = chosenOptions.length === value.length && (allowsMultiple || value.length === 1);
    return isValid ? { type: 'choice', value: chosenOptions } : null;
  },
  describeExpectedValue: ({ allowsMultiple }) =>
    allowsMultiple ? "an array of the item's options" : "an array with one of the item's options",
  formatAnswer: (_item, { value }) => value.join(', '),
};
