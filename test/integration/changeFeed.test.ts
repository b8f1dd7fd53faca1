import { randomUUID } from 'node:crypto';
import { DAY_MS, getCalendarDay, MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import {
  MAX_PAGE_BYTE_COUNT,
  MAX_PAGE_ROW_COUNT,
} from '../../apps/server/src/features/sync/feedPage';
import { addInsertTrigger, waitForBlockedQueries } from '../support/databaseFaults';
import { createEmail, createTestOrganisation } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';

const timeZone = 'Asia/Kolkata';

let server;
let organisation;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.setTime('2026-06-15T12:00:00Z');
  organisation = await createTestOrganisation(server, { timeZone });
});

async function putRecord(collectionPath, user, body, id = randomUUID()) {
  const { status } = await server.request('PUT', `${collectionPath}/${id}`, { user, body });
  expect(status).toBe(200);
  return id;
}
const putInspection = (options = {}, user = organisation.inspector) =>
  putRecord('/inspections', user, organisation.createInspectionBody(options));
const putWorkOrder = (fields = {}) =>
  putRecord('/workorders', organisation.admin, organisation.createWorkOrderBody(fields));

async function createCaughtUpReader(user = organisation.inspector) {
  const reader = await createFeedReader(server, user);
  await reader.readPages();
  return reader;
}

/** Stores `inspectionCount` past inspections, in pairs that share a time, 10 minutes apart. */
async function insertHistory(inspectionCount) {
  await server.db.$client.query(
    `insert into inspections
     select copy.* from inspections original, generate_series(1, $2 - 1) as index,
       jsonb_populate_record(original, jsonb_build_object(
         'id', gen_random_uuid(), 'submitted_at', original.submitted_at - index / 2 * interval '10 minutes'
       )) as copy
     where original.id = $1`,
    [await putInspection(), inspectionCount],
  );
}

describe('live changes', () => {
  it('delivers a write that commits after a later write has started and a pull has run', async () => {
    const reader = await createCaughtUpReader();
    const delayedId = randomUUID();
    const delayCommit = `if new.id = '${delayedId}' then perform pg_advisory_xact_lock(1); end if`;
    await addInsertTrigger(server.db, 'inspections', 'deferred', delayCommit);
    const lockHolder = await server.db.$client.connect();
    await lockHolder.query('select pg_advisory_lock(1)');

    const uploads = [];
    const deliveredIds = [];
    try {
      const body = organisation.createInspectionBody();
      uploads.push(putRecord('/inspections', organisation.inspector, body, delayedId));
      await waitForBlockedQueries(server.db, 1);
      server.clock.advanceTime(1000);
      uploads.push(putInspection());
      await Promise.race([uploads[1], waitForBlockedQueries(server.db, 2)]);
      deliveredIds.push(...(await reader.readInspectionIds()));
    } finally {
      lockHolder.release(true);
    }
    const uploadedIds = await Promise.all(uploads);
    deliveredIds.push(...(await reader.readInspectionIds()));
    expect(deliveredIds.sort()).toEqual(uploadedIds.sort());
  });

  it('delivers each concurrent upload once to a phone that pulls meanwhile', async () => {
    const reader = await createCaughtUpReader();
    let uploadedIds;
    const uploads = Promise.all(Array.from({ length: 150 }, () => putInspection()));
    uploads.then((ids) => (uploadedIds = ids)).catch(() => (uploadedIds = []));
    const deliveredIds = [];
    while (!uploadedIds) deliveredIds.push(...(await reader.readInspectionIds()));
    deliveredIds.push(...(await reader.readInspectionIds()));
    expect(deliveredIds.sort()).toEqual((await uploads).sort());
  });

  it('splits the changes of one transaction across pages', async () => {
    const reader = await createCaughtUpReader();
    const rows = Array.from(
      { length: MAX_PAGE_ROW_COUNT + 10 },
      (_, index) => `Test site,Room ${index}`,
    );
    const body = { text: ['Site,Area', ...rows].join('\n') };
    await server.request('POST', '/admin/imports/areas', { user: organisation.admin, body });

    const pages = await reader.readPages();
    expect(pages.map((page) => page.areas.length)).toEqual([MAX_PAGE_ROW_COUNT, 10]);
    expect(new Set(pages.flatMap((page) => page.areas.map((area) => area.name))).size).toBe(
      rows.length,
    );
  });

  it('bounds a page in bytes, and gives a larger record a page to itself', async () => {
    const template = await organisation.createTemplate({ itemCount: 500 });
    const reader = await createCaughtUpReader();
    for (const noteLength of [600, 600, 600, 2000, 600]) {
      const note = 'n'.repeat(noteLength);
      const results = template.items.map((item) => ({ itemId: item.id, rating: 3, note }));
      await putInspection({ template, results });
    }
    const pages = await reader.readPages();
    expect(pages.map((page) => page.inspections.length)).toEqual([2, 1, 1, 1]);
    expect(pages.filter((page) => JSON.stringify(page).length > MAX_PAGE_BYTE_COUNT)).toHaveLength(
      1,
    );
  });

  it('gives each inspection of a page the items of its own template', async () => {
    const templates = [organisation.template, await organisation.createTemplate({ itemCount: 3 })];
    const usedTemplates = [...templates, ...templates];
    const reader = await createCaughtUpReader();
    for (const template of usedTemplates) await putInspection({ template });
    const [{ inspections }] = await reader.readPages();
    expect(inspections.map(({ items }) => items)).toEqual(usedTemplates.map(({ items }) => items));
  });

  it("includes results for the user's own inspections and the newest 500 only", async () => {
    await insertHistory(500);
    const reader = await createCaughtUpReader();
    const submittedAt = server.clock.getTimestamp(-30 * DAY_MS);
    await putInspection({ submittedAt });
    await putInspection({ submittedAt }, organisation.supervisor);
    await putInspection({}, organisation.supervisor);
    const [{ inspections }] = await reader.readPages();
    expect(inspections.map((inspection) => 'results' in inspection)).toEqual([true, false, true]);
  });

  it('serves each user the current form of an inspection that is already cached', async () => {
    organisation = await createTestOrganisation(server, { recipientEmails: [createEmail()] });
    await insertHistory(500);
    const ownReader = await createCaughtUpReader();
    const otherReader = await createCaughtUpReader(organisation.supervisor);
    const id = await putInspection({ submittedAt: server.clock.getTimestamp(-30 * DAY_MS) });
    const readInspection = async (reader) =>
      (await reader.readPages())[0].inspections.find((inspection) => inspection.id === id);

    for (const emailStatus of ['pending', 'sent']) {
      expect(await readInspection(ownReader)).toMatchObject({
        emailStatus,
        recipients: [{ status: emailStatus }],
      });
      const summary = await readInspection(otherReader);
      expect(summary.emailStatus).toBe(emailStatus);
      expect(summary).not.toHaveProperty('results');
      await sendDueEmails(server);
    }
  });
});

