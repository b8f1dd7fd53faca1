import { describe, expect, it } from 'vitest';
import { createI18n } from '../i18n';
import { applyItemDefaults, applyResultDefaults, createRatingPreset, formatAnswer } from '../items';
import { SERVER_CATALOGUES } from '../messages/server';
import { getItemWorkOrderDefaults } from '../work-orders';
import { evaluateInspection, findSubmitBlocker } from './evaluation';
import { formatResult, getResultNotices } from './resultText';

const i18n = createI18n(SERVER_CATALOGUES.en);
const UNANSWERED = { answered: false };
const FULL_MARKS = [{}, { rating: 5 }];
const FRIDGE = { label: 'Fridge', type: 'number', unit: '°C', minValue: 0, maxValue: 5 };

/** Each row has the fields of an item and of its result. */
function evaluateRows(...rows) {
  const items = rows.map(([item], order) =>
    applyItemDefaults({
      id: `item-${order}`,
      label: `Item ${order}`,
      maxRating: 5,
      order,
      ...item,
    }),
  );
  const results = rows.map(([, result], index) =>
    applyResultDefaults({ itemId: items[index].id, answered: true, ...result }),
  );
  return evaluateInspection({ items, passThreshold: 80 }, results);
}

describe('evaluateInspection', () => {
  it('fails on a critical item without changing the score', () => {
    const evaluation = evaluateRows(
      [{ isCritical: true }, { rating: 0 }],
      ...Array(6).fill(FULL_MARKS),
    );
    expect(evaluation.score).toMatchObject({ scorePercent: 85.7, passed: false });
    expect(formatResult(i18n, { ...evaluation, ...evaluation.score })).toBe('Fail (critical)');
  });

  it.each([
    [-0.1, 25],
    [0, 100],
    [5, 100],
    [5.0001, 25],
  ])('scores a reading of %d within 0 to 5 as %d', (value, expectedScore) => {
    const { score, outcomes } = evaluateRows([{ ...FRIDGE, weight: 3 }, { value }], FULL_MARKS);
    expect([score.scorePercent, formatAnswer(i18n, outcomes[0])]).toEqual([
      expectedScore,
      `${value} °C`,
    ]);
  });

  it('does not score a number without limits, a choice, a text or a signature', () => {
    const evaluation = evaluateRows(
      [{ type: 'number' }, { value: 7 }],
      [{ type: 'choice', options: ['A'] }, { value: ['A'] }],
      [{ type: 'text' }, { value: 'Quiet' }],
      [{ type: 'signature' }, { value: 'Ana' }],
    );
    expect(evaluation).toMatchObject({ score: null, answeredCount: 4, failingItemIds: [] });
  });

  it("gives APPA's level 1 full marks, and fails from level 3", () => {
    const preset = createRatingPreset(i18n, 'appa');
    const evaluateLevel = (level) =>
      evaluateRows([
        preset,
        { rating: preset.ratingLabels.findIndex((label) => label.startsWith(level)) },
      ]);
    expect(evaluateLevel('1').score.scorePercent).toBe(100);
    expect(['2', '3'].map((level) => evaluateLevel(level).outcomes[0].isFailing)).toEqual([
      false,
      true,
    ]);
  });

  it('scores each run of items with one heading as a section', () => {
    const { sections } = evaluateRows(
      FULL_MARKS,
      [{ section: 'Basins' }, { rating: 1 }],
      [{ section: 'Basins' }, { rating: 4 }],
      [{ section: 'Bins' }, {}],
    );
    expect(sections).toMatchObject([
      { heading: null, startIndex: 0, score: { scorePercent: 100 } },
      { heading: 'Basins', startIndex: 1, score: { scorePercent: 50 } },
      { heading: 'Bins', startIndex: 3, score: null },
    ]);
  });

  it.each([
    [{}, true],
    [{ type: 'text' }, false],
    [{ type: 'text', isRequired: true }, true],
  ])('with %j unanswered sets isPartial to %s', (item, expected) => {
    expect(evaluateRows(FULL_MARKS, [item, UNANSWERED]).isPartial).toBe(expected);
  });

  it('names five missing items and counts the rest', () => {
    const evaluation = evaluateRows(...Array(7).fill([{ isRequired: true }, UNANSWERED]));
    expect(getResultNotices(i18n, evaluation)).toEqual([
      {
        tone: 'warning',
        text: '7 required answers are missing: Item 0; Item 1; Item 2; Item 3; Item 4; and 2 more',
      },
    ]);
  });
});

describe('findSubmitBlocker', () => {
  it.each([
    [{ isRequired: true }, UNANSWERED, 'answer_required'],
    [{ isCritical: true }, UNANSWERED, 'answer_required'],
    [{ isCritical: true, photoRequirement: 'always' }, {}, null],
    [{ photoRequirement: 'always' }, UNANSWERED, null],
    [{ photoRequirement: 'always' }, { rating: 5 }, 'photo_required'],
    [{ photoRequirement: 'on_failure' }, { rating: 5 }, null],
    [{ photoRequirement: 'on_failure' }, { rating: 1 }, 'photo_required'],
    [{ photoRequirement: 'on_failure' }, { rating: 1, photoIds: ['photo'] }, null],
    [{ type: 'text' }, { value: 'x'.repeat(2001) }, 'note_too_long'],
  ])('checks the item %j (%#)', (item, result, errorCode) => {
    expect(findSubmitBlocker(evaluateRows(FULL_MARKS, [item, result]))).toEqual(
      errorCode && { errorCode, itemIndex: 1 },
    );
  });

  it('returns no_rated_items when every item is N/A', () => {
    expect(findSubmitBlocker(evaluateRows([{ isRequired: true }, {}]))).toEqual({
      errorCode: 'no_rated_items',
    });
  });
});

describe('getItemWorkOrderDefaults', () => {
  const failureReasons = ['Streaks', 'LED out'];
  const getDefaults = (item, result) =>
    getItemWorkOrderDefaults(
      evaluateRows([{ label: 'Mirrors', failureReasons, ...item }, result]).outcomes[0],
    );

  it.each([
    ['Mirrors: streaks, LED out', {}, { rating: 1, reasons: failureReasons }],
    ['Mirrors', {}, { rating: 1 }],
    ['Mirrors: No', createRatingPreset(i18n, 'yesNo'), { rating: 0 }],
    ['Fridge: 9 °C', FRIDGE, { value: 9 }],
  ])('gives the title "%s", and never the staff note', (title, item, result) => {
    expect(getDefaults(item, { ...result, note: 'By the door', staffNote: 'Private' })).toEqual({
      title,
      description: 'By the door',
      priority: 'normal',
      photoIds: [],
    });
  });

  it('keeps the reason in the title of a long label, and makes a critical item urgent', () => {
    const label = 'x'.repeat(300);
    expect(
      getDefaults({ label, isCritical: true }, { rating: 0, reasons: ['Streaks'] }),
    ).toMatchObject({
      title: `${'x'.repeat(110)}…: streaks`,
      description: `${label}: streaks`,
      priority: 'urgent',
    });
  });
});
