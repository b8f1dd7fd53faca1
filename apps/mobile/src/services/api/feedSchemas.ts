import {
  bootstrapReplySchema,
  changesReplySchema,
  FEED_KIND_NAMES,
  FEED_KINDS,
  type FeedKind,
  REMOVED_FIELDS,
  SETUP_KIND_NAMES,
} from '@tallywalk/core';
import { z } from 'zod';

/** A sync reply without the records that this release cannot parse. `recordErrors` has their errors. */
export type PartialReply<Reply> = Reply & { recordErrors: z.ZodError[] };

/** Parses each record on its own, so that one from a later server does not fail the whole reply. */
function createPartialSchema<Shape extends z.ZodRawShape>(
  replySchema: z.ZodObject<Shape>,
  kinds: FeedKind[],
) {
  // An earlier server omits the arrays of the kinds that it does not have.
  const listShape = Object.fromEntries<z.ZodType>([
    ...kinds.map((kind) => [kind, z.array(z.unknown()).default([])] as const),
    ...REMOVED_FIELDS.map((field) => [field, z.array(z.string()).default([])] as const),
  ]);
  return z.object<z.ZodRawShape>({ ...replySchema.shape, ...listShape }).transform((reply) => {
    const recordErrors: z.ZodError[] = [];
    for (const kind of kinds) {
      reply[kind] = (reply[kind] as unknown[]).flatMap<unknown>((record) => {
        const { data, error } = FEED_KINDS[kind].schema.safeParse(record);
        if (error) recordErrors.push(error);
        return data ?? [];
      });
    }
    return { ...reply, recordErrors } as PartialReply<z.output<typeof replySchema>>;
  });
}

export const partialBootstrapSchema = createPartialSchema(bootstrapReplySchema, SETUP_KIND_NAMES);
export const partialChangesSchema = createPartialSchema(changesReplySchema, FEED_KIND_NAMES);
