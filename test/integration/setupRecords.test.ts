import { randomUUID } from 'node:crypto';
import camelCase from 'lodash/camelCase.js';
import { describe, expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createTestOrganisation } from '../support/factories';
import { registerSetupScenario } from '../support/setupScenario';

const { scenario, requestAsAdmin, putRecord, getBootstrap, inviteUser } = registerSetupScenario();

const SITE_BODY = { name: 'Harbour Office', recipientEmails: [] };

function createItem(order: number, fields = {}) {
  return { id: randomUUID(), label: `Item ${order}`, maxRating: 5, weight: 1, order, ...fields };
}

function createTemplateBody(fields = {}) {
  return { name: 'Cleaning', passThreshold: 80, items: [createItem(1), createItem(2)], ...fields };
}

function createRuleBody(minuteCounts: number[], notifyUserIds = []) {
  const levels = minuteCounts.map((afterMinutesOverdue) => ({
    afterMinutesOverdue,
    notifyUserIds,
  }));
  return { name: 'Standard', levels };
}

it('stores each kind of record, accepts its reply as a body, and adds it to the feed', async () => {
  const { cursor } = await getBootstrap();
  const user = await inviteUser();
  const rule = (await putRecord('escalation-rules', createRuleBody([0, 60], [user.id]))).body;
  const site = (await putRecord('sites', { ...SITE_BODY, escalationRuleId: rule.id })).body;
  const area = (await putRecord('areas', { siteId: site.id, name: 'Lobby', code: '001' })).body;
  const template = (await putRecord('templates', createTemplateBody())).body;

  const records = {
    users: user,
    'escalation-rules': rule,
    sites: site,
    areas: area,
    templates: template,
  };
  for (const [collection, record] of Object.entries(records)) {
    expect(await putRecord(collection, record)).toMatchObject({ status: 200, body: record });
  }
  expect((await requestAsAdmin('GET', `/sync/changes?since=${cursor}`)).body).toMatchObject({
    users: [user],
    escalationRules: [rule],
    sites: [site],
    areas: [area],
    templates: [template],
  });
});

it('changes the organisation, and refuses an unknown time zone', async () => {
  const putOrganisation = (timeZone) =>
    requestAsAdmin('PUT', '/admin/organisation', { name: ' Brightside ', timeZone });
  expect((await putOrganisation('america/toronto')).status).toBe(200);
  expectError(await putOrganisation('Mars/Olympus'), 400, 'validation_failed');
  expect((await getBootstrap()).organisation).toEqual({
    id: scenario.org.id,
    name: 'Brightside',
    timeZone: 'America/Toronto',
    locale: 'en-GB',
    defaultEscalationRuleId: null,
  });
});

it('normalises recipients, and archives and restores a site', async () => {
  const recipientEmails = [' Ana@Example.org', 'ana@example.org'];
  const site = (await putRecord('sites', { ...SITE_BODY, recipientEmails, archived: true })).body;
  expect((await getBootstrap()).sites).toMatchObject([
    { recipientEmails: ['ana@example.org'], archived: true },
  ]);
  await putRecord('sites', { ...site, archived: false });
  expect((await getBootstrap()).sites).toMatchObject([{ archived: false }]);
});

it("returns 422 for a reference to another organisation's record, and stores nothing", async () => {
  const other = await createTestOrganisation(scenario.server);
  const escalationRuleId = (await other.createEscalationRule()).id;
  for (const reply of [
    await putRecord('sites', { ...SITE_BODY, escalationRuleId }),
    await putRecord('areas', { siteId: other.site.id, name: 'Lobby' }),
    await putRecord(
      'escalation-rules',
      createRuleBody([5], [scenario.org.admin.id, other.admin.id]),
    ),
  ]) {
    expectError(reply, 422, 'unknown_reference');
  }
  expect(await getBootstrap()).toMatchObject({ sites: [], areas: [], escalationRules: [] });
});

it('treats the same id in two organisations as two records', async () => {
  const other = await createTestOrganisation(scenario.server);
  for (const [collection, record] of Object.entries({
    sites: other.site,
    areas: other.area,
    templates: other.template,
  })) {
    expect((await putRecord(collection, { ...record, name: 'Ours' })).status).toBe(200);
    expect((await getBootstrap())[collection]).toMatchObject([{ id: record.id, name: 'Ours' }]);
    const reply = await scenario.server.request('GET', '/sync/bootstrap', { user: other.admin });
    expect(reply.body[collection]).toEqual([record]);
  }
});

