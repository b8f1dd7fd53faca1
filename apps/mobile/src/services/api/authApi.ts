import { type LoginBody, loginReplySchema } from '@tallywalk/core';
import { z } from 'zod';
import type { HttpClient } from './httpClient';

const ignoredReplySchema = z.unknown();
// Uploads depend on a refresh, so it must work even if this release cannot parse the user.
const tokensSchema = loginReplySchema.omit({ user: true });

export type AuthApi = ReturnType<typeof createAuthApi>;

/** The calls that need no access token. */
export function createAuthApi(client: HttpClient) {
  const postJson = <Reply>(path: string, body: object, schema: z.ZodType<Reply>) =>
    client.sendJson({ method: 'POST', path, body }, schema);

  return {
    logIn: (body: LoginBody) => postJson('/auth/login', body, loginReplySchema),
    refreshTokens: (refreshToken: string) =>
      postJson('/auth/refresh', { refreshToken }, tokensSchema),
    logOut: (refreshToken: string) =>
      postJson('/auth/logout', { refreshToken }, ignoredReplySchema),
    requestPasswordReset: (email: string) =>
      postJson('/auth/password-reset', { email }, ignoredReplySchema),
  };
}
