import { describeIgnoredTransition, getWorkOrderLabel } from '@tallywalk/core';
import { Button, Notice } from '../../components';
import { useI18n, useInspections, useWorkOrders } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { WriteConflict } from '../../store/workOrdersState';

const MAX_NOTICE_COUNT = 3;

function WriteConflictNotice({ conflict }: { conflict: WriteConflict }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { workOrderId, ignoredEvent, findingInspectionId: inspectionId } = conflict;
  const workOrderById = useWorkOrders((state) => state.workOrderById);
  const dismissConflict = useWorkOrders((state) => state.dismissWriteConflict);
  const getInspection = useInspections((state) => state.getInspection);
  const order = workOrderById.get(workOrderId);
  const title = order ? getWorkOrderLabel(order) : conflict.title;

  function getLink() {
    if (ignoredEvent) {
      return {
        label: t('phone.workOrders.conflict.open'),
        openScreen: () => navigation.navigate('WorkOrderDetail', { workOrderId }),
      };
    }
    if (!inspectionId || !getInspection(inspectionId)) return undefined;
    return {
      label: t('phone.workOrders.conflict.openInspection'),
      openScreen: () => navigation.navigate('InspectionDetail', { inspectionId }),
    };
  }

  const link = getLink();
  const label = link?.label ?? t('phone.workOrders.conflict.dismiss');
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={t('phone.workOrders.conflict.title', { title })}
      message={
        ignoredEvent
          ? describeIgnoredTransition(ignoredEvent, t)
          : t(`phone.workOrders.conflict.${inspectionId ? 'unlinkedFinding' : 'reassigned'}`)
      }
    >
      <Button
        variant="inline"
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        trailingIcon={link && 'chevron-right'}
        onPress={() => {
          dismissConflict(workOrderId);
          link?.openScreen();
        }}
      />
    </Notice>
  );
}

export function WriteConflictNotices() {
  const conflicts = useWorkOrders((state) => state.writeConflicts);
  return conflicts
    .slice(0, MAX_NOTICE_COUNT)
    .map((conflict) => <WriteConflictNotice key={conflict.workOrderId} conflict={conflict} />);
}
