import { z } from 'zod';
import {
  createIssueText,
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  LIMITS,
  nameSchema,
} from '../common';

export const siteBodySchema = z.object({
  name: nameSchema,
  /** Left out, it keeps the stored value. Empty text clears it, as `null` does. */
  clientName: createTextSchema(LIMITS.nameLength)
    .transform((name) => name.replace(/\s+/g, ' ') || null)
    .nullish(),
  recipientEmails: z
    .array(emailSchema)
    .overwrite((emails) => [...new Set(emails)])
    .max(
      LIMITS.siteRecipientCount,
      createIssueText('common.validation.tooManyRecipients', {
        maxCount: LIMITS.siteRecipientCount,
      }),
    ),
  escalationRuleId: createOptionalSchema(idSchema, null),
  archived: createOptionalSchema(z.boolean(), false),
});
export type SiteBody = z.infer<typeof siteBodySchema>;

export const siteSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  clientName: z.string().nullable().catch(null),
  recipientEmails: z.array(z.string()),
  escalationRuleId: z.string().nullable(),
  archived: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

export const areaBodySchema = z.object({
  siteId: idSchema,
  name: nameSchema,
  code: createTextSchema(LIMITS.nameLength)
    .nullish()
    .transform((code) => code || null),
  archived: createOptionalSchema(z.boolean(), false),
});

export const areaSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  name: z.string(),
  code: z.string().nullable(),
  archived: z.boolean(),
});
export type Area = z.infer<typeof areaSchema>;
