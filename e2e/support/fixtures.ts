import { test as base, expect } from '@playwright/test';

import { foundCompany } from '../../apps/server/src/testing/company';
import { BRIEFLY, startProduct } from './product';

export { expect };

export const WIDE = { viewport: { width: 1280, height: 800 } };

// The browser itself logs each refused request and blocked worker, which tests cause on purpose.
const EXPECTED = /^(Failed to load resource|Service Worker registration blocked)/;

export const test = base.extend({
  product: [
    async ({}, provide) => {
      const product = await startProduct({}, BRIEFLY);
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
        if (['error', 'warning'].includes(message.type()) && !EXPECTED.test(message.text())) {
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
