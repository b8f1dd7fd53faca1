import { Checkbox, Text } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { createSearch, type WorkOrderCountsReply } from '@tallywalk/core';
import { useState } from 'react';
import type { LoadedReport } from '../../api/reports';
import { EmptyState } from '../../components/EmptyState';
import { useI18n } from '../../hooks/useI18n';
import { usePage } from '../../hooks/usePage';
import { Pager } from '../../components/Pager';
import { SearchInput } from '../../components/SearchInput';
import { SectionCard } from '../../components/SectionCard';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useIsPrinting } from '../../hooks/useIsPrinting';
import { SitesTable } from './SitesTable';

const PAGE_SIZE = 12;
const INITIAL_VIEW = { search: '', isUninspectedOnly: false, pageIndex: 0 };

interface SitesCardProps {
  report: LoadedReport;
  filters: ReportFilters;
  counts: WorkOrderCountsReply | undefined;
}

export function SitesCard({ report, filters, counts }: SitesCardProps) {
  const { t } = useI18n();
  const { sites } = report;
  const isPrinting = useIsPrinting();
  const [savedView, saveView] = useHistoryState('sitesView', INITIAL_VIEW);
  // History state updates asynchronously, so the inputs are controlled by a local copy.
  const [view, setView] = useState(savedView);
  const { search, isUninspectedOnly } = view;

  function updateView(changes: Partial<typeof view>) {
    const nextView = { ...view, pageIndex: 0, ...changes };
    setView(nextView);
    saveView(nextView);
  }

  const hasControls = sites.length > PAGE_SIZE;
  const uninspectedSites = sites.filter((site) => site.inspectionCount === 0);
  const searchSites = createSearch(
    isUninspectedOnly ? uninspectedSites : sites,
    (site) => site.name,
  );
  const matchingSites = searchSites(search);
  const page = usePage(matchingSites, PAGE_SIZE, view.pageIndex, (pageIndex) =>
    updateView({ pageIndex }),
  );
  const isPaged = hasControls && !isPrinting;
  const visibleSites = isPaged ? page.rows : sites;

  const controls = (
    <>
      <Checkbox
        label={t('console.reports.sites.uninspectedOnly', { count: uninspectedSites.length })}
        mr="xs"
        checked={isUninspectedOnly}
        onChange={(event) => updateView({ isUninspectedOnly: event.currentTarget.checked })}
      />
      <SearchInput
        label={t('console.reports.sites.search')}
        flex="1 1 11rem"
        w="11rem"
        value={search}
        onChange={(text) => updateView({ search: text })}
      />
    </>
  );

  return (
    <SectionCard
      title={t('console.reports.sites.title')}
      description={
        report.hasGroups
          ? t('console.reports.sites.groupedDescription')
          : t('console.reports.sites.description')
      }
      actions={hasControls && controls}
    >
      {report.isAbridged && (
        <Text size="sm" c="dimmed" data-print="only">
          {t('console.printing.noAreas')}
        </Text>
      )}
      {visibleSites.length > 0 ? (
        <SitesTable report={report} sites={visibleSites} filters={filters} counts={counts} />
      ) : (
        <EmptyState icon={mdiMagnify} title={t('console.reports.sites.noMatches')} />
      )}
      {isPaged && <Pager {...page.pagerProps} />}
    </SectionCard>
  );
}
