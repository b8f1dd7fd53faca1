import { MINUTE_MS, type User } from '@tallywalk/core';
import noop from 'lodash/noop.js';
import type { SyncFailure } from '../../database/syncItem';
import type { Unsubscribe } from '../../platform/system';
import { classifyFailure, isDeactivation } from '../api/syncError';
import { getTimestamp } from '../timestamps';
import { createBackoffSchedule } from './backoffSchedule';
import { pullPage } from './pull';
import { type PushContext, pushQueue } from './push';
import { pushPreferences } from './pushPreferences';
import { pushSeenTimes } from './pushSeenTimes';
import { hasRetryableItem, needsHealthCheck } from './retryPolicy';
import { createRunScheduler } from './runScheduler';
import type { SyncContext } from './syncContext';

const RUN_INTERVAL_MS = MINUTE_MS;
const PROBE_INTERVAL_MS = 15_000;
const EMAIL_POLL_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];

interface SyncEngineOptions extends SyncContext {
  getUser: () => User;
  /** `false` from the expiry of the tokens until the next sign-in. */
  hasTokens: () => boolean;
  /** Called when `getStatus` changes in a way that must show at once. */
  reportStatus: () => void;
  onPullComplete: () => void;
  /** `isQueueFinished`: nothing more can be sent, so the session should end. */
  onDeactivated: (isQueueFinished: boolean) => void;
}

/** Decides when to push and pull, and tracks whether the server is reachable. */
export function createSyncEngine(options: SyncEngineOptions) {
  const { api, serverClock, work, cache, reportProgress, reportStatus } = options;
  const { clock, isConnected, isForeground } = options.adapters;
  const scheduler = createRunScheduler({
    clock,
    executeRun,
    getIdleTask,
    onBusyChange: reportStatus,
  });
  const backoff = createBackoffSchedule(clock, () => void scheduler.requestRun());
  let isReachable = isConnected.getValue();
  /** The server refuses this release's pulls. */
  let needsUpdate = false;
  let skipsBackoffs = false;
  let sendingItemId: string | null = null;
  let lastError: (SyncFailure & { at: string }) | null = null;
  let emailPoll = { itemIds: [] as string[], delayIndex: 0 };
  let subscriptions: Unsubscribe[] = [];

  /** Backoffs are cancelled when the next run starts, including those that the current run starts. */
  function syncNow(): Promise<void> {
    skipsBackoffs = true;
    return scheduler.requestRun();
  }

  function setReachable(value: boolean): void {
    if (value === isReachable) return;
    isReachable = value;
    if (isReachable && backoff.hasBackoffs()) void syncNow();
    reportStatus();
  }

  async function recordFailure(failure: SyncFailure): Promise<boolean> {
    lastError = { ...failure, at: getTimestamp(clock) };
    needsUpdate ||= failure.code === 'upgrade_required';
    if (needsHealthCheck(failure)) setReachable(await api.checkHealth());
    else if (failure.code !== null) setReachable(true);
    return isReachable;
  }

  const pushContext: PushContext = {
    ...options,
    backoff,
    onFailure: recordFailure,
    onItemStarted(itemId) {
      sendingItemId = itemId;
      reportProgress();
    },
    onItemSent(itemId) {
      emailPoll.itemIds.push(itemId);
      emailPoll.delayIndex = 0;
      setReachable(true);
    },
  };

  /** Ends early when another run is requested, so history never delays an upload. */
  async function pullChanges(): Promise<void> {
    await serverClock.ensureChecked();
    let outcome;
    do {
      outcome = await pullPage(options);
      needsUpdate = false;
      setReachable(true);
      reportProgress();
      if (outcome === 'requeued') void syncNow();
    } while (outcome !== 'complete' && !scheduler.isRunRequested());
    if (outcome !== 'complete') return;
    cache.lastSyncAt.setValue(getTimestamp(clock));
    if (!work.queue.getPendingItems().some((item) => item.lastError)) lastError = null;
    options.onPullComplete();
  }

  async function executeRun(): Promise<void> {
    if (!options.hasTokens()) return setReachable(await api.checkHealth());
    if (skipsBackoffs) {
      backoff.cancelAllBackoffs();
      serverClock.expireCheck();
    }
    skipsBackoffs = false;
    // First, so that the queue's e-mails use the chosen language. A failure must not block the run.
    await pushPreferences(options).catch(noop);
    let isPushComplete = false;
    try {
      isPushComplete = await pushQueue(pushContext).finally(() => (sendingItemId = null));
      reportStatus();
      if (!isPushComplete) return;
      await pushSeenTimes(options).catch(noop);
      await pullChanges();
    } catch (error) {
      const failure = classifyFailure(options.adapters, error);
      await recordFailure(failure);
      if (!isDeactivation(failure)) return;
      // During the push this failure means that the server no longer accepts the user's uploads.
      options.onDeactivated(!isPushComplete || !hasRetryableItem(work.queue.getPendingItems()));
    }
  }

  async function probeServer(): Promise<void> {
    if (await api.checkHealth()) {
      setReachable(true);
      await syncNow();
    } else {
      scheduler.restartIdleTimer();
    }
  }

  function takeEmailPollDelayMs(): number | undefined {
    const { itemIds, delayIndex } = emailPoll;
    const delayMs = EMAIL_POLL_DELAYS_MS[delayIndex];
    const pendingIds = itemIds.filter(
      (itemId) => delayMs && work.queue.getItem(itemId)?.inspection?.emailStatus === 'pending',
    );
    emailPoll = { itemIds: pendingIds, delayIndex: delayIndex + 1 };
    return pendingIds.length > 0 ? delayMs : undefined;
  }

  function getIdleTask(): { delayMs: number; runTask: () => Promise<void> } | null {
    if (!isForeground.getValue()) return null;
    if (!isReachable) return { delayMs: PROBE_INTERVAL_MS, runTask: probeServer };
    return { delayMs: takeEmailPollDelayMs() ?? RUN_INTERVAL_MS, runTask: scheduler.requestRun };
  }

  /** The flag is a hint: a change shows at once, and the next call corrects it if it is wrong. */
  function handleConnectivity(value: boolean): void {
    isReachable = value;
    reportStatus();
    void (value ? syncNow() : probeServer());
  }

  /** Leaving the screen starts a run too, for the time that the system still gives the app. */
  function handleForeground(value: boolean): void {
    if (value || hasRetryableItem(work.queue.getPendingItems())) void syncNow();
    else scheduler.restartIdleTimer();
    reportStatus();
  }

  return {
    syncNow,
    requestRun: scheduler.requestRun,
    getBackoffEndMs: backoff.getBackoffEndMs,
    cancelBackoff: backoff.cancelBackoff,
    getStatus: () => ({
      isSyncing: scheduler.isBusy(),
      isReachable,
      needsUpdate,
      sendingItemId,
      lastError,
    }),

    startEngine(): void {
      subscriptions = [
        isConnected.subscribe(handleConnectivity),
        isForeground.subscribe(handleForeground),
      ];
      void syncNow();
    },

    stopEngine(): void {
      for (const unsubscribe of subscriptions) unsubscribe();
      scheduler.stopScheduler();
      backoff.cancelAllBackoffs();
    },
  };
}
