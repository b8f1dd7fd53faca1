import { Group, Text } from '@mantine/core';
import { mdiAlertCircle, mdiChevronDown, mdiChevronUp, mdiMinus } from '@mdi/js';
import {
  describeOverdue,
  formatRelativeTime,
  type Priority,
  PRIORITY_LABELS,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { Icon } from '../../components/Icon';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';
import { WorkOrderChips } from './WorkOrderChips';

const STYLE_BY_PRIORITY: Record<Priority, { icon: string; colour: string; fontWeight: number }> = {
  urgent: { icon: mdiAlertCircle, colour: 'red', fontWeight: 600 },
  high: { icon: mdiChevronUp, colour: 'orange', fontWeight: 600 },
  normal: { icon: mdiMinus, colour: 'dimmed', fontWeight: 400 },
  low: { icon: mdiChevronDown, colour: 'dimmed', fontWeight: 400 },
};

function renderPriority({ priority }: WorkOrderSummary) {
  const { icon, colour, fontWeight } = STYLE_BY_PRIORITY[priority];
  return (
    <Group gap={4} wrap="nowrap" c={colour} fw={fontWeight} w="max-content">
      <Icon path={icon} size={16} />
      {PRIORITY_LABELS[priority]}
    </Group>
  );
}

export function WorkOrderTable({ workOrders }: { workOrders: WorkOrderSummary[] }) {
  const { timeZone } = useSetupData().organisation;
  const { getLocationName, getUserName } = useNames();
  const nowMs = useNowMs();
  useReferencedRecords(workOrders);

  function renderDueTime(order: WorkOrderSummary) {
    return (
      <>
        {formatRelativeTime(order.dueAt, nowMs, timeZone)}
        <Text size="sm" c="red" fw={600}>
          {describeOverdue(order, nowMs)}
        </Text>
      </>
    );
  }

  const columns: Column<WorkOrderSummary>[] = [
    {
      header: 'Work order',
      renderCell: (order) => (
        <>
          <RowLink to={`/work-orders/${order.id}`}>{order.title}</RowLink>
          <CellDetail>{getLocationName(order)}</CellDetail>
          <CellDetail hiddenFrom="md">
            {getUserName(order.assigneeId)} · {renderDueTime(order)}
            <Group gap="xs" my={4}>
              <WorkOrderChips order={order} />
              {renderPriority(order)}
            </Group>
          </CellDetail>
        </>
      ),
    },
    {
      header: 'Assignee',
      visibleFrom: 'md',
      width: '16%',
      renderCell: (order) => getUserName(order.assigneeId),
    },
    { header: 'Priority', visibleFrom: 'md', width: '11%', renderCell: renderPriority },
    { header: 'Due', visibleFrom: 'md', width: '18%', renderCell: renderDueTime },
    {
      header: 'Status',
      visibleFrom: 'md',
      width: '18%',
      renderCell: (order) => <WorkOrderChips order={order} />,
    },
  ];
  return (
    <DataTable label="Work orders" columns={columns} rows={workOrders} getRowKey={({ id }) => id} />
  );
}
