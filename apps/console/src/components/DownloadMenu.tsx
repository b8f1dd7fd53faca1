import { Button, Menu, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import { Fragment } from 'react';
import { useDownload } from '../hooks/useDownload';
import { useI18n } from '../hooks/useI18n';
import { Icon } from './Icon';

export interface DownloadOption {
  label: string;
  description?: string;
  /** `null` disables the option. */
  url: string | null;
}

/** The Export button. A line divides each of `groups` from the next. */
export function DownloadMenu({ groups }: { groups: DownloadOption[][] }) {
  const { t } = useI18n();
  const download = useDownload();
  return (
    <Menu width={300}>
      <Menu.Target>
        <Button variant="outline" leftSection={<Icon path={mdiDownload} />}>
          {t('console.downloads.export')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {groups.map((options, groupIndex) => (
          <Fragment key={groupIndex}>
            {groupIndex > 0 && <Menu.Divider />}
            {options.map(({ label, description, url }) => (
              <Menu.Item
                key={label}
                disabled={!url}
                // A disabled option's description says how to enable it, so it must stay legible.
                opacity={1}
                onClick={() => url && download.mutate(url)}
              >
                <Text fw={description ? 600 : undefined}>{label}</Text>
                {description && (
                  <Text size="xs" c="dimmed">
                    {description}
                  </Text>
                )}
              </Menu.Item>
            ))}
          </Fragment>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
