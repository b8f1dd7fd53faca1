import { expect, it } from 'vitest';
import { MAX_BATCH_STORED_BYTE_COUNT, splitIntoBatches } from './recordBatches';

it.each([
  ['no records', [], []],
  ['small records by count', Array(120).fill(0), [50, 50, 20]],
  ['large records by size', [3, 0.5, 0.5, 0.5, 3, 0.1], [1, 2, 1, 1, 1]],
])('splits %s', (_name, fractions, expectedLengths) => {
  const records = fractions.map((fraction) => ({
    storedByteCount: fraction * MAX_BATCH_STORED_BYTE_COUNT,
  }));
  expect(Array.from(splitIntoBatches(records), (batch) => batch.length)).toEqual(expectedLengths);
});
