import { gzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures';
import { button, tab, text } from './support/page';
import { fingerOf, pointOn } from './support/pointers';

const SCRIPT_BUDGET = 380_000;

test('the scripts before the first screen keep within their budget', async ({ product }) => {
  const html = await (await product.send('/')).text();
  let bytes = 0;
  for (const [, path] of html.matchAll(/<script defer src="([^"]+)"/g)) {
    bytes += gzipSync(await (await product.send(path)).arrayBuffer()).length;
  }
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(SCRIPT_BUDGET);
});

test('the month needs none of the dragging code, and the week offers to fetch it again', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, 'about:blank', { hasTouch: true, isMobile: true });
  await page.context().route('**/dragViews-*.js', (route) => route.abort());
  await page.goto('/?date=2091-03-05');

  const finger = await fingerOf(page);
  const { y } = await pointOn(text(page, '14'));
  await finger.press({ x: 340, y });
  await finger.moveTo({ x: 100, y });
  await finger.release();
  await expect(text(page, 'April 2091')).toBeVisible();

  await tab(page, 'Week').click();
  await expect(text(page, 'This could not be loaded')).toBeVisible();
  // The network returns only during the press, or the app might try again by itself first.
  await button(page, 'Retry').hover();
  await page.mouse.down();
  await page.context().unrouteAll();
  await page.mouse.up();
  await expect(text(page, '12:00')).toBeVisible();
});

test('a board starts to load while it is still being pressed', async ({ open, company }) => {
  const { id } = await company.admin.post('/boards', { name: 'Launch', kind: 'team' });
  const page = await open(company.admin, '/boards');
  await text(page, 'Launch').hover();

  await Promise.all([page.waitForResponse(`**/api/boards/${id}`), page.mouse.down()]);

  await page.context().route(`**/api/boards/${id}`, () => undefined);
  await page.mouse.up();
  await expect(text(page, 'To do')).toBeVisible();
});
