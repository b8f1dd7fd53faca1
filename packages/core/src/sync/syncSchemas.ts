import { z } from 'zod';
import { userSchema } from '../accounts';
import { inspectionSchema, inspectionSummarySchema } from '../inspections';
import {
  areaSchema,
  escalationRuleSchema,
  organisationSchema,
  siteSchema,
  templateSchema,
} from '../setup';
import { workOrderSchema } from '../work-orders';

/** Includes archived records and inactive users, because past records refer to them. */
export const bootstrapReplySchema = z.object({
  organisation: organisationSchema,
  sites: z.array(siteSchema),
  areas: z.array(areaSchema),
  templates: z.array(templateSchema),
  users: z.array(userSchema),
  escalationRules: z.array(escalationRuleSchema),
  epoch: z.string(),
  cursor: z.string(),
});
export type BootstrapReply = z.infer<typeof bootstrapReplySchema>;

export const changesQuerySchema = z.object({ since: z.string().min(1).max(1024) });

/** The arrays hold changed records only. `organisation` and `epoch` are always present. */
export const changesReplySchema = bootstrapReplySchema.extend({
  inspections: z.array(z.union([inspectionSchema, inspectionSummarySchema])),
  workOrders: z.array(workOrderSchema),
  removedWorkOrderIds: z.array(z.string()),
  /**
   * The first calendar day from which the feed has delivered every inspection, or `null` once it
   * has delivered the whole history.
   */
  historyCompleteFrom: z.string().nullable(),
  hasMore: z.boolean(),
});
export type ChangesReply = z.infer<typeof changesReplySchema>;

/** The whole reply to an upload whose sender may not read the record. */
export const acknowledgementSchema = z.object({ id: z.string() });

export const timeReplySchema = z.object({ time: z.iso.datetime() });
export type TimeReply = z.infer<typeof timeReplySchema>;
