import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
