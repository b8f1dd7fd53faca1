import { Group } from '@mantine/core';
import type { ReactNode } from 'react';

/** The actions of a form that fills a page. They stay in view while it scrolls. */
export function SaveBar({ children }: { children: ReactNode }) {
  return (
    <Group
      justify="flex-end"
      gap="xs"
      pos="sticky"
      bottom={0}
      py="xs"
      mt={-10}
      bg="var(--colour-card)"
      style={{ zIndex: 2 }}
    >
      {children}
    </Group>
  );
}
