import { z } from 'zod';
import {
  createIssueText,
  createLineSchema,
  createOptionalLineSchema,
  createOptionalSchema,
  emailSchema,
  idSchema,
  LIMITS,
  noteSchema,
  timestampSchema,
} from '../common';
import { inspectionSchema, recipientStatusSchema } from '../inspections';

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

/** The fields that merge by last write wins. */
export const EDITABLE_WORK_ORDER_FIELDS = [
  'title',
  'description',
  'siteId',
  'areaId',
  'priority',
  'assigneeId',
  'dueAt',
] as const;
export type EditableWorkOrderField = (typeof EDITABLE_WORK_ORDER_FIELDS)[number];

/** The rules of the work order form, which are also those of the request body. */
export const workOrderFormSchema = z.object({
  title: createLineSchema(LIMITS.nameLength, createIssueText('common.validation.titleRequired')),
  description: createOptionalSchema(noteSchema, ''),
  siteId: z.guid(createIssueText('common.validation.siteRequired')).toLowerCase(),
  areaId: createOptionalSchema(idSchema, null),
  priority: z.enum(PRIORITIES),
  assigneeId: z.guid(createIssueText('common.validation.assigneeRequired')).toLowerCase(),
  dueAt: timestampSchema,
  photoIds: z
    .array(idSchema)
    .nullish()
    .transform((photoIds) => [...new Set(photoIds)]),
});
export type WorkOrderForm = z.infer<typeof workOrderFormSchema>;

/** Who asked for the work. Either part can be empty, and a requester with neither is `null`. */
export const requesterSchema = z
  .object({
    name: createOptionalLineSchema(LIMITS.nameLength),
    email: z
      .preprocess(
        (email) => (typeof email === 'string' && email.trim() === '' ? null : email),
        emailSchema.nullish(),
      )
      .optional(),
  })
  .transform(({ name, email }) =>
    name || email ? { name: name ?? '', email: email ?? '' } : null,
  );

export const COMPLETION_NOTE_MESSAGE = 'Add a note saying what was done';
export const completionNoteSchema = noteSchema.min(
  1,
  createIssueText('common.validation.completionNoteRequired'),
);

const eventBodySchema = z.object({
  id: idSchema,
  type: z.enum(EVENT_TYPES),
  text: createOptionalSchema(noteSchema, ''),
  at: timestampSchema,
  fromStatus: createOptionalSchema(z.enum(WORK_ORDER_STATUSES), null),
  toStatus: createOptionalSchema(z.enum(WORK_ORDER_STATUSES), null),
  /** On a completion: its author was told that clients and the requester will see its photos. */
  isProof: z.boolean().optional(),
  /** On a note: another inspection in which the order's item was found failing. */
  findingInspectionId: idSchema.optional(),
});
export type WorkOrderEventBody = z.infer<typeof eventBodySchema>;

