import { randomBytes } from 'node:crypto';
import { ApiError, loginBodySchema, MINUTE_MS, refreshTokenBodySchema } from '@tallywalk/core';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function createFakeSessions({ users, passwords }, clock) {
  let sessions = [];

  function issueTokens(session) {
    session.accessToken = randomBytes(32).toString('base64url');
    session.refreshToken = randomBytes(32).toString('base64url');
    session.accessExpiresAtMs = clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_MS;
    const { accessToken, refreshToken } = session;
    return { accessToken, refreshToken, user: users.get(session.userId) };
  }

  function findSession(body) {
    const { refreshToken } = refreshTokenBodySchema.parse(body);
    return sessions.find((session) =>
      [session.refreshToken, session.previousRefreshToken].includes(refreshToken),
    );
  }

  return {
    logIn(body) {
      const { email, password } = loginBodySchema.parse(body);
      const user = [...users.values()].find((candidate) => candidate.email === email);
      if (!user || passwords.get(user.id) !== password) {
        throw new ApiError('invalid_credentials', 'email or password is incorrect');
      }
      if (user.orgId === null)
        throw new ApiError('no_organisation', 'the user has no organisation');
      if (!user.active) throw new ApiError('user_inactive', 'the user is deactivated');
      const session = { userId: user.id };
      sessions.push(session);
      return issueTokens(session);
    },

    refreshSession(body) {
      const session = findSession(body);
      if (!session) throw new ApiError('unauthenticated', 'refreshToken is unknown');
      session.previousRefreshToken = body.refreshToken;
      return issueTokens(session);
    },

    logOut(body) {
      const revokedSession = findSession(body);
      sessions = sessions.filter((session) => session !== revokedSession);
    },

    authenticateUser(authorization) {
      const session = sessions.find(({ accessToken }) => authorization === `Bearer ${accessToken}`);
      if (!session || session.accessExpiresAtMs <= clock.getTimeMs()) {
        throw new ApiError('unauthenticated', 'accessToken is unknown or expired');
      }
      return users.get(session.userId);
    },

    expireAccessTokens() {
      for (const session of sessions) session.accessExpiresAtMs = 0;
    },

    revokeSessions() {
      sessions = [];
    },
  };
}
