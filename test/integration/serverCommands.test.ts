import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFailed } from 'vitest';
import { createEmail, createTestOrganisation } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { getRecipientLinkPath } from '../support/outbox';
import { createServerBuild } from '../support/serverProcess';
import { createTestClock } from '../support/testClock';
import { createTestDatabase } from '../support/testDatabase';
import { uploadPhoto } from '../support/testImages';
import { waitUntil } from '../support/waitUntil';

let database;
let build;
let environment;
let server;

beforeAll(async () => {
  database = await createTestDatabase({ migrate: false });
  build = await createServerBuild();
  environment = { DATABASE_URL: database.url };
  [server] = await Promise.all([build.startServer(environment), build.startServer(environment)]);
});
afterAll(async () => {
  await build?.remove();
  await database.drop();
});

function createOrganisation({
  email = createEmail(),
  timeZone = 'europe/london',
  locale = '',
  input = '',
}) {
  const args = ['create-organisation', '--name', 'Harbour Services', '--time-zone', timeZone];
  args.push('--admin-name', 'Ada', '--admin-email', email, ...(input ? ['--password-stdin'] : []));
  if (locale) args.push('--locale', locale);
  return build.runAdminCommand(args, environment, input);
}

const logIn = (email, password) =>
  server.request('POST', '/auth/login', { body: { email, password } });

describe('start', () => {
  it('migrates a new database from two processes at once, and leaves it empty', async () => {
    expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
    expect((await database.db.$client.query('select from organisations')).rowCount).toBe(0);
  });

  // Windows has no SIGTERM.
  it.skipIf(process.platform === 'win32')('shuts down when npm alone gets SIGTERM', async () => {
    const manifest = { type: 'module', scripts: { start: 'node dist/main.js' } };
    await writeFile(join(build.directory, 'package.json'), JSON.stringify(manifest));
    const npm = spawn('npm', ['start', '--no-update-notifier'], {
      cwd: build.directory,
      env: build.getEnvironment(environment),
    });
    let log = '';
    npm.stdout.on('data', (chunk) => (log += chunk));
    const [, serverPid] = await waitUntil(() => /"pid":(\d+).*listening at/.exec(log));
    onTestFailed(() => process.kill(Number(serverPid)));

    npm.kill('SIGTERM');
    await expect.poll(() => log, { timeout: 20_000 }).toContain('"msg":"stopped"');
  });

  it.each([
    [
      /^Exit code 1: SMTP_URL is required.*\nPORT must be.*\n$/,
      () => ({ SMTP_URL: '', PORT: 'x' }),
    ],
    [
      /^Exit code 1: DATABASE_URL does not connect.*\n$/,
      () => ({ DATABASE_URL: database.url.replace(database.name, `${database.name}_missing`) }),
    ],
    [/HOST and PORT must.*EADDRINUSE/, () => ({ PORT: new URL(server.url).port })],
  ])('fails with %s', async (expectedOutput, getOverrides) => {
    await expect(build.startServer({ ...environment, ...getOverrides() })).rejects.toThrow(
      expectedOutput,
    );
  });
});

describe('admin commands', () => {
  it('creates an admin with a password from one line, once, and resets the epoch', async () => {
    const email = createEmail();
    const password = ` ${randomUUID()} é `;
    const creation = await createOrganisation({
      email: email.toUpperCase(),
      locale: 'es',
      input: `${password}\r\nx`,
    });
    expect(creation).toMatchObject({ exitCode: 0, stderr: '' });
    const reader = await createFeedReader(
      server,
      (await logIn(email, password.normalize('NFD'))).body,
    );
    expect(reader.bootstrap).toMatchObject({
      organisation: { name: 'Harbour Services', timeZone: 'Europe/London', locale: 'es' },
      users: [{ email, role: 'admin' }],
      sites: [],
    });

    expect(await createOrganisation({ email })).toMatchObject({
      exitCode: 1,
      stderr: `${email} already has an account\n`,
    });
    const reset = await build.runAdminCommand(['reset-sync-epoch'], environment);
    expect(reset.stdout).toBe('Reset the sync epoch of 1 organisation.\n');
    expect((await reader.requestPage()).status).toBe(410);
  });

  it('prints a set-password link without --password-stdin', async () => {
    const [email, password] = [createEmail(), randomUUID()];
    const { stdout } = await createOrganisation({ email });
    const [, token] = /^https:\/\/tallywalk\.example\.org\/console\/set-password#token=(.+)$/m.exec(
      stdout,
    );
    await server.request('POST', '/auth/password', { body: { token, password } });
    expect((await logIn(email, password)).status).toBe(200);
  });

  it('names each invalid option', async () => {
    expect(
      await createOrganisation({ timeZone: 'Mars', locale: 'fr', input: 'short' }),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^--time-zone: Choose.*\n--locale: .*en-US.*\n--password-stdin: .*10 characters\n$/,
      ),
    });
  });

  it.each([
    [['unknown'], 'Usage:'],
    [['reset-sync-epoch', '--dry-run'], "Unknown option '--dry-run'"],
  ])('refuses %j', async (args, expectedMessage) => {
    expect(await build.runAdminCommand(args, environment)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

describe('bundle', () => {
  it('loads each library and file that the server imports on demand', async () => {
    const recipientEmail = createEmail('recipient');
    const organisation = await createTestOrganisation(
      { db: database.db, clock: createTestClock() },
      { recipientEmails: [recipientEmail] },
    );
    const user = organisation.admin;
    const photoId = await uploadPhoto(server, user);
    const body = organisation.createInspectionBody();
    await server.request('PUT', `/inspections/${randomUUID()}`, { user, body });
    const message = await build.smtpListener.waitForMessage(({ to }) => to === recipientEmail);

    for (const [path, expectedType] of [
      [`/photos/${photoId}?size=thumbnail`, 'image/jpeg'],
      [`${getRecipientLinkPath(message)}/pdf`, 'application/pdf'],
      [`/sites/${organisation.site.id}/labels`, 'application/pdf'],
      ['/r/fonts/latin', 'font/woff2'],
      ['/reports/export?format=xlsx', 'spreadsheetml'],
      ['/openapi.json', 'application/json'],
    ]) {
      const { status, headers } = await server.request('GET', path, { user });
      expect(status, path).toBe(200);
      expect(headers.get('content-type'), path).toContain(expectedType);
    }
  });
});
