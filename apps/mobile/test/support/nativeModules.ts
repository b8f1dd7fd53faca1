import { createHash, randomFillSync, randomUUID } from 'node:crypto';

const secrets = new Map();
const mmkvFiles = new Map();

export function eraseStorage() {
  secrets.clear();
  mmkvFiles.clear();
}

const createEventSource = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

export const mmkvLibrary = {
  existsMMKV: (id) => mmkvFiles.has(id),
  deleteMMKV: jest.fn((id) => mmkvFiles.delete(id)),
  createMMKV: jest.fn(({ id }) => {
    const values = mmkvFiles.get(id) ?? new Map();
    mmkvFiles.set(id, values);
    return {
      getString: (key) => values.get(key),
      set: (key, value) => void values.set(key, value),
      remove: (key) => values.delete(key),
      contains: (key) => values.has(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
      encrypt: jest.fn(),
    };
  }),
};

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(async (key) => secrets.get(key) ?? null),
  setValueWithKeyAsync: jest.fn(async (value, key) => void secrets.set(key, value)),
  deleteValueWithKeyAsync: jest.fn(async (key) => void secrets.delete(key)),
};

export const cryptoModule = {
  randomUUID: () => randomUUID(),
  getRandomValues: (array) => randomFillSync(array),
  digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
};

export const netInfoModule = {
  ...createEventSource(),
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
};

export const blobUtilModule = {
  ...createEventSource(),
  getConstants: () => ({}),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  enableProgressReport: jest.fn(),
  enableUploadProgressReport: jest.fn(),
  excludeFromBackupKey: jest.fn(async () => {}),
};

export const imagePickerModule = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
};

export const imageManipulatorModule = { manipulate: jest.fn() };

export const hapticsModule = {
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
};

export const dateDialogModule = { open: jest.fn(), dismiss: jest.fn(async () => true) };
export const timeDialogModule = { open: jest.fn(), dismiss: jest.fn(async () => true) };
