import { defineConfig } from 'vitest/config';

const ADAPTER_TESTS = 'src/device/**/*.test.ts';

export default defineConfig({
  resolve: {
    alias: { '@dev': `${import.meta.dirname}/dev`, '@': `${import.meta.dirname}/src` },
  },
  test: {
    testTimeout: 60_000,
    maxWorkers: '100%',
    projects: [
      // Only adapter tests mock modules. The rest share theirs, so Drizzle and SQLite load once.
      { extends: true, test: { name: 'adapters', include: [ADAPTER_TESTS] } },
      {
        extends: true,
        test: {
          name: 'app',
          include: ['{src,dev}/**/*.test.ts'],
          exclude: [ADAPTER_TESTS],
          isolate: false,
        },
      },
    ],
  },
});
