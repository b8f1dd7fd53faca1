import type { TimeReply } from './syncSchemas';

const OFFSET_TOLERANCE_MS = 2000;
const MAX_ROUND_TRIP_MS = 30_000;

interface OffsetSources {
  getDeviceTimeMs: () => number;
  requestServerTime: () => Promise<TimeReply>;
}

/**
 * Resolves to the server's time minus the device's. `previousOffsetMs`, or else 0, is kept when the
 * reply is consistent with it, so that latency never moves a clock that is right.
 */
export async function measureClockOffsetMs(
  sources: OffsetSources,
  previousOffsetMs = 0,
): Promise<number> {
  const startMs = sources.getDeviceTimeMs();
  const serverTimeMs = Date.parse((await sources.requestServerTime()).time);
  const endMs = sources.getDeviceTimeMs();
  // The device's clock was set, or the process was suspended, during the request.
  if (endMs < startMs || endMs - startMs > MAX_ROUND_TRIP_MS) {
    return measureClockOffsetMs(sources, previousOffsetMs);
  }
  const isConsistent = (offsetMs: number) =>
    serverTimeMs >= startMs + offsetMs - OFFSET_TOLERANCE_MS &&
    serverTimeMs <= endMs + offsetMs + OFFSET_TOLERANCE_MS;
  return [previousOffsetMs, 0].find(isConsistent) ?? serverTimeMs - endMs;
}
