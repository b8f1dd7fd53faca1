import { z } from 'zod';
import { emailSchema, LIMITS } from '../common';
import { passwordSchema, userSchema } from './userSchemas';

const tokenSchema = z.string().min(1).max(512);

export const loginBodySchema = z.object({
  email: emailSchema,
  password: z
    .string('Enter your password')
    .min(1, 'Enter your password')
    .max(LIMITS.maxPasswordLength, `Use at most ${LIMITS.maxPasswordLength} characters`),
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

export const passwordResetBodySchema = z.object({ email: emailSchema });

export const setPasswordBodySchema = z.object({ token: tokenSchema, password: passwordSchema });
