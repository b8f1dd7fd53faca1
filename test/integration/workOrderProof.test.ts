import { randomUUID } from 'node:crypto';
import { buildFindingWrite, formatOrderStatus, HOUR_MS } from '@tallywalk/core';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getTimestamp } from '../../apps/server/src/clock';
import { API_I18N } from '../../apps/server/src/i18n';
import { createWriteContext, signIn } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { decodeReply } from '../support/generatedReads';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { createSiteScenario } from '../support/siteScenario';
import { createTestClock } from '../support/testClock';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

const PRIVATE_TEXT = 'zqprivate';

let server, scenario, org, client, inspection, itemId, order, linkPath;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-08T12:00:00Z') });
  return server.close;
});
beforeEach(async () => {
  scenario = await createSiteScenario(server);
  org = scenario.org;
  client = await org.createUser({ role: 'client', siteIds: [org.site.id] });
  inspection = (await scenario.uploadFindings(org.inspector)).body;
  itemId = inspection.results[0].itemId;
  order = await createItemOrder();
  await sendDueEmails(server);
  linkPath = getRecipientLinkPath(server.mailer.getMessagesTo(org.site.recipientEmails[0])[0]);
});

async function createItemOrder() {
  const fields = { areaId: org.area.id, inspectionId: inspection.id, itemId, title: PRIVATE_TEXT };
  return (await scenario.createOrder(org.inspector, fields)).body;
}

async function applyTransition(transition, input = {}) {
  order = (await scenario.applyTransition(org.supervisor, order, { transition, ...input })).body;
}

const uploadOrderPhoto = async (user = org.supervisor) =>
  uploadPhoto(server, await signIn(server, user));

/** Returns the id of the completion's photo. */
async function completeOrder({ isProof = true } = {}) {
  const photoId = await uploadOrderPhoto();
  if (order.status === 'open') await applyTransition('start');
  await applyTransition('complete', { note: PRIVATE_TEXT, photoIds: [photoId], isProof });
  return photoId;
}

const getFixes = async ({ id } = inspection) =>
  (await scenario.getBody(client, `/inspections/${id}/fixes`)).fixes;

/** Returns the photo's status on the recipient's link, and for the client. */
const getPhotoStatuses = async (photoId) => [
  (await server.request('GET', `${linkPath}/photos/${photoId}`)).status,
  await scenario.getStatus(client, `/photos/${photoId}`),
];

async function expectDocumentText(expectedText) {
  for (const path of [linkPath, `${linkPath}/pdf`]) {
    const text = JSON.stringify(await decodeReply(await server.request('GET', path)));
    expect(text).toContain(expectedText);
    expect(text).not.toContain(PRIVATE_TEXT);
  }
}

describe('proof of a fix', () => {
  it('goes from "Being fixed" to "Fixed", with the photos of the completion only', async () => {
    await expectDocumentText('Being fixed');
    const notePhotoId = await uploadOrderPhoto();
    await scenario.addNote(org.supervisor, order, { text: PRIVATE_TEXT, photoIds: [notePhotoId] });
    const photoId = await completeOrder();

    await expectDocumentText('Fixed on 8 January');
    expect(await getFixes()).toEqual([{ itemId, fixedAt: order.completedAt, photoIds: [photoId] }]);
    expect(await getPhotoStatuses(photoId)).toEqual([200, 200]);
    expect(await getPhotoStatuses(notePhotoId)).toEqual([404, 404]);
  });

  it('hides the photos of a completion whose author was not told who would see them', async () => {
    const photoId = await completeOrder({ isProof: false });
    expect(await getFixes()).toEqual([{ itemId, fixedAt: order.completedAt, photoIds: [] }]);
    expect(await getPhotoStatuses(photoId)).toEqual([404, 404]);
  });

  it('is withdrawn by a reopening, and replaced by the next completion', async () => {
    const firstPhotoId = await completeOrder();
    await applyTransition('reopen');
    expect(await getFixes()).toEqual([{ itemId, fixedAt: null, photoIds: [] }]);
    const secondPhotoId = await completeOrder();
    await applyTransition('close');
    expect((await getFixes())[0].photoIds).toEqual([secondPhotoId]);
    expect(await getPhotoStatuses(firstPhotoId)).toEqual([404, 404]);
  });

  it('waits for every order of the item that is not cancelled', async () => {
    await completeOrder();
    order = await createItemOrder();
    expect((await getFixes())[0].fixedAt).toBeNull();
    await applyTransition('cancel');
    expect((await getFixes())[0].fixedAt).not.toBeNull();
  });
});