it('returns 409 when an area would move to another site', async () => {
  const { org } = scenario;
  const area = await org.createArea({ siteId: (await org.createSite()).id });
  const siteId = (await org.createSite()).id;
  expectError(await putRecord('areas', { ...area, siteId }), 409, 'conflict');
  expect((await getBootstrap()).areas).toEqual([area]);
});

it.each([
  ['sites', 'recipientEmails.0', { ...SITE_BODY, recipientEmails: ['ana'] }],
  [
    'sites',
    'recipientEmails',
    {
      ...SITE_BODY,
      recipientEmails: Array.from({ length: 101 }, (_, index) => `${index}@example.org`),
    },
  ],
  ['templates', 'items', createTemplateBody({ items: [] })],
  ['templates', 'items', createTemplateBody({ items: Array(2).fill(createItem(1)) })],
  ['templates', 'items.0.weight', createTemplateBody({ items: [createItem(1, { weight: 0 })] })],
  ['escalation-rules', 'levels.1.afterMinutesOverdue', createRuleBody([10, 10])],
  ['escalation-rules', 'levels', createRuleBody([1, 2, 3, 4])],
])('returns 400 for %s with an invalid %s', async (collection, path, body) => {
  const reply = await putRecord(collection, body);
  expectError(reply, 400, 'validation_failed');
  expect(reply.body.error.details).toMatchObject([{ path }]);
});

describe.each(['organisation', 'sites', 'areas', 'templates', 'users', 'escalation-rules'])(
  'expected in a write to %s',
  (collection) => {
    async function createRecord() {
      const org = (scenario.org = await createTestOrganisation(scenario.server));
      const ids = [org, org.site, org.area, org.template, org.inspector].map(({ id }) => id);
      ids.push((await org.createEscalationRule(createRuleBody([5], [org.admin.id]))).id);
      const getStored = async () =>
        [(await getBootstrap())[camelCase(collection)]].flat().find(({ id }) => ids.includes(id));
      const record = await getStored();
      const path = `/admin/${collection}${collection === 'organisation' ? '' : `/${record.id}`}`;
      const putName = (name, expected) =>
        requestAsAdmin('PUT', path, { ...record, name, expected });
      return { record, getStored, putName };
    }

    it('accepts one of concurrent edits, and gives the others the stored record', async () => {
      const { record, getStored, putName } = await createRecord();
      const replies = await Promise.all(['A', 'B', 'C'].map((name) => putName(name, record)));

      const [accepted, ...refused] = replies.toSorted((left, right) => left.status - right.status);
      for (const reply of refused) {
        expectError(reply, 409, 'stale_record');
        expect(reply.body.error.details).toEqual({ record: accepted.body });
      }
      expect(await getStored()).toEqual(accepted.body);
    });

    it('accepts a repeat, an edit of the stored record, and a write without it', async () => {
      const { record, putName } = await createRecord();
      const stored = (await putName('A', record)).body;
      for (const [name, expected] of [['A', record], ['B', stored], ['C', null], ['D']]) {
        expect(await putName(name, expected)).toMatchObject({ status: 200, body: { name } });
      }
    });
  },
);

describe('template versions', () => {
  it('creates one for a change to the items or the threshold only', async () => {
    let template = (await putRecord('templates', createTemplateBody())).body;
    const [firstItem, secondItem] = template.items;
    for (const [changes, expectedVersion] of [
      [{ name: 'Renamed', archived: true }, 1],
      [{ items: [secondItem, firstItem] }, 1],
      [{ passThreshold: 72.5 }, 2],
      [{ items: [{ ...firstItem, weight: 0.1 }, secondItem] }, 3],
      [{}, 3],
    ] as const) {
      template = (await putRecord('templates', { ...template, ...changes })).body;
      expect(template.version).toBe(expectedVersion);
    }
  });

  it('scores an inspection on its own version after the template has changed', async () => {
    const org = (scenario.org = await createTestOrganisation(scenario.server));
    await putRecord('templates', { ...org.template, passThreshold: 100, items: [createItem(1)] });
    const body = org.createInspectionBody({ ratings: [5, 3] });
    const reply = await requestAsAdmin('PUT', `/inspections/${randomUUID()}`, body);
    expect(reply.body).toMatchObject({ scorePercent: 80, passed: true, items: org.template.items });
  });

  it('gives each of concurrent edits its own', async () => {
    const id = randomUUID();
    const expectedVersions = [1, 2, 3, 4, 5];
    const replies = await Promise.all(
      expectedVersions.map(() => putRecord('templates', createTemplateBody({ id }))),
    );
    expect(replies.map((reply) => reply.body.version).sort()).toEqual(expectedVersions);
  });
});
