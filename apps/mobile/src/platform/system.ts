export type Unsubscribe = () => void;

/** A boolean that the operating system reports. Listeners are called on a change only. */
export interface SystemFlag {
  getValue(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Wall-clock epoch milliseconds. The user can set it, so it can jump in either direction. */
  getTimeMs(): number;
  /** Runs `callback` after `delayMs` of elapsed time, whatever the wall clock does. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface ErrorLog {
  /** `code` says how the app classified `error`, for example `unexpected`. */
  logError(code: string, error: unknown): void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
