import { expect, it } from 'vitest';
import { findExceededJsonLimit } from './jsonStructure';

it('counts the elements of all arrays together', () => {
  const createJson = (lastCount) =>
    JSON.stringify(
      { empty: [], rows: Array(5000).fill({ a: [1], b: [] }), last: Array(lastCount).fill('') },
      null,
      1,
    );
  expect(findExceededJsonLimit(createJson(10_000))).toBeUndefined();
  expect(findExceededJsonLimit(createJson(10_001))).toBe('20000 array elements');
});

it('allows 32 levels of nesting and no more', () => {
  const createJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);
  expect(findExceededJsonLimit(createJson(32))).toBeUndefined();
  expect(findExceededJsonLimit(createJson(33))).toBe('32 levels of nesting');
});

it('ignores the punctuation in strings, and resumes after an escaped backslash', () => {
  expect(findExceededJsonLimit(JSON.stringify(['"[{:,'.repeat(200_000)]))).toBeUndefined();
  expect(findExceededJsonLimit(JSON.stringify(['\\', Array(20_000).fill(0)]))).toBeDefined();
});
