import { z } from 'zod';
import { createOptionalSchema, emailSchema, LIMITS, nameSchema } from '../common';
import { ROLES } from './roles';

export const passwordSchema = z
  .string('Enter a password')
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters`)
  .max(LIMITS.maxPasswordLength, `Use at most ${LIMITS.maxPasswordLength} characters`);

export const userBodySchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: z.enum(ROLES),
  active: z.boolean(),
  password: createOptionalSchema(passwordSchema, null),
  /** With a new `email`, keeps a password that was chosen through a link to the former address. */
  keepsPassword: z.boolean().nullish(),
});
export type UserBody = z.infer<typeof userBodySchema>;

export const userSchema = z.object({
  id: z.string(),
  /** `null` once the user is removed from the organisation. */
  orgId: z.string().nullable(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;
