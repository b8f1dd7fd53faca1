import type { AuthApi } from '../services/api/authApi';
import type { Authoriser } from '../services/api/serverApi';
import { getFailure } from '../services/api/syncError';
import type { SessionRepository, StoredSession } from './sessionRepository';

interface TokenProviderOptions {
  session: StoredSession;
  repository: SessionRepository;
  authApi: AuthApi;
  /** Called when a 401 survives a refresh. */
  onExpired: () => void;
}

const isUnauthenticated = (error: unknown) => getFailure(error).kind === 'unauthenticated';

export function createTokenProvider(options: TokenProviderOptions) {
  const { repository, authApi } = options;
  let { session } = options;
  let activeRefresh: Promise<void> | null = null;
  let isExpired = false;

  /** Stores the new tokens before their first use, which is what invalidates the previous ones. */
  async function rotateTokens(previous: StoredSession): Promise<void> {
    const { accessToken, refreshToken } = await authApi.refreshTokens(previous.refreshToken);
    const next = { ...previous, accessToken, refreshToken };
    await repository.replaceSession(previous, next);
    if (session === previous) session = next;
  }

  /** Marks the session as expired if `operation` gets a 401 with the tokens that are current. */
  async function detectExpiry<Result>(operation: () => Promise<Result>): Promise<Result> {
    const usedSession = session;
    try {
      return await operation();
    } catch (error) {
      if (isUnauthenticated(error) && session === usedSession) {
        isExpired = true;
        options.onExpired();
      }
      throw error;
    }
  }

  const authoriseCall: Authoriser = async (sendCall) => {
    const usedSession = session;
    try {
      return await sendCall(usedSession.accessToken);
    } catch (error) {
      if (!isUnauthenticated(error) || isExpired) throw error;
    }
    if (session === usedSession) {
      activeRefresh ??= detectExpiry(() => rotateTokens(usedSession)).finally(() => {
        activeRefresh = null;
      });
      await activeRefresh;
    }
    return detectExpiry(() => sendCall(session.accessToken));
  };

  function setSession(newSession: StoredSession): void {
    session = newSession;
    isExpired = false;
  }

  return { authoriseCall, setSession, getSession: () => session, hasTokens: () => !isExpired };
}
