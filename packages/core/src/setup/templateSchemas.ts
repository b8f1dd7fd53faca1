import { z } from 'zod';
import { createLineSchema, createOptionalSchema, idSchema, LIMITS, nameSchema } from '../common';

const MAX_RATING_MESSAGE = `Enter a whole number from 1 to ${LIMITS.maxRating}`;
const WEIGHT_MESSAGE = `Enter a weight from ${LIMITS.minWeight} to ${LIMITS.maxWeight}`;
const THRESHOLD_MESSAGE = 'Enter a pass mark from 0 to 100';

const templateItemBodySchema = z.object({
  id: idSchema,
  label: createLineSchema(LIMITS.itemLabelLength, 'Enter a label'),
  maxRating: z
    .int(MAX_RATING_MESSAGE)
    .min(1, MAX_RATING_MESSAGE)
    .max(LIMITS.maxRating, MAX_RATING_MESSAGE),
  weight: z
    .number(WEIGHT_MESSAGE)
    .min(LIMITS.minWeight, WEIGHT_MESSAGE)
    .max(LIMITS.maxWeight, WEIGHT_MESSAGE)
    .refine((weight) => Number(weight.toFixed(3)) === weight, 'Use at most 3 decimals'),
  order: z.int32(),
});

export const templateBodySchema = z.object({
  name: nameSchema,
  passThreshold: z.number(THRESHOLD_MESSAGE).min(0, THRESHOLD_MESSAGE).max(100, THRESHOLD_MESSAGE),
  items: z
    .array(templateItemBodySchema)
    .min(1, 'Add at least one item')
    .max(LIMITS.templateItemCount, `A template can have ${LIMITS.templateItemCount} items at most`)
    .refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      'Item ids must be unique',
    ),
  archived: createOptionalSchema(z.boolean(), false),
});

export const templateItemSchema = z.object({
  id: z.string(),
  label: z.string(),
  maxRating: z.number(),
  weight: z.number(),
  order: z.number(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

export const templateSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  passThreshold: z.number(),
  version: z.number(),
  /** Sorted by `order`. */
  items: z.array(templateItemSchema),
  archived: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;
