import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const phone = { viewport: { width: 390, height: 844 } };
const smallPhone = { viewport: { width: 320, height: 568 } };

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...phone,
    hasTouch: true,
    locale: 'en-GB',
    // The app must show Berlin time in any zone.
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
    {
      name: 'screenshots-de',
      testDir: 'e2e/screenshots',
      use: { locale: 'de-DE' },
    },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', use: smallPhone },
  ],
});
