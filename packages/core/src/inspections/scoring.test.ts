import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyItemDefaults, applyResultDefaults, getMinPassingRating } from '../items';
import { evaluateInspection } from './evaluation';
import { formatScore } from './resultText';
import { calculateAverageScore } from './scoring';

/** Each row is `[rating, maxRating, weight]`, of an item with only the fields of release 1.0. */
function evaluateRows(rows, passThreshold = 80) {
  const items = rows.map(([, maxRating, weight], index) =>
    applyItemDefaults({
      id: `item-${index}`,
      label: `Item ${index}`,
      maxRating,
      weight,
      order: index,
    }),
  );
  const results = rows.map(([rating], index) =>
    applyResultDefaults({ itemId: `item-${index}`, rating, answered: true }),
  );
  return evaluateInspection({ items, passThreshold }, results);
}

const scoreRows = (rows, passThreshold?) => evaluateRows(rows, passThreshold).score;

/** Sums the formula as one BigInt fraction, without the common denominator that the source uses. */
function calculateExactScoreTenths(rows) {
  let numerator = 0n;
  let denominator = 1n;
  let weightSum = 0n;
  for (const [rating, maxRating, weightThousandths] of rows) {
    if (rating === null) continue;
    numerator = numerator * BigInt(maxRating) + BigInt(rating * weightThousandths) * denominator;
    denominator *= BigInt(maxRating);
    weightSum += BigInt(weightThousandths);
  }
  if (weightSum === 0n) return undefined;
  const divisor = denominator * weightSum;
  const isRoundedUp = ((numerator * 1000n) % divisor) * 2n >= divisor;
  return Number((numerator * 1000n) / divisor) + Number(isRoundedUp);
}

describe('calculateScore', () => {
  it.each([
    ['5/5 x 1, 3/5 x 1', '80.0'],
    ['3/4 x 1, 3/5 x 3', '63.8'],
    ['1/4 x 1, 3/5 x 3', '51.3'],
    ['2/5 x 7, 3/5 x 9', '51.3'],
    ['1/1 x 0.1, 1/4 x 0.3', '43.8'],
    ['3/5 x 1, 3/4 x 99', '74.9'],
    ['3/4 x 33, 3/5 x 67', '65.0'],
    ['1/4 x 0.7, 3/5 x 3.7, 5/5 x 5.6', '80.0'],
    ['3/5 x 3, 3/5 x 4', '60.0'],
  ])('scores %s as %s, which passes at that threshold and no higher', (formula, expectedScore) => {
    const rows = formula.split(', ').map((term) => term.split(/\/| x /).map(Number));
    const passThreshold = Number(expectedScore);

    expect(formatScore(scoreRows(rows).scorePercent)).toBe(expectedScore);
    expect(scoreRows(rows, passThreshold).passed).toBe(true);
    expect(scoreRows(rows, passThreshold + 0.01).passed).toBe(false);
  });

  it('counts a rating of 0 and excludes N/A', () => {
    expect(
      scoreRows([
        [0, 5, 1],
        [null, 5, 9],
      ]),
    ).toEqual({ scoreTenths: 0, scorePercent: 0, passed: false });
  });

  it('returns null when every item is N/A', () => {
    expect(scoreRows([[null, 5, 1]])).toBeNull();
  });

  it.each([
    [
      'small weights, where ties are frequent',
      fc.integer({ min: 1, max: 10 }).map((weight) => weight * 100),
      6,
    ],
    ['the full range of weights and item counts', fc.integer({ min: 1, max: 1_000_000 }), 500],
  ])('equals the exact fraction for %s', (_title, weightThousandths, maxLength) => {
    const row = fc
      .integer({ min: 1, max: 5 })
      .chain((maxRating) =>
        fc.tuple(
          fc.option(fc.integer({ min: 0, max: maxRating })),
          fc.constant(maxRating),
          weightThousandths,
        ),
      );
    fc.assert(
      fc.property(fc.array(row, { maxLength, size: 'max' }), (rows) => {
        const score = scoreRows(
          rows.map(([rating, maxRating, weight]) => [rating, maxRating, weight / 1000]),
        );
        expect(score?.scoreTenths).toBe(calculateExactScoreTenths(rows));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('calculateAverageScore', () => {
  it('rounds the mean of 70.3 and 70.6 half up to 70.5', () => {
    expect(calculateAverageScore(703 + 706, 2)).toBe(70.5);
  });

  it('returns null for no inspections', () => {
    expect(calculateAverageScore(0, 0)).toBeNull();
  });
});

describe('a template of release 1.0', () => {
  it.each([
    [0, 1, 0, true],
    [1, 1, 100, false],
    [1, 2, 10, true],
    [3, 5, 80, true],
    [4, 5, 80, false],
    [4, 5, 80.1, true],
  ])('fails rating %s of %i at threshold %d: %s', (rating, maxRating, passThreshold, expected) => {
    const item = { maxRating, minPassingRating: null };
    expect(rating < getMinPassingRating(item, passThreshold)).toBe(expected);
  });

  it("has that release's score, band and failing items", () => {
    const row = fc
      .integer({ min: 1, max: 5 })
      .chain((maxRating) =>
        fc.tuple(
          fc.option(fc.nat(maxRating)),
          fc.constant(maxRating),
          fc.integer({ min: 1, max: 9 }),
        ),
      );
    const threshold = fc.nat(1000).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(fc.array(row), threshold, (rows, passThreshold) => {
        const { score, outcomes, failedCriticalItemIds } = evaluateRows(rows, passThreshold);
        const scoreTenths = calculateExactScoreTenths(rows);
        const scorePercent = scoreTenths / 10;
        expect(score).toEqual(
          scoreTenths === undefined
            ? null
            : { scoreTenths, scorePercent, passed: scorePercent >= passThreshold },
        );
        expect(outcomes.map(({ isFailing }) => isFailing)).toEqual(
          rows.map(
            ([rating, maxRating]) =>
              rating !== null &&
              rating < maxRating &&
              (rating <= 1 || rating * 100 < passThreshold * maxRating),
          ),
        );
        expect(failedCriticalItemIds).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
