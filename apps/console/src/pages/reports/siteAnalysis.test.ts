import { calculateChange } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { findDecliningSites } from './siteAnalysis';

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
