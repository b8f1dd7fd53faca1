import { calculateChange } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { findDecliningSites, listSiteAreas, listSiteGroups } from './siteAnalysis';

test('calculates a change in exact tenths', () => {
  expect(calculateChange(86.4, 84.3)).toBe(2.1);
  expect(calculateChange(0, 70.3)).toBe(-70.3);
  expect(calculateChange(80, null)).toBeNull();
});

test('finds the sites that fell by one point or more, largest fall first', () => {
  const sites = [
    { name: 'small fall', averageScore: 50, previousAverageScore: 50.9 },
    { name: 'one point', averageScore: 63.1, previousAverageScore: 64.1 },
    { name: 'large fall', averageScore: 90, previousAverageScore: 99 },
    { name: 'rise', averageScore: 95, previousAverageScore: 60 },
    { name: 'new', averageScore: 10, previousAverageScore: null },
    { name: 'not inspected', averageScore: null, previousAverageScore: 90 },
  ];

  expect(findDecliningSites(sites).map((site) => site.name)).toEqual(['large fall', 'one point']);
});

test('lists an archived area only when it was inspected', () => {
  const areas = [
    { id: 'uninspected', archived: false },
    { id: 'archived', archived: true },
    { id: 'inspected', archived: true },
  ];

  const rows = listSiteAreas({ areas: [{ areaId: 'inspected' }] }, areas);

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

  expect(listSiteGroups(site, areas)).toMatchObject([
    { groupName: 'Floor 2', averageScore: 70, areas: [{ areaId: 'hall' }, { areaId: 'bath' }] },
    { groupName: 'Floor 10', averageScore: null },
    { groupName: null, areas: [{ areaId: 'yard' }] },
  ]);
  expect(listSiteGroups({ areas: [] }, areas.slice(0, 1))).toEqual([]);
});
