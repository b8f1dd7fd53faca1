import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { PlatformAdapters } from '../adapters';
import { APP_VERSION } from '../appVersion';
import { consoleErrorLog } from '../consoleErrorLog';
import { systemClock } from '../systemClock';
import { createCamera } from './camera';
import { documentFiles } from './documentFiles';
import { haptics } from './haptics';
import { httpTransport } from './httpTransport';
import { createKeyValueStorage } from './keyValueStorage';
import { secretStorage } from './secretStorage';
import { createConnectedFlag, createForegroundFlag } from './systemFlags';

export function createNativeAdapters(): PlatformAdapters {
  return {
    appVersion: APP_VERSION,
    keyValueStorage: createKeyValueStorage(),
    secretStorage,
    documentFiles,
    httpTransport,
    isConnected: createConnectedFlag(),
    isForeground: createForegroundFlag(),
    camera: createCamera(),
    haptics,
    clock: systemClock,
    errorLog: consoleErrorLog,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // expo-crypto's own getRandomBytes falls back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
