import { measureClockOffsetMs, MINUTE_MS } from '@tallywalk/core';
import type { Partition } from '../../database/partition';
import type { SyncItem } from '../../database/syncItem';
import type { Clock } from '../../platform/system';
import type { ServerApi } from '../api/serverApi';
import { redateUnsentWork } from './redateWork';
import { isWithinInterval } from './timeEstimates';

const CHECK_LIFETIME_MS = 4 * MINUTE_MS;

interface ServerClockOptions {
  deviceClock: Clock;
  api: Pick<ServerApi, 'getServerTime'>;
  partition: Partition;
  onOffsetChange: () => void;
}

export type ServerClock = ReturnType<typeof createServerClock>;

/** The device's clock plus its last measured offset from the server's. */
export function createServerClock({
  deviceClock,
  api,
  partition,
  onOffsetChange,
}: ServerClockOptions) {
  const { work } = partition;
  let isCheckExpired = true;

  const getDeviceTimeMs = () => deviceClock.getTimeMs();
  const getOffsetMs = () => work.clockCheck.getValue()?.offsetMs ?? 0;
  const clock: Clock = {
    getTimeMs: () => getDeviceTimeMs() + getOffsetMs(),
    startTimer: (callback, delayMs) => deviceClock.startTimer(callback, delayMs),
  };

  /** A time outside the last check's lifetime means that the check is old, or the clock was set. */
  function isCoveredByCheck(timeMs: number): boolean {
    const check = work.clockCheck.getValue();
    if (isCheckExpired || !check) return false;
    return isWithinInterval(timeMs, check.timeMs, check.timeMs + CHECK_LIFETIME_MS);
  }

  async function checkClock(): Promise<void> {
    const sources = { getDeviceTimeMs, requestServerTime: api.getServerTime };
    const offsetMs = await measureClockOffsetMs(sources, getOffsetMs());
    const startMs = work.clockCheck.getValue()?.timeMs ?? -Infinity;
    const endMs = getDeviceTimeMs() + offsetMs;
    const shiftMs = offsetMs - getOffsetMs();
    // The check is stored last, so that a correction that a crash interrupts is completed.
    redateUnsentWork(partition, { startMs: Math.min(startMs, endMs), endMs, shiftMs });
    work.clockCheck.setValue({ offsetMs, timeMs: endMs });
    isCheckExpired = false;
    if (shiftMs !== 0) onOffsetChange();
  }

  return {
    ...clock,
    getOffsetMs,
    expireCheck: () => void (isCheckExpired = true),

    /** Resolves once the current time, and that of `item`, are known to agree with the server. */
    async ensureChecked(item?: SyncItem): Promise<void> {
      const itemTimesMs = item?.isTimeUnchecked ? [Date.parse(item.createdAt)] : [];
      if (![clock.getTimeMs(), ...itemTimesMs].every(isCoveredByCheck)) await checkClock();
    },
  };
}
