import { z } from 'zod';
import { createIssueText } from './messages';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** An optional query parameter, for which an empty value means the same as none. */
export function createParameterSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

export const rangeOrderCheck = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: createIssueText('common.validation.rangeOrder') },
);

export const limitParameterSchema = createParameterSchema(
  z.coerce.number().int().min(1).max(MAX_PAGE_SIZE),
);

export const pageQueryShape = {
  cursor: createParameterSchema(z.string().max(200)),
  limit: limitParameterSchema.transform((limit) => limit ?? DEFAULT_PAGE_SIZE),
};

const exportFormatSchema = z.enum(['csv', 'xlsx']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;
export const formatParameterSchema = createParameterSchema(exportFormatSchema);
