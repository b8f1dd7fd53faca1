import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs apps/mobile/test/, and Playwright runs test/e2e/.
    include: [
      '{apps,packages}/*/src/**/*.test.ts',
      'test/{contract,integration,simulation,native}/**/*.test.ts',
    ],
    // Each worker opens its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
