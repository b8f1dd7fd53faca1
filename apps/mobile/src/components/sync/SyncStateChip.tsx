import { useI18n } from '../../hooks';
import type { RecordSyncState } from '../../store/syncState';
import { Chip, type ChipProps } from '../common/Chip';

const CHIP_BY_STATE: Record<RecordSyncState, Omit<ChipProps, 'label'>> = {
  waiting_for_signal: { tone: 'warning', icon: 'cloud-off-outline' },
  waiting_for_server: { tone: 'warning', icon: 'clock-outline' },
  waiting_for_sign_in: { tone: 'warning', icon: 'lock-outline' },
  waiting_for_retry: { tone: 'warning', icon: 'clock-outline' },
  queued: { tone: 'neutral', icon: 'cloud-upload-outline' },
  sending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  refused: { tone: 'error', icon: 'alert-circle-outline' },
  sent: { tone: 'primary', icon: 'cloud-check-outline' },
};

export function SyncStateChip({ state }: { state: RecordSyncState }) {
  const { t } = useI18n();
  return <Chip {...CHIP_BY_STATE[state]} label={t(`phone.syncStates.labels.${state}`)} />;
}
