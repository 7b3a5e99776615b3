import { historyOf, layoutOf } from '../apps/server/src/features/boards/testing/team';
import {
  card,
  cardsIn,
  column,
  expectLayout,
  expectProgress,
  gap,
  lift,
  test,
  titlesIn,
} from './support/boards';
import { expect, WIDE } from './support/fixtures';
import { button, expectAccessible, field, pressByKeyboard, tab, text } from './support/page';
import { fingerOf, mouseOf, pointOn } from './support/pointers';
import { watchRedraws } from './support/redraws';

const numbered = (count) => Array.from({ length: count }, (_, index) => `Card ${index + 1}`);

test('check 5: dragging one of four tasks into Done sets it to 100 and the board to 25%', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Plan', 'Build', 'Test', 'Ship']);
  const page = await open(team.sam, board.path, WIDE);
  const mouse = mouseOf(page);
  await expectProgress(page, 0);

  await lift(mouse, 'Plan');
  const target = await pointOn(column(page, 'Done'));
  await mouse.moveTo(target);
  await expect(gap(column(page, 'Done'))).toBeVisible();
  await expect(async () => {
    const { x, y } = await pointOn(text(page, 'Plan'));
    expect(Math.hypot(x - target.x, y - target.y)).toBeLessThan(30);
  }).toPass();
  await mouse.release();

  await expect(card(column(page, 'Done'), 'Plan')).toContainText('100%');
  await expectProgress(page, 25);
  await expectAccessible(page);
  await tab(page, 'Boards').click();
  await expect(text(page, '1 of 4 tasks done')).toBeVisible();
  await expectProgress(page, 25);
});

test('dragging a card draws no other card again', async ({ open, team }) => {
  const board = await team.boardWith(numbered(30));
  for (const title of ['Plan', 'Build', 'Ship']) {
    await team.lead.post(`${board.path}/tasks`, { title, columnId: board.done.id });
  }
  const page = await open(team.sam, board.path, WIDE);
  const mouse = mouseOf(page);
  await expect(card(page, 'Card 5')).toBeVisible();
  await expect(card(page, 'Ship')).toBeVisible();
  const redrawn = await watchRedraws(cardsIn(page).locator('> :first-child'));

  await lift(mouse, 'Card 2');
  await mouse.moveTo(await pointOn(card(page, 'Card 4'), 0.8));
  await mouse.moveTo(await pointOn(card(page, 'Build'), 0.2));
  await expect(gap(column(page, 'Done'))).toBeVisible();
  expect(await redrawn()).toEqual([]);

  await mouse.release();
  await expect(text(page, '4 of 33 tasks done')).toBeVisible();
  expect(await redrawn()).toEqual(['Card 2']);
});

test('a mouse reorders past a filter, and a refused move goes back', async ({ open, team }) => {
  const { lead, sam } = team;
  const board = await team.boardWith(['Web A', 'Print B', 'Web C', 'Web D']);
  const page = await open(sam, board.path, WIDE);
  const mouse = mouseOf(page);
  const reordered = [['Web A', 'Print B', 'Web D', 'Web C'], [], []];

  await field(page, 'Search tasks').fill('web');
  await expect(text(page, 'Showing 3 of 4 tasks')).toBeVisible();
  await lift(mouse, 'Web D');
  await mouse.moveTo(await pointOn(card(page, 'Web C'), 0.2));
  await mouse.release();
  await expect.poll(() => layoutOf(sam, board)).toEqual(reordered);
  await page.reload();
  await expectLayout(page, sam, board, reordered);

  const held = new Promise((resolve) => page.context().route('**/api/tasks/*', resolve));
  await lift(mouse, 'Web A');
  await mouse.moveTo(await pointOn(column(page, 'In progress')));
  await mouse.release();
  await expect(card(column(page, 'In progress'), 'Web A')).toBeVisible();
  await lead.patch(board.path, { archived: true });
  await (await held).continue();
  await expect(page.getByRole('alert')).toContainText('This board is archived');
  await expectLayout(page, sam, board, reordered);
});

