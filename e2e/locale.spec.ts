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
