import {
  loginBodySchema,
  loginReplySchema,
  refreshTokenBodySchema,
  sessionReplySchema,
} from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import {
  assertSameOrigin,
  clearSessionCookie,
  readSessionCookie,
  setDeviceCookie,
  setSessionCookie,
} from '../../http/sessionCookie';
import { queueSignIn } from './signIn';
import {
  CONSOLE_SESSION_LIFETIME_MS,
  createConsoleSession,
  createSession,
  refreshSession,
  revokeSessionByAccessToken,
  revokeSessionByRefreshToken,
} from './sessions';

const tags = ['Sign-in'];

function registerTokenRoutes(app: App, context: AppContext): void {
  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Sign in with an e-mail address or a username, and a password',
        body: loginBodySchema,
        response: { 200: loginReplySchema },
      },
    },
    async (request, reply) => {
      const { session, deviceToken } = await queueSignIn(context, request, createSession);
      setDeviceCookie(reply, context.settings.publicUrl, deviceToken);
      return session;
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Exchange a refresh token for new tokens',
        body: refreshTokenBodySchema,
        response: { 200: loginReplySchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Revoke the tokens of a sign-in',
        body: refreshTokenBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      await revokeSessionByRefreshToken(context.db, body.refreshToken);
      return reply.code(204).send();
    },
  );
}

function registerCookieRoutes(app: App, context: AppContext): void {
  const { publicUrl } = context.settings;

  app.post(
    '/auth/console/login',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Sign in to the console, which sets the session cookie',
        body: loginBodySchema,
        response: { 200: sessionReplySchema },
      },
    },
    async (request, reply) => {
      assertSameOrigin(request, publicUrl);
      const { session, deviceToken } = await queueSignIn(context, request, createConsoleSession);
      setSessionCookie(reply, publicUrl, session.token, CONSOLE_SESSION_LIFETIME_MS);
      setDeviceCookie(reply, publicUrl, deviceToken);
      return { user: session.user };
    },
  );

  app.post(
    '/auth/console/logout',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Revoke and clear the session cookie',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      assertSameOrigin(request, publicUrl);
      const token = readSessionCookie(request, publicUrl);
      if (token) await revokeSessionByAccessToken(context.db, token);
      clearSessionCookie(reply, publicUrl);
      return reply.code(204).send();
    },
  );

  app.get(
    '/auth/session',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'Get the signed-in user', response: { 200: sessionReplySchema } },
    },
    async ({ user }) => ({ user }),
  );
}

export function registerAuthRoutes(app: App, context: AppContext): void {
  registerTokenRoutes(app, context);
  registerCookieRoutes(app, context);
}
