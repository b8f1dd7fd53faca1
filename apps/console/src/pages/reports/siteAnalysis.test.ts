import { expect, test } from 'vitest';
import { calculateChange, findDecliningSites, listSiteAreas } from './siteAnalysis';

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
