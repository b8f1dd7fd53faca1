import { Box } from '@mantine/core';
import { formatPercent, type OnTimeMetrics } from '@tallywalk/core';
import { CellDetail, type Column, RowLink } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';
import { ScoreBar } from '../../components/ScoreBar';
import { SectionCard } from '../../components/SectionCard';
import { useI18n } from '../../hooks/useI18n';
import { formatMedianTime } from './formatMedianTime';

const PAGE_SIZE = 10;

type OnTimeRow = OnTimeMetrics & { id: string; name: string; url?: string };

interface OnTimeCardProps {
  title: string;
  nameHeader: string;
  rows: OnTimeRow[];
}

export function OnTimeCard({ title, nameHeader, rows }: OnTimeCardProps) {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const createMetricColumn = (
    header: string,
    width: string,
    renderCell: (row: OnTimeRow) => string,
  ): Column<OnTimeRow> => ({
    header,
    width,
    align: 'right',
    visibleFrom: 'md',
    renderCell,
  });
  const columns: Column<OnTimeRow>[] = [
    {
      header: nameHeader,
      renderCell: (row) => (
        <>
          {row.url ? <RowLink to={row.url}>{row.name}</RowLink> : <Box fw={600}>{row.name}</Box>}
          <CellDetail hiddenFrom="md">
            {t('console.onTime.rowSummary', {
              lateCount: row.lateCount,
              totalCount: row.onTimeCount + row.lateCount,
              reopenedCount: row.reopenedCount,
              median: formatMedianTime(row, i18n),
            })}
          </CellDetail>
        </>
      ),
    },
    {
      header: t('console.onTime.onTime'),
      align: 'right',
      width: 104,
      renderCell: ({ onTimePercent }) => (
        <>
          <Box mb={2} fw={700}>
            {formatPercent(onTimePercent)}
          </Box>
          <ScoreBar percent={onTimePercent ?? 0} />
        </>
      ),
    },
    createMetricColumn(t('console.onTime.total'), '12%', (row) =>
      formatNumber(row.onTimeCount + row.lateCount),
    ),
    createMetricColumn(t('console.onTime.late'), '12%', (row) => formatNumber(row.lateCount)),
    createMetricColumn(t('console.onTime.median'), '24%', (row) => formatMedianTime(row, i18n)),
    createMetricColumn(t('console.onTime.reopened'), '12%', (row) =>
      formatNumber(row.reopenedCount),
    ),
  ];
  return (
    <SectionCard title={title}>
      <PagedTable
        label={title}
        columns={columns}
        rows={rows}
        getRowKey={({ id }) => id}
        pageSize={PAGE_SIZE}
      />
    </SectionCard>
  );
}
