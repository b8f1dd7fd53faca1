import { describeIgnoredTransition, findIgnoredTransition, type WorkOrder } from '@tallywalk/core';
import { Notice } from '../../components';
import { useI18n, useSetup } from '../../hooks';

export function IgnoredTransitionNotice({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useI18n();
  const userId = useSetup((state) => state.currentUser.id);
  const event = findIgnoredTransition(workOrder, userId);
  if (!event) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={t('phone.workOrders.conflict.lastChange')}
      message={describeIgnoredTransition(event, t)}
    />
  );
}
