import { z } from 'zod';
import {
  createIssueText,
  createLineSchema,
  createOptionalLineSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  LIMITS,
} from '../common';
import { ITEM_TYPES, PHOTO_REQUIREMENTS, type TemplateItem } from './itemSchemas';

const MAX_RATING_ISSUE = createIssueText('common.items.issues.maxRating', {
  max: LIMITS.maxRating,
});
const WEIGHT_ISSUE = createIssueText('common.items.issues.weight', {
  min: LIMITS.minWeight,
  max: LIMITS.maxWeight,
});
const LABEL_ISSUE = createIssueText('common.items.issues.label');
const OPTIONS_ISSUE = createIssueText('common.items.issues.options');
const PASSING_RATING_ISSUE = createIssueText('common.items.issues.minPassingRating');

/** A list of labels that differ from each other in more than letter case. */
function createLabelsSchema(maxLength: number, maxCount: number, missingIssue?: string) {
  return z
    .array(createLineSchema(maxLength, LABEL_ISSUE), missingIssue)
    .max(maxCount, createIssueText('common.items.issues.tooManyEntries', { max: maxCount }))
    .refine(
      (labels) => new Set(labels.map((label) => label.toLowerCase())).size === labels.length,
      createIssueText('common.items.issues.repeatedEntry'),
    );
}

const limitSchema = z.number(createIssueText('common.items.issues.number'));

const identitySchema = z.object({
  id: idSchema,
  label: createLineSchema(LIMITS.itemLabelLength, LABEL_ISSUE),
  order: z.int32(),
});

const maxRatingSchema = z
  .int(MAX_RATING_ISSUE)
  .min(1, MAX_RATING_ISSUE)
  .max(LIMITS.maxRating, MAX_RATING_ISSUE);
const optionsSchema = createLabelsSchema(LIMITS.nameLength, LIMITS.optionCount, OPTIONS_ISSUE);

/** An item in a `PUT`. A field that is left out keeps its stored value, and `null` clears it. */
export const itemWriteSchema = identitySchema.extend({
  type: z.enum(ITEM_TYPES).nullish(),
  section: createOptionalLineSchema(LIMITS.nameLength),
  guidance: createTextSchema(LIMITS.noteLength)
    .transform((text) => text || null)
    .nullish(),
  isRequired: z.boolean().nullish(),
  isCritical: z.boolean().nullish(),
  photoRequirement: z.enum(PHOTO_REQUIREMENTS).nullish(),
  failureReasons: createLabelsSchema(LIMITS.chipLength, LIMITS.failureReasonCount).nullish(),
  maxRating: maxRatingSchema.nullish(),
  weight: z
    .number(WEIGHT_ISSUE)
    .min(LIMITS.minWeight, WEIGHT_ISSUE)
    .max(LIMITS.maxWeight, WEIGHT_ISSUE)
    .refine(
      (weight) => Number(weight.toFixed(3)) === weight,
      createIssueText('common.items.issues.weightDecimals'),
    )
    .nullish(),
  ratingLabels: createLabelsSchema(LIMITS.chipLength, LIMITS.maxRating + 1).nullish(),
  minPassingRating: z.int(PASSING_RATING_ISSUE).min(0, PASSING_RATING_ISSUE).nullish(),
  unit: createOptionalLineSchema(LIMITS.unitLength),
  minValue: limitSchema.nullish(),
  maxValue: limitSchema.nullish(),
  options: optionsSchema.nullish(),
  allowsMultiple: z.boolean().nullish(),
});
export type ItemWrite = z.infer<typeof itemWriteSchema>;

/**
 * Returns the input of `itemBodySchema`, with stored values for what `write` leaves out. Another
 * `maxRating` drops the stored labels, and a `minPassingRating` that was one of them or exceeds it.
 */
export function mergeItemWrite(stored: TemplateItem | undefined, write: Partial<ItemWrite>) {
  if (stored?.type !== 'rating' || !write.maxRating || write.maxRating === stored.maxRating) {
    return { ...stored, ...write };
  }
  const isPassingRatingValid =
    !stored.ratingLabels && (stored.minPassingRating ?? 0) <= write.maxRating;
  const minPassingRating = isPassingRatingValid ? stored.minPassingRating : null;
  return { ...stored, ratingLabels: null, minPassingRating, ...write };
}

const fields = itemWriteSchema.shape;

const baseBodySchema = identitySchema.extend({
  section: createOptionalSchema(fields.section, null),
  guidance: createOptionalSchema(fields.guidance, null),
  isRequired: createOptionalSchema(fields.isRequired, false),
  isCritical: createOptionalSchema(fields.isCritical, false),
  photoRequirement: createOptionalSchema(fields.photoRequirement, 'none'),
  failureReasons: fields.failureReasons.transform((reasons) => reasons ?? []),
});

/** Checks a whole item, and outputs a `TemplateItem`. It drops the fields of other types. */
export const itemBodySchema = z.discriminatedUnion('type', [
  baseBodySchema
    .extend({
      type: createOptionalSchema(z.literal('rating'), 'rating'),
      maxRating: maxRatingSchema,
      weight: createOptionalSchema(fields.weight, 1),
      ratingLabels: createOptionalSchema(fields.ratingLabels, null),
      minPassingRating: createOptionalSchema(fields.minPassingRating, null),
    })
    .refine(
      ({ ratingLabels, maxRating }) => !ratingLabels || ratingLabels.length === maxRating + 1,
      {
        path: ['ratingLabels'],
        error: createIssueText('common.items.issues.ratingLabelCount'),
      },
    )
    .refine(
      ({ minPassingRating, maxRating }) => !minPassingRating || minPassingRating <= maxRating,
      {
        path: ['minPassingRating'],
        error: PASSING_RATING_ISSUE,
      },
    ),
  baseBodySchema
    .extend({
      type: z.literal('number'),
      unit: createOptionalSchema(fields.unit, null),
      minValue: createOptionalSchema(fields.minValue, null),
      maxValue: createOptionalSchema(fields.maxValue, null),
      weight: createOptionalSchema(fields.weight, 1),
    })
    .refine(({ minValue, maxValue }) => (minValue ?? -Infinity) <= (maxValue ?? Infinity), {
      path: ['maxValue'],
      error: createIssueText('common.items.issues.limitOrder'),
    }),
  baseBodySchema.extend({
    type: z.literal('choice'),
    options: optionsSchema.min(1, OPTIONS_ISSUE),
    allowsMultiple: createOptionalSchema(fields.allowsMultiple, false),
  }),
  baseBodySchema.extend({ type: z.literal('text') }),
  baseBodySchema.extend({ type: z.literal('signature') }),
]);
