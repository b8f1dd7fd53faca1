import compact from 'lodash/compact.js';
import type { PhoneI18n } from '../../hooks';
import type { UnsentWork } from '../../store/syncState';

/** `2 unsynced items and 1 draft` */
export function formatUnsentCounts(
  { t, formatList }: PhoneI18n,
  { pendingCount, draftCount }: Pick<UnsentWork, 'pendingCount' | 'draftCount'>,
): string {
  return formatList(
    compact([
      pendingCount > 0 && t('phone.unsentWork.pendingCount', { count: pendingCount }),
      draftCount > 0 && t('phone.unsentWork.draftCount', { count: draftCount }),
    ]),
  );
}
