import type { ExportFormat, WorkOrderFilter } from '@tallywalk/core';
import { buildUrl } from '../../api/client';
import { DownloadMenu } from '../../components/DownloadMenu';
import { useI18n } from '../../hooks/useI18n';

const FORMATS: ExportFormat[] = ['xlsx', 'csv'];

export function WorkOrderExportMenu({ filter }: { filter: WorkOrderFilter }) {
  const { t } = useI18n();
  const options = FORMATS.map((format) => ({
    label: t(`console.downloads.formats.${format}.label`),
    description: t(`console.downloads.formats.${format}.description`),
    url: buildUrl('/workorders/export', { ...filter, format }),
  }));
  return <DownloadMenu groups={[options]} />;
}
