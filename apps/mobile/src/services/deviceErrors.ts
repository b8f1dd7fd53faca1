import { StorageError, type StorageErrorCode } from '../database/storageError';
import type { PlatformAdapters } from '../platform/adapters';

/** MMKV doubles its file to grow it, so a small write can fail with tens of megabytes free. */
const MIN_FREE_BYTE_COUNT = 100_000_000;

export type DeviceErrorCode = 'storage_full' | 'unexpected';
export type DeviceErrorAdapters = Pick<PlatformAdapters, 'documentFiles' | 'errorLog'>;

/** MMKV's errors do not name their cause, so a full disk is recognised by its free space. */
function isDiskFull({ documentFiles }: DeviceErrorAdapters): boolean {
  return documentFiles.getFreeByteCount() < MIN_FREE_BYTE_COUNT;
}

/** Classifies and logs an error that did not come from the network. */
export function classifyDeviceError(
  adapters: DeviceErrorAdapters,
  error: unknown,
): DeviceErrorCode {
  const code = isDiskFull(adapters) ? 'storage_full' : 'unexpected';
  adapters.errorLog.logError(code, error);
  return code;
}

/** Classifies and logs an error that prevented a user's storage from opening. */
export function classifyStartError(
  adapters: DeviceErrorAdapters,
  error: unknown,
): StorageErrorCode | DeviceErrorCode {
  if (!(error instanceof StorageError)) return classifyDeviceError(adapters, error);
  const code =
    error.code === 'migration_failed' && isDiskFull(adapters) ? 'storage_full' : error.code;
  adapters.errorLog.logError(code, error);
  return code;
}
