import times from 'lodash/times.js';
import { expect, it } from 'vitest';
import { LIMITS } from '../common';
import { NOT_APPLICABLE } from './answers';
import { applyResultDefaults } from './itemResults';
import { applyAnswer, getBulkAnswer, readAnswer } from './itemRules';
import { applyItemDefaults } from './itemSchemas';
import { encodeSignature } from './types/signatureItem';

const createItem = (fields = {}) =>
  applyItemDefaults({ id: 'item', label: 'Item', order: 0, maxRating: 3, ...fields });
const createResult = (fields = {}) => applyResultDefaults({ itemId: 'item', ...fields });

it.each([
  [{}, {}, { type: 'rating', rating: 3 }, NOT_APPLICABLE],
  [{ type: 'number', maxValue: 5 }, {}, null, NOT_APPLICABLE],
  [{ isCritical: true }, {}, null, null],
  [{}, { staffNote: 'Check again' }, null, null],
  [{}, { answered: true, rating: 1 }, null, null],
])('limits the bulk answers for the item %j with the result %j', (item, result, ...expected) => {
  expect(
    ['full_marks', 'not_applicable'].map((action) =>
      getBulkAnswer(action, createItem(item), createResult(result)),
    ),
  ).toEqual(expected);
});

it('keeps reasons only while the answer fails', () => {
  const result = createResult({ reasons: ['Dust'] });
  const getReasons = (rating) =>
    applyAnswer(createItem(), result, { type: 'rating', rating }, 80).reasons;
  expect([1, 3].map(getReasons)).toEqual([['Dust'], []]);
});

it.each([
  { type: 'text', value: ' ' },
  { type: 'choice', value: [] },
])('takes %j as no answer, not as N/A', (answer) => {
  const item = createItem({ type: answer.type, options: ['A'] });
  expect(applyAnswer(item, createResult(), answer, 80)).toEqual(createResult());
});

it('encodes a dot, and clamps points to the signature box', () => {
  expect(
    encodeSignature([
      [{ x: 1.4, y: 2.6 }],
      [],
      [
        { x: -5, y: 0 },
        { x: 900, y: 900 },
      ],
    ]),
  ).toBe('M1 3L1 3M0 0L600 240');
});

it.each([
  [1, 50_000],
  [200, 11],
  [5000, 1],
])('fits a signature of %i strokes of %i points in the limit', (strokeCount, pointCount) => {
  const signaturePath = encodeSignature(
    times(strokeCount, () => Array(pointCount).fill({ x: 600, y: 240 })),
  );
  const result = createResult({ answered: true, value: 'Ana', signaturePath });
  expect(signaturePath.length).toBeLessThanOrEqual(LIMITS.signaturePathLength);
  expect(readAnswer(createItem({ type: 'signature' }), result).type).toBe('signature');
});
