import { ApiError, hasPermission, type Permission } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import type { App, AppContext } from '../context';
import { createAuthenticator, type AuthenticatedUser } from '../features/auth/authenticator';
import { getLanguagePreferences } from './languagePreferences';
import { assertSameOrigin, readSessionCookie } from './sessionCookie';

/** `member` is any signed-in user of an organisation, including a client. */
type RouteAccess = 'public' | 'member' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Registering a route without it throws. */
    access?: RouteAccess;
    /** Set on the upload calls, which stay open after a deactivation or a change of role. */
    allowsInactiveUser?: boolean;
  }

  interface FastifyRequest {
    /** The caller, who is also the `AccessScope` of the request's queries. Unset on public routes. */
    user: AuthenticatedUser;
  }
}

const READ_METHODS = ['GET', 'HEAD'];

function readAccessToken(request: FastifyRequest, publicUrl: string): string | undefined {
  const { authorization } = request.headers;
  if (authorization !== undefined) return /^Bearer +(\S+)$/i.exec(authorization)?.[1];

  const cookieToken = readSessionCookie(request, publicUrl);
  if (cookieToken && !READ_METHODS.includes(request.method)) assertSameOrigin(request, publicUrl);
  return cookieToken;
}

/** Enforces each route's `config.access` before its body is read. */
export function registerAccessControl(app: App, context: AppContext): void {
  const authenticateToken = createAuthenticator(context);
  app.decorateRequest('user');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access && method !== 'OPTIONS') {
      throw new Error(`Route ${String(method)} ${url} must set config.access`);
    }
  });

  app.addHook('onRequest', async (request) => {
    const { access, allowsInactiveUser } = request.routeOptions.config;
    // Only unknown routes and preflight routes have no `access`.
    if (access === undefined || access === 'public') return;

    const user = await authenticateToken(readAccessToken(request, context.settings.publicUrl));
    user.languagePreferences = getLanguagePreferences(request, user.locale);
    request.user = user;
    if (!user.active && !allowsInactiveUser) {
      throw new ApiError('user_inactive', 'The account is deactivated');
    }
    if (allowsInactiveUser && access === 'runInspections' && user.inspectionRightEndedAt) return;
    if (allowsInactiveUser && access === 'usePhone' && user.isFormerStaff) return;
    if (access !== 'member' && !hasPermission(user.role, access)) {
      throw new ApiError('forbidden', `Role ${user.role} lacks the ${access} permission`);
    }
  });
}
