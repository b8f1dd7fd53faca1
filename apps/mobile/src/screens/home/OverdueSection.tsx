import { useCurrentTime, useI18n, useWorkOrders } from '../../hooks';
import { WorkOrderRow } from '../work-orders/WorkOrderRow';
import { HomeSection } from './HomeSection';

/** Other people's overdue orders at a supervisor's sites. It starts short, so that Due stays in view. */
export function OverdueSection() {
  const { t } = useI18n();
  const { nowMs } = useCurrentTime();
  const overdueOrders = useWorkOrders((state) => state.getOverdueAtMySites)(nowMs);
  return (
    <HomeSection
      title={t('phone.workOrders.overdueAtSites', { orderCount: overdueOrders.length })}
      entries={overdueOrders}
      initialRowCount={2}
      renderRow={(order) => <WorkOrderRow key={order.id} workOrder={order} />}
    />
  );
}
