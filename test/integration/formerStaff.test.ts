import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createEmail, createTestOrganisation, signIn } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { registerSetupScenario } from '../support/setupScenario';

const {
  scenario,
  requestAsAdmin,
  putRecord,
  postPublic,
  getSessionStatus,
  inviteUser,
  receiveEmails,
  receiveTokens,
} = registerSetupScenario();

let org;
let client;
beforeEach(async () => {
  client = { email: createEmail('client') };
  org = await createTestOrganisation(scenario.server, { recipientEmails: [client.email] });
  scenario.org = org;
});

const removeUser = ({ id }, query = '') => requestAsAdmin('DELETE', `/admin/users/${id}?${query}`);
const updateUser = (user, changes) => putRecord('users', { ...user, password: null, ...changes });
const receiveSubjects = async (user) => (await receiveEmails(user)).map(({ subject }) => subject);
const advanceTime = (durationMs) => scenario.server.clock.advanceTime(durationMs);
const uploadInspection = (user, body = org.createInspectionBody(), id = randomUUID()) =>
  scenario.server.request('PUT', `/inspections/${id}`, { user, body });

describe("a user who is also a site's recipient", () => {
  beforeEach(() =>
    putRecord('sites', { ...org.site, recipientEmails: [client.email, org.supervisor.email] }),
  );

  it.each([
    ['removed', (user) => removeUser(user)],
    ['deactivated', (user) => updateUser(user, { active: false })],
  ])('gets no more scores once %s, and loses their links', async (_, endAccess) => {
    await uploadInspection(org.inspector);
    const [{ text }] = await receiveEmails(org.supervisor);
    const reader = await createFeedReader(scenario.server, org.admin);
    await reader.readPages();

    await endAccess(org.supervisor);
    await uploadInspection(org.inspector);
    expect(await receiveEmails(org.supervisor)).toHaveLength(1);
    expect(await receiveEmails(client)).toHaveLength(2);
    expect((await scenario.server.request('GET', /\/r\/[\w-]+/.exec(text)[0])).status).toBe(404);
    expect((await reader.readPages())[0].sites).toMatchObject([
      { recipientEmails: [client.email] },
    ]);
  });

  it('stays one with keepsScoreEmails, until a call sets it to false', async () => {
    await removeUser(org.supervisor, 'keepsScoreEmails=true');
    await updateUser(org.supervisor, { active: false, name: 'Now a client' });
    await uploadInspection(org.inspector);
    expect(await receiveEmails(org.supervisor)).toHaveLength(1);

    await removeUser(org.supervisor, 'keepsScoreEmails=false');
    await uploadInspection(org.inspector);
    expect(await receiveEmails(org.supervisor)).toHaveLength(1);
  });
});

it('refuses the queue of a user who is removed with signsOut', async () => {
  await removeUser(org.supervisor, 'signsOut=true');
  expectError(await uploadInspection(org.supervisor), 401, 'unauthenticated');
  expectError(await postPublic('/auth/refresh', org.supervisor), 401, 'unauthenticated');
});

describe("a removed user's inspection", () => {
  it('goes to the recipients if it is dated before the removal, and the admins are told', async () => {
    const body = org.createInspectionBody();
    advanceTime(MINUTE_MS);
    await removeUser(org.supervisor);
    advanceTime(MINUTE_MS);
    await uploadInspection(org.supervisor, body);
    expect(await receiveSubjects(client)).toEqual(['Pass 100.0: Test area, Test site']);
    expect(await receiveSubjects(org.admin)).toEqual([
      'From a former inspector: Test area, Test site',
    ]);
  });

  it('waits for an admin to send its score if it is dated after the removal', async () => {
    await removeUser(org.supervisor);
    advanceTime(29 * DAY_MS);
    const session = (await postPublic('/auth/refresh', org.supervisor)).body;
    const body = org.createInspectionBody();
    const { id } = (await uploadInspection(session, body)).body;
    expect((await uploadInspection(session, body, id)).status).toBe(200);

    expect(await receiveEmails(client)).toEqual([]);
    expect(await receiveSubjects(org.admin)).toEqual([
      'Score waiting for you: Test area, Test site',
    ]);
    expect((await requestAsAdmin('GET', `/inspections/${id}`)).body).toMatchObject({
      scorePercent: 100,
      isScoreWithheld: true,
      emailStatus: 'pending',
      recipients: [],
    });

    const path = `/inspections/${id}/send-score`;
    const user = await org.createUser({ role: 'supervisor' });
    expectError(await scenario.server.request('POST', path, { user }), 403, 'forbidden');
    expect((await requestAsAdmin('POST', path)).body).toEqual({ queuedCount: 1 });
    expect(await receiveSubjects(client)).toEqual(['Pass 100.0: Test area, Test site']);
    const { emailStatus, isScoreWithheld } = (await requestAsAdmin('GET', `/inspections/${id}`))
      .body;
    expect([emailStatus, isScoreWithheld]).toEqual(['sent', undefined]);
  });
});

