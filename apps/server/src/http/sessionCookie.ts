import type { CookieSerializeOptions } from '@fastify/cookie';
import { ApiError, DAY_MS } from '@tallywalk/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

const DEVICE_COOKIE_NAME = 'tallywalk_device';
const DEVICE_COOKIE_LIFETIME_MS = 365 * DAY_MS;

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

export function readDeviceCookie(request: FastifyRequest): string | undefined {
  return request.cookies[DEVICE_COOKIE_NAME];
}

/** Outlasts the session, and is sent only to the sign-in calls. */
export function setDeviceCookie(reply: FastifyReply, publicUrl: string, token: string): void {
  reply.setCookie(DEVICE_COOKIE_NAME, token, {
    ...getCookieOptions(publicUrl),
    path: '/auth',
    maxAge: DEVICE_COOKIE_LIFETIME_MS / 1000,
  });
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
