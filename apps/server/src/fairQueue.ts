import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@tallywalk/core';

/** Callers that repeat a refused request at once would otherwise saturate the event loop. */
const REFUSAL_DELAY_MS = 250;

interface FairQueueOptions {
  concurrency: number;
  /** Defaults to `concurrency`. */
  concurrencyPerKey?: number;
  /** Past either count of waiting tasks, a task is refused. `subject` is a plural noun. */
  capacity?: { subject: string; countPerKey: number; totalCount: number };
}

export type FairQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

interface KeyState {
  runningCount: number;
  startCallbacks: (() => void)[];
}

/**
 * Returns a concurrency limiter that serves its keys round-robin, so that a task waits for about one
 * task of each other key, however many that key has queued.
 */
export function createFairQueue(options: FairQueueOptions): FairQueue {
  const { concurrency, concurrencyPerKey = concurrency, capacity } = options;
  const stateByKey = new Map<string, KeyState>();
  /** The keys that can start a task, in the order in which they are served. */
  const readyStates = new Set<KeyState>();
  let runningCount = 0;
  let waitingCount = 0;

  function addIfReady(state: KeyState): void {
    if (state.startCallbacks.length > 0 && state.runningCount < concurrencyPerKey) {
      readyStates.add(state);
    }
  }

  function startTasks(changedState: KeyState): void {
    addIfReady(changedState);
    for (const state of readyStates) {
      if (runningCount >= concurrency) return;
      waitingCount--;
      runningCount++;
      state.runningCount++;
      state.startCallbacks.shift()?.();
      readyStates.delete(state);
      addIfReady(state);
    }
  }

  return async (key, task) => {
    const state = stateByKey.get(key) ?? { runningCount: 0, startCallbacks: [] };
    const keyWaitingCount = state.startCallbacks.length;
    // A key with nothing waiting is always admitted, so that other keys cannot lock it out.
    if (
      capacity &&
      keyWaitingCount > 0 &&
      (keyWaitingCount >= capacity.countPerKey || waitingCount >= capacity.totalCount)
    ) {
      await setTimeout(REFUSAL_DELAY_MS);
      throw new ApiError('rate_limited', `Too many ${capacity.subject} are waiting; retry later`, {
        retryAfterSeconds: 1,
      });
    }

    stateByKey.set(key, state);
    await new Promise<void>((startTask) => {
      waitingCount++;
      state.startCallbacks.push(startTask);
      startTasks(state);
    });
    try {
      return await task();
    } finally {
      runningCount--;
      state.runningCount--;
      if (state.runningCount === 0 && state.startCallbacks.length === 0) stateByKey.delete(key);
      startTasks(state);
    }
  };
}
