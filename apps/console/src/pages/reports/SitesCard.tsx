import { Checkbox, TextInput } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { normaliseSearchText, type WorkOrderCountsReply } from '@tallywalk/core';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { getPage } from '../../components/getPage';
import { Icon } from '../../components/Icon';
import { Pager } from '../../components/Pager';
import { SectionCard } from '../../components/SectionCard';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useIsPrinting } from '../../hooks/useIsPrinting';
import type { SiteFigures } from './siteAnalysis';
import { SitesTable } from './SitesTable';

const PAGE_SIZE = 12;

interface SitesCardProps {
  sites: SiteFigures[];
  filters: ReportFilters;
  counts: WorkOrderCountsReply | undefined;
}

export function SitesCard({ sites, filters, counts }: SitesCardProps) {
  const isPrinting = useIsPrinting();
  const [search, setSearch] = useState('');
  const [isUninspectedOnly, setIsUninspectedOnly] = useState(false);
  const [pageIndex, setPageIndex] = useHistoryState('sitePageIndex', 0);

  const hasControls = sites.length > PAGE_SIZE;
  const uninspectedSites = sites.filter((site) => site.inspectionCount === 0);
  const searchText = normaliseSearchText(search.trim());
  const matchingSites = (isUninspectedOnly ? uninspectedSites : sites).filter(
    (site) => !searchText || normaliseSearchText(site.name).includes(searchText),
  );
  const page = getPage(matchingSites, PAGE_SIZE, pageIndex, setPageIndex);
  const isPaged = hasControls && !isPrinting;
  const visibleSites = isPaged ? page.rows : sites;

  const controls = (
    <>
      <Checkbox
        label={`Not inspected (${uninspectedSites.length})`}
        mr="xs"
        checked={isUninspectedOnly}
        onChange={(event) => {
          setIsUninspectedOnly(event.currentTarget.checked);
          if (pageIndex > 0) setPageIndex(0);
        }}
      />
      <TextInput
        type="search"
        aria-label="Find a site"
        placeholder="Find a site"
        leftSection={<Icon path={mdiMagnify} />}
        flex="1 1 11rem"
        w="11rem"
        value={search}
        onChange={(event) => {
          setSearch(event.currentTarget.value);
          if (pageIndex > 0) setPageIndex(0);
        }}
      />
    </>
  );

  return (
    <SectionCard
      title="By site and area"
      description="Lowest average first"
      actions={hasControls && controls}
    >
      {visibleSites.length > 0 ? (
        <SitesTable sites={visibleSites} filters={filters} counts={counts} />
      ) : (
        <EmptyState icon={mdiMagnify} title="No site matches" />
      )}
      {isPaged && <Pager {...page.pagerProps} />}
    </SectionCard>
  );
}
