import { z } from 'zod';
import {
  createLineSchema,
  createOptionalSchema,
  idSchema,
  LIMITS,
  noteSchema,
  timestampSchema,
} from '../common';
import { EMAIL_STATUSES } from '../inspections';

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const WORK_ORDER_STATUSES = [
  'open',
  'in_progress',
  'completed',
  'closed',
  'cancelled',
] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

const EVENT_TYPES = ['created', 'status', 'reassigned', 'escalated', 'note'] as const;

const eventBodySchema = z.object({
  id: idSchema,
  type: z.enum(EVENT_TYPES),
  text: createOptionalSchema(noteSchema, ''),
  at: timestampSchema,
  fromStatus: createOptionalSchema(z.enum(WORK_ORDER_STATUSES), null),
  toStatus: createOptionalSchema(z.enum(WORK_ORDER_STATUSES), null),
});

export const workOrderBodySchema = z.object({
  siteId: idSchema,
  areaId: createOptionalSchema(idSchema, null),
  inspectionId: createOptionalSchema(idSchema, null),
  itemId: createOptionalSchema(idSchema, null),
  title: createLineSchema(LIMITS.nameLength, 'Enter a title'),
  description: createOptionalSchema(noteSchema, ''),
  priority: z.enum(PRIORITIES),
  assigneeId: idSchema,
  status: z.enum(WORK_ORDER_STATUSES),
  dueAt: timestampSchema,
  completionNote: createOptionalSchema(noteSchema, null),
  photoIds: z
    .array(idSchema)
    .nullish()
    .transform((photoIds) => [...new Set(photoIds)]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  changedFields: createOptionalSchema(z.array(z.string()), null),
  events: z.array(eventBodySchema),
});
export type WorkOrderBody = z.infer<typeof workOrderBodySchema>;

const workOrderEventSchema = z.object({
  id: z.string(),
  workOrderId: z.string(),
  type: z.enum(EVENT_TYPES),
  byUserId: z.string().nullable(),
  text: z.string(),
  at: z.string(),
  fromStatus: z.enum(WORK_ORDER_STATUSES).nullable(),
  toStatus: z.enum(WORK_ORDER_STATUSES).nullable(),
  /** Set on `escalated` events only. */
  escalation: z
    .object({
      level: z.number(),
      recipients: z.array(z.object({ userId: z.string(), status: z.enum(EMAIL_STATUSES) })),
    })
    .optional(),
});
export type WorkOrderEvent = z.infer<typeof workOrderEventSchema>;

export const workOrderSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  siteId: z.string(),
  areaId: z.string().nullable(),
  inspectionId: z.string().nullable(),
  itemId: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  assigneeId: z.string(),
  createdById: z.string(),
  status: z.enum(WORK_ORDER_STATUSES),
  dueAt: z.string(),
  escalationLevel: z.number(),
  completionNote: z.string().nullable(),
  photoIds: z.array(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Oldest first. */
  events: z.array(workOrderEventSchema),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;
