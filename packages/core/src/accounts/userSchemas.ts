import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import {
  createIssueText,
  createOptionalSchema,
  createParameterSchema,
  emailSchema,
  idSchema,
  LIMITS,
  localeSchema,
  nameSchema,
} from '../common';
import { ROLES } from './roles';
import { usernameSchema } from './signInNames';

export const passwordSchema = z
  .string(createIssueText('common.validation.passwordRequired'))
  .min(
    LIMITS.minPasswordLength,
    createIssueText('common.validation.tooShort', { minLength: LIMITS.minPasswordLength }),
  )
  .max(
    LIMITS.maxPasswordLength,
    createIssueText('common.validation.tooLong', { maxLength: LIMITS.maxPasswordLength }),
  );

/** An omitted field keeps the stored value. `null` or blank text clears it. */
function createClearableSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())
    .nullish();
}

export const userBodySchema = z.object({
  name: nameSchema,
  /** `findSignInIssue` has the rules for this field and `username`. */
  email: createClearableSchema(emailSchema),
  username: createClearableSchema(usernameSchema),
  role: z.enum(ROLES),
  active: z.boolean(),
  /** Left out, it keeps the stored value. */
  locale: localeSchema.nullish(),
  /** `resolveSiteAccess` has the rules for this field and `siteIds`. */
  hasAllSites: z.boolean().nullish(),
  siteIds: z.array(idSchema).overwrite(uniq).nullish(),
  password: createOptionalSchema(passwordSchema, null),
  /** Whether the password outlasts a new `email`. By default, only one that an admin set does. */
  keepsPassword: z.boolean().nullish(),
});
export type UserBody = z.infer<typeof userBodySchema>;

/** What users can change for themselves. A field that is left out keeps its value. */
export const preferencesBodySchema = userBodySchema
  .pick({ locale: true })
  .extend({ receivesMorningEmail: z.boolean().optional() });
export type PreferencesBody = z.infer<typeof preferencesBodySchema>;

/** The parameters of a call that leaves a user inactive. */
export const deactivationQuerySchema = z.object({
  /** The user who takes over their active work orders. */
  reassignToId: createParameterSchema(idSchema),
  /** Leaves their address on the sites' recipient lists. */
  keepsScoreEmails: createParameterSchema(z.stringbool()),
  /** Revokes their tokens, so that their phone cannot upload its queue. */
  signsOut: createParameterSchema(z.stringbool()),
});
export type DeactivationQuery = z.infer<typeof deactivationQuerySchema>;

export const userSchema = z.object({
  id: z.string(),
  /** `null` once the user is removed from the organisation. */
  orgId: z.string().nullable(),
  name: z.string(),
  /** Empty, and `username` is `null`, where the user has none or the reader may not see it. */
  email: z.string(),
  username: z.string().nullable().catch(null),
  hasEmail: z.boolean().catch(true),
  role: z.enum(ROLES),
  /** Set on a client who was staff, and whom past records may therefore name. */
  wasStaff: z.boolean().optional(),
  active: z.boolean(),
  /** Gives the language only. `null` follows the device, then the organisation. */
  locale: localeSchema.nullable().catch(null),
  /** The fallback is for a record of release 1.0, in which every user had all sites. */
  hasAllSites: z.boolean().catch(true),
  /** Empty with `hasAllSites`. It holds only the sites that the reader has too. */
  siteIds: z.array(z.string()).catch([]),
});
export type User = z.infer<typeof userSchema>;

/** The caller, with the preferences that nobody else reads. */
export const preferencesReplySchema = userSchema.extend({ receivesMorningEmail: z.boolean() });
export type PreferencesReply = z.infer<typeof preferencesReplySchema>;
