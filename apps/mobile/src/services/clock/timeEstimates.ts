import { MINUTE_MS } from '@tallywalk/core';

/** Covers the latency of both clock checks. */
const TOLERANCE_MS = MINUTE_MS;

/** The server's times at two clock checks, and how much the device's offset changed between them. */
export interface CheckInterval {
  /** `-Infinity` before the first check. */
  startMs: number;
  endMs: number;
  shiftMs: number;
}

export function isWithinInterval(timeMs: number, startMs: number, endMs: number): boolean {
  return timeMs >= startMs - TOLERANCE_MS && timeMs <= endMs + TOLERANCE_MS;
}

/**
 * Returns the server's times for actions that happened within the interval, in the given order.
 * The device's clock was set at an unknown point. So recorded times are kept until one is
 * impossible, and are shifted from there on. A time that is impossible either way becomes the latest
 * possible one, which cannot make new work overdue.
 */
export function estimateActionTimesMs(
  recordedTimesMs: readonly number[],
  { startMs, endMs, shiftMs }: CheckInterval,
): number[] {
  let isShifted = startMs === -Infinity;
  let earliestMs = startMs;
  const estimatesMs = recordedTimesMs.map((recordedMs) => {
    const shiftedMs = recordedMs + shiftMs;
    const candidatesMs = isShifted ? [shiftedMs, recordedMs] : [recordedMs, shiftedMs];
    const estimateMs = candidatesMs.find((timeMs) => isWithinInterval(timeMs, earliestMs, endMs));
    isShifted = estimateMs !== recordedMs;
    earliestMs = estimateMs ?? earliestMs;
    return estimateMs;
  });

  let latestMs = endMs;
  return estimatesMs
    .reverse()
    .map((estimateMs) => (latestMs = estimateMs ?? latestMs))
    .reverse();
}

/** For a time that may precede the interval: shifts it only if that moves it into the interval. */
export function correctTimestamp(timestamp: string, interval: CheckInterval): string {
  const { startMs, endMs, shiftMs } = interval;
  const recordedMs = Date.parse(timestamp);
  const isEarlier = recordedMs < startMs && !isWithinInterval(recordedMs + shiftMs, startMs, endMs);
  const [estimateMs = recordedMs] = isEarlier ? [] : estimateActionTimesMs([recordedMs], interval);
  return new Date(estimateMs).toISOString();
}
