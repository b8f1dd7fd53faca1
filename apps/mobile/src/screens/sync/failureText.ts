import type { ErrorCode, Translate } from '@tallywalk/core';
import type { PhoneI18n } from '../../hooks';
import type { PendingRecord, SyncFailure } from '../../store/syncState';

/** The refusals that have a message of their own. */
const REFUSAL_CODES = [
  'forbidden',
  'user_inactive',
  'conflict',
  'unknown_reference',
  'invalid_transition',
  'payload_too_large',
  'unsupported_media_type',
] as const satisfies ErrorCode[];

/** Returns `null` unless the end of the backoff is all that the record waits for. */
export function describeNextAttempt(
  { t, formatClockTime }: PhoneI18n,
  { state, nextAttemptAt }: PendingRecord,
) {
  const isScheduled = state === 'waiting_for_server' || state === 'waiting_for_retry';
  return isScheduled && nextAttemptAt
    ? t('phone.sync.nextAttempt', { time: formatClockTime(nextAttemptAt) })
    : null;
}

export function describeFailure(
  t: Translate<'phone'>,
  { kind, code, photoIds }: SyncFailure,
): string {
  if (kind === 'photo_file_missing') {
    return t('phone.sync.missingPhotos', { count: photoIds?.length ?? 1 });
  }
  if (code === 'history_full') return t('common.workOrders.historyFull');
  if (code === 'upgrade_required') return t('phone.update.required');
  if (code === 'console_only') return t('phone.access.clientBanner');
  const refusalCode = kind === 'refused' && REFUSAL_CODES.find((candidate) => candidate === code);
  return refusalCode ? t(`phone.sync.refusals.${refusalCode}`) : t(`phone.sync.failures.${kind}`);
}
