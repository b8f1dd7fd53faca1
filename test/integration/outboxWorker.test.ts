import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { EMAIL_RENDERERS } from '../../apps/server/src/emailRenderers';
import { startOutboxWorker } from '../../apps/server/src/features/email/outboxWorker';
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

const SHORT_INTERVALS = { pollIntervalMs: 20, leaseDurationMs: 3000 };

function startFastWorker(overrides) {
  const worker = startOutboxWorker(
    { ...server.context, ...overrides },
    EMAIL_RENDERERS,
    SHORT_INTERVALS,
  );
  onTestFinished(() => worker.stop());
  return worker;
}

async function getDeliveryRow(address) {
  const statement = sql`select * from email_deliveries where recipient_email = ${address}`;
  return (await server.db.execute(statement)).rows[0];
}

it('starts on emailQueued, and drains a backlog without its poll timer', async () => {
  const worker = startWorkerWithoutPolling(server.context);
  const { recipientEmails } = await queueScoreEmails(75);
  await waitUntil(() => recipientEmails.every(countMessages));
  await worker.stop();
  expect(new Set(recipientEmails.map(countMessages))).toEqual(new Set([1]));
});

it('sends an escalation ahead of a backlog of score e-mails', async () => {
  const { createOverdueOrder, supervisor, recipientEmails } = await queueScoreEmails(50);
  server.clock.advanceTime(MINUTE_MS);
  await createOverdueOrder(11);
  await runEscalations(server.context);
  const addresses = (await sendDueEmails(server)).map((message) => message.to);
  expect(addresses.slice(0, 3)).toContain(supervisor.email);
  expect(addresses.slice(-50).sort()).toEqual(recipientEmails.sort());
});

it('accepts writes and sends other messages while one message is stalled', async () => {
  const { createOrder, assignee, recipientEmails } = await queueScoreEmails(1);
  let resumeMessage;
  async function sendMessage(message) {
    if (message.to === recipientEmails[0])
      await new Promise((resolve) => (resumeMessage = resolve));
    await server.mailer.sendMessage(message);
  }
  const worker = startOutboxWorker(
    { ...server.context, mailer: { ...server.mailer, sendMessage } },
    EMAIL_RENDERERS,
  );
  await waitUntil(() => resumeMessage);
  await createOrder();
  await waitUntil(() => countMessages(assignee.email));

  const stopPromise = worker.stop();
  resumeMessage();
  await stopPromise;
  expect(countMessages(recipientEmails[0])).toBe(1);
  expect(await sendDueEmails(server)).toEqual([]);
});

it('sends an escalation while score e-mails are stalled on every connection that they may use', async () => {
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
  const worker = startOutboxWorker(
    { ...server.context, mailer: { ...server.mailer, sendMessage } },
    EMAIL_RENDERERS,
  );
  onTestFinished(async () => {
    resumeMessages();
    await worker.stop();
    await sendDueEmails(server);
  });
  await waitUntil(() => stalledCount >= 2);
  await createOverdueOrder(11);
  await runEscalations(server.context);

  await waitUntil(() => countMessages(supervisor.email));
  expect(recipientEmails.filter(countMessages)).toEqual([]);
  expect(stalledCount).toBe(2);
});

it('keeps a second worker from a message that takes longer than one lease', async () => {
  const [address] = (await queueScoreEmails(1)).recipientEmails;
  let resumeMessage;
  async function sendMessage(message) {
    await new Promise((resolve) => (resumeMessage = resolve));
    await server.mailer.sendMessage(message);
  }
  const slowWorker = startFastWorker({ mailer: { ...server.mailer, sendMessage } });
  await waitUntil(() => resumeMessage);
  const { lease_expires_at: firstExpiry } = await getDeliveryRow(address);
  startFastWorker({});
  await waitUntil(
    async () => (await server.db.execute(sql`select where now() > ${firstExpiry}`)).rowCount,
  );
  server.clock.advanceTime(1);
  const stopPromise = slowWorker.stop();
  const [laterAddress] = (await queueScoreEmails(1)).recipientEmails;
  await waitUntil(() => countMessages(laterAddress));

  resumeMessage();
  await stopPromise;
  expect(countMessages(address)).toBe(1);
  expect(await getDeliveryRow(address)).toMatchObject({ status: 'sent', lease_id: null });
});

it('sends a message once while its outcome cannot be stored, and stores it afterwards', async () => {
  const [address] = (await queueScoreEmails(1)).recipientEmails;
  await server.db.execute(
    sql`alter table email_deliveries add constraint fault check (status = 'pending') not valid`,
  );
  const logger = { error: vi.fn() };
  startFastWorker({ logger });
  await waitUntil(() => logger.error.mock.calls.length >= 5);
  await server.db.execute(sql`alter table email_deliveries drop constraint fault`);
  await waitUntil(async () => (await getDeliveryRow(address)).status === 'sent');
  expect(countMessages(address)).toBe(1);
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
