export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
}

export function createSystemClock(): Clock {
  return { getTimeMs: () => Date.now() };
}

/** Returns the clock's time plus `offsetMs`, as ISO 8601 in UTC. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTimeMs() + offsetMs).toISOString();
}
