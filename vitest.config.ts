import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{protocol,backend,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
