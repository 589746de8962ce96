import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    // No test mocks a module, so each worker imports the libraries once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
