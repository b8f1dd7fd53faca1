import assert from 'node:assert/strict';
import { MINUTE_MS } from '@tallywalk/core';

/** The latency of a clock check. */
const MIN_ERROR_MS = -MINUTE_MS;
/** Work between two changes of an offline clock is dated at the reconnection. Below every skew. */
const MAX_ERROR_MS = 30 * MINUTE_MS;

export function checkRecordedTime(subject: string, recordedTime: string, expectedMs: number) {
  const errorMs = new Date(recordedTime).getTime() - expectedMs;
  assert(errorMs >= MIN_ERROR_MS && errorMs <= MAX_ERROR_MS, `${subject} is off by ${errorMs} ms`);
}
