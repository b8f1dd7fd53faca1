import { expect, it } from 'vitest';
import { sortByName } from '../common';
import { getAreaLabel } from './areaLabels';

it('labels and orders areas of one name by their codes', () => {
  const areas = [
    { name: 'Bath store', code: 'A1' },
    { name: 'Bath', code: 'X201' },
    { name: 'Bath', code: 'X30' },
    { name: 'Bath', code: null },
    { name: '101', code: '101' },
  ];
  expect(sortByName(areas).map(getAreaLabel)).toEqual([
    '101',
    'Bath',
    'Bath (X30)',
    'Bath (X201)',
    'Bath store (A1)',
  ]);
});
