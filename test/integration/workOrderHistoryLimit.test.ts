import { randomUUID } from 'node:crypto';
import { buildNoteWrite } from '@tallywalk/core';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { expectError } from '../support/expectError';
import { createWriteContext } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
});
afterAll(() => server.close());

function sendLongNotes(order, noteCount) {
  const body = buildNoteWrite(order, { text: 'x'.repeat(2000) }, createWriteContext(server));
  body.events = Array.from({ length: noteCount }, () => ({ ...body.events[0], id: randomUUID() }));
  return scenario.sendRequest(scenario.creator, 'PUT', `/workorders/${order.id}`, body);
}

/** The creator is also the assignee, so the notes queue no e-mail. */
async function createLongOrder() {
  const order = await scenario.createOverdueOrder(11, { assigneeId: scenario.creator.id });
  const reply = await sendLongNotes(order, 440);
  expect(reply.status).toBe(200);
  return reply.body;
}

it('refuses notes past the limit, and still completes and closes the order', async () => {
  const order = await createLongOrder();
  const replies = [];
  while (replies.length < 10) replies.push(await sendLongNotes(order, 1));
  expectError(replies.at(-1), 422, 'history_full');
  expect(
    await scenario.applyTransitions(scenario.creator, order, 'start', 'complete', 'close'),
  ).toMatchObject({ status: 'closed' });
});

it('escalates, e-mails and lists an order without reading its history', async () => {
  await scenario.addNote(scenario.creator, await createLongOrder(), { text: 'Part ordered' });
  const querySpy = vi.spyOn(pg.Result.prototype, 'addRow');
  onTestFinished(() => querySpy.mockRestore());

  expect(await runEscalations(server.context)).toBe(1);
  const messages = await sendDueEmails(server);
  await scenario.sendRequest(scenario.admin, 'GET', '/workorders');

  expect(messages.at(-1).text).toContain('Part ordered');
  const readRowsJson = JSON.stringify(querySpy.mock.calls);
  expect(readRowsJson).toContain('Part ordered');
  expect(readRowsJson.includes('x'.repeat(2000))).toBe(false);
});
