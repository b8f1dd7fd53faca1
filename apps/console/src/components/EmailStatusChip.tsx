import type { EmailStatus } from '@tallywalk/core';
import { StatusChip, type Tone } from './StatusChip';

const CHIP_BY_STATUS: Record<EmailStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export function EmailStatusChip({ status }: { status: EmailStatus }) {
  const { label, tone } = CHIP_BY_STATUS[status];
  return <StatusChip tone={tone}>{label}</StatusChip>;
}
