import { randomUUID } from 'node:crypto';
import { describeAssignmentEmailFailure, getWorkOrderHistory } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { API_I18N } from '../../apps/server/src/i18n';
import { createEmail, createEmptyOrganisation } from '../support/factories';
import { getSubjectsByName, sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server;
let scenario;
let cleaner;

const createUsername = () => `rosa.${randomUUID().slice(0, 8)}`;
const putUser = (id, fields, user = scenario.admin) =>
  server.request('PUT', `/admin/users/${id}`, {
    user,
    body: { name: 'Rosa', role: 'assignee', active: true, ...fields },
  });
const logIn = (email, password) =>
  server.request('POST', '/auth/login', { body: { email, password } });
const getSessionStatus = async (user) =>
  (await server.request('GET', '/auth/session', { user })).status;
const changePassword = (user, currentPassword, newPassword) =>
  server.request('POST', '/account/password', { user, body: { currentPassword, newPassword } });

async function countDeliveries({ id }) {
  const query = 'select from email_deliveries where user_id = $1';
  return (await server.db.$client.query(query, [id])).rowCount;
}

beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  const password = randomUUID();
  const { body } = await putUser(randomUUID(), { username: createUsername(), password });
  cleaner = { ...body, password };
});

describe('accounts', () => {
  it('signs in by a username in any letter case, and sends no invitation or reset link', async () => {
    const { username, password } = cleaner;
    const { body } = await logIn(` ${username.toUpperCase()} `, password);
    expect(body.user).toMatchObject({ id: cleaner.id, username, email: '', hasEmail: false });

    const resetReply = await server.request('POST', '/auth/password-reset', {
      body: { email: username },
    });
    expect(resetReply.status).toBe(202);
    expect(await countDeliveries(cleaner)).toBe(0);
  });

  it('gives the same reply for a wrong password and an unknown username', async () => {
    const reply = await logIn(createUsername(), cleaner.password);
    expect(reply.status).toBe(401);
    expect((await logIn(cleaner.username, randomUUID())).body).toEqual(reply.body);
  });

  it('refuses a username that any organisation has, in another letter case', async () => {
    const { admin } = await createEmptyOrganisation(server);
    const fields = { username: cleaner.username.toUpperCase(), password: randomUUID() };
    expect(await putUser(randomUUID(), fields, admin)).toMatchObject({
      status: 409,
      body: { error: { details: [{ path: 'username' }] } },
    });
  });

  it.each([
    ['a username with @', { username: 'rosa@night' }, 'username'],
    ['a username with a full-width @', { username: 'rosa＠night' }, 'username'],
    ['neither an address nor a username', { email: '', username: ' ' }, 'email'],
    ['an admin without an address', { role: 'admin' }, 'email'],
    ['a username without a password', { password: null }, 'password'],
  ])('refuses %s', async (_title, fields, path) => {
    const body = { username: createUsername(), password: randomUUID(), ...fields };
    expect(await putUser(randomUUID(), body)).toMatchObject({
      status: 400,
      body: { error: { details: [{ path }] } },
    });
  });

  it('keeps an omitted username, accepts its own reply as a body, and clears on null', async () => {
    const { id, username, password } = cleaner;
    const { body: saved } = await putUser(id, { name: 'Rosa Díaz' });
    expect((await putUser(id, { ...saved, expected: saved })).body).toEqual({ ...saved, username });
    expect((await putUser(id, { role: 'admin' })).status).toBe(400);
    expect((await putUser(id, { username: null })).status).toBe(400);

    const email = createEmail();
    await putUser(id, { email, username: null });
    expect((await logIn(username, password)).status).toBe(401);
    expect((await logIn(email, password)).status).toBe(200);
  });

  it('shows a username only to those who see addresses', async () => {
    const findCleaner = async (user) => {
      const { body } = await server.request('GET', '/sync/bootstrap', { user });
      return body.users.find(({ id }) => id === cleaner.id);
    };
    expect(await findCleaner(scenario.supervisor)).toMatchObject({ username: cleaner.username });
    expect(await findCleaner(scenario.creator)).toMatchObject({ username: null, hasEmail: false });
  });
});

