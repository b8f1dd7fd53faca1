import { join } from 'node:path';
import { MailDev } from 'maildev';
import { openMigratedDatabase } from '../apps/server/src/db/migrate';
import { runEntryPoint } from '../apps/server/src/entryPoint';
import { createSmtpMailer } from '../apps/server/src/features/email/smtpMailer';
import { createLogger } from '../apps/server/src/logger';
import { startConsoleBundler, startPhoneBundler } from './bundlers';
import { loadDemoData } from './demo/loadDemoData';
import { DEMO_PASSWORD, getDemoLogin, LISTED_LOGINS } from './demo/users';
import { startDevServer } from './devServer';
import { ROOT_DIRECTORY } from './paths';
import { assertPortsAreFree, HOST, PORTS } from './ports';
import { ensureDevDatabase } from './postgres';

const MAIL_FROM = 'Tallywalk <tallywalk@example.org>';
const SERVER_URL = `http://${HOST}:${PORTS.server}`;
const PHONE_URL = `http://${HOST}:${PORTS.phone}`;
const CONSOLE_DIRECTORY = join(ROOT_DIRECTORY, '.cache', 'console');

/** Returns the URL of its SMTP listener, which has an ephemeral port. */
async function startMailViewer(): Promise<string> {
  const ports = { smtp: 0, web: PORTS.mailViewer };
  const { smtp } = await new MailDev({ ...ports, ip: HOST, webIp: HOST, silent: true }).start();
  return `smtp://${HOST}:${smtp.getPort()}`;
}

function printSummary(hasDemoLogins: boolean): void {
  console.log('\nTallywalk is running. Ctrl-C stops it.\n');
  console.log(`  Phone app    ${PHONE_URL}`);
  console.log(`  Console      ${SERVER_URL}/console/  (supervisor, admin or client)`);
  console.log(`  Mail viewer  http://${HOST}:${PORTS.mailViewer}\n`);
  if (!hasDemoLogins) {
    console.log('The database has its own organisation, so no demo data was loaded.');
    return;
  }
  console.log(`Demo logins, all with the password ${DEMO_PASSWORD}\n`);
  for (const [description, userKey] of LISTED_LOGINS) {
    console.log(`  ${description.padEnd(25)}${getDemoLogin(userKey).email}`);
  }
}

async function runDevEnvironment(): Promise<void> {
  // Exiting runs the listeners that stop the bundlers; dying of the signal would skip them.
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  await assertPortsAreFree();
  const databaseUrl = await ensureDevDatabase();
  const logger = createLogger('warn');
  const db = await openMigratedDatabase(databaseUrl, logger);

  console.log('Building the phone app and the console. The first start takes about a minute.');
  const [hasDemoLogins, smtpUrl] = await Promise.all([
    loadDemoData(databaseUrl, Intl.DateTimeFormat().resolvedOptions().timeZone),
    startMailViewer(),
    startPhoneBundler(PHONE_URL, SERVER_URL),
    startConsoleBundler(CONSOLE_DIRECTORY),
  ]);
  await startDevServer({
    db,
    logger,
    mailer: createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM, publicUrl: SERVER_URL }),
    port: PORTS.server,
    consoleDirectory: CONSOLE_DIRECTORY,
    phoneOrigins: [PHONE_URL, `http://localhost:${PORTS.phone}`],
  });
  printSummary(hasDemoLogins);
}

await runEntryPoint(runDevEnvironment);
