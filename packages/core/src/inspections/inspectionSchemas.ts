import { z } from 'zod';
import {
  createIssueText,
  createLineSchema,
  createOptionalSchema,
  idSchema,
  LIMITS,
  timestampSchema,
} from '../common';
import { itemResultBodySchema, itemResultSchema, templateItemSchema } from '../items';
import { templateBodySchema } from '../setup';

export const EMAIL_STATUSES = ['pending', 'sent', 'failed'] as const;
export type EmailStatus = (typeof EMAIL_STATUSES)[number];

export const recipientStatusSchema = z.object({
  status: z.enum(EMAIL_STATUSES),
  /** Set on a pending e-mail that the mail server has already failed to accept. */
  willRetry: z.boolean().optional(),
});

export const inspectionBodySchema = z.object({
  siteId: idSchema,
  areaId: idSchema,
  templateId: idSchema,
  templateVersion: z.int32(),
  startedAt: timestampSchema,
  submittedAt: timestampSchema,
  results: z
    .array(itemResultBodySchema)
    .max(LIMITS.templateItemCount, `results can have ${LIMITS.templateItemCount} entries at most`)
    .refine(
      (results) => new Set(results.map((result) => result.itemId)).size === results.length,
      'results must not repeat an itemId',
    ),
});
export type InspectionBody = z.infer<typeof inspectionBodySchema>;

/** The `details.reason` of an `unknown_reference` that `templateContent` can resolve. */
export const TEMPLATE_VERSION_MISSING = 'template_version_missing';

export const inspectionPutBodySchema = inspectionBodySchema.extend({
  /** The content of `templateVersion`, for a server that has lost it in a restore. */
  templateContent: templateBodySchema
    .pick({ items: true, passThreshold: true, isInternal: true })
    .nullish(),
});
export type InspectionPutBody = z.infer<typeof inspectionPutBodySchema>;

export const inspectionSummarySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  siteId: z.string(),
  areaId: z.string(),
  templateId: z.string(),
  templateVersion: z.number(),
  inspectorId: z.string(),
  /** Set for a client, who gets no list of users. */
  inspectorName: z.string().optional(),
  /** The server always replies `synced`; `draft` and `submitted` exist on the phone only. */
  status: z.enum(['draft', 'submitted', 'synced']),
  startedAt: z.string(),
  submittedAt: z.string(),
  scorePercent: z.number(),
  passed: z.boolean(),
  /** This field and the next are absent only from a record that release 1.0 sent or cached. */
  failedCriticalItemIds: z.array(z.string()).optional(),
  isPartial: z.boolean().optional(),
  /** Empty for a client. */
  emailStatus: z.enum([...EMAIL_STATUSES, '']),
  /** Set while the score waits for an admin to send it. `emailStatus` is then `pending`. */
  isScoreWithheld: z.boolean().optional(),
  /** Set if its template version is internal. */
  isInternal: z.boolean().optional(),
  /** `null` unless it is voided, and absent from a record that the server has not sent. */
  voidedAt: z.string().nullish(),
  voidReason: z.string().nullish(),
  /** Set with `voidedAt`. A client gets `voidedByName` too. */
  voidedById: z.string().optional(),
  voidedByName: z.string().optional(),
  updatedAt: z.string(),
});
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;

export const inspectionSchema = inspectionSummarySchema.extend({
  results: z.array(itemResultSchema),
  items: z.array(templateItemSchema),
  passThreshold: z.number(),
  recipients: z.array(
    recipientStatusSchema.extend({
      email: z.string(),
      /** Set where `status` is that of a daily summary, which `emailStatus` leaves out. */
      isInSummary: z.boolean().optional(),
    }),
  ),
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const voidBodySchema = z.object({
  reason: createLineSchema(LIMITS.noteLength, createIssueText('common.voiding.reasonRequired')),
});

export const photoFieldsSchema = z.object({ takenAt: createOptionalSchema(timestampSchema, null) });

export const photoUploadReplySchema = z.object({
  id: z.string(),
  /** Omitted in the reply to a deactivated user. */
  remotePath: z.string().optional(),
  /** Lower-case hexadecimal digest of the bytes received. */
  sha256: z.string(),
});
