import expoManifest from 'expo/package.json';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import mobileManifest from '../../apps/mobile/package.json';
import { getExpoCommand, runCommand } from '../../dev/commands';
import { DEMO_PASSWORD } from '../../dev/demo/users';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/paths';

const EXPORT_TIMEOUT_MS = 600_000;
// On Linux, the Hermes compiler is published for x64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'tallywalk-bundles-'));
  const args = ['export', '--source-maps', `--output-dir=${outputDirectory}`];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  await runCommand(getExpoCommand(MOBILE_DIRECTORY, args));
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

async function readJson(relativePath: string) {
  return JSON.parse(await readFile(join(outputDirectory, relativePath), 'utf8'));
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  let bundle: Buffer;
  let sourcePaths: string[];

  beforeAll(async () => {
    const bundlePath = (await readJson('metadata.json')).fileMetadata[platform].bundle;
    bundle = await readFile(join(outputDirectory, bundlePath));
    const { sources } = await readJson(`${bundlePath}.map`);
    sourcePaths = sources.map((path: string) => path.replaceAll('\\', '/'));
  });

  test('holds the entry point, the app and the native adapters', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/apps/mobile/index.ts',
        '/apps/mobile/src/App.tsx',
        '/apps/mobile/src/platform/native/nativeAdapters.ts',
      ]),
    );
  });

  // Metro resolves any hoisted package, but autolinking builds the native code of declared ones only.
  test('imports no native module that the app or expo does not declare', () => {
    const declaredNames = Object.keys({
      ...mobileManifest.dependencies,
      ...expoManifest.dependencies,
    });
    const packageNames = new Set(
      sourcePaths.flatMap((path) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []),
    );
    const nativeNames = [...packageNames].filter((name) =>
      existsSync(join(ROOT_DIRECTORY, 'node_modules', name, platform)),
    );

    expect(nativeNames).toContain('react-native-mmkv');
    expect(nativeNames.filter((name) => !declaredNames.includes(name))).toEqual([]);
  });

  test('holds neither the full time zone history nor unused Paper components', () => {
    const unusedPattern = /moment-timezone\/(index\.js|data\/)|react-native-paper\/.*\/DataTable/;

    expect(sourcePaths.filter((path) => unusedPattern.test(path))).toEqual([]);
  });

  test('holds neither the whole of lodash nor the names of unused icons', () => {
    expect(sourcePaths).toContain('/node_modules/lodash/debounce.js');
    expect(sourcePaths).not.toContain('/node_modules/lodash/lodash.js');
    expect(bundle.includes('wrench-outline')).toBe(true);
    expect(bundle.includes('zodiac-aquarius')).toBe(false);
  });

  test('holds no development tool, stand-in, test or demo login', () => {
    const ownPaths = sourcePaths.filter((path) => !path.includes('/node_modules/'));

    expect(ownPaths.filter((path) => /\/(bench|dev|test)\/|\.test\./.test(path))).toEqual([]);
    expect(sourcePaths.filter((path) => path.includes('/react-native-web/'))).toEqual([]);
    expect(bundle.includes(DEMO_PASSWORD)).toBe(false);
  });
});
