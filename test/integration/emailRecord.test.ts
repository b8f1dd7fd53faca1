import { randomUUID } from 'node:crypto';
import { describeAssignmentEmailFailure, MINUTE_MS } from '@tallywalk/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../apps/server/src/features/email/smtpMailer';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { API_I18N } from '../../apps/server/src/i18n';
import { createEmail } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { SENDER_SETTINGS, startSmtpListener } from '../support/smtpListener';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let listener, server;
beforeAll(async () => {
  listener = await startSmtpListener();
  const mailer = createSmtpMailer({ smtpUrl: listener.url, ...SENDER_SETTINGS });
  server = await createTestServer({ mailer });
  return () => Promise.all([mailer.close(), server.close(), listener.stop()]);
});

const countMessages = (address) => listener.getMessagesTo(address).length;

function createRefusedAddress() {
  const address = createEmail('mistyped');
  listener.refusedAddresses.add(address);
  return address;
}

async function exhaustRetries() {
  for (const minuteCount of [0, 5, 5, 5]) {
    server.clock.advanceTime(minuteCount * MINUTE_MS);
    await sendDueEmails(server);
  }
}

async function uploadInspection(recipientEmails = []) {
  const scenario = await createWorkOrderScenario(server, { recipientEmails });
  const { org, admin, supervisor, sendRequest } = scenario;
  const callApi = async (method, path, body?) =>
    (await sendRequest(admin, method, path, body)).body;
  const path = `/inspections/${randomUUID()}`;
  await callApi('PUT', path, org.createInspectionBody());
  return {
    ...scenario,
    callApi,
    getInspection: () => callApi('GET', path),
    getLog: () => callApi('GET', '/admin/emails'),
    sendScore: async () => (await sendRequest(supervisor, 'POST', `${path}/send-score`)).body,
    setRecipients: (recipientEmails) =>
      callApi('PUT', `/admin/sites/${org.site.id}`, { ...org.site, recipientEmails }),
  };
}

