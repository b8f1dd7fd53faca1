import { mdiCheck, mdiClose } from '@mdi/js';
import { formatBand } from '@tallywalk/core';
import { StatusChip } from '../../components/StatusChip';

export function BandChip({ passed }: { passed: boolean }) {
  return (
    <StatusChip tone={passed ? 'success' : 'error'} icon={passed ? mdiCheck : mdiClose}>
      {formatBand(passed)}
    </StatusChip>
  );
}
