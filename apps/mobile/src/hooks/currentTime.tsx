import { getCalendarDay, MINUTE_MS } from '@tallywalk/core';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useAppDependencies, useSession } from './appContext';
import { useRequiredContext } from './useRequiredContext';
import { useSetup } from './userStores';

const CurrentTimeContext = createContext<{ nowMs: number } | null>(null);

/** Reads the device's clock each minute, on a return to the foreground, and when its offset changes. */
export function CurrentTimeProvider({ children }: PropsWithChildren) {
  const { adapters, sessionStore } = useAppDependencies();
  const { clock, isForeground } = adapters;
  const [time, setTime] = useState(() => ({ nowMs: clock.getTimeMs() }));

  useEffect(() => {
    const readClock = () => setTime({ nowMs: clock.getTimeMs() });
    const subscriptions = [
      clock.startTimer(readClock, MINUTE_MS - (time.nowMs % MINUTE_MS)),
      isForeground.subscribe(readClock),
      sessionStore.subscribe((state, previous) => {
        if (state.clockOffsetMs !== previous.clockOffsetMs) readClock();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [clock, isForeground, sessionStore, time]);

  return <CurrentTimeContext value={time}>{children}</CurrentTimeContext>;
}

/** The server's time for display, at most a minute old, and the organisation's time zone. */
export function useCurrentTime(): { nowMs: number; timeZone: string } {
  const { nowMs } = useRequiredContext(CurrentTimeContext, 'CurrentTimeProvider');
  const clockOffsetMs = useSession((state) => state.clockOffsetMs);
  const timeZone = useSetup((state) => state.organisation.timeZone);
  return { nowMs: nowMs + clockOffsetMs, timeZone };
}

/** The organisation's calendar day. It changes at midnight, with or without a signal. */
export function useToday(): string {
  const { nowMs, timeZone } = useCurrentTime();
  return getCalendarDay(nowMs, timeZone);
}
