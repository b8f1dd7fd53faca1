import { Select, type SelectProps } from '@mantine/core';
import { createOptionsFilter } from './optionsFilter';

export function SearchableSelect(props: SelectProps) {
  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      filter={createOptionsFilter()}
      nothingFoundMessage="Nothing matches"
      comboboxProps={{ keepMounted: false, shadow: 'md' }}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
