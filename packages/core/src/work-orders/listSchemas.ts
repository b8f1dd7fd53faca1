import { z } from 'zod';
import { idSchema } from '../common';
import { EMAIL_STATUSES } from '../inspections';
import { createParameterSchema, limitParameterSchema } from '../reports';
import { PRIORITIES, WORK_ORDER_STATUSES, workOrderSummarySchema } from './workOrderSchemas';

const DEFAULT_PAGE_SIZE = 50;

const pageQueryShape = {
  cursor: createParameterSchema(z.string().max(200)),
  limit: limitParameterSchema.transform((limit) => limit ?? DEFAULT_PAGE_SIZE),
};

export const workOrderListQuerySchema = z.object({
  /** `active` is `open` or `in_progress`. */
  status: createParameterSchema(z.enum(['active', ...WORK_ORDER_STATUSES])),
  siteId: createParameterSchema(idSchema),
  assigneeId: createParameterSchema(idSchema),
  inspectionId: createParameterSchema(idSchema),
  priority: createParameterSchema(z.enum(PRIORITIES)),
  /** `true` keeps active orders past their due time; `false` is no filter. */
  overdue: createParameterSchema(z.stringbool()),
  /** `true` keeps active orders at level 1 or above; `false` is no filter. */
  escalated: createParameterSchema(z.stringbool()),
  ...pageQueryShape,
});
export type WorkOrderListQuery = z.infer<typeof workOrderListQuerySchema>;

export const workOrderListReplySchema = z.object({
  /** Newest first. */
  workOrders: z.array(workOrderSummarySchema),
  nextCursor: z.string().nullable(),
});
export type WorkOrderListReply = z.infer<typeof workOrderListReplySchema>;

export const workOrderCountsQuerySchema = workOrderListQuerySchema.pick({
  siteId: true,
  assigneeId: true,
});
export type WorkOrderCountsQuery = z.infer<typeof workOrderCountsQuerySchema>;

const countsSchema = z.object({
  activeCount: z.number(),
  overdueCount: z.number(),
  escalatedCount: z.number(),
});

export const workOrderCountsReplySchema = countsSchema.extend({
  /** Omits sites with no active order. */
  sites: z.array(countsSchema.extend({ siteId: z.string() })),
});
export type WorkOrderCountsReply = z.infer<typeof workOrderCountsReplySchema>;

export const EMAIL_KINDS = [
  'score',
  'work_order',
  'escalation',
  'invitation',
  'password_reset',
  'test',
] as const;
export type EmailKind = (typeof EMAIL_KINDS)[number];

export const emailDeliverySchema = z.object({
  id: z.string(),
  kind: z.enum(EMAIL_KINDS),
  recipientEmail: z.string(),
  /** `null` until the first attempt. */
  subject: z.string().nullable(),
  status: z.enum(EMAIL_STATUSES),
  attemptCount: z.number(),
  lastError: z.string().nullable(),
  inspectionId: z.string().nullable(),
  workOrderId: z.string().nullable(),
  createdAt: z.string(),
  sentAt: z.string().nullable(),
  /** `null` unless the status is `pending`. */
  nextAttemptAt: z.string().nullable(),
});
export type EmailDelivery = z.infer<typeof emailDeliverySchema>;

export const emailLogQuerySchema = z.object({
  status: createParameterSchema(z.enum(EMAIL_STATUSES)),
  ...pageQueryShape,
});
export type EmailLogQuery = z.infer<typeof emailLogQuerySchema>;

export const emailLogReplySchema = z.object({
  /** Newest first. */
  deliveries: z.array(emailDeliverySchema),
  nextCursor: z.string().nullable(),
  /** Over the whole organisation, whatever the filter. */
  failedCount: z.number(),
});
export type EmailLogReply = z.infer<typeof emailLogReplySchema>;

export const emailRetryReplySchema = z.object({ queuedCount: z.number() });
