// First, because later imports create a translator.
import './src/platform/native/pluralRules';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import type { BuildSettings } from './src/platform/adapters';
import { AndroidDatePicker } from './src/platform/native/AndroidDatePicker';
import { excludeDocumentsFromBackup } from './src/platform/native/backupExclusion';
import { IosDatePicker } from './src/platform/native/IosDatePicker';
import { createNativeAdapters } from './src/platform/native/nativeAdapters';
import { createAppRuntime } from './src/store/appRuntime';

const adapters = createNativeAdapters();
const settings: BuildSettings = {
  serverUrl: process.env.EXPO_PUBLIC_API_URL || null,
  allowsCleartext: __DEV__,
};
// Outside any component, because the background task shares it and runs with none mounted.
const runtime = createAppRuntime(adapters, settings);
const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

excludeDocumentsFromBackup().catch((error) =>
  adapters.errorLog.logError('backup_exclusion_failed', error),
);
registerRootComponent(() => createElement(App, { adapters, runtime, DatePicker }));
