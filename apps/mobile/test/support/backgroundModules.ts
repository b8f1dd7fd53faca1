// The native halves of expo-task-manager, expo-background-task and expo-notifications.
import { randomUUID } from 'node:crypto';

const TASK_EVENT_NAME = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

const listenersByEvent = new Map();
const finishByEventId = new Map();
let lastResponse = null;

export const optionsByTaskName = new Map();
export const notificationById = new Map();

function addListener(eventName, listener) {
  const listeners = listenersByEvent.get(eventName) ?? new Set();
  listenersByEvent.set(eventName, listeners.add(listener));
  return { remove: () => listeners.delete(listener) };
}

function emitEvent(eventName, event) {
  for (const listener of listenersByEvent.get(eventName) ?? []) listener(event);
}

/** Runs the registered task as the system does, and resolves to the result that it reports. */
export function runRegisteredTask() {
  const [taskName] = optionsByTaskName.keys();
  const eventId = randomUUID();
  return new Promise((resolve) => {
    finishByEventId.set(eventId, resolve);
    emitEvent(TASK_EVENT_NAME, { data: {}, error: null, executionInfo: { eventId, taskName } });
  });
}

export function tapNotification({ content }) {
  lastResponse = { notification: { request: { content } } };
  emitEvent('onDidReceiveNotificationResponse', lastResponse);
}

export const permissionsModule = {
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => {}),
};

export const BACKGROUND_MODULES = {
  ExpoTaskManager: {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: TASK_EVENT_NAME,
    addListener,
    isTaskRegisteredAsync: async (name) => optionsByTaskName.has(name),
    notifyTaskFinishedAsync: async (_name, { eventId, result }) =>
      finishByEventId.get(eventId)(result),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => STATUS_AVAILABLE,
    registerTaskAsync: async (name, options) => void optionsByTaskName.set(name, options),
    unregisterTaskAsync: async (name) => void optionsByTaskName.delete(name),
  },
  ExpoNotificationsEmitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    addListener,
    emit: emitEvent,
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (id, content, trigger) =>
      void notificationById.set(id, { content, trigger }),
    cancelScheduledNotificationAsync: async (id) => void notificationById.delete(id),
    cancelAllScheduledNotificationsAsync: async () => notificationById.clear(),
  },
  ExpoNotificationPermissionsModule: permissionsModule,
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => {} },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
};
