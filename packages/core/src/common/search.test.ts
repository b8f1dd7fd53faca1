import { expect, it } from 'vitest';
import { createSearch } from './search';

const NAMES = [
  "Porter's lodge",
  'Chef’s office',
  'WD-2',
  'WD 3',
  'WD4',
  'José Núñez',
  'Staff room',
  'Кухня',
];

it.each([
  ['porter’s', ["Porter's lodge"]],
  ['porters', ["Porter's lodge"]],
  ["chef's", ['Chef’s office']],
  ['wd2', ['WD-2']],
  ['wd 2', ['WD-2']],
  ['WD–3', ['WD 3']],
  ['wd-4', ['WD4']],
  [' nunez  JOSE ', ['José Núñez']],
  ['staff-room', ['Staff room']],
  ['кух', ['Кухня']],
  ['wd5', []],
  ['  ', NAMES],
])('finds the names that match %j', (query, expectedNames) => {
  expect(createSearch(NAMES, (name) => name)(query)).toEqual(expectedNames);
});

it('distinguishes numbers by the position of a typed separator', () => {
  const searchCodes = createSearch(['1.10', '11.0', '110'], (code) => code);
  expect(searchCodes('1-10')).toEqual(['1.10']);
  expect(searchCodes('110')).toEqual(['1.10', '11.0', '110']);
});

it('matches a number after another word at the start of a number only', () => {
  const searchRooms = createSearch(['Room 2', 'Room 12', 'Room 20', 'Room 002'], (name) => name);
  expect(searchRooms('room 2')).toEqual(['Room 2', 'Room 20', 'Room 002']);
  expect(searchRooms(' 2')).toHaveLength(4);
});
