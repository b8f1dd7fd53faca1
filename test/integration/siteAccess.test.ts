import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import map from 'lodash/map.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createEmail } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { sendDueEmails } from '../support/outbox';
import { uploadInspection } from '../support/reportFixtures';
import { createSiteScenario } from '../support/siteScenario';
import { createTestServer } from '../support/testServer';

let server, scenario, org;
beforeAll(async () => {
  server = await createTestServer();
  return server.close;
});
beforeEach(async () => {
  scenario = await createSiteScenario(server);
  org = scenario.org;
});

const createSiteUser = (role) => org.createUser({ role, siteIds: [org.site.id] });
const getBootstrap = (user) => scenario.getBody(user, '/sync/bootstrap');

describe('set-up', () => {
  it.each([
    ['inspector', true],
    ['supervisor', true],
    ['admin', true],
    ['assignee', false],
    ['client', false],
  ])('gives a new %s hasAllSites %s', async (role, hasAllSites) => {
    const user = { id: randomUUID(), name: 'Ines', email: createEmail(), role, active: true };
    expect((await scenario.updateUser(user)).body).toMatchObject({ hasAllSites, siteIds: [] });
  });

  it('widens access only where a write asks for it', async () => {
    const siteIds = [org.site.id];
    const [allSites, oneSite, noSites] = [
      { hasAllSites: true, siteIds: [] },
      { hasAllSites: false, siteIds },
      { hasAllSites: false, siteIds: [] },
    ];
    for (const [changes, expectedAccess] of [
      [{}, allSites],
      [{ siteIds: [org.site.id.toUpperCase(), org.site.id] }, oneSite],
      [{}, oneSite],
      [{ role: 'supervisor', hasAllSites: null }, oneSite],
      [{ role: 'client', hasAllSites: true }, oneSite],
      [{ siteIds: null }, noSites],
      [{ hasAllSites: true }, allSites],
      [{ role: 'assignee' }, noSites],
      [{ role: 'assignee', hasAllSites: true }, allSites],
      [{ role: 'assignee' }, allSites],
      [{ role: 'admin', hasAllSites: false, siteIds }, allSites],
    ]) {
      const { body } = await scenario.updateUser(org.inspector, changes);
      expect(body, JSON.stringify(changes)).toMatchObject(expectedAccess);
    }
  });

  it('checks the sites against expected only where it names them', async () => {
    const user = await createSiteUser('inspector');
    const putSites = (expected) => scenario.updateUser(user, { hasAllSites: true, expected });
    expectError(await putSites({ siteIds: [] }), 409, 'stale_record');
    expect((await putSites({ name: user.name })).status).toBe(200);
  });

  it("refuses another organisation's site, and stores nothing", async () => {
    const { site } = (await createSiteScenario(server)).org;
    expectError(
      await scenario.updateUser(org.inspector, { siteIds: [site.id] }),
      422,
      'unknown_reference',
    );
    expect((await scenario.getBody(org.inspector, '/auth/session')).user.hasAllSites).toBe(true);
  });

  it("keeps a site's clientName unless a write sets or clears it", async () => {
    for (const [clientName, expectedName] of [
      [' Acme \t Health ', 'Acme Health'],
      [undefined, 'Acme Health'],
      [null, null],
      ['', null],
    ]) {
      const body = { ...org.site, clientName };
      await scenario.sendRequest(org.admin, 'PUT', `/admin/sites/${org.site.id}`, body);
      expect((await getBootstrap(org.admin)).sites).toMatchObject([{ clientName: expectedName }]);
    }
  });
});

describe('addresses', () => {
  it.each([
    ['supervisor', { staff: true, recipient: true }],
    ['inspector', { staff: false, recipient: true }],
    ['assignee', { staff: false, recipient: false }],
    ['client', { staff: false, recipient: false }],
  ])("shows the site's %s their own, and %j", async (role, expectedVisibility) => {
    const user = await createSiteUser(role);
    const adminFeed = await createFeedReader(server, org.admin);
    const feed = await createFeedReader(server, user);
    const { id } = (await scenario.uploadFindings(org.inspector)).body;
    // The admin's pull fills the feed's cache.
    await adminFeed.readPages();

    const inspection = await scenario.getBody(user, `/inspections/${id}`);
    const text = JSON.stringify([feed.bootstrap, await feed.readPages(), inspection]);
    expect(text).toContain(user.email);
    expect({
      staff: text.includes(org.inspector.email),
      recipient: text.includes(org.site.recipientEmails[0]),
    }).toEqual(expectedVisibility);
  });
});

