import { createIssueText, type PasswordChangeBody } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { users } from '../../db/schema';
import { createValidationError } from '../../http/errorHandler';
import type { AuthenticatedUser } from '../auth/authenticator';
import { hashPassword } from '../auth/passwords';
import { revokeUserSessions } from '../auth/sessions';
import { getAccountKey, verifyPasswordAttempt } from '../auth/signInLimit';
import { revokePasswordTokens } from './passwordTokens';
import { getUserRow, matchUser } from '../users/userQueries';

/** The status is 400, because an app takes 401 for the end of its session. */
function rejectCurrentPassword(): never {
  const message = createIssueText('common.accounts.wrongCurrentPassword');
  throw createValidationError([{ path: 'currentPassword', message }]);
}

/** Revokes the user's links and other sessions. A wrong `currentPassword` counts as a failed sign-in. */
export async function changeOwnPassword(
  { db, clock }: AppContext,
  user: AuthenticatedUser,
  { currentPassword, newPassword }: PasswordChangeBody,
  clientNetwork: string,
): Promise<void> {
  const { passwordHash } = await getUserRow(db, user);
  const isPasswordCorrect = await verifyPasswordAttempt(db, clock, {
    accountKey: getAccountKey(user),
    password: currentPassword,
    passwordHash,
    clientNetwork,
  });
  if (passwordHash === null || !isPasswordCorrect) rejectCurrentPassword();

  const newPasswordHash = await hashPassword(newPassword);
  await db.transaction(async (transaction) => {
    // Matching the verified hash keeps a concurrent reset by an admin from being overwritten.
    const { rowCount } = await transaction
      .update(users)
      .set({ passwordHash: newPasswordHash })
      .where(and(matchUser(user), eq(users.passwordHash, passwordHash)));
    if (rowCount === 0) rejectCurrentPassword();
    await revokePasswordTokens(transaction, user);
    await revokeUserSessions(transaction, user.orgId, user.id, user.sessionId);
  });
}
