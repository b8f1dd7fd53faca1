import { z } from 'zod';
import {
  createParameterSchema,
  createTextSchema,
  dateSchema,
  formatParameterSchema,
  idSchema,
  LIMITS,
  pageQueryShape,
  rangeOrderCheck,
} from '../common';
import { PRIORITIES, WORK_ORDER_STATUSES, workOrderSummarySchema } from './workOrderSchemas';

const workOrderFilterSchema = z.object({
  /** A number, or words of the title, description, location or requester's name. */
  search: createParameterSchema(createTextSchema(LIMITS.nameLength)),
  /** The first and the last day of creation, in the organisation's time zone. */
  from: createParameterSchema(dateSchema),
  to: createParameterSchema(dateSchema),
  /** `active` is `open` or `in_progress`. */
  status: createParameterSchema(z.enum(['active', ...WORK_ORDER_STATUSES])),
  siteId: createParameterSchema(idSchema),
  clientName: createParameterSchema(createTextSchema(LIMITS.nameLength)),
  assigneeId: createParameterSchema(idSchema),
  areaId: createParameterSchema(idSchema),
  itemId: createParameterSchema(idSchema),
  /** Keeps the orders that came from this inspection, or took a finding of it. */
  inspectionId: createParameterSchema(idSchema),
  priority: createParameterSchema(z.enum(PRIORITIES)),
  /** `true` keeps active orders past their due time; `false` is no filter. */
  overdue: createParameterSchema(z.stringbool()),
  /** `true` keeps the on-time report's late orders, and applies `from` and `to` to `countedDueAt`. */
  late: createParameterSchema(z.stringbool()),
  /** `true` keeps active orders at level 1 or above; `false` is no filter. */
  escalated: createParameterSchema(z.stringbool()),
  /** `true` keeps active orders whose assignee is deactivated or removed; `false` is no filter. */
  inactiveAssignee: createParameterSchema(z.stringbool()),
  /** `created`, the default, is newest first. `due` is soonest first. */
  sort: createParameterSchema(z.enum(['created', 'due'])),
});
export type WorkOrderFilter = z.infer<typeof workOrderFilterSchema>;

export const workOrderExportQuerySchema = workOrderFilterSchema
  .extend({ format: formatParameterSchema })
  .check(rangeOrderCheck);

export const workOrderListQuerySchema = workOrderFilterSchema
  .extend(pageQueryShape)
  .check(rangeOrderCheck);
export type WorkOrderListQuery = z.infer<typeof workOrderListQuerySchema>;

const workOrderListEntrySchema = workOrderSummarySchema.extend({
  areaLabel: z.string().nullable(),
});
export type WorkOrderListEntry = z.infer<typeof workOrderListEntrySchema>;

export const workOrderListReplySchema = z.object({
  workOrders: z.array(workOrderListEntrySchema),
  nextCursor: z.string().nullable(),
});
export type WorkOrderListReply = z.infer<typeof workOrderListReplySchema>;

export const workOrderCountsQuerySchema = workOrderFilterSchema.pick({
  siteId: true,
  clientName: true,
  assigneeId: true,
});
export type WorkOrderCountsQuery = z.infer<typeof workOrderCountsQuerySchema>;

const countsSchema = z.object({
  activeCount: z.number(),
  overdueCount: z.number(),
  escalatedCount: z.number(),
  inactiveAssigneeCount: z.number(),
});

export const workOrderCountsReplySchema = countsSchema.extend({
  /** Omits sites with no active order. */
  sites: z.array(countsSchema.extend({ siteId: z.string() })),
});
export type WorkOrderCountsReply = z.infer<typeof workOrderCountsReplySchema>;
