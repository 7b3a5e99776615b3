import { defineConfig } from '@playwright/test';

export default defineConfig({
  // A folder of its own, since a run in Chromium empties the root's as it starts.
  outputDir: 'test-results',
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
});
