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

export interface ErrorLogEntry {
  code: string;
  errorName: string;
  frames: string[];
  /** The time of the last of `count` occurrences. */
  at: string;
  count: number;
}

export interface ErrorLog {
  /** `code` says how the app classified `error`, for example `unexpected`. */
  logError(code: string, error: unknown): void;
  /** Newest first, with no personal text. */
  getEntries(): ErrorLogEntry[];
}

/** A task that the system runs from time to time, in the background and with a network. */
export interface BackgroundTask {
  /** Call it while the entry point loads: the system can start the app with no screen. */
  defineTask(runTask: () => Promise<void>): void;
  /** The setting outlives the process. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface Links {
  /** Reports the link or notification that opened the app's window, and each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Shows `url` in a browser, even where the system would hand it to this app. */
  openWebPage(url: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
