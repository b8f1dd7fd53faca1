import { randomUUID } from 'node:crypto';
import { HOUR_MS, ROLES } from '@tallywalk/core';
import { eq, getTableColumns, is, sql } from 'drizzle-orm';
import { PgTable, PgText } from 'drizzle-orm/pg-core';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';
import { beforeAll, expect, it } from 'vitest';
import * as schema from '../../apps/server/src/db/schema';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createEmail } from '../support/factories';
import { decodeReply, generateReads } from '../support/generatedReads';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { createSiteScenario } from '../support/siteScenario';
import { createTestClock } from '../support/testClock';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

// Each user without the marked site makes every read twice: before that site exists, and after.

const MARKER = 'zqmarker';
/** The set-up makes several thousand requests. */
const SETUP_TIMEOUT_MS = 240_000;
const TODAY = '2027-03-10';
const RECORD_NAMES = [
  'site',
  'area',
  'inspection',
  'workOrder',
  'itemPhoto',
  'orderPhoto',
  'proofPhoto',
  'rule',
  'schedule',
  'client',
];
const MARKED_IDS = Object.fromEntries(RECORD_NAMES.map((name) => [`${name}Id`, randomUUID()]));
/** Covers the outsiders' site and a third one, which the marked site later replaces. */
const SHARED_SCHEDULE_ID = randomUUID();

/** The signed-in reads that hold no text or id of a site, even for an admin. */
const ROUTES_WITHOUT_SITE_TEXT = [
  '/auth/session',
  '/reports/failing-items',
  '/reports/inspectors',
  '/requests',
  '/account/preferences',
];

let server, scenario, org, template, reads, secrets, repliesBefore, repliesAfter;
const outsiders = [];

async function expectSuccess(replyPromise) {
  const { status, body } = await replyPromise;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

function putSchedule(id, fields) {
  const body = org.createScheduleBody({ templateId: template.id, ...fields });
  return expectSuccess(scenario.sendRequest(org.admin, 'PUT', `/schedules/${id}`, body));
}

/** Appends the marker to each free-text column of the site's rows, including columns added later. */
async function markTextColumns() {
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    const siteIdColumn = table === schema.sites ? table.id : table.siteId;
    for (const [name, column] of Object.entries(getTableColumns(table))) {
      if (!siteIdColumn || !is(column, PgText) || column.enumValues) continue;
      await server.db
        .update(table)
        .set({ [name]: sql`concat(${column}, ${MARKER}::text)` })
        .where(eq(siteIdColumn, MARKED_IDS.siteId));
    }
  }
}

