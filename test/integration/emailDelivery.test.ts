import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../apps/server/src/features/email/smtpMailer';
import { createEmail } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { sendDueEmails } from '../support/outbox';
import {
  SENDER_SETTINGS,
  startSmtpListener,
  startUnresponsiveListener,
} from '../support/smtpListener';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let listener, server;
beforeAll(async () => {
  listener = await startSmtpListener();
  server = await createTestServer({
    mailer: createSmtpMailer({ smtpUrl: listener.url, ...SENDER_SETTINGS }),
  });
});
afterAll(async () => {
  server.mailer.close();
  await Promise.all([server.close(), listener.stop()]);
});

async function uploadInspection(recipientEmails) {
  const scenario = await createWorkOrderScenario(server, { recipientEmails });
  const callApi = async (method, path, body?) =>
    (await scenario.sendRequest(scenario.admin, method, path, body)).body;
  const path = `/inspections/${randomUUID()}`;
  await callApi('PUT', path, scenario.org.createInspectionBody());
  return { ...scenario, callApi, getInspection: () => callApi('GET', path) };
}

async function sendAfter(delayMs) {
  server.clock.advanceTime(delayMs);
  await sendDueEmails(server);
}

async function exhaustRetries() {
  for (const minuteCount of [0, 5, 5, 5]) await sendAfter(minuteCount * MINUTE_MS);
}

it('tries 4 times over 15 minutes while SMTP is down, then adds the failure to the feed', async () => {
  await listener.stop();
  onTestFinished(listener.start);
  const { callApi, admin } = await uploadInspection([createEmail()]);
  const reader = await createFeedReader(server, admin);
  await reader.readPages();

  const states = [];
  for (const delayMs of [0, 5 * MINUTE_MS - 1, 1, 5 * MINUTE_MS, 5 * MINUTE_MS - 1, 1, HOUR_MS]) {
    await sendAfter(delayMs);
    const [{ attemptCount, status }] = (await callApi('GET', '/admin/emails')).deliveries;
    states.push(`${attemptCount} ${status}`);
  }
  expect(states.join(', ')).toBe(
    '1 pending, 1 pending, 2 pending, 3 pending, 3 pending, 4 failed, 4 failed',
  );
  const [{ inspections }] = await reader.readPages();
  expect(inspections).toMatchObject([{ emailStatus: 'failed' }]);
});

it('sends once when SMTP returns between attempts', async () => {
  const address = createEmail();
  const { getInspection } = await uploadInspection([address]);
  await listener.stop();
  await sendAfter(0);
  await listener.start();
  expect((await getInspection()).emailStatus).toBe('pending');
  await exhaustRetries();
  expect((await getInspection()).emailStatus).toBe('sent');
  expect(listener.getMessagesTo(address)).toHaveLength(1);
});

it.each([
  ['never greets', ''],
  ['greets and then never replies', '220 localhost\r\n'],
])('times out on a server that %s', async (_title, greeting) => {
  const unresponsiveListener = await startUnresponsiveListener(greeting);
  onTestFinished(unresponsiveListener.stop);
  const mailer = createSmtpMailer(
    { smtpUrl: unresponsiveListener.url, ...SENDER_SETTINGS },
    { connectionTimeoutMs: 100, replyTimeoutMs: 100 },
  );
  onTestFinished(mailer.close);
  const message = { to: createEmail(), subject: 'A', text: 'A', html: 'A', messageId: '<a@b>' };
  await expect(mailer.sendMessage(message)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

describe('e-mail log', () => {
  it('shows why an address failed, and sends only that one again', async () => {
    const [badAddress, goodAddress] = [createEmail('bad'), createEmail('good')];
    listener.refusedAddresses.add(badAddress);
    const { callApi, getInspection } = await uploadInspection([badAddress, goodAddress]);
    await exhaustRetries();
    expect((await getInspection()).recipients).toEqual([
      { email: badAddress, status: 'failed' },
      { email: goodAddress, status: 'sent' },
    ]);
    const log = await callApi('GET', '/admin/emails?status=failed');
    expect(log).toMatchObject({
      failedCount: 1,
      deliveries: [
        { recipientEmail: badAddress, lastError: expect.stringContaining('Mailbox unavailable') },
      ],
    });
    expect(log.deliveries[0]).not.toHaveProperty('leaseId');

    const retryPath = `/admin/emails/${log.deliveries[0].id}/retry`;
    const otherOrganisation = await uploadInspection([]);
    expect((await otherOrganisation.callApi('POST', retryPath)).error.code).toBe('not_found');
    expect(await otherOrganisation.callApi('POST', '/admin/emails/retry')).toEqual({
      queuedCount: 0,
    });

    listener.refusedAddresses.delete(badAddress);
    expect(await callApi('POST', retryPath)).toEqual({ queuedCount: 1 });
    await sendAfter(0);
    expect(await callApi('POST', retryPath)).toEqual({ queuedCount: 0 });
    expect((await getInspection()).emailStatus).toBe('sent');
    expect([badAddress, goodAddress].map((to) => listener.getMessagesTo(to).length)).toEqual([
      1, 1,
    ]);
  });

  it("sends all failures again, to a user's corrected address", async () => {
    const { callApi, assignee, createOrder, updateUser } = await uploadInspection([]);
    listener.refusedAddresses.add(assignee.email);
    await Promise.all([createOrder(), createOrder()]);
    await exhaustRetries();
    const { email } = await updateUser(assignee, { email: createEmail() });
    expect(await callApi('POST', '/admin/emails/retry')).toEqual({ queuedCount: 2 });
    await sendAfter(0);
    expect(listener.getMessagesTo(email)).toHaveLength(2);
  });

  it('reports the result of a test e-mail after one attempt, and pages newest first', async () => {
    const { callApi, admin } = await uploadInspection([]);
    await callApi('POST', '/admin/emails/test');
    await sendAfter(1);
    listener.refusedAddresses.add(admin.email);
    await callApi('POST', '/admin/emails/test');
    await sendAfter(1);

    const firstPage = await callApi('GET', '/admin/emails?limit=1');
    expect(firstPage.deliveries).toMatchObject([{ status: 'failed', attemptCount: 1 }]);
    expect(await callApi('GET', `/admin/emails?cursor=${firstPage.nextCursor}`)).toMatchObject({
      deliveries: [{ status: 'sent', subject: 'Test e-mail from Tallywalk', nextAttemptAt: null }],
      nextCursor: null,
    });
  });
});
