import { idSchema } from '@tallywalk/core';
import type { z } from 'zod';

/** An optional URL parameter whose invalid values are read as absent. */
export function createLenientSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

/** An optional URL parameter that must be a key of `recordById`. */
export function createKnownIdSchema(recordById: ReadonlyMap<string, unknown>) {
  return createLenientSchema(idSchema.refine((id) => recordById.has(id)));
}
