import { Select, type SelectProps } from '@mantine/core';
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
      comboboxProps={{ keepMounted: false, shadow: 'md' }}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
