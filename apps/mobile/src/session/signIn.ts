import type { LoginBody, User } from '@tallywalk/core';
import type { PlatformAdapters } from '../platform/adapters';
import { createAuthApi } from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import { createServerApi } from '../services/api/serverApi';
import { SyncError } from '../services/api/syncError';
import type { StoredSession } from './sessionRepository';

export async function requestSession(
  adapters: PlatformAdapters,
  serverUrl: string,
  credentials: LoginBody,
): Promise<{ session: StoredSession; user: User }> {
  const authApi = createAuthApi(createHttpClient(adapters, serverUrl));
  const { user, ...tokens } = await authApi.logIn(credentials);
  if (user.orgId === null) {
    throw new SyncError('refused', 'user.orgId is null', { code: 'no_organisation' });
  }
  return { session: { serverUrl, orgId: user.orgId, userId: user.id, ...tokens }, user };
}

export function requestBootstrap(adapters: PlatformAdapters, session: StoredSession) {
  const client = createHttpClient(adapters, session.serverUrl);
  return createServerApi(client, (sendCall) => sendCall(session.accessToken)).getBootstrap();
}

export async function requestPasswordReset(
  adapters: PlatformAdapters,
  serverUrl: string,
  email: string,
): Promise<void> {
  await createAuthApi(createHttpClient(adapters, serverUrl)).requestPasswordReset(email);
}

/** Sign-out works offline, so a failure is ignored: the tokens are already deleted from the phone. */
export function revokeSession(adapters: PlatformAdapters, session: StoredSession): void {
  const authApi = createAuthApi(createHttpClient(adapters, session.serverUrl));
  authApi.logOut(session.refreshToken).catch(() => undefined);
}