describe('a score', () => {
  it('is not sent to an address that is off the site at the time of a retry', async () => {
    const address = createRefusedAddress();
    const { org, getInspection, getLog } = await uploadInspection([address]);
    await sendDueEmails(server);
    expect((await getInspection()).recipients).toEqual([
      { email: address, status: 'pending', willRetry: true },
    ]);

    listener.refusedAddresses.delete(address);
    await server.db.$client.query(`update sites set recipient_emails = '{}' where id = $1`, [
      org.site.id,
    ]);
    await exhaustRetries();

    expect(countMessages(address)).toBe(0);
    expect((await getLog()).deliveries).toMatchObject([
      { status: 'skipped', skipReason: 'recipient_removed', attemptCount: 1 },
    ]);
  });

  it('keeps a failure to a removed address in the log, outside the status and the count', async () => {
    const [address, otherAddress] = [createRefusedAddress(), createEmail()];
    const { setRecipients, getInspection, callApi } = await uploadInspection([
      address,
      otherAddress,
    ]);
    await exhaustRetries();
    await setRecipients([otherAddress]);

    expect(await getInspection()).toMatchObject({
      emailStatus: 'sent',
      recipients: [{ email: otherAddress }],
    });
    expect(await callApi('POST', '/admin/emails/retry')).toEqual({ queuedCount: 0 });
    expect(await callApi('GET', '/admin/emails?status=skipped')).toMatchObject({
      failedCount: 0,
      deliveries: [{ recipientEmail: address, lastError: expect.stringContaining('unavailable') }],
    });
  });

  it.each([
    ['one e-mail', (id) => `/admin/emails/${id}/retry`],
    ['all e-mails', () => '/admin/emails/retry'],
  ])('reaches only the corrected address after Send again for %s', async (_title, getPath) => {
    const [mistyped, corrected, other] = [createRefusedAddress(), createEmail(), createEmail()];
    const { setRecipients, getInspection, getLog, callApi } = await uploadInspection([
      mistyped,
      other,
    ]);
    await exhaustRetries();
    await setRecipients([corrected, other]);
    const [{ id }] = (await callApi('GET', '/admin/emails?status=failed')).deliveries;

    expect(await callApi('POST', getPath(id))).toEqual({ queuedCount: 1 });
    await sendDueEmails(server);
    expect(await callApi('POST', getPath(id))).toEqual({ queuedCount: 0 });

    expect([corrected, other].map(countMessages)).toEqual([1, 1]);
    expect((await getInspection()).recipients).toEqual(
      [corrected, other].sort().map((email) => ({ email, status: 'sent' })),
    );
    const { failedCount, deliveries } = await getLog();
    expect(failedCount).toBe(0);
    expect(deliveries).toContainEqual(expect.objectContaining({ id, status: 'skipped' }));
  });

  it('goes to an address that is corrected between attempts', async () => {
    const corrected = createEmail();
    const { setRecipients, getInspection } = await uploadInspection([createRefusedAddress()]);
    await sendDueEmails(server);
    await setRecipients([corrected]);
    await exhaustRetries();

    expect(countMessages(corrected)).toBe(1);
    expect((await getInspection()).recipients).toEqual([{ email: corrected, status: 'sent' }]);
  });

  it("is sent by a supervisor to the site's current recipients, once for concurrent requests", async () => {
    const [failed, sent, added] = [createRefusedAddress(), createEmail(), createEmail()];
    const { setRecipients, sendScore, getInspection, getLog } = await uploadInspection([
      failed,
      sent,
    ]);
    await exhaustRetries();
    await setRecipients([failed, sent, added]);
    listener.refusedAddresses.delete(failed);

    const replies = await Promise.all([sendScore(), sendScore()]);
    expect(replies.map((reply) => reply.queuedCount).sort()).toEqual([0, 3]);
    expect((await getInspection()).recipients).toMatchObject(Array(3).fill({ status: 'pending' }));
    await sendDueEmails(server);

    expect([failed, sent, added].map(countMessages)).toEqual([1, 2, 1]);
    expect((await getInspection()).emailStatus).toBe('sent');
    expect((await getLog()).failedCount).toBe(0);
  });

  it('has a working link whose token is not stored', async () => {
    const address = createEmail();
    await uploadInspection([address]);
    await sendDueEmails(server);
    const path = getRecipientLinkPath(listener.getMessagesTo(address)[0]);

    expect((await server.request('GET', path)).status).toBe(200);
    const { rows } = await server.db.execute(
      'select t::text from email_deliveries t union all select t::text from email_link_tokens t',
    );
    expect(JSON.stringify(rows)).not.toContain(path.slice('/r/'.length));
  });
});

