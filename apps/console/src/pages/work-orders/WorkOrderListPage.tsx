import { mdiWrenchOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import {
  createWorkOrderCountsQuery,
  createWorkOrderListQuery,
  fetchWorkOrders,
} from '../../api/workOrders';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { Pager } from '../../components/Pager';
import { PrintableList } from '../../components/PrintableList';
import { PrintButton } from '../../components/PrintButton';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { useUrlFilters } from '../../filters/useUrlFilters';
import { parseWorkOrderFilters } from '../../filters/workOrderFilters';
import { useCursorPaging } from '../../hooks/useCursorPaging';
import { useI18n } from '../../hooks/useI18n';
import { usePrintedRows } from '../../hooks/usePrintedRows';
import { ReassignmentNotice } from './ReassignmentNotice';
import { WorkOrderFilterBar } from './WorkOrderFilterBar';
import { WorkOrderTable } from './WorkOrderTable';

export function WorkOrderListPage() {
  const { t, formatTimeZone } = useI18n();
  const urlFilters = useUrlFilters(parseWorkOrderFilters);
  const { cursor, getPagerProps } = useCursorPaging();

  const { filters, hasFilters, updateFilters } = urlFilters;
  const { siteId, assigneeId } = filters;
  const status = filters.status === 'all' ? undefined : (filters.status ?? 'active');
  const listQuery = useQuery(createWorkOrderListQuery({ ...filters, status, cursor }));
  const counts = useQuery(createWorkOrderCountsQuery({ siteId, assigneeId })).data;
  const { printedRows, printButtonProps } = usePrintedRows(listQuery, async (page) => {
    const { workOrders, nextCursor } = await fetchWorkOrders({ ...filters, status, ...page });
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
          </>
        }
        actions={<PrintButton {...printButtonProps} />}
      />
      <WorkOrderFilterBar {...urlFilters} />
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
        <QueryContent query={listQuery}>
          {({ workOrders, nextCursor }) => (
            <PrintableList
              rowKind="workOrder"
              printedRows={printedRows}
              renderRows={(rows) => <WorkOrderTable workOrders={rows} />}
            >
              {workOrders.length > 0 ? (
                <WorkOrderTable workOrders={workOrders} />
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
