import { useDidUpdate } from '@mantine/hooks';
import { mdiCalendarSearchOutline } from '@mdi/js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createFailingItemsQuery, createReportQuery, type LoadedReport } from '../../api/reports';
import { usePermission } from '../../api/session';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { createWorkOrderCountsQuery } from '../../api/workOrders';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { SplitLayout } from '../../components/SplitLayout';
import { parseReportFilters } from '../../filters/inspectionFilters';
import { ReportFilterBar } from '../../filters/ReportFilterBar';
import { useReportFilters } from '../../filters/useReportFilters';
import { useI18n } from '../../hooks/useI18n';
import { useOwnSites } from '../../hooks/useOwnSites';
import { ExportMenu } from '../inspections/ExportMenu';
import { useOnTimeReport } from '../on-time/useOnTimeReport';
import { AreaRankingCards } from './AreaRankingCards';
import { FailingItemsCard } from './FailingItemsCard';
import { KeyMetrics } from './KeyMetrics';
import { NoSitesPage } from './NoSitesPage';
import { ReportPrintButton } from './ReportPrintButton';
import { ReviewButton } from './ReviewButton';
import { SetupChecklist } from './SetupChecklist';
import { SitesCard } from './SitesCard';
import { DecliningSitesCard } from './DecliningSitesCard';
import { TrendCard } from './TrendCard';
import { useReportCoverage } from './useReportCoverage';

/** A report of more areas loads a site's rows when it is opened, and all rows for a printout. */
const MAX_PRELOADED_AREA_COUNT = 500;

export function ReportsPage() {
  const { t } = useI18n();
  const sites = useOwnSites();
  const showsWorkOrders = usePermission('manageAllWorkOrders');
  const { filters, urlFilters, query, rangeText, filterBarProps } =
    useReportFilters(parseReportFilters);
  const { clientName, siteId } = filters;

  const reportQuery = useQuery({
    ...createReportQuery(query, MAX_PRELOADED_AREA_COUNT),
    placeholderData: keepPreviousData,
  });
  const [printedReport, setPrintedReport] = useState<LoadedReport>();
  useDidUpdate(() => setPrintedReport(undefined), [reportQuery.dataUpdatedAt]);
  const failingItemsQuery = useQuery(createFailingItemsQuery(query));
  const countsQuery = useQuery({
    ...createWorkOrderCountsQuery({ clientName, siteId }),
    enabled: showsWorkOrders,
  });
  const coverageQuery = useReportCoverage(filters);
  const onTimeQuery = useOnTimeReport(filters).reportQuery;
  const counts = countsQuery.data;
  const filterKey = JSON.stringify(filters);
  const isLoading = [reportQuery, failingItemsQuery, countsQuery, coverageQuery, onTimeQuery].some(
    (result) => result.isEnabled && (result.isPending || result.isPlaceholderData),
  );
  useReferencedRecords(reportQuery.data?.sites ?? []);

  if (sites.length === 0) return <NoSitesPage pageTitle={t('console.navigation.reports')} />;
  return (
    <>
      <PageHeader
        title={t('console.navigation.reports')}
        subtitle={rangeText}
        actions={
          <>
            <ExportMenu filter={query} />
            <ReportPrintButton
              report={isLoading ? undefined : reportQuery.data}
              onLoaded={setPrintedReport}
            />
            <ReviewButton filters={urlFilters} />
          </>
        }
      />
      <SetupChecklist reportedAreaCount={reportQuery.data?.areaCount} />
      <ReportFilterBar {...filterBarProps} showsTemplates />
      <QueryContent query={{ ...reportQuery, data: printedReport ?? reportQuery.data }}>
        {(report) => (
          <>
            <KeyMetrics report={report} filters={filters} countsQuery={countsQuery} />
            {report.inspectionCount > 0 ? (
              <>
                <SplitLayout isNarrowFirst>
                  <DecliningSitesCard
                    report={report}
                    query={report.query}
                    filters={filters}
                    counts={counts}
                  />
                  <TrendCard report={report} range={report.query} filters={filters} />
                </SplitLayout>
                <AreaRankingCards report={report} filters={filters} />
                <SplitLayout>
                  <SitesCard key={filterKey} report={report} filters={filters} counts={counts} />
                  <FailingItemsCard query={failingItemsQuery} filters={filters} />
                </SplitLayout>
              </>
            ) : (
              <>
                <SectionCard>
                  <EmptyState
                    icon={mdiCalendarSearchOutline}
                    title={t('console.reports.empty.title')}
                    description={t('console.reports.empty.description')}
                  />
                </SectionCard>
                <AreaRankingCards report={report} filters={filters} />
                {report.sites.length > 0 && (
                  <SitesCard key={filterKey} report={report} filters={filters} counts={counts} />
                )}
              </>
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}
