import { getLatestReviewTimeMs, getLatestSummaryTimeMs } from '@tallywalk/core';
import type { AppContext } from '../../context';
import { queueDueRuns } from '../email/periodicRuns';
import { queueReviews } from './reviewQueue';
import { queueSummaries } from './summaryQueue';

const PERIODIC_EMAILS = [
  { kind: 'daily_summary', getDueTimeMs: getLatestSummaryTimeMs, queueRun: queueSummaries },
  { kind: 'monthly_review', getDueTimeMs: getLatestReviewTimeMs, queueRun: queueReviews },
] as const;

/** Queues each organisation's summaries and reviews once, at the first run after they are due. */
export async function runRecipientEmailJob(context: AppContext): Promise<void> {
  for (const periodicEmail of PERIODIC_EMAILS) await queueDueRuns(context, periodicEmail);
}
