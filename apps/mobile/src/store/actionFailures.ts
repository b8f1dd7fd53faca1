import type { z } from 'zod';
import type { PlatformAdapters } from '../platform/adapters';
import { SyncError } from '../services/api/syncError';
import { classifyDeviceError } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';
import type { LoadErrorCode } from './photosState';

function getLoadErrorCode(adapters: PlatformAdapters, error: unknown): LoadErrorCode {
  if (!(error instanceof SyncError)) return classifyDeviceError(adapters, error);
  if (error.failure.kind === 'unauthenticated') return 'needs_sign_in';
  if (error.failure.kind === 'refused') return 'unavailable';
  return adapters.isConnected.getValue() ? 'unreachable' : 'offline';
}

export function getLoadFailure(
  adapters: PlatformAdapters,
  error: unknown,
): ActionResult<LoadErrorCode, never> {
  return { ok: false, errorCode: getLoadErrorCode(adapters, error) };
}

/** Keeps the first message for each field. */
export function getInputFailure(error: z.ZodError) {
  const fieldErrors: Record<string, string> = {};
  for (const { path, message } of error.issues) fieldErrors[String(path[0])] ??= message;
  return { ok: false, errorCode: 'invalid_input', fieldErrors } as const;
}
