import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { createIssueText, idSchema, LIMITS, noteSchema } from '../common';

/** An item's result as it is sent and stored. `readAnswer` gives its answer by type. */
export const itemResultSchema = z.object({
  itemId: z.string(),
  rating: z.number().nullable(),
  /** With neither `rating` nor `value`, an answered result is N/A. */
  answered: z.boolean(),
  note: z.string(),
  photoIds: z.array(z.string()),
  /** A reading, a text, the chosen options, or a signer's name. */
  value: z
    .union([z.number(), z.string(), z.array(z.string())])
    .nullable()
    .default(null),
  /** The drawing that goes with a signer's name. See `encodeSignature`. */
  signaturePath: z.string().nullable().default(null),
  reasons: z.array(z.string()).default([]),
  /** Never shown to a recipient or a client, and never copied to a work order. */
  staffNote: z.string().default(''),
});
export type ItemResult = z.infer<typeof itemResultSchema>;
/** A result that may lack the fields which release 1.0 did not have. */
export type StoredItemResult = z.input<typeof itemResultSchema>;

const labelsSchema = z.array(noteSchema).overwrite(uniq);

const isEmptyValue = (value: unknown) =>
  value === null || value === '' || (Array.isArray(value) && value.length === 0);

// What fits depends on the template version; see `assertResultFits`.
export const itemResultBodySchema = z
  .object({
    itemId: idSchema,
    rating: z.number().nullish(),
    answered: z.boolean().nullish(),
    note: noteSchema.nullish(),
    photoIds: z
      .array(idSchema)
      .max(
        LIMITS.itemPhotoCount,
        createIssueText('common.items.issues.photoCount', { max: LIMITS.itemPhotoCount }),
      )
      .nullish(),
    value: z
      .union(
        [z.number(), noteSchema, labelsSchema],
        'Must be a number, a string or an array of strings',
      )
      .nullish(),
    signaturePath: z.string().max(LIMITS.signaturePathLength).nullish(),
    reasons: labelsSchema.nullish(),
    staffNote: noteSchema.nullish(),
  })
  .transform(({ value = null, ...body }): ItemResult => {
    const answered = body.answered ?? true;
    return {
      itemId: body.itemId,
      rating: answered ? (body.rating ?? null) : null,
      answered,
      note: body.note ?? '',
      photoIds: [...new Set(body.photoIds)],
      value: answered && !isEmptyValue(value) ? value : null,
      signaturePath: (answered && body.signaturePath) || null,
      reasons: body.reasons ?? [],
      staffNote: body.staffNote ?? '',
    };
  });

/** The returned fields are always in the same order. */
export function applyResultDefaults({
  itemId,
  rating = null,
  answered = false,
  note = '',
  photoIds = [],
  value = null,
  signaturePath = null,
  reasons = [],
  staffNote = '',
}: Partial<ItemResult> & Pick<ItemResult, 'itemId'>): ItemResult {
  return { itemId, rating, answered, note, photoIds, value, signaturePath, reasons, staffNote };
}

export function createEmptyResult(itemId: string): ItemResult {
  return applyResultDefaults({ itemId });
}

/** The inverse of `applyResultDefaults`, for storage. */
export function omitResultDefaults(result: ItemResult): StoredItemResult {
  const { itemId, rating, answered, note, photoIds } = result;
  const stored = { itemId, rating, answered, note, photoIds };
  for (const field of Object.keys(result) as (keyof ItemResult)[]) {
    if (field in stored || isEmptyValue(result[field])) continue;
    Object.assign(stored, { [field]: result[field] });
  }
  return stored;
}

/** Whether nothing has been entered for the item. */
export function isEmptyResult({ answered, note, staffNote, photoIds }: ItemResult): boolean {
  return !answered && (note + staffNote).trim() === '' && photoIds.length === 0;
}
