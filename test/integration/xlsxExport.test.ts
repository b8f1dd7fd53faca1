import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { createXlsxStream } from '../../apps/server/src/features/exports/xlsxFile';
import { createTestOrganisation } from '../support/factories';
import { HOSTILE_TEXT, uploadInspection } from '../support/reportFixtures';
import { readSheet } from '../support/spreadsheets';
import { createTestClock } from '../support/testClock';
import { createTestServer } from '../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-07T20:00:00Z') });
  return server.close;
});

const requestExport = (organisation, path) =>
  server.request('GET', path, { user: organisation.supervisor });

it('has local dates, numbers, codes as text, and a frozen heading', async () => {
  const organisation = await createTestOrganisation(server, { timeZone: 'America/Toronto' });
  const area = await organisation.createArea({
    siteId: organisation.site.id,
    name: '1-2',
    code: '007',
  });
  await uploadInspection(server, organisation, {
    area,
    ratings: [5, 3],
    submittedAt: '2026-11-01T06:05:30.900Z',
  });

  const { headers, bytes } = await requestExport(organisation, '/reports/export?format=xlsx');

  const { rows, displayedRows, xml } = readSheet(bytes);
  expect(headers.get('content-disposition')).toBe('attachment; filename=Inspections.xlsx');
  expect(rows).toMatchObject([
    { Submitted: expect.any(Date), Area: '1-2', 'Area code': '007', Score: 80 },
  ]);
  expect(displayedRows).toMatchObject([{ Submitted: '2026-11-01 01:05:30', Score: '80.0' }]);
  expect(xml).toMatch(/<pane ySplit="1"[^>]+state="frozen"/);
});

it('keeps any note as the text that was typed', async () => {
  const notes = [HOSTILE_TEXT, '-5', '1e3', 'Mop 🧹 𠮷', 'a_x0041_b', 'one\ntwo', 'a\uFFFFb'];
  const organisation = await createTestOrganisation(server, { itemCount: notes.length });
  const results = organisation.template.items.map(({ id }, index) => ({
    itemId: id,
    rating: 5,
    note: notes[index],
  }));
  await uploadInspection(server, organisation, { results });

  const { bytes } = await requestExport(
    organisation,
    '/reports/export?format=xlsx&granularity=item',
  );

  const { rows, xml } = readSheet(bytes);
  expect(rows.map((row) => row.Note)).toEqual(notes);
  expect(xml).not.toMatch(/<f>|\uFFFF/);
});

it('exports work orders with real dates and numbers', async () => {
  const organisation = await createTestOrganisation(server, { timeZone: 'America/Toronto' });
  const body = organisation.createWorkOrderBody({ title: '007' });
  await server.request('PUT', `/workorders/${randomUUID()}`, {
    user: organisation.inspector,
    body,
  });

  const { bytes } = await requestExport(organisation, '/workorders/export?format=xlsx');

  expect(readSheet(bytes).rows).toMatchObject([
    { Number: 1, Title: '007', Due: new Date('2027-01-08T15:00:00Z') },
  ]);
});

it('refuses more rows than a sheet holds, before it sends any', async () => {
  const organisation = await createTestOrganisation(server, { itemCount: 500 });
  const { id } = await uploadInspection(server, organisation, { ratings: [5] });
  await server.db.execute(sql`
    insert into inspections
    select copied.* from inspections, generate_series(1, 2097) as ordinal,
      jsonb_populate_record(inspections, jsonb_build_object('id', md5(ordinal::text)::uuid)) as copied
    where inspections.id = ${id}`);

  const refusal = await requestExport(organisation, '/reports/export?format=xlsx&granularity=item');
  const { bytes } = await requestExport(organisation, '/reports/export?format=xlsx');

  expect([refusal.status, refusal.body.error.code]).toEqual([422, 'too_many_rows']);
  expect(readSheet(bytes).rows).toHaveLength(2098);
});

const createStream = (rowBatches) =>
  createXlsxStream({ name: 'Test', columns: [{ header: 'Text', kind: 'text' }], rowBatches });

it('cuts a cell at the length that Excel accepts', async () => {
  const stream = await createStream([[['a'.repeat(40_000)]]]);
  const { rows } = readSheet(Buffer.concat(await stream.toArray()));
  expect(rows).toEqual([{ Text: `${'a'.repeat(32_766)}…` }]);
});

it('reads only the rows that its reader has asked for', async () => {
  let batchCount = 0;
  async function* generateBatches() {
    while (batchCount++ < 1000) yield times(500, () => [randomUUID()]);
  }
  await (await createStream(generateBatches())).take(5).toArray();
  expect(batchCount).toBeLessThan(50);
});

it('fails the stream when a batch fails', async () => {
  async function* generateBatches() {
    yield [['a']];
    throw new Error('Connection terminated');
  }
  await expect((await createStream(generateBatches())).toArray()).rejects.toThrow();
});
