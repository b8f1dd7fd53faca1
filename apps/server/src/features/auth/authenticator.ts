import { ApiError, DAY_MS, type User } from '@tallywalk/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import { accessTokens, sessions, users } from '../../db/schema';
import { hashToken } from './tokens';

/** How long a deactivated user's phone can still upload its queue. */
const UPLOAD_GRACE_PERIOD_MS = 30 * DAY_MS;

export interface AuthenticatedUser extends User {
  orgId: string;
}

export const accountColumns = {
  id: users.id,
  orgId: users.orgId,
  name: users.name,
  email: users.email,
  role: users.role,
  deactivatedAt: users.deactivatedAt,
};
type Account = Pick<typeof users.$inferSelect, keyof typeof accountColumns>;

export const SESSION_USER_JOIN = and(
  eq(users.orgId, sessions.orgId),
  eq(users.id, sessions.userId),
);

/** Throws `user_inactive` once a deactivated account's grace period has ended. */
export function getAuthenticatedUser(account: Account, clock: Clock): AuthenticatedUser {
  const { deactivatedAt, ...user } = account;
  if (deactivatedAt !== null && deactivatedAt <= getTimestamp(clock, -UPLOAD_GRACE_PERIOD_MS)) {
    throw new ApiError('user_inactive', 'The account is deactivated');
  }
  return { ...user, active: deactivatedAt === null };
}

/** Returns a function that reads an access token's user, with their current role and state. */
export function createAuthenticator({ db, clock }: AppContext) {
  const accountQuery = db
    .select(accountColumns)
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .innerJoin(users, SESSION_USER_JOIN)
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('authenticate_token');

  return async (accessToken: string | undefined): Promise<AuthenticatedUser> => {
    const [account] = accessToken
      ? await accountQuery.execute({ tokenHash: hashToken(accessToken), now: getTimestamp(clock) })
      : [];
    if (!account) {
      throw new ApiError('unauthenticated', 'The access token is missing, expired or revoked');
    }
    return getAuthenticatedUser(account, clock);
  };
}
