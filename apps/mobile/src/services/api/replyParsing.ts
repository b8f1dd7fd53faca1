import { errorReplySchema } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import { z } from 'zod';
import type { HttpResponse } from '../../platform/network';
import { SyncError } from './syncError';

const RETRYABLE_CLIENT_STATUSES = [408, 429];
const detailsSchema = z.object({ photoIds: z.array(z.string()), reason: z.string() }).partial();

function createReplyError(status: number, json: unknown): SyncError {
  const apiError = errorReplySchema.safeParse(json).data?.error;
  const code = apiError?.code ?? null;
  const detail = apiError
    ? `HTTP ${status} ${apiError.code}: ${apiError.message}`
    : `HTTP ${status} with a body that is not the expected JSON`;
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return new SyncError('server_error', detail, { code });
  }
  // The size limit can be a proxy's, whose page has no error code.
  if (status === 413) return new SyncError('refused', detail, { code: 'payload_too_large' });
  // A proxy's own 401, 403 or 404 page must not end the session or refuse an item.
  if (!apiError || status < 400) return new SyncError('invalid_reply', detail);
  const details = detailsSchema.safeParse(apiError.details).data;
  const kind = status === 401 ? 'unauthenticated' : 'refused';
  return new SyncError(kind, detail, { code, ...details });
}

/** Returns the body of a 2xx response that matches `schema`. Throws `SyncError` for any other. */
export function parseReply<Reply>({ status, body }: HttpResponse, schema: z.ZodType<Reply>): Reply {
  const json = body === '' ? undefined : attempt((): unknown => JSON.parse(body));
  if (status >= 200 && status < 300 && !(json instanceof Error)) {
    const result = schema.safeParse(json);
    if (result.success) return result.data;
  }
  throw createReplyError(status, json);
}
