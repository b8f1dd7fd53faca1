import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { useClockOffsetMs } from '../api/clockOffset';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the server's time, updated often enough for "Today" and "Overdue" to stay true. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS, { autoInvoke: true });
  return nowMs + useClockOffsetMs();
}
