import type { Clock, Unsubscribe } from '../../platform/system';

export type BackoffSchedule = ReturnType<typeof createBackoffSchedule>;

/**
 * Delays each failed item's next attempt. A backoff is a timer and not a stored time, so a jump of
 * the wall clock cannot extend it, and a restart ends it.
 */
export function createBackoffSchedule(clock: Clock, onElapsed: () => void) {
  const backoffByItemId = new Map<string, { endMs: number; cancelTimer: Unsubscribe }>();

  function cancelBackoff(itemId: string): void {
    backoffByItemId.get(itemId)?.cancelTimer();
    backoffByItemId.delete(itemId);
  }

  function startBackoff(itemId: string, delayMs: number): void {
    cancelBackoff(itemId);
    const cancelTimer = clock.startTimer(() => {
      backoffByItemId.delete(itemId);
      onElapsed();
    }, delayMs);
    backoffByItemId.set(itemId, { endMs: clock.getTimeMs() + delayMs, cancelTimer });
  }

  return {
    startBackoff,
    cancelBackoff,
    cancelAllBackoffs: () => [...backoffByItemId.keys()].forEach(cancelBackoff),
    hasBackoffs: () => backoffByItemId.size > 0,
    /** Returns `null` when the item is not waiting. */
    getBackoffEndMs: (itemId: string) => backoffByItemId.get(itemId)?.endMs ?? null,
  };
}
