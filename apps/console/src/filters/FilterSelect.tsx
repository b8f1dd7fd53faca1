import { useMemo } from 'react';
import { SearchableSelect } from '../components/SearchableSelect';
import classes from './FilterBar.module.css';

interface FilterSelectProps<Id extends string> {
  label: string;
  placeholder: string;
  options: readonly { id: Id; name: string; archived?: boolean }[];
  value: Id | undefined;
  onChange: (value: Id | undefined) => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export function FilterSelect<Id extends string>(props: FilterSelectProps<Id>) {
  const { label, placeholder, options, value, onChange } = props;
  const data = useMemo(
    () =>
      options.map(({ id, name, archived }) => ({
        value: id,
        label: archived ? `${name} (archived)` : name,
      })),
    [options],
  );
  return (
    <SearchableSelect
      classNames={{ root: classes.select, input: value && classes.activeInput }}
      aria-label={label}
      placeholder={placeholder}
      data={data}
      value={value ?? null}
      onChange={(id) => onChange(options.find((option) => option.id === id)?.id)}
      searchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
      clearable
      clearSectionMode="clear"
      clearButtonProps={{
        'aria-label': `Clear ${label.toLowerCase()}`,
        'aria-hidden': false,
        tabIndex: 0,
      }}
    />
  );
}
