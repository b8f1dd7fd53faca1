import { Button } from '@mantine/core';
import { mdiPlus, mdiWrenchOutline } from '@mdi/js';
import type { WorkOrderFilter } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  createWorkOrderCountsQuery,
  createWorkOrderListQuery,
  fetchWorkOrders,
} from '../../api/workOrders';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { Pager } from '../../components/Pager';
import { PrintableList } from '../../components/PrintableList';
import { PrintButton } from '../../components/PrintButton';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { resolveDateRange } from '../../filters/rangeFilter';
import { useUrlFilters } from '../../filters/useUrlFilters';
import { getStatusView, parseWorkOrderFilters } from '../../filters/workOrderFilters';
import { useCursorPaging } from '../../hooks/useCursorPaging';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { usePrintedRows } from '../../hooks/usePrintedRows';
import { getOnTimeUrl } from '../on-time/useOnTimeReport';
import { UnescalatedSitesNotice } from '../setup/escalation-rules/UnescalatedSitesNotice';
import { BulkActionBar, useOrderSelection } from './BulkActionBar';
import { NewWorkOrderDialog } from './NewWorkOrderDialog';
import { ReassignmentNotice } from './ReassignmentNotice';
import { WorkOrderExportMenu } from './WorkOrderExportMenu';
import { WorkOrderFilterBar } from './WorkOrderFilterBar';
import { WorkOrderTable } from './WorkOrderTable';

export function WorkOrderListPage() {
  const { t, timeZone, formatTimeZone } = useI18n();
  const [isCreating, setIsCreating] = useState(false);
  const urlFilters = useUrlFilters(parseWorkOrderFilters);
  const { cursor, getPagerProps } = useCursorPaging();

  const { filters, hasFilters, updateFilters } = urlFilters;
  const { clientName, siteId, assigneeId } = filters;
  const { days, ...urlFields } = filters;
  const status = getStatusView(filters);
  const range = resolveDateRange(filters, useNowMs(), timeZone);
  const filter: WorkOrderFilter = {
    ...urlFields,
    ...(days && range),
    status: status === 'all' ? undefined : status,
    sort: status === 'active' ? 'due' : 'created',
  };
  const listQuery = useQuery(createWorkOrderListQuery({ ...filter, cursor }));
  const selection = useOrderSelection(listQuery.data?.workOrders ?? []);
  const counts = useQuery(createWorkOrderCountsQuery({ clientName, siteId, assigneeId })).data;
  const { printedRows, printButtonProps } = usePrintedRows(listQuery, async (page) => {
    const { workOrders, nextCursor } = await fetchWorkOrders({ ...filter, ...page });
    return { rows: workOrders, nextCursor };
  });

  return (
    <>
      <PageHeader
        title={t('common.workOrders.listTitle')}
        subtitle={
          <>
            {/* The counts ignore some filters, so a printout states its own row count. */}
            {counts && <span data-print="hidden">{t('console.workOrders.counts', counts)} · </span>}
            {formatTimeZone()}
            <span data-print="hidden">
              {' · '}
              <TextLink to={getOnTimeUrl({ clientName, siteId })} underline="always">
                {t('console.onTime.link')}
              </TextLink>
            </span>
          </>
        }
        actions={
          <>
            <WorkOrderExportMenu filter={filter} />
            <PrintButton {...printButtonProps} />
            <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setIsCreating(true)}>
              {t('console.newWorkOrder.title')}
            </Button>
          </>
        }
      />
      {isCreating && (
        <NewWorkOrderDialog defaults={{ siteId }} onClose={() => setIsCreating(false)} />
      )}
      <UnescalatedSitesNotice />
      <WorkOrderFilterBar {...urlFilters} range={range} />
      {counts && (
        <ReassignmentNotice
          orderCount={counts.inactiveAssigneeCount}
          isFiltered={filters.inactiveAssignee === true}
          onFilterChange={(isFiltered) =>
            updateFilters({ inactiveAssignee: isFiltered || undefined })
          }
        />
      )}
      <SectionCard>
        <BulkActionBar selection={selection} />
        <QueryContent query={listQuery}>
          {({ workOrders, nextCursor }) => (
            <PrintableList
              rowKind="workOrder"
              printedRows={printedRows}
              renderRows={(rows) => <WorkOrderTable workOrders={rows} />}
            >
              {workOrders.length > 0 ? (
                <WorkOrderTable workOrders={workOrders} selection={selection} />
              ) : (
                <EmptyState
                  icon={mdiWrenchOutline}
                  title={
                    hasFilters
                      ? t('console.workOrders.noMatches.title')
                      : t('console.workOrders.empty.title')
                  }
                  description={
                    hasFilters
                      ? t('console.workOrders.noMatches.description')
                      : t('console.workOrders.empty.description')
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
