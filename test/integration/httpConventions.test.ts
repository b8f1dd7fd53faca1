import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createLogger } from '../../apps/server/src/logger';
import { runStatement } from '../../dev/postgres';
import { addInsertTrigger } from '../support/databaseFaults';
import { createEmail, createTestOrganisation } from '../support/factories';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const logLines = [];
let server;
let organisation;
let user;

beforeAll(async () => {
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  server = await createTestServer({ logger });
  organisation = await createTestOrganisation(server, { recipientEmails: [createEmail()] });
  user = organisation.admin;
});
afterAll(() => server.close());

const putInspection = (body, headers = {}) =>
  server.request('PUT', `/inspections/${randomUUID()}`, { user, body, headers });
const getBootstrap = (sender = user) => server.request('GET', '/sync/bootstrap', { user: sender });

describe('error replies', () => {
  it.each([
    ['malformed JSON', 400, 'validation_failed', 'JSON', () => '{"siteId":'],
    ['an empty body', 400, 'validation_failed', 'empty', () => ''],
    ['null', 400, 'validation_failed', 'expected object', () => 'null'],
    [
      'deep nesting',
      400,
      'validation_failed',
      '32 levels',
      () => `${'{"a":'.repeat(50_000)}0${'}'.repeat(50_000)}`,
    ],
    [
      'a million results',
      400,
      'validation_failed',
      '20000',
      () => `{"results":[${'0,'.repeat(1e6)}0]}`,
    ],
    [
      '200,000 fields',
      400,
      'validation_failed',
      '100000 fields',
      () => `{${'"a":0,'.repeat(2e5)}"a":0}`,
    ],
    [
      'over 5 MB',
      413,
      'payload_too_large',
      '5 MB',
      () => '{}'.padEnd(LIMITS.jsonBodyByteCount + 1),
    ],
  ])('answers %s with %i %s', async (_name, status, code, messagePart, createBody) => {
    const reply = await putInspection(createBody(), { 'content-type': 'application/json' });
    expect(reply).toMatchObject({
      status,
      body: { error: { code, message: expect.stringContaining(messagePart) } },
    });
  });

  it.each(['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=b'])(
    'answers a body of type %s with 415',
    async (contentType) => {
      const { status, body } = await putInspection('{}', { 'content-type': contentType });
      expect([status, body.error.code]).toEqual([415, 'unsupported_media_type']);
    },
  );

  it.each([
    ['GET', '/unknown', 404, 'not_found'],
    ['DELETE', '/health', 404, 'not_found'],
    ['GET', '/inspections/12', 400, 'validation_failed'],
    ['GET', '/inspections/%E0%A4%A', 400, 'validation_failed'],
  ])('answers %s %s with %i %s', async (method, path, expectedStatus, expectedCode) => {
    const { status, body } = await server.request(method, path, { user });
    expect([status, body.error.code]).toEqual([expectedStatus, expectedCode]);
  });

  it.each([
    ['an invalid escape', '/%zz'],
    ['a parameter over the length limit', `/inspections/${'a'.repeat(5000)}`],
    ['an unescaped space', '/a b'],
    ['a length over the header limit', `/${'a'.repeat(20_000)}`],
  ])('answers a URL with %s with the usual headers and error shape', async (_name, path) => {
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);
    socket.write(`GET ${path} HTTP/1.1\r\nHost: ${hostname}\r\nConnection: close\r\n\r\n`);
    const [head, body] = (await text(socket)).split('\r\n\r\n');

    const expectedLines = [...(await server.request('GET', '/unknown')).headers]
      .filter(([name]) => !['connection', 'content-length', 'date', 'keep-alive'].includes(name))
      .map(([name, value]) => `${name}: ${value}`.toLowerCase());
    expect(expectedLines).toContain('x-content-type-options: nosniff');
    expect(head.toLowerCase().split('\r\n')).toEqual(
      expect.arrayContaining(['http/1.1 400 bad request', ...expectedLines]),
    );
    expect(JSON.parse(body)).toEqual({
      error: { code: 'validation_failed', message: expect.any(String), details: expect.any(Array) },
    });
  });

  it('keeps the connection open for a client that is still sending an oversized body', async () => {
    const { status, headers } = await putInspection({
      text: 'x'.repeat(4 * LIMITS.jsonBodyByteCount),
    });
    expect(status).toBe(413);
    expect(headers.get('connection')).not.toBe('close');
  });

  it('gives a field issue its code and parameters beside the English message', async () => {
    const inspection = organisation.createInspectionBody();
    inspection.results[0].note = 'x'.repeat(2001);
    const { body } = await putInspection(inspection);
    expect(body.error.message).toBe('results.0.note: Use at most 2000 characters');
    expect(body.error.details).toEqual([
      {
        path: 'results.0.note',
        message: 'Use at most 2000 characters',
        code: 'common.validation.tooLong',
        params: { maxLength: 2000 },
      },
    ]);
  });

  it('lists each invalid field in details', async () => {
    const { body } = await putInspection(
      organisation.createInspectionBody({ siteId: 'depot', results: [{ itemId: 'sink' }] }),
    );
    expect(body.error.details).toEqual([
      { path: 'siteId', message: 'Must be a UUID' },
      { path: 'results.0.itemId', message: 'Must be a UUID' },
    ]);
  });
});

