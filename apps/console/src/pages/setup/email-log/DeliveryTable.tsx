import { Button, Group, Text } from '@mantine/core';
import type { DeliveryStatus, EmailDelivery } from '@tallywalk/core';
import { type Column, DataTable } from '../../../components/DataTable';
import { EmailStatusChip } from '../../../components/EmailStatusChip';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';

const ERROR_COLOURS: Partial<Record<DeliveryStatus, string>> = { pending: 'orange', failed: 'red' };

function DeliveryError({
  status,
  errorCode,
  lastError,
  attemptCount,
  nextAttemptAt,
}: EmailDelivery) {
  const { t, formatClockTime } = useI18n();
  if (!errorCode) return null;
  const attemptsText = nextAttemptAt
    ? t('console.emailLog.attemptsAndNext', {
        count: attemptCount,
        time: formatClockTime(nextAttemptAt),
      })
    : t('console.emailLog.attempts', { count: attemptCount });
  return (
    <Text size="sm" c={ERROR_COLOURS[status] ?? 'dimmed'}>
      {errorCode !== 'send_failed' && t(`console.emailLog.errors.${errorCode}`)} {lastError}
      {attemptCount > 0 && ` (${attemptsText})`}
    </Text>
  );
}

function DeliverySummary(delivery: EmailDelivery) {
  const { t, formatDateTime } = useI18n();
  const { workOrderId, inspectionId, skipReason } = delivery;
  const subject = delivery.subject ?? t(`console.emailLog.kinds.${delivery.kind}`);
  const recordPath = workOrderId
    ? `/work-orders/${workOrderId}`
    : inspectionId && `/inspections/${inspectionId}`;
  return (
    <>
      <Text fw={600}>{recordPath ? <TextLink to={recordPath}>{subject}</TextLink> : subject}</Text>
      <Text size="sm" c="dimmed">
        {t('console.emailLog.recipient', { email: delivery.recipientEmail })} ·{' '}
        {formatDateTime(delivery.createdAt)}
      </Text>
      {skipReason && <Text size="sm">{t(`console.emailLog.skipReasons.${skipReason}`)}</Text>}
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
  const { t } = useI18n();
  const columns: Column<EmailDelivery>[] = [
    {
      header: t('console.fields.email'),
      renderCell: (delivery) => <DeliverySummary {...delivery} />,
    },
    {
      header: t('console.fields.status'),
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
              aria-label={t('console.emailLog.retryTo', { email: delivery.recipientEmail })}
              disabled={isRetrying}
              onClick={() => onRetry(delivery.id)}
            >
              {t('console.emailLog.retry')}
            </Button>
          )}
        </Group>
      ),
    },
  ];
  return (
    <DataTable
      label={t('console.emailLog.listLabel')}
      columns={columns}
      rows={deliveries}
      getRowKey={({ id }) => id}
    />
  );
}
