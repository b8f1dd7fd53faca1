import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { emailDeliveries } from '../../apps/server/src/db/schema';
import { EMAIL_RENDERERS } from '../../apps/server/src/emailRenderers';
import { startOutboxWorker } from '../../apps/server/src/features/email/outboxWorker';
import { createSmtpMailer } from '../../apps/server/src/features/email/smtpMailer';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createEmail } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { SENDER_SETTINGS, startSmtpListener } from '../support/smtpListener';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const MESSAGE_COUNT = 200;
const RECIPIENT_COUNT_PER_SITE = 50;

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
  return server.close;
});
beforeEach(async () => {
  await server.db.execute('delete from email_deliveries; delete from work_orders');
});

async function queueScores(messageCount = MESSAGE_COUNT) {
  const addresses = Array.from({ length: messageCount }, () => createEmail());
  for (let index = 0; index < messageCount; index += RECIPIENT_COUNT_PER_SITE) {
    const recipientEmails = addresses.slice(index, index + RECIPIENT_COUNT_PER_SITE);
    const site = await scenario.org.createSite({ name: randomUUID(), recipientEmails });
    const area = await scenario.org.createArea({ siteId: site.id });
    const body = scenario.org.createInspectionBody({ area });
    await scenario.sendRequest(scenario.creator, 'PUT', `/inspections/${randomUUID()}`, body);
  }
  return addresses;
}

function createReply(responseCode, text) {
  return Object.assign(new Error(text), { responseCode });
}

/** Each `check` option can delay the reply of its stage, and returns a refusal or nothing. */
async function startRelay({
  checkConnection,
  checkSender,
  checkRecipient,
  checkMessage,
  ...options
}) {
  const relay = { url: '', acceptedAddresses: [], refusalCount: 0, maxConnectionCount: 0 };
  const sessionIds = new Set();
  function countRefusal(refusal) {
    if (refusal) relay.refusalCount++;
    return refusal || undefined;
  }
  const listener = await startSmtpListener({
    onConnect({ id }, callback) {
      const refusal = countRefusal(checkConnection?.(sessionIds.size + 1));
      if (!refusal) sessionIds.add(id);
      relay.maxConnectionCount = Math.max(relay.maxConnectionCount, sessionIds.size);
      callback(refusal);
    },
    onClose: ({ id }) => sessionIds.delete(id),
    onMailFrom: (_sender, session, callback) => callback(countRefusal(checkSender?.(session))),
    onRcptTo: ({ address }, _session, callback) =>
      callback(countRefusal(checkRecipient?.(address))),
    onData(stream, { envelope }, callback) {
      const [{ address }] = envelope.rcptTo;
      stream.resume().on('end', async () => {
        const refusal = countRefusal(await checkMessage?.(address));
        if (!refusal) relay.acceptedAddresses.push(address);
        callback(refusal);
      });
    },
    ...options,
  });
  onTestFinished(listener.stop);
  return Object.assign(relay, { url: listener.url });
}

/** A sliding window on the server's test clock. */
function createRateLimit(maxCount, windowMs, refusal) {
  const acceptanceTimesMs = [];
  return () => {
    const nowMs = server.clock.getTimeMs();
    if (acceptanceTimesMs.at(-maxCount) > nowMs - windowMs) return refusal;
    acceptanceTimesMs.push(nowMs);
  };
}

function createSender(smtpUrl) {
  const mailer = createSmtpMailer({ smtpUrl, ...SENDER_SETTINGS });
  onTestFinished(mailer.close);
  return { mailer, context: { ...server.context, mailer } };
}

/** Only the poll interval differs from the defaults. */
function startWorker(smtpUrl) {
  const { context } = createSender(smtpUrl);
  const worker = startOutboxWorker(context, EMAIL_RENDERERS, { pollIntervalMs: 20 });
  onTestFinished(() => worker.stop());
}

/** After the relay's first refusal, advances the clock whenever no message is in progress. */
function drainOutbox(relay, stepMs = 5000) {
  return waitUntil(async () => {
    const { rows } = await server.db.execute(
      `select lease_id from email_deliveries where status = 'pending'`,
    );
    const isIdle = rows.every((row) => row.lease_id === null);
    if (isIdle && relay.refusalCount > 0) server.clock.advanceTime(stepMs);
    return rows.length === 0;
  });
}

const listDeliveries = () => server.db.select().from(emailDeliveries);

async function expectDeliveredOnce(relay, addresses, attemptCount = 1) {
  expect(relay.acceptedAddresses.toSorted()).toEqual(addresses.toSorted());
  expect(await listDeliveries()).toMatchObject(
    addresses.map(() => ({ status: 'sent', attemptCount })),
  );
}

it.each([
  ['30 a minute', 30, MINUTE_MS, createReply(432, '4.3.2 Sender thread limit exceeded')],
  ['14 a second', 14, 1000, createReply(454, 'Throttling failure: Maximum sending rate exceeded')],
])('slows down for a relay that takes %s', async (_title, maxCount, windowMs, refusal) => {
  const relay = await startRelay({ checkMessage: createRateLimit(maxCount, windowMs, refusal) });
  const addresses = await queueScores();
  startWorker(relay.url);
  await drainOutbox(relay);

  await expectDeliveredOnce(relay, addresses);
  expect(relay.refusalCount).toBeGreaterThan(0);
  expect(relay.refusalCount).toBeLessThan(MESSAGE_COUNT / 2);
  expect(relay.maxConnectionCount).toBeLessThanOrEqual(3);
});