/** One write. `photoIds` and `events` need hold only what the write adds. */
export const workOrderBodySchema = workOrderFormSchema.extend({
  /** Identifies the write, so that a repeat changes nothing. */
  writeId: createOptionalSchema(idSchema, null),
  inspectionId: createOptionalSchema(idSchema, null),
  itemId: createOptionalSchema(idSchema, null),
  /** In a creation, which can arrive before its inspection: whether that is internal. */
  isInspectionInternal: z.boolean().optional(),
  requester: createOptionalSchema(requesterSchema, null),
  status: z.enum(WORK_ORDER_STATUSES),
  completionNote: createOptionalSchema(noteSchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  changedFields: createOptionalSchema(z.array(z.string()), null),
  events: z.array(eventBodySchema),
});
export type WorkOrderBody = z.infer<typeof workOrderBodySchema>;

/** A write as the server accepts it, which may leave the due time to the site's rule. */
export const workOrderPutBodySchema = workOrderBodySchema.extend({
  dueAt: timestampSchema.nullish(),
});
export type WorkOrderPutBody = z.infer<typeof workOrderPutBodySchema>;

export const workOrderRequestBodySchema = workOrderPutBodySchema.extend({
  /** Adds the write's outcome to a reply that would be the id alone. It is not part of the write. */
  includesOutcome: z.boolean().optional(),
});

const workOrderEventSchema = z.object({
  id: z.string(),
  workOrderId: z.string(),
  type: z.enum(EVENT_TYPES),
  byUserId: z.string().nullable(),
  text: z.string(),
  at: z.string(),
  fromStatus: z.enum(WORK_ORDER_STATUSES).nullable(),
  toStatus: z.enum(WORK_ORDER_STATUSES).nullable(),
  /** The photos that the event's write added. */
  photoIds: z.array(z.string()).optional(),
  /** Set on a completion. */
  completionNote: z.string().optional(),
  isProof: z.boolean().optional(),
  findingInspectionId: z.string().optional(),
  /** Set on a `reassigned` event: the new assignee. */
  assigneeId: z.string().optional(),
  /** Set on a `note` that a former assignee sent as a transition: its `toStatus`. */
  attemptedStatus: z.enum(WORK_ORDER_STATUSES).optional(),
  /** Set on a `status` event, unless release 1.0 stored it: whether it changed the status. */
  hasEffect: z.boolean().optional(),
  /** Set with `hasEffect`: the status against which the transition was judged. */
  statusBefore: z.enum(WORK_ORDER_STATUSES).optional(),
  /** Set on an action that was ignored because its sender had been deactivated or had lost the site. */
  isSenderInactive: z.boolean().optional(),
  /** A status stored by release 1.0 that a replay contradicts. Replays start here, after this event. */
  baselineStatus: z.enum(WORK_ORDER_STATUSES).optional(),
  /** Set on `escalated` events only. */
  escalation: z
    .object({
      level: z.number(),
      recipients: z.array(
        recipientStatusSchema.extend({
          userId: z.string(),
          /** `false`, with the status `failed`, for a user who had no address at the time. */
          hasEmail: z.boolean().optional(),
        }),
      ),
    })
    .optional(),
});
export type WorkOrderEvent = z.infer<typeof workOrderEventSchema>;

const editedValuesSchema = z
  .object({
    title: z.string(),
    description: z.string(),
    siteId: z.string(),
    areaId: z.string().nullable(),
    priority: z.enum(PRIORITIES),
    assigneeId: z.string(),
    dueAt: z.string(),
  })
  .partial();

const appliedWriteSchema = z.object({
  /** Absent from a write that release 1.0 stored. */
  writeId: z.string().optional(),
  userId: z.string(),
  /** `updatedAt` as sent. */
  sentAt: z.string(),
  /** `updatedAt` clamped to the server's clock, which orders the write. */
  at: z.string(),
  isCreation: z.boolean(),
  fields: z.array(z.enum(EDITABLE_WORK_ORDER_FIELDS)),
  photoIds: z.array(z.string()),
  // The values that the write set, for the history and for the rights of former assignees.
  ...editedValuesSchema.pick({ assigneeId: true, priority: true, dueAt: true }).shape,
  /** The edit of a deactivated sender, which is kept for the history only. */
  ignoredValues: editedValuesSchema.optional(),
  /** `ignoredValues` are instead those that would open the order to a sender who had lost its site. */
  isSiteRevoked: z.boolean().optional(),
});
export type AppliedWrite = z.infer<typeof appliedWriteSchema>;

export const workOrderSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The organisation's serial number. `null` until the server has stored the order. */
  number: z.number().nullable().default(null),
  siteId: z.string(),
  areaId: z.string().nullable(),
  inspectionId: z.string().nullable(),
  itemId: z.string().nullable(),
  /** The other inspections whose finding on the same item was added to it. */
  linkedInspectionIds: z.array(z.string()).default([]),
  /** `email` is empty for all but the site's supervisors and the admins. */
  requester: z.object({ name: z.string(), email: z.string() }).nullable().default(null),
  title: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  assigneeId: z.string(),
  createdById: z.string(),
  status: z.enum(WORK_ORDER_STATUSES),
  dueAt: z.string(),
  /** The due time that it is judged by: the first that passed. `null` if it was cancelled before. */
  countedDueAt: z.string().nullable().default(null),
  escalationLevel: z.number(),
  /** The users named on the levels that it has reached, who may read it at any site. */
  escalatedToIds: z.array(z.string()).optional(),
  /** When its present assignee first opened it or wrote to it. */
  seenAt: z.string().nullable().default(null),
  /** The time of the completion that stands. `null` unless it is completed or closed. */
  completedAt: z.string().nullable().default(null),
  completionNote: z.string().nullable(),
  photoIds: z.array(z.string()),
  /** The photos of that completion that people outside the staff may see. */
  proofPhotoIds: z.array(z.string()).default([]),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type WorkOrderSummary = z.infer<typeof workOrderSummarySchema>;

export const workOrderSchema = workOrderSummarySchema.extend({
  /** Oldest first. */
  events: z.array(workOrderEventSchema),
  /** Oldest first, so the last write that names a field is the version of that field. */
  writes: z.array(appliedWriteSchema),
  /** Set while the latest attempt to send the assignee "Assigned to you" has failed. */
  failedAssignmentEmail: z.object({ userId: z.string(), willRetry: z.boolean() }).optional(),
  /** For a reader who lacks the site: the inspection, reduced to the item that the order came from. */
  sourceItem: inspectionSchema.pick({ items: true, results: true, passThreshold: true }).optional(),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;
