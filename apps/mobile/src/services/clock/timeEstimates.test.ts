import { HOUR_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { estimateActionTimesMs } from './timeEstimates';

const toMs = (hour) => hour * HOUR_MS;

// The checks are at hours 100 and 110.
test.each([
  ['keeps the times from a clock that did not change', 0, [101, 109], [101, 109]],
  ['shifts only the times after the clock was set back', 24, [101, 80, 85], [101, 104, 109]],
  ['shifts only the times after the clock was set ahead', -24, [101, 128], [101, 104]],
  ['keeps the times before a change that came last', -24, [101, 109], [101, 109]],
  ['detects a small change from the order of the actions', 2, [104, 103, 107], [104, 105, 109]],
  ['uses the latest possible time when the change was undone', 0, [5, 106, 900], [106, 106, 110]],
])('%s', (_title, shiftHourCount, recordedHours, expectedHours) => {
  const interval = { startMs: toMs(100), endMs: toMs(110), shiftMs: toMs(shiftHourCount) };
  expect(estimateActionTimesMs(recordedHours.map(toMs), interval)).toEqual(expectedHours.map(toMs));
});

test('shifts every time at the first check', () => {
  const interval = { startMs: -Infinity, endMs: toMs(110), shiftMs: toMs(24) };
  expect(estimateActionTimesMs([toMs(10), toMs(85)], interval)).toEqual([toMs(34), toMs(109)]);
});
