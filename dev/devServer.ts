import { createApp } from '../apps/server/src/app';
import { createSystemClock } from '../apps/server/src/clock';
import { type AppContext } from '../apps/server/src/context';
import { startJobs } from '../apps/server/src/jobs';
import { createPdfRenderer } from '../apps/server/src/pdf/pdfRenderer';
import { allowPhoneOrigins } from './phoneCors';
import { HOST } from './ports';

interface DevServerOptions extends Pick<AppContext, 'db' | 'logger' | 'mailer'> {
  /** 0 selects an ephemeral port. */
  port: number;
  consoleDirectory: string | undefined;
  phoneOrigins: string[];
}

/** Starts the real server and its jobs in this process, on loopback. */
export async function startDevServer(options: DevServerOptions) {
  const { port, consoleDirectory, phoneOrigins, ...dependencies } = options;
  const settings = { publicUrl: `http://${HOST}:${port}`, trustedProxies: [] };
  const context = {
    ...dependencies,
    settings,
    clock: createSystemClock(),
    pdfRenderer: createPdfRenderer(),
  };
  const app = await createApp(context, {
    consoleDirectory,
    configureApp: (newApp) => allowPhoneOrigins(newApp, phoneOrigins),
  });
  settings.publicUrl = await app.listen({ host: HOST, port });
  const jobs = startJobs(context);
  return { url: settings.publicUrl, stopServer: () => Promise.all([app.close(), jobs.stop()]) };
}
