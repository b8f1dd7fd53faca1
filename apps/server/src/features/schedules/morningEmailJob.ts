import { addDays, getHourOfDay, hasSite } from '@tallywalk/core';
import { and, eq, isNull } from 'drizzle-orm';
import { createOrganisationScope } from '../../access/accessScope';
import type { Clock } from '../../clock';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema';
import { queueEmails } from '../email/outbox';
import { queueDueRuns, type PeriodicRun } from '../email/periodicRuns';
import { loadMorningEntries } from './morningSummary';

const MORNING_HOUR = 7;
/** How far back a message reaches after days on which the server was not running. */
const MAX_CATCH_UP_DAY_COUNT = 7;

export const MORNING_RECIPIENT_CONDITION = and(
  eq(users.role, 'supervisor'),
  isNull(users.deactivatedAt),
  eq(users.receivesMorningEmail, true),
);

async function queueMorningEmails(
  transaction: Transaction,
  clock: Clock,
  { orgId, timeZone, date: today, lastRunDate }: PeriodicRun,
): Promise<void> {
  const from = lastRunDate ?? addDays(today, -1);
  const minDate = addDays(today, -MAX_CATCH_UP_DAY_COUNT);
  const morningRange = { from: from > minDate ? from : minDate, to: today };
  const scope = { ...createOrganisationScope(orgId), timeZone };
  const entries = await loadMorningEntries(transaction, scope, morningRange);
  if (entries.length === 0) return;

  const supervisors = await transaction
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), MORNING_RECIPIENT_CONDITION));
  const emails = supervisors.flatMap(({ id, email, ...access }) =>
    email && entries.some(({ siteId }) => hasSite(access, siteId))
      ? { orgId, kind: 'morning' as const, userId: id, recipientEmail: email, morningRange }
      : [],
  );
  await queueEmails(transaction, clock, emails);
}

/** Queues each organisation's e-mails once a day, at the first run from 07:00 in its zone. */
export function runMorningEmailJob(context: AppContext): Promise<void> {
  return queueDueRuns(context, {
    kind: 'morning',
    getDueTimeMs: (nowMs, timeZone) =>
      getHourOfDay(nowMs, timeZone) < MORNING_HOUR ? null : nowMs,
    queueRun: queueMorningEmails,
  });
}
