import { MINUTE } from '@office/core/common';

import { expect, test } from './support/fixtures';
import { text } from './support/page';

const DAY_PAGE = '/?date=2091-03-05';

const meeting = (title, participantIds = []) => ({
  title,
  startAt: '2091-03-05T09:00:00.000Z',
  endAt: '2091-03-05T10:00:00.000Z',
  timeZone: 'UTC',
  participantIds,
});

function recordRequests(page) {
  const paths = [];
  page.on('request', (request) => paths.push(...(request.url().match(/(?<=\/api)\/.*/) ?? [])));
  return paths;
}

const repeatsIn = (paths) => paths.filter((path, index) => paths.indexOf(path) !== index);

// Headless Chromium counts every tab as visible.
const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('opening the app asks for each thing once, and misses no change', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, DAY_PAGE);
  await expect(text(page, 'No schedule items')).toBeVisible();
  await page.goto('about:blank');
  await admin.post('/schedule', meeting('While closed'));

  const paths = recordRequests(page);
  await page.goto(DAY_PAGE);
  await expect(text(page, 'While closed')).toBeVisible();
  expect(paths).toEqual(expect.arrayContaining(['/events', '/me', '/settings']));
  expect(repeatsIn(paths)).toEqual([]);

  await admin.post('/schedule', meeting('While open'));
  await expect(text(page, 'While open')).toBeVisible();
});

test('a stream that is slow to open keeps no screen waiting, and catches up', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, 'about:blank');
  const keptBack = new Promise((resolve) => page.context().route('**/api/events', resolve));
  await page.goto(DAY_PAGE);
  await expect(text(page, 'No schedule items')).toBeVisible();

  await admin.post('/schedule', meeting('Before the stream'));
  await (await keptBack).continue();

  await expect(text(page, 'Before the stream')).toBeVisible();
});

test('a hidden tab gives up its stream and polls, and catches up when it is shown', async ({
  open,
  company,
}) => {
  const guest = await company.hire('Gia Guest');
  const page = await open(guest, 'about:blank');
  await page.clock.install();
  const [stream] = await Promise.all([page.waitForResponse('**/api/events'), page.goto(DAY_PAGE)]);
  await expect(text(page, 'No schedule items')).toBeVisible();

  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request === stream.request()),
    setVisibility(page, 'hidden'),
  ]);
  const paths = recordRequests(page);
  await company.admin.post('/schedule', meeting('While hidden', [guest.id]));

  // Now and then, a jump of the clock just after opening brings no poll.
  const expectPolled = (period, control) =>
    expect(async () => {
      await page.clock.fastForward(period);
      await expect(control).toBeVisible({ timeout: 5000 });
    }).toPass({ timeout: 18_000 });

  await expectPolled(MINUTE, page.getByRole('button', { name: 'Inbox, 1 unread' }));
  await expect(text(page, 'While hidden')).toBeHidden();
  await expectPolled(5 * MINUTE, text(page, 'While hidden'));
  expect(paths).not.toContain('/events');

  await guest.post('/schedule', meeting('Since the last poll'));
  await setVisibility(page, 'visible');
  await expect(text(page, 'Since the last poll')).toBeVisible();
});