describe('an inspector who is made an assignee', () => {
  let submittedBody;
  beforeEach(async () => {
    submittedBody = org.createInspectionBody();
    advanceTime(MINUTE_MS);
    await updateUser(org.inspector, { role: 'assignee' });
    advanceTime(MINUTE_MS);
  });

  it('uploads the inspection that their phone holds, and its score is sent', async () => {
    expect((await uploadInspection(org.inspector, submittedBody)).body.status).toBe('synced');
    expect(await receiveEmails(client)).toHaveLength(1);
    expect(await receiveEmails(org.admin)).toEqual([]);
  });

  it('uploads one that is dated after the change, whose score waits for an admin', async () => {
    expect((await uploadInspection(org.inspector)).body).toMatchObject({
      isScoreWithheld: true,
      recipients: [],
    });
    expect(await receiveEmails(client)).toEqual([]);
    expect(await receiveEmails(org.admin)).toHaveLength(1);
  });

  it('is refused after 30 days, which another edit does not extend', async () => {
    advanceTime(29 * DAY_MS);
    await updateUser(org.inspector, { role: 'assignee', name: 'Renamed' });
    advanceTime(DAY_MS);
    expectError(
      await uploadInspection(await signIn(scenario.server, org.inspector)),
      403,
      'forbidden',
    );
  });
});

describe("a change of a user's address", () => {
  async function acceptInvitation(fields = {}) {
    const user = await inviteUser(fields);
    const [token] = await receiveTokens(user);
    const password = randomUUID();
    await postPublic('/auth/password', { token, password });
    const session = (await postPublic('/auth/login', { ...user, password })).body;
    return { session, corrected: { ...user, password, email: createEmail() } };
  }

  it('signs out whoever accepted the invitation, and invites the new address', async () => {
    const { session, corrected } = await acceptInvitation();
    await updateUser(corrected, {});
    expect(await getSessionStatus(session)).toBe(401);
    expectError(await postPublic('/auth/refresh', session), 401, 'unauthenticated');
    expectError(await postPublic('/auth/login', corrected), 401, 'invalid_credentials');
    expect(await receiveSubjects(corrected)).toEqual([expect.stringContaining('invited')]);
  });

  it('keeps the same person signed in with keepsPassword', async () => {
    const { session, corrected } = await acceptInvitation();
    await updateUser(corrected, { keepsPassword: true });
    expect(await getSessionStatus(session)).toBe(200);
    expect((await postPublic('/auth/login', corrected)).status).toBe(200);
    expect(await receiveEmails(corrected)).toEqual([]);
  });

  it('keeps a password that an admin set, unless keepsPassword is false', async () => {
    await updateUser(org.inspector, { email: createEmail() });
    expect(await getSessionStatus(org.inspector)).toBe(200);
    await updateUser(org.inspector, { email: createEmail(), keepsPassword: false });
    expect(await getSessionStatus(org.inspector)).toBe(401);
  });

  it('does not lock out an admin who changes their own', async () => {
    const { session, corrected } = await acceptInvitation({ role: 'admin' });
    const body = { ...corrected, password: null };
    await scenario.server.request('PUT', `/admin/users/${body.id}`, { user: session, body });
    expect((await postPublic('/auth/login', corrected)).status).toBe(200);
  });
});
