import { mdiCheck, mdiClose } from '@mdi/js';
import { formatBand } from '@tallywalk/core';
import { StatusChip } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';

export function BandChip({ passed }: { passed: boolean }) {
  const i18n = useI18n();
  return (
    <StatusChip tone={passed ? 'success' : 'error'} icon={passed ? mdiCheck : mdiClose}>
      {formatBand(i18n, passed)}
    </StatusChip>
  );
}
