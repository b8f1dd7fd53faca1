import { hash } from 'node:crypto';
import { ApiError, MINUTE_MS } from '@tallywalk/core';
import { and, count, gt, inArray, lte, min } from 'drizzle-orm';
import maxBy from 'lodash/maxBy.js';
import { getTimestamp, type Clock } from '../clock';
import type { Queryable, Transaction } from './database';
import { rateLimitHits } from './schema';

export interface RateLimit {
  /** Says what is counted, as in `requests from one label`. */
  name: string;
  /** What it is counted for. Only a digest is stored. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

function getLimitKey({ name, subject, windowMs }: RateLimit): string {
  return hash('sha256', JSON.stringify([name, subject, windowMs]), 'base64url');
}

/** Throws `rate_limited`, for the limit with the longest wait, if any of `limits` is reached. */
export async function assertBelowLimits(
  db: Queryable,
  clock: Clock,
  limits: RateLimit[],
): Promise<void> {
  const { limitKey, expiresAt } = rateLimitHits;
  const limitByKey = new Map(limits.map((limit) => [getLimitKey(limit), limit]));
  const rows = await db
    .select({ limitKey, hitCount: count(), firstExpiry: min(expiresAt) })
    .from(rateLimitHits)
    .where(and(inArray(limitKey, [...limitByKey.keys()]), gt(expiresAt, getTimestamp(clock))))
    .groupBy(limitKey);
  const reachedLimits = rows.flatMap((row) => {
    const limit = limitByKey.get(row.limitKey);
    if (!limit || !row.firstExpiry || row.hitCount < limit.maxCount) return [];
    return { ...limit, waitMs: Date.parse(row.firstExpiry) - clock.getTimeMs() };
  });
  const reached = maxBy(reachedLimits, 'waitMs');
  if (!reached) return;
  throw new ApiError(
    'rate_limited',
    `The limit is ${reached.maxCount} ${reached.name} in ${reached.windowMs / MINUTE_MS} minutes`,
    { retryAfterSeconds: Math.ceil(reached.waitMs / 1000) },
  );
}

/** Counts a hit against all of `limits`, or throws. The caller holds a lock that covers them. */
export async function consumeLimits(
  transaction: Transaction,
  clock: Clock,
  limits: RateLimit[],
): Promise<void> {
  await assertBelowLimits(transaction, clock, limits);
  await transaction.insert(rateLimitHits).values(
    limits.map((limit) => ({
      limitKey: getLimitKey(limit),
      expiresAt: getTimestamp(clock, limit.windowMs),
    })),
  );
}

export async function deleteExpiredHits({ db, clock }: { db: Queryable; clock: Clock }) {
  await db.delete(rateLimitHits).where(lte(rateLimitHits.expiresAt, getTimestamp(clock)));
}
