import { expect, it } from 'vitest';
import { createOrganisationScope } from '../../apps/server/src/access/accessScope';
import { importAreas } from '../../apps/server/src/features/setup/importAreas';
import { expectError } from '../support/expectError';
import { createTestOrganisation } from '../support/factories';
import { registerSetupScenario } from '../support/setupScenario';

const { scenario, requestAsAdmin, getBootstrap } = registerSetupScenario();

const ROWS = ['Depot,Yard,', 'Office,Toilet,001', 'Office,Toilet,1', 'Office,Toilet,1.10'];

function importRows(rows: string[], options = {}) {
  const text = ['Site,Area,Code', ...rows].join('\n');
  return requestAsAdmin('POST', '/admin/imports/areas', { text, ...options });
}

async function listStoredRows() {
  const { sites, areas } = await getBootstrap();
  const getSiteName = (siteId) => sites.find((site) => site.id === siteId).name;
  return areas.map((area) => [getSiteName(area.siteId), area.name, area.code].join()).sort();
}

function createCounts(createdSiteCount, createdAreaCount, updatedAreaCount, unchangedCount) {
  return { createdSiteCount, createdAreaCount, updatedAreaCount, unchangedCount };
}

it('previews without storing, then stores what it previewed and adds it to the feed', async () => {
  const preview = await importRows(ROWS, { dryRun: true });
  const { cursor, sites } = await getBootstrap();
  expect(preview.body).toMatchObject(createCounts(2, 4, 0, 0));
  expect(sites).toEqual([]);

  expect((await importRows(ROWS)).body).toEqual(preview.body);
  expect(await listStoredRows()).toEqual(ROWS);
  const changes = (await requestAsAdmin('GET', `/sync/changes?since=${cursor}`)).body;
  expect([changes.sites.length, changes.areas.length]).toEqual([2, 4]);
});

it('adds nothing for the same rows in another form', async () => {
  await importRows(ROWS);
  const text =
    'Rooms, 2027\r\n\r\nCODE\tFloor\t area \tSITE\r\n001\t1\tWC\toffice \r\n\t0\t YARD\tdepot';
  expect((await importRows([], { text })).body).toMatchObject(createCounts(0, 0, 0, 2));
  expect(await listStoredRows()).toEqual(ROWS);
});

it('matches names that differ in the style of their apostrophes', async () => {
  await importRows(["St Mary's,Nurses’ station,"]);
  const reply = await importRows(["St Mary’s,Nurses' station,"]);
  expect(reply.body).toMatchObject(createCounts(0, 0, 0, 1));
});

it('creates a row once when it is repeated within a request or by concurrent requests', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => importRows([...ROWS, 'DEPOT,yard,'])));
  expect(replies.map((reply) => reply.body.unchangedCount).sort()).toEqual([1, 5, 5]);
  expect(replies.map((reply) => reply.body.repeatedCount)).toEqual([1, 1, 1]);
  expect(await listStoredRows()).toEqual(ROWS);
});

it('matches a list with codes to the same list without them, in both directions', async () => {
  const rowsWithoutCodes = ['Depot,Gate,', 'Depot,Yard,'];
  const rowsWithCodes = ['Depot,Gate,G1', 'Depot,Gate,G2', 'Depot,Yard,Y1'];
  await importRows(rowsWithoutCodes);
  expect((await importRows(rowsWithCodes)).body).toMatchObject(createCounts(0, 1, 2, 0));
  expect((await importRows(rowsWithoutCodes)).body).toMatchObject(createCounts(0, 0, 0, 2));
  expect(await listStoredRows()).toEqual(rowsWithCodes);
});

it('keeps an area without a code apart from a coded one of the same name', async () => {
  const rows = ['Depot,Gate,', 'Depot,Gate,G1'];
  await importRows(['Depot,Gate,']);
  expect((await importRows(rows.toReversed())).body).toMatchObject(createCounts(0, 1, 0, 1));
  expect(await listStoredRows()).toEqual(rows);
});

it("leaves archived records archived, and ignores another organisation's", async () => {
  const { org, server } = scenario;
  const other = await createTestOrganisation(server);
  const site = await org.createSite({ name: 'Depot', recipientEmails: ['ana@example.org'] });
  const area = await org.createArea({ siteId: site.id, name: 'Yard', archived: true });
  expect(
    (await importRows(['Depot,Yard', `${other.site.name},${other.area.name}`])).body,
  ).toMatchObject({
    ...createCounts(1, 1, 0, 1),
    previewRows: [
      { row: 3, outcome: 'created', archived: false },
      { row: 2, outcome: 'unchanged', archived: true },
    ],
  });
  const { sites, areas } = await getBootstrap();
  expect([...sites, ...areas]).toEqual(expect.arrayContaining([site, area]));
});

it('names every invalid row with its cause, and stores no row', async () => {
  await Promise.all([1, 2].map(() => scenario.org.createSite({ name: 'Clinic' })));
  const reply = await importRows(['Depot,Yard,7', 'Depot,Gate,7', '', ',Lobby', 'Clinic,Ward']);
  expectError(reply, 422, 'invalid_rows');
  expect(reply.body.error.details).toEqual([
    {
      row: 3,
      message: 'Code 7 is also used for Yard, in row 2',
      code: 'common.areaImport.repeatedCode',
      params: { code: '7', name: 'Yard', row: 2 },
    },
    { row: 5, message: 'Site is empty', code: 'common.areaImport.site.empty' },
    {
      row: 6,
      message: 'More than one site is named Clinic. Rename one of them first',
      code: 'common.areaImport.ambiguousSite',
      params: { name: 'Clinic' },
    },
  ]);
  expect(await listStoredRows()).toEqual([]);
});

it('stores names that look like code as text', async () => {
  const rows = ["__proto__,'); drop table areas; --,=1+1", 'constructor,NULL,{a\\b}'];
  await importRows(rows);
  expect(await listStoredRows()).toEqual(rows);
});

it('does not scan the sites for each area on a connection that has seen few sites', async () => {
  await scenario.server.db.transaction(async (transaction) => {
    function importSites(prefix, length) {
      const rows = Array.from({ length }, (_, index) => `${prefix} ${index},Yard`);
      const text = ['Site,Area', ...rows].join('\n');
      const context = { db: transaction, clock: scenario.server.clock };
      return importAreas(context, createOrganisationScope(scenario.org.id), {
        text,
        dryRun: false,
      });
    }
    await importSites('First', 10);
    await transaction.execute('analyze sites');
    await importSites('Second', 10);
    await importSites('Third', 2000);
    const { rows } = await transaction.execute(
      `select seq_tup_read from pg_stat_xact_user_tables where relname = 'sites'`,
    );
    expect(Number(rows[0].seq_tup_read)).toBeLessThan(20_000);
  });
});

it('imports 5,000 rows, and refuses 50,001 with the limit', async () => {
  const createRows = (length) =>
    Array.from({ length }, (_, index) => `Site ${index % 50},Room,${index}`);
  const refusal = await importRows(createRows(50_001));
  expectError(refusal, 413, 'payload_too_large');
  expect(refusal.body.error.message).toContain('50,000');
  expect((await importRows(createRows(5000))).body).toMatchObject(createCounts(50, 5000, 0, 0));
  expect((await getBootstrap()).areas).toHaveLength(5000);
});
