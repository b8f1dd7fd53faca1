import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

/** A Node script. It runs without a shell, so it starts and stops alike on every system. */
interface Command {
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
}

export function getExpoCommand(
  projectDirectory: string,
  args: string[],
  variables: NodeJS.ProcessEnv = {},
): Command {
  return {
    args: [join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'), ...args],
    cwd: projectDirectory,
    env: {
      ...process.env,
      // The CLI derives it from the subcommand, unless a test runner has set it.
      NODE_ENV: undefined,
      // Without these, the CLI calls Expo's services and downloads React Native DevTools.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...variables,
    },
  };
}

export function getViteCommand(args: string[]): Command {
  return {
    args: [join(ROOT_DIRECTORY, 'node_modules/vite/bin/vite.js'), ...args],
    cwd: join(ROOT_DIRECTORY, 'apps/console'),
    env: { ...process.env, NODE_ENV: 'production' },
  };
}

/** Rejects with the command's error output if it fails. */
export async function runCommand({ args, ...options }: Command): Promise<void> {
  await promisify(execFile)(process.execPath, args, options);
}

/** Starts a command that ends with this process. Only its error output is shown. */
export function startCommand({ args, ...options }: Command): ChildProcess {
  const child = spawn(process.execPath, args, { ...options, stdio: ['pipe', 'ignore', 'inherit'] });
  process.on('exit', () => child.kill());
  return child;
}
