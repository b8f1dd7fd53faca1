import type { ChildProcess } from 'node:child_process';
import { access, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { getExpoCommand, getViteCommand, startCommand } from './commands';
import { DEV_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 250;

async function retryUntilResolved<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await operation();
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

function exitWithChild(child: ChildProcess, name: string): void {
  child.on('exit', (exitCode) => {
    if (exitCode) console.error(`${name} stopped with exit code ${exitCode}.`);
    process.exit(exitCode);
  });
}

/** Starts Metro, which reloads edits in the page. Resolves after its first bundle. */
export async function startPhoneBundler(phoneUrl: string, serverUrl: string): Promise<void> {
  const args = ['start', '--localhost', '--port', new URL(phoneUrl).port];
  const command = getExpoCommand(DEV_DIRECTORY, args, { EXPO_PUBLIC_API_URL: serverUrl });
  exitWithChild(startCommand(command), 'Metro');
  const html = await (await retryUntilResolved(() => fetch(phoneUrl))).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, phoneUrl))).arrayBuffer();
}

/** Starts Vite, which rebuilds the console after each edit. Resolves after its first build. */
export async function startConsoleBundler(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const args = ['build', '--watch', '--logLevel', 'error', '--outDir', outputDirectory];
  exitWithChild(startCommand(getViteCommand(args)), 'Vite');
  await retryUntilResolved(() => access(join(outputDirectory, 'index.html')));
}
