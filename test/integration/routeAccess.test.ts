import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { ROLES } from '@tallywalk/core';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createEmail, createEmptyOrganisation, createTestOrganisation } from '../support/factories';
import { PROTECTED_ROUTES, PUBLIC_ROUTES } from '../support/routeTable';
import { createImage, uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

const UPLOAD_ROUTES = ['POST /photos/:id', 'PUT /inspections/:id', 'PUT /workorders/:id'];

const registeredRoutes = new Map();
let server;
let scenario;

async function addCursor(user) {
  const { cursor } = (await server.request('GET', '/sync/bootstrap', { user })).body;
  return { ...user, cursor };
}

/** Returns, by role, a user who has `site` alone. An admin always has all sites. */
async function createSiteUsers(organisation, site) {
  const userByRole = {};
  for (const role of difference(ROLES, ['admin'])) {
    userByRole[role] = await addCursor(await organisation.createUser({ role, siteIds: [site.id] }));
  }
  return userByRole;
}

/** Creates an organisation with one record of each kind, and failed e-mail deliveries. */
async function createScenario() {
  const organisation = await createTestOrganisation(server, { recipientEmails: [createEmail()] });
  const user = organisation.admin;
  await server.request('PUT', `/admin/sites/${organisation.site.id}`, {
    user,
    body: { ...organisation.site, acceptsRequests: true, defaultAssigneeId: user.id },
  });
  const secondSite = await organisation.createSite({ name: 'Second site' });
  const siteUsers = await createSiteUsers(organisation, organisation.site);
  const putRecord = async (path, body) =>
    (await server.request('PUT', `${path}/${randomUUID()}`, { user, body })).body;
  const photoId = await uploadPhoto(server, user);
  const results = [{ itemId: organisation.template.items[0].id, rating: 1, photoIds: [photoId] }];
  const invitation = { name: 'Invited', email: createEmail(), role: 'assignee', active: true };
  const records = {
    photo: { id: photoId },
    inspection: await putRecord('/inspections', organisation.createInspectionBody({ results })),
    voidedInspection: await putRecord('/inspections', organisation.createInspectionBody()),
    workOrder: await putRecord(
      '/workorders',
      organisation.createWorkOrderBody({ assigneeId: siteUsers.assignee.id }),
    ),
    schedule: await putRecord('/schedules', organisation.createScheduleBody()),
    deletedSchedule: await putRecord('/schedules', organisation.createScheduleBody()),
    invitedUser: await putRecord('/admin/users', invitation),
    editedUser: await organisation.createUser(),
    removedUser: await organisation.createUser(),
    inactiveAdmin: await organisation.createUser({ role: 'admin', active: false }),
    secondSite,
    otherSiteUsers: await createSiteUsers(organisation, secondSite),
    escalationRule: await organisation.createEscalationRule(),
  };
  const { rows: deliveries } = await server.db.$client.query(
    `update email_deliveries set status = 'failed' returning id`,
  );
  return {
    ...organisation,
    ...records,
    ...siteUsers,
    delivery: deliveries[0],
    admin: await addCursor(user),
    jpeg: await createImage().jpeg().toBuffer(),
    today: server.clock.getTimestamp().slice(0, 10),
  };
}

beforeAll(async () => {
  server = await createTestServer({
    // The source directory has the index.html that the console's routes need.
    consoleDirectory: fileURLToPath(new URL('../../apps/console', import.meta.url)),
    configureApp(app) {
      app.addHook('onRoute', (route) => {
        if (route.method !== 'HEAD') registeredRoutes.set(`${route.method} ${route.url}`, route);
      });
    },
  });
  scenario = await createScenario();
});
afterAll(() => server.close());

/** Returns every row of the scenario's organisation, from every table, as text. */
async function dumpOrganisation() {
  const pool = server.db.$client;
  const { rows: tables } = await pool.query(
    `select table_name from information_schema.columns where column_name = 'org_id'`,
  );
  const selects = tables.map(
    ({ table_name }) => `select t::text from ${table_name} t where org_id = $1`,
  );
  selects.push('select t::text from organisations t where id = $1 order by 1');
  return JSON.stringify((await pool.query(selects.join(' union all '), [scenario.id])).rows);
}

const findIds = (text) => text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

it('has a table entry for every route', () => {
  expect([...registeredRoutes.keys()].sort()).toEqual(
    Object.keys({ ...PROTECTED_ROUTES, ...PUBLIC_ROUTES }).sort(),
  );
});

it('describes every API route in the OpenAPI document', async () => {
  const { body: document } = await server.request('GET', '/openapi.json');
  for (const [name, { method, url, schema }] of registeredRoutes) {
    if (schema?.hide && name in PUBLIC_ROUTES) continue;
    const operation = document.paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation.summary, name).toBeTruthy();
    expect(Object.keys(operation.responses), name).toEqual([
      expect.stringMatching(/^(20\d|303)$/),
      'default',
    ]);
    expect(operation.security, name).toEqual(name in PUBLIC_ROUTES ? [] : undefined);
  }
  const { content } = document.paths['/photos/{id}'].post.requestBody;
  expect(content['multipart/form-data'].schema.required).toEqual(['file']);
});

