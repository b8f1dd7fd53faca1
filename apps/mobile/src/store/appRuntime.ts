import {
  hasPermission,
  isStaff,
  type LoginBody,
  loginBodySchema,
  passwordResetBodySchema,
} from '@tallywalk/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getPartitionId,
  hasPartition,
  openPartition,
  type Partition,
  type PartitionKey,
  resetPartition,
} from '../database/partition';
import { createRetainedWorkIndex, UNCOUNTED_WORK } from '../database/retainedWorkIndex';
import type { BuildSettings, PlatformAdapters } from '../platform/adapters';
import { createConsoleOnlyError } from '../services/api/syncError';
import {
  classifyDeviceError,
  classifyStartError,
  type DeviceErrorCode,
} from '../services/deviceErrors';
import { applyBootstrap } from '../services/sync/pull';
import { parseServerAddress } from '../session/serverAddress';
import { createSessionRepository, type StoredSession } from '../session/sessionRepository';
import {
  requestBootstrap,
  requestPasswordReset,
  requestSession,
  revokeSession,
} from '../session/signIn';
import { createUserSession, type UserSession } from '../session/userSession';
import type { ActionResult } from './actionResult';
import { submitAuthForm } from './authForm';
import { connectBackgroundWork } from './backgroundWork';
import { createLinkStore, type LinkState } from './linkStore';
import { getChosenLocale } from './preferences';
import { endUserSession, releaseSession } from './sessionEnd';
import type { AuthResult, SessionState } from './sessionState';
import { createUserStores } from './userStores';

const NO_USER_STATE = {
  userStores: null,
  startErrorCode: null,
  signOutReason: null,
  unsentWorkAtSignOut: null,
  retainedWork: [],
  needsSignIn: false,
  isDeactivated: false,
  clockOffsetMs: 0,
};

export interface AppRuntime {
  sessionStore: StoreApi<SessionState>;
  linkStore: StoreApi<LinkState>;
  /** Calls `startRuntime` unless it has succeeded or is under way. */
  ensureStarted: () => Promise<void>;
  /** Opens the stored session, if there is one, and starts syncing. */
  startRuntime: () => Promise<void>;
  /** Ends all timers and calls. `startRuntime` may follow. */
  stopRuntime: () => void;
}

