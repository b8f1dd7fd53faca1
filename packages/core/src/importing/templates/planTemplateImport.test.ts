import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { describe, expect, it } from 'vitest';
import { planImport } from '../../../../../test/support/importPlans';
import { createI18n, LANGUAGES, templateBodySchema } from '../..';
import { loadConsoleCatalogue } from '../../messages/console';
import { parseFile, writeWorkbook } from '../files';
import { buildTemplateRows } from './templateRows';

const planTemplate = (source, setup = {}) => planImport('templates', source, setup).templates[0];
const listItems = (text, setup = {}) =>
  planTemplate(text, setup).body.items.map(({ section, label }) =>
    section ? `${section}/${label}` : label,
  );

it.each([
  'Floors\nBins emptied',
  '\r\n  Floors  \r\n\r\nBins   emptied\t\r\n',
  '• Floors\n•Bins emptied',
  '- Floors\n* Bins emptied\n-',
  '1. Floors\n2) Bins emptied',
  '1.1\tFloors\nb.\tBins emptied',
  '- [ ] Floors\n☐ Bins emptied',
  '(a) Floors\n\uF0B7\tBins emptied',
  'Task\nFloors\n"Bins\nemptied"\nTotal',
  'Item,Description,OK\n1,Floors,\nItem,Description,OK\n2,Bins emptied,',
  '| Task | Done |\n| --- | :-: |\n| Floors | |\n| Bins emptied | |',
])('reads the labels of %j', (text) => {
  expect(listItems(text)).toEqual(['Floors', 'Bins emptied']);
});

it('keeps labels whole that have commas, leading numbers or capitals', () => {
  const labels = [
    'Floors, walls',
    '2 exits are clear',
    'HVAC',
    '1.5 m clearance',
    '-18 °C in the freezer',
    'E. coli swab, taken',
    'Total dissolved solids',
  ];
  expect(listItems(labels.join('\n'))).toEqual(labels);
});

it.each([
  ['a section column', 'area,task,daily\nKitchen,Sink,no\nKitchen,Bins,no\nLobby,Mat,yes'],
  ['a section column with blank cells', 'Sección;Punto\nKitchen;Sink\n;Bins\nLobby;Mat'],
  ['sections on rows of their own', 'Section,Item\nKitchen,\n,Sink\n,Bins\nLobby,\n,Mat'],
  [
    'Markdown',
    '# Daily\nFor the day shift.\n\n## Kitchen\n- [x] Sink\n- [ ] Bins\n## Lobby\n- Mat',
  ],
  ['colons', 'Kitchen:\nSink\nBins\nLobby:\nMat'],
  ['outline numbers', '1 Kitchen\n1.1 Sink\n1.2 Bins\n2 Lobby\n2.1 Mat'],
  ['bullets below plain lines', 'Kitchen\n• Sink\n• Bins\nLobby\n• Mat'],
  ['rows without a weight', 'Item,Weight\nKitchen,\nSink,2\nBins,1\nLobby,\nMat,1'],
  ['indented cells', 'Kitchen\n\tSink\n\tBins\nLobby\n\tMat'],
])('makes sections from %s', (_, text) => {
  expect(listItems(text)).toEqual(['Kitchen/Sink', 'Kitchen/Bins', 'Lobby/Mat']);
});

it('reads a printed form with a title block, repeated headers and two sections of one name', () => {
  const header = 'NO,,G,P,COMMENTS :';
  const lines = [
    'SAFETY CHECKLIST,,,,',
    'LOCATION,:,,DATE:,',
    'NO,NAME,,SIGNATURE,',
    '1,,,,',
    header,
    '1,OFFICE,,,',
    ',Desks,,,',
    ',Lights,,,',
    header,
    '2,OFFICE,,,',
    ',Permits,,,',
    'REMARKS :,,,,',
  ];
  expect(listItems(lines.join('\n'))).toEqual([
    'OFFICE/Desks',
    'OFFICE/Lights',
    'OFFICE (2)/Permits',
  ]);
  const { rows } = planImport('templates', lines.join('\n'));
  expect(rows).toHaveLength(lines.length - 1);
  expect(rows.filter(({ outcome }) => outcome === 'problem')).toEqual([]);
});