it.each(Object.entries(PUBLIC_ROUTES))(
  '%s gives %i without credentials',
  async (route, expectedStatus) => {
    const [method, pattern] = route.split(' ');
    const token = randomUUID();
    const credentials = { email: createEmail(), password: token, token, refreshToken: token };
    const path = pattern.replace(':id', scenario.photo.id).replace(/:\w+|\*/, token);
    const reply = await server.request(
      method,
      path,
      method === 'POST' ? { body: credentials } : {},
    );
    expect(reply.status).toBe(expectedStatus);
  },
);

describe.each(Object.entries(PROTECTED_ROUTES))('%s', (route, routeCase) => {
  const { roles, status = 200, otherOrgStatus, record, getQuery, getBody } = routeCase;

  async function sendRequest(user) {
    const [method, pattern] = route.split(' ');
    const id = record ? scenario[record].id : randomUUID();
    const path = `${pattern.replace(/:\w+/g, id)}?${new URLSearchParams(getQuery?.(scenario, user))}`;
    const body = getBody?.(scenario);
    const reply = await server.request(method, path, { user, body });
    const outcome = [reply.status, reply.body?.error?.code];
    return { ...reply, outcome, sentIds: findIds(path + JSON.stringify(body)) };
  }

  it('refuses a missing or unknown token', async () => {
    for (const user of [undefined, { accessToken: randomUUID() }]) {
      expect((await sendRequest(user)).outcome).toEqual([401, 'unauthenticated']);
    }
  });

  it('shows nothing to another organisation, and changes nothing for it', async () => {
    const dump = await dumpOrganisation();
    const reply = await sendRequest((await createEmptyOrganisation(server)).admin);
    expect(reply.status).toBe(otherOrgStatus);
    const receivedIds = difference(findIds(reply.bytes.toString()), reply.sentIds);
    expect(intersection(receivedIds, findIds(dump))).toEqual([]);
    expect(await dumpOrganisation()).toBe(dump);
  });

  it('shows nothing of the site to any role that lacks it', async () => {
    const { otherSiteStatus = otherOrgStatus, otherSiteRoles = roles } = routeCase;
    const { site, area, inspection, workOrder, photo } = scenario;
    const siteRecordIds = [site, area, inspection, workOrder, photo].map(({ id }) => id);
    for (const [role, user] of Object.entries(scenario.otherSiteUsers)) {
      const reply = await sendRequest(user);
      expect(reply.status, role).toBe(otherSiteRoles.includes(role) ? otherSiteStatus : 403);
      const receivedIds = difference(findIds(reply.bytes.toString()), reply.sentIds);
      expect(intersection(receivedIds, siteRecordIds), role).toEqual([]);
    }
  });

  it(`admits ${roles.join(', ')} and no other role`, async () => {
    for (const role of ROLES) {
      const expectedOutcome = roles.includes(role) ? [status, undefined] : [403, 'forbidden'];
      expect((await sendRequest(scenario[role])).outcome, role).toEqual(expectedOutcome);
    }
  });

  it('gives a deactivated user no record', async () => {
    const { outcome, body } = await sendRequest(scenario.inactiveAdmin);
    const { sha256, ...otherFields } = body;
    expect([...outcome, Object.keys(otherFields)]).toEqual(
      UPLOAD_ROUTES.includes(route) ? [200, undefined, ['id']] : [403, 'user_inactive', ['error']],
    );
  });
});
