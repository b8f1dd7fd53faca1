import { ApiError } from '@tallywalk/core';
import { serialiseError } from './logger';
import { ConfigurationError } from './settings';

/** Runs a program. A failure is printed, and ends the process with exit code 1. */
export async function runEntryPoint(runProgram: () => Promise<void>): Promise<void> {
  try {
    await runProgram();
  } catch (error) {
    const isExpected = error instanceof ConfigurationError || error instanceof ApiError;
    console.error(isExpected ? error.message : serialiseError(error));
    process.exit(1);
  }
}
