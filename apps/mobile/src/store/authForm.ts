import type { z } from 'zod';
import { isConnectionFailure, SyncError } from '../services/api/syncError';
import { classifyDeviceError, type DeviceErrorAdapters } from '../services/deviceErrors';
import type { ServerAddressResult } from '../session/serverAddress';
import { getInputFailure } from './actionFailures';
import type { AuthErrorCode, AuthResult } from './sessionState';

const SERVER_ERROR_CODES = [
  'invalid_credentials',
  'user_inactive',
  'no_organisation',
  'rate_limited',
  'upgrade_required',
  'console_only',
] as const;

function getAuthErrorCode(adapters: DeviceErrorAdapters, error: unknown): AuthErrorCode {
  if (!(error instanceof SyncError)) return classifyDeviceError(adapters, error);
  const { failure } = error;
  if (isConnectionFailure(failure)) return 'unreachable';
  return SERVER_ERROR_CODES.find((code) => code === failure.code) ?? 'server_error';
}

/** Calls `submitValues` if the fields and the address are valid, and classifies its failure. */
export async function submitAuthForm<Values>(
  adapters: DeviceErrorAdapters,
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
    return { ok: false, errorCode: getAuthErrorCode(adapters, error) };
  }
}
