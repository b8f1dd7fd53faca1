import { AppState, DeviceEventEmitter } from 'react-native';
import { createNativeAdapters } from '../../src/platform/native/nativeAdapters';
import { hapticsModule } from '../support/nativeModules';

function emitNetworkState(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

test('isConnected reports changes only, and counts an unknown state as connected', () => {
  const { isConnected } = createNativeAdapters();
  const listener = jest.fn();
  const unsubscribe = isConnected.subscribe(listener);

  [true, false, false, null, true].forEach(emitNetworkState);
  unsubscribe();
  emitNetworkState(false);

  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(isConnected.getValue()).toBe(false);
});

test('isConnected sends no reachability probe', () => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  const { isConnected } = createNativeAdapters();

  emitNetworkState(true);

  expect(isConnected.getValue()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('isForeground stays true behind a system dialog', () => {
  const listener = jest.fn();
  createNativeAdapters().isForeground.subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
    emitAppState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('getRandomBytes does not use Math.random', () => {
  const adapters = createNativeAdapters();
  const randomSpy = jest.spyOn(Math, 'random');

  const bytes = adapters.getRandomBytes(16);

  expect(bytes).toHaveLength(16);
  expect(bytes).not.toEqual(adapters.getRandomBytes(16));
  expect(randomSpy).not.toHaveBeenCalled();
});

test('haptics play a selection and a success', () => {
  const { haptics } = createNativeAdapters();

  haptics.playSelection();
  haptics.playSuccess();

  expect(hapticsModule.selectionAsync).toHaveBeenCalledTimes(1);
  expect(hapticsModule.notificationAsync).toHaveBeenCalledWith('success');
});
