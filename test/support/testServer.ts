import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp, type AppOptions } from '../../apps/server/src/app';
import type { Clock } from '../../apps/server/src/clock';
import { type AppContext } from '../../apps/server/src/context';
import type { Mailer } from '../../apps/server/src/features/email/mailer';
import { startJobs } from '../../apps/server/src/jobs';
import { createLogger } from '../../apps/server/src/logger';
import { createPdfRenderer } from '../../apps/server/src/pdf/pdfRenderer';
import { createFakeMailer } from './fakeMailer';
import { createHttpClient } from './httpClient';
import { createTestClock, type TestClock } from './testClock';
import { createTestDatabase, type TestDatabase } from './testDatabase';

interface TestServerOptions<ServerClock, ServerMailer> extends AppOptions {
  clock?: ServerClock;
  mailer?: ServerMailer;
  logger?: AppContext['logger'];
  settings?: Partial<AppContext['settings']>;
  /** A database to share with another server. `close` drops only a database that it created. */
  database?: TestDatabase;
  /** Starts the e-mail worker and the scheduled jobs. */
  runJobs?: boolean;
}

/** Starts the real app in this process, on an ephemeral loopback port and its own database. */
export async function createTestServer<
  ServerClock extends Clock = TestClock,
  ServerMailer extends Mailer = ReturnType<typeof createFakeMailer>,
>(options: TestServerOptions<ServerClock, ServerMailer> = {}) {
  const database = options.database ?? (await createTestDatabase());
  const clock = (options.clock ?? createTestClock()) as ServerClock;
  const mailer = (options.mailer ?? createFakeMailer()) as ServerMailer;

  // The listener comes first, because the app's `publicUrl` needs its port.
  const listener = createServer({ keepAliveTimeout: 120_000 }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  const context: AppContext = {
    db: database.db,
    clock,
    mailer,
    pdfRenderer: createPdfRenderer(),
    logger: options.logger ?? createLogger('error'),
    settings: { publicUrl: url, trustedProxies: [], ...options.settings },
  };
  let app: Awaited<ReturnType<typeof createApp>>;
  let jobs: ReturnType<typeof startJobs> | undefined;

  async function close() {
    listener.close().closeAllConnections();
    await Promise.all([app?.close(), jobs?.stop()]);
    if (!options.database) await database.drop();
  }

  /** Replaces the app, and so its in-memory state, as a restart does. The address stays. */
  async function restartApp() {
    await app?.close();
    context.pdfRenderer = createPdfRenderer();
    app = await createApp(context, options);
    await app.ready();
  }

  try {
    await restartApp();
    listener.on('request', (request, response) => app.routing(request, response));
    listener.on('clientError', (error, socket) => app.server.emit('clientError', error, socket));
    if (options.runJobs) jobs = startJobs(context);
  } catch (error) {
    await close();
    throw error;
  }
  const request = createHttpClient(url);
  return {
    url,
    app,
    context,
    database,
    db: database.db,
    clock,
    mailer,
    request,
    restartApp,
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer<TestClock>>>;
