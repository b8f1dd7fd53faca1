/** Only `unreadable` means that data is damaged or lost, so only it allows a reset. */
export type StorageErrorCode = 'unreadable' | 'newer_version' | 'migration_failed';

/** A store could not be opened, for a known cause. */
export class StorageError extends Error {
  override readonly name: string = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
