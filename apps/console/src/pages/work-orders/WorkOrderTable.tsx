import { Checkbox, Group, Text } from '@mantine/core';
import { mdiAlertCircle, mdiChevronDown, mdiChevronUp, mdiMinus } from '@mdi/js';
import { getWorkOrderLabel, type Priority, type WorkOrderListEntry } from '@tallywalk/core';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { Icon } from '../../components/Icon';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';
import type { OrderSelection } from './BulkActionBar';
import { useLatenessText } from './useLatenessText';
import { WorkOrderChips } from './WorkOrderChips';

const STYLE_BY_PRIORITY: Record<Priority, { icon: string; colour: string; fontWeight: number }> = {
  urgent: { icon: mdiAlertCircle, colour: 'red', fontWeight: 600 },
  high: { icon: mdiChevronUp, colour: 'orange', fontWeight: 600 },
  normal: { icon: mdiMinus, colour: 'dimmed', fontWeight: 400 },
  low: { icon: mdiChevronDown, colour: 'dimmed', fontWeight: 400 },
};

function PriorityLabel({ priority }: { priority: Priority }) {
  const { t } = useI18n();
  const { icon, colour, fontWeight } = STYLE_BY_PRIORITY[priority];
  return (
    <Group gap={4} wrap="nowrap" c={colour} fw={fontWeight} w="max-content">
      <Icon path={icon} size={16} />
      {t(`common.workOrders.priorities.${priority}`)}
    </Group>
  );
}

function RowCheckbox({
  order,
  selection,
}: {
  order: WorkOrderListEntry;
  selection: OrderSelection;
}) {
  const { t } = useI18n();
  if (!selection.selectableOrders.includes(order)) return null;
  return (
    // The label is the target, and lies above the row's link.
    <Group
      component="label"
      pos="relative"
      w={44}
      h={44}
      m={-8}
      p={8}
      style={{ zIndex: 1 }}
      data-print="hidden"
    >
      <Checkbox
        aria-label={t('console.bulkOrders.select', { label: getWorkOrderLabel(order) })}
        checked={selection.selectedOrders.includes(order)}
        onChange={(event) => selection.setSelected([order], event.currentTarget.checked)}
      />
    </Group>
  );
}

interface WorkOrderTableProps {
  workOrders: WorkOrderListEntry[];
  selection?: OrderSelection;
}

export function WorkOrderTable({ workOrders, selection }: WorkOrderTableProps) {
  const { t, formatRelativeTime } = useI18n();
  const describeLateness = useLatenessText();
  const { getLocationName, getUserName } = useNames();
  const nowMs = useNowMs();
  useReferencedRecords(workOrders);

  function renderDueTime(order: WorkOrderListEntry) {
    return (
      <>
        {formatRelativeTime(order.dueAt, nowMs)}
        <Text size="sm" c="red" fw={600}>
          {describeLateness(order)}
        </Text>
      </>
    );
  }

  const columns: Column<WorkOrderListEntry>[] = [
    {
      header: t('common.workOrders.detailTitle'),
      renderCell: (order) => (
        <>
          <RowLink to={`/work-orders/${order.id}`}>{getWorkOrderLabel(order)}</RowLink>
          <CellDetail>{getLocationName(order.siteId, order.areaLabel)}</CellDetail>
          <CellDetail hiddenFrom="md">
            {getUserName(order.assigneeId)} · {renderDueTime(order)}
            <Group gap="xs" my={4}>
              <WorkOrderChips order={order} />
              <PriorityLabel priority={order.priority} />
            </Group>
          </CellDetail>
        </>
      ),
    },
    {
      header: t('common.workOrders.fields.assignee'),
      visibleFrom: 'md',
      width: '16%',
      renderCell: (order) => getUserName(order.assigneeId),
    },
    {
      header: t('common.workOrders.fields.priority'),
      visibleFrom: 'md',
      width: '11%',
      renderCell: (order) => <PriorityLabel priority={order.priority} />,
    },
    {
      header: t('common.workOrders.fields.due'),
      visibleFrom: 'md',
      width: '18%',
      renderCell: renderDueTime,
    },
    {
      header: t('common.workOrders.fields.status'),
      visibleFrom: 'md',
      width: '18%',
      renderCell: (order) => <WorkOrderChips order={order} />,
    },
  ];
  if (selection?.selectableOrders.length) {
    columns.unshift({
      header: t('console.bulkOrders.column'),
      isHeaderHidden: true,
      width: 40,
      renderCell: (order) => <RowCheckbox order={order} selection={selection} />,
    });
  }
  return (
    <DataTable
      label={t('common.workOrders.listTitle')}
      columns={columns}
      rows={workOrders}
      getRowKey={({ id }) => id}
    />
  );
}