test('a finger swipes to scroll, and holds to carry a card across a scrolled board', async ({
  open,
  team,
}) => {
  const titles = numbered(30);
  const board = await team.boardWith(titles);
  const page = await open(team.sam, board.path, { hasTouch: true, isMobile: true });
  const finger = await fingerOf(page);

  await finger.swipe(await pointOn(card(page, 'Card 4')), -200);
  await expect(card(page, 'Card 1')).not.toBeInViewport();
  expect(await historyOf(team.sam, board.cards['Card 4'])).toHaveLength(1);
  expect((await titlesIn(page, 'To do')).length).toBeLessThan(titles.length);

  await lift(finger, 'Card 5');
  await finger.moveTo({ x: 170, y: 780 });
  await expect(card(page, 'Card 30')).toBeInViewport({ ratio: 1 });
  await finger.release();
  const reordered = [...titles.filter((title) => title !== 'Card 5'), 'Card 5'];
  await expect.poll(() => layoutOf(team.sam, board)).toEqual([reordered, [], []]);

  await lift(finger, 'Card 5');
  await finger.moveTo({ x: 385, y: 500 });
  await expect(gap(column(page, 'Done'))).toBeInViewport({ ratio: 1 });
  await finger.release();
  await expect
    .poll(() => layoutOf(team.sam, board))
    .toEqual([reordered.slice(0, -1), [], ['Card 5']]);

  await lift(finger, 'Card 5');
  await finger.moveTo({ x: 5, y: 200 });
  await expect(card(page, 'Card 1')).toBeInViewport({ ratio: 1 });
  await finger.release();
  await expect
    .poll(() => layoutOf(team.sam, board))
    .toEqual([['Card 5', ...reordered.slice(0, -1)], [], []]);

  await card(page, 'Card 1').tap();
  await expect(page.getByRole('heading', { name: 'Card 1' })).toBeVisible();
});

test('a move reaches a colleague at once, spoils no drag, and no outsider hears of it', async ({
  open,
  team,
  product,
}) => {
  const { lead, sam, fin } = team;
  const board = await team.boardWith(['Plan', 'Build', 'Ship']);
  const stream = await product.send('/api/events', {
    headers: { authorization: `Bearer ${fin.token}` },
  });
  const [mine, theirs] = [await open(lead, board.path, WIDE), await open(sam, board.path, WIDE)];
  const [myMouse, theirMouse] = [mouseOf(mine), mouseOf(theirs)];

  await lift(theirMouse, 'Ship');
  await lift(myMouse, 'Plan');
  await myMouse.moveTo(await pointOn(column(mine, 'In progress')));
  await myMouse.release();
  await theirMouse.moveTo(await pointOn(card(column(theirs, 'In progress'), 'Plan'), 0.2));
  await theirMouse.release();
  for (const page of [mine, theirs]) {
    await expectLayout(page, sam, board, [['Build'], ['Ship', 'Plan'], []]);
  }

  await lead.put(`${board.path}/shares`, { departmentIds: [] });
  await expect(text(theirs, 'No longer available')).toBeVisible();

  // Events keep their order, so all that the outsider would hear comes before their own board.
  const own = await fin.post('/boards', { name: 'Mine', kind: 'personal' });
  let heard = '';
  for await (const chunk of stream.body.pipeThrough(new TextDecoderStream())) {
    heard += chunk;
    if (heard.includes(own.id)) break;
  }
  expect(heard.match(/^data: .*/gm)).toEqual([expect.stringContaining(own.id)]);
});

test('a keyboard alone adds tasks one after another, and moves them', async ({ open, team }) => {
  const board = await team.boardWith();
  const page = await open(team.sam, board.path, WIDE);

  await pressByKeyboard(button(column(page, 'To do'), 'Add a task'));
  for (const title of ['Plan', 'Build', 'Ship']) {
    await page.keyboard.type(`${title}\n`);
    await expect(card(page, title)).toBeVisible();
  }
  await pressByKeyboard(button(page, 'Move “Ship” to…'));
  await expectAccessible(page);
  await pressByKeyboard(button(page, 'Top'));
  await expect(text(page, 'It is card 1 of 3.')).toBeVisible();
  await page.keyboard.press('Escape');
  await pressByKeyboard(button(page, 'Move “Plan” to…'));
  await pressByKeyboard(page.getByRole('radio', { name: 'Done' }));

  await expectLayout(page, team.sam, board, [['Ship', 'Build'], [], ['Plan']]);
});

test('Tab follows the order on screen, after a move and down a long column', async ({
  open,
  team,
}) => {
  const titles = numbered(30);
  const board = await team.boardWith(titles);
  const page = await open(team.sam, board.path, WIDE);

  await button(page, 'Move “Card 3” to…').click();
  await button(page, 'Top').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Move “Card 3” to…')).toBeFocused();

  for (const title of titles.filter((other) => other !== 'Card 3')) {
    await expect(card(page, title)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(card(page, title)).toBeFocused();
    await page.keyboard.press('Tab');
  }
});

test('a long column keeps its place and the focus as a card leaves, and shows one that is added', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(
    numbered(200).map((title, index) => title + ' and so on'.repeat(index % 9)),
  );
  const page = await open(team.sam, board.path, WIDE);

  await button(page, 'Move “Card 1” to…').press('Enter');
  await page.getByRole('radio', { name: 'Done' }).press('Enter');
  await expect(column(page, 'To do')).toBeFocused();
  await expect(card(page, 'Card 2 and so on')).toBeInViewport();

  await button(column(page, 'To do'), 'Add a task').click();
  await field(page, 'New task').pressSequentially('Last\n');
  await expect(card(page, 'Last')).toBeInViewport({ ratio: 0.9 });
});
