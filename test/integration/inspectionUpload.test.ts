import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createLogger } from '../../apps/server/src/logger';
import { addInsertTrigger } from '../support/databaseFaults';
import { expectError } from '../support/expectError';
import { createTestOrganisation } from '../support/factories';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

const recipientEmails = ['manager@example.org', 'client@example.org'];
const NO_ROWS = { inspections: 0, deliveries: 0, attachments: 0, changes: 0 };
const ONE_UPLOAD = { inspections: 1, deliveries: 2, attachments: 1, changes: 1 };

let server;
let organisation;
let otherOrganisation;
let photoId;
let id;

beforeAll(async () => {
  server = await createTestServer({ logger: createLogger('fatal') });
  organisation = await createTestOrganisation(server, { recipientEmails });
  otherOrganisation = await createTestOrganisation(server);
  photoId = await uploadPhoto(server, organisation.inspector);
});
afterAll(() => server.close());
beforeEach(() => {
  id = randomUUID();
});

const createResult = (overrides = {}) => ({
  itemId: organisation.template.items[0].id,
  rating: 1,
  photoIds: [photoId],
  ...overrides,
});
const createBody = (resultOverrides = {}) =>
  organisation.createInspectionBody({ results: [createResult(resultOverrides)] });
const putInspection = (body, user = organisation.inspector) =>
  server.request('PUT', `/inspections/${id}`, { user, body });
const getInspection = (user = organisation.supervisor) =>
  server.request('GET', `/inspections/${id}`, { user });

async function countStoredRows() {
  const { rows } = await server.db.$client.query(
    `select (select count(*) from inspections where id = $1)::int as inspections,
       (select count(*) from email_deliveries where inspection_id = $1)::int as deliveries,
       (select count(*) from photo_attachments where entity_id = $1)::int as attachments,
       (select count(*) from changes where entity_id = $1)::int as changes`,
    [id],
  );
  return rows[0];
}

it('replies with the record that GET returns, which is a valid re-send', async () => {
  const { body: stored } = await putInspection(
    createBody({ note: ' Leak\0 under \ud800sink 🚰 ' }),
  );
  expect(stored).toMatchObject({
    scorePercent: 20,
    passed: false,
    emailStatus: 'pending',
    results: [{ note: 'Leak under sink 🚰', answered: true, photoIds: [photoId] }],
    items: organisation.template.items,
    recipients: recipientEmails.toSorted().map((email) => ({ email, status: 'pending' })),
  });
  expect((await getInspection()).body).toEqual(stored);
  expect((await putInspection(stored)).body).toEqual(stored);
});

it('queues one delivery for each recipient, and emits emailQueued once', async () => {
  const listener = vi.fn();
  server.db.commitEvents.on('emailQueued', listener);
  await putInspection(createBody());
  await putInspection(createBody());
  const { rows } = await server.db.$client.query(
    'select recipient_email from email_deliveries where inspection_id = $1',
    [id],
  );
  expect(rows.map((row) => row.recipient_email).sort()).toEqual(recipientEmails.toSorted());
  expect(listener).toHaveBeenCalledOnce();
});

it('stores concurrent re-sends once, and gives each the same reply', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => putInspection(createBody())));
  const { body: stored } = await getInspection();
  expect(replies.map((reply) => reply.body)).toEqual(Array(20).fill(stored));
  expect(await countStoredRows()).toEqual(ONE_UPLOAD);
});

it('accepts one of concurrent uploads with the same id and other content', async () => {
  const replies = await Promise.all(
    [0, 1, 2, 3].map((rating) => putInspection(createBody({ rating }))),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409, 409]);
  expect((await getInspection()).body).toEqual(replies.find((reply) => reply.status === 200).body);
});

it.each([
  ['email_deliveries', 'immediate'],
  ['changes', 'immediate'],
  ['inspections', 'deferred'],
] as const)('stores nothing when the write to %s aborts (%s)', async (tableName, timing) => {
  const removeTrigger = await addInsertTrigger(server.db, tableName, timing, `raise 'abort'`);
  expect((await putInspection(createBody())).status).toBe(500);
  expect(await countStoredRows()).toEqual(NO_ROWS);

  await removeTrigger();
  expect((await putInspection(createBody())).status).toBe(200);
  expect(await countStoredRows()).toEqual(ONE_UPLOAD);
});

it('converts times to UTC, and clamps only those in the future', async () => {
  await putInspection({
    ...createBody(),
    startedAt: '1900-01-02T01:30:00+05:30',
    submittedAt: server.clock.getTimestamp(365 * DAY_MS),
  });
  expect((await getInspection()).body).toMatchObject({
    startedAt: '1900-01-01T20:00:00.000Z',
    submittedAt: server.clock.getTimestamp(),
  });
});

it('keeps the same id in two organisations as two records', async () => {
  await putInspection(createBody());
  await putInspection(otherOrganisation.createInspectionBody(), otherOrganisation.inspector);
  expect((await getInspection()).body.scorePercent).toBe(20);
  expect((await getInspection(otherOrganisation.admin)).body).toMatchObject({
    scorePercent: 100,
    emailStatus: 'sent',
    recipients: [],
  });
});

it('accepts 500 items with notes of 2,000 characters', async () => {
  const template = await organisation.createTemplate({ itemCount: 500 });
  const results = template.items.map(({ id }) => ({
    itemId: id,
    rating: 4,
    note: '漏'.repeat(2000),
  }));
  await putInspection(organisation.createInspectionBody({ template, results }));
  expect((await getInspection()).body).toMatchObject({ scorePercent: 80, results });
});

it.each([
  ["another organisation's area", () => ({ area: otherOrganisation.area })],
  ["another organisation's template", () => ({ template: otherOrganisation.template })],
  ['an area of another site', async () => ({ siteId: (await organisation.createSite()).id })],
  ['an unknown template version', () => ({ templateVersion: 2 })],
  ['an unknown item', () => ({ results: [createResult({ itemId: randomUUID() })] })],
])('returns unknown_reference for %s', async (_name, getOverrides) => {
  const reply = await putInspection(organisation.createInspectionBody(await getOverrides()));
  expectError(reply, 422, 'unknown_reference');
  expect(await countStoredRows()).toEqual(NO_ROWS);
});

const createIds = (length) => Array.from({ length }, () => randomUUID());

it.each([
  ['results.0.note', '2000', () => [createResult({ note: 'n'.repeat(2001) })]],
  ['results.0.photoIds', '3', () => [createResult({ photoIds: createIds(4) })]],
  ['results', '500', () => createIds(501).map((itemId) => createResult({ itemId }))],
])('names the limit of %s, and stores nothing', async (path, limit, createResults) => {
  const reply = await putInspection(
    organisation.createInspectionBody({ results: createResults() }),
  );
  expect(reply.status).toBe(400);
  expect(reply.body.error.details).toMatchObject([
    { path, message: expect.stringContaining(limit) },
  ]);
  expect(await countStoredRows()).toEqual(NO_ROWS);
});

it('leaves a result with answered: false out of the score, whatever its rating', async () => {
  const body = organisation.createInspectionBody({ ratings: [5, 0] });
  body.results[1].answered = false;
  expect((await putInspection(body)).body).toMatchObject({
    scorePercent: 100,
    results: [
      { rating: 5, answered: true },
      { rating: null, answered: false },
    ],
  });
});
