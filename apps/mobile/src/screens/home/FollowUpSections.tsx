import { useCurrentTime, useI18n, useWorkOrders } from '../../hooks';
import type { LocalWorkOrder } from '../../store/workOrdersState';
import { WorkOrderRow } from '../work-orders/WorkOrderRow';
import { HomeSection } from './HomeSection';

const renderRow = (order: LocalWorkOrder) => <WorkOrderRow key={order.id} workOrder={order} />;

/** Other people's work that needs the user: overdue orders, and completed ones to close. */
export function FollowUpSections() {
  const { t } = useI18n();
  const { nowMs } = useCurrentTime();
  const overdueOrders = useWorkOrders((state) => state.getOverdueAtMySites)(nowMs);
  const ordersToClose = useWorkOrders((state) => state.ordersToClose);
  return (
    <>
      <HomeSection
        title={t('phone.workOrders.overdueAtSites', { orderCount: overdueOrders.length })}
        entries={overdueOrders}
        renderRow={renderRow}
      />
      <HomeSection
        title={t('phone.workOrders.waitingToClose', { orderCount: ordersToClose.length })}
        entries={ordersToClose}
        renderRow={renderRow}
      />
    </>
  );
}
