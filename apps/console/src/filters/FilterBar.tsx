import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { QueryParameters } from '../api/client';
import classes from './FilterBar.module.css';
import { FilterSelect, type FilterSelectProps } from './FilterSelect';
import type { UrlFilters } from './useUrlFilters';

interface SelectDefinition<Filters> extends Pick<FilterSelectProps, 'label' | 'placeholder'> {
  name: keyof Filters;
  /** `undefined` hides the select. */
  options: FilterSelectProps['options'] | undefined;
  /** The filter that a change of this one clears. */
  dependentName?: keyof Filters;
}

interface FilterBarProps<Filters> extends UrlFilters<Filters> {
  selects: SelectDefinition<Filters>[];
  /** The control that precedes the selects. */
  children: ReactNode;
}

export function FilterBar<Filters extends QueryParameters>(props: FilterBarProps<Filters>) {
  const { filters, hasFilters, updateFilters, selects, children } = props;

  function renderSelect({ name, dependentName, options, ...texts }: SelectDefinition<Filters>) {
    if (!options) return null;
    const clearedFilter = dependentName ? { [dependentName]: undefined } : {};
    return (
      <FilterSelect
        key={texts.label}
        {...texts}
        options={options}
        value={filters[name]?.toString()}
        onChange={(id) => updateFilters({ [name]: id, ...clearedFilter } as Partial<Filters>)}
      />
    );
  }

  return (
    <div className={classes.bar} role="group" aria-label="Filters" data-print="hidden">
      {children}
      {selects.map(renderSelect)}
      {hasFilters && (
        <Button component={Link} to={{ search: '' }} variant="subtle" px="xs">
          Clear filters
        </Button>
      )}
    </div>
  );
}
