import { destination } from 'pino';
import { createApp } from './app';
import { createSystemClock } from './clock';
import type { App } from './context';
import { openMigratedDatabase } from './db/migrate';
import { runEntryPoint } from './entryPoint';
import { createSmtpMailer } from './features/email/smtpMailer';
import { configureImageLibrary } from './features/photos/imageLibrary';
import { startJobs } from './jobs';
import { createLogger } from './logger';
import { CONSOLE_DIRECTORY } from './paths';
import { createPdfRenderer } from './pdf/pdfRenderer';
import { ConfigurationError, parseSettings } from './settings';

/** One write for many lines under load. */
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 100 };
const IDLE_CHECK_INTERVAL_MS = 100;
const REQUEST_DRAIN_TIMEOUT_MS = 8000;
const SHUTDOWN_TIMEOUT_MS = 30_000;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the terminal has also sent.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Stops listening, and gives the requests in progress a limited time to finish. */
async function closeApp(app: App): Promise<void> {
  // A keep-alive connection stays open after its last reply.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS).unref();
  await app.close();
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger('info', destination(LOG_BUFFERING));
  const db = await openMigratedDatabase(settings.databaseUrl, logger);
  const mailer = createSmtpMailer(settings);
  const context = {
    db,
    mailer,
    logger,
    settings,
    clock: createSystemClock(),
    pdfRenderer: createPdfRenderer(),
  };
  configureImageLibrary();
  // Node's own report would print a failed query's parameter values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });

  const app = await createApp(context, { consoleDirectory: CONSOLE_DIRECTORY });
  const stopSignal = waitForStopSignal();
  await app.listen({ host: settings.host, port: settings.port }).catch((error: Error) => {
    throw new ConfigurationError(`HOST and PORT must name a free address: ${error.message}`);
  });
  const jobs = startJobs(context);

  logger.info({ signal: await stopSignal }, 'shutting down');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([closeApp(app), jobs.stop()]);
  mailer.close();
  await db.$client.end();
  logger.info('stopped');
}

await runEntryPoint(runServer);
