import { Group } from '@mantine/core';
import { mdiAccountOffOutline, mdiArrowUpBoldOutline } from '@mdi/js';
import {
  isActiveStatus,
  needsReassignment,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrderStatus,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { StatusChip, type Tone } from '../../components/StatusChip';

const TONE_BY_STATUS: Record<WorkOrderStatus, Tone> = {
  open: 'info',
  in_progress: 'info',
  completed: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function WorkOrderChips({ order }: { order: WorkOrderSummary }) {
  const { userById } = useSetupData();
  const { status, escalationLevel } = order;
  return (
    <Group gap={6}>
      <StatusChip tone={TONE_BY_STATUS[status]}>{WORK_ORDER_STATUS_LABELS[status]}</StatusChip>
      {isActiveStatus(status) && escalationLevel > 0 && (
        <StatusChip tone="warning" icon={mdiArrowUpBoldOutline}>
          Level {escalationLevel}
        </StatusChip>
      )}
      {needsReassignment(order, userById) && (
        <StatusChip tone="error" icon={mdiAccountOffOutline}>
          Needs reassigning
        </StatusChip>
      )}
    </Group>
  );
}
