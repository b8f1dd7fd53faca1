import { randomUUID } from 'node:crypto';
import { buildNoteWrite, DEFAULT_DUE_MINUTES_BY_PRIORITY } from '@tallywalk/core';
import omit from 'lodash/omit.js';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createTestOrganisation, createWriteContext } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { OFFICE_TERMS } from '../support/serviceLevelFixtures';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

// London is on UTC until Sunday 28 March 2027. Monday the 15th is the rule's holiday.
const FRIDAY_EVENING = '2027-03-05T18:00:00.000Z';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  // The job covers every organisation, so earlier tests' orders must not stay.
  await server.db.execute('delete from work_orders; delete from email_deliveries');
  server.clock.setTime(FRIDAY_EVENING);
  scenario = await createWorkOrderScenario(server, { timeZone: 'Europe/London' });
});
afterAll(() => server.close());

const putAsAdmin = (path, body) => scenario.sendRequest(scenario.admin, 'PUT', path, body);

function putRule(fields, id = scenario.site.escalationRuleId) {
  const levels = [
    { afterMinutesOverdue: 0, notifyUserIds: [scenario.supervisor.id] },
    { afterMinutesOverdue: 120, notifyUserIds: [scenario.director.id] },
  ];
  return putAsAdmin(`/admin/escalation-rules/${id}`, { name: 'Office', levels, ...fields });
}

const putOrganisation = (fields) =>
  putAsAdmin('/admin/organisation', { name: 'Larkfield', timeZone: 'Europe/London', ...fields });

const buildCreation = (fields) => omit(scenario.buildCreation(fields), 'dueAt');
const createOrder = async (fields) =>
  (await putAsAdmin(`/workorders/${randomUUID()}`, buildCreation(fields))).body;

async function getLevelAt(time, order) {
  server.clock.setTime(time);
  await runEscalations(server.context);
  return (await scenario.getOrder(order)).escalationLevel;
}

it.each([
  ['urgent', '2027-03-05T22:00:00.000Z', '2027-03-05T22:00:00.000Z'],
  ['high', '2027-03-06T18:00:00.000Z', '2027-03-08T17:00:00.000Z'],
  ['normal', '2027-03-08T18:00:00.000Z', '2027-03-10T17:00:00.000Z'],
  ['low', '2027-03-12T18:00:00.000Z', '2027-03-12T17:00:00.000Z'],
])(
  'makes a %s order due at %s, or at %s with working hours',
  async (priority, plainDueAt, workingDueAt) => {
    expect(await createOrder({ priority })).toMatchObject({ dueAt: plainDueAt });
    await putRule(OFFICE_TERMS);
    expect(await createOrder({ priority })).toMatchObject({ dueAt: workingDueAt });
  },
);

it('counts a due time from createdAt, and keeps it through a repeat and a write without one', async () => {
  await putRule(OFFICE_TERMS);
  const path = `/workorders/${randomUUID()}`;
  const creation = omit(buildCreation({ priority: 'high' }), 'writeId');
  server.clock.setTime('2027-03-09T09:00:00Z');
  const { body: order } = await putAsAdmin(path, creation);
  expect(order.dueAt).toBe('2027-03-08T17:00:00.000Z');

  await putRule({ workingHours: null });
  expect((await putAsAdmin(path, creation)).body).toEqual(order);
  const note = buildNoteWrite(order, { text: 'Part ordered' }, createWriteContext(server));
  expect((await putAsAdmin(path, omit(note, 'dueAt'))).body.dueAt).toBe(order.dueAt);
});

it('escalates by working time, past a weekend and a holiday, and words the e-mail so', async () => {
  await putRule(OFFICE_TERMS);
  const order = await createOrder({ priority: 'low' });
  expect(await getLevelAt('2027-03-12T17:05:00Z', order)).toBe(0);
  expect(await getLevelAt('2027-03-14T12:00:00Z', order)).toBe(0);
  expect(await getLevelAt('2027-03-16T08:30:00Z', order)).toBe(0);
  expect(await getLevelAt('2027-03-16T08:35:00Z', order)).toBe(1);
  expect(await getLevelAt('2027-03-16T10:30:00Z', order)).toBe(1);
  expect(await getLevelAt('2027-03-16T10:35:00Z', order)).toBe(2);
  await sendDueEmails(server);
  expect(server.mailer.getMessagesTo(scenario.director.email)).toMatchObject([
    { text: expect.stringContaining('is 2 working hours 5 minutes overdue') },
  ]);
});

