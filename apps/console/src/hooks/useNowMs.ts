import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the current time, updated often enough for "Today" and "Overdue" to stay true. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS, { autoInvoke: true });
  return nowMs;
}
