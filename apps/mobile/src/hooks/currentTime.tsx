import { MINUTE_MS } from '@tallywalk/core';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useAdapters } from './appContext';
import { useRequiredContext } from './useRequiredContext';
import { useSetup } from './userStores';

const CurrentTimeContext = createContext<{ nowMs: number } | null>(null);

/** Reads the clock at each whole minute and on each return to the foreground. */
export function CurrentTimeProvider({ children }: PropsWithChildren) {
  const { clock, isForeground } = useAdapters();
  const [time, setTime] = useState(() => ({ nowMs: clock.getTimeMs() }));

  useEffect(() => {
    const readClock = () => setTime({ nowMs: clock.getTimeMs() });
    const cancelTimer = clock.startTimer(readClock, MINUTE_MS - (time.nowMs % MINUTE_MS));
    const unsubscribe = isForeground.subscribe(readClock);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, isForeground, time]);

  return <CurrentTimeContext value={time}>{children}</CurrentTimeContext>;
}

/** The time for display, at most a minute old, and the organisation's time zone. */
export function useCurrentTime(): { nowMs: number; timeZone: string } {
  const { nowMs } = useRequiredContext(CurrentTimeContext, 'CurrentTimeProvider');
  return { nowMs, timeZone: useSetup((state) => state.organisation.timeZone) };
}
