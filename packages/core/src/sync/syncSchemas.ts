import { z } from 'zod';
import { createParameterSchema } from '../common';
import { organisationSchema } from '../setup';
import {
  FEED_KINDS,
  type KindDefinition,
  REMOVED_FIELDS,
  type RemovedField,
  SETUP_KIND_NAMES,
  SETUP_KINDS,
} from './recordKinds';

function createListShape<Kinds extends Record<string, KindDefinition>>(kinds: Kinds) {
  const entries = Object.entries(kinds).map(([kind, { schema }]) => [kind, z.array(schema)]);
  return Object.fromEntries(entries) as {
    -readonly [Kind in keyof Kinds]: z.ZodArray<Kinds[Kind]['schema']>;
  };
}

const removedIdsShape = Object.fromEntries(
  REMOVED_FIELDS.map((field) => [field, z.array(z.string())]),
) as Record<RemovedField, z.ZodArray<z.ZodString>>;

export const bootstrapQuerySchema = z.object({
  /** The lists to fill, separated by commas. The others are then empty. */
  kinds: createParameterSchema(
    z
      .string()
      .transform((kinds) => kinds.split(','))
      .pipe(z.array(z.enum(SETUP_KIND_NAMES))),
  ),
});

/** Includes archived records and inactive users, because past records refer to them. */
export const bootstrapReplySchema = z.object({
  organisation: organisationSchema,
  ...createListShape(SETUP_KINDS),
  epoch: z.string(),
  cursor: z.string(),
});
export type BootstrapReply = z.infer<typeof bootstrapReplySchema>;

export const changesQuerySchema = z.object({
  since: z.string().min(1).max(1024),
  /** The number of records that the phone has yet to send. */
  pendingCount: z.coerce.number().int().min(0).max(1_000_000).optional(),
});

/** The arrays hold changed records only. `organisation` and `epoch` are always present. */
export const changesReplySchema = bootstrapReplySchema.extend({
  ...createListShape(FEED_KINDS),
  ...removedIdsShape,
  /**
   * The first calendar day from which the feed has delivered every inspection, or `null` once it
   * has delivered the whole history.
   */
  historyCompleteFrom: z.string().nullable(),
  hasMore: z.boolean(),
});
export type ChangesReply = z.infer<typeof changesReplySchema>;

/** The `details` of `cursor_expired`. Only after `restored` can the server lack acknowledged work. */
export interface CursorExpiry {
  reason: 'restored' | 'access_changed';
}

/** The whole reply to an upload whose sender may not read the record. */
export const acknowledgementSchema = z.object({ id: z.string() });

export const workOrderAcknowledgementSchema = acknowledgementSchema.extend({
  hasIgnoredTransition: z.boolean().optional(),
  hasUnlinkedFinding: z.boolean().optional(),
});
export type WorkOrderAcknowledgement = z.infer<typeof workOrderAcknowledgementSchema>;

export const timeReplySchema = z.object({ time: z.iso.datetime() });
export type TimeReply = z.infer<typeof timeReplySchema>;
