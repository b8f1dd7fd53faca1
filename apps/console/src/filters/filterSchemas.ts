import { getMatchKey, idSchema, type Site } from '@tallywalk/core';
import { z } from 'zod';

/** An optional URL parameter whose invalid values are read as absent. */
export function createLenientSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

/** An optional URL parameter that must be a key of `recordById`. */
export function createKnownIdSchema(recordById: ReadonlyMap<string, unknown>) {
  return createLenientSchema(idSchema.refine((id) => recordById.has(id)));
}

/** An optional URL parameter that must be the client of one of `sites`. It gives their spelling. */
export function createKnownClientSchema(sites: readonly Site[]) {
  const findSpelling = (name: string) =>
    sites.find(({ clientName }) => clientName && getMatchKey(clientName) === getMatchKey(name))
      ?.clientName ?? undefined;
  return createLenientSchema(z.string().transform(findSpelling));
}
