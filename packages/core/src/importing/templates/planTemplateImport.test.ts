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
  '✅ Floors\n☑️ Bins emptied',
  '•\tFloors\no\tBins emptied',
  '( ) Floors\n___ Bins emptied',
  'Floors ☐ Yes ☐ No ☐ N/A\nBins emptied Yes [ ] No [ ]',
  'Floors ☐\nBins emptied ______',
  '- **Floors**\n- [Bins](bins.md) `emptied`',
  'Task\nFloors\n"Bins\nemptied"\nTotal',
  'Item,Description,OK\n1,Floors,\nItem,Description,OK\n2,Bins emptied,',
  '| Task | Done |\n| --- | :-: |\n| Floors | |\n| Bins emptied | |',
])('reads the labels of %j', (text) => {
  expect(listItems(text)).toEqual(['Floors', 'Bins emptied']);
});

it.each([
  ['1 - ', '2 - ', '3 - '],
  ['1.', '2.', '3.'],
  ['1: ', '2: ', '3: '],
  ['Q1. ', 'Q2. ', 'Q3. '],
  ['a. ', 'b. ', 'c. '],
  ['i. ', 'ii. ', 'iii. '],
])('removes the numbering %j from a numbered list', (...markers) => {
  const labels = ['Sink', 'E. coli swab', 'Mat'];
  const lines = labels.map((label, index) => markers[index] + label);
  expect(listItems(lines.join('\n'))).toEqual(labels);
});

it.each([
  ['Critical', ['', 'Yes', 'Yes', '', 'x']],
  ['Weight', ['', '3', '', '', '2']],
  ['Comments', ['', 'Ask Ana', '', '', 'Worn']],
])('makes no section of an item whose %s cell is blank', (heading, cells) => {
  const labels = ['Sink', 'Extinguisher', 'Exit', 'Mat', 'Rail'];
  const lines = labels.map((label, index) => `${label},${cells[index]}`);
  expect(listItems([`Item,${heading}`, ...lines].join('\n'))).toEqual(labels);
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
  ['loose Markdown', '##Kitchen\n- Sink\n- Bins\n## **Lobby** ##\n- Mat'],
  ['letters above numbers', 'A. Kitchen\n1. Sink\n2. Bins\nB. Lobby\n1. Mat'],
  ['rows without a critical flag', 'Item,Critical\nKitchen,\nSink,Yes\nBins,No\nLobby,\nMat,No'],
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

it.each([
  ['Cleaned / Not cleaned', ['Not cleaned', 'Cleaned'], 1],
  ['Unsatisfactory or Satisfactory', ['Unsatisfactory', 'Satisfactory'], 1],
  ['Pass/Fail/Not applicable', ['Fail', 'Pass'], 1],
  ['Cumple / No cumple / No aplica', ['No cumple', 'Cumple'], 1],
  ['OK / Defective', ['Defective', 'OK'], 1],
  ['Yes / No / Partly', ['No', 'Partly', 'Yes'], 2],
  ['OK / Good / Excellent', ['OK', 'Good', 'Excellent'], 1],
  ['Excellent, Good, Fair, Poor', ['Poor', 'Fair', 'Good', 'Excellent'], 2],
  ['1, 2, 3', null, null],
])('reads the scale %j from worst to best', (scale, ratingLabels, minPassingRating) => {
  expect(planTemplate(`Item\tScale\nSink\t${scale}`).body.items).toMatchObject([
    { maxRating: ratingLabels ? ratingLabels.length - 1 : 3, ratingLabels, minPassingRating },
  ]);
});

it.each(['No issues / Minor / Major', 'G / F / P', 'Good', '5, 4, 3, 2, 1'])(
  'does not guess the best rating of the scale %j',
  (scale) => {
    expect(planImport('templates', `Item\tScale\nSink\t${scale}`).rows).toMatchObject([
      { outcome: 'problem', noteField: 'scale' },
    ]);
  },
);

it('keeps where a stored item fails while its scale is the same', () => {
  const text = 'Item,Scale\nSink,Good / Fair / Poor\nMat,0-5';
  const { body } = planTemplate(text);
  const stored = { ...body, items: body.items.map((item) => ({ ...item, minPassingRating: 1 })) };
  expect(planTemplate(text, { templates: [stored] }).isChanged).toBe(false);
});

it('says that a critical number cannot fail without limits', () => {
  expect(planImport('templates', 'Item,Scale,Critical\nFridge,Temperature,Yes').lines).toEqual([
    expect.stringContaining('created: Fridge: No reading fails it'),
  ]);
});

it('takes the task beside an item as its guidance', () => {
  expect(planTemplate('Area,Item,Task\nKitchen,Sink,Descale it').body.items).toMatchObject([
    { section: 'Kitchen', label: 'Sink', guidance: 'Descale it' },
  ]);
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
    { label: 'Lead', type: 'number', maxValue: 5e-7 },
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
