import { randomUUID } from 'node:crypto';
import { loginReplySchema, MINUTE_MS } from '@tallywalk/core';
import { expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { putInspection } from './calls';

const logIn = ({ request }, { email, password }) =>
  request('POST', '/auth/login', { body: { email, password } });
const refreshSession = ({ request }, { refreshToken }) =>
  request('POST', '/auth/refresh', { body: { refreshToken } });
const getBootstrap = ({ request }, user) => request('GET', '/sync/bootstrap', { user });

export function defineSessionTests() {
  it('answers /health without a token, and 401 to a data call', async ({ organisation }) => {
    expect((await organisation.request('GET', '/health')).body).toEqual({ status: 'ok' });
    expectError(await getBootstrap(organisation, undefined), 401, 'unauthenticated');
  });

  it('signs in with an address in any letter case', async ({ organisation }) => {
    const { id, email, password } = organisation.inspector;
    const reply = await logIn(organisation, { email: ` ${email.toUpperCase()} `, password });
    expect(loginReplySchema.parse(reply.body).user).toMatchObject({
      id,
      email,
      orgId: organisation.id,
      role: 'inspector',
      active: true,
    });
  });

  it('reports no_organisation for the correct password only', async ({ organisation }) => {
    const user = await organisation.createUser({ removed: true });
    expectError(
      await logIn(organisation, { ...user, password: randomUUID() }),
      401,
      'invalid_credentials',
    );
    expectError(await logIn(organisation, user), 409, 'no_organisation');
  });

  it('expires an access token after 15 minutes, and refreshes it', async ({ organisation }) => {
    organisation.clock.advanceTime(15 * MINUTE_MS + 1);
    expectError(await getBootstrap(organisation, organisation.inspector), 401, 'unauthenticated');
    const { body: tokens } = await refreshSession(organisation, organisation.inspector);
    expect((await getBootstrap(organisation, tokens)).status).toBe(200);
  });

  it('accepts the previous refresh token until its successor is used', async ({ organisation }) => {
    await refreshSession(organisation, organisation.inspector);
    const { body: successor } = await refreshSession(organisation, organisation.inspector);
    expect((await refreshSession(organisation, successor)).status).toBe(200);
    expectError(await refreshSession(organisation, organisation.inspector), 401, 'unauthenticated');
  });

  it('revokes both tokens at logout', async ({ organisation }) => {
    const { request, inspector } = organisation;
    const reply = await request('POST', '/auth/logout', {
      body: { refreshToken: inspector.refreshToken },
    });
    expect(reply.status).toBe(204);
    expectError(await getBootstrap(organisation, inspector), 401, 'unauthenticated');
    expectError(await refreshSession(organisation, inspector), 401, 'unauthenticated');
  });

  it('lets a deactivated user refresh and upload, and nothing else', async ({ organisation }) => {
    await organisation.updateUser({ ...organisation.inspector, active: false });
    const { body: tokens } = await refreshSession(organisation, organisation.inspector);
    const id = randomUUID();

    expect(tokens.user.active).toBe(false);
    expect((await putInspection(organisation, { id, user: tokens })).body).toEqual({ id });
    expectError(await getBootstrap(organisation, tokens), 403, 'user_inactive');
    expectError(await logIn(organisation, organisation.inspector), 403, 'user_inactive');
  });

  it('accepts a password reset for an unknown address', async ({ organisation }) => {
    const reply = await organisation.request('POST', '/auth/password-reset', {
      body: { email: 'unknown@example.org' },
    });
    expect([reply.status, reply.body]).toEqual([202, {}]);
  });
}
