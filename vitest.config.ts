import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Jest runs apps/mobile/test/, and Playwright runs test/e2e/.
const TEST_FILES = [
  '{apps,packages}/*/src/**/*.test.ts',
  'test/{contract,integration,simulation,native}/**/*.test.ts',
];

/** These replace a module, a global or an environment variable, so each needs its own process. */
const ISOLATED_TEST_FILES = [
  'test/integration/{devPostgres,photoStorage}.test.ts',
  'test/native/{configuration,hermesIntl}.test.ts',
];

export default defineConfig({
  test: {
    // Each worker opens its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_TEST_FILES } },
      // A worker imports the server once for all of its files.
      {
        extends: true,
        test: { name: 'shared', include: TEST_FILES, exclude: ISOLATED_TEST_FILES, isolate: false },
      },
    ],
  },
});
