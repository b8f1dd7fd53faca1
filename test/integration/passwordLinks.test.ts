import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, ROLES } from '@tallywalk/core';
import { describe, expect, it } from 'vitest';
import { emailDeliveries, passwordTokens } from '../../apps/server/src/db/schema';
import { expectError } from '../support/expectError';
import { createEmail } from '../support/factories';
import { registerSetupScenario } from '../support/setupScenario';

const {
  scenario,
  requestAsAdmin,
  putRecord,
  postPublic,
  inviteUser,
  receiveEmails,
  receiveTokens,
  getSessionStatus,
} = registerSetupScenario();

const setPassword = (token, password = randomUUID()) =>
  postPublic('/auth/password', { token, password });
const requestReset = ({ email }) => postPublic('/auth/password-reset', { email });
const resendInvitation = ({ id }) => requestAsAdmin('POST', `/admin/users/${id}/invitation`);
const advanceTime = (durationMs) => scenario.server.clock.advanceTime(durationMs);

async function listInvitationStatuses() {
  const { invitations } = (await requestAsAdmin('GET', '/admin/invitations')).body;
  return invitations.map((invitation) => invitation.status);
}

describe('invitations', () => {
  it.each(ROLES)('lets an invited %s set a password once, and sign in', async (role) => {
    const user = await inviteUser({ role, locale: 'es' });
    const [token] = await receiveTokens(user);
    const password = randomUUID();
    expect((await postPublic('/auth/password-token', { token })).body).toEqual({
      email: user.email,
      role,
      locale: 'es',
      organisationName: scenario.org.name,
      organisationLocale: 'en-GB',
    });
    expectError(await setPassword(token, 'short'), 400, 'validation_failed');
    expect((await setPassword(token, password)).status).toBe(204);
    expectError(await setPassword(token), 422, 'invalid_token');
    expectError(await postPublic('/auth/password-token', { token }), 422, 'invalid_token');
    expect((await postPublic('/auth/login', { ...user, password })).body.user).toEqual(user);
  });

  it('gives field staff the server address, escapes names, and stores no token', async () => {
    const { url, db } = scenario.server;
    const user = await inviteUser({ name: '<b>Ines</b>' });
    const [{ text, html }] = await receiveEmails(user);
    const [token] = await receiveTokens(user);
    expect(text).toContain(`${url}/console/set-password#token=${token}`);
    expect(text).toContain('open the Tallywalk app on your phone');
    expect(text).toContain(`Server address: ${url}`);
    expect(text).not.toContain('on a computer');
    expect(html).toContain('&lt;b&gt;Ines');
    for (const table of [passwordTokens, emailDeliveries]) {
      expect(JSON.stringify(await db.select().from(table))).not.toContain(token);
    }
  });

  it('reports its state, expires after 7 days, and can be sent again', async () => {
    const user = await inviteUser();
    await putRecord('users', { ...user, name: 'Renamed' });
    expect(await listInvitationStatuses()).toEqual(['pending']);
    expect(await receiveTokens(user)).toHaveLength(1);
    advanceTime(7 * DAY_MS - 1);
    expect(await listInvitationStatuses()).toEqual(['sent']);
    advanceTime(1);
    expect(await listInvitationStatuses()).toEqual(['expired']);
    expectError(await setPassword((await receiveTokens(user))[0]), 422, 'invalid_token');

    expect((await resendInvitation(user)).status).toBe(202);
    expect((await setPassword((await receiveTokens(user))[1])).status).toBe(204);
    expect(await listInvitationStatuses()).toEqual([]);
    expectError(await resendInvitation(user), 409, 'conflict');
  });

  it('reports a failed delivery, and invites the corrected address alone', async () => {
    const user = await inviteUser();
    const { refusedAddresses } = scenario.server.mailer;
    refusedAddresses.add(user.email);
    await receiveEmails(user);
    expect(await listInvitationStatuses()).toEqual(['failed']);
    advanceTime(15 * MINUTE_MS);
    await receiveEmails(user);
    expect(await listInvitationStatuses()).toEqual(['failed']);

    refusedAddresses.clear();
    const correctedUser = (await putRecord('users', { ...user, email: createEmail() })).body;
    await requestAsAdmin('POST', '/admin/emails/retry');
    expect(await receiveEmails(correctedUser)).toHaveLength(1);
    expect(await receiveEmails(user)).toEqual([]);
    expect(await listInvitationStatuses()).toEqual(['sent']);
  });

  it.each([
    ['a new address', () => ({ email: createEmail() })],
    ['a deactivation', () => ({ active: false })],
    ['a password set by an admin', () => ({ password: randomUUID() })],
  ])('revokes a link permanently after %s', async (_, createChanges) => {
    const user = await inviteUser();
    const [token] = await receiveTokens(user);
    await putRecord('users', { ...user, ...createChanges() });
    await putRecord('users', user);
    expectError(await setPassword(token), 422, 'invalid_token');
  });

  it('accepts one of concurrent uses of a token', async () => {
    const user = await inviteUser();
    const [token] = await receiveTokens(user);
    const passwords = [1, 2, 3, 4].map(() => randomUUID());
    const replies = await Promise.all(passwords.map((password) => setPassword(token, password)));
    const statuses = replies.map((reply) => reply.status);
    expect(statuses.toSorted()).toEqual([204, 422, 422, 422]);
    const password = passwords[statuses.indexOf(204)];
    expect((await postPublic('/auth/login', { ...user, password })).status).toBe(200);
  });
});

