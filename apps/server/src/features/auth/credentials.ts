import { ApiError, type LoginBody } from '@tallywalk/core';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { users } from '../../db/schema';
import { accountColumns, getAuthenticatedUser, type AuthenticatedUser } from './authenticator';
import { verifyPassword } from './passwords';
import { assertBelowFailureLimit, getAttemptKey, recordSignInAttempt } from './signInLimit';

/** Returns the active user with these credentials. Only a correct password reveals their state. */
export async function verifyCredentials(
  { db, clock }: AppContext,
  { email, password }: LoginBody,
  clientAddress: string,
): Promise<AuthenticatedUser> {
  const attemptKey = getAttemptKey(email, clientAddress);
  await assertBelowFailureLimit(db, clock, attemptKey);

  const [row] = await db
    .select({ account: accountColumns, passwordHash: users.passwordHash, removed: users.removed })
    .from(users)
    .where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(row?.passwordHash ?? null, password);
  await recordSignInAttempt(db, clock, attemptKey, isPasswordCorrect);

  if (!row || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  if (row.removed) throw new ApiError('no_organisation', 'No organisation linked to this account');
  if (row.account.deactivatedAt !== null) {
    throw new ApiError('user_inactive', 'The account is deactivated');
  }
  return getAuthenticatedUser(row.account, clock);
}
