import { FAILURE_STRINGS, REFUSAL_STRINGS } from '../../constants/strings/sync';
import type { SyncFailure } from '../../store/state';

export function describeFailure({ kind, code }: SyncFailure): string {
  return (kind === 'refused' && code && REFUSAL_STRINGS[code]) || FAILURE_STRINGS[kind];
}
