import once from 'lodash/once.js';
import { createMMKV } from 'react-native-mmkv';
import { createStoredErrorLog } from '../storedErrorLog';
import type { ErrorLog } from '../system';
import { systemClock } from '../systemClock';

/** The log is not encrypted: it has no personal text, and must work while the keychain does not. */
function openLogStore() {
  const store = createMMKV({ id: 'diagnostics' });
  return {
    getString: (key: string) => store.getString(key),
    setString: (key: string, value: string) => store.set(key, value),
  };
}

/** Also logs each uncaught error, before React Native ends the app. */
export function createErrorLog(): ErrorLog {
  const errorLog = createStoredErrorLog(once(openLogStore), systemClock);
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    errorLog.logError('uncaught', error);
    defaultHandler(error, isFatal);
  });
  return errorLog;
}
