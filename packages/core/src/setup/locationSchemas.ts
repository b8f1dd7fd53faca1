import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import {
  createIssueText,
  createOptionalLineSchema,
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  LIMITS,
  nameSchema,
} from '../common';
import { recipientSettingSchema, recipientSettingWriteSchema } from './recipientSchemas';

export const siteBodySchema = z.object({
  name: nameSchema,
  /** Left out, it keeps the stored value. Empty text clears it, as `null` does. */
  clientName: createOptionalLineSchema(LIMITS.nameLength),
  recipientEmails: z
    .array(emailSchema)
    .overwrite(uniq)
    .max(
      LIMITS.siteRecipientCount,
      createIssueText('common.validation.tooManyRecipients', {
        maxCount: LIMITS.siteRecipientCount,
      }),
    ),
  /** Left out, it keeps the stored value. */
  recipientSettings: z.array(recipientSettingWriteSchema).max(LIMITS.siteRecipientCount).nullish(),
  escalationRuleId: createOptionalSchema(idSchema, null),
  /** Left out, each of these two keeps its stored value. */
  defaultAssigneeId: idSchema.nullish(),
  acceptsRequests: z.boolean().nullish(),
  archived: createOptionalSchema(z.boolean(), false),
});
export type SiteBody = z.infer<typeof siteBodySchema>;

export const siteSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  clientName: z.string().nullable().catch(null),
  recipientEmails: z.array(z.string()),
  /** An address with no entry has the defaults. `listRecipientSettings` fills them in. */
  recipientSettings: z.array(recipientSettingSchema).default([]),
  escalationRuleId: z.string().nullable(),
  /** Who is assigned the site's requests. */
  defaultAssigneeId: z.string().nullable().default(null),
  acceptsRequests: z.boolean().default(false),
  archived: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

export const areaBodySchema = z.object({
  siteId: idSchema,
  name: nameSchema,
  code: createTextSchema(LIMITS.nameLength)
    .nullish()
    .transform((code) => code || null),
  /** Left out, each of these two keeps its stored value. */
  groupName: createOptionalLineSchema(LIMITS.nameLength),
  typeName: createOptionalLineSchema(LIMITS.nameLength),
  archived: createOptionalSchema(z.boolean(), false),
});
export type AreaBody = z.infer<typeof areaBodySchema>;

export const areaSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  name: z.string(),
  code: z.string().nullable(),
  /** A floor, wing or ward. */
  groupName: z.string().nullable().default(null),
  /** The kind of room, which a template's `areaTypes` refer to. */
  typeName: z.string().nullable().default(null),
  /** The last segment of its door label's address. Empty for a reader who may not inspect it. */
  labelToken: z.string().default(''),
  archived: z.boolean(),
});
export type Area = z.infer<typeof areaSchema>;
