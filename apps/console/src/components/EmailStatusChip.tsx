import type { DeliveryStatus } from '@tallywalk/core';
import { useI18n } from '../hooks/useI18n';
import { StatusChip, type Tone } from './StatusChip';

const TONE_BY_STATE: Record<DeliveryStatus | 'retrying', Tone> = {
  pending: 'info',
  retrying: 'warning',
  sent: 'success',
  failed: 'error',
  skipped: 'neutral',
};

interface EmailStatusChipProps {
  status: DeliveryStatus;
  willRetry?: boolean;
}

export function EmailStatusChip({ status, willRetry }: EmailStatusChipProps) {
  const { t } = useI18n();
  const state = willRetry ? 'retrying' : status;
  return (
    <StatusChip tone={TONE_BY_STATE[state]}>{t(`console.emailLog.statuses.${state}`)}</StatusChip>
  );
}
