import { Box } from '@mantine/core';
import { formatAverage, formatPercent, SECOND_MS, type InspectorReport } from '@tallywalk/core';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { CellDetail, type Column, RowLink } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';
import { ScoreBar } from '../../components/ScoreBar';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

interface InspectorsCardProps {
  inspectors: InspectorReport[];
  filters: ReportFilters;
}

export function InspectorsCard({ inspectors, filters }: InspectorsCardProps) {
  const { t, formatNumber, formatDuration, formatRelativeDay } = useI18n();
  const { getUserName } = useNames();
  const nowMs = useNowMs();
  useReferencedRecords(inspectors.map(({ userId }) => ({ inspectorId: userId })));

  // Many inspections take under a minute, so the seconds are what tells people apart.
  function formatMedian({ medianDurationSeconds }: InspectorReport): string {
    if (medianDurationSeconds >= SECONDS_PER_HOUR) {
      return formatDuration(medianDurationSeconds * SECOND_MS);
    }
    const minutes = Math.floor(medianDurationSeconds / SECONDS_PER_MINUTE);
    const seconds = medianDurationSeconds % SECONDS_PER_MINUTE;
    return minutes > 0
      ? t('console.team.minutesAndSeconds', { minutes, seconds })
      : t('console.team.seconds', { seconds });
  }

  const createFigureColumn = (
    header: string,
    renderCell: (row: InspectorReport) => string,
  ): Column<InspectorReport> => ({
    header,
    width: '15%',
    align: 'right',
    visibleFrom: 'md',
    renderCell,
  });
  const columns: Column<InspectorReport>[] = [
    {
      header: t('console.team.inspector'),
      renderCell: (row) => (
        <>
          <RowLink to={getInspectionsUrl({ ...filters, inspectorId: row.userId })}>
            {getUserName(row.userId)}
          </RowLink>
          <CellDetail hiddenFrom="md">
            {t('console.team.rowSummary', {
              count: row.inspectionCount,
              median: formatMedian(row),
            })}
          </CellDetail>
        </>
      ),
    },
    createFigureColumn(t('console.navigation.inspections'), (row) =>
      formatNumber(row.inspectionCount),
    ),
    {
      header: t('console.reports.average'),
      align: 'right',
      width: 104,
      renderCell: ({ averageScore }) => (
        <>
          <Box mb={2} fw={700}>
            {formatAverage(averageScore)}
          </Box>
          <ScoreBar percent={averageScore ?? 0} />
        </>
      ),
    },
    createFigureColumn(t('console.reports.passRate'), (row) => formatPercent(row.passRate)),
    createFigureColumn(t('console.team.median'), formatMedian),
    createFigureColumn(t('console.reports.sites.latest'), (row) =>
      formatRelativeDay(row.lastInspectedAt, nowMs),
    ),
  ];
  return (
    <SectionCard title={t('console.team.title')} description={t('console.team.description')}>
      <PagedTable
        label={t('console.team.title')}
        columns={columns}
        rows={inspectors}
        getRowKey={({ userId }) => userId}
      />
    </SectionCard>
  );
}
