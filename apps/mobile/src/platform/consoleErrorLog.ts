import type { ErrorLog } from './system';

export const consoleErrorLog: ErrorLog = {
  // eslint-disable-next-line no-console -- React Native forwards the console to the system log.
  logError: (code, error) => console.error(code, error),
};
