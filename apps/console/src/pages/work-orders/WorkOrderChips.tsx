import { Group } from '@mantine/core';
import { mdiArrowUpBoldOutline } from '@mdi/js';
import {
  isActiveStatus,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrderStatus,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { StatusChip, type Tone } from '../../components/StatusChip';

const TONE_BY_STATUS: Record<WorkOrderStatus, Tone> = {
  open: 'info',
  in_progress: 'info',
  completed: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function WorkOrderChips({ order }: { order: WorkOrderSummary }) {
  const { status, escalationLevel } = order;
  return (
    <Group gap={6}>
      <StatusChip tone={TONE_BY_STATUS[status]}>{WORK_ORDER_STATUS_LABELS[status]}</StatusChip>
      {isActiveStatus(status) && escalationLevel > 0 && (
        <StatusChip tone="warning" icon={mdiArrowUpBoldOutline}>
          Level {escalationLevel}
        </StatusChip>
      )}
    </Group>
  );
}
