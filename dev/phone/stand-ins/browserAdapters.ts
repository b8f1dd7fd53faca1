import type { PlatformAdapters } from '@tallywalk/mobile/src/platform/adapters';
import { APP_VERSION } from '@tallywalk/mobile/src/platform/appVersion';
import { createStoredErrorLog } from '@tallywalk/mobile/src/platform/storedErrorLog';
import { systemClock } from '@tallywalk/mobile/src/platform/systemClock';
import { createSystemFlag } from '@tallywalk/mobile/src/platform/systemFlag';
import type { SwitchStore } from '../switchStore';
import type { SystemStore } from '../systemStore';
import { createBackgroundTask } from './backgroundTask';
import { createCamera } from './camera';
import { createDocumentFiles } from './documentFiles';
import { createHttpTransport } from './httpTransport';
import { createLinks } from './links';
import { createNotifications } from './notifications';
import { openPersistentMap } from './persistentMap';
import { shareText } from './shareText';
import { createKeyValueStorage, createSecretStorage } from './storage';

export async function createBrowserAdapters(
  switchStore: SwitchStore,
  systemStore: SystemStore,
): Promise<PlatformAdapters> {
  const map = await openPersistentMap();
  const keyValueStorage = createKeyValueStorage(map);
  const isForeground = () => !document.hidden && !switchStore.getState().isInBackground;
  return {
    appVersion: APP_VERSION,
    systemName: 'Browser',
    keyValueStorage,
    secretStorage: createSecretStorage(map),
    documentFiles: createDocumentFiles(map),
    httpTransport: createHttpTransport(switchStore),
    isConnected: createSystemFlag(!switchStore.getState().airplaneMode, (setValue) =>
      switchStore.subscribe(({ airplaneMode }) => setValue(!airplaneMode)),
    ),
    isForeground: createSystemFlag(isForeground(), (setValue) => {
      document.addEventListener('visibilitychange', () => setValue(isForeground()));
      switchStore.subscribe(() => setValue(isForeground()));
    }),
    errorLog: createStoredErrorLog(() => keyValueStorage.openStore('diagnostics', ''), systemClock),
    backgroundTask: createBackgroundTask(switchStore),
    notifications: createNotifications(switchStore, systemStore),
    links: createLinks(switchStore, systemStore),
    shareText,
    camera: createCamera(switchStore),
    haptics: { playSelection() {}, playSuccess() {} },
    clock: systemClock,
    getLanguageTags: () => navigator.languages,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
