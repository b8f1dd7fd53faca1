import { SimpleGrid } from '@mantine/core';
import { formatAverage, type RankedArea } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { createReportQuery, type LoadedReport } from '../../api/reports';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { Pager } from '../../components/Pager';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useIsPrinting } from '../../hooks/useIsPrinting';
import { usePageRange } from '../../hooks/usePage';

const PAGE_SIZE = 5;

interface AreaListCardProps {
  kind: 'lowest' | 'skipped';
  description: string;
  report: LoadedReport;
  /** The length of the whole list, of which an abridged `report` has the start. */
  areaCount: number;
  /** Selects the inspections behind the averages. */
  filters: ReportFilters;
}

function AreaListCard({ kind, description, report, areaCount, filters }: AreaListCardProps) {
  const { t } = useI18n();
  const listName = `${kind}Areas` as const;
  const [pageIndex, setPageIndex] = useHistoryState(`${listName}PageIndex`, 0);
  const loadedCount = report[listName].length;
  // The browser's own print command cannot wait for more rows.
  const isPrinting = useIsPrinting();
  const { startIndex, endIndex, pagerProps } = usePageRange(
    areaCount,
    isPrinting ? loadedCount : PAGE_SIZE,
    isPrinting ? 0 : pageIndex,
    setPageIndex,
  );
  const unabridgedQuery = useQuery({
    ...createReportQuery(report.query),
    enabled: endIndex > loadedCount,
  });
  const siteNameById = new Map(report.sites.map(({ siteId, name }) => [siteId, name]));
  const title = t(`common.areaRankings.${kind}.title`);
  const columns: Column<RankedArea>[] = [
    {
      header: t('console.fields.area'),
      renderCell: ({ siteId, areaId, name, inspectionCount: count }) => (
        <>
          <RowLink to={getInspectionsUrl({ ...filters, siteId, areaId })}>{name}</RowLink>
          <CellDetail>
            {siteNameById.get(siteId)} · {t('console.reports.sites.inspectionCount', { count })}
          </CellDetail>
        </>
      ),
    },
    {
      header: t(`common.areaRankings.${kind}.average`),
      align: 'right',
      renderCell: ({ averageScore }) => <b>{formatAverage(averageScore)}</b>,
    },
  ];
  const renderTable = (loadedReport: LoadedReport) => (
    <DataTable
      label={title}
      columns={columns}
      rows={loadedReport[listName].slice(startIndex, endIndex)}
      getRowKey={({ areaId }) => areaId}
    />
  );
  return (
    <SectionCard title={title} description={description}>
      {unabridgedQuery.isEnabled ? (
        <QueryContent query={unabridgedQuery}>{renderTable}</QueryContent>
      ) : (
        renderTable(report)
      )}
      <Pager {...pagerProps} unit="areas" />
    </SectionCard>
  );
}

/** Lists the areas that were left out since the period before, and the lowest across all sites. */
export function AreaRankingCards({
  report,
  filters,
}: {
  report: LoadedReport;
  filters: ReportFilters;
}) {
  const { t } = useI18n();
  const { lowestAreas, skippedAreaCount, previous } = report;
  const hasSkippedAreas = skippedAreaCount > 0;
  const hasRanking = lowestAreas.length > 1;
  if (!hasSkippedAreas && !hasRanking) return null;
  return (
    <SimpleGrid cols={{ base: 1, md: hasSkippedAreas && hasRanking ? 2 : 1 }}>
      {hasSkippedAreas && (
        <AreaListCard
          kind="skipped"
          description={t('common.areaRankings.skipped.description', {
            count: skippedAreaCount,
          })}
          report={report}
          areaCount={skippedAreaCount}
          filters={{ ...filters, days: undefined, from: previous.from, to: previous.to }}
        />
      )}
      {hasRanking && (
        <AreaListCard
          kind="lowest"
          description={t('common.areaRankings.lowest.description')}
          report={report}
          areaCount={lowestAreas.length}
          filters={filters}
        />
      )}
    </SimpleGrid>
  );
}
