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

const wordedMessageSchema = messageSchema.extend({ message: z.string() });

/** Also an entry of the `details` of `invalid_rows`. */
const rowIssueSchema = wordedMessageSchema.extend({ row: z.number() });
export type RowIssue = z.infer<typeof rowIssueSchema>;

export const areaImportReplySchema = z.object({
  createdSiteCount: z.number(),
  createdAreaCount: z.number(),
  /** Rows that change a stored area or its site's client. */
  updatedAreaCount: z.number(),
  unchangedCount: z.number(),
  /** The part of `unchangedCount` that names the same area as an earlier row. */
  repeatedCount: z.number(),
  /** A bounded sample, in which repeated rows come first and unchanged rows last. */
  previewRows: z.array(areaImportRowSchema),
  /** Titles, totals and repeated headers. `excludedRows` is a bounded sample, with the reasons. */
  excludedCount: z.number(),
  excludedRows: z.array(rowIssueSchema),
  warnings: z.array(wordedMessageSchema),
});
export type AreaImportReply = z.infer<typeof areaImportReplySchema>;
