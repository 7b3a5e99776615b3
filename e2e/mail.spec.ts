import { freshEmail } from '../apps/server/src/testing/company';
import { startSmtp } from '../apps/server/src/testing/smtp';
import { expect, test } from './support/fixtures';
import { button, field, tab } from './support/page';
import { startProduct } from './support/product';

let smtp, product;
test.beforeAll(async () => {
  smtp = await startSmtp();
  product = await startProduct({
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Acme Office <office@acme.test>',
    ALLOWED_EMAIL_DOMAINS: 'acme.test',
  });
});
test.afterAll(() => Promise.all([product.dispose(), smtp.stop()]));

test('a code comes through the company’s SMTP server, or the screen says why not', async ({
  open,
}) => {
  const email = freshEmail();
  smtp.admit = async (address) => {
    if (address !== email) throw new Error('No such mailbox');
  };
  const page = await open(null, '/', { on: product });
  async function askFor(address) {
    await field(page, 'E-mail address').fill(address);
    await button(page, 'Send me a code').click();
  }

  await askFor('stranger@other.test');
  await expect(page.getByText('Use your work address.').first()).toBeVisible();
  await askFor('nobody@acme.test');
  await expect(page.getByText('The e-mail could not be sent.')).toBeVisible();
  await askFor(email);
  await expect(page.getByText(`We sent a 6-digit code to ${email}.`)).toBeVisible();

  expect(smtp.mails).toMatchObject([
    { to: email, head: expect.stringContaining('From: Acme Office <office@acme.test>') },
  ]);
  await field(page, 'Code').fill(/: (\d{6})/.exec(smtp.mails[0].text)[1]);
  await expect(tab(page, 'Create')).toBeVisible();
});
