import { type LoginBody, loginBodySchema, passwordResetBodySchema } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteCache,
  getPartitionId,
  hasPartition,
  openPartition,
  type Partition,
  type PartitionKey,
  resetPartition,
} from '../database/partition';
import type { BuildSettings, PlatformAdapters } from '../platform/adapters';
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
import { submitAuthForm } from './authForm';
import type { ActionResult, AuthResult, SessionState } from './state';
import { createUserStores } from './userStores';

const NO_USER_STATE = {
  userStores: null,
  signOutReason: null,
  needsSignIn: false,
  isDeactivated: false,
};

export interface AppRuntime {
  sessionStore: StoreApi<SessionState>;
  /** Opens the stored session, if there is one, and starts syncing. */
  start: () => Promise<void>;
  /** Ends all timers and calls. `start` may follow. */
  stop: () => void;
}

function toStorageResult(operation: Promise<void>): Promise<ActionResult<'storage_failed'>> {
  return operation.then(
    () => ({ ok: true }),
    () => ({ ok: false, errorCode: 'storage_failed' }),
  );
}

/** Creates the phone's logic. Nothing is read or sent before `start`. */
export function createAppRuntime(adapters: PlatformAdapters, settings: BuildSettings): AppRuntime {
  const repository = createSessionRepository(adapters.secretStorage);
  let activeSession: UserSession | null = null;
  let activeSignIn: Promise<AuthResult> | null = null;
  let unreadablePartition: PartitionKey | null = null;
  /** Increases on every `stop`, so that a `start` still awaiting storage can tell it is obsolete. */
  let generation = 0;

  function stop(): void {
    generation++;
    activeSession?.closeSession();
    activeSession = null;
  }

  function enterPhase(phase: SessionState['phase'], fields?: Partial<SessionState>): void {
    sessionStore.setState({ ...NO_USER_STATE, phase, ...fields });
  }

  function activateSession(session: StoredSession, partition: Partition): void {
    const account = partition.work.account.getValue();
    if (!account) throw new Error('the partition has lost its account record');
    const onRevoked = () => void toStorageResult(signOut('deactivated'));
    const options = { adapters, repository, session, partition, account, onChange, onRevoked };
    const userSession = createUserSession(options);
    const { userStores, refreshStores } = createUserStores(userSession);

    function onChange(): void {
      const needsSignIn = !userSession.tokens.hasTokens();
      sessionStore.setState({ needsSignIn, isDeactivated: !userSession.getAccount().user.active });
      refreshStores();
    }

    activeSession = userSession;
    enterPhase('signed_in', { userStores, isDeactivated: !account.user.active });
    userSession.engine.startEngine();
  }

  function endActiveSession(): void {
    const session = activeSession?.tokens.getSession();
    stop();
    if (!session) return;
    revokeSession(adapters, session);
    // A cache that cannot be deleted stays encrypted, and the user's next sign-in replaces it.
    attempt(deleteCache, adapters, session);
  }

  function reportUnreadableStorage(partitionKey: PartitionKey | null): void {
    stop();
    unreadablePartition = partitionKey;
    enterPhase('storage_unreadable');
  }

  async function start(): Promise<void> {
    stop();
    const startGeneration = generation;
    let session: StoredSession | null = null;
    try {
      sessionStore.setState({
        serverUrl: settings.serverUrl ?? (await repository.loadServerUrl()),
      });
      session = await repository.loadSession();
      // The iOS keychain outlives an uninstall, so tokens without local data are not a session.
      const partition =
        session && hasPartition(adapters, session) && (await openPartition(adapters, session));
      if (generation !== startGeneration) return;
      if (session && partition) activateSession(session, partition);
      else enterPhase('signed_out');
    } catch {
      if (generation === startGeneration) reportUnreadableStorage(session);
    }
  }

  async function signIn(serverUrl: string, credentials: LoginBody): Promise<void> {
    const { session, user } = await requestSession(adapters, serverUrl, credentials);
    const previous = activeSession;
    if (previous && getPartitionId(previous.tokens.getSession()) === getPartitionId(session)) {
      await repository.saveSession(session);
      previous.tokens.setSession(session);
      sessionStore.setState({ needsSignIn: false });
      return void previous.engine.syncNow();
    }

    const bootstrap = await requestBootstrap(adapters, session);
    const hasStoredWork = hasPartition(adapters, session);
    const partition = await openPartition(adapters, session).catch((error: unknown) => {
      if (hasStoredWork) reportUnreadableStorage(session);
      throw error;
    });
    applyBootstrap({ adapters, ...partition, getUser: () => user }, bootstrap);
    await repository.saveServerUrl(serverUrl);
    await repository.saveSession(session);
    endActiveSession();
    sessionStore.setState({ serverUrl });
    activateSession(session, partition);
  }

  async function signOut(signOutReason: SessionState['signOutReason']): Promise<void> {
    await repository.deleteSession();
    enterPhase('signed_out', { signOutReason });
    endActiveSession();
  }

  async function resetStorage(): Promise<void> {
    if (sessionStore.getState().phase !== 'storage_unreadable') return;
    if (unreadablePartition) await resetPartition(adapters, unreadablePartition);
    await start();
    if (!activeSession) await signOut(null);
  }

  function parseAddress(typedAddress: string | undefined) {
    const address = settings.serverUrl ?? typedAddress ?? sessionStore.getState().serverUrl ?? '';
    return parseServerAddress(address, settings.allowsCleartext);
  }

  const sessionStore: StoreApi<SessionState> = createStore<SessionState>(() => ({
    ...NO_USER_STATE,
    phase: 'starting',
    serverUrl: settings.serverUrl,
    isServerUrlEditable: settings.serverUrl === null,
    signIn: (input) =>
      (activeSignIn ??= submitAuthForm(
        loginBodySchema.safeParse(input),
        parseAddress(input.serverUrl),
        signIn,
      ).finally(() => (activeSignIn = null))),
    requestPasswordReset: (input) =>
      submitAuthForm(
        passwordResetBodySchema.safeParse(input),
        parseAddress(input.serverUrl),
        (serverUrl, { email }) => requestPasswordReset(adapters, serverUrl, email),
      ),
    signOut: () => toStorageResult(signOut(null)),
    retryStorage: start,
    resetStorage: () => toStorageResult(resetStorage()),
  }));

  return { sessionStore, start, stop };
}
