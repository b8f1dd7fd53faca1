import { ApiError, MINUTE_MS } from '@tallywalk/core';
import { and, asc, eq, gt } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../../clock';
import type { Database, Queryable } from '../../db/database';
import { signInFailures } from '../../db/schema';
import { acquireTransactionLock } from '../../db/transactionLock';
import { API_I18N } from '../../i18n';
import { isKnownDevice } from './deviceTokens';
import { verifyPassword } from './passwords';
import { hashToken } from './tokens';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MINUTES = 15;

interface PasswordAttempt {
  /** From `getAccountKey`, or the sign-in name if it has no account. */
  accountKey: string;
  password: string;
  passwordHash: string | null;
  clientNetwork: string;
  deviceToken?: string;
}

/** An account's address and username share one limit. */
export function getAccountKey({ orgId, id }: { orgId: string; id: string }): string {
  return `@${orgId}/${id}`;
}

/**
 * Includes the known device, or else `clientNetwork`, so that guesses from elsewhere never block the
 * account's owner, and `passwordHash`, so that setting a new password ends the block.
 */
function getAttemptKey(attempt: PasswordAttempt): string {
  const { accountKey, clientNetwork, deviceToken, passwordHash } = attempt;
  const source = isKnownDevice(accountKey, passwordHash, deviceToken) ? deviceToken : clientNetwork;
  return hashToken(`${accountKey} ${source} ${passwordHash}`);
}

/** Throws `rate_limited` while `attemptKey` has its maximum of failures within the window. */
async function assertBelowFailureLimit(
  db: Queryable,
  clock: Clock,
  attemptKey: string,
): Promise<void> {
  const failures = await db
    .select({ expiresAt: signInFailures.expiresAt })
    .from(signInFailures)
    .where(
      and(
        eq(signInFailures.attemptKey, attemptKey),
        gt(signInFailures.expiresAt, getTimestamp(clock)),
      ),
    )
    .orderBy(asc(signInFailures.expiresAt));
  const limitingFailure = failures.at(-MAX_FAILURE_COUNT);
  if (!limitingFailure) return;

  const retryAfterMs = Date.parse(limitingFailure.expiresAt) - clock.getTimeMs();
  throw new ApiError(
    'rate_limited',
    `The limit is ${MAX_FAILURE_COUNT} failed sign-ins in ${WINDOW_MINUTES} minutes; ` +
      `retry in ${API_I18N.t('common.time.minutes', { count: Math.ceil(retryAfterMs / MINUTE_MS) })}`,
    { retryAfterSeconds: Math.ceil(retryAfterMs / 1000) },
  );
}

/**
 * Checks the limit again, and counts a failure, under a lock shared by all server processes.
 * Parallel attempts therefore learn the result of no more guesses than sequential ones.
 */
function recordSignInAttempt(
  db: Database,
  clock: Clock,
  attemptKey: string,
  isPasswordCorrect: boolean,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, attemptKey);
    await assertBelowFailureLimit(transaction, clock, attemptKey);
    if (isPasswordCorrect) return;
    await transaction
      .insert(signInFailures)
      .values({ attemptKey, expiresAt: getTimestamp(clock, WINDOW_MINUTES * MINUTE_MS) });
  });
}

/** Verifies a password within the limit on guesses. Call it within `app.runPasswordTask`. */
export async function verifyPasswordAttempt(
  db: Database,
  clock: Clock,
  attempt: PasswordAttempt,
): Promise<boolean> {
  const attemptKey = getAttemptKey(attempt);
  await assertBelowFailureLimit(db, clock, attemptKey);
  const isPasswordCorrect = await verifyPassword(attempt.passwordHash, attempt.password);
  await recordSignInAttempt(db, clock, attemptKey, isPasswordCorrect);
  return isPasswordCorrect;
}
