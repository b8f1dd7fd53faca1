import type { PlatformAdapters } from '@tallywalk/mobile/src/platform/adapters';
import { APP_VERSION } from '@tallywalk/mobile/src/platform/appVersion';
import { consoleErrorLog } from '@tallywalk/mobile/src/platform/consoleErrorLog';
import { systemClock } from '@tallywalk/mobile/src/platform/systemClock';
import { createSystemFlag } from '@tallywalk/mobile/src/platform/systemFlag';
import type { SwitchStore } from '../switchStore';
import { createCamera } from './camera';
import { createDocumentFiles } from './documentFiles';
import { createHttpTransport } from './httpTransport';
import { openPersistentMap } from './persistentMap';
import { createKeyValueStorage, createSecretStorage } from './storage';

export async function createBrowserAdapters(switchStore: SwitchStore): Promise<PlatformAdapters> {
  const map = await openPersistentMap();
  return {
    appVersion: APP_VERSION,
    keyValueStorage: createKeyValueStorage(map),
    secretStorage: createSecretStorage(map),
    documentFiles: createDocumentFiles(map),
    httpTransport: createHttpTransport(switchStore),
    isConnected: createSystemFlag(!switchStore.getState().airplaneMode, (setValue) =>
      switchStore.subscribe(({ airplaneMode }) => setValue(!airplaneMode)),
    ),
    isForeground: createSystemFlag(!document.hidden, (setValue) =>
      document.addEventListener('visibilitychange', () => setValue(!document.hidden)),
    ),
    errorLog: consoleErrorLog,
    camera: createCamera(switchStore),
    haptics: { playSelection() {}, playSuccess() {} },
    clock: systemClock,
    getLanguageTags: () => navigator.languages,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
