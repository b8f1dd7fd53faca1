import { z } from 'zod';
import { createIssueText, createOptionalSchema, messageSchema } from '../common';

export const areaImportBodySchema = z.object({
  text: z
    .string(createIssueText('common.validation.rowsRequired'))
    .regex(/\S/, createIssueText('common.validation.rowsRequired')),
  dryRun: createOptionalSchema(z.boolean(), false),
});
export type AreaImportBody = z.infer<typeof areaImportBodySchema>;

const areaImportRowSchema = z.object({
  /** Counted from 1, including title, header and empty rows. */
  row: z.number(),
  siteName: z.string(),
  /** The stored name where the row matches an area. */
  areaName: z.string(),
  code: z.string().nullable(),
  outcome: z.enum(['created', 'updated', 'unchanged', 'repeated']),
  /** Whether the area or its site is archived. An import restores neither. */
  archived: z.boolean(),
});
export type AreaImportRow = z.infer<typeof areaImportRowSchema>;

export const areaImportReplySchema = z.object({
  createdSiteCount: z.number(),
  createdAreaCount: z.number(),
  /** Areas that had no code and take the code of their row. */
  updatedAreaCount: z.number(),
  unchangedCount: z.number(),
  /** The part of `unchangedCount` that names the same area as an earlier row. */
  repeatedCount: z.number(),
  /** A bounded sample, in which repeated rows come first and unchanged rows last. */
  previewRows: z.array(areaImportRowSchema),
});
export type AreaImportReply = z.infer<typeof areaImportReplySchema>;

/** The `details` of `invalid_rows`. */
export const rowIssuesSchema = z.array(
  messageSchema.extend({ row: z.number(), message: z.string() }),
);
export type RowIssue = z.infer<typeof rowIssuesSchema>[number];