describe("a colleague's order", () => {
  let colleague;
  beforeEach(async () => {
    colleague = await org.createUser({ role: 'inspector', siteIds: [org.site.id] });
  });

  function addFinding(user, inspectionId, overrides = {}) {
    const finding = {
      inspectionId,
      title: 'Tap',
      description: 'Worse',
      priority: 'low',
      photoIds: [],
    };
    const body = { ...buildFindingWrite(order, finding, createWriteContext(server)), ...overrides };
    return scenario.sendRequest(user, 'PUT', `/workorders/${order.id}`, body);
  }

  it('reaches an inspector without its text, until it leaves their site', async () => {
    const reader = await createFeedReader(server, await signIn(server, colleague));
    const [firstPage] = await reader.readPages();
    expect(firstPage.itemOrders).toMatchObject([{ number: 1, status: 'open', itemId }]);
    expect(JSON.stringify(firstPage)).not.toContain(PRIVATE_TEXT);

    await applyTransition('start');
    expect((await reader.readPages())[0].itemOrders).toMatchObject([{ status: 'in_progress' }]);

    await scenario.editOrder(org.admin, order, {
      siteId: (await org.createSite()).id,
      areaId: null,
    });
    expect(await reader.readPages()).toMatchObject([
      { itemOrders: [], removedItemOrderIds: [order.id] },
    ]);
  });

  it('says that it was completed late, also after its due time was moved and it was closed', async () => {
    server.clock.setTime(new Date(Date.parse(order.dueAt) + HOUR_MS).toISOString());
    const dueAt = getTimestamp(server.clock, HOUR_MS);
    order = (await scenario.editOrder(org.admin, order, { dueAt })).body;
    await completeOrder();
    await applyTransition('close');

    const reader = await createFeedReader(server, await signIn(server, colleague));
    const [{ itemOrders }] = await reader.readPages();
    expect(formatOrderStatus(itemOrders[0], API_I18N.t)).toBe('Completed late');
  });

  it('takes their finding, which then shares its fix', async () => {
    const { body: laterInspection } = await scenario.uploadFindings(colleague);
    const { photoIds } = laterInspection.results[0];
    const reply = await addFinding(colleague, laterInspection.id, { photoIds });
    expect(reply.body).toEqual({ id: order.id });

    const listPath = `/workorders?inspectionId=${laterInspection.id}`;
    expect((await scenario.getBody(org.admin, listPath)).workOrders).toMatchObject([
      { id: order.id, title: PRIVATE_TEXT, priority: order.priority, photoIds },
    ]);
    const photoId = await completeOrder();
    expect(await getFixes(laterInspection)).toMatchObject([{ itemId, photoIds: [photoId] }]);
  });

  it('does not call a fault fixed that was found after the completion', async () => {
    await completeOrder();
    server.clock.advanceTime(HOUR_MS);
    const { body: laterInspection } = await scenario.uploadFindings(colleague);
    expect((await addFinding(colleague, laterInspection.id)).status).toBe(200);
    expect(await getFixes(laterInspection)).toEqual([]);
  });

  it('takes nothing else from them, and no finding from another site', async () => {
    const outsider = await org.createUser({ role: 'inspector', siteIds: [] });
    expect((await addFinding(outsider, randomUUID())).status).toBe(422);
    for (const overrides of [
      { changedFields: ['title'] },
      { changedFields: null },
      { events: [] },
    ]) {
      expect((await addFinding(colleague, randomUUID(), overrides)).status).toBe(403);
    }
  });

  it('is not rebuilt from a finding when the server lacks it', async () => {
    order = { ...order, id: randomUUID() };
    expect((await addFinding(colleague, inspection.id)).body.error.code).toBe('unknown_reference');
  });
});
