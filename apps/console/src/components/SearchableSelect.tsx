import { MultiSelect, Select, type MultiSelectProps, type SelectProps } from '@mantine/core';
import { useI18n } from '../hooks/useI18n';
import { createOptionsFilter } from './optionsFilter';

export function SearchableSelect(props: SelectProps) {
  const { t } = useI18n();
  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      filter={createOptionsFilter(t)}
      nothingFoundMessage={t('console.search.noMatches')}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}

export function SearchableMultiSelect(props: MultiSelectProps) {
  const { t } = useI18n();
  return (
    <MultiSelect
      searchable
      hidePickedOptions
      filter={createOptionsFilter(t)}
      nothingFoundMessage={t('console.search.noMatches')}
      {...props}
    />
  );
}
