import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { jsx: { importSource: 'preact' } },
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    globalSetup: 'server/testing/global-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
