import attempt from 'lodash/attempt.js';
import type { Partition } from '../database/partition';
import type { Account } from '../database/workDatabase';
import type { PlatformAdapters } from '../platform/adapters';
import type { Unsubscribe } from '../platform/system';
import { createAuthApi } from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import { createServerApi } from '../services/api/serverApi';
import { createServerClock } from '../services/clock/serverClock';
import { createPhotoDownloads } from '../services/photoDownloads';
import { createSyncEngine } from '../services/sync/syncEngine';
import type { SessionRepository, StoredSession } from './sessionRepository';
import { createTokenProvider } from './tokenProvider';

/** A long run updates the screens at this interval, and not after every record. */
const PROGRESS_INTERVAL_MS = 200;

interface UserSessionOptions {
  adapters: PlatformAdapters;
  repository: SessionRepository;
  session: StoredSession;
  partition: Partition;
  account: Account;
  /** Called when the stored data, the tokens or the sync status may have changed. */
  onChange: () => void;
  /** Called when a deactivated user's queue holds nothing more that can be sent. */
  onRevoked: () => void;
}

export type UserSession = ReturnType<typeof createUserSession>;

/** Connects one signed-in user's storage, tokens and sync engine. */
export function createUserSession(options: UserSessionOptions) {
  const { repository, session, partition } = options;
  const { work, cache } = partition;
  let cancelProgressTimer: Unsubscribe | undefined;
  let isClosed = false;

  function reportStatus(): void {
    cancelProgressTimer?.();
    cancelProgressTimer = undefined;
    if (!isClosed) options.onChange();
  }

  function reportProgress(): void {
    cancelProgressTimer ??= adapters.clock.startTimer(reportStatus, PROGRESS_INTERVAL_MS);
  }

  const getAccount = () => work.account.getValue() ?? options.account;

  function handleDeactivation(isQueueFinished: boolean): void {
    const { user, organisation } = getAccount();
    // A failed write is harmless: the next run reports the deactivation again.
    attempt(work.account.setValue, { organisation, user: { ...user, active: false } });
    if (isQueueFinished && !isClosed) options.onRevoked();
    else reportStatus();
  }

  const client = createHttpClient(options.adapters, session.serverUrl);
  const authApi = createAuthApi(client);
  const tokens = createTokenProvider({ session, repository, authApi, onExpired: reportStatus });
  const api = createServerApi(client, tokens.authoriseCall);
  const deviceClock = options.adapters.clock;
  const serverClock = createServerClock({
    deviceClock,
    api,
    partition,
    onOffsetChange: reportStatus,
  });
  // Everything in a session takes its time from the server's clock.
  const adapters: PlatformAdapters = { ...options.adapters, clock: serverClock };
  const downloads = createPhotoDownloads(api, adapters.documentFiles, partition);
  const isUploading = (): boolean => engine.getStatus().sendingItemId !== null;
  const engine = createSyncEngine({
    adapters,
    api,
    serverClock,
    work,
    cache,
    reportProgress,
    reportStatus,
    getUser: () => getAccount().user,
    hasTokens: tokens.hasTokens,
    onPullComplete() {
      attempt(work.evictSentPhotos);
      downloads.deleteUnlistedFiles();
      void downloads.prefetchPhotos(isUploading);
    },
    onDeactivated: handleDeactivation,
  });

  // Expiry follows the server's clock too, so a phone whose clock is ahead deletes nothing early.
  const nowMs = adapters.clock.getTimeMs();
  const expiryTimeMs = Math.min(nowMs, cache.getLatestServerTimeMs());
  // Clean-up is repeated at the next start, so a full disk must not keep the app from opening.
  attempt(work.deleteObsoleteRecords, nowMs, expiryTimeMs);
  attempt(() => cache.deleteExpiredWorkOrders(expiryTimeMs));

  function closeSession(): void {
    isClosed = true;
    cancelProgressTimer?.();
    engine.stopEngine();
    client.closeClient();
    work.closeStore();
    cache.closeStore();
  }

  return {
    adapters,
    work,
    cache,
    api,
    serverClock,
    engine,
    tokens,
    downloads,
    getAccount,
    reportStatus,
    closeSession,
    isClosed: () => isClosed,
  };
}
