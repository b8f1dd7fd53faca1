import { Button, Group, Text } from '@mantine/core';
import {
  EMAIL_KIND_LABELS,
  type EmailDelivery,
  formatClockTime,
  formatCount,
  formatDateTime,
} from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { type Column, DataTable } from '../../../components/DataTable';
import { EmailStatusChip } from '../../../components/EmailStatusChip';
import { StatusChip } from '../../../components/StatusChip';
import { TextLink } from '../../../components/TextLink';

function DeliveryStatus({ status, lastError }: EmailDelivery) {
  if (status === 'pending' && lastError) return <StatusChip tone="warning">Will retry</StatusChip>;
  return <EmailStatusChip status={status} />;
}

function DeliverySummary(delivery: EmailDelivery) {
  const { timeZone } = useSetupData().organisation;
  const { workOrderId, inspectionId, lastError, nextAttemptAt } = delivery;
  const subject = delivery.subject ?? EMAIL_KIND_LABELS[delivery.kind];
  const recordPath = workOrderId
    ? `/work-orders/${workOrderId}`
    : inspectionId && `/inspections/${inspectionId}`;
  return (
    <>
      <Text fw={600}>{recordPath ? <TextLink to={recordPath}>{subject}</TextLink> : subject}</Text>
      <Text size="sm" c="dimmed">
        To {delivery.recipientEmail} · {formatDateTime(delivery.createdAt, timeZone)}
      </Text>
      {lastError && delivery.status !== 'sent' && (
        <Text size="sm" c={nextAttemptAt ? 'orange' : 'red'}>
          {lastError} ({formatCount(delivery.attemptCount, 'attempt')}
          {nextAttemptAt && `, next at ${formatClockTime(nextAttemptAt, timeZone)}`})
        </Text>
      )}
    </>
  );
}

interface DeliveryTableProps {
  deliveries: EmailDelivery[];
  isRetrying: boolean;
  onRetry: (deliveryId: string) => void;
}

export function DeliveryTable({ deliveries, isRetrying, onRetry }: DeliveryTableProps) {
  const columns: Column<EmailDelivery>[] = [
    { header: 'E-mail', renderCell: (delivery) => <DeliverySummary {...delivery} /> },
    {
      header: 'Status',
      width: '22%',
      renderCell: (delivery) => (
        <Group gap={4} justify="space-between">
          <DeliveryStatus {...delivery} />
          {delivery.status === 'failed' && (
            <Button
              variant="light"
              px="xs"
              aria-label={`Send again to ${delivery.recipientEmail}`}
              disabled={isRetrying}
              onClick={() => onRetry(delivery.id)}
            >
              Send again
            </Button>
          )}
        </Group>
      ),
    },
  ];
  return (
    <DataTable label="E-mails" columns={columns} rows={deliveries} getRowKey={({ id }) => id} />
  );
}
