import { Checkbox, Group } from '@mantine/core';
import type { ReactNode } from 'react';

interface RowCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  children?: ReactNode;
}

/** A check box whose target is as high as its table row. */
export function RowCheckbox({ label, isChecked, onChange, children }: RowCheckboxProps) {
  return (
    <Group
      component="label"
      gap="xs"
      wrap="nowrap"
      mih={44}
      miw={44}
      my={-6}
      mr={children ? 0 : -12}
      pos="relative"
      style={{ zIndex: 1, cursor: 'pointer', whiteSpace: 'nowrap' }}
      data-repeatable
    >
      <Checkbox
        aria-label={label}
        checked={isChecked}
        onChange={(event) => onChange(event.currentTarget.checked)}
      />
      {children}
    </Group>
  );
}
