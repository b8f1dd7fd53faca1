import { expect, it } from 'vitest';
import { groupAreas } from './walkingOrder';

it('orders by group, then code, then name, with numbers in order and missing values last', () => {
  const areas = [
    [null, 'A1', 'Yard'],
    ['Floor 10', null, 'Roof'],
    ['floor 2', null, 'Atrium'],
    ['Floor 2', 'R10', 'Bath'],
    ['Floor 2', 'R9', 'Store'],
    ['Floor 2 east', 'R1', 'Ward'],
  ].map(([groupName, code, name]) => ({ groupName, code, name }));

  expect(
    groupAreas(areas).map(({ groupName, areas }) => [groupName, ...areas.map(({ name }) => name)]),
  ).toEqual([
    ['Floor 2', 'Store', 'Bath', 'Atrium'],
    ['Floor 2 east', 'Ward'],
    ['Floor 10', 'Roof'],
    [null, 'Yard'],
  ]);
});
