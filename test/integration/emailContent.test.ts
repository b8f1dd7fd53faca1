import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createSmtpMailer } from '../../apps/server/src/features/email/smtpMailer';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createEmail } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { SENDER_SETTINGS, startSmtpListener } from '../support/smtpListener';
import { createTestClock } from '../support/testClock';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const HOSTILE_TEXT = `=?utf-8?Q?x?= <img src=x onerror="alert('é')"> & Κουζίνα Кухня`;
const HEADER_INJECTION = '\r\nBcc: hidden@example.org\r\n.\r\n';

let listener, server, scenario;
beforeAll(async () => {
  listener = await startSmtpListener();
  server = await createTestServer({
    mailer: createSmtpMailer({ smtpUrl: listener.url, ...SENDER_SETTINGS }),
    clock: createTestClock('2027-03-01T14:30:00Z'),
  });
  scenario = await createWorkOrderScenario(server, { timeZone: 'America/Toronto' });
});
afterAll(async () => {
  server.mailer.close();
  await Promise.all([server.close(), listener.stop()]);
});

async function receiveMessage(address, subjectStart = '') {
  await sendDueEmails(server);
  return listener
    .getMessagesTo(address)
    .findLast(({ subject }) => subject.startsWith(subjectStart));
}

function expectInBothParts(message, expectedTexts) {
  for (const expectedText of expectedTexts) {
    expect(message.text).toContain(expectedText);
    expect(message.html).toContain(expectedText);
  }
}

/** Uploads an inspection whose three items are rated 5, 1 with `note`, and not at all. */
async function receiveScoreEmail({ org, creator }, { siteName, areaName, label, note }) {
  const recipientEmail = createEmail();
  const site = await org.createSite({ name: siteName, recipientEmails: [recipientEmail] });
  const area = await org.createArea({ name: areaName, siteId: site.id });
  const template = await org.createTemplate({ items: [{ label: 'Floor' }, { label }, {}] });
  const body = org.createInspectionBody({ area, template, ratings: [5, 1] });
  body.results[1].note = note;
  await scenario.sendRequest(creator, 'PUT', `/inspections/${randomUUID()}`, body);
  return receiveMessage(recipientEmail);
}

