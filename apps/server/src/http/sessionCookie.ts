import type { CookieSerializeOptions } from '@fastify/cookie';
import { ApiError } from '@tallywalk/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

export function isHttps(publicUrl: string): boolean {
  return publicUrl.startsWith('https:');
}

// The `__Host-` prefix, which requires HTTPS, stops a sibling subdomain from setting the cookie.
export function getSessionCookieName(publicUrl: string): string {
  return isHttps(publicUrl) ? '__Host-tallywalk_session' : 'tallywalk_session';
}

function getCookieOptions(publicUrl: string): CookieSerializeOptions {
  return { path: '/', httpOnly: true, sameSite: 'strict', secure: isHttps(publicUrl) };
}

export function readSessionCookie(request: FastifyRequest, publicUrl: string): string | undefined {
  return request.cookies[getSessionCookieName(publicUrl)];
}

export function setSessionCookie(
  reply: FastifyReply,
  publicUrl: string,
  token: string,
  lifetimeMs: number,
): void {
  reply.setCookie(getSessionCookieName(publicUrl), token, {
    ...getCookieOptions(publicUrl),
    maxAge: lifetimeMs / 1000,
  });
}

export function clearSessionCookie(reply: FastifyReply, publicUrl: string): void {
  reply.clearCookie(getSessionCookieName(publicUrl), getCookieOptions(publicUrl));
}

/**
 * Refuses a request that a browser sent from another origin. SameSite alone admits sibling
 * subdomains and other ports. A request with neither header is not from a browser.
 */
export function assertSameOrigin({ headers }: FastifyRequest, publicUrl: string): void {
  const fetchSite = headers['sec-fetch-site'];
  const isSameOrigin = fetchSite
    ? fetchSite === 'same-origin'
    : (headers.origin ?? publicUrl) === publicUrl;
  if (!isSameOrigin) {
    throw new ApiError('forbidden', `Writes with the session cookie must come from ${publicUrl}`);
  }
}
