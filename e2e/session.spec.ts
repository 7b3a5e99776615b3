import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, text } from './support/page';

const storageOf = (page) => page.evaluate(() => ({ ...localStorage, ...sessionStorage }));

async function signInByKeyboard(page, product, { email }) {
  await field(page, 'E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Code')).toBeFocused();
  await page.keyboard.type(await product.codeFor(email));
}

async function addAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('a passkey is offered after a code, is tried first from then on, and can be removed', async ({
  open,
  company,
  product,
}) => {
  const page = await open(null, '/settings');
  await addAuthenticator(page);
  await signInByKeyboard(page, product, company.admin);
  await expect(text(page, 'Sign in faster next time')).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Add a passkey').click();
  await expect(text(page, 'Passkey added.')).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(text(page, 'Acme Ops')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText(/^Added .*, last used/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove the passkey' }).click();
  await button(page, 'Remove').click();
  await expect(page.getByText(/^Added /)).toBeHidden();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByText(/^This passkey was removed/)).toBeVisible();
});

test('a device that has no passkey points to a code', async ({ open }) => {
  const page = await open(null);
  await addAuthenticator(page);
  await button(page, 'Sign in with a passkey').click();

  await expect(page.getByText(/^No passkey was used/)).toBeVisible();
});

test('the code step outlasts a reload, until it is left', async ({ open, company, product }) => {
  const { email } = company.admin;
  const page = await open(null, '/settings');
  async function askFor(address) {
    await field(page, 'E-mail address').fill(address);
    await page.keyboard.press('Enter');
    await expect(field(page, 'Code')).toBeVisible();
  }

  await askFor('mistyped@acme.test');
  await button(page, 'Use another address').click();
  await page.reload();
  await askFor(email);
  await page.reload();
  await field(page, 'Code').fill(await product.codeFor(email));

  await expect(button(page, 'Sign out everywhere')).toBeVisible();
});

test('a removed member is told so', async ({ open, company }) => {
  const rae = await company.hire('Rae Removed');
  const page = await open(rae);
  await expect(button(page, 'New item')).toBeVisible();

  await company.admin.delete(`/members/${rae.id}`);

  await expect(page.getByText(/^An administrator removed you/)).toBeVisible();
});

test('signing out offline ends the session once the server can be reached', async ({
  open,
  company: { admin },
}) => {
  const sessionStatus = async () => (await admin.request('GET', '/me')).status;
  const page = await open(admin, '/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(JSON.stringify(await storageOf(page))).not.toContain(admin.token);
  expect(await sessionStatus()).toBe(200);

  await page.context().setOffline(false);

  await expect.poll(sessionStatus).toBe(401);
  await expect.poll(() => storageOf(page)).toEqual({});
});

test('an ended session returns to Sign-in, and then to the unsent text', async ({
  open,
  company,
  product,
}) => {
  const page = await open(company.admin);
  await button(page, 'New item').click();
  await field(page, 'Title').fill('Budget review');

  await company.admin.delete('/auth/sessions');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  expect(Object.keys(await storageOf(page))).toEqual([expect.stringMatching(/^unsent:/)]);

  await signInByKeyboard(page, product, company.admin);
  await expect(field(page, 'Title')).toHaveValue('Budget review');
});

test('signing out leaves nothing of the account, in any tab', async ({ open, company }) => {
  const page = await open(company.admin, '/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/schedule/new');
  await field(otherTab, 'Title').fill('Budget review');
  expect(JSON.stringify(await storageOf(otherTab))).toMatch(/^(?=.*Acme Ops)(?=.*Budget review)/);

  await button(page, 'Sign out').click();

  for (const each of [page, otherTab]) {
    await expect(field(each, 'E-mail address')).toBeVisible();
    await expect(each.locator('body')).not.toContainText('Acme Ops');
    await expect.poll(() => storageOf(each)).toEqual({});
  }
  const keptFiles = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(keptFiles.join()).toMatch(/^(?!.*\/api\/).*index\.html/);
  await expect.poll(async () => (await company.admin.request('GET', '/me')).status).toBe(401);
});

test('a wrong code is typed over, and its toast goes with it', async ({
  open,
  company,
  product,
}) => {
  const { email } = company.admin;
  const page = await open(null);
  await field(page, 'E-mail address').fill(email);
  await page.keyboard.press('Enter');
  const code = await product.codeFor(email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  const refusals = page.getByText(/^This code is wrong/);
  await expect(refusals).toHaveCount(2);

  await page.keyboard.type(code);

  await expect(text(page, 'Acme Ops')).toBeVisible();
  expect(await refusals.count()).toBe(0);
});
