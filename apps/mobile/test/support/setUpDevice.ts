// Replaces the native half of each device library. Their JavaScript runs, and jest-expo supplies
// expo-file-system's own in-memory files. MMKV is native throughout, so it is replaced whole.
import { NativeModules } from 'react-native';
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
  ExpoHaptics: mockModules.hapticsModule,
  ExpoImageManipulator: mockModules.imageManipulatorModule,
  ExponentImagePicker: mockModules.imagePickerModule,
  ExpoSecureStore: mockModules.secureStoreModule,
});

jest.mock('expo-crypto/build/ExpoCrypto', () => mockModules.cryptoModule);
jest.mock('react-native-mmkv', () => mockModules.mmkvLibrary);

beforeEach(mockModules.eraseStorage);
