import { encodeSignature, NOT_APPLICABLE, PHOTO_REQUIREMENTS, UNANSWERED } from '@tallywalk/core';
import fc from 'fast-check';

const OPTIONS = ['Soap', 'Towels, paper', 'Jabón'];
const REASONS = ['Streaks', 'Dust'];

const weight = fc.integer({ min: 1, max: 5000 }).map((thousandths) => thousandths / 1000);
const reading = fc.integer({ min: -8, max: 8 }).map((halves) => halves / 2);
const text = fc.constantFrom('Tap drips', '0', 'Línea uno\n漏水');
const point = fc.record({
  x: fc.integer({ min: -50, max: 700 }),
  y: fc.integer({ min: -50, max: 300 }),
});
const signaturePath = fc
  .array(fc.array(point, { maxLength: 4 }), { maxLength: 3 })
  .map(encodeSignature);

/** For each type: the item's own fields, and the fields of an answer to it. */
const FIELDS_BY_TYPE = {
  rating: fc.integer({ min: 1, max: 5 }).chain((maxRating) =>
    fc.tuple(
      fc.record({
        maxRating: fc.constant(maxRating),
        weight,
        minPassingRating: fc.option(fc.nat(maxRating)),
      }),
      fc.record({ rating: fc.nat(maxRating) }),
    ),
  ),
  number: fc.tuple(
    fc.record({
      weight,
      minValue: fc.constantFrom(null, -2, 0),
      maxValue: fc.constantFrom(null, 0, 2.5),
    }),
    fc.record({ value: reading }),
  ),
  choice: fc
    .boolean()
    .chain((allowsMultiple) =>
      fc.tuple(
        fc.constant({ options: OPTIONS, allowsMultiple }),
        fc.record({ value: fc.shuffledSubarray(OPTIONS, { maxLength: allowsMultiple ? 3 : 1 }) }),
      ),
    ),
  text: fc.tuple(fc.constant({}), fc.record({ value: text })),
  signature: fc.tuple(fc.constant({}), fc.record({ value: text, signaturePath })),
};

const commonItemFields = fc.record({
  section: fc.constantFrom(null, 'Basins', 'Floors'),
  isRequired: fc.boolean(),
  isCritical: fc.constantFrom(false, false, false, true),
  photoRequirement: fc.constantFrom(...PHOTO_REQUIREMENTS),
  failureReasons: fc.constant(REASONS),
});

/** An item of any type without its id, label and order, with an `Answer` and the evidence for it. */
export const answeredItemArbitrary = fc
  .oneof(
    ...Object.entries(FIELDS_BY_TYPE).map(([type, fields]) => fc.tuple(fc.constant(type), fields)),
  )
  .chain(([type, [itemFields, answerFields]]) =>
    fc.record({
      item: commonItemFields.map((fields) => ({ type, ...fields, ...itemFields })),
      answer: fc.constantFrom(
        ...Array(4).fill({ type, ...answerFields }),
        NOT_APPLICABLE,
        UNANSWERED,
      ),
      evidence: fc.record({
        reasons: fc.shuffledSubarray(REASONS),
        note: fc.oneof(fc.constant(''), text),
        staffNote: fc.oneof(fc.constant(''), text),
      }),
    }),
  );
