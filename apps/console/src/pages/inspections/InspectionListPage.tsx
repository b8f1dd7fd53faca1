import { mdiClipboardCheckOutline } from '@mdi/js';
import { isStaff } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { AreaDataContext } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { createInspectionListQuery, fetchInspections } from '../../api/inspections';
import { useCurrentUser } from '../../api/session';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { Pager } from '../../components/Pager';
import { PrintableList } from '../../components/PrintableList';
import { PrintButton } from '../../components/PrintButton';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { parseInspectionFilters } from '../../filters/inspectionFilters';
import { resolveDateRange } from '../../filters/rangeFilter';
import { useUrlFilters } from '../../filters/useUrlFilters';
import { useCursorPaging } from '../../hooks/useCursorPaging';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { useOwnSites } from '../../hooks/useOwnSites';
import { usePrintedRows } from '../../hooks/usePrintedRows';
import { NoSitesPage } from '../reports/NoSitesPage';
import { ExportMenu } from './ExportMenu';
import { InspectionFilterBar } from './InspectionFilterBar';
import { InspectionTable } from './InspectionTable';
import { ReadingsCard } from './ReadingsCard';

/** The readings call needs a range, also while the list has none. */
const ALL_DATES = { from: '1970-01-01', to: '2999-12-31' };

export function InspectionListPage() {
  const { t, formatDateRange, formatTimeZone } = useI18n();
  const { timeZone } = useSetupData().organisation;
  const { role, hasAllSites } = useCurrentUser();
  const sites = useOwnSites();
  const areaData = use(AreaDataContext);
  const urlFilters = useUrlFilters((parameters, setupData) =>
    parseInspectionFilters(parameters, setupData, areaData),
  );
  const { cursor, getPagerProps } = useCursorPaging();

  const { days, ...otherFilters } = urlFilters.filters;
  const range = resolveDateRange(urlFilters.filters, useNowMs(), timeZone);
  const filter = days ? { ...otherFilters, ...range } : otherFilters;
  const { areaId, templateId } = filter;
  const listQuery = useQuery(createInspectionListQuery({ ...filter, cursor }));
  const { printedRows, printButtonProps } = usePrintedRows(listQuery, async (page) => {
    const { inspections, nextCursor } = await fetchInspections({ ...filter, ...page });
    return { rows: inspections, nextCursor };
  });
  const emptyDescription = isStaff(role)
    ? t('console.inspections.empty.description')
    : t('console.siteAccess.noClientInspections');

  if (!hasAllSites && sites.length === 0) {
    return <NoSitesPage pageTitle={t('console.navigation.inspections')} />;
  }
  return (
    <>
      <PageHeader
        title={t('console.navigation.inspections')}
        subtitle={`${filter.from ? formatDateRange(range) : t('console.content.newestFirst')} · ${formatTimeZone()}`}
        actions={
          <>
            <ExportMenu filter={filter} />
            <PrintButton {...printButtonProps} />
          </>
        }
      />
      <InspectionFilterBar {...urlFilters} range={range} />
      {areaId && (
        <ReadingsCard
          key={areaId}
          query={{ ...(filter.from ? range : ALL_DATES), areaId, templateId }}
        />
      )}
      <SectionCard>
        <QueryContent query={listQuery}>
          {({ inspections, nextCursor }) => (
            <PrintableList
              rowKind="inspection"
              printedRows={printedRows}
              renderRows={(rows) => <InspectionTable inspections={rows} />}
            >
              {inspections.length > 0 ? (
                <InspectionTable inspections={inspections} />
              ) : (
                <EmptyState
                  icon={mdiClipboardCheckOutline}
                  title={
                    urlFilters.hasFilters
                      ? t('console.inspections.noMatches.title')
                      : t('console.inspections.empty.title')
                  }
                  description={
                    urlFilters.hasFilters
                      ? t('console.inspections.noMatches.description')
                      : emptyDescription
                  }
                />
              )}
              <Pager {...getPagerProps(nextCursor)} />
            </PrintableList>
          )}
        </QueryContent>
      </SectionCard>
    </>
  );
}
