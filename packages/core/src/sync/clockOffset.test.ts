import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../common';
import { measureClockOffsetMs } from './clockOffset';

/** Each reply takes the next of `replyDelaysMs` to reach the device. */
function createSources(actualOffsetMs, replyDelaysMs) {
  let serverTimeMs = Date.UTC(2027, 0, 7);
  return {
    getDeviceTimeMs: () => serverTimeMs - actualOffsetMs,
    async requestServerTime() {
      const time = new Date(serverTimeMs).toISOString();
      serverTimeMs += replyDelaysMs.shift();
      return { time };
    },
  };
}

test.each([DAY_MS, -365 * DAY_MS])('measures an offset of %i ms', async (offsetMs) => {
  expect(await measureClockOffsetMs(createSources(offsetMs, [0]))).toBe(offsetMs);
});

test('keeps the previous offset when the reply is slow', async () => {
  expect(await measureClockOffsetMs(createSources(DAY_MS, [12_000]), DAY_MS)).toBe(DAY_MS);
});

test("returns 0 after the device's clock is corrected, however slow the reply", async () => {
  expect(await measureClockOffsetMs(createSources(300, [12_000]), DAY_MS)).toBe(0);
});

test('discards a reply that waited while the process was suspended', async () => {
  expect(await measureClockOffsetMs(createSources(DAY_MS, [HOUR_MS, 0]))).toBe(DAY_MS);
});
