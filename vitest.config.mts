import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@dev': `${import.meta.dirname}/dev`, '@': `${import.meta.dirname}/src` },
  },
  test: { include: ['{src,dev}/**/*.test.ts'], testTimeout: 60_000 },
});
