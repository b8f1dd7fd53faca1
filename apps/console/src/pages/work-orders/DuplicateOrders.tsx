import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import {
  buildFindingWrite,
  type Finding,
  getWorkOrderLabel,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { createWorkOrderListQuery, useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess } from '../../components/notifications';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

interface FindingProps {
  finding: Finding;
  onAdded: () => void;
}

function DuplicateOrder({ order, finding, onAdded }: FindingProps & { order: WorkOrderSummary }) {
  const { t, formatDateTime } = useI18n();
  const { getUserName } = useNames();
  const write = useWorkOrderWrite(order, buildFindingWrite);
  const label = getWorkOrderLabel(order);

  function addFinding() {
    write.mutate(
      { ...finding, title: finding.title.trim() || order.title },
      {
        onSuccess: () => {
          showSuccess(t('console.newWorkOrder.findingAdded', { label }));
          onAdded();
        },
        onError: (error) => showError(error),
      },
    );
  }

  return (
    <Group justify="space-between" gap="xs">
      <Stack gap={0} flex="1 1 12rem">
        <Text fw={600}>{label}</Text>
        <Text size="sm">
          {t(`common.workOrders.statuses.${order.status}`)} · {getUserName(order.assigneeId)} ·{' '}
          {t('common.workOrders.dueTime', { time: formatDateTime(order.dueAt) })}
        </Text>
      </Stack>
      <Button loading={write.isPending} onClick={addFinding}>
        {t('common.findings.add')}
      </Button>
    </Group>
  );
}

/** The active orders for the same area and item, each of which can take the finding instead. */
export function DuplicateOrders({
  areaId,
  itemId,
  ...props
}: FindingProps & { areaId: string; itemId: string }) {
  const { t } = useI18n();
  const { data } = useQuery(
    createWorkOrderListQuery({ areaId, itemId, status: 'active', sort: 'due' }),
  );
  if (!data?.workOrders.length) return null;
  return (
    <Alert role="status" title={t('common.findings.title')}>
      <Stack gap="xs">
        <Text size="sm">{t('common.findings.advice')}</Text>
        {data.workOrders.map((order) => (
          <DuplicateOrder key={order.id} order={order} {...props} />
        ))}
      </Stack>
    </Alert>
  );
}
