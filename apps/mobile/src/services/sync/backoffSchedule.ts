import type { Clock, Unsubscribe } from '../../platform/system';

export type BackoffSchedule = ReturnType<typeof createBackoffSchedule>;

/**
 * The items that wait for their next attempt. A wait is a timer and not a stored time, so a jump of
 * the wall clock cannot extend it, and a restart ends it.
 */
export function createBackoffSchedule(clock: Clock, onElapsed: () => void) {
  const waitByItemId = new Map<string, { endMs: number; cancelTimer: Unsubscribe }>();

  function cancelWait(itemId: string): void {
    waitByItemId.get(itemId)?.cancelTimer();
    waitByItemId.delete(itemId);
  }

  function startWait(itemId: string, delayMs: number): void {
    cancelWait(itemId);
    const cancelTimer = clock.startTimer(() => {
      waitByItemId.delete(itemId);
      onElapsed();
    }, delayMs);
    waitByItemId.set(itemId, { endMs: clock.getTimeMs() + delayMs, cancelTimer });
  }

  return {
    startWait,
    cancelWait,
    cancelAllWaits: () => [...waitByItemId.keys()].forEach(cancelWait),
    hasWaits: () => waitByItemId.size > 0,
    /** Returns `null` when the item is not waiting. */
    getWaitEndMs: (itemId: string) => waitByItemId.get(itemId)?.endMs ?? null,
  };
}
