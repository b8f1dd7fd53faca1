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

const adapters = createNativeAdapters();
const settings: BuildSettings = {
  serverUrl: process.env.EXPO_PUBLIC_API_URL || null,
  allowsCleartext: __DEV__,
};
const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

void excludeDocumentsFromBackup();
registerRootComponent(() => createElement(App, { adapters, settings, DatePicker }));
