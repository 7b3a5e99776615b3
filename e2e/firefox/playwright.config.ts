import { defineConfig } from '@playwright/test';

import { findBrowser } from '../support/findBrowser';

export default defineConfig({
  // A folder of its own, since a run in Chromium empties `test-results` as it starts.
  outputDir: 'test-results',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    browserName: 'firefox',
    // The Firefox that is installed, driven through WebDriver BiDi, and not Playwright's own build.
    channel: 'moz-firefox',
    launchOptions: {
      executablePath: findBrowser('FIREFOX_PATH', ['firefox-esr', 'firefox']),
      // Playwright's profile has updates and telemetry off. With these, only localhost is reached.
      firefoxUserPrefs: {
        'dom.push.connection.enabled': false,
        'network.captive-portal-service.enabled': false,
        'network.dns.disabled': true,
        'network.proxy.type': 0,
        'network.trr.mode': 5,
      },
    },
    actionTimeout: 30_000,
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
