import { expect, test } from 'vitest';
import { addUninspectedAreas } from './reportOverview';

test('lists an archived area only when it was inspected', () => {
  const areas = [
    { id: 'uninspected', archived: false },
    { id: 'archived', archived: true },
    { id: 'inspected', archived: true },
  ];

  const rows = addUninspectedAreas({ areas: [{ areaId: 'inspected' }] }, areas).areas;

  expect(rows.map((row) => row.areaId)).toEqual(['inspected', 'uninspected']);
});

test('groups areas in walking order, with a floor that was not inspected', () => {
  const areas = [
    { id: 'yard', name: 'Yard', groupName: null },
    { id: 'store', name: 'Store', groupName: 'Floor 10' },
    { id: 'bath', name: 'Bath', code: '202', groupName: 'floor 2' },
    { id: 'hall', name: 'Hall', code: '201', groupName: 'Floor 2' },
  ];
  const site = {
    areas: [{ areaId: 'bath', name: 'Bath' }],
    groups: [{ groupName: 'floor 2', areaIds: ['bath'], averageScore: 70 }],
  };

  expect(addUninspectedAreas(site, areas).groups).toMatchObject([
    { groupName: 'Floor 2', averageScore: 70, areaIds: ['hall', 'bath'] },
    { groupName: 'Floor 10', averageScore: null },
    { groupName: null, areaIds: ['yard'] },
  ]);
  expect(addUninspectedAreas({ areas: [] }, areas.slice(0, 1)).groups).toEqual([]);
});