it('escalates an urgent order outside working hours', async () => {
  await putRule(OFFICE_TERMS);
  const order = await createOrder({ priority: 'urgent' });
  expect(await getLevelAt('2027-03-05T22:05:00Z', order)).toBe(1);
  expect(await getLevelAt('2027-03-06T00:05:00Z', order)).toBe(2);
});

it('keeps the times and hours that a write leaves out, and resets those that are null', async () => {
  const defaults = { dueMinutesByPriority: DEFAULT_DUE_MINUTES_BY_PRIORITY, workingHours: null };
  expect((await putRule({}, randomUUID())).body).toMatchObject(defaults);
  await putRule(OFFICE_TERMS);
  expect((await putRule({})).body).toMatchObject(OFFICE_TERMS);
  expect((await putRule({ dueMinutesByPriority: null, workingHours: null })).body).toMatchObject(
    defaults,
  );
});

it.each([
  ['workingHours', { weekdays: [] }],
  ['workingHours', { weekdays: [0] }],
  ['workingHours', { startTime: '8.30' }],
  ['workingHours', { endTime: '25:00' }],
  ['workingHours', { holidays: ['2027-02-30'] }],
  ['dueMinutesByPriority', { low: 0 }],
  ['dueMinutesByPriority', { high: undefined }],
])('refuses %s with %j', async (field, changes) => {
  const reply = await putRule({ [field]: { ...OFFICE_TERMS[field], ...changes } });
  expect(reply.status).toBe(400);
  expect(JSON.stringify(reply.body)).toContain(`${field}.${Object.keys(changes)[0]}`);
});

it('applies the default rule only at the sites that have none', async () => {
  const { body: rule } = await putRule(OFFICE_TERMS, randomUUID());
  const location = { siteId: scenario.org.site.id, areaId: null };
  const order = await scenario.createOverdueOrder(300, location);
  expect(await getLevelAt(FRIDAY_EVENING, order)).toBe(0);

  await putOrganisation({ defaultEscalationRuleId: rule.id });
  expect(await getLevelAt(FRIDAY_EVENING, order)).toBe(1);
  expect((await createOrder({ ...location, priority: 'high' })).dueAt).toBe(
    '2027-03-08T17:00:00.000Z',
  );
  expect((await createOrder({ priority: 'high' })).dueAt).toBe('2027-03-06T18:00:00.000Z');

  expect((await putOrganisation({})).body.defaultEscalationRuleId).toBe(rule.id);
  await putOrganisation({ defaultEscalationRuleId: null });
  expect(await getLevelAt(FRIDAY_EVENING, order)).toBe(1);
});

it("refuses another organisation's rule as the default", async () => {
  const rule = await (await createTestOrganisation(server)).createEscalationRule();
  expect((await putOrganisation({ defaultEscalationRuleId: rule.id })).status).toBe(422);
  expect((await putOrganisation({})).body.defaultEscalationRuleId).toBeNull();
});

it('sends the default rule to all staff, named only where their sites follow it, and to no client', async () => {
  const { org, site } = scenario;
  const { body: rule } = await putRule(OFFICE_TERMS, randomUUID());
  await putOrganisation({ defaultEscalationRuleId: rule.id });
  async function readDefault(role, siteId) {
    const user = await org.createUser({ role, siteIds: [siteId] });
    const { body } = await scenario.sendRequest(user, 'GET', '/sync/bootstrap');
    return [
      body.organisation.defaultEscalationRuleId,
      body.escalationRules.find(({ id }) => id === rule.id),
    ];
  }
  expect(await readDefault('inspector', org.site.id)).toEqual([rule.id, rule]);
  expect(await readDefault('inspector', site.id)).toEqual([rule.id, { ...rule, name: '' }]);
  expect(await readDefault('client', org.site.id)).toEqual([null, undefined]);
});
