import { ApiError, DAY_MS, hasPermission, type User } from '@tallywalk/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { clampTimestamp, getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import { accessTokens, sessions, users } from '../../db/schema';
import { hashToken } from './tokens';

/** How long a phone can still upload its queue after a deactivation or a change of role. */
const UPLOAD_GRACE_PERIOD_MS = 30 * DAY_MS;

export interface AuthenticatedUser extends User {
  orgId: string;
  /** Set for a former inspector whose grace period is running: when they lost the right to inspect. */
  inspectionRightEndedAt?: string;
}

export const accountColumns = {
  id: users.id,
  orgId: users.orgId,
  name: users.name,
  email: users.email,
  role: users.role,
  locale: users.locale,
  deactivatedAt: users.deactivatedAt,
  inspectorRoleEndedAt: users.inspectorRoleEndedAt,
};
type Account = Pick<typeof users.$inferSelect, keyof typeof accountColumns>;

export const SESSION_USER_JOIN = and(
  eq(users.orgId, sessions.orgId),
  eq(users.id, sessions.userId),
);

function getInspectionRightEnd(account: Account, graceCutoff: string): string | undefined {
  const { role, deactivatedAt, inspectorRoleEndedAt: roleEndedAt } = account;
  if (hasPermission(role, 'runInspections')) return deactivatedAt ?? undefined;
  if (roleEndedAt === null || roleEndedAt <= graceCutoff) return undefined;
  return clampTimestamp(roleEndedAt, deactivatedAt ?? roleEndedAt);
}

/** Throws `user_inactive` once a deactivated account's grace period has ended. */
export function getAuthenticatedUser(account: Account, clock: Clock): AuthenticatedUser {
  const { deactivatedAt, inspectorRoleEndedAt, ...user } = account;
  const graceCutoff = getTimestamp(clock, -UPLOAD_GRACE_PERIOD_MS);
  if (deactivatedAt !== null && deactivatedAt <= graceCutoff) {
    throw new ApiError('user_inactive', 'The account is deactivated');
  }
  const inspectionRightEndedAt = getInspectionRightEnd(account, graceCutoff);
  return { ...user, active: deactivatedAt === null, inspectionRightEndedAt };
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