describe('backfill', () => {
  it('delivers every readable work order, and a new inspection once', async () => {
    const assignedIds = await Promise.all(Array.from({ length: 60 }, () => putWorkOrder()));
    await putWorkOrder({ assigneeId: organisation.supervisor.id });
    const reader = await createFeedReader(server, organisation.assignee);
    const id = await putInspection();

    const [page] = await reader.readPages();
    expect(page.workOrders.map((order) => order.id)).toEqual(assignedIds.sort());
    expect(page).toMatchObject({
      inspections: [{ id }],
      historyCompleteFrom: null,
      hasMore: false,
    });
    expect(await reader.readPages()).toMatchObject([
      { cursor: page.cursor, inspections: [], workOrders: [] },
    ]);
  });

  it('delivers history last and newest first, to the end of the day of the 50,000th', async () => {
    await insertHistory(50_400);
    const workOrderId = await putWorkOrder();
    const reader = await createFeedReader(server, organisation.assignee);
    const { body: firstPage } = await reader.requestPage();
    server.clock.advanceTime(MINUTE_MS);
    const liveId = await putInspection();
    const pages = [firstPage, ...(await reader.readPages())];
    expect(firstPage.workOrders).toMatchObject([{ id: workOrderId }]);
    expect(pages[1].inspections.shift().id).toBe(liveId);

    // 212 on 15 June up to 17:30 local time, and 288 on each of the 173 days from 24 December.
    const history = pages.flatMap((page) => page.inspections);
    const times = history.map((inspection) => inspection.submittedAt);
    expect([history.length, new Set(history.map(({ id }) => id)).size]).toEqual([50_036, 50_036]);
    expect(times).toEqual(times.toSorted().reverse());
    expect(history.findIndex((inspection) => !inspection.results)).toBe(500);
    expect(history.findLastIndex((inspection) => inspection.results)).toBe(499);
    expect(pages.at(-1).historyCompleteFrom).toBe('2025-12-24');
    for (const [pageIndex, nextPage] of pages.slice(1).entries()) {
      const undeliveredDay = getCalendarDay(nextPage.inspections[0].submittedAt, timeZone);
      expect(pages[pageIndex].historyCompleteFrom > undeliveredDay).toBe(true);
    }
    expect(await reader.readPages()).toMatchObject([
      { inspections: [], historyCompleteFrom: '2025-12-24' },
    ]);
  });
});

describe('cursor', () => {
  const expiredReply = { status: 410, body: { error: { code: 'cursor_expired' } } };
  const getChanges = (since) =>
    server.request('GET', `/sync/changes?since=${since}`, { user: organisation.admin });

  it.each([
    ['the epoch is reset', () => resetSyncEpochs(server)],
    [
      'it is ahead of the counter',
      () => server.db.$client.query('update change_counters set value = 1'),
    ],
  ])('expires when %s', async (_name, restoreDatabase) => {
    const reader = await createCaughtUpReader();
    await restoreDatabase();
    expect(await reader.requestPage()).toMatchObject(expiredReply);
  });

  it('is expired in another organisation', async () => {
    const { bootstrap } = await createFeedReader(
      server,
      (await createTestOrganisation(server)).admin,
    );
    expect(await getChanges(bootstrap.cursor)).toMatchObject(expiredReply);
  });

  it.each(['', '0', '2026-06-15', btoa('{}')])('is refused as %j', async (since) => {
    expect((await getChanges(since)).body.error).toMatchObject({
      code: 'validation_failed',
      details: [{ path: 'since' }],
    });
  });
});
