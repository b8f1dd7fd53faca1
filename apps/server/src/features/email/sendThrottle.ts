import { MINUTE_MS } from '@tallywalk/core';
import type { Clock } from '../../clock';

const MIN_PAUSE_MS = 500;
const MAX_PAUSE_MS = 15_000;
/** After a pause, messages are sent one at a time for this long. */
const RECOVERY_DURATION_MS = MINUTE_MS;

/** Tracks how many messages one process may send at once, given the mail server's throttling. */
export function createSendThrottle(clock: Clock, maxConnectionCount: number) {
  let nextPauseMs = MIN_PAUSE_MS;
  let pauseEndMs = -Infinity;

  return {
    getConcurrencyLimit(): number {
      const elapsedMs = clock.getTimeMs() - pauseEndMs;
      if (elapsedMs < 0) return 0;
      return elapsedMs < RECOVERY_DURATION_MS ? 1 : maxConnectionCount;
    },
    recordThrottling(): void {
      // Messages that were in progress together count as one signal.
      if (clock.getTimeMs() < pauseEndMs) return;
      pauseEndMs = clock.getTimeMs() + nextPauseMs;
      nextPauseMs = Math.min(2 * nextPauseMs, MAX_PAUSE_MS);
    },
    recordAcceptance(): void {
      nextPauseMs = MIN_PAUSE_MS;
    },
  };
}