describe('passwords', () => {
  it('changes the own password, and ends only the other sessions', async () => {
    const { username, password } = cleaner;
    const { body: session } = await logIn(username, password);
    const { body: otherSession } = await logIn(username, password);
    const newPassword = randomUUID();
    expect((await changePassword(session, password, 'short')).status).toBe(400);
    expect((await changePassword(session, password, newPassword)).status).toBe(204);

    expect(await getSessionStatus(session)).toBe(200);
    expect(await getSessionStatus(otherSession)).toBe(401);
    expect((await logIn(username, password)).status).toBe(401);
    expect((await logIn(username, newPassword)).status).toBe(200);
  });

  it('counts guesses by address, username and password change together, until an admin resets it', async () => {
    const { id, username, password } = cleaner;
    const email = createEmail();
    await putUser(id, { email });
    const { body: session } = await logIn(username, password);
    for (let guessIndex = 0; guessIndex < 9; guessIndex++) {
      expect((await logIn(guessIndex % 2 ? email : username, randomUUID())).status).toBe(401);
    }
    expect(await changePassword(session, randomUUID(), randomUUID())).toMatchObject({
      status: 400,
      body: { error: { details: [{ path: 'currentPassword' }] } },
    });
    expect((await logIn(username, password)).status).toBe(429);
    expect((await changePassword(session, password, randomUUID())).status).toBe(429);

    const newPassword = randomUUID();
    await putUser(id, { password: newPassword });
    expect(await getSessionStatus(session)).toBe(401);
    expect((await logIn(username, newPassword)).status).toBe(200);
  });
});

describe('work orders', () => {
  const getFormatters = () => ({
    ...API_I18N,
    getUserName: (userId) => [cleaner, ...scenario.users].find(({ id }) => id === userId).name,
  });

  it('queues nothing for an assignee without e-mail, and says so until they see it', async () => {
    const order = await scenario.createOrder({ assigneeId: cleaner.id });
    expect(await countDeliveries(cleaner)).toBe(0);
    expect(describeAssignmentEmailFailure(order, getFormatters(), cleaner).title).toBe(
      'No e-mail address for Rosa',
    );
    const seenOrder = { ...order, seenAt: order.createdAt };
    expect(describeAssignmentEmailFailure(seenOrder, getFormatters(), cleaner)).toBeNull();
    const startedOrder = await scenario.applyTransitions(cleaner, order, 'start');
    expect(describeAssignmentEmailFailure(startedOrder, getFormatters(), cleaner)).toBeNull();
  });

  it('skips an e-mail that was queued before the address was removed', async () => {
    await putUser(cleaner.id, { email: createEmail() });
    await scenario.createOrder({ assigneeId: cleaner.id });
    await putUser(cleaner.id, { email: null });
    expect(await countDeliveries(cleaner)).toBe(1);
    expect(await sendDueEmails(server)).toEqual([]);
  });

  it('escalates to the admins when nobody on the level has e-mail', async () => {
    const { org } = scenario;
    const levels = [{ afterMinutesOverdue: 10, notifyUserIds: [cleaner.id] }];
    const rule = await org.createEscalationRule({ name: 'Nights', levels });
    const site = await org.createSite({ name: 'Depot', escalationRuleId: rule.id });
    const order = await scenario.createOverdueOrder(11, { siteId: site.id, areaId: null });
    await sendDueEmails(server);
    await runEscalations(server.context);

    const subjectByName = getSubjectsByName(await sendDueEmails(server), scenario.users);
    expect(Object.keys(subjectByName).sort()).toEqual(['Abel', 'Ines', 'Test admin']);
    expect(await countDeliveries(cleaner)).toBe(0);
    const { body } = await scenario.sendRequest(cleaner, 'GET', `/workorders/${order.id}`);
    expect(getWorkOrderHistory(body, getFormatters()).at(-1).detail).toBe(
      'Notified Test admin, Abel, Ines\nNo e-mail address for Rosa',
    );
  });
});