/** `inspector` has the site while they inspect it, and then loses it. */
async function createMarkedSite(inspector) {
  const { siteId, areaId, inspectionId, workOrderId, itemPhotoId, orderPhotoId, ruleId, clientId } =
    MARKED_IDS;
  const levels = [{ afterMinutesOverdue: 0, notifyUserIds: [org.supervisor.id] }];
  const [name, email] = [MARKER, createEmail(MARKER)];
  await org.createEscalationRule({ id: ruleId, name, levels });
  await org.createSite({
    id: siteId,
    name,
    clientName: 'Client ',
    recipientEmails: [email],
    escalationRuleId: ruleId,
  });
  const area = await org.createArea({ id: areaId, siteId });
  await org.createUser({ id: clientId, role: 'client', name, email, siteIds: [siteId] });

  await expectSuccess(scenario.updateUser(inspector, { siteIds: [siteId] }));
  const [itemId, numberItemId, textItemId] = template.items.map(({ id }) => id);
  const photoIds = [await uploadPhoto(server, inspector, itemPhotoId)];
  const results = [
    { itemId, rating: 0, note: MARKER, staffNote: MARKER, photoIds },
    { itemId: numberItemId, value: 9 },
    { itemId: textItemId, value: MARKER },
  ];
  const body = org.createInspectionBody({ area, template, results });
  await expectSuccess(scenario.sendRequest(inspector, 'PUT', `/inspections/${inspectionId}`, body));
  await expectSuccess(scenario.updateUser(inspector, { siteIds: inspector.siteIds }));

  const fields = {
    siteId,
    areaId,
    inspectionId,
    itemId,
    photoIds,
    dueAt: server.clock.getTimestamp(-HOUR_MS),
  };
  const order = await expectSuccess(scenario.createOrder(org.inspector, fields, workOrderId));
  const note = { text: MARKER, photoIds: [await uploadPhoto(server, org.assignee, orderPhotoId)] };
  await expectSuccess(scenario.addNote(org.assignee, order, note));
  let fixedOrder = await expectSuccess(
    scenario.createOrder(org.inspector, { ...fields, itemId: numberItemId }),
  );
  const proof = {
    note: MARKER,
    isProof: true,
    photoIds: [await uploadPhoto(server, org.assignee, MARKED_IDS.proofPhotoId)],
  };
  for (const input of [{ transition: 'start' }, { transition: 'complete', ...proof }]) {
    fixedOrder = await expectSuccess(scenario.applyTransition(org.assignee, fixedOrder, input));
  }
  for (const [id, fields] of [
    [MARKED_IDS.scheduleId, { name, siteIds: [siteId] }],
    [SHARED_SCHEDULE_ID, { siteIds: [org.site.id, siteId], areaIds: [org.area.id, areaId] }],
  ]) {
    const { startDate } = await putSchedule(id, fields);
    const excusal = { from: startDate, to: startDate, siteId, reason: MARKER };
    await expectSuccess(
      scenario.sendRequest(org.admin, 'POST', `/schedules/${id}/excusals`, excusal),
    );
  }
  await markTextColumns();
  await runEscalations(server.context);
  await sendDueEmails(server);
}

/** Gives the outsiders records to read at the first site. Returns the values of each parameter. */
async function createVisibleRecords() {
  const inspection = await expectSuccess(scenario.uploadFindings(org.inspector));
  const [{ itemId, photoIds }] = inspection.results;
  const ids = [inspection.id, SHARED_SCHEDULE_ID, ...photoIds];
  for (const { id: assigneeId, role, siteIds } of outsiders) {
    if (role === 'client' || siteIds.length === 0) continue;
    const fields = { assigneeId, inspectionId: inspection.id, itemId };
    ids.push((await expectSuccess(scenario.createOrder(org.inspector, fields))).id);
  }
  await sendDueEmails(server);
  const [scoreEmail] = server.mailer.getMessagesTo(org.site.recipientEmails[0]);
  return {
    ...mapValues(MARKED_IDS, (id) => [id]),
    id: [...Object.values(MARKED_IDS), ...ids],
    scheduleId: [SHARED_SCHEDULE_ID, MARKED_IDS.scheduleId],
    token: [getRecipientLinkPath(scoreEmail).slice('/r/'.length)],
    since: ['OWN_CURSOR'],
    cursor: [],
    limit: [1],
    from: [TODAY],
    to: [TODAY],
    templateId: [template.id, org.template.id],
    failingItemId: [template.items[0].id],
    inspectorId: [outsiders[0].id],
    assigneeId: [org.assignee.id],
    clientName: [`Client ${MARKER}`],
  };
}

async function sendRead(user, pathTemplate) {
  const path = pathTemplate.replace('OWN_CURSOR', user?.cursor);
  const reply = await server.request('GET', path, { user });
  const content = await decodeReply(reply);
  // A reply may repeat what its request said.
  const sentValues = decodeURIComponent(path.replaceAll('+', ' ')).split(/[/?&=]/);
  const text = sentValues
    .filter((value) => secrets.some((secret) => value.includes(secret)))
    .reduce(
      (rest, value) => rest.replaceAll(value, ''),
      JSON.stringify([content, [...reply.headers]]),
    );
  return {
    status: reply.status,
    content,
    foundSecrets: secrets.filter((secret) => text.includes(secret)),
  };
}

async function readAsOutsiders() {
  const replyByLabel = {};
  for (const { paths, isPublic } of reads) {
    const userReads = (isPublic ? [undefined] : outsiders).map(async (user) => {
      for (const path of paths) {
        const reply = await sendRead(user, path);
        replyByLabel[`${path} as ${user?.name}`] = reply;
        // A role is refused before the route's parameters are read.
        if (reply.content.error?.message.startsWith(`Role ${user?.role} lacks`)) break;
      }
    });
    await Promise.all(userReads);
  }
  return replyByLabel;
}

beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock(`${TODAY}T12:00:00Z`) });
  scenario = await createSiteScenario(server);
  org = scenario.org;
  template = await org.createTemplate({
    items: [{}, { type: 'number', maxValue: 5 }, { type: 'text' }],
  });
  for (const role of without(ROLES, 'admin')) {
    for (const siteIds of [[org.site.id], []]) {
      outsiders.push(
        await org.createUser({ role, siteIds, name: `${role} of ${siteIds.length} sites` }),
      );
    }
  }
  const valuesByName = await createVisibleRecords();
  // An unlisted parameter is tried as a flag and as search text.
  reads = await generateReads(
    server,
    (name) => valuesByName[name] ?? ['true', MARKER.slice(0, -1)],
  );
  // The route table proves that no other role can call these.
  reads = reads.filter(({ route }) => !route.startsWith('/admin/'));
  for (const user of [...outsiders, org.admin]) {
    user.cursor = (await scenario.getBody(user, '/sync/bootstrap')).cursor;
  }

  const siteIds = [org.site.id, (await org.createSite()).id];
  await putSchedule(SHARED_SCHEDULE_ID, { siteIds, areaIds: [org.area.id] });
  secrets = [MARKER, ...Object.values(MARKED_IDS)];
  repliesBefore = await readAsOutsiders();
  await createMarkedSite(outsiders[0]);
  for (const id of [MARKED_IDS.itemPhotoId, MARKED_IDS.orderPhotoId, MARKED_IDS.proofPhotoId]) {
    for (const size of ['full', 'thumbnail']) {
      secrets.push((await sendRead(org.admin, `/photos/${id}?size=${size}`)).content);
    }
  }
  repliesAfter = await readAsOutsiders();
  return server.close;
}, SETUP_TIMEOUT_MS);

it('finds the marked site in every read of an admin, so that no route is tested without data', async () => {
  const routesWithoutMarker = [];
  for (const { route, paths } of reads.filter(({ isPublic }) => !isPublic)) {
    let hasSecret = false;
    for (const path of paths)
      hasSecret ||= (await sendRead(org.admin, path)).foundSecrets.length > 0;
    if (!hasSecret) routesWithoutMarker.push(route);
  }
  expect(routesWithoutMarker).toEqual(ROUTES_WITHOUT_SITE_TEXT);
});

it('shows no text, id or photo of the site in any reply or file', () => {
  for (const [label, { status, foundSecrets }] of Object.entries(repliesAfter)) {
    expect([200, 400, 403, 404], label).toContain(status);
    expect(foundSecrets, label).toEqual([]);
  }
});

it('gives the replies, counts and averages of the organisation without the site', () => {
  // Cursors count every change, and the feed repeats the inspector whose sites changed.
  function normaliseReply({ status, content }, label) {
    if (!label.startsWith('/sync/')) return { status, content };
    const fields = omit(content, 'cursor', label.startsWith('/sync/changes') ? 'users' : []);
    return {
      status,
      content: mapValues(fields, (value) => (Array.isArray(value) ? sortBy(value, 'id') : value)),
    };
  }
  expect(mapValues(repliesAfter, normaliseReply)).toEqual(mapValues(repliesBefore, normaliseReply));
  expect(
    repliesAfter[`/reports?from=${TODAY}&to=${TODAY} as client of 1 sites`].content,
  ).toMatchObject({
    inspectionCount: 1,
    averageScore: 20,
  });
});

it("e-mails the marker only to the site's recipient and to the people of its order", () => {
  const markedMessages = server.mailer.messages.filter((message) =>
    JSON.stringify(message).includes(MARKER),
  );
  expect(new Set(markedMessages.map(({ to }) => to))).toEqual(
    new Set([
      expect.stringContaining(MARKER),
      org.inspector.email,
      org.assignee.email,
      org.supervisor.email,
    ]),
  );
});
