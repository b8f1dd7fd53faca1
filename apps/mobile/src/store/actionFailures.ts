import type { z } from 'zod';
import { getFailure } from '../services/api/syncError';
import type { ActionResult, LoadErrorCode } from './state';

export function getLoadFailure(error: unknown): ActionResult<LoadErrorCode, never> {
  const { kind } = getFailure(error);
  if (kind === 'unauthenticated') return { ok: false, errorCode: 'needs_sign_in' };
  const isUnavailable = kind === 'refused' || kind === 'storage';
  return { ok: false, errorCode: isUnavailable ? 'unavailable' : 'unreachable' };
}

/** Keeps the first message for each field. */
export function getInputFailure(error: z.ZodError) {
  const fieldErrors: Record<string, string> = {};
  for (const { path, message } of error.issues) fieldErrors[String(path[0])] ??= message;
  return { ok: false, errorCode: 'invalid_input', fieldErrors } as const;
}
