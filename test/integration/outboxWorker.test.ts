import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { EMAIL_RENDERERS } from '../../apps/server/src/emailRenderers';
import { sendDeliveryBatch } from '../../apps/server/src/features/email/deliveryBatch';
import { startOutboxWorker } from '../../apps/server/src/features/email/outboxWorker';
import { MAX_SMTP_CONNECTION_COUNT } from '../../apps/server/src/features/email/smtpMailer';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createEmail } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

async function queueScoreEmails(recipientCount) {
  const recipientEmails = Array.from({ length: recipientCount }, () => createEmail());
  const scenario = await createWorkOrderScenario(server, { recipientEmails });
  const body = scenario.org.createInspectionBody();
  await scenario.sendRequest(scenario.creator, 'PUT', `/inspections/${randomUUID()}`, body);
  return { ...scenario, recipientEmails };
}

const countMessages = (address) => server.mailer.getMessagesTo(address).length;

function startWorkerWithoutPolling(context) {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const worker = startOutboxWorker(context, EMAIL_RENDERERS);
  vi.useRealTimers();
  return worker;
}

it('starts on emailQueued, and drains a backlog without its poll timer', async () => {
  const worker = startWorkerWithoutPolling(server.context);
  const { recipientEmails } = await queueScoreEmails(75);
  await waitUntil(() => recipientEmails.every(countMessages));
  await worker.stop();
  expect(new Set(recipientEmails.map(countMessages))).toEqual(new Set([1]));
});

it('sends an escalation ahead of a backlog of score e-mails', async () => {
  onTestFinished(() => sendDueEmails(server));
  const { createOverdueOrder, supervisor, recipientEmails } = await queueScoreEmails(50);
  server.clock.advanceTime(MINUTE_MS);
  await createOverdueOrder(11);
  await runEscalations(server.context);
  await sendDeliveryBatch(server.context, EMAIL_RENDERERS);
  expect(countMessages(supervisor.email)).toBe(1);
  expect(recipientEmails.filter(countMessages).length).toBeLessThan(10);
});

it('accepts writes and sends other messages while one message is stalled', async () => {
  const { createOrder, assignee, recipientEmails } = await queueScoreEmails(1);
  let resumeMessage;
  async function sendMessage(message) {
    if (message.to === recipientEmails[0])
      await new Promise((resolve) => (resumeMessage = resolve));
    await server.mailer.sendMessage(message);
  }
  const worker = startOutboxWorker({ ...server.context, mailer: { sendMessage } }, EMAIL_RENDERERS);
  await waitUntil(() => resumeMessage);
  await createOrder();
  await waitUntil(() => countMessages(assignee.email));

  const stopPromise = worker.stop();
  resumeMessage();
  await stopPromise;
  expect(countMessages(recipientEmails[0])).toBe(1);
  expect(await sendDueEmails(server)).toEqual([]);
});

it('sends an escalation while every batch of score e-mails is stalled', async () => {
  const { createOverdueOrder, supervisor, recipientEmails } = await queueScoreEmails(40);
  let resumeMessages;
  const resumption = new Promise((resolve) => (resumeMessages = resolve));
  let stalledCount = 0;
  async function sendMessage(message) {
    if (recipientEmails.includes(message.to)) {
      stalledCount++;
      await resumption;
    }
    await server.mailer.sendMessage(message);
  }
  const worker = startOutboxWorker({ ...server.context, mailer: { sendMessage } }, EMAIL_RENDERERS);
  onTestFinished(async () => {
    resumeMessages();
    await worker.stop();
    await sendDueEmails(server);
  });
  await waitUntil(() => stalledCount >= 10);
  await createOverdueOrder(11);
  await runEscalations(server.context);

  await waitUntil(() => countMessages(supervisor.email));
  expect(recipientEmails.filter(countMessages)).toEqual([]);
  expect(stalledCount).toBeLessThan(MAX_SMTP_CONNECTION_COUNT);
});

it('pauses instead of repeating messages when their outcome cannot be stored', async () => {
  const { recipientEmails } = await queueScoreEmails(1);
  await server.db.execute(
    sql`alter table email_deliveries add constraint fault check (status = 'pending') not valid`,
  );
  onTestFinished(async () => {
    await server.db.execute(sql`alter table email_deliveries drop constraint fault`);
    await sendDueEmails(server);
  });
  const logger = { error: vi.fn() };
  const worker = startWorkerWithoutPolling({ ...server.context, logger });
  await waitUntil(() => logger.error.mock.calls.length);
  server.db.commitEvents.emit('emailQueued');
  await worker.stop();
  expect(countMessages(recipientEmails[0])).toBe(1);
});

it('uses one Message-ID for every attempt of a delivery, and another for each recipient', async () => {
  await queueScoreEmails(2);
  server.mailer.isOffline = true;
  await sendDueEmails(server);
  const failedIds = server.mailer.attempts.slice(-2).map((message) => message.messageId);
  server.mailer.isOffline = false;
  server.clock.advanceTime(5 * MINUTE_MS);
  const sentIds = (await sendDueEmails(server)).map((message) => message.messageId);
  expect(sentIds.sort()).toEqual(failedIds.sort());
  expect(new Set(sentIds).size).toBe(2);
});
