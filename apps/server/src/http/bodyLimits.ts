import { LIMITS } from '@tallywalk/core';
import type { App } from '../context';
import { createValidationError } from './errorHandler';
import { findExceededJsonLimit } from './jsonStructure';

/** The server's default, so that it also covers a request that matches no route. */
export const PUBLIC_BODY_BYTE_COUNT = 16 * 1024;

/** Allows large bodies on routes that need a sign-in, and limits the structure of all JSON. */
export function registerBodyLimits(app: App): void {
  app.addHook('onRoute', (route) => {
    const { access = 'public' } = route.config ?? {};
    if (access !== 'public') route.bodyLimit ??= LIMITS.jsonBodyByteCount;
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const limit = findExceededJsonLimit(json);
      if (limit === undefined) return parseJson(request, json, done);
      done(createValidationError([{ path: '', message: `The body can have ${limit} at most` }]));
    },
  );
}
