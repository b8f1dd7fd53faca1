import { and, eq } from 'drizzle-orm';
import { type AppContext } from '../../apps/server/src/context';
import { createDatabase, type Database, type Transaction } from '../../apps/server/src/db/database';
import { organisations, recipientEmailRuns, users } from '../../apps/server/src/db/schema';
import { EMAIL_RENDERERS } from '../../apps/server/src/emailRenderers';
import { sendDueDeliveries } from '../../apps/server/src/features/email/outboxWorker';
import { createLogger } from '../../apps/server/src/logger';
import { createPdfRenderer } from '../../apps/server/src/pdf/pdfRenderer';
import { DISCARDING_MAILER } from './discardingMailer';
import { loadSetup } from './loadSetup';
import { loadSchedules } from './schedules';
import { planTimeline } from './timeline';
import { DEMO_USERS } from './users';

const PLACEHOLDER_SETTINGS = { publicUrl: 'http://localhost', trustedProxies: [] };

async function replayHistory(db: Database, logger: AppContext['logger'], timeZone: string) {
  const nowMs = Date.now();
  let replayTimeMs = nowMs;
  const context = {
    db,
    logger,
    clock: { getTimeMs: () => replayTimeMs },
    mailer: DISCARDING_MAILER,
    pdfRenderer: createPdfRenderer(),
    settings: PLACEHOLDER_SETTINGS,
  };
  const setup = await loadSetup(context, timeZone);
  await loadSchedules(context, setup);
  for (const step of planTimeline(context, setup, nowMs)) {
    replayTimeMs = step.timeMs;
    await step.executeStep();
    await sendDueDeliveries(context, EMAIL_RENDERERS);
  }
}

/** The mail viewer is empty at each start, so the server must send the latest review again. */
async function resetReviewRun(db: Database, orgId: string): Promise<void> {
  const runs = recipientEmailRuns;
  await db.delete(runs).where(and(eq(runs.orgId, orgId), eq(runs.kind, 'monthly_review')));
}

/**
 * Loads the demo organisation through the server's own write functions, in one transaction,
 * unless the database already has an organisation. Resolves to whether the demo logins exist.
 */
export async function loadDemoData(databaseUrl: string, timeZone: string): Promise<boolean> {
  const logger = createLogger('warn');
  // The pool has one connection that never expires, so every query and nested transaction runs
  // between this BEGIN and COMMIT. Closing it earlier rolls everything back.
  const db = createDatabase(databaseUrl, logger, { poolSize: 1, statementTimeoutMs: 0 });
  db.$client.options.idleTimeoutMillis = 0;
  db.transaction = (operation) => operation(db as unknown as Transaction);
  try {
    await db.execute('begin; lock table organisations in exclusive mode');
    if ((await db.$count(organisations)) === 0) await replayHistory(db, logger, timeZone);
    await db.execute('commit');
    const [admin] = await db.select().from(users).where(eq(users.email, DEMO_USERS.admin.email));
    if (admin) await resetReviewRun(db, admin.orgId);
    return admin !== undefined;
  } finally {
    await db.$client.end();
  }
}
