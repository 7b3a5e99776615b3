import { layoutOf } from '../apps/server/src/features/boards/testing/team';
import { card, checkbox, column, expectLayout, test, tile } from './support/boards';
import { expect, WIDE } from './support/fixtures';
import { openWithoutLiveUpdates } from './support/network';
import { button, expectAccessible, field, text } from './support/page';

test('titles typed without waiting each become one card, with late replies and a lost one', async ({
  open,
  team,
}) => {
  const board = await team.boardWith();
  const page = await open(team.sam, board.path, WIDE);
  let count = 0;
  await page.route(`**/api${board.path}/tasks`, async (route) => {
    const response = await route.fetch();
    await page.waitForTimeout(300);
    await ((count += 1) === 2 ? route.abort() : route.fulfill({ response }));
  });

  await button(column(page, 'To do'), 'Add a task').click();
  await field(page, 'New task').pressSequentially('One\nTwo\nThree\n');
  await page.keyboard.insertText('Four\nFive');
  await page.getByRole('button', { name: /^Add 2/ }).click();
  await expectLayout(page, team.sam, board, [['One', 'Two', 'Three', 'Four', 'Five'], [], []]);
});

test('what was typed outlives the column or the step that a colleague deletes', async ({
  open,
  team,
}) => {
  const { lead, sam } = team;
  const board = await team.boardWith(['Plan']);
  const { path } = board.cards.Plan;
  const step = await lead.post(`${path}/checklist`, { text: 'Draft' });
  const page = await open(sam, board.path, WIDE);

  await button(column(page, 'In progress'), 'Add a task').click();
  await field(page, 'New task').fill('Half typed');
  await lead.delete(`${board.path}/columns/${board.doing.id}`);
  await expect(column(page, 'In progress')).toBeHidden();
  await expect(text(page, 'Half typed')).toBeVisible();
  await button(page, 'Add to To do').click();
  await expect(card(page, 'Half typed')).toBeVisible();

  await card(page, 'Plan').click();
  await button(page, 'Step “Draft”').click();
  await button(page, 'Edit step').click();
  await field(page, 'Step').fill('Draft the brief');
  await lead.delete(`${path}/checklist/${step.id}`);
  await button(page, 'Add it again').click();
  await expect(checkbox(page, 'Draft the brief')).toBeVisible();
});

test('two people’s changes to a task are both kept, and only the same field asks', async ({
  open,
  team,
}) => {
  const { lead, sam } = team;
  const { path } = (await team.boardWith(['Plan'])).cards.Plan;
  const step = await lead.post(`${path}/checklist`, { text: 'Draft' });
  const page = await openWithoutLiveUpdates(open, sam, path);

  await button(page, 'Edit the title').click();
  await field(page, 'Title').fill('Plan it');
  await lead.patch(path, { description: 'Why' });
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toBeHidden();
  await tile(page, 'Owner').click();
  await lead.patch(path, { progress: 40 });
  await button(page, 'Assign to me').click();
  await expect
    .poll(() => lead.get(path))
    .toMatchObject({ title: 'Plan it', description: 'Why', progress: 40, assigneeId: sam.id });

  await button(page, 'Step “Draft”').click();
  await button(page, 'Edit step').click();
  await field(page, 'Step').fill('Draft by Friday');
  await lead.patch(`${path}/checklist/${step.id}`, { text: 'Draft in French' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Draft in French');
  await expect(page.getByRole('dialog')).toContainText('Draft by Friday');
  expect((await lead.get(path)).checklist).toMatchObject([{ text: 'Draft in French' }]);
});

test('a share form that was left open lets nobody back in, and can add a viewer', async ({
  open,
  team,
}) => {
  const { lead, admin, sales, finance } = team;
  const board = await team.boardWith(['Plan']);
  await lead.put(`${board.path}/shares`, { departmentIds: [sales.id, finance.id] });
  const page = await openWithoutLiveUpdates(open, lead, `${board.path}/settings`);

  await button(page, 'Share').click();
  await page.getByRole('button', { name: 'Who views it:' }).click();
  await lead.put(`${board.path}/shares`, { departmentIds: [sales.id] });
  await page.getByRole('tab', { name: 'People' }).click();
  await checkbox(page, 'Ada Admin').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Ada Admin Added by name · View only')).toBeVisible();
  expect(await lead.get(board.path)).toMatchObject({ departmentIds: [sales.id] });

  const viewer = await open(admin, board.path);
  await expect(viewer.getByText('View only.')).toBeVisible();
  await expect(card(viewer, 'Plan')).toBeVisible();
  await expect(viewer.getByRole('button', { name: /^(Add|Move|Select)/ })).toHaveCount(0);
  await card(viewer, 'Plan').click();
  await field(viewer, 'Write a comment').fill('Looks good');
  await button(viewer, 'Send').click();
  await expect(button(viewer, 'Stop watching')).toBeVisible();
  await expect(
    viewer.getByRole('button', { name: /^(Add (?!a file)|Attach|Mark|Archive)/ }),
  ).toHaveCount(0);
  await expectAccessible(viewer);
});

test('a move that fails never says "Moved"', async ({ open, team }) => {
  const board = await team.boardWith(['Plan']);
  const page = await open(team.sam, board.path, WIDE);
  const held = new Promise((hold) => page.route(`**/api${board.cards.Plan.path}`, hold));

  await button(page, 'Move “Plan” to…').click();
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(card(column(page, 'Done'), 'Plan')).toBeVisible();
  expect(await text(page, 'Moved to Done').count()).toBe(0);
  await (await held).fulfill({ status: 409, json: { error: { code: 'no', message: 'Not now.' } } });
  await expect(text(page, 'Not now.')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Move “Plan” to…').click();
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(text(page, 'Moved to Done')).toBeVisible();
});

test('a long name leaves room for the cards, and undoing an archive keeps the place', async ({
  open,
  team,
}) => {
  const board = await team.boardWith(['Plan', 'Build']);
  const name = 'The launch of the new customer portal, with the move of every account and invoice';
  await team.lead.patch(board.path, { name });
  const page = await open(team.sam, board.path);
  expect((await page.getByRole('heading', { name }).boundingBox()).height).toBeLessThan(70);

  await card(page, 'Plan').click();
  await button(page, 'Archive task').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'Undone')).toBeVisible();
  expect(await layoutOf(team.sam, board)).toEqual([['Plan', 'Build'], [], []]);
});
