import { Text } from '@mantine/core';
import { mdiCalendarSearchOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { createInspectorsQuery } from '../../api/reports';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PrintButton } from '../../components/PrintButton';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { FilterBar } from '../../filters/FilterBar';
import { parseReportFilters } from '../../filters/inspectionFilters';
import { RangeControl } from '../../filters/RangeControl';
import { addDefaultRange, resolveDateRange } from '../../filters/rangeFilter';
import { useLocationSelects } from '../../filters/useLocationSelects';
import { useUrlFilters } from '../../filters/useUrlFilters';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { useOwnSites } from '../../hooks/useOwnSites';
import { InspectorsCard } from './InspectorsCard';

export function TeamPage() {
  const { t, formatDateRange, formatTimeZone } = useI18n();
  const { organisation, templates } = useSetupData();
  const sites = useOwnSites();
  const { filters: urlFilters, hasFilters, updateFilters } = useUrlFilters(parseReportFilters);
  const filters = addDefaultRange(urlFilters);
  const range = resolveDateRange(filters, useNowMs(), organisation.timeZone);
  const locationSelects = useLocationSelects(sites, filters);
  const { clientName, siteId, templateId } = filters;
  const query = { ...range, clientName, siteId, templateId };
  const reportQuery = useQuery(createInspectorsQuery(query));

  return (
    <>
      <PageHeader
        title={t('console.navigation.team')}
        subtitle={`${formatDateRange(range)} · ${formatTimeZone()}`}
        actions={
          <PrintButton
            loadData={() => reportQuery.refetch({ throwOnError: true })}
            isDisabled={reportQuery.isPending || reportQuery.isPlaceholderData}
          />
        }
      />
      <FilterBar
        filters={filters}
        hasFilters={hasFilters}
        updateFilters={updateFilters}
        selects={[
          ...locationSelects,
          {
            name: 'templateId',
            label: t('console.fields.template'),
            placeholder: t('console.filters.allTemplates'),
            options: templates,
          },
        ]}
      >
        <RangeControl value={filters} initialCustomRange={range} onChange={updateFilters} />
      </FilterBar>
      <QueryContent query={reportQuery}>
        {({ inspectors }) =>
          inspectors.length === 0 ? (
            <SectionCard>
              <EmptyState
                icon={mdiCalendarSearchOutline}
                title={t('console.reports.empty.title')}
                description={t('console.reports.empty.description')}
              />
            </SectionCard>
          ) : (
            <>
              <InspectorsCard
                key={JSON.stringify(query)}
                inspectors={inspectors}
                filters={filters}
              />
              <Text size="sm" c="dimmed">
                {t('console.team.definition')}
              </Text>
            </>
          )
        }
      </QueryContent>
    </>
  );
}
