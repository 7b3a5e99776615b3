import { card, test } from './support/boards';
import { expect } from './support/fixtures';
import { button, expectAccessible, field, text } from './support/page';

const DESK = { viewport: { width: 1440, height: 900 } };

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const markedRow = (page) =>
  page.getByRole('button').filter({ has: page.locator('[aria-current]') });

test('a task opens beside its board, which stays live, and reload and Back keep both', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Brief', 'Budget']);
  const page = await open(team.lead, board.path, DESK);

  await card(page, 'Brief').click();
  await expect(heading(page, 'Brief')).toBeVisible();
  await card(page, 'Budget').click();
  await expect(page).toHaveURL(board.cards.Budget.path);
  await expect(heading(page, 'Brief')).toBeHidden();
  await expect(markedRow(page)).toContainText('Budget');
  await team.sam.post(`${board.path}/tasks`, { title: 'Venue' });
  await expect(card(page, 'Venue')).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await expect(page).toHaveURL(board.path);
  await expect(heading(page, 'Budget')).toBeHidden();

  await card(page, 'Venue').click();
  await expect(heading(page, 'Venue')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Venue')).toBeVisible();
  await expect(markedRow(page)).toContainText('Venue');

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/boards');
});

test('topics are read by the keyboard alone, and the list keeps its place', async ({
  open,
  company,
}) => {
  for (let number = 20; number >= 1; number -= 1) {
    await company.admin.post('/topics', { title: `Topic ${number}.`, text: 'Thoughts?' });
  }
  const page = await open(company.admin, '/topics', DESK);
  const { keyboard } = page;
  const row = (number) => page.getByRole('button', { name: `Topic ${number}.` });
  await expect(row(1)).toBeVisible();

  for (let number = 1; number <= 12; number += 1) {
    await keyboard.press(number % 2 ? 'j' : 'ArrowDown');
    await expect(row(number)).toBeFocused();
  }
  await keyboard.press('Enter');
  await expect(heading(page, 'Topic 12.')).toBeVisible();
  await expect(row(12)).toBeInViewport();

  await keyboard.press('k');
  await keyboard.press('Enter');
  await expect(heading(page, 'Topic 11.')).toBeVisible();
  await keyboard.press('Escape');
  await expect(page).toHaveURL('/topics');
  await expect(row(11)).toBeFocused();

  await keyboard.press('?');
  await expect(text(page, 'Previous row')).toBeVisible();
  await keyboard.press('c');
  await keyboard.press('Escape');
  await expect(page).toHaveURL('/topics');
  await keyboard.press('c');
  await field(page, 'Title').pressSequentially('jack/cook?');
  await expect(field(page, 'Title')).toHaveValue('jack/cook?');
});

test('the site can be installed, and its title counts what is unread', async ({
  open,
  company,
}) => {
  const gia = await company.hire('Gia Guest');
  const page = await open(gia, '/topics');
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Each test has a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) await expect(await page.request.get(src)).toBeOK();

  await company.admin.post('/topics', { title: 'Lunch', text: `<@${gia.id}>` });
  await expect(page).toHaveTitle('(1) Topics · Acme Ops');
  await page.getByRole('button', { name: 'Lunch' }).click();
  await expect(page).toHaveTitle('Lunch · Acme Ops');
});
