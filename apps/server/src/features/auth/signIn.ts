import { ApiError, type LoginBody } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { users } from '../../db/schema';
import { convertToAsciiAddress, matchEmailAddress } from '../../emailAddresses';
import { getClientNetwork } from '../../http/clientNetwork';
import { accountColumns, getAuthenticatedUser, type AuthenticatedUser } from './authenticator';
import { verifyPassword } from './passwords';
import type { SessionContext } from './sessions';
import { assertBelowFailureLimit, getAttemptKey, recordSignInAttempt } from './signInLimit';

type SessionStarter<Session> = (
  context: SessionContext,
  user: AuthenticatedUser,
) => Promise<Session>;

function rejectCredentials(): never {
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}

/** Calls `startSession` for an active user. Only a correct password reveals an account's state. */
async function signIn<Session>(
  { db, clock }: AppContext,
  { email, password }: LoginBody,
  clientNetwork: string,
  startSession: SessionStarter<Session>,
): Promise<Session> {
  const [{ passwordHash } = { passwordHash: null }] = await db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(matchEmailAddress(users.email, email));
  const attemptKey = getAttemptKey(convertToAsciiAddress(email), clientNetwork, passwordHash);
  await assertBelowFailureLimit(db, clock, attemptKey);

  const isPasswordCorrect = await verifyPassword(passwordHash, password);
  await recordSignInAttempt(db, clock, attemptKey, isPasswordCorrect);
  if (passwordHash === null || !isPasswordCorrect) rejectCredentials();

  return db.transaction(async (transaction) => {
    // With this lock, a concurrent password change either fails the sign-in or revokes its session.
    const [row] = await transaction
      .select({ account: accountColumns, removed: users.removed })
      .from(users)
      .where(and(matchEmailAddress(users.email, email), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (!row) rejectCredentials();
    if (row.removed)
      throw new ApiError('no_organisation', 'No organisation linked to this account');

    const user = getAuthenticatedUser(row.account, clock);
    if (!user.active) throw new ApiError('user_inactive', 'The account is deactivated');
    return startSession({ db: transaction, clock }, user);
  });
}

/** The whole attempt waits in the password queue, so that waiting attempts run no queries. */
export function queueSignIn<Session>(
  context: AppContext,
  request: FastifyRequest<{ Body: LoginBody }>,
  startSession: SessionStarter<Session>,
): Promise<Session> {
  const clientNetwork = getClientNetwork(request);
  return request.server.runPasswordTask(request, () =>
    signIn(context, request.body, clientNetwork, startSession),
  );
}
