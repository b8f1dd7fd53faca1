import { randomBytes } from 'node:crypto';
import { APP_VERSION } from '../../apps/mobile/src/platform/appVersion';
import { createSystemFlag } from '../../apps/mobile/src/platform/systemFlag';
import { type AppRuntime, createAppRuntime } from '../../apps/mobile/src/store/appRuntime';
import { createFakeCamera } from './fakeCamera';
import { createFakeNotifications } from './fakeNotifications';
import { createMemoryDisk, createMemoryStorage, type MemoryStore } from './memoryStorage';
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
  let damageOnKill: ((store: MemoryStore) => void) | undefined;
  let runBackgroundTask: () => Promise<void>;
  let isLinkUp = true;

  const getStores = () => runtime.sessionStore.getState().userStores;
  const getWorkReplicas = () =>
    [...disk.stores].filter(([id]) => /^(work|mirror)\./.test(id)).map(([, store]) => store);
  const forwardRequest = (request) =>
    clock.trackOperation?.(handleRequest(request)) ?? handleRequest(request);

  function killApp() {
    appProcess.isAlive = false;
    remainingStepCount = Infinity;
    runtime?.stopRuntime();
  }

  /** Loads the app in a new process, as the entry point does. */
  function startProcess() {
    killApp();
    const ownProcess = (appProcess = { isAlive: true });
    function beginStep(store?: MemoryStore) {
      if (ownProcess.isAlive && remainingStepCount-- === 0) {
        if (getWorkReplicas().includes(store)) damageOnKill?.(store);
        killApp();
      }
      if (!ownProcess.isAlive) throw new Error('the process was killed');
    }
    const storage = createMemoryStorage(disk, (key, store) => {
      beginStep(store);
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
    const backgroundTask = {
      defineTask: (runTask) => void (runBackgroundTask = runTask),
      setEnabled: async (isEnabled) => void (phone.isBackgroundTaskEnabled = isEnabled),
    };
    const { notifications } = phone;
    const system = {
      errorLog,
      isConnected,
      isForeground,
      clock,
      haptics,
      getRandomBytes,
      backgroundTask,
      notifications,
      getLanguageTags: () => [],
    };
    runtime = createAppRuntime(
      { ...storage, ...system, httpTransport, camera: phone.camera, appVersion: phone.appVersion },
      { serverUrl, allowsCleartext: true },
    );
  }

  /** Starts the app, after killing it if it runs. */
  async function launchApp() {
    startProcess();
    await runtime.ensureStarted();
  }

  /** Runs the background task, in a new process if the app is not alive. */
  async function wakeApp() {
    isForeground.setValue(false);
    if (!appProcess.isAlive) startProcess();
    await runBackgroundTask();
  }

  const phone = {
    /** The release that the next `launchApp` starts. */
    appVersion: APP_VERSION,
    disk,
    isConnected,
    isForeground,
    camera: createFakeCamera(disk),
    loggedErrors: [] as { code: string; error: unknown }[],
    notifications: createFakeNotifications(clock),
    isBackgroundTaskEnabled: false,
    launchApp,
    wakeApp,
    killApp,
    /** Replace it to inject network faults. */
    interceptRequest: (request, forward) => forward(request),
    onWrite: (_key: string) => {},
    isAlive: () => appProcess.isAlive,
    /**
     * Lets `stepCount` more storage writes and requests happen, and kills the app at the next. If
     * that one writes a replica of the user's work, `damageStore` is applied to it.
     */
    scheduleKill(stepCount: number, damageStore?: typeof damageOnKill) {
      remainingStepCount = stepCount;
      damageOnKill = damageStore;
    },
    getWorkReplicas,
    /** Writes both replicas, since start-up repairs a change to one. */
    setWorkValue(key: string, value: string) {
      for (const { values } of getWorkReplicas()) values.set(key, value);
    },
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
    getDue: () => getStores().due.getState(),
    getRounds: () => getStores().rounds.getState(),
    getWorkOrders: () => getStores().workOrders.getState(),
    getPhotos: () => getStores().photos.getState(),
    getSync: () => getStores().sync.getState(),
    getNotifications: () => getStores().notifications.getState(),
    getReports: () => getStores().reports.getState(),
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
