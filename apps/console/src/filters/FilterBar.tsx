import { Button, Text } from '@mantine/core';
import compact from 'lodash/compact.js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useSetupData } from '../api/bootstrap';
import type { QueryParameters } from '../api/client';
import { useI18n } from '../hooks/useI18n';
import classes from './FilterBar.module.css';
import { FilterSelect, type FilterSelectProps } from './FilterSelect';
import type { UrlFilters } from './useUrlFilters';

interface SelectDefinition<Filters> extends Pick<FilterSelectProps, 'label' | 'placeholder'> {
  name: keyof Filters;
  /** `undefined` hides the select. */
  options: FilterSelectProps['options'] | undefined;
  /** The filters that a change of this one clears. */
  dependentNames?: string[];
}

interface FilterBarProps<Filters> extends UrlFilters<Filters> {
  selects: SelectDefinition<Filters>[];
  /** States in a printout what `children` selects, unless the page's heading does. */
  viewLabel?: string;
  /** The control that precedes the selects. */
  children: ReactNode;
}

export function FilterBar<Filters extends QueryParameters>(props: FilterBarProps<Filters>) {
  const { t } = useI18n();
  const { filters, hasFilters, updateFilters, selects, viewLabel, children } = props;
  const { organisation } = useSetupData();

  function describeSelect({ name, label, placeholder, options }: SelectDefinition<Filters>) {
    const option = options?.find(({ id }) => id === filters[name]);
    if (option) return `${label}: ${option.label ?? option.name}`;
    return options && placeholder !== label ? placeholder : null;
  }

  function renderSelect({
    name,
    dependentNames = [],
    options,
    ...texts
  }: SelectDefinition<Filters>) {
    if (!options) return null;
    const clearedFilters = Object.fromEntries(dependentNames.map((key) => [key, undefined]));
    return (
      <FilterSelect
        key={texts.label}
        {...texts}
        options={options}
        value={filters[name]?.toString()}
        onChange={(id) => updateFilters({ [name]: id, ...clearedFilters } as Partial<Filters>)}
      />
    );
  }

  return (
    <>
      <Text size="sm" c="dimmed" mt={-12} data-print="only">
        {compact([organisation.name, viewLabel, ...selects.map(describeSelect)]).join(' · ')}
      </Text>
      <div
        className={classes.bar}
        role="group"
        aria-label={t('console.filters.label')}
        data-print="hidden"
      >
        {children}
        <div className={classes.selects}>
          {selects.map(renderSelect)}
          {hasFilters && (
            <Button component={Link} to={{ search: '' }} variant="subtle" px="xs">
              {t('console.filters.clearAll')}
            </Button>
          )}
        </div>
      </div>
    </>
  );
}
