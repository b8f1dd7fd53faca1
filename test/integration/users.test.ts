import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tallywalk/core';
import { describe, expect, it } from 'vitest';
import { removeUser, saveUser } from '../../apps/server/src/features/accounts/userWrites';
import { expectError } from '../support/expectError';
import { createEmail, createEmptyOrganisation } from '../support/factories';
import { registerSetupScenario } from '../support/setupScenario';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const {
  scenario,
  requestAsAdmin,
  putRecord,
  postPublic,
  getBootstrap,
  getSessionStatus,
  inviteUser,
  receiveEmails,
} = registerSetupScenario();

it('creates a user with a first password, and sends no invitation', async () => {
  const credentials = { email: createEmail(), password: randomUUID() };
  const user = await inviteUser({ ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
  expect((await postPublic('/auth/login', credentials)).body.user).toEqual(user);
  expect(await receiveEmails(user)).toEqual([]);
});

it('revokes tokens for a new password, but not for an omitted or repeated one', async () => {
  const { inspector } = scenario.org;
  await putRecord('users', inspector);
  await putRecord('users', { ...inspector, role: 'supervisor', password: undefined });
  expect(await getSessionStatus(inspector)).toBe(200);
  expect((await postPublic('/auth/login', inspector)).body.user.role).toBe('supervisor');

  await putRecord('users', { ...inspector, password: randomUUID() });
  expect(await getSessionStatus(inspector)).toBe(401);
  expectError(await postPublic('/auth/login', inspector), 401, 'invalid_credentials');
});

it('returns 409 for an e-mail address in use, in any letter case and any organisation', async () => {
  const other = await createEmptyOrganisation(scenario.server);
  for (const { email } of [scenario.org.inspector, other.inspector]) {
    const reply = await putRecord('users', {
      ...scenario.org.assignee,
      email: email.toUpperCase(),
    });
    expectError(reply, 409, 'conflict');
    expect(reply.body.error.details).toMatchObject([{ path: 'email' }]);
  }
  const email = createEmail();
  const replies = await Promise.all([1, 2, 3].map(() => inviteUser({ email })));
  expect(replies.map((reply) => reply.error?.code).sort()).toEqual([
    'conflict',
    'conflict',
    undefined,
  ]);
});

describe('the last active admin', () => {
  it('cannot be demoted, deactivated or removed', async () => {
    const { admin, createUser } = scenario.org;
    await createUser({ role: 'admin', active: false });
    expectError(await putRecord('users', { ...admin, role: 'supervisor' }), 409, 'conflict');
    expectError(await putRecord('users', { ...admin, active: false }), 409, 'conflict');
    expectError(await requestAsAdmin('DELETE', `/admin/users/${admin.id}`), 409, 'conflict');
    expect((await putRecord('users', { ...admin, name: 'Renamed' })).status).toBe(200);

    await createUser({ role: 'admin' });
    expect((await putRecord('users', { ...admin, role: 'supervisor' })).status).toBe(200);
  });

  it('is not replaced by an admin who has not accepted their invitation', async () => {
    await inviteUser({ role: 'admin' });
    expectError(
      await putRecord('users', { ...scenario.org.admin, active: false }),
      409,
      'conflict',
    );
  });

  it('remains when all admins are changed concurrently', async () => {
    const { org, server } = scenario;
    const admins = [org.admin];
    while (admins.length < 6) admins.push(await org.createUser({ role: 'admin' }));
    const results = await Promise.allSettled(
      admins.map(({ orgId, id, name, email, role }, index) => {
        const changes = [{ role: 'inspector' as const }, { active: false }][index % 3];
        const body = { name, email, role, active: true, password: null, ...changes };
        return changes
          ? saveUser(server.context, { orgId, id }, body)
          : removeUser(server.context, { orgId, id });
      }),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'conflict' } },
    ]);
    const { body } = await server.request('GET', '/sync/bootstrap', { user: org.inspector });
    expect(body.users.filter((user) => user.active && user.role === 'admin')).toHaveLength(1);
  });
});

