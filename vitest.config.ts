import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{protocol,backend,scripts}/**/*.test.ts'],
    globalSetup: 'backend/testing/global-setup.ts',
    setupFiles: 'backend/testing/setup.ts',
    // Importing the server takes longer than most files' tests, so a worker does it only once.
    isolate: false,
    restoreMocks: true,
    unstubGlobals: true,
    unstubEnvs: true,
    // Many tests spend their time waiting for a database or another process.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
