import { readFile } from 'node:fs/promises';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { expect, onTestFinished } from 'vitest';
import { runStatement } from '../../dev/postgres';
import { sendOverHttp } from './phoneTransport';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';
import { createTestPhone } from './testPhone';
import { createTestServer } from './testServer';

export function readFixture(fileName) {
  return readFile(new URL(`../fixtures/${fileName}`, import.meta.url), 'utf8');
}

/** Serves a release's migrated dump. `replies` has that release's reply for each path. */
export async function restoreFixture(
  version,
  statementBeforeMigration = '',
  createClock = createTestClock,
) {
  const { dumpedAt, replies } = JSON.parse(await readFixture(`database-${version}.json`));
  const database = await createTestDatabase({ migrate: false });
  onTestFinished(database.drop);
  const dump = await readFixture(`database-${version}.sql`);
  await runStatement(database.url, dump + statementBeforeMigration);
  await database.applyMigrations();
  const server = await createTestServer({ database, clock: createClock(Date.parse(dumpedAt)) });
  onTestFinished(server.close);
  return { server, replies };
}

export async function expectNoCredentials({ db }) {
  const credentials = await db.$client.query(`
    select from users where password_hash is not null
    union all select from email_link_tokens
    union all select from sessions
    union all select from password_tokens`);
  expect(credentials.rowCount).toBe(0);
}

/** Only bootstrap has a `cursor`, which is opaque. Its records are in no fixed order. */
function normaliseReply({ cursor, ...body }) {
  return mapValues(body, (value) => (cursor && Array.isArray(value) ? sortBy(value, 'id') : value));
}

/** Also expects the stored cursor to be valid. */
export async function expectStoredReplies(server, user, replies) {
  const getReply = (path) => server.request('GET', path, { user });
  for (const [path, expectedBody] of Object.entries(replies)) {
    expect(normaliseReply((await getReply(path)).body), path).toMatchObject(
      normaliseReply(expectedBody),
    );
  }
  const { cursor } = replies['/sync/bootstrap'];
  expect((await getReply(`/sync/changes?since=${cursor}`)).status).toBe(200);
}

/** Starts the app in airplane mode on a fixture's storage. Its stored address leads to `server`. */
export async function launchStoredPhone(server, { secrets, stores, files }) {
  const handleRequest = (request) =>
    sendOverHttp({ ...request, url: request.url.replace(new URL(request.url).origin, server.url) });
  const phone = createTestPhone({ clock: server.clock, handleRequest });
  onTestFinished(phone.killApp);

  const { disk } = phone;
  disk.secrets = new Map(Object.entries(secrets));
  for (const [storeId, { encryptionKey, values }] of Object.entries(stores)) {
    disk.stores.set(storeId, { encryptionKey, values: new Map(Object.entries(values)) });
  }
  for (const [path, base64] of Object.entries(files)) {
    disk.files.set(path, Buffer.from(base64, 'base64'));
  }
  phone.setAirplaneMode(true);
  await phone.launchApp();
  return phone;
}
