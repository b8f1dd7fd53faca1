import { randomBytes } from 'node:crypto';
import { createSystemFlag } from '../../apps/mobile/src/platform/systemFlag';
import { type AppRuntime, createAppRuntime } from '../../apps/mobile/src/store/appRuntime';
import { createFakeCamera } from './fakeCamera';
import { createMemoryDisk, createMemoryStorage } from './memoryStorage';
import { createPhoneTransport, sendOverHttp, throwNetworkError } from './phoneTransport';

function createSettableFlag() {
  let setValue: (value: boolean) => void;
  const flag = createSystemFlag(true, (setter) => (setValue = setter));
  return { ...flag, setValue };
}

/** The phone's real logic on in-memory adapters. `handleRequest` defaults to real HTTP. */
export function createTestPhone({
  clock,
  serverUrl = 'https://tallywalk.example.org' as string | null,
  handleRequest = sendOverHttp,
  getRandomBytes = (byteCount: number): Uint8Array => randomBytes(byteCount),
}) {
  const disk = createMemoryDisk();
  const isConnected = createSettableFlag();
  const isForeground = createSettableFlag();
  let runtime: AppRuntime;
  let appProcess = { isAlive: false };
  let remainingStepCount = Infinity;
  let isLinkUp = true;

  const getStores = () => runtime.sessionStore.getState().userStores;
  const forwardRequest = (request) =>
    clock.trackOperation?.(handleRequest(request)) ?? handleRequest(request);

  function killApp() {
    appProcess.isAlive = false;
    remainingStepCount = Infinity;
    runtime?.stopRuntime();
  }

  /** Starts the app, after killing it if it runs. */
  async function launchApp() {
    killApp();
    const ownProcess = (appProcess = { isAlive: true });
    function beginStep() {
      if (ownProcess.isAlive && remainingStepCount-- === 0) killApp();
      if (!ownProcess.isAlive) throw new Error('the process was killed');
    }
    const storage = createMemoryStorage(disk, (key) => {
      beginStep();
      phone.onWrite(key);
    });
    const httpTransport = createPhoneTransport(disk, async (request) => {
      beginStep();
      return isLinkUp ? phone.interceptRequest(request, forwardRequest) : throwNetworkError();
    });
    const haptics = { playSelection() {}, playSuccess() {} };
    const errorLog = {
      logError(code, error) {
        if (ownProcess.isAlive) phone.loggedErrors.push({ code, error });
      },
    };
    const system = { errorLog, isConnected, isForeground, clock, haptics, getRandomBytes };
    runtime = createAppRuntime(
      { ...storage, ...system, httpTransport, camera: phone.camera },
      { serverUrl, allowsCleartext: true },
    );
    await runtime.startRuntime();
  }

  const phone = {
    disk,
    isConnected,
    isForeground,
    camera: createFakeCamera(disk),
    loggedErrors: [] as { code: string; error: unknown }[],
    launchApp,
    killApp,
    /** Replace it to inject network faults. */
    interceptRequest: (request, forward) => forward(request),
    onWrite: (_key: string) => {},
    isAlive: () => appProcess.isAlive,
    /** Lets `stepCount` more storage writes and requests happen, and kills the app at the next. */
    scheduleKill: (stepCount: number) => void (remainingStepCount = stepCount),
    setAirplaneMode(isEnabled: boolean) {
      isLinkUp = !isEnabled;
      isConnected.setValue(!isEnabled);
    },
    /** The values of the first `work` or `cache` store on the disk. */
    getStoredValues: (storeName: string) =>
      [...disk.stores].find(([storeId]) => storeId.startsWith(storeName))?.[1].values,

    getSession: () => runtime.sessionStore.getState(),
    getSetup: () => getStores().setup.getState(),
    getDrafts: () => getStores().drafts.getState(),
    getFormDrafts: () => getStores().formDrafts.getState(),
    getInspections: () => getStores().inspections.getState(),
    getWorkOrders: () => getStores().workOrders.getState(),
    getPhotos: () => getStores().photos.getState(),
    getSync: () => getStores().sync.getState(),
    getReports: () => getStores().reports.getState(),
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
