import { expect, it } from 'vitest';
import { parseDecimal } from './parseDecimal';

it.each([
  ['4,5', 4.5],
  [' -18 ', -18],
  ['−18,5', -18.5],
  ['– 3', -3],
  ['+.5', 0.5],
  ['-0', 0],
  ['0,125', 0.125],
])('reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '-', '1,000', '1.2.3', '1e3', '4 °C'])('returns NaN for %j', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
