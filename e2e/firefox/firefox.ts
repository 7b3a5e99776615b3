import { launch } from 'puppeteer-core';

import { test as base } from '../support/boards';
import { findBrowser } from '../support/findBrowser';
import { expect } from '../support/fixtures';

/** A pointer that is fine and hovers. Without a window, Firefox reports none. */
const MOUSE = 2 | 4;

// Puppeteer drives it, since Playwright needs either its own build or a newer Firefox than the ESR.
export const test = base.extend({
  /** A page in the installed Firefox. An unclean console fails the test. */
  firefox: async ({}, provide) => {
    const browser = await launch({
      browser: 'firefox',
      executablePath: findBrowser('FIREFOX_PATH', ['firefox-esr', 'firefox']),
      defaultViewport: { width: 1440, height: 900 },
      env: { ...process.env, TZ: 'UTC' },
      timeout: 0,
      extraPrefsFirefox: {
        'intl.accept_languages': 'en-GB',
        'ui.allPointerCapabilities': MOUSE,
        'ui.primaryPointerCapabilities': MOUSE,
        // Puppeteer's profile has updates and telemetry off. With these, only localhost is reached.
        'dom.push.connection.enabled': false,
        'network.captive-portal-service.enabled': false,
        'network.connectivity-service.enabled': false,
        'network.dns.disabled': true,
        'network.proxy.type': 0,
        'network.trr.mode': 5,
      },
    });
    const page = await browser.newPage();
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warn'].includes(message.type())) complaints.push(message.text());
    });

    await provide(page);

    await page.screenshot({ path: base.info().outputPath('end.png') });
    await browser.close();
    expect(complaints).toEqual([]);
  },
});

/** Finds what shows. Screens further down the stack stay in the page, hidden. */
export function locatorsOf(page) {
  const shown = (path) =>
    page.locator(`xpath///${path}[not(ancestor::*[@data-page][@aria-hidden="true"])]`);
  const named = (name) => `[@aria-label="${name}" or .//text()="${name}"]`;
  return {
    button: (name) => shown(`button${named(name)}`),
    column: (name) => shown(`*[@role="group"][@aria-label="${name}"]`),
    field: (label) => shown(`*[self::input or self::textarea]${named(label)}`),
    heading: (name) => shown(`h1${named(name)}`),
    tab: (name) => shown(`*[@role="tab"]${named(name)}`),
    text: (words) => shown(`*[text()[contains(., "${words}")]]`),
  };
}