it('gives an assignee with no site and no order only the names of the staff', async () => {
  await org.createEscalationRule();
  const client = await createSiteUser('client');
  const bootstrap = await getBootstrap(await org.createUser({ role: 'assignee', siteIds: [] }));
  expect(bootstrap).toMatchObject({ sites: [], areas: [], templates: [], escalationRules: [] });
  expect(map(bootstrap.users, 'id')).toContain(org.inspector.id);
  expect(map(bootstrap.users, 'id')).not.toContain(client.id);
});

describe('a client', () => {
  it.each(['/auth/login', '/auth/console/login'])('signs in at %s', async (path) => {
    const { email, password } = await createSiteUser('client');
    const { body } = await server.request('POST', path, { body: { email, password } });
    expect(body.user).toMatchObject({ role: 'client', siteIds: [org.site.id] });
  });

  it('is invited to the console, and not to the phone app', async () => {
    const client = {
      id: randomUUID(),
      name: 'Cleo',
      email: createEmail(),
      role: 'client',
      active: true,
    };
    await scenario.updateUser(client);
    await sendDueEmails(server);
    const [{ text }] = server.mailer.getMessagesTo(client.email);
    expect(text).toContain(`your sites at ${server.url}/console/`);
    expect(text).not.toContain('phone');
  });

  it('pages through the filtered inspections of their sites, newest first', async () => {
    const createArea = async () => org.createArea({ siteId: (await org.createSite()).id });
    const [secondArea, otherArea] = [await createArea(), await createArea()];
    const client = await org.createUser({
      role: 'client',
      siteIds: [org.site.id, secondArea.siteId],
    });
    const expectedIds = [];
    for (const area of [org.area, secondArea, otherArea, secondArea, secondArea, org.area]) {
      server.clock.advanceTime(MINUTE_MS);
      await uploadInspection(server, org, { area });
      const { id } = await uploadInspection(server, org, { area, ratings: [1, 1] });
      if (area !== otherArea) expectedIds.unshift(id);
    }

    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await scenario.getBody(
        client,
        `/inspections?band=fail&limit=2&cursor=${cursor}`,
      );
      ids.push(...map(page.inspections, 'id'));
      cursor = page.nextCursor;
    }
    expect(ids).toEqual(expectedIds);
  });

  it('gets no staff list, no rule, and only the templates used at their sites', async () => {
    const client = await createSiteUser('client');
    const site = { ...org.site, escalationRuleId: (await org.createEscalationRule()).id };
    await scenario.sendRequest(org.admin, 'PUT', `/admin/sites/${site.id}`, site);
    await org.createTemplate({ name: 'Acme Health theatres' });
    await scenario.uploadFindings(org.inspector);
    expect(await getBootstrap(client)).toMatchObject({
      users: [{ id: client.id }],
      sites: [{ id: site.id, recipientEmails: [], escalationRuleId: null }],
      templates: [{ id: org.template.id }],
      escalationRules: [],
    });
  });

  it("reads an inspection with its inspector's name and photos, and no e-mail status", async () => {
    const client = await createSiteUser('client');
    const { id, results } = (await scenario.uploadFindings(org.inspector)).body;
    const summary = { id, inspectorName: org.inspector.name, scorePercent: 20, emailStatus: '' };
    expect((await scenario.getBody(client, '/inspections')).inspections).toMatchObject([summary]);
    expect(await scenario.getBody(client, `/inspections/${id}`)).toMatchObject({
      ...summary,
      results,
      recipients: [],
    });
    expect(await scenario.getStatus(client, `/photos/${results[0].photoIds[0]}`)).toBe(200);
  });

  it('reads the role that distinguishes two inspectors of one name in their own language', async () => {
    const client = await createSiteUser('client');
    await scenario.updateUser(org.inspector, { name: org.admin.name });
    const { id } = (await scenario.uploadFindings(org.admin)).body;
    async function getInspectorName(language) {
      const options = { user: client, headers: { 'accept-language': language } };
      return (await server.request('GET', `/inspections/${id}`, options)).body.inspectorName;
    }
    expect(await getInspectorName('en-GB')).toBe(`${org.admin.name} (Admin)`);
    expect(await getInspectorName('es-MX')).toBe(`${org.admin.name} (Administrador)`);
    await scenario.updateUser(client, { locale: 'es' });
    expect(await getInspectorName('en-GB')).toBe(`${org.admin.name} (Administrador)`);
  });

  it('who was staff is marked so for admins alone', async () => {
    await createSiteUser('client');
    await scenario.updateUser(org.inspector, { role: 'client' });
    const listMarkedUsers = async (reader) =>
      (await getBootstrap(reader)).users.filter(({ wasStaff }) => wasStaff);
    expect(await listMarkedUsers(org.admin)).toMatchObject([{ id: org.inspector.id }]);
    expect(await listMarkedUsers(org.supervisor)).toEqual([]);
  });

  it('neither reads nor counts an inspection while its score is withheld', async () => {
    const client = await createSiteUser('client');
    await scenario.updateUser(org.inspector, { active: false });
    server.clock.advanceTime(MINUTE_MS);
    const path = `/inspections/${(await scenario.uploadFindings(org.inspector)).body.id}`;
    const [photoId] = (await scenario.getBody(org.admin, path)).results[0].photoIds;
    const today = server.clock.getTimestamp().slice(0, 10);
    const readAsClient = async () => [
      await scenario.getStatus(client, path),
      await scenario.getStatus(client, `${path}/pdf`),
      await scenario.getStatus(client, `/photos/${photoId}`),
      (await scenario.getBody(client, `/reports?from=${today}&to=${today}`)).inspectionCount,
    ];

    expect(await readAsClient()).toEqual([404, 404, 404, 0]);
    await scenario.sendRequest(org.admin, 'POST', `${path}/send-score`);
    expect(await readAsClient()).toEqual([200, 200, 200, 1]);
  });
});

