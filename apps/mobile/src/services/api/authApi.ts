import { type LoginBody, loginReplySchema } from '@tallywalk/core';
import { z } from 'zod';
import type { HttpClient } from './httpClient';

const ignoredReplySchema = z.unknown();

export type AuthApi = ReturnType<typeof createAuthApi>;

/** The calls that need no access token. */
export function createAuthApi(client: HttpClient) {
  const postJson = <Reply>(path: string, body: object, schema: z.ZodType<Reply>) =>
    client.sendJson({ method: 'POST', path, body }, schema);

  return {
    logIn: (body: LoginBody) => postJson('/auth/login', body, loginReplySchema),
    refreshTokens: (refreshToken: string) =>
      postJson('/auth/refresh', { refreshToken }, loginReplySchema),
    logOut: (refreshToken: string) =>
      postJson('/auth/logout', { refreshToken }, ignoredReplySchema),
    requestPasswordReset: (email: string) =>
      postJson('/auth/password-reset', { email }, ignoredReplySchema),
  };
}
