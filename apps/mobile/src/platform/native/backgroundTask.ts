import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createOperationQueue } from '../operationQueue';
import type { BackgroundTask } from '../system';

const TASK_NAME = 'sync';
/** The shortest interval that Android honours. The library's default is 12 hours or more. */
const INTERVAL_MINUTES = 15;

export function createBackgroundTask(): BackgroundTask {
  // Both of the library's calls first check whether the task is registered.
  const runInSequence = createOperationQueue();
  return {
    defineTask: (runTask) =>
      defineTask(TASK_NAME, () => runTask().then(() => BackgroundTaskResult.Success)),
    setEnabled: (isEnabled) =>
      runInSequence(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  };
}
