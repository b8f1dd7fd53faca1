import { Group } from '@mantine/core';
import {
  mdiAccountOffOutline,
  mdiArrowUpBoldOutline,
  mdiClockAlertOutline,
  mdiEyeOffOutline,
} from '@mdi/js';
import {
  isActiveStatus,
  isLateCompletion,
  isUnseen,
  needsReassignment,
  type WorkOrderStatus,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { StatusChip, type Tone } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';

const TONE_BY_STATUS: Record<WorkOrderStatus, Tone> = {
  open: 'info',
  in_progress: 'info',
  completed: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function WorkOrderChips({ order }: { order: WorkOrderSummary }) {
  const { t } = useI18n();
  const { userById } = useSetupData();
  const { status, escalationLevel } = order;
  const isLate = isLateCompletion(order);
  return (
    <Group gap={6}>
      {!(isLate && status === 'completed') && (
        <StatusChip tone={TONE_BY_STATUS[status]}>
          {t(`common.workOrders.statuses.${status}`)}
        </StatusChip>
      )}
      {isLate && (
        <StatusChip tone="warning" icon={mdiClockAlertOutline}>
          {t('common.serviceLevels.completedLate')}
        </StatusChip>
      )}
      {isActiveStatus(status) && escalationLevel > 0 && (
        <StatusChip tone="warning" icon={mdiArrowUpBoldOutline}>
          {t('console.workOrders.level', { level: escalationLevel })}
        </StatusChip>
      )}
      {needsReassignment(order, userById) && (
        <StatusChip tone="error" icon={mdiAccountOffOutline}>
          {t('common.workOrders.needsReassigning')}
        </StatusChip>
      )}
      {isUnseen(order) && (
        <StatusChip icon={mdiEyeOffOutline}>{t('common.workOrders.unseen')}</StatusChip>
      )}
    </Group>
  );
}
