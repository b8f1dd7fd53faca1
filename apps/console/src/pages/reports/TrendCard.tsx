import { Box } from '@mantine/core';
import {
  formatAverage,
  formatPercent,
  formatScore,
  type DateRange,
  type ReportOverview,
} from '@tallywalk/core';
import { useNavigate } from 'react-router';
import { ChartTableToggle } from '../../components/ChartTableToggle';
import { type Column, RowLink } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  report: ReportOverview;
  range: DateRange;
  filters: ReportFilters;
}

export function TrendCard({ report, range, filters }: TrendCardProps) {
  const { t, formatNumber, formatShortDate } = useI18n();
  const navigate = useNavigate();
  const [isTable, setIsTable] = useHistoryState('isTrendTable', false);
  const previousAverage = report.previous.averageScore;

  function getDayUrl(date: string): string {
    return getInspectionsUrl({ ...filters, days: undefined, from: date, to: date });
  }

  const columns: Column<ReportOverview['days'][number]>[] = [
    {
      header: t('console.reports.trend.day'),
      renderCell: ({ date }) => (
        <RowLink to={getDayUrl(date)}>{formatShortDate(date, range.to)}</RowLink>
      ),
    },
    {
      header: t('console.navigation.inspections'),
      align: 'right',
      renderCell: (day) => formatNumber(day.inspectionCount),
    },
    {
      header: t('console.reports.average'),
      align: 'right',
      renderCell: (day) => formatAverage(day.averageScore),
    },
    {
      header: t('console.reports.passRate'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: (day) => formatPercent(day.passRate),
    },
  ];

  return (
    <SectionCard
      title={t('console.reports.trend.title')}
      description={
        !isTable &&
        previousAverage !== null &&
        t('console.reports.trend.previous', { score: formatScore(previousAverage) })
      }
      actions={<ChartTableToggle isTable={isTable} onChange={setIsTable} />}
    >
      {isTable ? (
        <PagedTable
          label={t('console.reports.trend.title')}
          columns={columns}
          rows={report.days.toReversed()}
          getRowKey={(day) => day.date}
          pageSize={7}
        />
      ) : (
        <Box pos="relative" flex={1} mih="14rem">
          <TrendChart
            report={report}
            range={range}
            onSelectDay={(date) => void navigate(getDayUrl(date))}
          />
        </Box>
      )}
    </SectionCard>
  );
}
