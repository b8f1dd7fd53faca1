import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsVertical } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';

/** The actions of one row. `children` are `Menu.Item` elements. */
export function RowMenu({ rowName, children }: { rowName: string; children: ReactNode }) {
  return (
    <Menu withInitialFocusPlaceholder={false} styles={{ item: { minHeight: 44 } }}>
      <Menu.Target>
        <ActionIcon aria-label={`Actions for ${rowName}`} display="flex" my={-6} ml="auto">
          <Icon path={mdiDotsVertical} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={160}>{children}</Menu.Dropdown>
    </Menu>
  );
}
