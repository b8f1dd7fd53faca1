import { expect, test } from 'vitest';
import { createChartLayout } from './chartLayout';

const Y_AXIS = { domain: [0, 100], ticks: [{ value: 100, label: '100' }] };

function listTickValues(width, values) {
  const xAxis = {
    domain: [0, values.at(-1)],
    ticks: values.map((value) => ({ value, label: '28 Dec' })),
  };
  return createChartLayout(width, 200, xAxis, Y_AXIS).xTicks.map(({ value }) => value);
}

test('omits ticks at equal intervals where their labels would overlap', () => {
  expect(listTickValues(600, [0, 1, 2, 3, 4, 5, 6])).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(listTickValues(260, [0, 1, 2, 3, 4, 5, 6])).toEqual([0, 2, 4, 6]);
  expect(listTickValues(260, [0])).toEqual([0]);
});
