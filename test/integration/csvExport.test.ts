import { once } from 'node:events';
import { get } from 'node:http';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../apps/server/src/logger';
import { loadDataset } from '../../bench/dataset';
import { createTestOrganisation } from '../support/factories';
import {
  createInspectionWithText,
  HOSTILE_TEXT,
  uploadInspection,
} from '../support/reportFixtures';
import { createTestClock } from '../support/testClock';
import { createTestServer, type TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-07T20:00:00Z') });
  return server.close;
});

async function downloadCsv(organisation, query = '') {
  const reply = await server.request('GET', `/reports/export?${query}`, {
    user: organisation.supervisor,
  });
  const { data, errors } = Papa.parse(reply.bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  });
  expect([reply.status, errors]).toEqual([200, []]);
  return { ...reply, rows: data };
}

describe('GET /reports/export', () => {
  it("writes a row for each inspection, with times in the organisation's zone", async () => {
    const organisation = await createTestOrganisation(server, {
      timeZone: 'America/Toronto',
      itemCount: 3,
    });
    const times = { startedAt: '2026-11-01T05:50:00Z', submittedAt: '2026-11-01T06:05:30.900Z' };
    const { id } = await uploadInspection(server, organisation, { ratings: [5, 3], ...times });
    await uploadInspection(server, organisation);

    const { headers, rows } = await downloadCsv(organisation, 'from=2026-11-01&to=2026-11-30');

    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="Inspections from 2026-11-01 to 2026-11-30.csv"',
    );
    expect(rows).toEqual([
      {
        Submitted: '2026-11-01 01:05:30',
        Site: 'Test site',
        Area: 'Test area',
        'Area code': '',
        Template: 'Test template',
        Inspector: 'Test inspector',
        Score: '80.0',
        Result: 'Pass',
        'Pass mark': '80',
        Items: '3',
        'Items rated': '2',
        'Items failing': '1',
        Started: '2026-11-01 01:50:00',
        'Time zone': 'America/Toronto',
        'Template version': '1',
        'Inspection ID': id,
        'Critical failures': '0',
        Partial: 'Yes',
        'Area group': '',
        'Area type': '',
      },
    ]);
  });

  it('writes a row for each item with granularity=item', async () => {
    const organisation = await createTestOrganisation(server, { itemCount: 4 });
    await uploadInspection(server, organisation, { ratings: [5, 0, null] });

    const { rows } = await downloadCsv(organisation, 'granularity=item');

    expect(rows.map((row) => [row.Score, row.Item, row.Rating, row['Item result']])).toEqual([
      ['50.0', 'Item 1', '5', 'OK'],
      ['50.0', 'Item 2', '0', 'Failing'],
      ['50.0', 'Item 3', '', 'N/A'],
      ['50.0', 'Item 4', '', 'Not rated'],
    ]);
  });

  it('writes a byte order mark and the header row when nothing matches', async () => {
    const { bytes } = await downloadCsv(await createTestOrganisation(server));
    expect(bytes.toString()).toMatch(/^\uFEFFSubmitted,[^\n]+,Area type\r\n$/);
  });

  it.each([HOSTILE_TEXT, '+1', '-1', '@A1', '＝1'])(
    'keeps names and notes that start with %s as text',
    async (text) => {
      const { organisation, texts } = await createInspectionWithText(server, text);

      const { rows } = await downloadCsv(organisation, 'granularity=item');

      const expectedCells = texts
        .filter((value) => value !== organisation.name)
        .map((value) => `'${value}`);
      expect(Object.values(rows[0])).toEqual(expect.arrayContaining(expectedCells));
    },
  );

  async function exportNotes(notes: string[]) {
    const organisation = await createTestOrganisation(server, { itemCount: notes.length });
    const area = await organisation.createArea({ siteId: organisation.site.id, name: 'a;=1+1' });
    const results = organisation.template.items.map(({ id }, index) => ({
      itemId: id,
      rating: 5,
      note: notes[index],
    }));
    await uploadInspection(server, organisation, { areaId: area.id, results });
    return downloadCsv(organisation, 'granularity=item');
  }

  it.each([',', ';', '\t'])('has no formula cell when it is split on %j', async (delimiter) => {
    const separators = [';', '\t', '\n', '\r', '\r\n', '; ', ';"', '";', ';;', '\n\t', '\nb,'];
    const notes = separators.flatMap((separator) =>
      [...'=+-@＝'].map((sign) => `a${separator}${sign}1+1${separator}${sign}2+2`),
    );
    const { bytes, rows } = await exportNotes(notes);

    // A spreadsheet that has not seen a cell's opening quote ends the row at each line break.
    const cells = [bytes.toString(), ...bytes.toString().split(/[\r\n]/)].flatMap((text) =>
      Papa.parse(text, { delimiter }).data.flat(),
    );
    expect(cells.filter((cell) => /^[\s"]*[=+\-@＝]/.test(cell))).toEqual([]);
    expect(rows.map((row) => row.Note.replaceAll("'", ''))).toEqual(notes);
  });

  it('leaves text unchanged where no split makes a formula', async () => {
    const notes = ['mop; bucket', 'mop\tbucket\nsoap', 'cold, -5 °C', 'a-b; c=d; e@example.org'];
    expect((await exportNotes(notes)).rows.map((row) => row.Note)).toEqual(notes);
  });
});

describe('an export of several batches', () => {
  const INSPECTION_COUNT = 6000;
  let organisation;
  beforeAll(async () => {
    organisation = await createTestOrganisation(server);
    await loadDataset(server.db, organisation.id, { inspectionCount: INSPECTION_COUNT, seed: 1 });
  });

  it('has each inspection once, newest first', async () => {
    const { rows } = await downloadCsv(organisation);

    const times = rows.map((row) => row.Submitted);
    expect(rows).toHaveLength(INSPECTION_COUNT);
    expect(new Set(rows.map((row) => row['Inspection ID'])).size).toBe(INSPECTION_COUNT);
    expect(times).toEqual(times.toSorted().reverse());
  });

  describe.each(['identity', 'gzip'])('with the %s encoding', (encoding) => {
    /** Starts a download that reads nothing, and returns it with the stream that the route sent. */
    async function startDownload() {
      let source;
      const observedServer = await createTestServer({
        database: server.database,
        clock: server.clock,
        logger: createLogger('fatal'),
        configureApp: (app) =>
          app.addHook('onSend', async (_request, _reply, payload) => {
            source = payload;
          }),
      });
      onTestFinished(observedServer.close);
      const headers = {
        authorization: `Bearer ${organisation.admin.accessToken}`,
        'accept-encoding': encoding,
      };
      const [response] = await once(
        get(`${observedServer.url}/reports/export?granularity=item`, { headers }),
        'response',
      );
      return { response, source };
    }

    it('releases its connection between batches, and stops when the client aborts', async () => {
      const pool = server.db.$client;
      const { response, source } = await startDownload();
      await once(pool, 'release');

      response.destroy();

      await waitUntil(() => source.destroyed && pool.idleCount === pool.totalCount);
      expect(source.readableEnded).toBe(false);
    });

    it('fails the download when the database fails part-way', async () => {
      const { response } = await startDownload();
      const query = vi
        .spyOn(server.db.$client, 'query')
        .mockRejectedValue(new Error('Connection terminated'));
      onTestFinished(() => query.mockRestore());

      await expect(response.toArray()).rejects.toThrow('aborted');
    });
  });
});
