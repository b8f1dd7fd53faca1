import { Button } from '@mantine/core';
import { mdiChartLine, mdiTable } from '@mdi/js';
import { useI18n } from '../hooks/useI18n';
import { Icon } from './Icon';

interface ChartTableToggleProps {
  isTable: boolean;
  onChange: (isTable: boolean) => void;
}

export function ChartTableToggle({ isTable, onChange }: ChartTableToggleProps) {
  const { t } = useI18n();
  return (
    <Button
      variant="subtle"
      px="xs"
      leftSection={<Icon path={isTable ? mdiChartLine : mdiTable} />}
      aria-label={
        isTable ? t('console.reports.trend.showChart') : t('console.reports.trend.showTable')
      }
      onClick={() => onChange(!isTable)}
    >
      {isTable ? t('console.reports.trend.chart') : t('console.reports.trend.table')}
    </Button>
  );
}
