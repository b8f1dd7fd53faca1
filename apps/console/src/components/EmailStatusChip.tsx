import type { DeliveryStatus } from '@tallywalk/core';
import { StatusChip, type Tone } from './StatusChip';

const CHIP_BY_STATE: Record<DeliveryStatus | 'retrying', { label: string; tone: Tone }> = {
  pending: { label: 'Sending', tone: 'info' },
  retrying: { label: 'Will retry', tone: 'warning' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  skipped: { label: 'Not sent', tone: 'neutral' },
};

interface EmailStatusChipProps {
  status: DeliveryStatus;
  willRetry?: boolean;
}

export function EmailStatusChip({ status, willRetry }: EmailStatusChipProps) {
  const { label, tone } = CHIP_BY_STATE[willRetry ? 'retrying' : status];
  return <StatusChip tone={tone}>{label}</StatusChip>;
}
