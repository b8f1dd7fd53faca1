import { describeProgress, formatPercent, NO_VALUE, type Coverage } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import { type Column, RowLink } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';
import { SectionCard } from '../../components/SectionCard';
import { type CoverageFilters, getCoverageUrl } from '../../filters/coverageFilters';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

const PAGE_SIZE = 6;

interface SiteCoverageCardProps extends Pick<Coverage, 'sites'> {
  filters: CoverageFilters;
}

export function SiteCoverageCard({ sites, filters }: SiteCoverageCardProps) {
  const { t, formatNumber } = useI18n();
  const { getSiteName } = useNames();
  const columns: Column<Coverage['sites'][number]>[] = [
    {
      header: t('console.fields.site'),
      renderCell: ({ siteId }) => (
        <RowLink to={getCoverageUrl({ ...filters, siteId })}>{getSiteName(siteId)}</RowLink>
      ),
    },
    {
      header: t('console.navigation.coverage'),
      align: 'right',
      renderCell: ({ coveragePercent }) => <b>{formatPercent(coveragePercent)}</b>,
    },
    {
      header: t('console.coverage.counts.missed'),
      align: 'right',
      renderCell: ({ missedCount }) => formatNumber(missedCount),
    },
    {
      header: t('console.coverage.sites.running'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: (site) => describeProgress(t, site) ?? NO_VALUE,
    },
  ];
  return (
    <SectionCard
      title={t('console.coverage.sites.title')}
      description={t('console.coverage.sites.description')}
    >
      <PagedTable
        label={t('console.coverage.sites.title')}
        columns={columns}
        rows={sortBy(sites, 'coveragePercent', ({ siteId }) => getSiteName(siteId))}
        getRowKey={({ siteId }) => siteId}
        pageSize={PAGE_SIZE}
      />
    </SectionCard>
  );
}
