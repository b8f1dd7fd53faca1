import { formatClockTime } from '@tallywalk/core';
import { FAILURE_STRINGS, REFUSAL_STRINGS, SYNC_STRINGS } from '../../constants/strings/sync';
import type { PendingRecord, SyncFailure } from '../../store/syncState';

/** Returns `null` unless the end of the backoff is all that the record waits for. */
export function describeNextTry({ state, nextAttemptAt }: PendingRecord, timeZone: string) {
  const isScheduled = state === 'waiting_for_server' || state === 'waiting_for_retry';
  return isScheduled && nextAttemptAt
    ? SYNC_STRINGS.formatNextTry(formatClockTime(nextAttemptAt, timeZone))
    : null;
}

export function describeFailure({ kind, code, photoIds = [] }: SyncFailure): string {
  if (kind === 'photo_file_missing' && photoIds.length > 1) {
    return SYNC_STRINGS.formatMissingPhotos(photoIds.length);
  }
  return (kind === 'refused' && code && REFUSAL_STRINGS[code]) || FAILURE_STRINGS[kind];
}
