import { randomUUID } from 'node:crypto';
import { DAY_MS, REQUEST_PHOTO_BYTE_COUNT } from '@tallywalk/core';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createEmail } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { createRequestScenario } from '../support/requestScenario';
import { createImage, uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

let server, scenario, org;

const listRecipients = async () => (await sendDueEmails(server)).map(({ to }) => to).sort();

beforeAll(async () => {
  server = await createTestServer();
  return server.close;
});

beforeEach(async () => {
  scenario = await createRequestScenario(server);
  org = scenario.org;
  await sendDueEmails(server);
});

describe("a label's page", () => {
  it("shows the site, the area and the form in the reader's language, with no script", async () => {
    const page = await scenario.getPage(`/a/${org.area.labelToken}`, {
      'accept-language': 'fr,es-MX;q=0.8',
    });
    for (const text of [org.site.name, org.area.name, 'Enviar solicitud', 'tallywalk://open/a/']) {
      expect(page).toContain(text);
    }
    for (const text of ['<script', org.assignee.name, org.site.id])
      expect(page).not.toContain(text);
  });

  it('has no form and takes no request where the site accepts none, or is archived', async () => {
    await scenario.updateSite({ acceptsRequests: false });
    const page = await scenario.getPage(`/a/${org.area.labelToken}`);
    expect(page).toContain('Open in Tallywalk');
    expect(page).not.toContain('<form');
    expect((await scenario.postRequest()).status).toBe(403);
    await scenario.updateSite({ archived: true });
    expect((await scenario.postRequest()).status).toBe(404);
    expect(await scenario.listOrders()).toEqual([]);
  });

  it.each([
    [400, { description: ' \u200B ' }, 'Say what needs attention'],
    [400, { email: 'ana@' }, 'id="email-note" class="issue"'],
    [415, { photo: Buffer.from('not an image') }, 'We can’t read this file'],
    [413, { photo: Buffer.alloc(REQUEST_PHOTO_BYTE_COUNT + 1) }, 'This photo is too large'],
  ])('keeps what was typed in a %i reply', async (expectedStatus, changes, expectedText) => {
    const fields = { submissionId: randomUUID(), name: 'Ana Reis', email: 'ana@example.org' };
    const { status, page } = await scenario.postRequest({ ...fields, ...changes });
    expect(status).toBe(expectedStatus);
    expect(page).toContain(expectedText);
    for (const name of Object.keys(fields))
      expect(page).toContain(`value="${changes[name] ?? fields[name]}"`);
    expect(page).toContain(`${changes.description?.trim() ?? 'The tap drips'}</textarea>`);
    expect(await scenario.listOrders()).toEqual([]);
  });
});

it('requires an active default assignee, and keeps settings that a write leaves out', async () => {
  const client = await org.createUser({ role: 'client' });
  const inactiveUser = await org.createUser({ role: 'assignee', active: false });
  expect((await scenario.updateSite({ defaultAssigneeId: null })).status).toBe(400);
  for (const defaultAssigneeId of [client.id, inactiveUser.id, randomUUID()]) {
    expect((await scenario.updateSite({ defaultAssigneeId })).status).toBe(422);
  }
  const { body } = await scenario.updateSite({
    acceptsRequests: undefined,
    defaultAssigneeId: undefined,
  });
  expect(body).toMatchObject({ acceptsRequests: true, defaultAssigneeId: org.assignee.id });
});

describe("a request's order", () => {
  it('is Normal, goes to the default assignee with an upright photo, and hides the address from them', async () => {
    const image = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    // A motion photo has a video after its image.
    const photo = Buffer.concat([image, Buffer.alloc(18 * 1024 * 1024)]);
    const fields = { name: 'Ana', email: ' Ana@Example.org ', photo };
    expect((await scenario.postRequest(fields)).status).toBe(303);

    const [order] = await scenario.listOrders();
    expect(order).toMatchObject({
      number: 1,
      title: 'The tap drips',
      priority: 'normal',
      areaId: org.area.id,
      assigneeId: org.assignee.id,
      dueAt: server.clock.getTimestamp(3 * DAY_MS),
      requester: { name: 'Ana', email: 'ana@example.org' },
    });
    const { bytes } = await scenario.sendRequest(
      org.assignee,
      'GET',
      `/photos/${order.photoIds[0]}`,
    );
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 3024, height: 4032 });
    const messages = await sendDueEmails(server);
    expect(messages).toMatchObject([
      { to: org.assignee.email, text: expect.stringContaining('a request') },
    ]);
    const assigneeView = await scenario.getBody(org.assignee, `/workorders/${order.id}`);
    expect(JSON.stringify([assigneeView, messages])).not.toContain('ana@example.org');
  });

  it('is made once for a repeated submit, and again for a form changed after Back', async () => {
    const submissionId = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => scenario.postRequest({ submissionId })));
    expect(new Set(replies.map(({ statusPath }) => statusPath)).size).toBe(1);
    expect(await scenario.listOrders()).toHaveLength(1);
    await scenario.postRequest({ submissionId, description: 'The light flickers' });
    expect(await scenario.listOrders()).toHaveLength(2);
  });

  it("sends a creator's e-mails to the site's supervisors, or to the admins without one", async () => {
    await org.createUser({ role: 'supervisor', siteIds: [] });
    const levels = [{ afterMinutesOverdue: 0, notifyUserIds: [org.inspector.id] }];
    await scenario.updateSite({
      escalationRuleId: (await org.createEscalationRule({ levels })).id,
    });
    await scenario.postRequest();
    await sendDueEmails(server);

    server.clock.advanceTime(4 * DAY_MS);
    await runEscalations(server.context);
    expect(await listRecipients()).toEqual(
      [org.assignee.email, org.inspector.email, org.supervisor.email].sort(),
    );
    const [order] = await scenario.listOrders();
    await scenario.addNote(org.assignee, order, { text: 'Part ordered' });
    expect(await listRecipients()).toEqual([org.supervisor.email]);
    await scenario.updateUser(org.supervisor, { active: false });
    await scenario.completeOrder(order);
    expect(await listRecipients()).toEqual([org.admin.email, org.inspector.email]);
  });

  it('goes to the user who took over from a deactivated default assignee', async () => {
    const path = `/admin/users/${org.assignee.id}?reassignToId=${org.inspector.id}`;
    await scenario.sendRequest(org.admin, 'DELETE', path);
    await scenario.postRequest();
    expect(await scenario.listOrders()).toMatchObject([{ assigneeId: org.inspector.id }]);
  });
});

