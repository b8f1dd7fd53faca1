import { z } from 'zod';
import { localeSchema } from '../common';
import { userSchema } from './userSchemas';

const invitationSchema = z.object({
  userId: z.string(),
  /** `failed` refers to the latest attempt, which may still be retried. */
  status: z.enum(['pending', 'sent', 'failed', 'expired']),
  willRetry: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** One entry for each active user who has no password yet. */
export const invitationListReplySchema = z.object({ invitations: z.array(invitationSchema) });

/** What stays with a user who is deactivated or removed. */
export const userResponsibilitiesSchema = z.object({
  openWorkOrderCount: z.number(),
  /** A bounded sample of the open orders assigned to the user, earliest due time first. */
  openWorkOrders: z.array(z.object({ id: z.string(), number: z.number(), title: z.string() })),
  /** The sites whose scores go to the user's address. */
  recipientSites: z.array(z.object({ id: z.string(), name: z.string() })),
  escalationLevels: z.array(
    z.object({
      ruleId: z.string(),
      ruleName: z.string(),
      level: z.number(),
      /** Without another active user who has e-mail, the level's e-mails go to the admins. */
      hasOtherActiveUser: z.boolean(),
    }),
  ),
});
export type UserResponsibilities = z.infer<typeof userResponsibilitiesSchema>;

/** The account that a set-password link belongs to. */
export const passwordTokenOwnerSchema = userSchema
  .pick({ email: true, role: true, locale: true })
  .extend({ organisationName: z.string(), organisationLocale: localeSchema });
export type PasswordTokenOwner = z.infer<typeof passwordTokenOwnerSchema>;