it('reads the role from the database on every call', async () => {
  const supervisor = await organisation.createUser({ role: 'supervisor' });
  const getStatus = async () =>
    (await server.request('GET', '/inspections', { user: supervisor })).status;
  expect(await getStatus()).toBe(200);
  await server.db.execute(sql`update users set role = 'inspector' where id = ${supervisor.id}`);
  expect(await getStatus()).toBe(403);
});

it('compresses a large reply, and allows no caching, content or other origin', async () => {
  await organisation.createTemplate({ itemCount: 500 });
  const headers = { origin: 'https://other.example.org' };
  const reply = await server.request('GET', '/sync/bootstrap', { user, headers });
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-content-type-options': 'nosniff',
  });
  expect(reply.headers.has('access-control-allow-origin')).toBe(false);
});

describe('log', () => {
  it('has one line for each request, with no password or token', async () => {
    logLines.length = 0;
    const { body: tokens } = await server.request('POST', '/auth/login', { body: user });
    const consoleLogin = await server.request('POST', '/auth/console/login', { body: user });
    const [cookie, cookieToken] = /[^=]+=([^;]+)/.exec(consoleLogin.headers.get('set-cookie'));
    await server.request('GET', '/auth/session', { headers: { cookie } });
    await server.request('POST', '/auth/login', {
      body: `{"password":${user.password}}`,
      headers: { 'content-type': 'application/json' },
    });
    await putInspection(organisation.createInspectionBody());
    const scoreMessage = (await sendDueEmails(server)).at(-1);
    const linkToken = getRecipientLinkPath(scoreMessage).slice('/r/'.length);
    for (const path of [`/r/${linkToken}`, `/r/${linkToken}%`, `/x/${linkToken}?q=${linkToken}`]) {
      await server.request('GET', path);
    }
    await getBootstrap(tokens);

    await waitUntil(() => logLines.at(-1).includes('/sync/bootstrap'));
    expect(logLines.map((line) => JSON.parse(line))).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ route: '/r/:token', statusCode: 200 }),
        expect.objectContaining({ route: '/inspections/:id', method: 'PUT', userId: user.id }),
      ]),
    );
    for (const secret of [
      user.password,
      tokens.accessToken,
      tokens.refreshToken,
      cookieToken,
      linkToken,
    ]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  it.each([
    ['detail', `raise 'abort' using detail = new::text`],
    ['message', 'perform new.password_hash::integer'],
  ])(
    "omits a failed query's parameters, and the values in its error's %s",
    async (_part, statement) => {
      await addInsertTrigger(server.db, 'users', 'immediate', statement);
      logLines.length = 0;
      const body = { ...organisation.inspector, email: createEmail() };
      const reply = await server.request('PUT', `/admin/users/${randomUUID()}`, { user, body });
      expect([reply.status, reply.body.error.code]).toEqual([500, 'internal_error']);

      expect(
        JSON.parse(logLines.find((line) => line.includes('request failed'))).err.message,
      ).toContain('insert into "users"');
      expect(logLines.join() + reply.bytes).not.toMatch(new RegExp(`argon2|${body.email}`));
    },
  );
});

describe('database outage', () => {
  const destroyNextConnection = () =>
    server.db.$client.once('acquire', (client) => client.connection.stream.destroy());

  it('releases the connection of a transaction that fails to begin', async () => {
    const pool = server.db.$client;
    destroyNextConnection();
    await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');
    expect(pool.totalCount).toBe(pool.idleCount);
  });

  it('retries an e-mail within seconds when its rendering loses the connection', async () => {
    await sendDueEmails(server);
    await putInspection(organisation.createInspectionBody());
    const sentCount = server.mailer.messages.length;
    // The batch acquires the first connection, and its renderer the second.
    server.db.$client.once('acquire', destroyNextConnection);
    await sendDueEmails(server);
    expect(server.mailer.messages).toHaveLength(sentCount);

    server.clock.advanceTime(2000);
    await sendDueEmails(server);
    expect(server.mailer.messages).toHaveLength(sentCount + 1);
  });

  it('answers 503, not 401, until the database accepts connections again', async () => {
    const { name, maintenanceUrl } = server.database;
    await runStatement(maintenanceUrl, `alter database ${name} allow_connections false`);
    await runStatement(
      maintenanceUrl,
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity
       where datname = '${name}' and backend_type = 'client backend'`,
    );
    const replies = [
      await getBootstrap(),
      await server.request('POST', '/auth/refresh', { body: user }),
      await server.request('GET', '/health'),
    ];
    expect(replies).toMatchObject(
      Array(3).fill({ status: 503, body: { error: { code: 'service_unavailable' } } }),
    );

    await runStatement(maintenanceUrl, `alter database ${name} allow_connections true`);
    expect((await getBootstrap()).status).toBe(200);
  });
});
