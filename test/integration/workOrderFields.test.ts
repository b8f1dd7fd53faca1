import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
  return server.close;
});
beforeEach(async () => {
  scenario = await createWorkOrderScenario(server);
});

const putOrder = (id, body) =>
  scenario.sendRequest(scenario.supervisor, 'PUT', `/workorders/${id}`, body);

const copyOrder = (id, copyCount) =>
  server.db.$client.query(
    `insert into work_orders
     select copied.* from work_orders, generate_series(1, $2) as copy_index, jsonb_populate_record(
       work_orders, jsonb_build_object('id', gen_random_uuid(), 'number', -copy_index)) as copied
     where work_orders.id = $1`,
    [id, copyCount],
  );

describe('number', () => {
  it('is not used up by a repeat or a refusal, and cannot be written', async () => {
    const [id, body] = [randomUUID(), { ...scenario.buildCreation(), number: 77 }];
    const replies = [await putOrder(id, body), await putOrder(id, body)];
    expect(replies.map((reply) => reply.body.number)).toEqual([1, 1]);
    const refusal = await putOrder(randomUUID(), { ...body, photoIds: [randomUUID()] });
    expect(refusal.status).toBe(422);
    expect((await scenario.createOrder()).number).toBe(2);
  });

  it('is in the subject and the heading of an e-mail', async () => {
    await scenario.createOrder({ title: 'Leak' });
    await sendDueEmails(server);
    const [{ subject, text }] = server.mailer.getMessagesTo(scenario.assignee.email);
    expect(subject).toBe('Assigned to you: Leak (#1)');
    expect(text).toContain('#1 Leak');
  });

  it('is never reused, and stays short, when one backup is restored twice', async () => {
    let { number: lastNumber } = await scenario.createOrder();
    const restoreBackup = await createBackup(server);
    await scenario.createOrder();
    for (const elapsedMs of [DAY_MS, 10 * MINUTE_MS]) {
      server.clock.advanceTime(elapsedMs);
      await restoreBackup();
      await resetSyncEpochs(server.context);
      const { number } = await scenario.createOrder();
      expect(number).toBeGreaterThan(lastNumber + 1);
      expect((await scenario.createOrder()).number).toBe(number + 1);
      lastNumber = number;
    }
    expect(lastNumber).toBeLessThan(10_000);
  });

  it("is not reused when a busy day's orders return between two restores", async () => {
    const dailyOrderCount = 40;
    const { id } = await scenario.createOrder();
    await copyOrder(id, 30 * dailyOrderCount);
    const restoreBackup = await createBackup(server);
    const numbers = [];
    for (const elapsedMs of [DAY_MS, 5 * MINUTE_MS]) {
      server.clock.advanceTime(elapsedMs);
      await restoreBackup();
      await resetSyncEpochs(server.context);
      for (let orderIndex = 0; orderIndex < dailyOrderCount; orderIndex++) {
        numbers.push((await scenario.createOrder()).number);
      }
    }
    expect(new Set(numbers).size).toBe(numbers.length);
  });

  it('is not reused when a second restore at the same instant resets the epoch twice', async () => {
    await scenario.createOrder();
    const restoreBackup = await createBackup(server);
    await resetSyncEpochs(server.context);
    const { number } = await scenario.createOrder();

    await restoreBackup();
    await resetSyncEpochs(server.context);
    await resetSyncEpochs(server.context);

    expect((await scenario.createOrder()).number).toBeGreaterThan(number);
  });
});

describe('requester', () => {
  it('shows its address to supervisors only, and survives the write of an assignee', async () => {
    const { supervisor, assignee } = scenario;
    const requester = { name: ' Pat  Lee ', email: 'Pat@Example.org' };
    const order = await scenario.createOrder({ requester }, supervisor);
    const startedOrder = await scenario.applyTransitions(
      assignee,
      { ...order, requester: null },
      'start',
    );
    expect(startedOrder.requester).toEqual({ name: 'Pat Lee', email: '' });
    expect((await scenario.getOrder(order)).requester.email).toBe('pat@example.org');
  });

  it('is null when both parts are empty, and needs a valid address', async () => {
    const putRequester = (requester) =>
      putOrder(randomUUID(), { ...scenario.buildCreation(), requester });
    expect((await putRequester({ name: '', email: ' ' })).body.requester).toBeNull();
    expect((await putRequester({ email: 'pat' })).status).toBe(400);
  });
});

describe('seenAt', () => {
  const postSeen = async (user, { id }, body?) =>
    (await scenario.sendRequest(user, 'POST', `/workorders/${id}/seen`, body)).body;

  it('is the first opening by the assignee, until a reassignment', async () => {
    const { assignee, otherAssignee, supervisor } = scenario;
    const order = await scenario.createOrder();
    expect((await postSeen(supervisor, order)).seenAt).toBeNull();

    server.clock.advanceTime(10 * MINUTE_MS);
    const seenAt = server.clock.getTimestamp(-5 * MINUTE_MS);
    await postSeen(assignee, order, { seenAt });
    expect(await postSeen(assignee, order)).toMatchObject({ seenAt, updatedAt: order.updatedAt });

    const reassigned = await scenario.editOrder(supervisor, order, {
      assigneeId: otherAssignee.id,
    });
    expect(reassigned.seenAt).toBeNull();
    const started = await scenario.applyTransitions(otherAssignee, reassigned, 'start');
    expect(started.seenAt).toBe(started.updatedAt);
  });

  it.each([-DAY_MS, DAY_MS])('corrects a time that is wrong by %d ms', async (offsetMs) => {
    const order = await scenario.createOrder();
    const body = { seenAt: server.clock.getTimestamp(offsetMs) };
    expect((await postSeen(scenario.assignee, order, body)).seenAt).toBe(order.createdAt);
  });
});
