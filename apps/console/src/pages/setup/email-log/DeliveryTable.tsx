import { Button, Group, Text } from '@mantine/core';
import {
  type DeliveryStatus,
  EMAIL_KIND_LABELS,
  EMAIL_SKIP_REASON_LABELS,
  type EmailDelivery,
  type EmailErrorCode,
  formatClockTime,
  formatCount,
  formatDateTime,
} from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { type Column, DataTable } from '../../../components/DataTable';
import { EmailStatusChip } from '../../../components/EmailStatusChip';
import { TextLink } from '../../../components/TextLink';

const ERROR_EXPLANATIONS: Record<EmailErrorCode, string | null> = {
  send_failed: null,
  throttled: 'The mail server is limiting how fast e-mails go out.',
  render_failed: 'The message could not be prepared. The server log has the cause.',
};

const ERROR_COLOURS: Partial<Record<DeliveryStatus, string>> = { pending: 'orange', failed: 'red' };

function DeliveryError({
  status,
  errorCode,
  lastError,
  attemptCount,
  nextAttemptAt,
}: EmailDelivery) {
  const { timeZone } = useSetupData().organisation;
  if (!errorCode) return null;
  const nextText = nextAttemptAt ? `, next at ${formatClockTime(nextAttemptAt, timeZone)}` : '';
  return (
    <Text size="sm" c={ERROR_COLOURS[status] ?? 'dimmed'}>
      {ERROR_EXPLANATIONS[errorCode]} {lastError}
      {attemptCount > 0 && ` (${formatCount(attemptCount, 'attempt')}${nextText})`}
    </Text>
  );
}

function DeliverySummary(delivery: EmailDelivery) {
  const { timeZone } = useSetupData().organisation;
  const { workOrderId, inspectionId, skipReason } = delivery;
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
      {skipReason && <Text size="sm">{EMAIL_SKIP_REASON_LABELS[skipReason]}</Text>}
      <DeliveryError {...delivery} />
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
          <EmailStatusChip
            status={delivery.status}
            willRetry={delivery.status === 'pending' && delivery.errorCode !== null}
          />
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
