import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs apps/mobile/test/, and Playwright runs test/e2e/.
    include: [
      '{apps,packages}/*/src/**/*.test.ts',
      'test/{contract,integration,simulation,native}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
