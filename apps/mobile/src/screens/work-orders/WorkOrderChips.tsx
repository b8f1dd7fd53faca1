import {
  needsReassignment,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
  type Priority,
  type WorkOrderStatus,
} from '@tallywalk/core';
import { Chip, ChipRow, SyncStateChip } from '../../components';
import { REASSIGNMENT_STRINGS } from '../../constants/strings/reassignment';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import { useRecordSyncState, useSetup } from '../../hooks';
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

export function WorkOrderChips({ workOrder }: { workOrder: LocalWorkOrder }) {
  const { status, priority, escalationLevel } = workOrder;
  const syncState = useRecordSyncState(workOrder.id);
  const isAssigneeInactive = useSetup((state) => needsReassignment(workOrder, state.userById));
  return (
    <ChipRow>
      <Chip label={WORK_ORDER_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      <Chip label={PRIORITY_LABELS[priority]} tone={PRIORITY_TONES[priority]} />
      {escalationLevel > 0 && (
        <Chip
          label={WORK_ORDER_STRINGS.formatEscalation(escalationLevel)}
          tone="warning"
          icon="arrow-up-bold"
        />
      )}
      {isAssigneeInactive && (
        <Chip
          label={REASSIGNMENT_STRINGS.needsReassigning}
          tone="error"
          icon="account-off-outline"
        />
      )}
      {syncState !== 'sent' && <SyncStateChip state={syncState} />}
    </ChipRow>
  );
}
