import type { OnTimeQuery } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { createWorkOrderListQuery } from '../../api/workOrders';
import { Pager } from '../../components/Pager';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { useCursorPaging } from '../../hooks/useCursorPaging';
import { useI18n } from '../../hooks/useI18n';
import { WorkOrderTable } from '../work-orders/WorkOrderTable';

export function LateOrdersCard({ query }: { query: OnTimeQuery }) {
  const { t } = useI18n();
  const { cursor, getPagerProps } = useCursorPaging();
  const listQuery = useQuery(createWorkOrderListQuery({ ...query, late: true, cursor }));
  return (
    <div data-print="hidden">
      <SectionCard
        title={t('console.onTime.lateOrders.title')}
        description={t('console.onTime.lateOrders.description')}
      >
        <QueryContent query={listQuery}>
          {({ workOrders, nextCursor }) => (
            <div>
              <WorkOrderTable workOrders={workOrders} />
              <Pager {...getPagerProps(nextCursor)} />
            </div>
          )}
        </QueryContent>
      </SectionCard>
    </div>
  );
}
