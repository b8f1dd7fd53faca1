import '@expo/metro-runtime';
import { App } from '@tallywalk/mobile/src/App';
import type { BuildSettings } from '@tallywalk/mobile/src/platform/adapters';
import { createAppRuntime } from '@tallywalk/mobile/src/store/appRuntime';
import { registerRootComponent } from 'expo';
import './app.css';
import { SERVER_URL_PARAMETER } from './contract';
import { followLargeTextSwitch } from './largeText';
import { PhoneFrame } from './PhoneFrame';
import { createBrowserAdapters } from './stand-ins/browserAdapters';
import { BrowserDatePicker } from './stand-ins/BrowserDatePicker';
import { createSwitchStore } from './switchStore';
import { createSystemStore } from './systemStore';
import { acquireTabLock } from './tabLock';
import { pressOnTouchRelease } from './touchInput';

const MIN_FRAME_WINDOW_WIDTH_PX = 800;

function readBuildSettings(): BuildSettings {
  const serverUrl =
    new URLSearchParams(window.location.search).get(SERVER_URL_PARAMETER) ??
    process.env.EXPO_PUBLIC_API_URL;
  return { serverUrl: serverUrl || null, allowsCleartext: true };
}

async function startPage(): Promise<void> {
  const switchStore = createSwitchStore();
  const systemStore = createSystemStore();
  if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH_PX) {
    registerRootComponent(() => (
      <PhoneFrame
        switchStore={switchStore}
        systemStore={systemStore}
        serverUrl={readBuildSettings().serverUrl}
      />
    ));
    return;
  }
  await acquireTabLock();
  followLargeTextSwitch(switchStore);
  pressOnTouchRelease();
  const adapters = await createBrowserAdapters(switchStore, systemStore);
  const runtime = createAppRuntime(adapters, readBuildSettings());
  registerRootComponent(() => (
    <main className="phone-screen">
      <App adapters={adapters} runtime={runtime} DatePicker={BrowserDatePicker} />
    </main>
  ));
}

void startPage();
