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

it.each([
  [['Basement', 'Lower ground', 'Ground floor', 'First floor', 'Third floor', 'Fourth floor']],
  [['GROUND', '1st floor', 'Second floor', 'Floor 3', 'Grounds', 'Roof', null]],
  [
    [
      'Sótano',
      'Planta baja',
      'Primera planta',
      'Tercer piso',
      'Cuarta planta',
      'Azotea',
      'Cuarto frío',
    ],
  ],
])('orders the floors %j from the lowest up', (groupNames) => {
  const areas = groupNames.map((groupName) => ({ groupName, code: null, name: 'Hall' })).reverse();

  expect(groupAreas(areas).map(({ groupName }) => groupName)).toEqual(groupNames);
});
