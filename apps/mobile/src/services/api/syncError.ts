import type { SyncFailure } from '../../database/syncItem';
import { classifyDeviceError, type DeviceErrorAdapters } from '../deviceErrors';

/** A failed call, or a failed step of one, with its cause classified. */
export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly failure: SyncFailure;

  constructor(
    kind: SyncFailure['kind'],
    detail: string,
    fields?: Partial<Pick<SyncFailure, 'code' | 'photoIds' | 'reason'>>,
  ) {
    super(detail);
    this.failure = { kind, detail, code: null, ...fields };
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Every network call throws `SyncError`, so any other error originates on the phone. */
export function getFailure(error: unknown): SyncFailure {
  if (error instanceof SyncError) return error.failure;
  return { kind: 'unexpected', code: null, detail: getErrorMessage(error) };
}

/** Like `getFailure`, for an error that is not rethrown: logs it, and recognises a full disk. */
export function classifyFailure(adapters: DeviceErrorAdapters, error: unknown): SyncFailure {
  const failure = getFailure(error);
  const isDiskFull =
    failure.kind === 'unexpected' && classifyDeviceError(adapters, error) === 'storage_full';
  return isDiskFull ? { ...failure, kind: 'storage' } : failure;
}

/** The reply did not come from the API, so the failure says nothing about the request. */
export function isConnectionFailure({ kind }: SyncFailure): boolean {
  return kind === 'network' || kind === 'timeout' || kind === 'invalid_reply';
}

export function createConsoleOnlyError(): SyncError {
  return new SyncError('refused', 'the role lacks the usePhone permission', {
    code: 'console_only',
  });
}

/** The user is deactivated, removed from the organisation, or has become a client. */
export function isDeactivation({ code }: SyncFailure): boolean {
  return code === 'user_inactive' || code === 'no_organisation' || code === 'console_only';
}
