import { describeIgnoredTransition } from '@tallywalk/core';
import { Button, Notice } from '../../components';
import { CONFLICT_STRINGS } from '../../constants/strings/writeConflicts';
import { useWorkOrders } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

const MAX_NOTICE_COUNT = 3;

export function WriteConflictNotices() {
  const navigation = useAppNavigation();
  const conflicts = useWorkOrders((state) => state.writeConflicts);
  const dismissConflict = useWorkOrders((state) => state.dismissWriteConflict);

  return conflicts.slice(0, MAX_NOTICE_COUNT).map(({ workOrderId, title, ignoredEvent }) => {
    const label = ignoredEvent ? CONFLICT_STRINGS.open : CONFLICT_STRINGS.dismiss;
    return (
      <Notice
        key={workOrderId}
        tone="warning"
        icon="alert-circle-outline"
        title={CONFLICT_STRINGS.formatTitle(title)}
        message={
          ignoredEvent ? describeIgnoredTransition(ignoredEvent) : CONFLICT_STRINGS.reassigned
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
