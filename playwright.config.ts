import { defineConfig } from '@playwright/test';

import { launchOptions, lightLaunchOptions } from './e2e/support/chromium';

/** These rely on the service worker, notifications or the PDF viewer. */
const NEED_A_WHOLE_BROWSER = '{files,languages,offline,reminders,session,startUp}.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // CI's summary lists a test that needed another try as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 40_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'whole', testMatch: NEED_A_WHOLE_BROWSER, use: { launchOptions } },
    {
      name: 'light',
      testIgnore: [NEED_A_WHOLE_BROWSER, 'firefox/*'],
      use: { launchOptions: lightLaunchOptions, serviceWorkers: 'block' },
    },
  ],
});
