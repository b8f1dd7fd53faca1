import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { createIssueText, createOptionalSchema, LIMITS, nameSchema } from '../common';
import {
  isScoredItem,
  itemBodySchema,
  itemWriteSchema,
  mergeItemWrite,
  templateItemSchema,
} from '../items';
import { getMatchKey } from './matchKeys';

const THRESHOLD_ISSUE = createIssueText('common.items.issues.passThreshold');

function createItemsSchema<Item extends z.ZodType<{ id: string }>>(itemSchema: Item) {
  const max = LIMITS.templateItemCount;
  return z
    .array(itemSchema)
    .min(1, { abort: true, error: createIssueText('common.items.issues.noItems') })
    .max(max, createIssueText('common.items.issues.itemCount', { max }))
    .refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      'Item ids must be unique',
    );
}

/** The body of a `PUT`, which may leave out fields. `mergeTemplateWrite` completes it. */
export const templateWriteSchema = z.object({
  name: nameSchema,
  passThreshold: z.number(THRESHOLD_ISSUE).min(0, THRESHOLD_ISSUE).max(100, THRESHOLD_ISSUE),
  items: createItemsSchema(itemWriteSchema),
  areaTypes: z
    .array(nameSchema)
    .overwrite((typeNames) => uniqBy(typeNames, getMatchKey))
    .max(
      LIMITS.templateAreaTypeCount,
      createIssueText('common.items.issues.tooManyEntries', { max: LIMITS.templateAreaTypeCount }),
    )
    .nullish(),
  isInternal: z.boolean().nullish(),
  archived: createOptionalSchema(z.boolean(), false),
});
export type TemplateWrite = z.infer<typeof templateWriteSchema>;

/** Checks a whole template, as the editor holds it and as the server stores it. */
export const templateBodySchema = templateWriteSchema.extend({
  items: createItemsSchema(itemBodySchema).refine(
    (items) => items.some(isScoredItem),
    createIssueText('common.items.issues.noScoredItem'),
  ),
  areaTypes: templateWriteSchema.shape.areaTypes.transform((typeNames) => typeNames ?? []),
  isInternal: createOptionalSchema(z.boolean(), false),
});

export const templateSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  passThreshold: z.number(),
  version: z.number(),
  /** Sorted by `order`. */
  items: z.array(templateItemSchema),
  /** The `typeName`s of the areas that it applies to. Empty means every area. */
  areaTypes: z.array(z.string()).default([]),
  /** Part of the version. Its inspections reach no recipient and no client. */
  isInternal: z.boolean().default(false),
  archived: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;

/** Returns the input of `templateBodySchema`, with stored values for what `write` leaves out. */
export function mergeTemplateWrite(stored: Template | undefined, write: TemplateWrite) {
  const storedItemById = new Map(stored?.items.map((item) => [item.id, item]));
  const items = write.items.map((item) => mergeItemWrite(storedItemById.get(item.id), item));
  return { ...stored, ...write, items };
}