describe('a work order e-mail', () => {
  it("is retried to the user's new address, which the log then shows", async () => {
    const { assignee, createOrder, updateUser, getLog } = await uploadInspection();
    listener.refusedAddresses.add(assignee.email);
    await createOrder();
    await sendDueEmails(server);
    listener.refusedAddresses.delete(assignee.email);
    const { email } = await updateUser(assignee, { email: createEmail() });
    await exhaustRetries();

    expect([assignee.email, email].map(countMessages)).toEqual([0, 1]);
    expect((await getLog()).deliveries).toMatchObject([{ recipientEmail: email, status: 'sent' }]);
  });

  it('shows on its order while "Assigned to you" has failed', async () => {
    const { admin, assignee, createOrder, getOrder, callApi } = await uploadInspection();
    const formatters = { ...API_I18N, getUserName: () => 'Abel' };
    const getTitle = (order) => describeAssignmentEmailFailure(order, formatters)?.title;
    listener.refusedAddresses.add(assignee.email);
    const order = await createOrder();
    const reader = await createFeedReader(server, admin);
    await reader.readPages();

    await sendDueEmails(server);
    const [{ workOrders }] = await reader.readPages();
    expect(workOrders.map(getTitle)).toEqual(['Will retry the e-mail to Abel']);
    await exhaustRetries();
    expect(getTitle(await getOrder(order))).toBe('Could not e-mail Abel');

    listener.refusedAddresses.delete(assignee.email);
    await callApi('POST', '/admin/emails/retry');
    await sendDueEmails(server);
    expect(await getOrder(order)).not.toHaveProperty('failedAssignmentEmail');
  });

  it('stops counting as failed when its user is deactivated', async () => {
    const { assignee, createOrder, updateUser, callApi } = await uploadInspection();
    listener.refusedAddresses.add(assignee.email);
    await createOrder();
    await exhaustRetries();
    await updateUser(assignee, { active: false });

    expect(await callApi('GET', '/admin/emails?status=skipped')).toMatchObject({
      failedCount: 0,
      deliveries: [{ kind: 'work_order', skipReason: 'user_deactivated' }],
    });
  });

  it('says "(since completed)" in the subject of a late escalation', async () => {
    const scenario = await uploadInspection();
    const { id: userId, email } = scenario.supervisor;
    listener.refusedAddresses.add(email);
    const order = await scenario.createOverdueOrder(11, { title: 'Leak' });
    await runEscalations(server.context);
    await sendDueEmails(server);
    const { escalation } = (await scenario.getOrder(order)).events.at(-1);
    expect(escalation.recipients).toContainEqual({ userId, status: 'pending', willRetry: true });

    await scenario.applyTransitions(scenario.assignee, order, 'start', 'complete');
    listener.refusedAddresses.delete(email);
    await exhaustRetries();
    expect(listener.getMessagesTo(email).map(({ subject }) => subject)).toContainEqual(
      expect.stringContaining('Escalated to level 1 (since completed): Leak (#'),
    );
  });
});

it('reports an invitation as retrying, then as failed until its address is corrected', async () => {
  const { callApi, updateUser, getLog } = await uploadInspection();
  const listInvitations = async () => (await callApi('GET', '/admin/invitations')).invitations;
  const user = { id: randomUUID(), name: 'Nia', role: 'assignee', active: true };
  await updateUser(user, { email: createRefusedAddress() });
  await sendDueEmails(server);
  expect(await listInvitations()).toMatchObject([{ willRetry: true }]);
  await exhaustRetries();
  expect(await listInvitations()).toMatchObject([{ status: 'failed', willRetry: false }]);

  await updateUser(user, { email: createEmail() });
  await sendDueEmails(server);
  expect(await getLog()).toMatchObject({
    failedCount: 0,
    deliveries: [{ status: 'sent' }, { skipReason: 'address_changed' }],
  });
});

describe('an international domain', () => {
  it('receives a score', async () => {
    const { setRecipients, sendScore } = await uploadInspection();
    const { recipientEmails } = await setRecipients(['Info@Geba\u0308ude.example']);
    await sendScore();
    await sendDueEmails(server);

    expect(recipientEmails).toEqual(['info@gebäude.example']);
    const [{ parsed }] = listener.getMessagesTo('info@gebäude.example');
    expect(parsed.headerLines).toContainEqual({
      key: 'to',
      line: 'To: info@xn--gebude-dua.example',
    });
  });

  it('names one account, in Unicode and in Punycode', async () => {
    const { callApi } = await uploadInspection();
    const password = randomUUID();
    const addresses = ['ute@gebäude.example', 'ute@xn--gebude-dua.example'];
    const createUser = (email) =>
      callApi('PUT', `/admin/users/${randomUUID()}`, {
        name: 'Ute',
        role: 'assignee',
        active: true,
        email,
        password,
      });

    expect((await createUser(addresses[0])).email).toBe(addresses[0]);
    expect((await createUser(addresses[1])).error.code).toBe('conflict');
    for (const email of addresses) {
      const reply = await server.request('POST', '/auth/login', { body: { email, password } });
      expect(reply.body.user.email).toBe(addresses[0]);
    }
  });
});
