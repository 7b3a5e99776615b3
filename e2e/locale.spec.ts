import { expect, test } from './support/fixtures';

for (const [locale, firstDay] of [
  ['en-US', 'Sun'],
  ['en-GB', 'Mon'],
]) {
  test(`in ${locale} the week starts on ${firstDay}`, async ({ open, company }) => {
    const page = await open(company.admin, '/', { locale });

    await expect(page.getByText(/^(Sun|Mon)$/).first()).toHaveText(firstDay);
  });
}

test('in fa-IR the months are those of the grid’s days', async ({ open, company }) => {
  const page = await open(company.admin, '/?date=2231-03-04', { locale: 'fa-IR' });

  await expect(page.getByText('مارس 2231').first()).toBeVisible();
});
