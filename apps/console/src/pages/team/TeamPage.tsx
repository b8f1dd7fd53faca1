import { Text } from '@mantine/core';
import { mdiCalendarSearchOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { createInspectorsQuery } from '../../api/reports';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PrintButton } from '../../components/PrintButton';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { parseReportFilters } from '../../filters/inspectionFilters';
import { ReportFilterBar } from '../../filters/ReportFilterBar';
import { useReportFilters } from '../../filters/useReportFilters';
import { useI18n } from '../../hooks/useI18n';
import { InspectorsCard } from './InspectorsCard';

export function TeamPage() {
  const { t } = useI18n();
  const { filters, query, rangeText, filterBarProps } = useReportFilters(parseReportFilters);
  const reportQuery = useQuery(createInspectorsQuery(query));

  return (
    <>
      <PageHeader
        title={t('console.navigation.team')}
        subtitle={rangeText}
        actions={
          <PrintButton
            loadData={() => reportQuery.refetch({ throwOnError: true })}
            isDisabled={reportQuery.isPending || reportQuery.isPlaceholderData}
          />
        }
      />
      <ReportFilterBar {...filterBarProps} showsTemplates />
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
