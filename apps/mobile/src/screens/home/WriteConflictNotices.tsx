import { describeIgnoredTransition, getWorkOrderLabel } from '@tallywalk/core';
import { Button, Notice } from '../../components';
import { useI18n, useWorkOrders } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

const MAX_NOTICE_COUNT = 3;

export function WriteConflictNotices() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const conflicts = useWorkOrders((state) => state.writeConflicts);
  const workOrderById = useWorkOrders((state) => state.workOrderById);
  const dismissConflict = useWorkOrders((state) => state.dismissWriteConflict);

  return conflicts.slice(0, MAX_NOTICE_COUNT).map((conflict) => {
    const { workOrderId, ignoredEvent } = conflict;
    const order = workOrderById.get(workOrderId);
    const title = order ? getWorkOrderLabel(order) : conflict.title;
    const label = ignoredEvent
      ? t('phone.workOrders.conflict.open')
      : t('phone.workOrders.conflict.dismiss');
    return (
      <Notice
        key={workOrderId}
        tone="warning"
        icon="alert-circle-outline"
        title={t('phone.workOrders.conflict.title', { title })}
        message={
          ignoredEvent
            ? describeIgnoredTransition(ignoredEvent, t)
            : t('phone.workOrders.conflict.reassigned')
        }
      >
        <Button
          variant="inline"
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          trailingIcon={ignoredEvent ? 'chevron-right' : undefined}
          onPress={() => {
            dismissConflict(workOrderId);
            if (ignoredEvent) navigation.navigate('WorkOrderDetail', { workOrderId });
          }}
        />
      </Notice>
    );
  });
}
