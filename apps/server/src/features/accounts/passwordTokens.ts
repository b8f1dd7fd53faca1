import { ApiError, DAY_MS, HOUR_MS } from '@tallywalk/core';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { AppContext, DatabaseContext } from '../../context';
import type { Queryable } from '../../db/database';
import { organisations, passwordTokens, users } from '../../db/schema';
import { hashPassword } from '../auth/passwords';
import { revokeUserSessions } from '../auth/sessions';
import { createToken, hashToken } from '../auth/tokens';
import { matchUser, type UserKey } from '../users/userQueries';

export const LINK_LIFETIMES_MS = { invitation: 7 * DAY_MS, password_reset: HOUR_MS };
export type PasswordLinkKind = keyof typeof LINK_LIFETIMES_MS;

type TokenContext = Pick<AppContext, 'clock'> & { db: Queryable };

function matchUserTokens({ orgId, id }: UserKey) {
  return and(eq(passwordTokens.orgId, orgId), eq(passwordTokens.userId, id));
}

/** The token is in the link's fragment, which browsers do not send, so no access log holds it. */
export async function createPasswordLink(
  { db, clock, settings }: TokenContext & { settings: { publicUrl: string } },
  user: UserKey & { email: string },
  kind: PasswordLinkKind,
): Promise<string> {
  await db
    .delete(passwordTokens)
    .where(and(matchUserTokens(user), lte(passwordTokens.expiresAt, getTimestamp(clock))));
  const token = createToken();
  await db.insert(passwordTokens).values({
    tokenHash: hashToken(token),
    orgId: user.orgId,
    userId: user.id,
    email: user.email,
    expiresAt: getTimestamp(clock, LINK_LIFETIMES_MS[kind]),
  });
  return `${settings.publicUrl}/console/set-password#token=${token}`;
}

export async function revokePasswordTokens(db: Queryable, key: UserKey): Promise<void> {
  await db.delete(passwordTokens).where(matchUserTokens(key));
}

/** Throws `invalid_token` unless `token` can be used now. */
export async function getPasswordTokenOwner({ db, clock }: TokenContext, token: string) {
  const { orgId, id, email, role, locale } = users;
  const [owner] = await db
    .select({
      orgId,
      id,
      email: passwordTokens.email,
      role,
      locale,
      organisationName: organisations.name,
      organisationLocale: organisations.locale,
    })
    .from(passwordTokens)
    .innerJoin(users, and(eq(orgId, passwordTokens.orgId), eq(id, passwordTokens.userId)))
    .innerJoin(organisations, eq(organisations.id, orgId))
    .where(
      and(
        eq(passwordTokens.tokenHash, hashToken(token)),
        gt(passwordTokens.expiresAt, getTimestamp(clock)),
        eq(passwordTokens.email, email),
        isNull(users.deactivatedAt),
      ),
    );
  if (!owner) throw new ApiError('invalid_token', 'token is unknown, expired or already used');
  return owner;
}

/** Sets the password of the token's owner, and revokes all of their links and sessions. */
export async function redeemPasswordToken(
  { db, clock }: DatabaseContext,
  { token, password }: { token: string; password: string },
): Promise<void> {
  const owner = await getPasswordTokenOwner({ db, clock }, token);
  const passwordHash = await hashPassword(password);
  await db.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ passwordHash, isPasswordFromLink: true })
      .where(matchUser(owner));
    // Checked again under the user's row lock, so that only one of concurrent requests commits.
    await getPasswordTokenOwner({ db: transaction, clock }, token);
    await revokePasswordTokens(transaction, owner);
    await revokeUserSessions(transaction, owner.orgId, owner.id);
  });
}
