import { Button, Stack } from '@mantine/core';
import { mdiCalendarCheckOutline, mdiCalendarEdit, mdiDownload } from '@mdi/js';
import { type Coverage, type CoverageQuery, getPreviousDateRange } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { useSetupData } from '../../api/bootstrap';
import { buildUrl } from '../../api/client';
import { createCoverageQuery } from '../../api/coverage';
import { usePermission } from '../../api/session';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { Pager } from '../../components/Pager';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { parseCoverageFilters } from '../../filters/coverageFilters';
import { ReportFilterBar } from '../../filters/ReportFilterBar';
import { useReportFilters } from '../../filters/useReportFilters';
import { useDownload } from '../../hooks/useDownload';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useOwnSites } from '../../hooks/useOwnSites';
import { usePage } from '../../hooks/usePage';
import { NoSitesPage } from '../reports/NoSitesPage';
import { CoverageKeyMetrics } from './CoverageKeyMetrics';
import { ExcusalsCard } from './ExcusalsCard';
import { ScheduleGridCard } from './ScheduleGridCard';
import { SiteCoverageCard } from './SiteCoverageCard';

// Each schedule shown makes one call for its grid.
const PAGE_SIZE = 5;

function ScheduleGrids({
  schedules,
  query,
}: Pick<Coverage, 'schedules'> & { query: CoverageQuery }) {
  const page = usePage(schedules, PAGE_SIZE, ...useHistoryState('schedulePageIndex', 0));
  return (
    <div>
      <Stack>
        {page.rows.map((entry) => (
          <ScheduleGridCard
            key={JSON.stringify([entry.scheduleId, query])}
            coverage={entry}
            query={query}
            isOnlyGrid={schedules.length === 1}
          />
        ))}
      </Stack>
      <Pager {...page.pagerProps} unit="schedules" />
    </div>
  );
}

export function CoveragePage() {
  const { t } = useI18n();
  const { schedules } = useSetupData();
  const sites = useOwnSites();
  const canManageSchedules = usePermission('manageSchedules');
  const download = useDownload();
  const { filters, query, rangeText, filterBarProps } = useReportFilters(parseCoverageFilters);
  const coverageQuery = useQuery(createCoverageQuery(query));
  const previousQuery = useQuery(createCoverageQuery({ ...query, ...getPreviousDateRange(query) }));
  const { data } = coverageQuery;
  useReferencedRecords(data ? [...data.schedules, ...data.sites] : []);

  if (sites.length === 0) return <NoSitesPage pageTitle={t('console.navigation.coverage')} />;
  const emptyKind = schedules.length > 0 ? 'noMatches' : 'noSchedules';
  return (
    <>
      <PageHeader
        title={t('console.navigation.coverage')}
        subtitle={rangeText}
        actions={
          <>
            {canManageSchedules && (
              <Button
                component={Link}
                to="/schedules"
                variant="outline"
                leftSection={<Icon path={mdiCalendarEdit} />}
              >
                {t('console.navigation.schedules')}
              </Button>
            )}
            <Button
              variant="outline"
              leftSection={<Icon path={mdiDownload} />}
              disabled={!data?.schedules.length}
              loading={download.isPending}
              onClick={() => download.mutate(buildUrl('/reports/coverage/export', query))}
            >
              {t('console.coverage.export')}
            </Button>
          </>
        }
      />
      <ReportFilterBar
        {...filterBarProps}
        showsSchedules
        // Only a link from Reports sets this filter.
        showsTemplates={!!filters.templateId}
      />
      <QueryContent query={coverageQuery}>
        {(coverage) =>
          coverage.schedules.length > 0 ? (
            <>
              <CoverageKeyMetrics
                coverage={coverage}
                previous={previousQuery.isPlaceholderData ? undefined : previousQuery.data}
              />
              {coverage.sites.length > 1 && (
                <SiteCoverageCard sites={coverage.sites} filters={filters} />
              )}
              <ScheduleGrids schedules={coverage.schedules} query={coverage.query} />
              {coverage.excusals.length > 0 && <ExcusalsCard excusals={coverage.excusals} />}
            </>
          ) : (
            <SectionCard>
              <EmptyState
                icon={mdiCalendarCheckOutline}
                title={t(`console.coverage.${emptyKind}.title`)}
                description={t(`console.coverage.${emptyKind}.description`)}
              />
            </SectionCard>
          )
        }
      </QueryContent>
    </>
  );
}
