import { useMemo } from 'react';
import { SearchableSelect } from '../components/SearchableSelect';
import { useI18n } from '../hooks/useI18n';
import classes from './FilterBar.module.css';

interface FilterOption {
  id: string;
  name: string;
  /** Displayed instead of `name`. */
  label?: string;
  archived?: boolean;
}

export interface FilterSelectProps {
  label: string;
  placeholder: string;
  options: readonly FilterOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export function FilterSelect({ label, placeholder, options, value, onChange }: FilterSelectProps) {
  const { t } = useI18n();
  const data = useMemo(
    () =>
      options.map(({ id, name, label: text = name, archived }) => ({
        value: id,
        label: archived ? t('console.filters.archivedOption', { name: text }) : text,
      })),
    [options, t],
  );
  return (
    <SearchableSelect
      classNames={{ root: classes.select, input: value && classes.activeInput }}
      aria-label={label}
      placeholder={placeholder}
      data={data}
      value={value ?? null}
      onChange={(id) => onChange(id ?? undefined)}
      searchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
      clearable
      clearSectionMode="clear"
      clearButtonProps={{
        'aria-label': t('console.filters.clear', { filterName: label.toLowerCase() }),
        'aria-hidden': false,
        tabIndex: 0,
      }}
    />
  );
}
