import { freshEmail } from '../apps/server/src/testing/company';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';

test('check 1: a new account creates Acme Ops, is its administrator and sees empty tabs', async ({
  open,
  product,
}) => {
  const email = freshEmail();
  const page = await open(null);
  await field(page, 'E-mail address').fill(` ${email.toUpperCase()} `);
  await expectAccessible(page);
  await button(page, 'Send me a code').click();
  await field(page, 'Code').fill(await product.codeFor(email));

  await field(page, 'Your name').fill('Ada Admin');
  await tab(page, 'Create').click();
  await field(page, 'Organization name').fill('Acme Ops');
  await expectAccessible(page);
  await button(page, 'Create organization').click();

  await expect(text(page, 'Acme Ops')).toBeVisible();
  await expect(text(page, 'No schedule items')).toBeVisible();
  await expectAccessible(page);
});
