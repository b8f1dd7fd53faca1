import { once } from 'node:events';
import { get } from 'node:http';
import { bootstrapReplySchema } from '@tallywalk/core';
import times from 'lodash/times.js';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { createTestOrganisation } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { createTestServer } from '../support/testServer';

let server;
let organisation;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

async function lockTable(tableName) {
  const lockHolder = await server.db.$client.connect();
  await lockHolder.query(`begin; lock table ${tableName}`);
  return () => lockHolder.release(true);
}

it('fills only the lists in kinds, and rejects an unknown kind', async () => {
  const requestBootstrap = (kinds) =>
    server.request('GET', `/sync/bootstrap?kinds=${kinds}`, { user: organisation.supervisor });
  const { body } = await requestBootstrap('');

  expect(body.areas).toHaveLength(1);
  expect((await requestBootstrap('sites,users')).body).toEqual({
    ...body,
    areas: [],
    templates: [],
  });
  expect((await requestBootstrap('sites,rooms')).status).toBe(400);
});

it('delivers each record once when they take several batches', async () => {
  const text = ['Site,Area', ...times(1999, (index) => `Site ${index % 150},Room ${index}`)].join(
    '\n',
  );
  await server.request('POST', '/admin/imports/areas', {
    user: organisation.admin,
    body: { text },
  });
  await Promise.all(times(4, () => organisation.createTemplate()));

  const { bootstrap } = await createFeedReader(server, organisation.inspector);
  expect(bootstrapReplySchema.parse(bootstrap)).toEqual(bootstrap);
  for (const [field, expectedCount] of Object.entries({
    areas: 2000,
    sites: 151,
    templates: 5,
    users: 4,
    escalationRules: 0,
  })) {
    const ids = bootstrap[field].map(({ id }) => id);
    expect([ids.length, new Set(ids).size], field).toEqual([expectedCount, expectedCount]);
  }
});

it('has the site of each area that is added while it is read, and repeats both as changes', async () => {
  const unlockTable = await lockTable('template_versions');
  const pendingReader = createFeedReader(server, organisation.inspector);
  await waitForBlockedQueries(server.db, 1);
  const site = await organisation.createSite();
  const area = await organisation.createArea({ siteId: site.id }).finally(unlockTable);

  const reader = await pendingReader;
  const { sites, areas } = reader.bootstrap;
  expect(sites.map(({ id }) => id)).toEqual(
    expect.arrayContaining(areas.map(({ siteId }) => siteId)),
  );
  expect(await reader.readPages()).toMatchObject([{ sites: [site], areas: [area] }]);
});

it('delivers as a change a record that is added after its kind was read', async () => {
  const unlockTable = await lockTable('areas');
  const pendingReader = createFeedReader(server, organisation.inspector);
  await waitForBlockedQueries(server.db, 1);
  const template = await organisation.createTemplate().finally(unlockTable);

  const reader = await pendingReader;
  expect(reader.bootstrap.templates).toEqual([organisation.template]);
  expect(await reader.readPages()).toMatchObject([{ templates: [template] }]);
});

it('starts the reply before all records are read, and aborts it when a query fails', async () => {
  onTestFinished(await lockTable('sites'));
  const headers = {
    authorization: `Bearer ${organisation.inspector.accessToken}`,
    'accept-encoding': 'gzip',
  };
  const [response] = await once(get(`${server.url}/sync/bootstrap`, { headers }), 'response');
  expect(response.statusCode).toBe(200);

  await waitForBlockedQueries(server.db, 1);
  const failure = once(response.resume(), 'error');
  await server.db.$client.query(
    `select pg_cancel_backend(pid) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});
