import { Button, Menu, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import type { ExportGranularity, InspectionFilter } from '@tallywalk/core';
import { buildUrl } from '../../api/client';
import { Icon } from '../../components/Icon';
import { useDownload } from '../../hooks/useDownload';
import { useI18n } from '../../hooks/useI18n';

const GRANULARITIES: ExportGranularity[] = ['inspection', 'item'];

export function ExportMenu({ filter }: { filter: InspectionFilter }) {
  const { t } = useI18n();
  const download = useDownload();
  return (
    <Menu>
      <Menu.Target>
        <Button variant="outline" leftSection={<Icon path={mdiDownload} />}>
          {t('console.downloads.exportCsv')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {GRANULARITIES.map((granularity) => (
          <Menu.Item
            key={granularity}
            onClick={() => download.mutate(buildUrl('/reports/export', { ...filter, granularity }))}
          >
            <Text fw={600}>{t(`console.downloads.${granularity}.label`)}</Text>
            <Text size="xs" c="dimmed">
              {t(`console.downloads.${granularity}.description`)}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