it('gives the score, the failing items with their notes, and the recipient link first', async () => {
  const note = 'Leaking, see https://example.org/tap';
  const names = { siteName: 'Harbour Office', areaName: 'Staff kitchen', label: 'Sink' };
  const message = await receiveScoreEmail(scenario, { ...names, note });
  expect(message.subject).toBe(
    'Fail 60.0 (partial, 2 of 3 answered): Staff kitchen, Harbour Office',
  );
  expectInBothParts(message, [
    'Sink',
    '1 / 5',
    note,
    '2 of 3 answered',
    'Ines',
    '1 March 2027, 09:30 (Toronto time)',
  ]);
  expect(message.text).not.toContain('Floor');
  expect(message.text).toContain(
    'The pass mark is 80.\nThis inspection is partial: 2 of 3 answered',
  );

  const [firstLink] = /https?:[^\s"]+/.exec(message.text);
  expect(firstLink).toContain(`${server.url}/r/`);
  expect(/https?:[^\s"]+/.exec(message.html)[0]).toBe(firstLink);
  expect(await (await fetch(firstLink)).text()).toContain('Staff kitchen');
});

it('says in an escalation what, where, who has it, how late it is and why the reader is told', async () => {
  const { supervisor, assignee } = scenario;
  const order = await scenario.createOverdueOrder(90);
  await scenario.addNote(assignee, order, { text: 'Waiting for a hinge' });
  await runEscalations(server.context);

  const message = await receiveMessage(supervisor.email);
  expect(message.subject).toBe("Escalated to level 1: Fire door won't close (#1)");
  expectInBothParts(message, [
    'Staff kitchen, Harbour Office',
    '1 hour 30 minutes overdue. Abel has not started it.',
    'Waiting for a hinge',
    'you are on level 1 of the escalation rule for Harbour Office',
    `${server.url}/console/work-orders/${order.id}`,
  ]);

  const assigneeMessage = await receiveMessage(assignee.email, 'Escalated');
  expectInBothParts(assigneeMessage, ['You have not started it', `${server.url}/app/work-orders/`]);
  expect(assigneeMessage.html).not.toContain('/console/');
});

it('does not say in an escalation that a new assignee started the order', async () => {
  const { supervisor, assignee, otherAssignee } = scenario;
  const order = await scenario.applyTransitions(
    assignee,
    await scenario.createOverdueOrder(90),
    'start',
  );
  await scenario.editOrder(supervisor, order, { assigneeId: otherAssignee.id });
  await runEscalations(server.context);
  expectInBothParts(await receiveMessage(supervisor.email), [
    'It is in progress, and Omar has not completed it.',
  ]);
});

it("gives the area's code, because areas can share a name", async () => {
  const { org, creator, assignee } = scenario;
  const recipientEmail = createEmail();
  const site = await org.createSite({ name: 'Depot', recipientEmails: [recipientEmail] });
  const area = await org.createArea({ name: 'Washroom', code: '1.02', siteId: site.id });
  await scenario.createOrder({ siteId: site.id, areaId: area.id });
  await scenario.sendRequest(
    creator,
    'PUT',
    `/inspections/${randomUUID()}`,
    org.createInspectionBody({ area }),
  );
  for (const address of [recipientEmail, assignee.email]) {
    expectInBothParts(await receiveMessage(address), ['Washroom (1.02), Depot']);
  }
});

it('quotes the completion note', async () => {
  await scenario.applyTransitions(
    scenario.assignee,
    await scenario.createOrder(),
    'start',
    'complete',
  );
  expectInBothParts(await receiveMessage(scenario.creator.email, 'Completed'), [
    'Note from Abel',
    'Hinge replaced',
  ]);
});

it('says that a former assignee marked the order completed', async () => {
  const { assignee, creator, manager } = scenario;
  const order = await scenario.applyTransitions(assignee, await scenario.createOrder(), 'start');
  await scenario.editOrder(creator, order, { assigneeId: manager.id });
  server.clock.advanceTime(1000);
  await scenario.applyTransitions(assignee, order, 'complete');
  expectInBothParts(await receiveMessage(manager.email, 'New note'), [
    'Abel marked it completed after it was reassigned.',
    'Hinge replaced',
  ]);
});

it('keeps hostile names and notes as text in headers and bodies', async () => {
  const hostileScenario = await createWorkOrderScenario(server, { name: HOSTILE_TEXT });
  const { assignee, creator, supervisor } = hostileScenario;
  const text = HOSTILE_TEXT + HEADER_INJECTION + HOSTILE_TEXT.slice(0, 13);
  await hostileScenario.updateUser(creator, { name: text });
  const order = await hostileScenario.createOverdueOrder(11, { title: text, description: text });
  await hostileScenario.addNote(creator, order, { text });
  await runEscalations(server.context);
  const messages = [
    await receiveScoreEmail(hostileScenario, {
      siteName: text,
      areaName: text,
      label: text,
      note: text,
    }),
    await receiveMessage(assignee.email, 'Assigned'),
    await receiveMessage(assignee.email, 'New note'),
    await receiveMessage(supervisor.email),
  ];
  for (const { subject, text: textPart, html, parsed } of messages) {
    expect(subject).toContain(`${HOSTILE_TEXT} Bcc: hidden@example.org`);
    expect(parsed.headers.has('bcc')).toBe(false);
    expect(textPart).toContain(HOSTILE_TEXT);
    expect(html).toContain(
      '&lt;img src=x onerror=&quot;alert(&#39;é&#39;)&quot;&gt; &amp; Κουζίνα',
    );
    expect(html).not.toMatch(/<(img|script|link|style)|url\(/);
    expect(html).toContain('</html>');
  }
  expect(listener.messages.filter(({ to }) => to.includes('hidden@'))).toEqual([]);
});

it('does not let an ASCII title be decoded as an encoded word', async () => {
  const title = '=?utf-8?Q?Other=0D=0Atext?=';
  const { number } = await scenario.createOrder({ title, assigneeId: scenario.otherAssignee.id });
  const { subject } = await receiveMessage(scenario.otherAssignee.email);
  expect(subject).toBe(`Assigned to you: ${title} (#${number})`);
});
