import { mdiLockOutline } from '@mdi/js';
import { useI18n } from '../hooks/useI18n';
import { StatusChip } from './StatusChip';

/** Follows the name of an internal template or inspection. */
export function InternalChip() {
  const { t } = useI18n();
  return (
    <>
      {' '}
      <StatusChip icon={mdiLockOutline}>{t('common.internalUse.label')}</StatusChip>
    </>
  );
}
