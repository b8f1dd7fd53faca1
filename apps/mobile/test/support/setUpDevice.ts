// Replaces the native half of each device library. Their JavaScript runs, and jest-expo supplies
// expo-file-system's own in-memory files. MMKV is native throughout, so it is replaced whole.
import { NativeModules } from 'react-native';
import { BACKGROUND_MODULES } from './backgroundModules';
import * as mockModules from './nativeModules';

const REACT_NATIVE_MODULES = {
  RNCNetInfo: mockModules.netInfoModule,
  ReactNativeBlobUtil: mockModules.blobUtilModule,
  RNCDatePicker: mockModules.dateDialogModule,
  RNCTimePicker: mockModules.timeDialogModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value });
}

Object.assign(globalThis.expo.modules, {
  ...BACKGROUND_MODULES,
  ExpoHaptics: mockModules.hapticsModule,
  ExpoImageManipulator: mockModules.imageManipulatorModule,
  ExponentImagePicker: mockModules.imagePickerModule,
  ExpoSecureStore: mockModules.secureStoreModule,
});

jest.mock('expo-crypto/build/ExpoCrypto', () => mockModules.cryptoModule);
// jest-expo poses as Expo Go, where background tasks are unavailable.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
// Node has Intl.PluralRules, and Jest cannot load the polyfill's ES modules.
jest.mock('../../src/platform/native/pluralRules', () => ({}));
jest.mock('react-native-mmkv', () => mockModules.mmkvLibrary);

beforeEach(mockModules.eraseStorage);
