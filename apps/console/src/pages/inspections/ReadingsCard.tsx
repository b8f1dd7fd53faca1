import { Box, NativeSelect, Text } from '@mantine/core';
import {
  formatLimits,
  formatReading,
  type ReadingSeries,
  type ReadingsQuery,
} from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact.js';
import { lazy, Suspense, useState } from 'react';
import { createReadingsQuery } from '../../api/reports';
import { ChartTableToggle } from '../../components/ChartTableToggle';
import { type Column, RowLink } from '../../components/DataTable';
import { LoadingState } from '../../components/LoadingState';
import { PagedTable } from '../../components/PagedTable';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

const ReadingsChart = lazy(() => import('./ReadingsChart'));

const getSeriesKey = ({ templateId, itemId, unit }: ReadingSeries) =>
  [templateId, itemId, unit].join();

function ReadingsTable({ series }: { series: ReadingSeries }) {
  const { t, formatDateTime } = useI18n();
  const columns: Column<ReadingSeries['readings'][number]>[] = [
    {
      header: t('console.inspections.submitted'),
      renderCell: ({ inspectionId, submittedAt }) => (
        <RowLink to={`/inspections/${inspectionId}`}>{formatDateTime(submittedAt)}</RowLink>
      ),
    },
    {
      header: t('console.readings.value'),
      align: 'right',
      renderCell: ({ value, isFailing }) => (
        <>
          {isFailing && (
            <StatusChip tone="error">{t('console.inspections.items.failing')}</StatusChip>
          )}{' '}
          <b>{formatReading(series, value)}</b>
        </>
      ),
    },
  ];
  return (
    <PagedTable
      label={series.label}
      columns={columns}
      rows={series.readings.toReversed()}
      getRowKey={({ inspectionId }) => inspectionId}
      pageSize={7}
    />
  );
}

/** Shows nothing for an area with no readings. */
export function ReadingsCard({ query }: { query: ReadingsQuery }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { getTemplateName } = useNames();
  const readingsQuery = useQuery(createReadingsQuery(query));
  const [linkedItemId] = useHistoryState('readingsItemId', '');
  const [isTable, setIsTable] = useHistoryState('isReadingsTable', false);
  const [chosenKey, setChosenKey] = useState('');
  const allSeries = readingsQuery.data?.series ?? [];
  const series =
    allSeries.find((entry) =>
      chosenKey ? getSeriesKey(entry) === chosenKey : entry.itemId === linkedItemId,
    ) ?? allSeries[0];
  if (!series && !readingsQuery.isError) return null;

  const seriesOptions = allSeries.map((entry) => ({
    value: getSeriesKey(entry),
    label: compact([
      entry.label,
      entry.unit,
      allSeries.some(({ templateId }) => templateId !== entry.templateId) &&
        getTemplateName(entry.templateId),
    ]).join(' · '),
  }));

  function describeSeries(entry: ReadingSeries): string {
    const limits = formatLimits(i18n, entry);
    const failingCount = entry.readings.filter(({ isFailing }) => isFailing).length;
    return compact([
      entry.label,
      limits,
      t('console.readings.count', { count: entry.readings.length }),
      failingCount > 0 && t('console.readings.failingCount', { count: failingCount }),
    ]).join(' · ');
  }

  return (
    <SectionCard
      title={t('console.readings.title')}
      description={series && describeSeries(series)}
      actions={
        series && (
          <>
            {allSeries.length > 1 && (
              <NativeSelect
                aria-label={t('console.readings.value')}
                maw="15rem"
                data={seriesOptions}
                value={getSeriesKey(series)}
                onChange={(event) => setChosenKey(event.currentTarget.value)}
              />
            )}
            <ChartTableToggle isTable={isTable} onChange={setIsTable} />
          </>
        )
      }
    >
      <QueryContent query={readingsQuery}>
        {({ isTruncated }) =>
          series && (
            <>
              {isTable ? (
                <ReadingsTable key={getSeriesKey(series)} series={series} />
              ) : (
                <Box pos="relative" mih="14rem">
                  <Suspense fallback={<LoadingState />}>
                    <ReadingsChart series={series} />
                  </Suspense>
                </Box>
              )}
              {isTruncated && (
                <Text size="sm" c="dimmed">
                  {t('console.readings.truncated')}
                </Text>
              )}
            </>
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
