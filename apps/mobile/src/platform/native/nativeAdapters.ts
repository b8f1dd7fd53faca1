import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';
import type { PlatformAdapters } from '../adapters';
import { APP_VERSION } from '../appVersion';
import { systemClock } from '../systemClock';
import { createBackgroundTask } from './backgroundTask';
import { createCamera } from './camera';
import { documentFiles } from './documentFiles';
import { createErrorLog } from './errorLog';
import { haptics } from './haptics';
import { httpTransport } from './httpTransport';
import { createKeyValueStorage } from './keyValueStorage';
import { links } from './links';
import { createNotifications } from './notifications';
import { secretStorage } from './secretStorage';
import { createConnectedFlag, createForegroundFlag } from './systemFlags';

export function createNativeAdapters(): PlatformAdapters {
  return {
    appVersion: APP_VERSION,
    systemName: `${Platform.OS === 'ios' ? 'iOS' : 'Android API'} ${Platform.Version}`,
    keyValueStorage: createKeyValueStorage(),
    secretStorage,
    documentFiles,
    httpTransport,
    isConnected: createConnectedFlag(),
    isForeground: createForegroundFlag(),
    camera: createCamera(),
    haptics,
    clock: systemClock,
    errorLog: createErrorLog(),
    backgroundTask: createBackgroundTask(),
    notifications: createNotifications(),
    links,
    shareText: async (message) => void (await Share.share({ message })),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // expo-crypto's own getRandomBytes falls back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
