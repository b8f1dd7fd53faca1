import { z } from 'zod';
import { createParameterSchema, pageQueryShape } from '../common';
import { EMAIL_STATUSES } from '../inspections';

export const EMAIL_KINDS = [
  'score',
  'daily_summary',
  'monthly_review',
  'void_notice',
  'work_order',
  'escalation',
  'inactive_assignee',
  'former_inspector',
  'morning',
  'request_fixed',
  'invitation',
  'password_reset',
  'test',
] as const;
export type EmailKind = (typeof EMAIL_KINDS)[number];

/** Why a queued message is not to be sent. */
export const EMAIL_SKIP_REASONS = [
  'recipient_removed',
  'unsubscribed',
  'user_deactivated',
  'address_changed',
  'obsolete',
] as const;
export type EmailSkipReason = (typeof EMAIL_SKIP_REASONS)[number];

/** Why the latest attempt did not succeed. */
export const EMAIL_ERROR_CODES = ['send_failed', 'throttled', 'render_failed'] as const;

/** A `skipped` delivery shows in the log only. It counts towards no status and no failure count. */
export const DELIVERY_STATUSES = [...EMAIL_STATUSES, 'skipped'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const emailDeliverySchema = z.object({
  id: z.string(),
  kind: z.enum(EMAIL_KINDS),
  recipientEmail: z.string(),
  /** `null` until the first attempt. */
  subject: z.string().nullable(),
  status: z.enum(DELIVERY_STATUSES),
  skipReason: z.enum(EMAIL_SKIP_REASONS).nullable(),
  attemptCount: z.number(),
  errorCode: z.enum(EMAIL_ERROR_CODES).nullable(),
  /** The mail server's reply, or the connection's error. */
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
  status: createParameterSchema(z.enum(DELIVERY_STATUSES)),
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

export const queuedEmailsReplySchema = z.object({ queuedCount: z.number() });
export type QueuedEmailsReply = z.infer<typeof queuedEmailsReplySchema>;
