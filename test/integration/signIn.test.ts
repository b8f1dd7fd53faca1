import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import countBy from 'lodash/countBy.js';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { deleteExpiredSignInRecords } from '../../apps/server/src/features/auth/sessions';
import { createEmail, createTestOrganisation, signIn } from '../support/factories';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { createTestServer } from '../support/testServer';

let server;
let organisation;
let user;

beforeAll(async () => {
  server = await createTestServer();
  organisation = await createTestOrganisation(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await organisation.createUser({ role: 'admin' });
});

const logIn = (body, { target = server, path = '/auth/login', headers = {} } = {}) =>
  target.request('POST', path, { body: { email: user.email, ...body }, headers });
const failLogin = (options?) => logIn({ password: randomUUID() }, options);
const refreshTokens = ({ refreshToken }) =>
  server.request('POST', '/auth/refresh', { body: { refreshToken } });
const getSession = (options) => server.request('GET', '/auth/session', options);
const countStatuses = async (length, sendRequest) =>
  countBy(await Promise.all(Array.from({ length }, (_, index) => sendRequest(index))), 'status');

async function createSecondServer(settings = {}) {
  const { database, clock } = server;
  const secondServer = await createTestServer({ database, clock, settings });
  onTestFinished(() => secondServer.close());
  return secondServer;
}

describe('tokens', () => {
  it('stores no password or token in a usable form', async () => {
    const { body: tokens } = await refreshTokens(user);
    const { rows } = await server.db.$client.query(
      `select concat(users, sessions, access_tokens) as text
       from users join sessions on user_id = users.id join access_tokens on session_id = sessions.id`,
    );
    const storedText = JSON.stringify(rows);
    expect(storedText).toContain('$argon2id$');
    for (const secret of [
      user.password,
      user.refreshToken,
      tokens.refreshToken,
      tokens.accessToken,
    ]) {
      expect(storedText).not.toContain(secret);
    }
  });

  it('gives the same reply for a wrong password and an unknown address', async () => {
    const unknownAddressReply = await logIn({ email: createEmail(), password: user.password });
    expect(unknownAddressReply.status).toBe(401);
    expect((await failLogin()).body).toEqual(unknownAddressReply.body);
  });

  it('keeps the tokens of every reply valid when a refresh request is duplicated', async () => {
    const replies = await Promise.all([refreshTokens(user), refreshTokens(user)]);
    await refreshTokens(user);
    for (const { body: tokens } of replies) {
      expect(tokens.refreshToken).not.toBe(user.refreshToken);
      expect((await getSession({ user: tokens })).status).toBe(200);
      expect((await refreshTokens(tokens)).status).toBe(200);
    }
  });

  it('logs out with the previous refresh token, and keeps other sign-ins', async () => {
    const otherSignIn = await signIn(server, { ...user });
    const { body: undeliveredTokens } = await refreshTokens(user);
    await server.request('POST', '/auth/logout', { body: { refreshToken: user.refreshToken } });
    expect((await getSession({ user })).status).toBe(401);
    expect((await getSession({ user: undeliveredTokens })).status).toBe(401);
    expect((await refreshTokens(undeliveredTokens)).status).toBe(401);
    expect((await getSession({ user: otherSignIn })).status).toBe(200);
  });

  it('accepts neither token in place of the other', async () => {
    expect((await getSession({ user: { accessToken: user.refreshToken } })).status).toBe(401);
    expect((await refreshTokens({ refreshToken: user.accessToken })).status).toBe(401);
  });

  it('expires a refresh token 90 days after its last use, and then deletes its session', async () => {
    let tokens = user;
    for (let refreshIndex = 0; refreshIndex < 2; refreshIndex++) {
      server.clock.advanceTime(90 * DAY_MS - 1);
      await deleteExpiredSignInRecords(server);
      tokens = (await refreshTokens(tokens)).body;
      expect(tokens.user.id).toBe(user.id);
    }
    server.clock.advanceTime(90 * DAY_MS);
    expect((await refreshTokens(tokens)).status).toBe(401);
    await deleteExpiredSignInRecords(server);
    const remaining = await server.db.$client.query(
      'select from sessions union all select from access_tokens',
    );
    expect(remaining.rowCount).toBe(0);
  });

  it.each([{ active: false }, { removed: true }])(
    'ends uploads 30 days after %o',
    async (state) => {
      const inactiveUser = await organisation.createUser(state);
      server.clock.advanceTime(30 * DAY_MS - 1);
      const { body: tokens } = await refreshTokens(inactiveUser);
      const id = randomUUID();
      const options = { user: tokens, body: organisation.createInspectionBody() };
      expect((await server.request('PUT', `/inspections/${id}`, options)).body).toEqual({ id });

      server.clock.advanceTime(1);
      const refusal = { status: 403, body: { error: { code: 'user_inactive' } } };
      expect(await server.request('PUT', `/inspections/${id}`, options)).toMatchObject(refusal);
      expect(await refreshTokens(tokens)).toMatchObject(refusal);
    },
  );

  it('refuses a sign-in whose password is changed while it is being verified', async () => {
    const client = await server.db.$client.connect();
    onTestFinished(() => client.release(true));
    await client.query('begin');
    await client.query(`update users set password_hash = null where id = $1`, [user.id]);
    const login = logIn(user);
    await waitForBlockedQueries(server.db, 1);
    await client.query('commit');
    expect((await login).status).toBe(401);
  });
});

describe('failed sign-in limit', () => {
  it('refuses even the correct password until the oldest of 10 failures is 15 minutes old', async () => {
    await failLogin();
    server.clock.advanceTime(5 * MINUTE_MS);
    expect(await countStatuses(9, () => failLogin())).toEqual({ 401: 9 });
    expect(await logIn({ email: user.email.toUpperCase(), password: user.password })).toMatchObject(
      {
        status: 429,
        body: { error: { code: 'rate_limited', details: { retryAfterSeconds: 600 } } },
      },
    );
    expect((await logIn(user, { path: '/auth/console/login' })).status).toBe(429);
    expect((await logIn(organisation.inspector)).status).toBe(200);

    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await logIn(user)).status).toBe(200);
  });

  it.each(['/auth/login', '/auth/console/login'])(
    'gives a device that has signed in at %s its own limit, for that account only',
    async (path) => {
      async function createDevice(owner) {
        const { headers } = await logIn(owner, { path });
        return { path, headers: { cookie: headers.getSetCookie().at(-1).split(';')[0] } };
      }
      const ownDevice = await createDevice(user);
      const otherDevice = await createDevice(organisation.supervisor);

      expect(await countStatuses(11, () => failLogin(otherDevice))).toEqual({ 401: 10, 429: 1 });
      expect((await logIn(user, { path })).status).toBe(429);
      expect((await logIn(user, ownDevice)).status).toBe(200);
      expect(await countStatuses(11, () => failLogin(ownDevice))).toEqual({ 401: 10, 429: 1 });
    },
  );

  it('answers exactly 10 of 24 parallel guesses across two servers', async () => {
    const targets = [server, await createSecondServer()];
    const guess = { email: createEmail(), password: randomUUID() };
    const statusCounts = await countStatuses(24, (index) =>
      logIn(guess, { target: targets[index % 2] }),
    );
    expect(statusCounts).toEqual({ 401: 10, 429: 14 });
  });

  it('does not count successful sign-ins', async () => {
    expect(await countStatuses(12, () => logIn(user))).toEqual({ 200: 12 });
  });

  it('reads the client address from X-Forwarded-For only behind a trusted proxy', async () => {
    const forwardFrom = (index) => ({ headers: { 'x-forwarded-for': `192.0.2.${index}` } });
    await countStatuses(10, (index) => failLogin(forwardFrom(index)));
    expect((await logIn(user, forwardFrom(10))).status).toBe(429);

    const target = await createSecondServer({ trustedProxies: ['127.0.0.1'] });
    await countStatuses(10, () => failLogin({ target, ...forwardFrom(1) }));
    expect((await logIn(user, { target, ...forwardFrom(1) })).status).toBe(429);
    expect((await logIn(user, { target, ...forwardFrom(2) })).status).toBe(200);
  });
});

