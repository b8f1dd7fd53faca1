import { ApiError, isUsername, type LoginBody } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { users } from '../../db/schema';
import { convertToAsciiAddress } from '../../emailAddresses';
import { getClientNetwork } from '../../http/clientNetwork';
import { readDeviceCookie } from '../../http/sessionCookie';
import { matchSignInName } from '../users/userQueries';
import { accountColumns, getAuthenticatedUser, type AuthenticatedUser } from './authenticator';
import { createDeviceToken } from './deviceTokens';
import type { SessionContext } from './sessions';
import { getAccountKey, verifyPasswordAttempt } from './signInLimit';

type SessionStarter<Session> = (
  context: SessionContext,
  user: AuthenticatedUser,
) => Promise<Session>;

interface SignInResult<Session> {
  session: Session;
  deviceToken: string;
}

function rejectCredentials(): never {
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}

/** Calls `startSession` for an active user. Only a correct password reveals an account's state. */
async function signIn<Session>(
  { db, clock }: AppContext,
  { email: signInName, password }: LoginBody,
  source: { clientNetwork: string; deviceToken?: string },
  startSession: SessionStarter<Session>,
): Promise<SignInResult<Session>> {
  const [account] = await db
    .select({ orgId: users.orgId, id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(matchSignInName(signInName));
  const passwordHash = account?.passwordHash ?? null;
  const canonicalName = isUsername(signInName) ? signInName : convertToAsciiAddress(signInName);
  const accountKey = account ? getAccountKey(account) : canonicalName;
  const attempt = { accountKey, password, passwordHash, ...source };
  const isPasswordCorrect = await verifyPasswordAttempt(db, clock, attempt);
  if (passwordHash === null || !isPasswordCorrect) rejectCredentials();

  return db.transaction(async (transaction) => {
    // With this lock, a concurrent password change either fails the sign-in or revokes its session.
    const [row] = await transaction
      .select({ account: accountColumns, removed: users.removed })
      .from(users)
      .where(and(matchSignInName(signInName), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (!row) rejectCredentials();
    if (row.removed)
      throw new ApiError('no_organisation', 'No organisation linked to this account');

    const user = getAuthenticatedUser(row.account, clock);
    if (!user.active) throw new ApiError('user_inactive', 'The account is deactivated');
    const session = await startSession({ db: transaction, clock }, user);
    return { session, deviceToken: createDeviceToken(accountKey, passwordHash) };
  });
}

/** The whole attempt waits in the password queue, so that waiting attempts run no queries. */
export function queueSignIn<Session>(
  context: AppContext,
  request: FastifyRequest<{ Body: LoginBody }>,
  startSession: SessionStarter<Session>,
): Promise<SignInResult<Session>> {
  const source = {
    clientNetwork: getClientNetwork(request),
    deviceToken: readDeviceCookie(request),
  };
  return request.server.runPasswordTask(request, () =>
    signIn(context, request.body, source, startSession),
  );
}
