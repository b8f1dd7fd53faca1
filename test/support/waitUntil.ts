import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it gives a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 30_000) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
