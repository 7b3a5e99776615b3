import { clientFor } from '../apps/server/src/testing/client';
import { foundCompany, freshEmail } from '../apps/server/src/testing/company';
import { refuse, startSmtp } from '../apps/server/src/testing/smtp';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';
import { BRIEFLY, startProduct } from './support/product';

let smtp, product;
test.beforeAll(async () => {
  smtp = await startSmtp();
  product = await startProduct(
    {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Acme Office <office@acme.test>',
      ALLOWED_EMAIL_DOMAINS: 'acme.test',
    },
    BRIEFLY,
  );
});
test.afterAll(() => Promise.all([product.dispose(), smtp.stop()]));
test.beforeEach(() => Object.assign(smtp, { mails: [], admit: async () => undefined }));

const latest = (pattern) => pattern.exec(smtp.mails.at(-1).text)[0];
const latestLink = () => latest(/^http\S+/m);
const mailTo = (email) => clientFor(product.send).post('/auth/email-code', { email });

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

test('a link waits for a tap, so a scanner that opens it spends nothing', async ({ open }) => {
  const email = freshEmail();
  await mailTo(email);
  const scanner = await open(null, latestLink(), { on: product });
  await expect(text(scanner, `Sign in as ${email}?`)).toBeVisible();
  await expectAccessible(scanner);

  const page = await open(null, '/sign-in', { on: product });
  await expect(field(page, 'E-mail address')).toBeVisible();
  await page.goto(latestLink());
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Create')).toBeVisible();
  await expect(page).not.toHaveURL(/secret/);

  await scanner.reload();
  await button(scanner, 'Sign in').click();
  await expect(text(scanner, 'This link no longer works.')).toBeVisible();
  await button(scanner, 'Back to sign-in').click();
  await expect(field(scanner, 'E-mail address')).toBeVisible();
  await expect(scanner).not.toHaveURL(/secret/);
});

test('somebody whose codes a colleague has used up pastes their link', async ({ open }) => {
  const email = freshEmail();
  await Promise.all(Array.from({ length: 10 }, () => mailTo(email)));
  const page = await open(null, '/', { on: product });
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();

  await field(page, 'Link').fill(latestLink().slice(0, -1));
  await button(page, 'Sign in').click();
  await expect(text(page, 'Copy the whole link from the e-mail.')).toBeVisible();
  await field(page, 'Link').fill(latestLink());
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Create')).toBeVisible();
});

test('an administrator sees that mail is failing', async ({ open }) => {
  const { admin } = await foundCompany({ ...product, codeFor: () => latest(/(?<=: )\d{6}/) });
  smtp.admit = async () => refuse(550, '5.4.5 Daily sending quota exceeded');
  await expect(mailTo(freshEmail())).rejects.toThrow('mail_failed');

  const page = await open(admin, '/more', { on: product });

  await expect(page.getByText('E-mail is not going out (EENVELOPE 550 5.4.5)')).toBeVisible();
  await expectAccessible(page);
});
