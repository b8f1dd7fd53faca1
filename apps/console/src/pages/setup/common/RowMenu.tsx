import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsVertical } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';

/** The actions of one row. `children` are `Menu.Item` elements. */
export function RowMenu({ rowName, children }: { rowName: string; children: ReactNode }) {
  const { t } = useI18n();
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          aria-label={t('console.setup.rowActions', { name: rowName })}
          display="flex"
          my={-6}
          ml="auto"
        >
          <Icon path={mdiDotsVertical} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={160}>{children}</Menu.Dropdown>
    </Menu>
  );
}