/** Creates the phone's logic. Nothing is read or sent before `startRuntime`. */
export function createAppRuntime(adapters: PlatformAdapters, settings: BuildSettings): AppRuntime {
  const repository = createSessionRepository(adapters.secretStorage);
  const retainedWorkIndex = createRetainedWorkIndex(adapters);
  const buildAddress = parseServerAddress(settings.serverUrl ?? '', settings.allowsCleartext);
  const buildServerUrl = buildAddress.ok ? buildAddress.serverUrl : settings.serverUrl;
  let activeSession: UserSession | null = null;
  let activeSignIn: Promise<AuthResult> | null = null;
  let activeStart: Promise<void> | null = null;
  let failedPartition: PartitionKey | null = null;
  /** `stopRuntime` increments it, which cancels a `startRuntime` that is awaiting storage. */
  let generation = 0;

  function stopRuntime(): void {
    generation++;
    activeSession?.closeSession();
    activeSession = null;
  }

  function toActionResult(operation: Promise<void>): Promise<ActionResult<DeviceErrorCode>> {
    return operation.then(
      () => ({ ok: true }),
      (error) => ({ ok: false, errorCode: classifyDeviceError(adapters, error) }),
    );
  }

  async function loadRetainedWork(): Promise<void> {
    const entries = await retainedWorkIndex.loadEntries();
    const activeId = activeSession && getPartitionId(activeSession.tokens.getSession());
    const retainedWork = entries.filter((entry) => entry.partitionId !== activeId);
    sessionStore.setState({ retainedWork });
  }

  function enterPhase(phase: SessionState['phase'], fields?: Partial<SessionState>): void {
    sessionStore.setState({ ...NO_USER_STATE, phase, ...fields });
  }

  function activateSession(session: StoredSession, partition: Partition): void {
    const account = partition.work.account.getValue();
    // The next sign-in writes the account record again.
    if (!account) return enterPhase('signed_out');
    const options = { adapters, repository, session, partition, account, onChange, onRevoked };
    const userSession = createUserSession(options);
    const { userStores, refreshStores } = createUserStores(userSession);

    const getUserState = () => ({
      needsSignIn: !userSession.tokens.hasTokens(),
      isDeactivated: !userSession.getAccount().user.active,
      locale: getChosenLocale(userSession),
      clockOffsetMs: userSession.serverClock.getOffsetMs(),
    });

    function onChange(): void {
      sessionStore.setState(getUserState());
      refreshStores();
    }

    function onRevoked(): void {
      const { role } = userSession.getAccount().user;
      void toActionResult(signOut(isStaff(role) ? 'deactivated' : 'console_only'));
    }

    activeSession = userSession;
    // Saved now, because the user's name is unreadable if a later start cannot open the partition.
    const owner = { partitionId: getPartitionId(session), userName: account.user.name };
    void retainedWorkIndex.saveEntry({ ...owner, ...UNCOUNTED_WORK });
    enterPhase('signed_in', { userStores, ...getUserState() });
    userSession.engine.startEngine();
  }

  /** Returns the work that the session leaves on the phone, or `null` if there is no session. */
  function endActiveSession() {
    const { userStores } = sessionStore.getState();
    if (!activeSession || !userStores) return null;
    const { unsentWork, indexEntry } = endUserSession(adapters, activeSession, userStores);
    activeSession = null;
    stopRuntime();
    void retainedWorkIndex.saveEntry(indexEntry);
    return unsentWork;
  }

  function reportStartError(error: unknown, partitionKey: PartitionKey | null): void {
    stopRuntime();
    failedPartition = partitionKey;
    enterPhase('start_failed', { startErrorCode: classifyStartError(adapters, error) });
  }

  async function openStoredSession(): Promise<void> {
    if (activeSession) enterPhase('starting');
    stopRuntime();
    const startGeneration = generation;
    let session: StoredSession | null = null;
    try {
      sessionStore.setState({ locale: await repository.loadLocale() });
      sessionStore.setState({
        serverUrl: buildServerUrl ?? (await repository.loadServerUrl()),
      });
      session = await repository.loadSession();
      // The iOS keychain outlives an uninstall, so tokens without local data are not a session.
      const partition =
        session && hasPartition(adapters, session) && (await openPartition(adapters, session));
      if (generation !== startGeneration) return;
      if (session && partition) activateSession(session, partition);
      else enterPhase('signed_out');
      await loadRetainedWork();
    } catch (error) {
      if (generation === startGeneration) reportStartError(error, session);
    }
  }

  const startRuntime = () => (activeStart = openStoredSession());

  /** A start in the background can fail for a passing cause, such as a locked keychain. */
  function ensureStarted(): Promise<void> {
    if (sessionStore.getState().phase !== 'start_failed') return activeStart ?? startRuntime();
    enterPhase('starting');
    return startRuntime();
  }

  async function signIn(serverUrl: string, credentials: LoginBody): Promise<void> {
    const { session, user } = await requestSession(adapters, serverUrl, credentials);
    const previous = activeSession;
    if (previous && getPartitionId(previous.tokens.getSession()) === getPartitionId(session)) {
      await repository.saveSession(session);
      previous.tokens.setSession(session);
      sessionStore.setState({ needsSignIn: false, signOutReason: null });
      return void previous.engine.syncNow();
    }

    // A client who was staff is let in until their queue has drained.
    const { retainedWork } = sessionStore.getState();
    const ownWork = retainedWork.find((entry) => entry.partitionId === getPartitionId(session));
    if (!hasPermission(user.role, 'usePhone') && !ownWork?.pendingCount && !ownWork?.isUncounted) {
      revokeSession(adapters, session);
      sessionStore.setState({
        serverUrl,
        signOutReason: 'console_only',
        unsentWorkAtSignOut: null,
      });
      throw createConsoleOnlyError();
    }

    const bootstrap = await requestBootstrap(adapters, session);
    const hasStoredWork = hasPartition(adapters, session);
    const partition = await openPartition(adapters, session).catch((error: unknown) => {
      if (!hasStoredWork) throw error;
      reportStartError(error, session);
    });
    if (!partition) return;
    applyBootstrap({ adapters, ...partition, getUser: () => user }, bootstrap);
    await repository.saveServerUrl(serverUrl);
    await repository.saveSession(session);
    endActiveSession();
    sessionStore.setState({ serverUrl });
    activateSession(session, partition);
    await loadRetainedWork();
  }

  async function signOut(signOutReason: SessionState['signOutReason']): Promise<void> {
    const unopenedSession = activeSession ? null : await repository.loadSession().catch(() => null);
    await repository.deleteSession();
    if (unopenedSession) releaseSession(adapters, unopenedSession);
    if (unopenedSession && sessionStore.getState().phase === 'start_failed') {
      void retainedWorkIndex.ensureEntry(getPartitionId(unopenedSession));
    }
    const unsentWork = endActiveSession();
    const unsentWorkAtSignOut = signOutReason && unsentWork;
    const locale = signOutReason && sessionStore.getState().locale;
    enterPhase('signed_out', { signOutReason, unsentWorkAtSignOut, locale });
    await loadRetainedWork();
  }

  async function resetStorage(): Promise<void> {
    if (sessionStore.getState().startErrorCode !== 'unreadable') return;
    if (failedPartition) {
      const isEmpty = await resetPartition(adapters, failedPartition);
      await retainedWorkIndex.discardCounts(getPartitionId(failedPartition), isEmpty);
    }
    await startRuntime();
    if (!activeSession) await signOut(null);
  }

  function parseAddress(typedAddress: string | undefined) {
    const address = settings.serverUrl ?? typedAddress ?? sessionStore.getState().serverUrl ?? '';
    return parseServerAddress(address, settings.allowsCleartext);
  }

  const sessionStore: StoreApi<SessionState> = createStore<SessionState>(() => ({
    ...NO_USER_STATE,
    phase: 'starting',
    locale: null,
    serverUrl: buildServerUrl,
    isServerUrlEditable: settings.serverUrl === null,
    signIn: (input) =>
      (activeSignIn ??= submitAuthForm(
        adapters,
        loginBodySchema.safeParse(input),
        parseAddress(input.serverUrl),
        signIn,
      ).finally(() => (activeSignIn = null))),
    requestPasswordReset: (input) =>
      submitAuthForm(
        adapters,
        passwordResetBodySchema.safeParse(input),
        parseAddress(input.serverUrl),
        (serverUrl, { email }) => requestPasswordReset(adapters, serverUrl, email),
      ),
    signOut: () => toActionResult(signOut(null)),
    retryStorage: startRuntime,
    resetStorage: () => toActionResult(resetStorage()),
  }));

  // The copy outside the user's partition serves the screens that show when that cannot be opened.
  sessionStore.subscribe(({ locale }, previous) => {
    if (locale === previous.locale) return;
    repository
      .saveLocale(locale)
      .catch((error) => adapters.errorLog.logError('locale_not_saved', error));
  });

  connectBackgroundWork(adapters, sessionStore, ensureStarted);

  return {
    sessionStore,
    linkStore: createLinkStore(settings),
    ensureStarted,
    startRuntime,
    stopRuntime,
  };
}