it.each([
  [1, 1],
  [3, 2],
])('sends through a limit of %i connections with %i workers', async (maxCount, workerCount) => {
  const relay = await startRelay({
    checkConnection: (count) => count > maxCount && createReply(432, '4.3.2 Limit exceeded'),
  });
  const addresses = await queueScores();
  for (let index = 0; index < workerCount; index++) startWorker(relay.url);
  await drainOutbox(relay);

  await expectDeliveredOnce(relay, addresses);
  expect(relay.refusalCount).toBeGreaterThan(0);
});

it('passes greylisting at the second attempt', async () => {
  const firstSeenMsByAddress = {};
  const relay = await startRelay({
    checkRecipient(address) {
      const nowMs = server.clock.getTimeMs();
      firstSeenMsByAddress[address] ??= nowMs;
      const isEarly = nowMs - firstSeenMsByAddress[address] < 2 * MINUTE_MS;
      return isEarly && createReply(451, '4.7.1 Please try again later');
    },
  });
  const addresses = await queueScores();
  startWorker(relay.url);
  await waitUntil(() => relay.refusalCount === MESSAGE_COUNT);
  await drainOutbox(relay, MINUTE_MS);

  await expectDeliveredOnce(relay, addresses, 2);
});

it('allows 10 minutes for the reply to a body, and sends other messages meanwhile', async () => {
  const setSocketTimeout = vi.spyOn(Socket.prototype, 'setTimeout');
  onTestFinished(() => setSocketTimeout.mockRestore());
  let sendLateReply;
  const relay = await startRelay({
    checkMessage: () => !sendLateReply && new Promise((resolve) => (sendLateReply = resolve)),
  });
  const addresses = await queueScores();
  startWorker(relay.url);
  await waitUntil(() => relay.acceptedAddresses.length === MESSAGE_COUNT - 1);
  server.clock.advanceTime(9 * MINUTE_MS);
  sendLateReply();
  await drainOutbox(relay);

  await expectDeliveredOnce(relay, addresses);
  expect(setSocketTimeout).toHaveBeenCalledWith(10 * MINUTE_MS);
});

it('sends through a relay that requires STARTTLS, a login and the public host name', async () => {
  const password = randomUUID();
  const relay = await startRelay({
    disabledCommands: [],
    onAuth: (auth, session, callback) =>
      callback(null, { user: session.secure && auth.password === password }),
    checkSender: ({ hostNameAppearsAs }) =>
      hostNameAppearsAs !== 'tallywalk.example.org' && createReply(421, '4.7.0 Try again (EHLO)'),
  });
  const addresses = await queueScores();
  // The listener's certificate is self-signed.
  startWorker(`${relay.url.replace('//', `//user:${password}@`)}?tls.rejectUnauthorized=false`);
  await drainOutbox(relay);

  await expectDeliveredOnce(relay, addresses);
});

it('sends escalations first when a throttling relay accepts messages again', async () => {
  const refusal = createReply(432, '4.3.2 Limit exceeded');
  const relay = await startRelay({ checkMessage: createRateLimit(5, MINUTE_MS, refusal) });
  await queueScores(20);
  startWorker(relay.url);
  await waitUntil(() => relay.refusalCount);
  await scenario.createOverdueOrder(11);
  await runEscalations(server.context);
  await drainOutbox(relay);

  const { supervisor, assignee, creator } = scenario;
  expect(relay.acceptedAddresses.slice(5, 8).sort()).toEqual(
    [supervisor.email, assignee.email, creator.email].sort(),
  );
});

it('sends scores although the relay always throttles one escalation', async () => {
  const relay = await startRelay({
    checkMessage: (address) =>
      address === scenario.supervisor.email && createReply(454, 'Throttled'),
  });
  const [address] = await queueScores(1);
  await scenario.createOverdueOrder(11);
  await runEscalations(server.context);
  const sender = createSender(relay.url);
  await waitUntil(async () => {
    await sendDueEmails(sender);
    return relay.acceptedAddresses.includes(address);
  });

  const unsentRows = (await listDeliveries()).filter(({ status }) => status !== 'sent');
  expect(unsentRows).toMatchObject([{ kind: 'escalation', status: 'pending', attemptCount: 0 }]);
});

it('counts throttling as attempts only once nothing has been accepted for an hour', async () => {
  const [throttledAddress] = await queueScores(1);
  const relay = await startRelay({
    checkMessage: (address) => address === throttledAddress && createReply(454, 'Throttled'),
  });
  const sender = createSender(relay.url);
  async function sendAfter(delayMs) {
    server.clock.advanceTime(delayMs);
    await sendDueEmails(sender);
    const row = (await listDeliveries()).find((row) => row.recipientEmail === throttledAddress);
    return `${row.attemptCount} ${row.status}`;
  }

  server.clock.advanceTime(30 * MINUTE_MS);
  const otherAddresses = await queueScores(1);
  await sendAfter(1);
  await sendAfter(0);
  expect(relay.acceptedAddresses).toEqual(otherAddresses);

  const states = [];
  for (const delayMs of [HOUR_MS - 1, 1, 5 * MINUTE_MS, 5 * MINUTE_MS, 5 * MINUTE_MS]) {
    states.push(await sendAfter(delayMs));
  }
  expect(states).toEqual(['0 pending', '1 pending', '2 pending', '3 pending', '4 failed']);
});
