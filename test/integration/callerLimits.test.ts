import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { MAX_CONCURRENT_WRITE_COUNT } from '../../apps/server/src/db/writeQueue';
import { PASSWORD_QUEUE_CAPACITY } from '../../apps/server/src/features/auth/passwordQueue';
import { PUBLIC_BODY_BYTE_COUNT } from '../../apps/server/src/http/bodyLimits';
import {
  MAX_CONCURRENT_REQUEST_COUNT,
  MAX_WAITING_REQUEST_COUNT,
} from '../../apps/server/src/http/requestLimit';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { expectError } from '../support/expectError';
import { createTestOrganisation } from '../support/factories';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

const JSON_HEADERS = { 'content-type': 'application/json' };

const publicPostPaths = [];
let server;
let organisation;

beforeAll(async () => {
  server = await createTestServer({
    settings: { trustedProxies: ['127.0.0.1'] },
    configureApp: (app) =>
      app.addHook('onRoute', ({ method, url, config }) => {
        if (method === 'POST' && config?.access === 'public' && url.startsWith('/auth/'))
          publicPostPaths.push(url);
      }),
  });
  organisation = await createTestOrganisation(server);
});
afterAll(() => server.close());

const postFrom = (clientAddress, path, body) =>
  server.request('POST', path, { body, headers: { 'x-forwarded-for': clientAddress } });

/** Sends the start of a JSON body, and leaves the request open. */
function startRequest(method, path, text, headers = {}) {
  const request = createRequest(server.url + path, {
    method,
    headers: { ...JSON_HEADERS, ...headers },
  });
  onTestFinished(() => void request.destroy());
  request.on('error', () => {}).write(text);
  return request;
}

describe('bodies without a sign-in', () => {
  const body = '{}'.padEnd(PUBLIC_BODY_BYTE_COUNT + 1);

  it('are refused above 16 KB by every sign-in route', async () => {
    expect(publicPostPaths).toContain('/auth/login');
    for (const path of publicPostPaths) {
      const reply = await server.request('POST', path, { body, headers: JSON_HEADERS });
      expect([reply.status, reply.body.error.message], path).toEqual([
        413,
        'The body must be at most 16 KB',
      ]);
    }
  });

  it.each([
    ['/auth/login', 413],
    ['/unknown', 404],
  ])('are refused by %s with %i before they end', async (path, expectedStatus) => {
    const [response] = await once(startRequest('POST', path, body), 'response');
    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('password work', () => {
  it('counts the failed sign-ins of an IPv6 /64 together, and admits the owner from another', async () => {
    const { email, password } = await organisation.createUser();
    const replies = await Promise.all(
      times(14, (index) =>
        postFrom(`2001:db8:0:1:${index}::1`, '/auth/login', { email, password: randomUUID() }),
      ),
    );
    expect(countBy(replies, 'status')).toEqual({ 401: 10, 429: 4 });
    expect((await postFrom('2001:db8:0:2::1', '/auth/login', { email, password })).status).toBe(
      200,
    );
  });

  it.each([
    ['/auth/login', 200],
    ['/auth/password-reset', 202],
  ])("refuses %s past one network's queue, and serves others", async (path, expectedStatus) => {
    const { id, email, password } = await organisation.createUser();
    const lockHolder = await server.db.$client.connect();
    await lockHolder.query('begin');
    await lockHolder.query('select from users where id = $1 for no key update', [id]);

    const replies = times(PASSWORD_QUEUE_CAPACITY.countPerKey + 3, () =>
      postFrom('192.0.2.1', path, { email, password }),
    );
    let otherReply;
    try {
      expectError(await Promise.race(replies), 429, 'rate_limited');
      otherReply = postFrom('192.0.2.2', path, { email, password });
      await uploadPhoto(server, organisation.inspector);
    } finally {
      lockHolder.release(true);
    }
    expect((await otherReply).status).toBe(expectedStatus);
    expect(countBy(await Promise.all(replies), 'status')).toEqual({
      [expectedStatus]: replies.length - 1,
      429: 1,
    });
  });
});

it("refuses a user's requests past their queue, serves others, and recovers when they disconnect", async () => {
  const user = await organisation.createUser();
  const headers = { authorization: `Bearer ${user.accessToken}` };
  const requests = times(MAX_CONCURRENT_REQUEST_COUNT + MAX_WAITING_REQUEST_COUNT + 1, () =>
    startRequest('PUT', `/inspections/${randomUUID()}`, '{', headers),
  );
  const [response] = await Promise.any(requests.map((request) => once(request, 'response')));
  expect(response.statusCode).toBe(429);
  await uploadPhoto(server, organisation.inspector);

  for (const request of requests) request.destroy();
  await expect
    .poll(async () => (await server.request('GET', '/auth/session', { user })).status, {
      timeout: 10_000,
    })
    .toBe(200);
});

it("leaves connections to others while one organisation's work order writes wait", async () => {
  const { id, supervisor: user, createWorkOrderBody } = await createTestOrganisation(server);
  const lockHolder = await server.db.$client.connect();
  await lockHolder.query('begin');
  await lockHolder.query('select from change_counters where org_id = $1 for update', [id]);

  const replies = times(MAX_CONCURRENT_REQUEST_COUNT, () =>
    server.request('PUT', `/workorders/${randomUUID()}`, { user, body: createWorkOrderBody() }),
  );
  try {
    await waitForBlockedQueries(server.db, MAX_CONCURRENT_WRITE_COUNT);
    await uploadPhoto(server, organisation.inspector);
  } finally {
    lockHolder.release(true);
  }
  expect(countBy(await Promise.all(replies), 'status')).toEqual({ 200: replies.length });
});
