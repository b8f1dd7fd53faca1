import configPlugins from 'expo/config-plugins.js';
import union from 'lodash/union.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

/** The system settings that Expo's template omits from `android:configChanges`. */
const CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
  'navigation',
  'smallestScreenSize',
];

/**
 * Android recreates the activity after an undeclared change. That closes the open screen, and
 * unregisters the camera's launcher (expo/expo#50386).
 */
export default function withConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges'].split('|');
    attributes['android:configChanges'] = union(declaredChanges, CONFIG_CHANGES).join('|');
    return manifestConfig;
  });
}
