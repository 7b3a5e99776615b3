import { HOUR, MINUTE, shiftInstant } from '@office/core/common';

import { expect, test } from './support/fixtures';
import { button, choose, expectAccessible, field, text } from './support/page';

async function denyNotifications(page) {
  const devTools = await page.context().newCDPSession(page);
  const { targetInfo } = await devTools.send('Target.getTargetInfo');
  await devTools.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    permission: { name: 'notifications' },
    setting: 'denied',
  });
}

test('check 12: with notifications denied, an item with a reminder saves and the banner shows', async ({
  open,
  company,
}) => {
  const page = await open(company.admin);
  await denyNotifications(page);
  await page.reload();

  await button(page, 'New item').click();
  await field(page, 'Title').fill('Budget review');
  await choose(page, 'Reminder', '30 minutes before');
  await button(page, 'Save').click();

  await expect(page.getByText(/^Notifications are turned off/)).toBeVisible();
  const { items } = await company.admin.get('/schedule/search?q=Budget');
  expect(items).toMatchObject([{ reminderMinutes: 30 }]);
  await expectAccessible(page);
});

test('the offer to allow notifications can be hidden, and Settings keeps it', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/schedule/new');
  await field(page, 'Title').fill('Budget review');
  await button(page, 'Save').click();
  await button(page, 'Hide this banner').click();
  await expect(button(page, 'Allow')).toBeHidden();

  await page.goto('/settings');
  await expect(button(page, 'Allow')).toBeVisible();
});

test('a reminder fires once across tabs, and opens its item', async ({ open, company }) => {
  const startAt = shiftInstant(new Date().toISOString(), 10 * MINUTE);
  await company.admin.post('/schedule', {
    title: 'Budget review',
    description: 'Bring the figures',
    startAt,
    endAt: shiftInstant(startAt, HOUR),
    timeZone: 'UTC',
    reminderMinutes: 5,
  });
  const first = await open(company.admin, 'about:blank', { permissions: ['notifications'] });
  const browser = first.context();
  await browser.clock.install();
  await browser.addInitScript(() => {
    if (location.href === 'about:blank') return;
    window.shown = [];
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      window.shown.push(title);
    };
  });
  const tabs = [first, await browser.newPage()];
  for (const tab of tabs) {
    await tab.goto('/settings');
    await tab.evaluate(() => navigator.serviceWorker.ready);
    await expect(tab.getByText('A closed browser gives none.')).toBeVisible();
    await expect
      .poll(() =>
        tab.evaluate(() =>
          Object.keys(localStorage)
            .join()
            .match(/"reminders"/g),
        ),
      )
      .toHaveLength(3);
  }

  await browser.clock.fastForward(6 * MINUTE);

  const shown = () => Promise.all(tabs.map((tab) => tab.evaluate(() => window.shown)));
  await expect.poll(async () => (await shown()).flat()).toEqual(['Budget review']);
  await browser.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // The browser lets only a real tap raise a window.
    const waitUntil = (opening) => opening.catch(() => undefined);
    self.dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
  });
  const opened = () => Promise.all(tabs.map((tab) => text(tab, 'Bring the figures').count()));
  await expect.poll(async () => (await opened()).sort()).toEqual([0, 1]);
  expect((await shown()).flat()).toHaveLength(1);
});

test('a browser without notifications keeps every reminder on the page, and asks for nothing', async ({
  open,
  company,
}) => {
  const startAt = shiftInstant(new Date().toISOString(), 10 * MINUTE);
  for (const title of ['Audit', 'Budget', 'Call']) {
    await company.admin.post('/schedule', {
      title,
      startAt,
      endAt: shiftInstant(startAt, HOUR),
      reminderMinutes: 5,
    });
  }
  const page = await open(company.admin, 'about:blank');
  await page.clock.install();
  await page.addInitScript(() => delete window.Notification);
  await page.goto('/settings');
  await expect(text(page, /^This browser has no notifications/)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        Object.keys(localStorage)
          .join()
          .match(/"reminders"/g),
      ),
    )
    .toHaveLength(3);

  await page.clock.fastForward(6 * MINUTE);
  await page.clock.fastForward(MINUTE);
  await button(page, 'Put away Audit').click();
  await expect(page.getByRole('button', { name: /^Put away/ })).toHaveCount(2);
  await expectAccessible(page);
});
