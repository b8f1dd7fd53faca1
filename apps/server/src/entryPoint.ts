import { ApiError } from '@tallywalk/core';
import { serialiseError } from './logger';
import { ConfigurationError } from './settings';

const NPM_SCRIPT_NAMES = ['start', 'admin', 'dev'];
const PARENT_POLL_INTERVAL_MS = 50;

/**
 * npm forwards a stop signal to the script's shell only. Debian's `sh` then exits without passing it
 * on, so the loss of that parent process counts as SIGTERM. `exec` in the script would fail on Windows.
 */
function terminateWithNpmShell(): void {
  if (!NPM_SCRIPT_NAMES.includes(process.env.npm_lifecycle_event ?? '')) return;
  const shellPid = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === shellPid) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_POLL_INTERVAL_MS).unref();
}

/** Runs a program. A failure is printed, and ends the process with exit code 1. */
export async function runEntryPoint(runProgram: () => Promise<void>): Promise<void> {
  terminateWithNpmShell();
  try {
    await runProgram();
  } catch (error) {
    const isExpected = error instanceof ConfigurationError || error instanceof ApiError;
    console.error(isExpected ? error.message : serialiseError(error));
    process.exit(1);
  }
}
