import {
  buildEditWrite,
  buildNoteWrite,
  buildTransitionWrite,
  DAY_MS,
  MINUTE_MS,
} from '@tallywalk/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createWriteContext, signIn } from '../support/factories';
import { getSubjectsByName, sendDueEmails } from '../support/outbox';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
});
afterAll(() => server.close());

const createOrder = (fields = {}) => scenario.createOrder({ title: 'Leak', ...fields });
const putOrder = (user, { id }, body) =>
  scenario.sendRequest(user, 'PUT', `/workorders/${id}`, body);
const collectSubjects = async () => getSubjectsByName(await sendDueEmails(server), scenario.users);

/** Returns the writes of an offline phone, one minute apart. */
function buildOfflineWrites(order, ...transitions) {
  return transitions.map((transition) => {
    server.clock.advanceTime(MINUTE_MS);
    const body = buildTransitionWrite(
      order,
      { transition, note: 'Text' },
      createWriteContext(server),
    );
    order = { ...order, status: body.status };
    server.clock.advanceTime(MINUTE_MS);
    return body;
  });
}

describe('an out-of-date transition', () => {
  it("does not hide an offline completion behind a supervisor's later start", async () => {
    const order = await createOrder();
    const bodies = buildOfflineWrites(order, 'start', 'complete');
    await scenario.applyTransitions(scenario.supervisor, order, 'start');
    await sendDueEmails(server);
    for (const body of bodies) await putOrder(scenario.assignee, order, body);
    expect(await collectSubjects()).toEqual({ Ines: 'Completed: Leak' });

    server.clock.advanceTime(DAY_MS);
    await runEscalations(server.context);
    expect(await scenario.getOrder(order)).toMatchObject({
      status: 'completed',
      escalationLevel: 0,
    });
  });

  it.each([
    ['assignee', 'start'],
    ['manager', 'start'],
    ['manager', 'cancel'],
  ])(
    "leaves an order completed after the %s's %s, and keeps its content",
    async (userKey, transition) => {
      const user = await signIn(server, scenario[userKey]);
      const order = await createOrder();
      await scenario.applyTransitions(scenario.supervisor, order, 'start', 'complete');
      await sendDueEmails(server);
      const photoIds = [await uploadPhoto(server, user)];
      const [body] = buildOfflineWrites(order, transition);

      const { body: reply } = await putOrder(user, order, { ...body, photoIds });
      expect(reply.status).toBe('completed');
      expect(reply.events.at(-1)).toMatchObject({ hasEffect: false, text: 'Text', photoIds });
      expect(await collectSubjects()).toEqual({});
    },
  );

  it('does not close a reopened order', async () => {
    const { assignee, creator, supervisor } = scenario;
    const order = await scenario.applyTransitions(
      assignee,
      await createOrder(),
      'start',
      'complete',
    );
    await scenario.applyTransitions(supervisor, order, 'reopen');
    const [body] = buildOfflineWrites(order, 'close');
    expect((await putOrder(creator, order, body)).body.status).toBe('in_progress');
  });

  it('does not cancel a closed order', async () => {
    const order = await createOrder();
    const [body] = buildOfflineWrites(order, 'cancel');
    await scenario.applyTransitions(scenario.supervisor, order, 'start', 'complete', 'close');
    expect((await putOrder(scenario.creator, order, body)).body.status).toBe('closed');
  });
});

it.each([
  ['with', {}],
  ['without', { writeId: undefined }],
])('applies each write of one user and time once, %s a writeId', async (_title, overrides) => {
  const order = await createOrder();
  const context = { ...createWriteContext(server), nowMs: server.clock.getTimeMs() - DAY_MS };
  const bodies = [
    buildNoteWrite(order, { text: 'From the phone' }, context),
    buildNoteWrite(order, { text: 'From the tablet' }, context),
    buildEditWrite(order, { title: 'Drip' }, context),
    buildEditWrite(order, { title: 'Flood' }, context),
  ];
  expect(new Set(bodies.map((body) => body.updatedAt)).size).toBe(1);
  for (const body of [...bodies, ...bodies.toReversed()]) {
    expect((await putOrder(scenario.creator, order, { ...body, ...overrides })).status).toBe(200);
  }

  const { title, events, writes } = await scenario.getOrder(order);
  expect(events.map((event) => event.text)).toEqual(['', 'From the phone', 'From the tablet']);
  expect([title, writes.length]).toEqual(['Flood', 5]);
});

it('accepts a note whose copy has an area of another site', async () => {
  const order = await createOrder();
  const copy = { ...order, areaId: scenario.org.area.id };
  expect(await scenario.addNote(scenario.creator, copy, { text: 'Note' })).toMatchObject({
    areaId: scenario.area.id,
    events: [{ type: 'created' }, { text: 'Note' }],
  });
});

it.each([
  ['deactivated', (user) => scenario.updateUser(user, { active: false })],
  ['removed', ({ id }) => scenario.sendRequest(scenario.admin, 'DELETE', `/admin/users/${id}`)],
])('applies only the notes and own work of a %s supervisor', async (_title, endAccess) => {
  const user = await signIn(server, await scenario.org.createUser({ role: 'supervisor' }));
  const order = await createOrder();
  const ownOrder = await createOrder({ assigneeId: user.id });
  await endAccess(user);
  await sendDueEmails(server);
  async function sendWrites({ id }, ...bodies) {
    for (const body of bodies) {
      expect((await server.request('PUT', `/workorders/${id}`, { user, body })).body).toEqual({
        id,
      });
    }
  }

  const changes = { title: 'Overwritten', assigneeId: scenario.otherAssignee.id };
  await sendWrites(order, buildEditWrite(order, changes, createWriteContext(server)));
  await sendWrites(order, ...buildOfflineWrites(order, 'cancel'));
  await sendWrites(order, ...buildOfflineWrites(order, 'start', 'complete', 'close'));
  expect(await collectSubjects()).toEqual({});
  const storedOrder = await scenario.getOrder(order);
  expect(storedOrder).toMatchObject({
    title: 'Leak',
    status: 'open',
    assigneeId: order.assigneeId,
  });
  expect(storedOrder.writes[1].ignoredValues).toEqual(changes);
  expect(storedOrder.events.filter((event) => event.text === 'Text')).toHaveLength(4);

  await sendWrites(order, buildNoteWrite(order, { text: 'Note' }, createWriteContext(server)));
  expect(await collectSubjects()).toEqual({ Ines: 'New note: Leak', Abel: 'New note: Leak' });
  await sendWrites(ownOrder, ...buildOfflineWrites(ownOrder, 'start', 'complete'));
  expect((await scenario.getOrder(ownOrder)).status).toBe('completed');
});
