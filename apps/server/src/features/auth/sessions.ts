import { createHmac, randomUUID } from 'node:crypto';
import { ApiError, DAY_MS, hasPermission, MINUTE_MS, type LoginReply } from '@tallywalk/core';
import { and, eq, gt, inArray, lte, ne, or } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../../clock';
import type { Queryable, Transaction } from '../../db/database';
import { accessTokens, sessions, users } from '../../db/schema';
import {
  accountColumns,
  getAuthenticatedUser,
  SESSION_USER_JOIN,
  type AuthenticatedUser,
} from './authenticator';
import { createToken, hashToken } from './tokens';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
export const CONSOLE_SESSION_LIFETIME_MS = 7 * DAY_MS;

export interface SessionContext {
  db: Queryable;
  clock: Clock;
}

async function issueAccessToken(
  transaction: Transaction,
  clock: Clock,
  sessionId: string,
  expiresAt = getTimestamp(clock, ACCESS_TOKEN_LIFETIME_MS),
) {
  const accessToken = createToken();
  await transaction
    .insert(accessTokens)
    .values({ tokenHash: hashToken(accessToken), sessionId, expiresAt });
  return accessToken;
}

function matchRefreshTokenHash(tokenHash: string) {
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  );
}

export function createSession(
  { db, clock }: SessionContext,
  user: AuthenticatedUser,
): Promise<LoginReply> {
  return db.transaction(async (transaction) => {
    const id = randomUUID();
    const refreshToken = createToken();
    await transaction.insert(sessions).values({
      id,
      orgId: user.orgId,
      userId: user.id,
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: getTimestamp(clock, REFRESH_TOKEN_LIFETIME_MS),
    });
    const accessToken = await issueAccessToken(transaction, clock, id);
    return { accessToken, refreshToken, user };
  });
}

/** `token` is the cookie's value: an access token that lasts as long as the session. */
export async function createConsoleSession(
  { db, clock }: SessionContext,
  user: AuthenticatedUser,
): Promise<{ user: AuthenticatedUser; token: string }> {
  if (!hasPermission(user.role, 'useConsole')) {
    throw new ApiError('forbidden', `Role ${user.role} cannot use the console`);
  }
  return db.transaction(async (transaction) => {
    const id = randomUUID();
    const expiresAt = getTimestamp(clock, CONSOLE_SESSION_LIFETIME_MS);
    await transaction
      .insert(sessions)
      .values({ id, orgId: user.orgId, userId: user.id, expiresAt });
    return { user, token: await issueAccessToken(transaction, clock, id, expiresAt) };
  });
}

/**
 * Rotates the refresh token. Until its successor is used, repeating a token returns the same
 * successor, so a lost reply and a duplicated or delayed request sign nobody out.
 */
export function refreshSession(
  { db, clock }: SessionContext,
  presentedToken: string,
): Promise<LoginReply> {
  const presentedHash = hashToken(presentedToken);
  return db.transaction(async (transaction) => {
    const [row] = await transaction
      .select({ session: sessions, account: accountColumns })
      .from(sessions)
      .innerJoin(users, SESSION_USER_JOIN)
      .where(and(matchRefreshTokenHash(presentedHash), gt(sessions.expiresAt, getTimestamp(clock))))
      .for('update', { of: sessions });
    if (!row) throw new ApiError('unauthenticated', 'refreshToken is expired or revoked');

    const { session, account } = row;
    const user = getAuthenticatedUser(account, clock);
    const isRepeat = session.previousRefreshTokenHash === presentedHash;
    const rotationSalt = (isRepeat ? session.rotationSalt : null) ?? createToken();
    const refreshToken = createHmac('sha256', rotationSalt)
      .update(presentedToken)
      .digest('base64url');
    await transaction
      .update(sessions)
      .set({
        refreshTokenHash: hashToken(refreshToken),
        previousRefreshTokenHash: presentedHash,
        rotationSalt,
        expiresAt: getTimestamp(clock, REFRESH_TOKEN_LIFETIME_MS),
      })
      .where(eq(sessions.id, session.id));
    const accessToken = await issueAccessToken(transaction, clock, session.id);
    return { accessToken, refreshToken, user };
  });
}

export async function revokeSessionByRefreshToken(db: Queryable, token: string): Promise<void> {
  await db.delete(sessions).where(matchRefreshTokenHash(hashToken(token)));
}

export async function revokeSessionByAccessToken(db: Queryable, token: string): Promise<void> {
  const sessionIds = db
    .select({ id: accessTokens.sessionId })
    .from(accessTokens)
    .where(eq(accessTokens.tokenHash, hashToken(token)));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

/** Revokes every token of a user, on phones and in the console, except those of `keptSessionId`. */
export async function revokeUserSessions(
  db: Queryable,
  orgId: string,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const otherCondition = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await db
    .delete(sessions)
    .where(and(eq(sessions.orgId, orgId), eq(sessions.userId, userId), otherCondition));
}

export async function deleteExpiredSignInRecords({ db, clock }: SessionContext): Promise<void> {
  for (const table of [accessTokens, sessions]) {
    await db.delete(table).where(lte(table.expiresAt, getTimestamp(clock)));
  }
}
