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
    'Rooms, 2027\r\n\r\nCODE\tSize\t area \tSITE\r\n001\t1\ttoilet\toffice \r\n\t0\t YARD\tdepot';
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
      code: 'common.importing.repeatedCode',
      params: { code: '7', name: 'Yard', row: 2 },
    },
    {
      row: 5,
      message: 'Site is empty',
      code: 'common.importing.empty',
      params: { column: 'Site' },
    },
    {
      row: 6,
      message: 'More than one site is named Clinic. Rename one of them first',
      code: 'common.importing.ambiguousSite',
      params: { name: 'Clinic' },
    },
  ]);
  expect(await listStoredRows()).toEqual([]);
});

const importText = (...lines) => importRows([], { text: lines.join('\n') });

it('refuses a renumbered list, and names both areas of each code', async () => {
  const rows = ['Hall,Kitchen,A2', 'Hall,Lobby,A1', 'Hall,Store,A3'];
  await importRows(rows);
  const reply = await importRows([
    'Hall,Lobby,A1',
    'Hall,Gym,A2',
    'Hall,Kitchen,A3',
    'Hall,Store,A4',
  ]);
  expectError(reply, 422, 'invalid_rows');
  expect(reply.body.error.details.map(({ row, message }) => `${row} ${message}`)).toEqual([
    '3 A2 is Kitchen here and Gym in the list. Correct one of them',
    '4 A3 is Store here and Kitchen in the list. Correct one of them',
    '5 Store is A3 here, and the list gives that code to another area',
  ]);
  expect(await listStoredRows()).toEqual(rows);
});

it.each([
  [
    'n/a as no code',
    ['Site,Area,Code', 'Hall,Office,n/a', 'Hall,Store,N/A'],
    ['Hall,Office,', 'Hall,Store,'],
  ],
  [
    'the names, where Area is a size',
    ['Site,Area name,Code,Area', 'Hall,Office,1,24.5', 'Hall,Store,2,12'],
    ['Hall,Office,1', 'Hall,Store,2'],
  ],
  [
    'Building and Room, where Area is a size',
    ['Building,Area,Room', 'Hall,24.5,Office'],
    ['Hall,Office,'],
  ],
  [
    'a site whose name starts with Total',
    ['Site,Area', 'Total Building,201', 'Total Building,202'],
    ['Total Building,201,', 'Total Building,202,'],
  ],
  [
    'Room number as the code',
    ['Site,Area,Room number', 'Hall,Office,101', 'Hall,Office,102'],
    ['Hall,Office,101', 'Hall,Office,102'],
  ],
])('reads %s', async (_, lines, expectedRows) => {
  expect((await importText(...lines)).body).toMatchObject({ warnings: [], excludedCount: 0 });
  expect(await listStoredRows()).toEqual(expectedRows);
});

it('reports the rows that it leaves out, and warns of names that look like sizes', async () => {
  const reply = await importText(
    'Rooms in 2027',
    'Site,Area',
    'Hall,24.5',
    'Hall,12',
    'Total,36.5',
  );
  expect(reply.body).toMatchObject({
    excludedCount: 2,
    excludedRows: [
      { row: 1, message: 'Above the headings' },
      { row: 5, message: 'A total' },
    ],
    warnings: [{ code: 'common.importing.numericNames' }],
  });
});

it("warns where a renamed site's old list would create it again", async () => {
  await importRows(ROWS);
  const site = (await getBootstrap()).sites.find(({ name }) => name === 'Office');
  await requestAsAdmin('PUT', `/admin/sites/${site.id}`, { ...site, name: 'Head office' });
  expect((await importRows(ROWS, { dryRun: true })).body.warnings).toMatchObject([
    { code: 'common.importing.similarSite', params: { name: 'Office', storedName: 'Head office' } },
  ]);
});

it('reads Floor, Type and Client but no recipients, and keeps what a blank cell omits', async () => {
  const header = 'Site,Client,Floor,Area,Type,Recipients';
  await importText(
    header,
    'Hall,Acme Ltd,1,WC,Washroom,ana@example.org',
    'Hall,,2,WC,washroom,',
    'Depot,ACME  LTD,,Yard,,',
  );
  const reply = await importText(
    header,
    'Hall,,1,WC,,',
    'Hall,,2,WC,Staff,',
    'Depot,,Ground,Yard,,',
  );
  expect(reply.body).toMatchObject(createCounts(0, 0, 2, 1));

  const { sites, areas } = await getBootstrap();
  expect(sites).toMatchObject(Array(2).fill({ clientName: 'Acme Ltd', recipientEmails: [] }));
  expect(
    areas.map(({ groupName, name, typeName }) => [groupName, name, typeName].join()).sort(),
  ).toEqual(['1,WC,Washroom', '2,WC,Staff', 'Ground,Yard,']);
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