describe('console cookie', () => {
  async function logInToConsole(options = {}) {
    const { headers } = await logIn(user, { path: '/auth/console/login', ...options });
    const [cookie, ...attributes] = headers.getSetCookie()[0].split('; ');
    return { cookie, attributes };
  }

  it('is HttpOnly and SameSite, and Secure where PUBLIC_URL is https', async () => {
    const { attributes } = await logInToConsole();
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict']));
    expect(attributes).not.toContain('Secure');
    const target = await createSecondServer({ publicUrl: 'https://tallywalk.example.org' });
    expect(await logInToConsole({ target })).toEqual({
      cookie: expect.stringMatching(/^__Host-/),
      attributes: expect.arrayContaining([...attributes, 'Secure']),
    });
  });

  it.each([
    ['logout', (headers) => server.request('POST', '/auth/console/logout', { headers })],
    ['7 days', () => server.clock.advanceTime(7 * DAY_MS)],
  ])('is refused after %s', async (_name, endSession) => {
    const headers = { cookie: (await logInToConsole()).cookie };
    expect((await getSession({ headers })).body.user.id).toBe(user.id);
    await endSession(headers);
    expect((await getSession({ headers })).status).toBe(401);
  });

  it('is not set for a role without the console', async () => {
    const reply = await logIn(organisation.inspector, { path: '/auth/console/login' });
    expect([reply.status, reply.headers.get('set-cookie')]).toEqual([403, null]);
  });

  it.each([
    [403, () => ({ 'sec-fetch-site': 'cross-site' })],
    [403, () => ({ 'sec-fetch-site': 'same-site' })],
    [403, () => ({ origin: 'https://other.example.org' })],
    [403, () => ({ origin: 'null' })],
    [200, () => ({ 'sec-fetch-site': 'same-origin' })],
    [200, () => ({ origin: server.url })],
  ])(
    'gives %i for a write or a sign-in with the headers %s',
    async (expectedStatus, getHeaders) => {
      const headers = { cookie: (await logInToConsole()).cookie, ...getHeaders() };
      const body = { name: 'Depot', recipientEmails: [] };
      const write = await server.request('PUT', `/admin/sites/${organisation.site.id}`, {
        body,
        headers,
      });
      const login = await logIn(user, { path: '/auth/console/login', headers });
      expect([write.status, login.status]).toEqual([expectedStatus, expectedStatus]);
    },
  );
});
