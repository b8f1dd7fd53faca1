import { SimpleGrid } from '@mantine/core';
import { type AreaAverage, listLowestAreas, type ReportReply } from '@tallywalk/core';
import { useMemo } from 'react';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { Pager } from '../../components/Pager';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { usePage } from '../../hooks/usePage';
import { formatAverage } from './metricFormatting';

const PAGE_SIZE = 5;
const LOWEST_AREA_COUNT = 20;

interface AreaListCardProps {
  kind: 'lowest' | 'skipped';
  description: string;
  areas: AreaAverage[];
  /** Selects the inspections behind the averages. */
  filters: ReportFilters;
}

function AreaListCard({ kind, description, areas, filters }: AreaListCardProps) {
  const { t } = useI18n();
  const { getSiteName, getAreaName } = useNames();
  const page = usePage(areas, PAGE_SIZE, ...useHistoryState(`${kind}AreasPageIndex`, 0));
  useReferencedRecords(page.rows);
  const title = t(`common.areaRankings.${kind}.title`);
  const columns: Column<AreaAverage>[] = [
    {
      header: t('console.fields.area'),
      renderCell: ({ siteId, areaId, inspectionCount: count }) => (
        <>
          <RowLink to={getInspectionsUrl({ ...filters, siteId, areaId })}>
            {getAreaName(areaId)}
          </RowLink>
          <CellDetail>
            {getSiteName(siteId)} · {t('console.reports.sites.inspectionCount', { count })}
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
  return (
    <SectionCard title={title} description={description}>
      <DataTable
        label={title}
        columns={columns}
        rows={page.rows}
        getRowKey={({ areaId }) => areaId}
      />
      <Pager {...page.pagerProps} unit="areas" />
    </SectionCard>
  );
}

/** Lists the areas that were left out since the period before, and the lowest across all sites. */
export function AreaRankingCards({
  report,
  filters,
}: {
  report: ReportReply;
  filters: ReportFilters;
}) {
  const { t } = useI18n();
  const { skippedAreas, previous } = report;
  const lowestAreas = useMemo(() => listLowestAreas(report).slice(0, LOWEST_AREA_COUNT), [report]);
  const hasSkippedAreas = skippedAreas.length > 0;
  const hasRanking = lowestAreas.length > 1;
  if (!hasSkippedAreas && !hasRanking) return null;
  return (
    <SimpleGrid cols={{ base: 1, md: hasSkippedAreas && hasRanking ? 2 : 1 }}>
      {hasSkippedAreas && (
        <AreaListCard
          kind="skipped"
          description={t('common.areaRankings.skipped.description', {
            count: skippedAreas.length,
          })}
          areas={skippedAreas}
          filters={{ ...filters, days: undefined, from: previous.from, to: previous.to }}
        />
      )}
      {hasRanking && (
        <AreaListCard
          kind="lowest"
          description={t('common.areaRankings.lowest.description')}
          areas={lowestAreas}
          filters={filters}
        />
      )}
    </SimpleGrid>
  );
}