describe('password resets', () => {
  it('lifts the failed sign-in limit once the new password is set', async () => {
    const { email } = scenario.org.inspector;
    const password = randomUUID();
    const logIn = () => postPublic('/auth/login', { email, password });
    await Promise.all(Array.from({ length: 10 }, logIn));
    await requestReset({ email });
    expectError(await logIn(), 429, 'rate_limited');

    await setPassword((await receiveTokens({ email }))[0], password);
    expect((await logIn()).status).toBe(200);
  });

  it('changes nothing until a link is used, and then revokes all sessions and links', async () => {
    const { inspector } = scenario.org;
    await Promise.all([
      requestReset(inspector),
      requestReset({ email: inspector.email.toUpperCase() }),
    ]);
    const [firstToken, secondToken] = await receiveTokens(inspector);
    expect(await getSessionStatus(inspector)).toBe(200);

    expect((await setPassword(firstToken)).status).toBe(204);
    expect(await getSessionStatus(inspector)).toBe(401);
    expectError(await postPublic('/auth/refresh', inspector), 401, 'unauthenticated');
    expectError(await postPublic('/auth/login', inspector), 401, 'invalid_credentials');
    expectError(await setPassword(secondToken), 422, 'invalid_token');
  });

  it('expires a link after 1 hour', async () => {
    await requestReset(scenario.org.assignee);
    const [token] = await receiveTokens(scenario.org.assignee);
    advanceTime(HOUR_MS);
    expectError(await setPassword(token), 422, 'invalid_token');
  });

  it('gives every address the same reply, and mails only an active user', async () => {
    const { supervisor, createUser } = scenario.org;
    const users = [
      supervisor,
      { email: createEmail() },
      await createUser({ active: false }),
      await createUser({ removed: true }),
    ];
    const replies = await Promise.all(users.map(requestReset));
    for (const [index, user] of users.entries()) {
      expect([replies[index].status, replies[index].body]).toEqual([202, {}]);
      expect(await receiveEmails(user)).toHaveLength(user === supervisor ? 1 : 0);
    }
  });

  it('sends one user at most 3 e-mails an hour and 10 a day', async () => {
    const { inspector } = scenario.org;
    for (const [hourCount, expectedEmailCount] of [
      [0, 3],
      [1, 6],
      [1, 9],
      [1, 10],
      [24, 13],
    ]) {
      advanceTime(hourCount * HOUR_MS);
      const replies = await Promise.all(Array(8).fill(inspector).map(requestReset));
      expect(replies.map((reply) => reply.status)).toEqual(Array(8).fill(202));
      expect(await receiveEmails(inspector)).toHaveLength(expectedEmailCount);
    }
  });
});
