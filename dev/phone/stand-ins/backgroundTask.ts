import type { BackgroundTask } from '@tallywalk/mobile/src/platform/system';
import type { SwitchStore } from '../switchStore';

/** A phone waits 15 minutes or more. */
const INTERVAL_MS = 5000;

/** Like both systems, runs the task only in the background and with a network, one run at a time. */
export function createBackgroundTask(switchStore: SwitchStore): BackgroundTask {
  let isEnabled = false;
  return {
    defineTask(runTask) {
      async function wakeApp(): Promise<void> {
        const { isInBackground, airplaneMode } = switchStore.getState();
        if (isEnabled && isInBackground && !airplaneMode) await runTask();
        scheduleWakeUp();
      }
      const scheduleWakeUp = () => setTimeout(() => void wakeApp(), INTERVAL_MS);
      scheduleWakeUp();
    },
    setEnabled: (value) => Promise.resolve(void (isEnabled = value)),
  };
}
