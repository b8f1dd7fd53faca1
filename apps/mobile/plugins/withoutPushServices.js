import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withEntitlementsPlist, withPlugins } = configPlugins;

/** Declared by two Android libraries that expo-notifications links: Firebase and ShortcutBadger. */
const UNUSED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function removePushEntitlement(entitlementsConfig) {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
}

/** Notifications are local. List this before expo-notifications: an earlier plugin's mod runs later. */
export default function withoutPushServices(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    [withEntitlementsPlist, removePushEntitlement],
  ]);
}
