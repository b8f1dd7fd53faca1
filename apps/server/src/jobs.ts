import { MINUTE_MS } from '@tallywalk/core';
import { Cron } from 'croner';
import type { AppContext } from './context';
import { runWithJobLock } from './db/jobLock';
import { deleteExpiredHits } from './db/rateLimits';
import { EMAIL_RENDERERS } from './emailRenderers';
import { deleteExpiredSignInRecords } from './features/auth/sessions';
import { startOutboxWorker } from './features/email/outboxWorker';
import { runEscalationJob } from './features/escalation/escalationJob';
import { runRecipientEmailJob } from './features/recipient-emails/recipientEmailJob';
import { runMorningEmailJob } from './features/schedules/morningEmailJob';

const ESCALATION_CRON_PATTERN = '*/5 * * * *';
/** Every zone's offset is a multiple of 15 minutes. */
const LOCAL_HOUR_CRON_PATTERN = '*/15 * * * *';
const CLEAN_UP_CRON_PATTERN = '0 * * * *';

export interface RunningJob {
  /** Resolves once the run in progress has ended. */
  stop(): Promise<void>;
}

/** Runs `runJob` now and then on `cronPattern`, in one process at a time. A failed run is logged. */
function scheduleJob(
  context: AppContext,
  jobName: string,
  cronPattern: string,
  runJob: (context: AppContext) => Promise<unknown>,
): RunningJob {
  let currentRun: Promise<unknown> | null = null;
  const startRun = (scheduledAtMs: number) => {
    const jobRun = { jobName, scheduledAt: new Date(scheduledAtMs).toISOString() };
    currentRun ??= runWithJobLock(context.db, jobRun, () => runJob(context))
      .catch((error) => context.logger.error({ err: error, jobName }, 'job failed'))
      .finally(() => (currentRun = null));
  };
  const schedule = new Cron(cronPattern, { timezone: 'UTC' }, () =>
    // Rounding gives every process the same time for the same run.
    startRun(Math.round(context.clock.getTimeMs() / MINUTE_MS) * MINUTE_MS),
  );
  startRun(context.clock.getTimeMs());
  return {
    async stop() {
      schedule.stop();
      await currentRun;
    },
  };
}

/** Starts the background work. Any number of processes can run it on one database. */
export function startJobs(context: AppContext): RunningJob {
  const jobs = [
    startOutboxWorker(context, EMAIL_RENDERERS),
    scheduleJob(context, 'escalation', ESCALATION_CRON_PATTERN, runEscalationJob),
    scheduleJob(context, 'morning-email', LOCAL_HOUR_CRON_PATTERN, runMorningEmailJob),
    scheduleJob(context, 'recipient-email', LOCAL_HOUR_CRON_PATTERN, runRecipientEmailJob),
    scheduleJob(context, 'clean-up', CLEAN_UP_CRON_PATTERN, () =>
      Promise.all([deleteExpiredSignInRecords(context), deleteExpiredHits(context)]),
    ),
  ];
  return {
    async stop() {
      await Promise.all(jobs.map((job) => job.stop()));
    },
  };
}
