import { mdiAlertOctagonOutline } from '@mdi/js';
import { useI18n } from '../hooks/useI18n';
import { StatusChip, type Tone } from './StatusChip';

export function CriticalChip({ tone = 'error' }: { tone?: Tone }) {
  const { t } = useI18n();
  return (
    <StatusChip tone={tone} icon={mdiAlertOctagonOutline}>
      {t('common.items.critical')}
    </StatusChip>
  );
}
