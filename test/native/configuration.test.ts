import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@tallywalk/core';
import { APP_LINK_PATH_PREFIXES, APP_LINK_SCHEME } from '@tallywalk/core';
import { AndroidConfig } from 'expo/config-plugins.js';
import { parse as parsePlist } from 'plist';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import resolveConfig from '../../apps/mobile/app.config';
import appJson from '../../apps/mobile/app.json';
import { getExpoCommand, runCommand } from '../../dev/commands';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/paths';

const SERVER_HOST = 'tallywalk.example.org';
const PREBUILD_TIMEOUT_MS = 300_000;
const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let projectDirectory: string;
const readText = (relativePath: string) => readFile(join(projectDirectory, relativePath), 'utf8');

// `expo config --type introspect` reports other transport settings than the generated project has.
beforeAll(async () => {
  projectDirectory = await mkdtemp(join(tmpdir(), 'tallywalk-prebuild-'));
  for (const path of ['app.config.js', 'app.json', 'package.json', 'plugins', 'src/assets']) {
    await cp(join(MOBILE_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  const modulesLink = join(projectDirectory, 'node_modules');
  await symlink(join(ROOT_DIRECTORY, 'node_modules'), modulesLink, 'junction');
  await runCommand(
    getExpoCommand(projectDirectory, ['prebuild', '--no-install'], {
      APP_VARIANT: '',
      EXPO_PUBLIC_API_URL: `https://${SERVER_HOST}/`,
    }),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('the Android release', () => {
  const readManifest = () =>
    readAndroidManifestAsync(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));

  test('needs consent only for the camera and notifications, libraries included', async () => {
    const libraryPaths = await glob('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
      cwd: ROOT_DIRECTORY,
      absolute: true,
    });
    const manifests = await Promise.all([
      readManifest(),
      ...libraryPaths.map(readAndroidManifestAsync),
    ]);
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const permissions = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test("claims its server's app links and its own scheme, and has a notification icon", async () => {
    const manifest = await readManifest();
    const filters = getMainActivityOrThrow(manifest)['intent-filter'].filter(({ data }) => data);

    expect(
      filters.map(({ $, data }) => [$?.['android:autoVerify'], data.map((entry) => entry.$)]),
    ).toEqual([
      [undefined, [{ 'android:scheme': APP_LINK_SCHEME }]],
      [
        'true',
        APP_LINK_PATH_PREFIXES.map((prefix) => ({
          'android:scheme': 'https',
          'android:host': SERVER_HOST,
          'android:pathPrefix': prefix,
        })),
      ],
    ]);
    expect(JSON.stringify(getMainApplicationOrThrow(manifest)['meta-data'])).toContain(
      '@drawable/notification_icon',
    );
  });

  test('needs Android 10, from which the camera works without a storage permission', async () => {
    expect(await readText('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });

  test('keeps its activity over a change of font size, display size or language', async () => {
    const configChanges = getMainActivityOrThrow(await readManifest()).$['android:configChanges'];

    expect(configChanges.split('|')).toEqual(
      expect.arrayContaining([
        'fontScale',
        'fontWeightAdjustment',
        'density',
        'screenSize',
        'smallestScreenSize',
        'screenLayout',
        'locale',
        'layoutDirection',
        'uiMode',
      ]),
    );
  });

  test('uses the directory and the error message that the camera adapter relies on', async () => {
    const readSource = (library, path) =>
      readText(`node_modules/${library}/android/src/main/java/expo/modules/${path}.kt`);

    expect(await readSource('expo-image-picker', 'imagepicker/ImagePickerConstants')).toContain(
      'CACHE_DIR_NAME = "ImagePicker"',
    );
    expect(
      await readSource(
        'expo-modules-core',
        'kotlin/activityresult/AppContextActivityResultRegistry',
      ),
    ).toContain('unregistered ActivityResultLauncher');
  });

  test('allows no cleartext traffic, and no backup or transfer of its files', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
      // A device-to-device transfer ignores allowBackup. These rules include preferences only.
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('has its name, identifier, adaptive icon and splash screen, and follows dark mode', async () => {
    const resources = 'android/app/src/main/res';
    const strings = await readText(`${resources}/values/strings.xml`);

    expect(strings).toContain('<string name="app_name">Tallywalk</string>');
    expect(strings).toMatch(/user_interface_style"[^>]*>automatic</);
    expect(await readText('android/app/build.gradle')).toContain(
      "applicationId 'com.tallywalk.app'",
    );
    expect(await readText(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<foreground',
    );
    expect(await readText(`${resources}/values/colors.xml`)).toContain(
      '"splashscreen_background">#115BA1',
    );
  });
});

describe('the iOS release', () => {
  const readInfoPlist = async () => parsePlist(await readText('ios/Tallywalk/Info.plist'));
  const readXcodeProject = () => readText('ios/Tallywalk.xcodeproj/project.pbxproj');

  test('starts React Native from a scene delegate, as the iOS 27 SDK requires', async () => {
    const appDelegate = await readText('ios/Tallywalk/AppDelegate.swift');

    expect((await readInfoPlist()).UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('has usage texts only for the camera and the photo library that its picker links', async () => {
    const entries = Object.entries(await readInfoPlist());

    expect(Object.fromEntries(entries.filter(([key]) => key.endsWith('UsageDescription')))).toEqual(
      {
        NSCameraUsageDescription: expect.stringContaining('photos to your inspections'),
        NSPhotoLibraryUsageDescription: expect.stringContaining('photos that you take'),
        NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      },
    );
    // This build phase removes the second entry.
    expect(await readXcodeProject()).toContain('Strip Local Network Keys for Release');
  });

  test('declares each language, and has its usage texts in Spanish', async () => {
    const spanishTexts = await readText('ios/Tallywalk/Supporting/es.lproj/InfoPlist.strings');

    expect((await readInfoPlist()).CFBundleLocalizations).toEqual(LANGUAGES);
    expect(spanishTexts).toMatch(
      /NSCameraUsageDescription.*cámara[^]*NSPhotoLibraryUsageDescription/,
    );
  });

  test("is entitled to its server's links, and not to push notifications", async () => {
    expect(parsePlist(await readText('ios/Tallywalk/Tallywalk.entitlements'))).toEqual({
      'com.apple.developer.associated-domains': [`applinks:${SERVER_HOST}`],
    });
    expect((await readInfoPlist()).CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      APP_LINK_SCHEME,
    );
  });

  test('may run its background task', async () => {
    const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } = await readInfoPlist();

    expect(UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('allows no cleartext traffic', async () => {
    expect((await readInfoPlist()).NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('has its name, identifier, icon and splash screen, and follows dark mode', async () => {
    expect(await readInfoPlist()).toMatchObject({
      CFBundleDisplayName: 'Tallywalk',
      UILaunchStoryboardName: 'SplashScreen',
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(await readXcodeProject()).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.tallywalk\.app"?;/,
    );
    for (const imageSet of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
      expect(await readText(`ios/Tallywalk/Images.xcassets/${imageSet}/Contents.json`)).toContain(
        '.png',
      );
    }
  });
});

test('the development variant installs beside the release and reaches the local network', () => {
  vi.stubEnv('APP_VARIANT', 'development');

  expect(resolveConfig({ config: structuredClone(appJson.expo) })).toMatchObject({
    android: { package: 'com.tallywalk.app.dev', allowBackup: false },
    ios: {
      bundleIdentifier: 'com.tallywalk.app.dev',
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    },
  });
});

test.each(['', 'http://127.0.0.1:3000'])(
  'claims no app links with the server address %j',
  (url) => {
    vi.stubEnv('EXPO_PUBLIC_API_URL', url);
    const { ios, android } = resolveConfig({ config: structuredClone(appJson.expo) });

    expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, undefined]);
  },
);
