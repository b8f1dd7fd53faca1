import { describe, expect, it } from 'vitest';
import { planImport } from '../../../../../test/support/importPlans';

const SITE = {
  id: 'hall',
  name: 'Hall',
  clientName: 'Acme',
  recipientEmails: ['ana@example.org'],
  archived: false,
};
const createArea = (id, name, groupName, code = null) => ({
  id,
  siteId: SITE.id,
  name,
  groupName,
  code,
  typeName: null,
  archived: false,
});
const SETUP = {
  sites: [SITE],
  areas: [
    createArea('wc1', 'WC', '1'),
    createArea('wc2', 'WC', '2'),
    createArea('gym', 'Gym', null, 'G'),
  ],
};

it('matches an area with no code by its group and name', () => {
  const plan = planImport('areas', 'Piso;Área;Tipo\n2;wc;Baño\n3;WC;Baño\n1;Gym;', SETUP);
  expect(plan.lines).toEqual(['updated: WC', 'created: WC', 'updated: Gym (G)']);
  expect(plan.areas).toMatchObject([
    { id: 'wc2', typeName: 'Baño' },
    { groupName: '3' },
    { id: 'gym', groupName: '1' },
  ]);
});

it('does not guess which of several areas a row changes', () => {
  expect(planImport('areas', 'Area,Type\nWC,', SETUP).lines).toEqual(['unchanged: WC']);
  expect(planImport('areas', 'Area,Type\nWC,Washroom', SETUP).lines).toEqual([
    expect.stringMatching(/^problem.*More than one area/),
  ]);
});

it("collects a site's recipients from its rows, and shows the change", () => {
  const plan = planImport(
    'areas',
    'Area,Client,Recipients\nGym,ACME,Ben <Ben@example.org>\nPool,,cat@example.org\nSpa,Other,',
    SETUP,
  );
  expect(plan.sites).toEqual([
    { id: 'hall', name: 'Hall', recipientEmails: ['ben@example.org', 'cat@example.org'] },
  ]);
  expect(plan.rows).toMatchObject([
    {
      outcome: 'updated',
      changes: [{ from: 'ana@example.org', to: 'ben@example.org, cat@example.org' }],
    },
    { outcome: 'created' },
    { outcome: 'problem', note: { code: 'common.importing.differentClient' } },
  ]);
});

describe('a skipped row', () => {
  const HEADER = 'Site,Area,Code,Recipients';
  const planRows = (row, inclusionByRow = new Map()) =>
    planImport('areas', `${HEADER}\nHall,Gym,G,ben@example.org\n${row}`, {
      ...SETUP,
      inclusionByRow,
    });
  const EXTENDED_SITES = [{ recipientEmails: ['ana@example.org', 'ben@example.org'] }];

  it.each([
    ['Hall,Bar,,ben@', 'invalidEmail'],
    ['Hall,Bar,,ana@example.org; bad@', 'invalidEmail'],
    ['Hall,Bar,G,ana@example.org', 'repeatedCode'],
    ['Hall,,,ana@example.org', 'empty'],
    [',Bar,,ana@example.org', 'empty'],
    ['Hall,Bar,,#REF!', 'formulaError'],
  ])('removes no recipient: %s', (row, code) => {
    const plan = planRows(row);
    expect(plan.rows[1]).toMatchObject({
      outcome: 'problem',
      note: { code: `common.importing.${code}` },
    });
    expect(plan.sites).toMatchObject(EXTENDED_SITES);
  });

  it('removes no recipient where the admin left it out', () => {
    const plan = planRows('Hall,Bar,,ana@example.org', new Map([[3, false]]));
    expect(plan.sites).toMatchObject(EXTENDED_SITES);
  });

  it.each(['Depot,,,ana@example.org', 'Hall,,1,', HEADER])(
    "does not stop a replacement where it has none of the site's recipients: %s",
    (row) => {
      expect(planRows(row).sites).toMatchObject([{ recipientEmails: ['ben@example.org'] }]);
    },
  );
});

it('lets the admin include a total and leave out any other row', () => {
  const text = 'Site,Area,Code\nDepot,Yard,1\nDepot,Gate,1\nTotal,12,';
  expect(planImport('areas', text).rows.map(({ outcome }) => outcome)).toEqual([
    'created',
    'problem',
    'excluded',
  ]);
  const inclusionByRow = new Map([
    [2, false],
    [4, true],
  ]);
  expect(planImport('areas', text, { inclusionByRow }).lines).toEqual([
    'excluded: Depot · Yard · 1: Your choice',
    'created: Gate (1)',
    'created: 12',
  ]);
});

it.each(['n/a.', 'Not applicable', 'unknown', 'No code'])('reads %j as no code', (code) => {
  const plan = planImport('areas', `Area,Code\nOffice,${code}\nStore,${code}`);
  expect(plan.lines).toEqual(['created: Office', 'created: Store']);
});

it('takes the codes from Room number where the Code column is empty', () => {
  const plan = planImport('areas', 'Area,Code,Room number\nOffice,,101\nOffice,,102');
  expect(plan.lines).toEqual(['created: Office (101)', 'created: Office (102)']);
});

it.each([
  ['Room number,Area\n101,24\n102,12', true],
  ['Area,Code\n101,B-101\n102,', false],
])('sets hasNumericNames for %j to %s', (text, expected) => {
  expect(planImport('areas', text).hasNumericNames).toBe(expected);
});

it('imports no row of a second table whose columns differ', () => {
  const plan = planImport('areas', 'Site,Area\nDepot,Yard\n\nArea,Site\nGym,School');
  expect(plan.rows.map(({ outcome }) => outcome)).toEqual(['created', 'problem', 'problem']);
});
