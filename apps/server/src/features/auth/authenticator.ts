import { ApiError, clampTimestamp, hasPermission, isStaff, type User } from '@tallywalk/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import type { AccessScope } from '../../access/accessScope';
import { getGraceCutoff } from '../../access/siteRevocations';
import { getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import { matchKey } from '../../db/conditions';
import { selectJsonRow } from '../../db/jsonRow';
import { accessTokens, sessions, users } from '../../db/schema';
import { hashToken } from './tokens';

export interface AuthenticatedUser extends Omit<User, 'orgId'>, AccessScope {
  /** Set for the caller of a request. */
  sessionId?: string;
  /** Set for a client who was staff, and whose grace period is running. */
  isFormerStaff?: boolean;
  /** Set for a former inspector whose grace period is running: when they lost the right to inspect. */
  inspectionRightEndedAt?: string;
}

export const accountColumns = {
  ...pick(users, 'id', 'orgId', 'name', 'email', 'username', 'role', 'hasAllSites', 'siteIds'),
  ...pick(users, 'locale', 'deactivatedAt', 'inspectorRoleEndedAt', 'staffRoleEndedAt'),
};
type Account = Pick<typeof users.$inferSelect, keyof typeof accountColumns> &
  Pick<AuthenticatedUser, 'sessionId'>;

export const SESSION_USER_JOIN = matchKey(users, sessions.orgId, sessions.userId);

function getInspectionRightEnd(account: Account, graceCutoff: string): string | undefined {
  const { role, deactivatedAt, inspectorRoleEndedAt: roleEndedAt } = account;
  if (hasPermission(role, 'runInspections')) return deactivatedAt ?? undefined;
  if (roleEndedAt === null || roleEndedAt <= graceCutoff) return undefined;
  return clampTimestamp(roleEndedAt, deactivatedAt ?? roleEndedAt);
}

/** Throws `user_inactive` once a deactivated account's grace period has ended. */
export function getAuthenticatedUser(account: Account, clock: Clock): AuthenticatedUser {
  const { email, role, deactivatedAt, staffRoleEndedAt } = account;
  const graceCutoff = getGraceCutoff(clock);
  if (deactivatedAt !== null && deactivatedAt <= graceCutoff) {
    throw new ApiError('user_inactive', 'The account is deactivated');
  }
  return {
    id: account.id,
    orgId: account.orgId,
    name: account.name,
    username: account.username,
    role,
    hasAllSites: account.hasAllSites,
    siteIds: account.siteIds,
    locale: account.locale,
    sessionId: account.sessionId,
    email: email ?? '',
    hasEmail: email !== null,
    active: deactivatedAt === null,
    inspectionRightEndedAt: getInspectionRightEnd(account, graceCutoff),
    isFormerStaff: !isStaff(role) && staffRoleEndedAt !== null && staffRoleEndedAt > graceCutoff,
  };
}

/** Returns a function that reads an access token's user, with their current role, sites and state. */
export function createAuthenticator({ db, clock }: AppContext) {
  const accountQuery = db
    .select({ account: selectJsonRow({ ...accountColumns, sessionId: sessions.id }) })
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
    const [row] = accessToken
      ? await accountQuery.execute({ tokenHash: hashToken(accessToken), now: getTimestamp(clock) })
      : [];
    if (!row) {
      throw new ApiError('unauthenticated', 'The access token is missing, expired or revoked');
    }
    return getAuthenticatedUser(row.account, clock);
  };
}
