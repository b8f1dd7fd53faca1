import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import clamp from 'lodash/clamp.js';
import { CONSOLE_CONTEXT_OPTIONS } from './dev/browser/pageActions';
import { loadEnvFile } from './dev/postgres';

loadEnvFile();

const BUILD_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/checkPrerequisites.ts',
  fullyParallel: true,
  // A worker runs a server and a browser, and so takes more than one core.
  workers: clamp(availableParallelism() - 1, 2, 4),
  retries: 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...CONSOLE_CONTEXT_OPTIONS,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'build phone', testMatch: 'support/phone.setup.ts', timeout: BUILD_TIMEOUT_MS },
    { name: 'build console', testMatch: 'support/console.setup.ts', timeout: BUILD_TIMEOUT_MS },
    { name: 'phone', testDir: 'test/e2e/phone', dependencies: ['build phone'] },
    { name: 'console', testDir: 'test/e2e/console', dependencies: ['build console'] },
    {
      name: 'journeys',
      testDir: 'test/e2e/journeys',
      dependencies: ['build phone', 'build console'],
    },
  ],
});
