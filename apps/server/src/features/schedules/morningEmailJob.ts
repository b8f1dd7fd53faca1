import { addDays, getCalendarDay, getHourOfDay, hasSite } from '@tallywalk/core';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { createOrganisationScope } from '../../access/accessScope';
import type { AppContext } from '../../context';
import { morningEmailRuns, organisations, users } from '../../db/schema';
import { queueEmails } from '../email/outbox';
import { loadMorningEntries } from './morningSummary';

const MORNING_HOUR = 7;
/** How far back a message reaches after days on which the server was not running. */
const MAX_CATCH_UP_DAY_COUNT = 7;

export const MORNING_RECIPIENT_CONDITION = and(
  eq(users.role, 'supervisor'),
  isNull(users.deactivatedAt),
  eq(users.receivesMorningEmail, true),
);

interface OrganisationRun {
  orgId: string;
  timeZone: string;
  lastRunDate: string | null;
}

/** The run and its e-mails commit together, so a restart neither repeats nor loses one. */
function queueOrganisationEmails(
  { db, clock }: AppContext,
  { orgId, timeZone, lastRunDate }: OrganisationRun,
  today: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(morningEmailRuns)
      .values({ orgId, date: today })
      .onConflictDoUpdate({
        target: morningEmailRuns.orgId,
        set: { date: today },
        setWhere: lt(morningEmailRuns.date, today),
      });
    if (rowCount === 0) return;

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
  });
}

/** Queues each organisation's e-mails once a day, at the first run from 07:00 in its zone. */
export async function runMorningEmailJob(context: AppContext): Promise<void> {
  const { db, clock, logger } = context;
  const runs = await db
    .select({
      orgId: organisations.id,
      timeZone: organisations.timeZone,
      lastRunDate: morningEmailRuns.date,
    })
    .from(organisations)
    .leftJoin(morningEmailRuns, eq(morningEmailRuns.orgId, organisations.id));
  for (const run of runs) {
    const { orgId, timeZone, lastRunDate } = run;
    const nowMs = clock.getTimeMs();
    const today = getCalendarDay(nowMs, timeZone);
    if (getHourOfDay(nowMs, timeZone) < MORNING_HOUR || (lastRunDate ?? '') >= today) continue;
    await queueOrganisationEmails(context, run, today).catch((error: unknown) =>
      logger.error({ err: error, orgId }, 'morning e-mails failed'),
    );
  }
}
