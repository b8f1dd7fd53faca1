import type { ExportFormat, ExportGranularity, InspectionFilter } from '@tallywalk/core';
import { buildUrl } from '../../api/client';
import { DownloadMenu } from '../../components/DownloadMenu';
import { useI18n } from '../../hooks/useI18n';

const GRANULARITIES: ExportGranularity[] = ['inspection', 'answers', 'item'];

export function ExportMenu({ filter }: { filter: InspectionFilter }) {
  const { t } = useI18n();
  const isAvailable = (granularity: ExportGranularity) =>
    granularity !== 'answers' || Boolean(filter.templateId);
  const createOption = (granularity: ExportGranularity, format: ExportFormat) => ({
    label: t(`console.downloads.${granularity}.${format}`),
    url: isAvailable(granularity)
      ? buildUrl('/reports/export', { ...filter, granularity, format })
      : null,
  });
  return (
    <DownloadMenu
      groups={[
        GRANULARITIES.map((granularity) => ({
          ...createOption(granularity, 'xlsx'),
          description: isAvailable(granularity)
            ? t(`console.downloads.${granularity}.description`)
            : t('console.downloads.needsTemplate'),
        })),
        GRANULARITIES.filter(isAvailable).map((granularity) => createOption(granularity, 'csv')),
      ]}
    />
  );
}
