import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_APP_NAMES = ['Chromium', 'Google Chrome'];
const WINDOWS_VENDOR_DIRECTORIES = ['Chromium', 'Google/Chrome'];

function listCandidatePaths(): string[] {
  const { CHROMIUM_PATH, PATH = '', LOCALAPPDATA, PROGRAMFILES } = process.env;
  if (CHROMIUM_PATH) return [CHROMIUM_PATH];
  const windowsRoots = [LOCALAPPDATA, PROGRAMFILES, process.env['PROGRAMFILES(X86)']];
  return [
    ...COMMAND_NAMES.flatMap((name) => PATH.split(delimiter).map((entry) => join(entry, name))),
    ...MACOS_APP_NAMES.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
    ...WINDOWS_VENDOR_DIRECTORIES.flatMap((vendor) =>
      windowsRoots.flatMap((root) => (root ? join(root, vendor, 'Application/chrome.exe') : [])),
    ),
  ];
}

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = listCandidatePaths().find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it (see README.md), or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    // Only loopback resolves, which also stops the background calls that the first flag leaves.
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
