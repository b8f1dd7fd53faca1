import { expect, it } from 'vitest';
import { planImport } from '../../../../../test/support/importPlans';

const LABELS = ['Floors', 'Walls', 'Doors', 'Bins', 'Mats'];
const UNNUMBERED_LABELS = [
  '2 fire exits are clear',
  '1.5 m clearance at the panel',
  'E. coli swab taken',
];
const listItems = (lines) =>
  planImport('templates', lines.join('\n')).templates[0].body.items.map(({ section, label }) =>
    section ? `${section}/${label}` : label,
  );
const numberLabels = (markers) =>
  markers.split(' ').map((marker, index) => `${marker} ${LABELS[index]}`);

it.each([
  '1. 2. 3. 4. 5.',
  '1 2 3 4 5',
  '1.1 1.2 1.3 2.1 2.2',
  'a. b. c. d. e.',
  'I. II. III. IV. V.',
])('keeps unnumbered labels whole after the numbering %s', (markers) => {
  expect(listItems([...numberLabels(markers), ...UNNUMBERED_LABELS])).toEqual([
    ...LABELS,
    ...UNNUMBERED_LABELS,
  ]);
});

it.each([
  [UNNUMBERED_LABELS],
  [['2 exits are clear', '3 bins are empty', '4 lamps work']],
  [['1 CO2 extinguisher', '24 Hour log', '6 LED lamps']],
])('keeps the labels %j whole, alone and in a numbered list', (labels) => {
  expect(listItems(labels)).toEqual(labels);
  expect(listItems([...numberLabels('1. 2. 3. 4. 5.'), ...labels])).toEqual([...LABELS, ...labels]);
});

it('does not read a measurement as a sublevel of the item above it', () => {
  expect(listItems(['1. Floors', '1.5 m clearance', '2. Walls', '3. Doors'])).toEqual([
    'Floors',
    '1.5 m clearance',
    'Walls',
    'Doors',
  ]);
});

it.each(['1.1 1.2', 'a. b.', '1 3 4 7', '12 13 14', '3.4 3.5 4.1', 'h. i. j.'])(
  'removes the numbering %s',
  (markers) => {
    const lines = numberLabels(markers);
    expect(listItems(lines)).toEqual(LABELS.slice(0, lines.length));
  },
);

it.each([
  [
    ['a. floors', 'b. walls', 'c. doors'],
    ['floors', 'walls', 'doors'],
  ],
  [
    ['1. Kitchen', '1.1 Sink', '2. Lobby', '2.1 Mat'],
    ['Kitchen/Sink', 'Lobby/Mat'],
  ],
  [
    ['1.0 Kitchen', '1.1 Sink', '2.0 Lobby', '2.1 Mat'],
    ['Kitchen/Sink', 'Lobby/Mat'],
  ],
  [
    ['4 Kitchen', '4.1 Sink', '4.2 Bins'],
    ['Kitchen/Sink', 'Kitchen/Bins'],
  ],
])('removes the numbering of the outline %j', (lines, expectedItems) => {
  expect(listItems(lines)).toEqual(expectedItems);
});
