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
  isInSummary?: boolean;
}

export function EmailStatusChip({ status, willRetry, isInSummary }: EmailStatusChipProps) {
  const { t } = useI18n();
  const state = willRetry ? 'retrying' : status;
  const label =
    isInSummary && state !== 'skipped'
      ? t(`common.dailySummary.statuses.${state}`)
      : t(`console.emailLog.statuses.${state}`);
  return <StatusChip tone={TONE_BY_STATE[state]}>{label}</StatusChip>;
}