it('does not extend the upload period when a deactivated user is saved again', async () => {
  const body = { ...scenario.org.inspector, active: false };
  await putRecord('users', body);
  expectError(await postPublic('/auth/login', body), 403, 'user_inactive');
  scenario.server.clock.advanceTime(29 * DAY_MS);
  expect((await postPublic('/auth/refresh', body)).body.user.active).toBe(false);
  await putRecord('users', body);
  scenario.server.clock.advanceTime(2 * DAY_MS);
  expectError(await postPublic('/auth/refresh', body), 403, 'user_inactive');
});

it('removes a user, keeps their name, and restores them on activation', async () => {
  const { inspector } = scenario.org;
  const removedUser = (await requestAsAdmin('DELETE', `/admin/users/${inspector.id}`)).body;
  expect(removedUser).toMatchObject({ name: inspector.name, orgId: null, active: false });
  expect((await getBootstrap()).users).toContainEqual(removedUser);
  expect((await putRecord('users', removedUser)).body).toEqual(removedUser);
  expectError(await postPublic('/auth/login', inspector), 409, 'no_organisation');
  expect(await getSessionStatus(inspector)).toBe(403);

  await putRecord('users', { ...removedUser, active: true });
  expect((await postPublic('/auth/login', inspector)).body.user.orgId).toBe(scenario.org.id);
});

it('signs one user out everywhere', async () => {
  const { inspector, assignee } = scenario.org;
  const secondSession = (await postPublic('/auth/login', inspector)).body;
  expect((await requestAsAdmin('POST', `/admin/users/${inspector.id}/sign-out`)).status).toBe(204);
  for (const session of [inspector, secondSession]) {
    expect(await getSessionStatus(session)).toBe(401);
    expectError(await postPublic('/auth/refresh', session), 401, 'unauthenticated');
  }
  expect(await getSessionStatus(assignee)).toBe(200);
  expect((await postPublic('/auth/login', inspector)).status).toBe(200);
});

it.each([
  ['DELETE', ''],
  ['POST', '/sign-out'],
  ['POST', '/invitation'],
  ['GET', '/responsibilities'],
])(
  "returns 404 for %s /admin/users/:id%s with another organisation's user",
  async (method, suffix) => {
    const { inspector } = await createEmptyOrganisation(scenario.server);
    expectError(
      await requestAsAdmin(method, `/admin/users/${inspector.id}${suffix}`),
      404,
      'not_found',
    );
    expect(await getSessionStatus(inspector)).toBe(200);
  },
);

it("lists a user's open work orders, recipient lists and escalation levels", async () => {
  const { org, assignee, supervisor, createOrder, applyTransitions } =
    await createWorkOrderScenario(scenario.server);
  scenario.org = org;
  const { id, title } = await applyTransitions(assignee, await createOrder(), 'start');
  await applyTransitions(assignee, await createOrder(), 'start', 'complete');
  await createOrder({ assigneeId: supervisor.id });
  const site = await org.createSite({ name: 'North Clinic', recipientEmails: [assignee.email] });
  const inactiveUser = await org.createUser({ active: false });
  const rule = await org.createEscalationRule({
    levels: [
      { afterMinutesOverdue: 5, notifyUserIds: [assignee.id, supervisor.id] },
      { afterMinutesOverdue: 9, notifyUserIds: [assignee.id, inactiveUser.id] },
    ],
  });

  expect(
    (await requestAsAdmin('GET', `/admin/users/${assignee.id}/responsibilities`)).body,
  ).toEqual({
    openWorkOrderCount: 1,
    openWorkOrders: [{ id, number: expect.any(Number), title }],
    recipientSites: [{ id: site.id, name: 'North Clinic' }],
    escalationLevels: [
      { ruleId: rule.id, ruleName: rule.name, level: 1, hasOtherActiveUser: true },
      { ruleId: rule.id, ruleName: rule.name, level: 2, hasOtherActiveUser: false },
    ],
  });
});
