import { MINUTE_MS } from '@tallywalk/core';
import type { SyncFailure, SyncItem } from '../../database/syncItem';
import { isConnectionFailure } from '../api/syncError';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 8 * MINUTE_MS;

type AttemptState = Pick<SyncItem, 'attempts' | 'lastError'>;

/** Returns 1, 2, 4 and then always 8 minutes. */
export function getRetryDelayMs(attempts: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1), MAX_RETRY_DELAY_MS);
}

/** A permanent failure: the item is not retried until the user resolves it. */
export function isRefused({ lastError }: AttemptState): boolean {
  return lastError?.kind === 'refused' || lastError?.kind === 'photo_file_missing';
}

export function isFlagged(item: AttemptState): boolean {
  return isRefused(item) || item.attempts >= MAX_ATTEMPT_COUNT;
}

/** Whether the failure can indicate an outage rather than a problem with this request. */
export function needsHealthCheck(failure: SyncFailure): boolean {
  return isConnectionFailure(failure) || failure.kind === 'server_error';
}

/** No attempt is counted while the phone is offline. A 5xx shows that it is online. */
export function isCountedAttempt(failure: SyncFailure, isServerHealthy: boolean): boolean {
  return isServerHealthy || !isConnectionFailure(failure);
}

/** Returns each record's oldest item. Its later items depend on that one. */
export function getHeadItems(pendingItems: readonly SyncItem[]): SyncItem[] {
  const entityIds = new Set<string>();
  return pendingItems.filter(({ entityId }) => !entityIds.has(entityId) && entityIds.add(entityId));
}

/** A write that a full history refused must not delay the completion of its order. */
export function blocksLaterItems({ lastError }: Pick<SyncItem, 'lastError'>): boolean {
  return lastError?.code !== 'history_full';
}

export function hasRetryableItem(pendingItems: readonly SyncItem[]): boolean {
  return getHeadItems(pendingItems.filter(blocksLaterItems)).some((item) => !isRefused(item));
}
