import { MINUTE_MS } from '@tallywalk/core';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { assertBelowLimits, consumeLimits, type RateLimit } from '../../db/rateLimits';
import { acquireTransactionLock } from '../../db/transactionLock';
import { isKnownDevice } from './deviceTokens';
import { verifyPassword } from './passwords';
import { hashToken } from './tokens';

const FAILURE_LIMIT = { name: 'failed sign-ins', maxCount: 10, windowMs: 15 * MINUTE_MS };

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

/** Verifies a password within the limit on guesses. Call it within `app.runPasswordTask`. */
export async function verifyPasswordAttempt(
  db: Database,
  clock: Clock,
  attempt: PasswordAttempt,
): Promise<boolean> {
  const attemptKey = getAttemptKey(attempt);
  const limits: RateLimit[] = [{ ...FAILURE_LIMIT, subject: attemptKey }];
  await assertBelowLimits(db, clock, limits);
  const isPasswordCorrect = await verifyPassword(attempt.passwordHash, attempt.password);
  // Checked again under a lock that all processes share, so that parallel attempts learn the result
  // of no more guesses than sequential ones.
  await db.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, attemptKey);
    await (isPasswordCorrect ? assertBelowLimits : consumeLimits)(transaction, clock, limits);
  });
  return isPasswordCorrect;
}
