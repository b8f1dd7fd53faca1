import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Without these, the CLI calls Expo's services and downloads React Native DevTools. */
export function getExpoEnvironment(): NodeJS.ProcessEnv {
  return {
    ...process.env,
    // The CLI derives it from the command; a test runner's value would select Babel's test preset.
    NODE_ENV: undefined,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
}

export async function runExpoCommand(projectDirectory: string, args: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: getExpoEnvironment(),
  });
}
