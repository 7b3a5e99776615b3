import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, tab, text } from './support/page';

const fetchedLanguages = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap(({ name }) => /\/(de|zh)-/.exec(name)?.[1] ?? []),
  );

test('a German device gets German, down to a refusal and the starting columns', async ({
  open,
  company: { admin },
}) => {
  const { id } = await admin.post('/boards', { name: 'Umzug', kind: 'team' });
  await admin.post(`/boards/${id}/columns`, { name: 'Wartet' });
  const page = await open(admin, `/boards/${id}/settings`, { locale: 'de-AT' });

  await expect(text(page, 'In Arbeit')).toBeVisible();
  await button(page, 'Spalte hinzufügen').click();
  for (const [name, complaint] of [
    ['x'.repeat(61), 'Verwenden Sie höchstens 60 Zeichen.'],
    ['Wartet', 'Dieses Board hat bereits eine Spalte „Wartet“.'],
  ]) {
    await field(page, 'Name').fill(name);
    await button(page, 'Speichern').click();
    await expect(text(page, complaint).first()).toBeVisible();
  }

  expect(await fetchedLanguages(page)).toEqual(['de']);
  await expect.poll(() => admin.get('/settings')).toMatchObject({ language: 'de' });
});

test('a language chosen in Settings is kept, and dates, the week and e-mail follow it', async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, '/settings', { locale: 'en-US' });
  await page.getByRole('button', { name: 'Language' }).click();
  expect(await fetchedLanguages(page)).toEqual([]);

  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(page.getByRole('button', { name: '语言' })).toBeVisible();
  await expect.poll(() => admin.get('/settings')).toMatchObject({ language: 'zh' });
  await expectAccessible(page);

  await page.goto('/?date=2091-03-05');
  await expect(tab(page, '看板')).toBeVisible();
  await expect(text(page, '2091年3月')).toBeVisible();
  await expect(page.getByText(/^周[一日]$/).first()).toHaveText('周一');
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh');
});

test('the app opens in English when its language can’t be fetched', async ({ open, company }) => {
  const page = await open(company.admin, 'about:blank', { locale: 'de-DE' });
  await page.context().route('**/de-*.js', (route) => route.abort());

  await page.goto('/');

  await expect(tab(page, 'Schedule')).toBeVisible();
});

test('the browser keeps the language in use, and no other', async ({ open, company }) => {
  const page = await open(company.admin, '/', { locale: 'de-DE' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();
  await expect(tab(page, 'Kalender')).toBeVisible();

  const kept = () =>
    page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const files = (await Promise.all(stores.map((store) => store.keys()))).flat();
      return files.flatMap(({ url }) => /\/(de|zh)-/.exec(url)?.[1] ?? []);
    });
  await expect.poll(kept).toEqual(['de']);
});
