import { setImmediate } from 'node:timers/promises';

/**
 * Virtual time for phones and their server. Timers fire one at a time, and each one's real I/O ends
 * before the next fires, so a schedule always runs in the same order.
 */
export function createFakeClock(startMs = Date.UTC(2026, 2, 10, 9)) {
  let timeMs = startMs;
  const timers = new Set<{ dueMs: number; callback: () => unknown }>();
  const operations = new Set<Promise<unknown>>();

  function startTimer(callback: () => unknown, delayMs: number) {
    const timer = { dueMs: timeMs + delayMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  /** Makes `waitUntilIdle` wait for `operation`, which must not itself wait for a timer. */
  function trackOperation<Result>(operation: Promise<Result>) {
    operations.add(operation);
    return operation.finally(() => operations.delete(operation));
  }

  /** Resolves when nothing more can happen until time advances. */
  async function waitUntilIdle() {
    do {
      await Promise.allSettled(operations);
      await setImmediate();
    } while (operations.size > 0);
  }

  async function advanceTime(durationMs: number) {
    const endMs = timeMs + durationMs;
    for (;;) {
      await waitUntilIdle();
      const [timer] = [...timers].sort((left, right) => left.dueMs - right.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      timers.delete(timer);
      timeMs = timer.dueMs;
      timer.callback();
    }
    timeMs = endMs;
  }

  return {
    getTimeMs: () => timeMs,
    getTimerCount: () => timers.size,
    waitForDelay: (delayMs: number) => new Promise<void>((resolve) => startTimer(resolve, delayMs)),
    startTimer,
    trackOperation,
    waitUntilIdle,
    advanceTime,
  };
}
