import { setTimeout } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@tallywalk/core';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { emailDeliveries, users } from '../../db/schema';
import { createFairQueue } from '../../fairQueue';
import { PASSWORD_QUEUE_CAPACITY } from '../auth/passwordQueue';
import { enqueueAccountEmail } from './invitations';
import { matchSignInName } from '../users/userQueries';

/** Limits on the reset e-mails of one user, whichever clients request them. */
const RESET_EMAIL_LIMITS = [
  { windowMs: HOUR_MS, maxCount: 3 },
  { windowMs: DAY_MS, maxCount: 10 },
];
const MIN_REQUEST_DURATION_MS = 250;
/** Requests for one address wait for its row lock, and each holds a connection meanwhile. */
const MAX_CONCURRENT_REQUEST_COUNT = 2;

async function enqueueResetEmail({ db, clock }: AppContext, signInName: string): Promise<void> {
  await db.transaction(async (transaction) => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(and(matchSignInName(signInName), isNull(users.deactivatedAt)))
      .for('no key update');
    if (!user) return;

    for (const { windowMs, maxCount } of RESET_EMAIL_LIMITS) {
      const emailCount = await transaction.$count(
        emailDeliveries,
        and(
          eq(emailDeliveries.orgId, user.orgId),
          eq(emailDeliveries.userId, user.id),
          eq(emailDeliveries.kind, 'password_reset'),
          gt(emailDeliveries.createdAt, getTimestamp(clock, -windowMs)),
        ),
      );
      if (emailCount >= maxCount) return;
    }
    await enqueueAccountEmail(transaction, clock, user, 'password_reset');
  });
}

/** The function has the same result and minimum duration for known, unknown and limited accounts. */
export function createPasswordResetRequester(context: AppContext) {
  const runRequest = createFairQueue({
    concurrency: MAX_CONCURRENT_REQUEST_COUNT,
    capacity: { subject: 'password resets', ...PASSWORD_QUEUE_CAPACITY },
  });
  return async (signInName: string, clientNetwork: string): Promise<void> => {
    await Promise.all([
      setTimeout(MIN_REQUEST_DURATION_MS),
      runRequest(clientNetwork, () => enqueueResetEmail(context, signInName)),
    ]);
  };
}
