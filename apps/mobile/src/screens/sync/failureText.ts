import { FAILURE_STRINGS, REFUSAL_STRINGS, SYNC_STRINGS } from '../../constants/strings/sync';
import type { SyncFailure } from '../../store/state';

export function describeFailure({ kind, code, photoIds = [] }: SyncFailure): string {
  if (kind === 'photo_file_missing' && photoIds.length > 1) {
    return SYNC_STRINGS.formatMissingPhotos(photoIds.length);
  }
  return (kind === 'refused' && code && REFUSAL_STRINGS[code]) || FAILURE_STRINGS[kind];
}
