import { startSmtp } from '../apps/server/src/testing/smtp';
import { workbookOf } from '../apps/server/src/testing/workbook';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';
import { BRIEFLY, startProduct } from './support/product';

const STAFF = Array.from({ length: 250 }, (_, index) => [
  `person${index}@acme.test`,
  `Person ${index}`,
  'Adviser',
  `${['Sales', 'Support'][index % 2]} / ${['North', 'South', 'West'][index % 3]} / Team ${(index % 5) + 1}`,
]);

let smtp, product;
test.beforeAll(async () => {
  smtp = await startSmtp();
  product = await startProduct(
    {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'office@acme.test',
      ALLOWED_EMAIL_DOMAINS: 'acme.test',
      MAIL_CONNECTIONS: '15',
      MAIL_PER_MINUTE: '600',
    },
    BRIEFLY,
  );
});
test.afterAll(() => Promise.all([product.dispose(), smtp.stop()]));

async function mailTo(email, pattern) {
  const find = () => smtp.mails.find(({ to, text }) => to === email && pattern.test(text));
  await expect.poll(find).toBeDefined();
  return pattern.exec(find().text)[0];
}

test('a founder invites 250 people in under 15 taps, and one of them finds their place', async ({
  open,
}) => {
  let taps = 0;
  const tap = (control) => ((taps += 1), control.click());
  const type = (box, value) => tap(box).then(() => box.fill(value));
  const row = (page, name) => page.getByRole('button', { name });
  async function signIn(page, email) {
    await type(field(page, 'E-mail address'), email);
    await tap(button(page, 'Send me a code'));
    await field(page, 'Code').fill(await mailTo(email, /(?<=: )\d{6}/));
  }

  const admin = await open(null, '/', { on: product });
  await signIn(admin, 'ada@acme.test');
  await tap(tab(admin, 'Create'));
  await type(field(admin, 'Organization name'), 'Acme Ops');
  await type(field(admin, 'Your name'), 'Ada Admin');
  await tap(button(admin, 'Create organization'));
  await tap(row(admin, 'First steps'));
  await tap(row(admin, 'Invite people'));
  await tap(button(admin, 'Import a spreadsheet'));
  const choosing = admin.waitForEvent('filechooser');
  await tap(button(admin, 'Choose a file'));
  const buffer = Buffer.from(workbookOf([['E-mail', 'Name', 'Title', 'Department'], ...STAFF]));
  await (await choosing).setFiles({ name: 'Staff.xlsx', mimeType: 'application/zip', buffer });
  taps += 1;
  await expect(text(admin, 'New departments (38)')).toBeVisible();
  await expectAccessible(admin);
  await tap(button(admin, 'Invite 250 people'));
  await expect(text(admin, '250 people were invited')).toBeVisible();
  expect(taps).toBeLessThan(15);

  await button(admin, 'See who has not joined').click();
  await expect(field(admin, 'Search 250 invitations')).toBeVisible();
  await expectAccessible(admin);
  const invited = () => smtp.mails.filter(({ text }) => text.includes('invites you'));
  await expect.poll(() => invited().length, { timeout: 60_000 }).toBe(250);
  expect(new Set(invited().map(({ to }) => to))).toEqual(new Set(STAFF.map(([email]) => email)));

  const [email] = STAFF[7];
  const newcomer = await open(null, await mailTo(email, /^http\S+\/join$/m), { on: product });
  await signIn(newcomer, email);
  await button(newcomer, 'Join Acme Ops').click();
  await expect(text(newcomer, 'Welcome to Acme Ops')).toBeVisible();
  await expectAccessible(newcomer);
  await row(newcomer, 'Support › South › Team 3').click();
  await expect(button(newcomer, 'Team 3, 1 person')).toHaveAttribute('aria-expanded', 'true');
  await expect(row(newcomer, 'Person 7')).toContainText('Adviser');
  await expect(field(admin, 'Search 249 invitations')).toBeVisible();
});
