import { gzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures';
import { button, expectAccessible, tab, text } from './support/page';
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

test('the first three boards load ahead, and another while it is still being pressed', async ({
  open,
  company: { admin },
}) => {
  for (const name of ['Audit', 'Budget', 'Launch', 'Move']) {
    await admin.post('/boards', { name, kind: 'team' });
  }
  const { items } = await admin.get('/boards?archived=false');
  const { id, name } = items[3];
  const page = await open(admin, 'about:blank');
  const asked = [];
  page.on('request', (request) =>
    asked.push(...(/(?<=api\/boards\/).+/.exec(request.url()) ?? [])),
  );
  await page.goto('/boards');
  await expect.poll(() => asked).toEqual(items.slice(0, 3).map((board) => board.id));

  await text(page, name).hover();
  await Promise.all([page.waitForResponse(`**/api/boards/${id}`), page.mouse.down()]);

  await page.context().route(`**/api/boards/${id}`, () => undefined);
  await page.mouse.up();
  await expect(text(page, 'To do')).toBeVisible();
});

test('a month that is drawn ahead is out of reach until it is shown, and then whole and current', async ({
  open,
  company: { admin },
}) => {
  const times = { startAt: '2091-04-05T11:00:00Z', endAt: '2091-04-05T12:00:00Z', timeZone: 'UTC' };
  const add = (title) => admin.post('/schedule', { title, ...times });
  for (const number of [1, 2, 3, 4]) await add(`Call ${number}`);
  const page = await open(admin, '/?date=2091-03-05');
  const calls = page.getByText(/^Call \d/);
  await expect(calls).toHaveCount(3);
  await expect(calls.first()).toBeHidden();
  await expectAccessible(page);

  await add('Call 5');
  await button(page, 'Next month').click();

  await expect(calls.filter({ visible: true })).toHaveCount(5);
});
