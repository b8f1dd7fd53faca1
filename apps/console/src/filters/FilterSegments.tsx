import { Button } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import classes from './FilterBar.module.css';

export function FilterSegments({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Button.Group className={classes.segments} aria-label={label}>
      {children}
    </Button.Group>
  );
}

type FilterSegmentProps = ComponentProps<'button'> & { isSelected: boolean };

export function FilterSegment({ isSelected, ...buttonProps }: FilterSegmentProps) {
  return (
    <Button
      variant={isSelected ? 'filled' : 'outline'}
      aria-pressed={isSelected}
      {...buttonProps}
    />
  );
}
