import { measureClockOffsetMs, MINUTE_MS, type TimeReply } from '@tallywalk/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { requestJson } from './client';

const clockOffsetQuery = queryOptions({
  queryKey: ['clockOffset'],
  queryFn: () =>
    measureClockOffsetMs({
      getDeviceTimeMs: Date.now,
      requestServerTime: () => requestJson<TimeReply>('/sync/time'),
    }),
  staleTime: 5 * MINUTE_MS,
  // The computer's clock is set in another window.
  refetchOnWindowFocus: 'always',
});

/** Returns the server's time minus the browser's, or 0 until that is known. */
export function useClockOffsetMs(): number {
  return useQuery(clockOffsetQuery).data ?? 0;
}
