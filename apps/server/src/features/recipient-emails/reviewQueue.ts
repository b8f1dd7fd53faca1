import { listReviewedMonths } from '@tallywalk/core';
import { and, eq, lt } from 'drizzle-orm';
import uniq from 'lodash/uniq.js';
import type { Clock } from '../../clock';
import type { Queryable, Transaction } from '../../db/database';
import { inspections } from '../../db/schema';
import { queueEmails } from '../email/outbox';
import type { PeriodicRun } from '../email/periodicRuns';
import { listReviewedSites } from './reviewedSites';

async function wasInUse(db: Queryable, { orgId, dueTimeMs }: PeriodicRun): Promise<boolean> {
  const rows = await db
    .select({ id: inspections.id })
    .from(inspections)
    .where(
      and(
        eq(inspections.orgId, orgId),
        lt(inspections.receivedAt, new Date(dueTimeMs).toISOString()),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** Queues one review for each address and due month. Its sites are chosen when it is sent. */
export async function queueReviews(
  transaction: Transaction,
  clock: Clock,
  run: PeriodicRun,
): Promise<void> {
  const { orgId, date, lastRunDate } = run;
  // An organisation's first run can be for a month before it existed.
  if (lastRunDate === null && !(await wasInUse(transaction, run))) return;
  for (const reviewRange of listReviewedMonths(date, lastRunDate)) {
    const emails = (await listReviewedSites(transaction, orgId, reviewRange))
      .filter((site) => site.isReviewDue)
      .flatMap((site) => site.recipientSettings)
      .flatMap(({ email, receivesMonthlyReport }) => (receivesMonthlyReport ? email : []));
    await queueEmails(
      transaction,
      clock,
      uniq(emails).map((recipientEmail) => ({
        orgId,
        kind: 'monthly_review',
        recipientEmail,
        reviewRange,
      })),
    );
  }
}