describe('the sender', () => {
  it('sees the status, their own text and the After photos, and nothing that staff wrote', async () => {
    const { statusPath } = await scenario.postRequest();
    const getPhotoStatus = async (id) =>
      (await server.request('GET', `${statusPath}/photos/${id}`)).status;
    expect(await scenario.getPage(statusPath)).toContain('Received');
    const otherSite = await org.createSite({ name: 'Private site' });
    const changes = {
      title: 'Private',
      description: 'Private',
      siteId: otherSite.id,
      areaId: null,
    };
    const edit = await scenario.editOrder(org.admin, (await scenario.listOrders())[0], changes);
    const [notePhotoId, afterPhotoId] = [
      await uploadPhoto(server, org.assignee),
      await uploadPhoto(server, org.assignee),
    ];
    const note = await scenario.addNote(org.assignee, edit.body, {
      text: 'Private',
      photoIds: [notePhotoId],
    });
    const order = await scenario.completeOrder(note.body, {
      photoIds: [afterPhotoId],
      isProof: true,
    });

    const page = await scenario.getPage(statusPath);
    for (const text of ['Fixed on', 'The tap drips', afterPhotoId]) expect(page).toContain(text);
    expect(page).not.toContain('Private');
    expect([await getPhotoStatus(afterPhotoId), await getPhotoStatus(notePhotoId)]).toEqual([
      200, 404,
    ]);

    await scenario.applyTransition(org.supervisor, order, { transition: 'reopen' });
    expect(await scenario.getPage(statusPath)).toContain('Being fixed');
    expect(await getPhotoStatus(afterPhotoId)).toBe(404);
  });

  it('keeps the link while the order is active, and for 90 days after its end', async () => {
    const { statusPath } = await scenario.postRequest();
    server.clock.advanceTime(100 * DAY_MS);
    expect(await scenario.getPage(statusPath)).toContain('Received');
    await scenario.applyTransition(org.supervisor, (await scenario.listOrders())[0], {
      transition: 'cancel',
    });
    server.clock.advanceTime(89 * DAY_MS);
    expect(await scenario.getPage(statusPath)).toContain('Cancelled');
    server.clock.advanceTime(2 * DAY_MS);
    expect((await server.request('GET', statusPath)).status).toBe(404);
  });

  it('gets one e-mail in their language, with a working link and none of their text', async () => {
    const email = createEmail();
    const fields = { description: 'typed text', name: 'typed name', email };
    await scenario.postRequest(fields, { headers: { 'accept-language': 'es' } });
    let [order] = await scenario.listOrders();
    // The first completion is withdrawn before its e-mail is sent.
    for (const isSentWhileCompleted of [false, true, true]) {
      order = await scenario.completeOrder(order);
      if (isSentWhileCompleted) await sendDueEmails(server);
      order = (await scenario.applyTransition(org.admin, order, { transition: 'reopen' })).body;
      await sendDueEmails(server);
      expect(server.mailer.getMessagesTo(email)).toHaveLength(isSentWhileCompleted ? 1 : 0);
    }

    const [message] = server.mailer.getMessagesTo(email);
    expect(message.subject).toBe(`Resuelto: ${org.area.name}, ${org.site.name} (solicitud #1)`);
    expect(JSON.stringify(message)).not.toMatch(/typed|Private/);
    expect(await scenario.getPage(/\/s\/[\w-]+/.exec(message.text)[0])).toContain('Request #1');
  });

  it("of an order typed at the desk gets that e-mail too, and never sees the order's text", async () => {
    const requester = { name: 'Ana', email: createEmail() };
    const { body } = await scenario.createOrder(org.supervisor, {
      title: 'Private',
      description: 'Private',
      requester,
    });
    await scenario.completeOrder(body);
    await sendDueEmails(server);
    const [{ text }] = server.mailer.getMessagesTo(requester.email);
    const page = await scenario.getPage(/\/s\/[\w-]+/.exec(text)[0]);
    expect(page).toContain('Fixed on');
    expect(text + page).not.toContain('Private');
  });
});

it("keeps a sender's text as text in pages, e-mails and the export", async () => {
  const text = '=1+1"></textarea><img src=x>\r\nBcc: $t(common.appLinks.open) {{name}}';
  const refused = await scenario.postRequest({
    description: text,
    name: text,
    email: text,
    submissionId: text,
  });
  const { statusPath } = await scenario.postRequest({ description: text, name: text });
  const [message] = await sendDueEmails(server);
  for (const markup of [refused.page, await scenario.getPage(statusPath), message.html]) {
    expect(markup).toContain('&lt;img src=x&gt;');
    expect(markup).not.toContain('<img src=x');
  }
  expect(message.subject).toContain(text.replace('\r\n', ' '));
  const csv = (await scenario.sendRequest(org.admin, 'GET', '/workorders/export')).bytes.toString();
  expect(csv).toContain("'=1+1");
  expect(csv).not.toMatch(/[^']=1\+1/);
});
