import type { SyncFailure } from '../../database/syncItem';
import { classifyFailure, isDeactivation } from '../api/syncError';
import type { BackoffSchedule } from './backoffSchedule';
import { blocksLaterItems, getRetryDelayMs, isCountedAttempt, isRefused } from './retryPolicy';
import { sendItem } from './sendItem';
import type { SyncContext } from './syncContext';

export interface PushContext extends SyncContext {
  backoff: BackoffSchedule;
  onItemStarted: (itemId: string) => void;
  onItemSent: (itemId: string) => void;
  /** Records the failure, and resolves to whether the server is healthy. */
  onFailure: (failure: SyncFailure) => Promise<boolean>;
}

/** Resolves to whether the run can go on with the next item. */
async function handleItemFailure(context: PushContext, itemId: string, failure: SyncFailure) {
  const { queue } = context.work;
  const isServerHealthy = await context.onFailure(failure);
  if (isCountedAttempt(failure, isServerHealthy)) {
    const state = { attempts: (queue.getItem(itemId)?.attempts ?? 0) + 1, lastError: failure };
    queue.updateItem(itemId, state);
    if (!isRefused(state)) context.backoff.startBackoff(itemId, getRetryDelayMs(state.attempts));
  }
  return isServerHealthy;
}

/**
 * Makes one pass over the queue, oldest first, and resolves to `false` if the server became
 * unreachable. Rejects on an authentication failure, without counting an attempt.
 */
export async function pushQueue(context: PushContext): Promise<boolean> {
  const { queue } = context.work;
  const blockedEntityIds = new Set<string>();

  for (const { id, entityId } of queue.getPendingItems()) {
    // The user can retry, change or discard an item while an earlier one is in flight.
    const item = queue.getItem(id);
    if (!item || blockedEntityIds.has(entityId)) continue;
    if (isRefused(item) || context.backoff.getBackoffEndMs(id) !== null) {
      if (blocksLaterItems(item)) blockedEntityIds.add(entityId);
      continue;
    }
    context.onItemStarted(id);
    try {
      await sendItem(context, item);
      context.onItemSent(id);
    } catch (error) {
      const failure = classifyFailure(context.adapters, error);
      if (failure.kind === 'unauthenticated' || isDeactivation(failure)) throw error;
      if (!(await handleItemFailure(context, id, failure))) return false;
      if (blocksLaterItems({ lastError: failure })) blockedEntityIds.add(entityId);
    }
  }
  return true;
}
