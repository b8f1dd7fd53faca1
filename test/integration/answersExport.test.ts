import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { beforeAll, expect, it } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { uploadInspection } from '../support/reportFixtures';
import { createTestClock } from '../support/testClock';
import { createTestServer } from '../support/testServer';

let server, organisation, templateId;

async function saveTemplate(items, fields = {}) {
  const body = {
    name: 'Kitchen',
    passThreshold: 80,
    items: items.map((item, order) => ({ weight: 1, ...item, order })),
    ...fields,
  };
  const reply = await server.request('PUT', `/admin/templates/${templateId}`, {
    user: organisation.admin,
    body,
  });
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  return reply.body;
}

async function exportAnswers(user) {
  const path = `/reports/export?granularity=answers&templateId=${templateId}`;
  const text = (await server.request('GET', path, { user })).bytes.toString();
  const {
    data: rows,
    meta: { fields },
  } = Papa.parse(text, { header: true, skipEmptyLines: true });
  const headers = fields.slice(
    fields.indexOf('Inspection ID') + 1,
    fields.indexOf('Critical failures'),
  );
  return { text, rows, headers };
}

beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-07T20:00:00Z') });
  organisation = await createTestOrganisation(server);
  templateId = randomUUID();
  const [floor, bin, fridge, result, drill] = [
    { label: 'Floor', maxRating: 5, failureReasons: ['Wet'] },
    { label: 'Bin', maxRating: 5 },
    { label: 'Fridge', type: 'number', unit: '°F' },
    { label: 'Result', type: 'text' },
    { label: 'Secret drill', maxRating: 5 },
  ].map((item) => ({ ...item, id: randomUUID() }));
  const uploadResults = (template, date, results) =>
    uploadInspection(server, organisation, { template, results, submittedAt: `${date}T12:00:00Z` });

  await uploadResults(await saveTemplate([floor, drill], { isInternal: true }), '2027-01-01', [
    { itemId: drill.id, rating: 4 },
  ]);
  await uploadResults(
    await saveTemplate([floor, bin, fridge], { isInternal: false }),
    '2027-01-02',
    [
      { itemId: floor.id, rating: 0, note: 'By the door', reasons: ['Wet'], staffNote: 'Secret' },
      { itemId: bin.id, rating: null, note: 'Removed' },
      { itemId: fridge.id, value: 38 },
    ],
  );
  const newestItems = [{ ...fridge, unit: '°C' }, { ...floor, label: 'Floor is dry' }, result];
  await uploadResults(await saveTemplate(newestItems, { isInternal: false }), '2027-01-03', [
    { itemId: floor.id, rating: 5 },
    { itemId: fridge.id, value: -1.5 },
    { itemId: result.id, value: 'Good' },
  ]);
  await uploadInspection(server, organisation);
  return server.close;
});

it('has a row for each inspection, and a column for each item and unit of any version', async () => {
  const { headers, rows } = await exportAnswers(organisation.supervisor);

  expect(
    [headers, ...rows.map((row) => headers.map((header) => row[header]))].map((cells) =>
      cells.join('|'),
    ),
  ).toEqual([
    'Fridge (°C)|Floor is dry|Result (2)|Bin|Fridge (°F)|Secret drill|Reasons|Notes|Staff notes',
    '-1.5|5|Good||||||',
    '|0||N/A|38||Floor is dry: Wet|Floor is dry: By the door\nBin: Removed|Floor is dry: Secret',
    '|||||4|||',
  ]);
});

it('gives a client no staff note, and no item of an internal version', async () => {
  const client = await organisation.createUser({ role: 'client', siteIds: [organisation.site.id] });

  const { text, rows } = await exportAnswers(client);

  expect(rows).toHaveLength(2);
  expect(text).not.toMatch(/Secret|Staff note/);
});

it('names no item to a client whose sites never used the template', async () => {
  const client = await organisation.createUser({ role: 'client', siteIds: [] });
  expect((await exportAnswers(client)).headers).toEqual(['Reasons', 'Notes']);
});

it('returns 400 without templateId', async () => {
  const { status, body } = await server.request('GET', '/reports/export?granularity=answers', {
    user: organisation.admin,
  });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('templateId')]);
});
