import { card, column, test } from './support/boards';
import { expect } from './support/fixtures';
import { button, expectAccessible, field, pressByKeyboard, tab, text } from './support/page';
import { watchRedraws } from './support/redraws';
import { at, MONDAY, named } from './support/schedule';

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

const meetingWith = ({ lead, sam }, title, index) =>
  lead.post('/schedule', {
    title,
    participantIds: [sam.id],
    repeatRule: 'weekly',
    repeatCount: 2,
    ...at(`0${5 + index}`, '09:00', '10:00'),
  });
const topicFor = ({ lead, sam }, title) => lead.post('/topics', { title, text: `<@${sam.id}>` });

for (const { list, path, view, add } of [
  {
    list: 'a board',
    add: ({ lead }, title, _index, board) => lead.post(`${board.path}/tasks`, { title }),
  },
  { list: 'the month', path: MONDAY, add: meetingWith },
  { list: 'the week', path: MONDAY, view: 'Week', add: meetingWith },
  { list: 'the topics', path: '/topics', add: topicFor },
  { list: 'the inbox', path: '/inbox', add: topicFor },
  {
    list: 'the tree',
    path: '/organization',
    add: ({ hire, sales }, name) => hire(name, { department: sales }),
  },
]) {
  test(`a panel opens, changes and closes without drawing ${list} again`, async ({
    open,
    team,
  }) => {
    const board = await team.boardWith();
    for (const [index, title] of ['Alpha', 'Beta', 'Gamma'].entries()) {
      await add(team, title, index, board);
    }
    // So wide that no banner wraps beside the panel, which would leave the month less height.
    const page = await open(team.sam, path ?? board.path, {
      viewport: { width: 1920, height: 900 },
    });
    if (view) await tab(page, view).click();
    const row = (title) => page.getByText(title, { exact: Boolean(view) }).first();
    await expect(row('Gamma')).toBeVisible();

    // A late reply or the turn of a minute redraws a list too, but not at every try.
    await expect(async () => {
      const redrawn = await watchRedraws(row('Gamma'));

      for (const title of ['Alpha', 'Beta']) {
        await row(title).click();
        await expect(heading(page, title)).toBeVisible();
        await expect(page.locator('[aria-current=true]')).toHaveCount(1);
      }
      await button(page, 'Close the panel').click();
      await expect(heading(page, 'Beta')).toBeHidden();

      expect(await redrawn()).toEqual([]);
    }).toPass({ timeout: 60_000 });
  });
}

test('a card is added, discussed and moved by the keyboard alone', async ({ open, team }) => {
  const board = await team.boardWith([]);
  const page = await open(team.lead, board.path, DESK);
  const { keyboard } = page;
  await expect(column(page, 'To do')).toBeVisible();

  await keyboard.press('c');
  await expect(field(page, 'New task')).toBeFocused();
  await keyboard.type('Brief\n');
  await expect(card(column(page, 'To do'), 'Brief')).toBeVisible();
  await keyboard.press('Escape');

  await keyboard.press('j');
  await keyboard.press('Enter');
  await pressByKeyboard(field(page, 'Write a comment'));
  await keyboard.type('On it.');
  await pressByKeyboard(button(page, 'Send'));
  await expect(page.getByRole('article')).toContainText('On it.');
  // Once to leave the field, and once to close the panel.
  await keyboard.press('Escape');
  await keyboard.press('Escape');
  await expect(card(page, 'Brief')).toBeFocused();

  await pressByKeyboard(button(page, 'Move “Brief” to…'));
  await pressByKeyboard(page.getByRole('radio', { name: 'Done' }));
  await expect(card(column(page, 'Done'), 'Brief')).toBeVisible();
});

test('a row shows its buttons under the mouse or the focus, and always to a finger', async ({
  open,
  company,
}) => {
  await company.department('Sales');
  const page = await open(company.admin, '/organization/departments', DESK);
  const [row, menu] = [named(page, /^Sales/), button(page, 'Actions for Sales')];

  await expect(menu).toHaveCSS('opacity', '0');
  expect((await row.boundingBox()).height).toBeLessThan(45);
  await row.hover();
  await expect(menu).toHaveCSS('opacity', '1');
  await menu.hover();
  await expect(menu).toHaveAttribute('title', 'Actions for Sales');
  await page.mouse.move(0, 0);
  await expect(menu).toHaveCSS('opacity', '0');
  await page.keyboard.press('j');
  await expect(menu).toHaveCSS('opacity', '1');

  const tablet = await open(company.admin, page.url(), { ...DESK, hasTouch: true });
  await expect(button(tablet, 'Actions for Sales')).toHaveCSS('opacity', '1');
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
  await expect(button(page, 'Go to Topics')).toHaveAttribute('aria-current', 'page');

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
