import type { z } from 'zod';
import { getFailure, isConnectionFailure } from '../services/api/syncError';
import type { ServerAddressResult } from '../session/serverAddress';
import { getInputFailure } from './actionFailures';
import type { AuthErrorCode, AuthResult } from './state';

const SERVER_ERROR_CODES = [
  'invalid_credentials',
  'user_inactive',
  'no_organisation',
  'rate_limited',
] as const;

function getAuthErrorCode(error: unknown): AuthErrorCode {
  const failure = getFailure(error);
  if (failure.kind === 'storage') return 'storage_failed';
  if (isConnectionFailure(failure)) return 'unreachable';
  return SERVER_ERROR_CODES.find((code) => code === failure.code) ?? 'server_error';
}

/** Calls `submitValues` if the fields and the address are valid, and classifies its failure. */
export async function submitAuthForm<Values>(
  fields: z.ZodSafeParseResult<Values>,
  address: ServerAddressResult,
  submitValues: (serverUrl: string, values: Values) => Promise<void>,
): Promise<AuthResult> {
  if (!fields.success) return getInputFailure(fields.error);
  if (!address.ok) return address;
  try {
    await submitValues(address.serverUrl, fields.data);
    return { ok: true };
  } catch (error) {
    return { ok: false, errorCode: getAuthErrorCode(error) };
  }
}
