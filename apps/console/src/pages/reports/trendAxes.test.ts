import { expect, test } from 'vitest';
import { getDayTicks, getReadingTicks, getScoreTicks } from './trendAxes';

test.each([
  [100, [80, 90, 100]],
  [79.9, [70, 80, 90, 100]],
  [49.9, [40, 60, 80, 100]],
  [0, [0, 20, 40, 60, 80, 100]],
])('covers a lowest score of %d', (lowestScore, expectedTicks) => {
  expect(getScoreTicks(lowestScore)).toEqual(expectedTicks);
});

test('labels each day of a week, each week of a month, and at most 7 days of any range', () => {
  expect(getDayTicks(1)).toEqual([0]);
  expect(getDayTicks(7)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(getDayTicks(30)).toEqual([0, 7, 14, 21, 28]);
  expect(getDayTicks(2_000_000)).toHaveLength(7);
});

test.each([
  [
    [38, 43, 47.5],
    [38, 40, 42, 44, 46, 48],
  ],
  [
    [-21, -18.5],
    [-21, -20.5, -20, -19.5, -19, -18.5],
  ],
  [
    [0.1, 0.3],
    [0.1, 0.15, 0.2, 0.25, 0.3],
  ],
  [[5], [4, 4.5, 5, 5.5, 6]],
])('encloses the readings %j in round ticks', (values, expectedTicks) => {
  expect(getReadingTicks(values)).toEqual(expectedTicks);
});
