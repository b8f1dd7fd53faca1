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
import { FilterBar } from '../../filters/FilterBar';
import { RangeControl } from '../../filters/RangeControl';
import { addDefaultRange, resolveDateRange } from '../../filters/rangeFilter';
import { useLocationSelects } from '../../filters/useLocationSelects';
import { useUrlFilters } from '../../filters/useUrlFilters';
import { useDownload } from '../../hooks/useDownload';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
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
  const { t, formatDateRange, formatTimeZone } = useI18n();
  const { organisation, schedules, templates } = useSetupData();
  const sites = useOwnSites();
  const canManageSchedules = usePermission('manageSchedules');
  const download = useDownload();
  const { filters: urlFilters, hasFilters, updateFilters } = useUrlFilters(parseCoverageFilters);
  const filters = addDefaultRange(urlFilters);
  const locationSelects = useLocationSelects(sites, filters);
  const { days, ...recordFilters } = filters;
  const range = resolveDateRange(filters, useNowMs(), organisation.timeZone);
  const query = { ...recordFilters, ...range };
  const coverageQuery = useQuery(createCoverageQuery(query));
  const previousQuery = useQuery(createCoverageQuery({ ...query, ...getPreviousDateRange(range) }));
  const { data } = coverageQuery;
  useReferencedRecords(data ? [...data.schedules, ...data.sites] : []);

  if (sites.length === 0) return <NoSitesPage pageTitle={t('console.navigation.coverage')} />;
  const emptyKind = schedules.length > 0 ? 'noMatches' : 'noSchedules';
  return (
    <>
      <PageHeader
        title={t('console.navigation.coverage')}
        subtitle={`${formatDateRange(range)} · ${formatTimeZone()}`}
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
      <FilterBar
        filters={filters}
        hasFilters={hasFilters}
        updateFilters={updateFilters}
        selects={[
          ...locationSelects,
          {
            name: 'scheduleId',
            label: t('console.schedules.schedule'),
            placeholder: t('console.coverage.allSchedules'),
            options: schedules,
          },
          {
            name: 'templateId',
            label: t('console.fields.template'),
            placeholder: t('console.filters.allTemplates'),
            // Only a link from Reports sets this filter.
            options: filters.templateId ? templates : undefined,
          },
        ]}
      >
        <RangeControl value={filters} initialCustomRange={range} onChange={updateFilters} />
      </FilterBar>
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
