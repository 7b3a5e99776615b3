import type { LaunchOptions } from '@playwright/test';

import { findBrowser, onPath } from './findBrowser';

const DISABLED_FEATURES = [
  // Two hidden pages for each window's address bar, which cost more than opening the window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so these are repeated from it.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions: LaunchOptions = {
  executablePath: findBrowser('CHROMIUM_PATH', ['chromium', 'chromium-browser', 'google-chrome']),
  args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
};

/** Chromium's build without windows, where it is installed. It opens a page at half the cost. */
export const lightLaunchOptions: LaunchOptions = {
  ...launchOptions,
  executablePath: onPath('chromium-headless-shell') ?? launchOptions.executablePath,
};
