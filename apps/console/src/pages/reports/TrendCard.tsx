import { Box, Button } from '@mantine/core';
import { mdiChartLine, mdiTable } from '@mdi/js';
import { type DateRange, formatScore, formatShortDate, type ReportReply } from '@tallywalk/core';
import { lazy, Suspense } from 'react';
import { useNavigate } from 'react-router';
import { type Column, RowLink } from '../../components/DataTable';
import { formatNumber } from '../../components/formatNumber';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { PagedTable } from '../../components/PagedTable';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { formatAverage, formatPassRate } from './metricFormatting';

// The chart library is the largest dependency, so the metrics do not wait for it.
const TrendChart = lazy(() => import('./TrendChart'));

interface TrendCardProps {
  report: ReportReply;
  range: DateRange;
  filters: ReportFilters;
}

export function TrendCard({ report, range, filters }: TrendCardProps) {
  const navigate = useNavigate();
  const [isTable, setIsTable] = useHistoryState('isTrendTable', false);
  const previousAverage = report.previous.averageScore;

  function getDayUrl(date: string): string {
    return getInspectionsUrl({ ...filters, days: undefined, from: date, to: date });
  }

  const columns: Column<ReportReply['days'][number]>[] = [
    {
      header: 'Day',
      renderCell: ({ date }) => (
        <RowLink to={getDayUrl(date)}>{formatShortDate(date, range.to)}</RowLink>
      ),
    },
    {
      header: 'Inspections',
      align: 'right',
      renderCell: (day) => formatNumber(day.inspectionCount),
    },
    { header: 'Average', align: 'right', renderCell: (day) => formatAverage(day.averageScore) },
    {
      header: 'Pass rate',
      align: 'right',
      visibleFrom: 'sm',
      renderCell: (day) => formatPassRate(day.passRate),
    },
  ];

  return (
    <SectionCard
      title="Average score by day"
      description={
        !isTable &&
        previousAverage !== null &&
        `The dashed line is the period before, at ${formatScore(previousAverage)}`
      }
      actions={
        <Button
          variant="subtle"
          px="xs"
          leftSection={<Icon path={isTable ? mdiChartLine : mdiTable} />}
          aria-label={isTable ? 'Show as chart' : 'Show as table'}
          onClick={() => setIsTable(!isTable)}
        >
          {isTable ? 'Chart' : 'Table'}
        </Button>
      }
    >
      {isTable ? (
        <PagedTable
          label="Average score by day"
          columns={columns}
          rows={report.days.toReversed()}
          getRowKey={(day) => day.date}
          pageSize={7}
        />
      ) : (
        <Box pos="relative" flex={1} mih="14rem">
          <Suspense fallback={<LoadingState />}>
            <TrendChart
              report={report}
              range={range}
              onSelectDay={(date) => void navigate(getDayUrl(date))}
            />
          </Suspense>
        </Box>
      )}
    </SectionCard>
  );
}
