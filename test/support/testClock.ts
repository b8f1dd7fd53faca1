/** A server clock that stands still until the test moves it. */
export function createTestClock(startTime: string | number = Date.now()) {
  let timeMs = new Date(startTime).getTime();
  return {
    getTimeMs: () => timeMs,
    /** The current time plus `offsetMs`, as ISO 8601. */
    getTimestamp: (offsetMs = 0) => new Date(timeMs + offsetMs).toISOString(),
    setTime(time: string | number) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;
