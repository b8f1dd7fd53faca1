import { Group, Text } from '@mantine/core';
import { isPhoneSilent, type PhoneStatus } from '@tallywalk/core';
import { CellDetail } from '../../../components/DataTable';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';

interface PhoneStatusCellProps {
  status: PhoneStatus;
  isActive: boolean;
  nowMs: number;
}

export function PhoneStatusCell({ status, isActive, nowMs }: PhoneStatusCellProps) {
  const { t, formatInlineRelativeTime } = useI18n();
  const { lastSyncAt, appVersion, pendingCount } = status;
  return (
    <>
      <Text inherit>
        {t('console.phones.lastSync', { time: formatInlineRelativeTime(lastSyncAt, nowMs) })}
      </Text>
      <Group gap="2px 8px">
        <CellDetail>{t('console.phones.version', { version: appVersion ?? '1.0' })}</CellDetail>
        {isActive && isPhoneSilent(status, nowMs) && (
          <StatusChip tone="warning">{t('console.phones.silent')}</StatusChip>
        )}
        {!!pendingCount && (
          <StatusChip tone="warning">
            {t('console.phones.unsent', { count: pendingCount })}
          </StatusChip>
        )}
      </Group>
    </>
  );
}
