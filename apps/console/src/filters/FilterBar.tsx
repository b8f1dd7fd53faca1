import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './FilterBar.module.css';

export function FilterBar({ hasFilters, children }: { hasFilters: boolean; children: ReactNode }) {
  return (
    <div className={classes.bar} role="group" aria-label="Filters" data-print="hidden">
      {children}
      {hasFilters && (
        <Button component={Link} to={{ search: '' }} variant="subtle" px="xs">
          Clear filters
        </Button>
      )}
    </div>
  );
}