describe('an inspection at a site that its inspector lacks', () => {
  it('is stored and e-mailed for 30 days after the site was taken, and is not readable', async () => {
    await scenario.updateUser(org.inspector, { siteIds: [] });
    server.clock.advanceTime(30 * DAY_MS - MINUTE_MS);
    // A later save of the user does not restart the 30 days.
    await scenario.updateUser(org.inspector, { siteIds: [] });
    const id = randomUUID();
    expect((await scenario.uploadFindings(org.inspector, { id })).body).toEqual({ id });

    const path = `/inspections/${id}`;
    const stored = await scenario.getBody(org.admin, path);
    expect((await scenario.sendRequest(org.inspector, 'PUT', path, stored)).body).toEqual({ id });
    expect(map(await sendDueEmails(server), 'to')).toContain(org.site.recipientEmails[0]);
    expect(await scenario.getStatus(org.inspector, path)).toBe(404);
    expect(
      await scenario.getStatus(org.inspector, `/photos/${stored.results[0].photoIds[0]}`),
    ).toBe(404);

    server.clock.advanceTime(MINUTE_MS);
    expectError(await scenario.uploadFindings(org.inspector), 422, 'unknown_reference');
  });

  it('is refused at a site that was created after they lost all sites', async () => {
    await scenario.updateUser(org.inspector, { siteIds: [] });
    const area = await org.createArea({ siteId: (await org.createSite()).id });
    expectError(await scenario.uploadFindings(org.inspector, { area }), 422, 'unknown_reference');
  });

  it.each(['assignee', 'client'])(
    'is stored with its order after a change of role to %s',
    async (role) => {
      await scenario.updateUser(org.inspector, { role });
      const [inspectionId, orderId] = [randomUUID(), randomUUID()];
      expect((await scenario.createOrder(org.inspector, { inspectionId }, orderId)).body).toEqual({
        id: orderId,
      });
      expect((await scenario.uploadFindings(org.inspector, { id: inspectionId })).body).toEqual({
        id: inspectionId,
      });
    },
  );
});
