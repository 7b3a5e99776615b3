import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { proxy } from 'hono/proxy';

import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';

const REVIEW = {
  title: 'Budget review',
  description: 'Bring the figures',
  startAt: '2091-03-04T09:00:00.000Z',
  endAt: '2091-03-04T10:00:00.000Z',
  timeZone: 'UTC',
};

const filesAreKept = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

test('check 11: with no network, opening the app shows cached data, the Offline bar and no Save', async ({
  open,
  company,
}) => {
  const { id } = await company.admin.post('/schedule', REVIEW);
  const page = await open(company.admin, `/schedule/${id}`);
  await expect(text(page, REVIEW.description)).toBeVisible();
  await filesAreKept(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, REVIEW.description)).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(page.getByText(/^Data from .*\d:\d\d$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await tab(page, 'Articles').click();
  await expect(text(page, 'Not available offline').last()).toBeVisible();

  await page.goto(`/schedule/${id}/edit`);
  await field(page, 'Title').fill('Budget review, part two');
  await expect(button(page, 'Save')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(text(page, 'Offline')).toBeHidden();
  await expect(button(page, 'Save')).toBeEnabled();
  await expect(field(page, 'Title')).toHaveValue('Budget review, part two');
});

test('the server restarts, and two people catch up with nothing lost', async ({
  open,
  company,
  product,
}) => {
  const { admin } = company;
  const guest = await company.hire('Gia Guest');
  const { id } = await admin.post('/schedule', { ...REVIEW, participantIds: [guest.id] });
  const pages = [await open(admin, `/schedule/${id}`), await open(guest, `/schedule/${id}`)];
  const bothSee = (words) =>
    Promise.all(pages.map((page) => expect(text(page, words)).toBeVisible()));
  await bothSee(REVIEW.description);

  await product.stop();
  await bothSee('Offline');
  // Kept away until after the edit, so that no stream can tell them of it.
  for (const page of pages) await page.route('**/api/**', (route) => route.abort());
  await product.start();
  await admin.patch(`/schedule/${id}`, { title: 'Missed while away' });
  for (const page of pages) await page.unrouteAll();
  await bothSee('Missed while away');
  await bothSee(REVIEW.description);

  await admin.patch(`/schedule/${id}`, { title: 'Live again' });
  await bothSee('Live again');
});

test('a conflict keeps both texts, and discarded text stays away', async ({ open, company }) => {
  const { id } = await company.admin.post('/schedule', REVIEW);
  const page = await open(company.admin, `/schedule/${id}/edit`);
  await field(page, 'Description').fill('My agenda');
  await company.admin.patch(`/schedule/${id}`, { description: 'Their agenda' });

  await page.reload();
  await expect(text(page, 'Your unsaved changes are back.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Their agenda')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('My agenda');
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.goto(`/schedule/${id}/edit`);
  await expect(field(page, 'Description')).toHaveValue('Their agenda');
});

/** The product at another address, where `release` changes its page and so its service worker. */
async function withReleases(product) {
  let released = false;
  async function fetch(request) {
    const { pathname, search } = new URL(request.url);
    const reply = await proxy(product.url + pathname + search, { raw: request });
    if (!released || !['/index.html', '/service-worker.js'].includes(pathname)) return reply;
    const changed = (await reply.text())
      .replace('<html', '<html data-release="next"')
      .replace(/(url:"\/index\.html",revision:")/, '$1next');
    return new Response(changed, {
      headers: { 'content-type': reply.headers.get('content-type') },
    });
  }
  const server = serve({ fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server.unref(), 'listening');
  return { url: `http://localhost:${server.address().port}`, release: () => (released = true) };
}

test('a new release takes over by itself', async ({ open, product }) => {
  const site = await withReleases(product);
  const page = await open(null, '/', { on: site });
  await filesAreKept(page);

  site.release();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(field(page, 'E-mail address')).toBeVisible();
});
