import { expect, it } from 'vitest';
import { HISTORY_CASES, replayHistory } from '../../../../test/support/timelinessCases';
import { getTimeliness } from './timeliness';

it.each(HISTORY_CASES)('judges an order that was %s', (_, steps, expected) => {
  const order = replayHistory(steps);
  expect(getTimeliness(order)).toEqual(expected);
  expect(order.countedDueAt).toBe(expected.countedDueAt);
});
