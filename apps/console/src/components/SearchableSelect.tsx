import { type OptionsFilter, Select, type SelectProps } from '@mantine/core';
import { normaliseSearchText } from '@tallywalk/core';

export const MAX_VISIBLE_OPTION_COUNT = 100;
const OVERFLOW_OPTION = { value: 'overflow', label: 'Type to find more', disabled: true };

const filterOptions: OptionsFilter = ({ options, search }) => {
  const searchText = normaliseSearchText(search.trim());
  const matches = options.filter(
    (option) =>
      !searchText || ('label' in option && normaliseSearchText(option.label).includes(searchText)),
  );
  return matches.length > MAX_VISIBLE_OPTION_COUNT
    ? [...matches.slice(0, MAX_VISIBLE_OPTION_COUNT), OVERFLOW_OPTION]
    : matches;
};

/** A select for lists of any length. Its search ignores letter case and accents. */
export function SearchableSelect(props: SelectProps) {
  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      filter={filterOptions}
      nothingFoundMessage="Nothing matches"
      comboboxProps={{ keepMounted: false, shadow: 'md' }}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
