import { expect, test } from './support/fixtures';
import { button, choose, expectAccessible, field, text } from './support/page';
import { at, markedDays, MONDAY, named } from './support/schedule';

const weekly = { title: 'Sync', ...at('05', '09:00', '10:00'), repeatRule: 'weekly' };

test('a rule is one tap or custom, follows its start, and shows what it comes to', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, '/schedule/new?date=2091-03-30');
  await field(page, 'Title').fill('Demo');
  await choose(page, 'Repeat', 'Monthly on the last Friday');
  await field(page, 'Start date').fill('2091-03-06');
  await expect(button(page, 'Repeat: Monthly on the first Tuesday')).toBeVisible();

  await choose(page, 'Repeat', 'Custom');
  await choose(page, 'Unit', 'Weeks');
  await field(page, 'Every').fill('2');
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await field(page, 'Number of times').fill('0');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole number from 1 to 999.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Until (not included)').fill('2091-03-23');
  await expect(text(page, /^4 times, the last on Thu,? 22 Mar/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(markedDays(page)).toHaveText(['6', '8', '20', '22']);

  await named(page, /^Demo.*Every 2 weeks on Tuesday, Thursday/).click();
  await button(page, 'Edit item').click();
  await button(page, 'Whole series').click();
  await field(page, 'Start date').fill('2091-03-13');
  await expect(text(page, 'This changes the number of times from 4 to 2.')).toBeVisible();
});

test('an open occurrence follows whatever its owner does to the series', async ({
  open,
  company,
}) => {
  const { admin } = company;
  const guest = await company.hire('Gia Guest');
  const { id } = await admin.post('/schedule', { ...weekly, participantIds: [guest.id] });
  const page = await open(guest, `/schedule/${id}?occurrence=2091-03-19`);
  await expect(text(page, /^Mon,? 19 Mar/).first()).toBeVisible();

  const single = await admin.patch(
    `/schedule/${id}?occurrence=2091-03-19`,
    at('20', '14:00', '15:00'),
  );
  await expect(text(page, '14:00 – 15:00')).toBeVisible();
  await admin.post(`/schedule/${single.id}/revert`);
  await expect(text(page, /^0?9:00 – 10:00/)).toBeVisible();

  const tail = await admin.patch(
    `/schedule/${id}?occurrence=2091-03-12&extent=following`,
    at('14', '11:00', '12:00'),
  );
  await expect(text(page, /^This has moved from Mon,? 19 Mar/)).toBeVisible();
  await expect(text(page, /^Wed,? 21 Mar/).first()).toBeVisible();

  await admin.delete(`/schedule/${tail.id}?occurrence=2091-03-21`);
  await expect(text(page, 'This date is cancelled')).toBeVisible();
  await button(page, 'Show the series').click();
  await named(page, /^Reminder/).click();
  await expect(text(page, 'Reminder for the whole series')).toBeVisible();

  await page.goto('/inbox');
  await expect(text(page, /^Sync \(Wed,? 21 Mar 2091 only\)$/)).toBeVisible();
});

test('a series is worded by the viewer’s own days', async ({ open, company: { admin } }) => {
  const { id } = await admin.post('/schedule', {
    ...weekly,
    ...at('05', '20:00', '21:00'),
    repeatCount: 2,
  });
  const page = await open(admin, `/schedule/${id}`, { timezoneId: 'Pacific/Auckland' });

  await expect(text(page, 'Weekly on Tuesday')).toBeVisible();
  await expect(text(page, /^2 times, the last on Tue,? 13 Mar/)).toBeVisible();
});

test('offline, an item that was never opened still shows when and where it is', async ({
  open,
  company: { admin },
}) => {
  await admin.post('/schedule', { ...weekly, repeatCount: 2, location: 'Roof' });
  const page = await open(admin, MONDAY, { serviceWorkers: 'allow' });
  await expect(text(page, 'Sync')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await text(page, 'Sync').click();

  await expect(page.getByRole('heading', { name: 'Sync' })).toBeVisible();
  await expect(text(page, /^0?9:00 – 10:00/)).toBeVisible();
  await expect(text(page, 'Roof')).toBeVisible();
});
