import type { Clock, Unsubscribe } from '../../platform/system';

interface SchedulerOptions {
  clock: Clock;
  /** Must not reject. */
  executeRun: () => Promise<void>;
  /** Called when the scheduler becomes busy, and when it becomes idle. */
  onBusyChange: () => void;
  /** Returns what to do after an idle period, or `null` for nothing. */
  getIdleTask: () => { delayMs: number; runTask: () => unknown } | null;
}

/** Runs one sync at a time. A request during a run starts one more after it. */
export function createRunScheduler(options: SchedulerOptions) {
  let activeRuns: Promise<void> | null = null;
  let isRequested = false;
  let isStopped = false;
  let cancelIdleTimer: Unsubscribe | undefined;

  function restartIdleTimer(): void {
    cancelIdleTimer?.();
    const task = isStopped || activeRuns ? null : options.getIdleTask();
    if (task) cancelIdleTimer = options.clock.startTimer(task.runTask, task.delayMs);
  }

  async function executeRuns(): Promise<void> {
    options.onBusyChange();
    while (isRequested && !isStopped) {
      isRequested = false;
      await options.executeRun();
    }
    activeRuns = null;
    restartIdleTimer();
    options.onBusyChange();
  }

  /** Resolves when the scheduler is idle again. */
  function requestRun(): Promise<void> {
    isRequested = true;
    cancelIdleTimer?.();
    activeRuns ??= Promise.resolve().then(executeRuns);
    return activeRuns;
  }

  function stopScheduler(): void {
    isStopped = true;
    cancelIdleTimer?.();
  }

  return {
    requestRun,
    restartIdleTimer,
    stopScheduler,
    isBusy: () => activeRuns !== null,
    isRunRequested: () => isRequested,
  };
}
