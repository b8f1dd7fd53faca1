import { z } from 'zod';
import { createIssueText, LIMITS } from '../common';
import { signInNameSchema } from './signInNames';
import { passwordSchema, userSchema } from './userSchemas';

const tokenSchema = z.string().min(1).max(512);

export const loginBodySchema = z.object({
  email: signInNameSchema,
  password: z
    .string(createIssueText('common.validation.ownPasswordRequired'))
    .min(1, createIssueText('common.validation.ownPasswordRequired'))
    .max(
      LIMITS.maxPasswordLength,
      createIssueText('common.validation.tooLong', { maxLength: LIMITS.maxPasswordLength }),
    ),
});
export type LoginBody = z.infer<typeof loginBodySchema>;

export const loginReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const sessionReplySchema = z.object({ user: userSchema });

export const refreshTokenBodySchema = z.object({ refreshToken: tokenSchema });

export const passwordResetBodySchema = z.object({ email: signInNameSchema });

export const setPasswordBodySchema = z.object({ token: tokenSchema, password: passwordSchema });

export const passwordChangeBodySchema = z.object({
  currentPassword: loginBodySchema.shape.password,
  newPassword: passwordSchema,
});
export type PasswordChangeBody = z.infer<typeof passwordChangeBodySchema>;
