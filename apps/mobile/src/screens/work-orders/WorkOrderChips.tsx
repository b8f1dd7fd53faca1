import {
  isLateCompletion,
  isUnseen,
  needsReassignment,
  type Priority,
  type WorkOrderStatus,
} from '@tallywalk/core';
import { Chip, ChipRow, SyncStateChip } from '../../components';
import { useI18n, useRecordSyncState, useSetup } from '../../hooks';
import type { LocalWorkOrder } from '../../store/workOrdersState';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<WorkOrderStatus, Tone> = {
  open: 'primary',
  in_progress: 'primary',
  completed: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

const PRIORITY_TONES: Record<Priority, Tone> = {
  low: 'neutral',
  normal: 'neutral',
  high: 'warning',
  urgent: 'error',
};

interface WorkOrderChipsProps {
  workOrder: LocalWorkOrder;
  /** Adds how long an order that was completed on time took. */
  showsDuration?: boolean;
}

export function WorkOrderChips({ workOrder, showsDuration = false }: WorkOrderChipsProps) {
  const { t, formatDuration } = useI18n();
  const { status, priority, escalationLevel, createdAt, completedAt } = workOrder;
  const isLate = isLateCompletion(workOrder);
  const syncState = useRecordSyncState(workOrder.id);
  const isAssigneeInactive = useSetup((state) => needsReassignment(workOrder, state.userById));
  return (
    <ChipRow>
      {!(isLate && status === 'completed') && (
        <Chip label={t(`common.workOrders.statuses.${status}`)} tone={STATUS_TONES[status]} />
      )}
      {isLate && (
        <Chip
          label={t('common.serviceLevels.completedLate')}
          tone="warning"
          icon="clock-alert-outline"
        />
      )}
      {showsDuration && completedAt !== null && !isLate && (
        <Chip
          label={t('phone.workOrders.onTime', {
            duration: formatDuration(Date.parse(completedAt) - Date.parse(createdAt)),
          })}
          tone="success"
        />
      )}
      <Chip label={t(`common.workOrders.priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />
      {escalationLevel > 0 && (
        <Chip
          label={t('phone.workOrders.escalationLevel', { level: escalationLevel })}
          tone="warning"
          icon="arrow-up-bold"
        />
      )}
      {isAssigneeInactive && (
        <Chip
          label={t('common.workOrders.needsReassigning')}
          tone="error"
          icon="account-off-outline"
        />
      )}
      {isUnseen(workOrder) && !workOrder.isUnsent && (
        <Chip label={t('common.workOrders.unseen')} tone="neutral" icon="eye-off-outline" />
      )}
      {syncState !== 'sent' && <SyncStateChip state={syncState} />}
    </ChipRow>
  );
}
