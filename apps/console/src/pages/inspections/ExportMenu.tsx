import { Button, Menu, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import type { ExportGranularity, InspectionFilter } from '@tallywalk/core';
import { buildUrl } from '../../api/client';
import { Icon } from '../../components/Icon';
import { useDownload } from '../../hooks/useDownload';

const EXPORT_OPTIONS: { granularity: ExportGranularity; label: string; description: string }[] = [
  {
    granularity: 'inspection',
    label: 'One row per inspection',
    description: 'Place, inspector, score and result',
  },
  { granularity: 'item', label: 'One row per item', description: 'Every rating and note' },
];

export function ExportMenu({ filter }: { filter: InspectionFilter }) {
  const download = useDownload();
  return (
    <Menu>
      <Menu.Target>
        <Button variant="outline" leftSection={<Icon path={mdiDownload} />}>
          Export CSV
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_OPTIONS.map(({ granularity, label, description }) => (
          <Menu.Item
            key={granularity}
            onClick={() => download.mutate(buildUrl('/reports/export', { ...filter, granularity }))}
          >
            <Text fw={600}>{label}</Text>
            <Text size="xs" c="dimmed">
              {description}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
