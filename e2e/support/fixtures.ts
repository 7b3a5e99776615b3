import { test as base, expect } from '@playwright/test';

import { foundCompany } from '../../apps/server/src/testing/company';
import { BUILT, startProduct } from './product';

export { expect };

export const WIDE = { viewport: { width: 1280, height: 800 } };

// The browser itself logs every refused or dropped request, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource/;

export const test = base.extend({
  product: [
    async ({}, provide) => {
      // Optimising the database's WebAssembly costs more than these few queries would gain.
      const product = await startProduct({}, BUILT.toSpliced(1, 0, '--liftoff-only'));
      await provide(product);
      await product.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  company: async ({ product }, provide) => provide(await foundCompany(product)),

  /**
   * Opens the app in a browser of its own, signed in as `person` unless that is null. Options go
   * to the browser context; `on` names another product. An unclean console fails the test.
   */
  open: async ({ browser, product }, provide) => {
    const contexts = [];
    const complaints = [];

    await provide(async (person, path = '/', { on = product, ...options } = {}) => {
      const localStorage = person ? [{ name: 'session-token', value: person.token }] : [];
      const context = await browser.newContext({
        baseURL: on.url,
        storageState: { cookies: [], origins: [{ origin: on.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => complaints.push(failure.error().stack));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text())) {
          complaints.push(message.text());
        }
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});
