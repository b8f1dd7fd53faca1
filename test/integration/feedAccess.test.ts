import { randomUUID } from 'node:crypto';
import { buildNoteWrite } from '@tallywalk/core';
import map from 'lodash/map.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { decodeCursor, encodeCursor } from '../../apps/server/src/features/sync/cursor';
import { MAX_PAGE_ROW_COUNT } from '../../apps/server/src/features/sync/feedPage';
import { createBackup } from '../support/databaseBackup';
import { createEmail, createWriteContext } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server;
let scenario;
let org;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  scenario = await createWorkOrderScenario(server, { recipientEmails: [createEmail()] });
  ({ org } = scenario);
});

async function createReader(role, siteIds?) {
  const user = await org.createUser({ role, ...(siteIds && { siteIds }) });
  const reader = await createFeedReader(server, user);
  await reader.readPages();
  return { ...reader, user, readPage: async () => (await reader.readPages())[0] };
}

async function putRecord(collectionPath, body) {
  const path = `${collectionPath}/${randomUUID()}`;
  const reply = await server.request('PUT', path, { user: org.admin, body });
  expect(reply.status).toBe(200);
  return reply.body;
}

const putInspection = (area) => putRecord('/inspections', org.createInspectionBody({ area }));

async function importAreas(rows) {
  const body = { text: ['Site,Area', ...rows].join('\n') };
  await server.request('POST', '/admin/imports/areas', { user: org.admin, body });
}

describe('inspections', () => {
  it.each([true, false])(
    'withholds a cached one from the same role at another site (change has its site: %s)',
    async (hasChangeSite) => {
      const ownReader = await createReader('inspector', [org.site.id]);
      const otherReader = await createReader('inspector', [scenario.site.id]);
      const { id } = await putInspection(org.area);
      if (!hasChangeSite) await server.db.$client.query('update changes set site_id = null');
      expect(await ownReader.readInspectionIds()).toEqual([id]);
      expect(await otherReader.readInspectionIds()).toEqual([]);
    },
  );

  it("withholds a cached one's recipients from an assignee", async () => {
    const inspectorReader = await createReader('inspector', [org.site.id]);
    const assigneeReader = await createReader('assignee', [org.site.id]);
    await putInspection(org.area);
    expect((await inspectorReader.readPage()).inspections[0].recipients).toHaveLength(1);
    expect((await assigneeReader.readPage()).inspections[0].recipients).toEqual([]);
  });
});

describe('work orders', () => {
  it("sends the site, area and rule with an order outside the reader's sites", async () => {
    await org.createArea({ siteId: scenario.site.id, name: 'Vault' });
    const reader = await createReader('assignee', []);
    expect(reader.bootstrap).toMatchObject({ sites: [], areas: [], escalationRules: [] });
    const orders = [
      await scenario.createOrder({ assigneeId: reader.user.id }),
      await scenario.createOrder({ assigneeId: reader.user.id }),
    ];
    expect(await reader.readPage()).toMatchObject({
      workOrders: orders.map(({ id }) => ({ id })),
      sites: [{ name: 'Harbour Office', recipientEmails: [] }],
      areas: [{ name: 'Staff kitchen' }],
      escalationRules: [{ id: scenario.site.escalationRuleId }],
    });
  });

  it('names a moved order as removed only to the supervisors of its former site', async () => {
    const formerReader = await createReader('supervisor', [scenario.site.id]);
    const otherReader = await createReader('supervisor', []);
    const order = await scenario.createOrder();
    await scenario.editOrder(org.admin, order, { siteId: org.site.id, areaId: null });
    expect(await formerReader.readPage()).toMatchObject({
      workOrders: [],
      removedWorkOrderIds: [order.id],
    });
    expect(await otherReader.readPage()).toMatchObject({ workOrders: [], removedWorkOrderIds: [] });
  });

  it('names an order as removed to the user who rebuilt it, once its creation returns', async () => {
    const user = await org.createUser({ role: 'supervisor', siteIds: [scenario.site.id] });
    const restoreBackup = await createBackup(server);
    const [id, creation] = [randomUUID(), scenario.buildCreation()];
    const putOrder = async (sender, body) =>
      (await scenario.sendRequest(sender, 'PUT', `/workorders/${id}`, body)).body;
    const order = await putOrder(scenario.creator, creation);
    await restoreBackup();
    await putOrder(user, buildNoteWrite(order, { text: 'Seen' }, createWriteContext(server)));
    await scenario.updateUser(user, { siteIds: [] });
    const reader = await createFeedReader(server, user);
    expect(await reader.readPages()).toMatchObject([{ workOrders: [{ id }] }]);

    await putOrder(scenario.creator, creation);
    expect(await reader.readPages()).toMatchObject([{ workOrders: [], removedWorkOrderIds: [id] }]);
  });
});

describe('volume', () => {
  it("passes more than a page of other sites' changes in one empty page", async () => {
    const reader = await createReader('inspector', [org.site.id]);
    await importAreas(times(MAX_PAGE_ROW_COUNT + 10, (index) => `Harbour Office,Room ${index}`));
    const pages = await reader.readPages();
    const { bootstrap } = await createFeedReader(server, reader.user);
    expect(pages).toMatchObject([{ areas: [] }]);
    expect(decodeCursor(pages[0].cursor).sequence).toBe(decodeCursor(bootstrap.cursor).sequence);
  });

  it("sends a reader with 5 of 200 sites at most a twentieth of a day's bytes", async () => {
    await importAreas(times(198, (index) => `Site ${index},Lobby`));
    const fullReader = await createReader('supervisor');
    const { areas } = fullReader.bootstrap;
    const limitedReader = await createReader('supervisor', map(areas.slice(0, 5), 'siteId'));
    for (const area of areas) {
      const orderBody = org.createWorkOrderBody({ siteId: area.siteId, areaId: area.id });
      await Promise.all([putInspection(area), putRecord('/workorders', orderBody)]);
    }

    const countBytes = (pages) => sumBy(pages, (page) => JSON.stringify(page).length);
    const limitedPages = await limitedReader.readPages();
    expect(areas).toHaveLength(200);
    expect(limitedPages.flatMap((page) => [...page.inspections, ...page.workOrders])).toHaveLength(
      10,
    );
    const fullPages = await fullReader.readPages();
    expect(countBytes(limitedPages)).toBeLessThanOrEqual(countBytes(fullPages) / 20);
  });
});

describe('cursor', () => {
  const expiredReply = {
    status: 410,
    body: { error: { code: 'cursor_expired', details: { reason: 'access_changed' } } },
  };

  it.each([
    ['loses a site', () => ({ siteIds: [] })],
    ['gains a site', () => ({ siteIds: [org.site.id, scenario.site.id] })],
    ['gets another role', () => ({ role: 'supervisor' })],
  ])('expires when its user %s', async (_name, getChanges) => {
    const reader = await createReader('inspector', [org.site.id]);
    await scenario.updateUser(reader.user, { name: 'Renamed' });
    expect((await reader.requestPage()).status).toBe(200);
    await scenario.updateUser(reader.user, getChanges());
    expect(await reader.requestPage()).toMatchObject(expiredReply);
  });

  it('from release 1.0 stays valid only for a user with all sites', async () => {
    const { bootstrap, user } = await createReader('assignee', []);
    const since = encodeCursor({ ...decodeCursor(bootstrap.cursor), accessKey: undefined });
    const getChanges = (reader) =>
      scenario.sendRequest(reader, 'GET', `/sync/changes?since=${since}`);
    expect((await getChanges(org.inspector)).status).toBe(200);
    expect(await getChanges(user)).toMatchObject(expiredReply);
  });
});
