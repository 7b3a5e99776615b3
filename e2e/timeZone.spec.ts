import { expect, test } from './support/fixtures';

test('an open page follows its device into another zone', async ({ open, company }) => {
  const { id } = await company.admin.post('/schedule', {
    title: 'Review',
    startAt: '2031-05-06T09:00:00.000Z',
    endAt: '2031-05-06T10:00:00.000Z',
  });
  const page = await open(company.admin, 'about:blank', { locale: 'en-GB', timezoneId: undefined });
  const browser = await page.context().newCDPSession(page);
  const travelTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
  await travelTo('Europe/Berlin');
  await page.clock.install();
  await page.goto(`/schedule/${id}`);
  await expect(page.getByText('11:00 – 12:00')).toBeVisible();

  await travelTo('Asia/Tokyo');
  await page.clock.fastForward('01:00');

  await expect(page.getByText('18:00 – 19:00')).toBeVisible();
});
