import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'chromium', testIgnore: 'webkit.spec.ts' },
    // Playwright only runs these. They drive the system's WebKit through WebDriver.
    { name: 'webkit', testMatch: 'webkit.spec.ts' },
  ],
  use: {
    launchOptions: { executablePath: findBrowser() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    // A still sea leaves the processor to the test. Tests of motion ask for `no-preference`.
    contextOptions: { reducedMotion: 'reduce' },
    // Routes don't see what a service worker answers. Its own tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
