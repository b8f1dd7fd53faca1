import { Text } from '@mantine/core';
import { mdiCalendarSearchOutline } from '@mdi/js';
import type { OnTimeReport } from '@tallywalk/core';
import { buildUrl } from '../../api/client';
import { usePermission } from '../../api/session';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PrintButton } from '../../components/PrintButton';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { parseReportFilters, type ReportFilters } from '../../filters/inspectionFilters';
import { ReportFilterBar } from '../../filters/ReportFilterBar';
import { useReportFilters } from '../../filters/useReportFilters';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { KeyMetric, KeyMetricGrid } from '../reports/KeyMetric';
import { formatMedianTime } from './formatMedianTime';
import { LateOrdersCard } from './LateOrdersCard';
import { OnTimeCard } from './OnTimeCard';
import { OnTimeMetric } from './OnTimeMetric';
import { getOnTimeUrl, useOnTimeReport } from './useOnTimeReport';

function OnTimeMetricCards({ report, filters }: { report: OnTimeReport; filters: ReportFilters }) {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const { getSiteName, getUserName } = useNames();
  const { sites, priorities, assignees } = report;
  useReferencedRecords([...sites, ...assignees]);
  return (
    <>
      <KeyMetricGrid>
        <OnTimeMetric metrics={report} />
        <KeyMetric
          label={t('console.onTime.reopened')}
          value={formatNumber(report.reopenedCount)}
          caption={t('console.onTime.reopenedCaption')}
        />
        <KeyMetric
          label={t('console.onTime.median')}
          value={formatMedianTime(report, i18n)}
          caption={t('console.onTime.medianCaption')}
        />
      </KeyMetricGrid>
      <Text size="sm" c="dimmed">
        {t('console.onTime.definition')}
      </Text>
      <OnTimeCard
        title={t('console.onTime.bySite')}
        nameHeader={t('common.workOrders.fields.site')}
        rows={sites.map(({ siteId, ...metrics }) => ({
          ...metrics,
          id: siteId,
          name: getSiteName(siteId),
          url: filters.siteId ? undefined : getOnTimeUrl({ ...filters, siteId }),
        }))}
      />
      <OnTimeCard
        title={t('console.onTime.byPriority')}
        nameHeader={t('common.workOrders.fields.priority')}
        rows={priorities.map(({ priority, ...metrics }) => ({
          ...metrics,
          id: priority,
          name: t(`common.workOrders.priorities.${priority}`),
        }))}
      />
      {assignees.length > 0 && (
        <OnTimeCard
          title={t('console.onTime.byAssignee')}
          nameHeader={t('common.workOrders.fields.assignee')}
          rows={assignees.map(({ assigneeId, ...metrics }) => ({
            ...metrics,
            id: assigneeId,
            name: getUserName(assigneeId),
          }))}
        />
      )}
    </>
  );
}

export function OnTimePage() {
  const { t } = useI18n();
  const showsWorkOrders = usePermission('manageAllWorkOrders');
  const { filters, urlFilters, rangeText, filterBarProps } = useReportFilters(parseReportFilters);
  const { query, reportQuery } = useOnTimeReport(filters);

  return (
    <>
      <PageHeader
        title={t('console.onTime.title')}
        subtitle={rangeText}
        backLink={{ to: buildUrl('/reports', urlFilters), label: t('console.navigation.reports') }}
        actions={
          <PrintButton
            loadData={() => reportQuery.refetch({ throwOnError: true })}
            isDisabled={reportQuery.isPending || reportQuery.isPlaceholderData}
          />
        }
      />
      <ReportFilterBar {...filterBarProps} />
      <QueryContent query={reportQuery}>
        {(report) =>
          report.onTimePercent === null && report.reopenedCount === 0 ? (
            <SectionCard>
              <EmptyState
                icon={mdiCalendarSearchOutline}
                title={t('console.onTime.empty.title')}
                description={t('console.onTime.empty.description')}
              />
            </SectionCard>
          ) : (
            <>
              <OnTimeMetricCards key={JSON.stringify(query)} report={report} filters={filters} />
              {showsWorkOrders && report.lateCount > 0 && <LateOrdersCard query={query} />}
            </>
          )
        }
      </QueryContent>
    </>
  );
}
