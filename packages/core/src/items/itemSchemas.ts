import { z } from 'zod';

export const ITEM_TYPES = ['rating', 'number', 'choice', 'text', 'signature'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const PHOTO_REQUIREMENTS = ['none', 'on_failure', 'always'] as const;
export type PhotoRequirement = (typeof PHOTO_REQUIREMENTS)[number];

const optionalText = z.string().nullable().default(null);
const optionalNumber = z.number().nullable().default(null);

const baseItemSchema = z.object({
  id: z.string(),
  label: z.string(),
  order: z.number(),
  /** Consecutive items with the same heading form one section. */
  section: optionalText,
  guidance: optionalText,
  /** Read it through `isAnswerRequired`, since a critical item is required too. */
  isRequired: z.boolean().default(false),
  isCritical: z.boolean().default(false),
  photoRequirement: z.enum(PHOTO_REQUIREMENTS).default('none'),
  failureReasons: z.array(z.string()).default([]),
});

/** An item of release 1.0 has no `type`, and is a rating. */
export const templateItemSchema = z.discriminatedUnion('type', [
  baseItemSchema.extend({
    type: z.literal('rating').optional().default('rating'),
    maxRating: z.number(),
    weight: z.number().default(1),
    /** One label for each rating, from 0 up. */
    ratingLabels: z.array(z.string()).nullable().default(null),
    /** Read it through `getMinPassingRating`, which has the rule for `null`. */
    minPassingRating: optionalNumber,
  }),
  baseItemSchema.extend({
    type: z.literal('number'),
    unit: optionalText,
    /** Both limits are inclusive. With neither, the item is not scored. */
    minValue: optionalNumber,
    maxValue: optionalNumber,
    weight: z.number().default(1),
  }),
  baseItemSchema.extend({
    type: z.literal('choice'),
    options: z.array(z.string()),
    allowsMultiple: z.boolean().default(false),
  }),
  baseItemSchema.extend({ type: z.literal('text') }),
  baseItemSchema.extend({ type: z.literal('signature') }),
]);

export type TemplateItem = z.infer<typeof templateItemSchema>;
/** An item that leaves out fields at their defaults, as release 1.0 stored it. */
export type TemplateItemInput = z.input<typeof templateItemSchema>;

export type ItemOfType<Type extends ItemType> = Extract<TemplateItem, { type: Type }>;
export type RatingItem = ItemOfType<'rating'>;
export type NumberItem = ItemOfType<'number'>;

export function applyItemDefaults(item: TemplateItemInput): TemplateItem {
  return templateItemSchema.parse(item);
}