it('lets the admin make any row a section or an item', () => {
  const headingByRow = new Map([
    [1, false],
    [3, true],
  ]);
  expect(listItems('FIRE DOORS\nExits\nLobby\nMat', { headingByRow })).toEqual([
    'FIRE DOORS',
    'Exits',
    'Lobby/Mat',
  ]);
});

it('reads guidance, scale, weight and the critical flag, and names a bad value', () => {
  const plan = planImport(
    'templates',
    'Item;Notes;Scale;Weight;Critical (Y/N)\nSink;No scale;0-3;1,5;Sí\nExit;;Pass / Fail / N/A;;\nMat;;0-10;;\nBin;;;heavy;\nTap;;;;maybe',
  );
  expect(plan.templates[0].body.items).toMatchObject([
    { guidance: 'No scale', maxRating: 3, weight: 1.5, isCritical: true },
    { maxRating: 1, ratingLabels: ['Fail', 'Pass'], weight: 1, isCritical: false },
  ]);
  expect(plan.rows.slice(2)).toMatchObject(
    ['scale', 'weight', 'critical'].map((noteField) => ({ outcome: 'problem', noteField })),
  );
});

it('refuses a template over the item limit until a section is left out', () => {
  const text = [
    'Section,Item',
    ...times(501, (index) => `${index < 300 ? 'Ward' : 'Lab'},Check ${index}`),
  ].join('\n');
  const { problem, sections } = planTemplate(text);
  expect(problem.params).toEqual({ itemCount: 501, maxCount: 500 });
  const template = planTemplate(text, {
    inclusionByRow: new Map(sections[1].rows.map((row) => [row, false])),
  });
  expect(template.problem).toBeUndefined();
  expect(template.sections).toMatchObject([
    { itemCount: 300, isIncluded: true },
    { itemCount: 201, isIncluded: false },
  ]);
});

it('updates a stored template, keeping its ids, its other items and what a blank cell omits', () => {
  const stored = {
    id: 'daily',
    ...planTemplate('Section,Item,Weight\nKitchen,Sink,2\nLobby,Mat,3').body,
  };
  const { id, body, unlistedItemCount } = planTemplate(
    'Section,Item,Weight,Critical\nKitchen,Sink,,x\nKitchen,Bins,,',
    { templates: [stored] },
  );
  expect([id, unlistedItemCount]).toEqual(['daily', 1]);
  expect(body.items).toMatchObject([
    { id: stored.items[0].id, weight: 2, isCritical: true },
    { label: 'Bins' },
    { id: stored.items[1].id, order: 2 },
  ]);
});

describe.each(LANGUAGES)('an export in %s', (language) => {
  const items = [
    {
      label: '1. Floors',
      section: 'KITCHEN:',
      maxRating: 2,
      ratingLabels: ['No', 'So-so', 'Yes, all'],
      minPassingRating: 0,
      weight: 1.125,
      isCritical: true,
      guidance: 'Look  under\n\nthe "mats"',
      failureReasons: ['Wet; slippery', 'None'],
      photoRequirement: 'on_failure',
    },
    { label: 'Total', maxRating: 1, guidance: '-', isRequired: true },
    { label: '=1+1', section: 'n/a', type: 'number', unit: '°C', minValue: -18.5, maxValue: 0 },
    { label: '## Item', type: 'choice', options: ['007', 'A / B'], allowsMultiple: true },
    { label: 'Item', type: 'choice', options: ['None'] },
    { label: 'Item', type: 'text', photoRequirement: 'always' },
    { label: 'SIGNED:', type: 'signature' },
  ].map((item, order) => ({ ...item, order, id: randomUUID() }));
  const template = templateBodySchema.parse({
    name: 'Café',
    passThreshold: 72.5,
    isInternal: true,
    areaTypes: ['Bar, pub', 'WC'],
    items,
  });

  it('imports as the same template, and changes nothing in the original', async () => {
    const rows = buildTemplateRows(createI18n(await loadConsoleCatalogue(language)), template);
    const [sheet] = parseFile('templates', new Uint8Array(writeWorkbook(rows))).sheets;
    const expectedItems = template.items.map((item) => ({ ...item, id: expect.any(String) }));
    expect(planTemplate(sheet).body).toEqual({ ...template, items: expectedItems });
    expect(planTemplate(sheet, { templates: [template] }).isChanged).toBe(false);
  });
});
